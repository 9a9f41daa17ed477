import type { RecognitionJob } from "@/lib/database/schema"
import type { Library } from "@/lib/library/library"
import { checkHealth } from "@/lib/server/client"
import { getConsentedServerUrl } from "@/lib/server/serverUrl"
import type { Database } from "@/services/services"

import { hasConsent } from "./consent"
import { cancelAllJobs } from "./jobs"
import {
  claimNextJob,
  getNextRunDelayMs,
  listRunningJobIds,
  listNetworkFailures,
  releaseJob,
  requeueNetworkFailures,
} from "./jobTransitions"
import { runJob } from "./runJob"

const MAX_ACTIVE_JOBS = 2
/** The delay after a database error, such as a full disk. */
const ERROR_BACKOFF_MS = 30_000

interface ActiveJob {
  controller: AbortController
  completion: Promise<void>
}

/** Runs the jobs in the database. It holds only the requests in flight, so a kill loses nothing. */
export class RecognitionQueue {
  private readonly library: Library
  private readonly activeJobs = new Map<string, ActiveJob>()
  private readonly listeners = new Set<() => void>()
  private startCount = 0
  private isNetworkConnected = true
  private timer?: ReturnType<typeof setTimeout>
  private healthCheck?: AbortController
  private unsubscribeFromNetwork?: () => void

  constructor(library: Library) {
    this.library = library
  }

  /** Calls `listener` after the queue has written, and when `isConnected` changes. */
  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener)
    return () => this.listeners.delete(listener)
  }

  isConnected = (): boolean => this.isNetworkConnected

  /** The app and the background task can overlap, so the queue runs until each has called `stop`. */
  start(): Promise<void> {
    this.startCount += 1
    this.unsubscribeFromNetwork ??= this.library.network.subscribe(() => void this.resume())
    return this.resume()
  }

  stop(): void {
    this.startCount -= 1
    if (this.startCount > 0) return

    this.unsubscribeFromNetwork?.()
    this.unsubscribeFromNetwork = undefined
    clearTimeout(this.timer)
    this.healthCheck?.abort()
    this.abortJobsExcept([])
  }

  /** For launch, return to the foreground and a network change: the server may be reachable again. */
  async resume(): Promise<void> {
    await this.dispatchDueJobs()
    if (await this.tryRequeueNetworkFailures()) await this.dispatchDueJobs()
  }

  /** Aborts the requests of deleted jobs and starts the jobs that are due. Never rejects. */
  async dispatchDueJobs(): Promise<void> {
    try {
      const isConnected = await this.library.network.isConnected()
      if (this.startCount > 0) this.reconcileJobs(isConnected)
    } catch (error) {
      this.retryAfterError(error)
    }
  }

  /** Resolves when no job is running or due. It does not wait for a retry. */
  async waitUntilIdle(): Promise<void> {
    while (this.activeJobs.size > 0) {
      await Promise.all([...this.activeJobs.values()].map(job => job.completion))
    }
  }

  private reconcileJobs(isConnected: boolean): void {
    const { database } = this.library
    if (isConnected !== this.isNetworkConnected) {
      this.isNetworkConnected = isConnected
      this.notifyListeners()
    }

    // An app update can change the build's server, which ends the consent without a write.
    const canceledCount = hasConsent(this.library) ? 0 : database.transaction(cancelAllJobs)

    const runningJobIds = listRunningJobIds(database)
    this.abortJobsExcept(isConnected ? runningJobIds : [])
    const interruptedJobIds = runningJobIds.filter(jobId => !this.activeJobs.has(jobId))
    for (const jobId of interruptedJobIds) releaseJob(database, jobId)

    const startedCount = isConnected ? this.startDueJobs() : 0
    const canStartJob = isConnected && this.activeJobs.size < MAX_ACTIVE_JOBS
    this.scheduleDispatch(canStartJob ? getNextRunDelayMs(database) : null)
    if (canceledCount + interruptedJobIds.length + startedCount > 0) this.notifyListeners()
  }

  private abortJobsExcept(jobIds: string[]): void {
    for (const [jobId, { controller }] of this.activeJobs) {
      if (!jobIds.includes(jobId)) controller.abort()
    }
  }

  private startDueJobs(): number {
    const previousCount = this.activeJobs.size
    while (this.activeJobs.size < MAX_ACTIVE_JOBS) {
      const job = claimNextJob(this.library.database)
      if (!job) break
      const controller = new AbortController()
      const completion = this.processJob(job, controller.signal)
      this.activeJobs.set(job.id, { controller, completion })
    }
    return this.activeJobs.size - previousCount
  }

  private async processJob(job: RecognitionJob, signal: AbortSignal): Promise<void> {
    const [outcome] = await Promise.allSettled([runJob(this.library, job, signal)])
    this.activeJobs.delete(job.id)
    if (outcome.status === "rejected") return this.retryAfterError(outcome.reason)

    this.notifyListeners()
    await this.dispatchDueJobs()
  }

  private async tryRequeueNetworkFailures(): Promise<boolean> {
    this.healthCheck?.abort()
    this.healthCheck = new AbortController()
    const { signal } = this.healthCheck
    try {
      const serverUrl = getConsentedServerUrl(this.library)
      if (this.startCount === 0 || serverUrl === null) return false
      if (listNetworkFailures(this.library.database).length === 0) return false

      await checkHealth(this.library.network, serverUrl, signal)
      requeueNetworkFailures(this.library)
      this.notifyListeners()
      return true
    } catch (error) {
      // The jobs stay failed until another job succeeds, the next `resume` or "Retry all".
      if (!signal.aborted) this.library.errorLog.recordError("recognition.checkHealth", error)
      return false
    }
  }

  private retryAfterError(error: unknown): void {
    this.library.errorLog.recordError("recognition.dispatch", error)
    this.scheduleDispatch(ERROR_BACKOFF_MS)
  }

  private scheduleDispatch(delayMs: number | null): void {
    clearTimeout(this.timer)
    if (delayMs === null || this.startCount === 0) return
    this.timer = setTimeout(() => void this.dispatchDueJobs(), delayMs)
  }

  private notifyListeners(): void {
    for (const listener of this.listeners) listener()
  }
}

const queueByDatabase = new WeakMap<Database, RecognitionQueue>()

/** Returns the database's one queue, which the open app and the background task share. */
export function getQueue(library: Library): RecognitionQueue {
  const queue = queueByDatabase.get(library.database) ?? new RecognitionQueue(library)
  queueByDatabase.set(library.database, queue)
  return queue
}

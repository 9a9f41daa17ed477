import { and, eq, gt, inArray, lte, min, or, sql } from "drizzle-orm"

import { type FailureReason, type RecognitionJob, recognitionJobs } from "@/lib/database/schema"
import { getTimestamp } from "@/lib/database/timestamp"
import type { Library } from "@/lib/library/library"
import { updateBlock } from "@/lib/notes/blocks"
import type { Database } from "@/services/services"

import { enqueueRequests, type JobRequest } from "./jobs"
import { getBlockKind, getRetryDelayMs, MAX_RETRY_DELAY_MS, NETWORK_FAILURE_REASONS } from "./rules"

const IS_QUEUED = eq(recognitionJobs.status, "queued")
const IS_RUNNING = eq(recognitionJobs.status, "running")
const ID_COLUMN = { id: recognitionJobs.id }
const QUEUE_ORDER = [recognitionJobs.nextRunAt, sql`rowid`]

function getTimestampAfter(delayMs: number): string {
  return new Date(Date.now() + delayMs).toISOString()
}

/** Returns false if the job was canceled, replaced or deleted with its note. */
export function updateJob(
  database: Database,
  jobId: string,
  changes: Partial<RecognitionJob>
): boolean {
  const update = database.update(recognitionJobs).set(changes).where(eq(recognitionJobs.id, jobId))
  return update.returning(ID_COLUMN).all().length > 0
}

/** Marks the next due job as running and returns it, or null if none is due. */
export function claimNextJob(database: Database): RecognitionJob | null {
  const isDue = lte(recognitionJobs.nextRunAt, getTimestamp())
  const isClockSetBack = gt(recognitionJobs.nextRunAt, getTimestampAfter(MAX_RETRY_DELAY_MS))
  const job = database
    .select()
    .from(recognitionJobs)
    .where(and(IS_QUEUED, or(isDue, isClockSetBack)))
    .orderBy(...QUEUE_ORDER)
    .limit(1)
    .get()
  if (!job) return null

  database.transaction(transaction => {
    updateJob(transaction, job.id, { status: "running" })
    updateBlock(transaction, job.noteId, getBlockKind(job.kind), { status: "processing" })
  })
  return job
}

/** Queues a job again, without counting an attempt, after a kill or the loss of the network. */
export function releaseJob(database: Database, jobId: string): void {
  updateJob(database, jobId, { status: "queued" })
}

/** Schedules the job's next retry, or fails it with its block. */
export function recordFailure(
  database: Database,
  job: RecognitionJob,
  failureReason: FailureReason
): void {
  const delayMs = getRetryDelayMs(job.attempts, failureReason)
  if (delayMs !== null) {
    const retry = { attempts: job.attempts + 1, nextRunAt: getTimestampAfter(delayMs) }
    updateJob(database, job.id, { ...retry, status: "queued", failureReason })
    return
  }
  database.transaction(transaction => {
    if (!updateJob(transaction, job.id, { status: "failed", failureReason })) return
    updateBlock(transaction, job.noteId, getBlockKind(job.kind), { status: "failed" })
  })
}

/** Returns the time until the earliest queued job is due, or null if none is queued. */
export function getNextRunDelayMs(database: Database): number | null {
  const [{ nextRunAt }] = database
    .select({ nextRunAt: min(recognitionJobs.nextRunAt) })
    .from(recognitionJobs)
    .where(IS_QUEUED)
    .all()
  return nextRunAt === null ? null : Math.max(0, Date.parse(nextRunAt) - Date.now())
}

export function listRunningJobIds(database: Database): string[] {
  const jobs = database.select(ID_COLUMN).from(recognitionJobs).where(IS_RUNNING).all()
  return jobs.map(job => job.id)
}

/** Returns the running jobs and the first queued one. The queue has work when these change. */
export function listLeadingJobIds(database: Database): string[] {
  const queuedJobs = database
    .select(ID_COLUMN)
    .from(recognitionJobs)
    .where(IS_QUEUED)
    .orderBy(...QUEUE_ORDER)
    .limit(1)
    .all()
  return [...listRunningJobIds(database), ...queuedJobs.map(job => job.id)]
}

/** Returns the jobs that failed without a response from the server. */
export function listNetworkFailures(database: Database): JobRequest[] {
  const isNetworkFailure = inArray(recognitionJobs.failureReason, NETWORK_FAILURE_REASONS)
  return database
    .select({ noteId: recognitionJobs.noteId, kind: recognitionJobs.kind })
    .from(recognitionJobs)
    .where(and(eq(recognitionJobs.status, "failed"), isNetworkFailure))
    .all()
}

export function requeueNetworkFailures(library: Library): void {
  const requests = listNetworkFailures(library.database)
  if (requests.length === 0) return
  library.database.transaction(database => enqueueRequests({ ...library, database }, requests))
}

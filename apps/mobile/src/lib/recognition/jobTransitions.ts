import { and, eq, gt, inArray, lte, min, not, or, type SQL, sql } from "drizzle-orm"

import {
  type BlockStatus,
  type FailureReason,
  type RecognitionJob,
  recognitionJobs,
} from "@/lib/database/schema"
import { getTimestamp } from "@/lib/database/timestamp"
import type { Library } from "@/lib/library/library"
import { updateBlock } from "@/lib/notes/blocks"
import type { Database } from "@/services/services"

import { enqueueRequests, type JobRequest } from "./jobs"
import {
  getBlockKind,
  getRetryDelayMs,
  MAX_RETRY_DELAY_MS,
  NETWORK_FAILURE_REASONS,
  SHARED_JOB_KINDS,
} from "./rules"

const IS_QUEUED = eq(recognitionJobs.status, "queued")
const IS_RUNNING = eq(recognitionJobs.status, "running")
const ID_COLUMN = { id: recognitionJobs.id }
const QUEUE_ORDER = [recognitionJobs.nextRunAt, sql`rowid`]

/** Matches the jobs of other notes that the response to a job with `leaderCondition` also serves. */
function matchSiblingJobs(leaderCondition: SQL): SQL {
  return sql`(${recognitionJobs.noteId}, ${recognitionJobs.kind}) in (
    select sibling.note_id, leader.kind from recognition_jobs as leader
    join note_images as image on image.note_id = leader.note_id
    join note_images as sibling on sibling.split_id = image.split_id
    where ${leaderCondition} and leader.kind in ${SHARED_JOB_KINDS}
  )`
}

const IS_CLAIMABLE = and(IS_QUEUED, not(matchSiblingJobs(sql`leader.status = 'running'`)))

function updateBlockStatus(database: Database, job: RecognitionJob, status: BlockStatus): void {
  const kind = getBlockKind(job.kind)
  if (kind) updateBlock(database, job.noteId, kind, { status })
}

function getTimestampAfter(delayMs: number): string {
  return new Date(Date.now() + delayMs).toISOString()
}

/** Returns false if the job was canceled, replaced or deleted with its note. */
function updateJob(database: Database, jobId: string, changes: Partial<RecognitionJob>): boolean {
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
    .where(and(IS_CLAIMABLE, or(isDue, isClockSetBack)))
    .orderBy(...QUEUE_ORDER)
    .limit(1)
    .get()
  if (!job) return null

  database.transaction(transaction => {
    updateJob(transaction, job.id, { status: "running" })
    updateBlockStatus(transaction, job, "processing")
  })
  return job
}

/** Queues a job again, without counting an attempt, after a kill or the loss of the network. */
export function releaseJob(database: Database, jobId: string): void {
  updateJob(database, jobId, { status: "queued" })
}

/** Schedules the next retry of the job and of those that wait for it, or fails them with their blocks. */
export function recordFailure(
  database: Database,
  job: RecognitionJob,
  failureReason: FailureReason
): void {
  const delayMs = getRetryDelayMs(job.attempts, failureReason)
  const changes: Partial<RecognitionJob> =
    delayMs === null
      ? { status: "failed" }
      : { status: "queued", attempts: job.attempts + 1, nextRunAt: getTimestampAfter(delayMs) }
  const waitingJobs = database
    .select()
    .from(recognitionJobs)
    .where(and(IS_QUEUED, matchSiblingJobs(sql`leader.id = ${job.id}`)))
    .all()
  database.transaction(transaction => {
    for (const failedJob of [job, ...waitingJobs]) {
      const isUpdated = updateJob(transaction, failedJob.id, { ...changes, failureReason })
      if (isUpdated && delayMs === null) updateBlockStatus(transaction, failedJob, "failed")
    }
  })
}

/** Returns the time until the earliest queued job is due, or null if none is queued. */
export function getNextRunDelayMs(database: Database): number | null {
  const [{ nextRunAt }] = database
    .select({ nextRunAt: min(recognitionJobs.nextRunAt) })
    .from(recognitionJobs)
    .where(IS_CLAIMABLE)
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
    .where(IS_CLAIMABLE)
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

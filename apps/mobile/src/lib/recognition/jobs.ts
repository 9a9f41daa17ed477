import {
  and,
  count,
  countDistinct,
  eq,
  getTableColumns,
  inArray,
  ne,
  not,
  type SQL,
  sql,
} from "drizzle-orm"

import { isInList } from "@/lib/database/batches"
import { type JobKind, notes, type RecognitionJob, recognitionJobs } from "@/lib/database/schema"
import { getTimestamp } from "@/lib/database/timestamp"
import type { Library } from "@/lib/library/library"
import {
  BLOCK_COLUMNS,
  BLOCK_KINDS,
  type BlockKind,
  type NoteBlock,
  toNoteColumns,
} from "@/lib/notes/blocks"
import type { Database } from "@/services/services"

import { hasConsent } from "./consent"
import { getBlockKind, SHARED_JOB_KINDS } from "./rules"

const JOB_KINDS_BY_BLOCK = { excerpt: ["excerpt", "detect"], thought: ["thought"] } as const
const IS_OPEN = inArray(recognitionJobs.status, ["queued", "running", "failed"])

/** `isPageUnknown` in SQL. */
export const IS_PAGE_UNKNOWN = sql`(
  ${notes.pageSource} is 'sequence' or coalesce(${notes.page}, ${notes.pageSource}) is null
)`

export type JobRequest = Pick<RecognitionJob, "noteId" | "kind">

function matchBlockJobs(kind: BlockKind): SQL {
  return inArray(recognitionJobs.kind, JOB_KINDS_BY_BLOCK[kind])
}

/** The progress of recognition is no edit, so one statement can write it for many notes. */
function updateProgress(
  database: Database,
  kind: BlockKind,
  condition: SQL | undefined,
  changes: Partial<Pick<NoteBlock, "status" | "isResultEmpty">>
): void {
  database.update(notes).set(toNoteColumns(kind, changes)).where(condition).run()
}

/**
 * Queues the jobs in order. Call it inside a transaction. Each job replaces its block's previous
 * one, whose result is then dropped. Without consent it creates no job and leaves the blocks
 * `pending`.
 */
export function enqueueRequests(library: Library, requests: JobRequest[]): void {
  const { database, createId } = library
  const isAllowed = hasConsent(library)
  for (const kind of BLOCK_KINDS) {
    const noteIds = requests.filter(job => getBlockKind(job.kind) === kind).map(job => job.noteId)
    if (noteIds.length === 0) continue
    const isRerun = and(
      isInList(notes.id, noteIds),
      ne(notes[BLOCK_COLUMNS.status[kind]], "pending")
    )
    const status = isAllowed ? "processing" : "pending"
    updateProgress(database, kind, isRerun, { status, isResultEmpty: false })
    database
      .delete(recognitionJobs)
      .where(and(isInList(recognitionJobs.noteId, noteIds), matchBlockJobs(kind)))
      .run()
  }
  if (!isAllowed) return

  database.run(sql`
    insert or replace into ${recognitionJobs} (id, note_id, kind, status, next_run_at)
    select ${createId()} || '-' || key, value ->> 'noteId', value ->> 'kind', 'queued', ${getTimestamp()}
    from json_each(${JSON.stringify(requests)}) where value ->> 'noteId' in (select id from ${notes})
  `)
}

/** Queues recognition of one note, like `enqueueRequests`. */
export function enqueueJobs(library: Library, noteId: string, kinds: readonly JobKind[]): void {
  enqueueRequests(
    library,
    kinds.map(kind => ({ noteId, kind }))
  )
}

/** Makes a new sibling wait for the same responses as its source, so that either can be deleted. */
export function copySharedJobs(
  { database, createId }: Library,
  sourceNoteId: string,
  noteId: string
): void {
  const isShared = inArray(recognitionJobs.kind, SHARED_JOB_KINDS)
  const jobs = database
    .select()
    .from(recognitionJobs)
    .where(and(eq(recognitionJobs.noteId, sourceNoteId), isShared, IS_OPEN))
    .all()
  for (const job of jobs) {
    const status = job.status === "running" ? "queued" : job.status
    database
      .insert(recognitionJobs)
      .values({ ...job, id: createId(), noteId, status })
      .run()
  }
}

export function finishJob(database: Database, noteId: string, kind: JobKind): void {
  database
    .update(recognitionJobs)
    .set({ status: "done", failureReason: null })
    .where(and(eq(recognitionJobs.noteId, noteId), eq(recognitionJobs.kind, kind)))
    .run()
}

function deleteJobs(database: Database, condition?: SQL): void {
  for (const kind of BLOCK_KINDS) {
    const noteIds = database
      .select({ id: recognitionJobs.noteId })
      .from(recognitionJobs)
      .where(and(condition, matchBlockJobs(kind), IS_OPEN))
    updateProgress(database, kind, inArray(notes.id, noteIds), { status: "pending" })
  }
  database.delete(recognitionJobs).where(condition).run()
}

/** Deletes a note's jobs. A block whose job was not done becomes `pending`. */
export function cancelJobs(
  database: Database,
  noteId: string,
  kinds: readonly JobKind[] = recognitionJobs.kind.enumValues
): void {
  deleteJobs(
    database,
    and(eq(recognitionJobs.noteId, noteId), inArray(recognitionJobs.kind, kinds))
  )
}

/** Cancels the jobs of every note, and returns their count. */
export function cancelAllJobs(database: Database): number {
  const [{ jobCount }] = database.select({ jobCount: count() }).from(recognitionJobs).all()
  if (jobCount > 0) deleteJobs(database)
  return jobCount
}

/** A restore can bring the result for which a job is still waiting. */
export function deleteJobsOfFinishedBlocks(database: Database): void {
  for (const kind of BLOCK_KINDS) {
    const isFinished = inArray(notes[BLOCK_COLUMNS.status[kind]], ["done", "skipped"])
    const noteIds = database.select({ id: notes.id }).from(notes).where(isFinished)
    database
      .delete(recognitionJobs)
      .where(and(matchBlockJobs(kind), IS_OPEN, inArray(recognitionJobs.noteId, noteIds)))
      .run()
  }
  const noteIds = database.select({ id: notes.id }).from(notes).where(not(IS_PAGE_UNKNOWN))
  database
    .delete(recognitionJobs)
    .where(and(eq(recognitionJobs.kind, "page"), IS_OPEN, inArray(recognitionJobs.noteId, noteIds)))
    .run()
}

/** Returns a book's queued, running and failed jobs. */
export function listOpenJobs(database: Database, bookId: string): RecognitionJob[] {
  // A cross join makes SQLite start from the few open jobs, not from every note of the book.
  return database
    .select(getTableColumns(recognitionJobs))
    .from(recognitionJobs)
    .crossJoin(notes)
    .where(and(IS_OPEN, eq(notes.id, recognitionJobs.noteId), eq(notes.bookId, bookId)))
    .all()
}

/** Returns how many of the notes have a queued or running job. */
export function countUnfinishedNotes(database: Database, noteIds: string[]): number {
  const isUnfinished = inArray(recognitionJobs.status, ["queued", "running"])
  const [{ noteCount }] = database
    .select({ noteCount: countDistinct(recognitionJobs.noteId) })
    .from(recognitionJobs)
    .where(and(inArray(recognitionJobs.noteId, noteIds), isUnfinished))
    .all()
  return noteCount
}

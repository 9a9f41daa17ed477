import { and, countDistinct, eq, getTableColumns, inArray, ne, type SQL } from "drizzle-orm"

import { type JobKind, notes, type RecognitionJob, recognitionJobs } from "@/lib/database/schema"
import { getTimestamp } from "@/lib/database/timestamp"
import type { Library } from "@/lib/library/library"
import { getBlock, updateBlock } from "@/lib/notes/blocks"
import { getNote } from "@/lib/notes/repository"
import type { Database } from "@/services/services"

import { hasConsent } from "./consent"
import { getBlockKind } from "./rules"

const JOB_KINDS_BY_BLOCK = { excerpt: ["excerpt", "detect"], thought: ["thought"] } as const

function matchJobs(noteId: string, kinds: readonly JobKind[]): SQL | undefined {
  return and(eq(recognitionJobs.noteId, noteId), inArray(recognitionJobs.kind, kinds))
}

/**
 * Queues recognition of a note's image 0. Call it inside the transaction that changes the note.
 * Each job replaces its block's previous one, whose result is then dropped. Without consent it
 * creates no job and leaves the blocks `pending`.
 */
export function enqueueJobs(library: Library, noteId: string, kinds: readonly JobKind[]): void {
  const { database, createId } = library
  const note = getNote(database, noteId)
  if (!note) return

  const isAllowed = hasConsent(library)
  for (const kind of kinds) {
    const blockKind = getBlockKind(kind)
    const isRerun = isAllowed && getBlock(note, blockKind).status !== "pending"
    const status = isRerun ? "processing" : "pending"
    updateBlock(database, noteId, blockKind, { status, isResultEmpty: false })

    database.delete(recognitionJobs).where(matchJobs(noteId, JOB_KINDS_BY_BLOCK[blockKind])).run()
    if (isAllowed) {
      database
        .insert(recognitionJobs)
        .values({ id: createId(), noteId, kind, status: "queued", nextRunAt: getTimestamp() })
        .run()
    }
  }
}

function deleteJobs(database: Database, condition?: SQL): number {
  const deletedJobs = database.delete(recognitionJobs).where(condition).returning().all()
  for (const job of deletedJobs.filter(job => job.status !== "done")) {
    updateBlock(database, job.noteId, getBlockKind(job.kind), { status: "pending" })
  }
  return deletedJobs.length
}

/** Deletes a note's jobs. A block whose job was not done becomes `pending`. */
export function cancelJobs(
  database: Database,
  noteId: string,
  kinds: readonly JobKind[] = recognitionJobs.kind.enumValues
): void {
  deleteJobs(database, matchJobs(noteId, kinds))
}

/** Cancels the jobs of every note, and returns their count. */
export function cancelAllJobs(database: Database): number {
  return deleteJobs(database)
}

/** Returns a book's queued, running and failed jobs. */
export function listOpenJobs(database: Database, bookId: string): RecognitionJob[] {
  return database
    .select(getTableColumns(recognitionJobs))
    .from(notes)
    .innerJoin(recognitionJobs, eq(recognitionJobs.noteId, notes.id))
    .where(and(eq(notes.bookId, bookId), ne(recognitionJobs.status, "done")))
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

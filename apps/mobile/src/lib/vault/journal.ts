import { and, eq, type SQL, sql } from "drizzle-orm"

import { isInList, splitIntoBatches } from "@/lib/database/batches"
import { type Note, notes, type PendingAppend, pendingAppends } from "@/lib/database/schema"
import { type ExportedNote, FORMAT_BATCH_SIZE, getExportedNotes } from "@/lib/export/exportNotes"
import { formatNoteMarkdown } from "@/lib/markdown/formatNoteMarkdown"
import { createCheckpoint } from "@/lib/scheduling/checkpoint"
import type { Database } from "@/services/services"

import { containsNote } from "./formatAppend"

export type NoteExportTime = Pick<Note, "id" | "lastExportedAt">

export function listExportTimes(database: Database, noteIds: string[]): NoteExportTime[] {
  const { id, lastExportedAt } = notes
  return database.select({ id, lastExportedAt }).from(notes).where(isInList(id, noteIds)).all()
}

export function listPendingAppends(database: Database): PendingAppend[] {
  return database.select().from(pendingAppends).all()
}

export function insertPendingAppend(database: Database, append: PendingAppend): void {
  database.insert(pendingAppends).values(append).run()
}

export function deletePendingAppend(database: Database, append: PendingAppend): void {
  database.delete(pendingAppends).where(eq(pendingAppends.id, append.id)).run()
}

function isRemainingNote(noteIds: string[], bookId: string | null): SQL | undefined {
  // The plus disables the book's index, with which SQLite would scan the book for each batch.
  const isInBook = bookId === null ? undefined : sql`+${notes.bookId} = ${bookId}`
  return and(isInList(notes.id, noteIds), isInBook)
}

/** Returns the notes of `append` that were neither deleted nor moved to another book since. */
export function listRemainingNoteIds(database: Database, append: PendingAppend): string[] {
  const condition = isRemainingNote(append.noteIds, append.bookId)
  const rows = database.select({ id: notes.id }).from(notes).where(condition).all()
  return rows.map(row => row.id)
}

/**
 * Marks the remaining notes of `append` as exported, and as changed if their Markdown is no longer
 * the written one. The journal row is deleted last, so recovery repeats an interrupted commit.
 */
export async function commitPendingAppend(
  database: Database,
  append: PendingAppend
): Promise<void> {
  const { text, noteIds, noteEndOffsets, bookId, createdAt } = append
  const indexById = new Map(noteIds.map((id, index) => [id, index]))

  function isChanged(note: ExportedNote): boolean {
    const index = indexById.get(note.id)!
    const writtenText = text.slice(noteEndOffsets[index - 1], noteEndOffsets[index])
    return !containsNote(writtenText, formatNoteMarkdown(note))
  }

  const yieldIfDue = createCheckpoint()
  for (const batchIds of splitIntoBatches(noteIds, FORMAT_BATCH_SIZE)) {
    await yieldIfDue()
    const changedIds = getExportedNotes(database, batchIds)
      .filter(isChanged)
      .map(note => note.id)
    database
      .update(notes)
      .set({ lastExportedAt: createdAt, isChangedSinceExport: isInList(notes.id, changedIds) })
      .where(isRemainingNote(batchIds, bookId))
      .run()
  }
  deletePendingAppend(database, append)
}

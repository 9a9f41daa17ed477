import { and, eq, gte, inArray } from "drizzle-orm"

import { notes, type PendingAppend, pendingAppends } from "@/lib/database/schema"
import { formatNoteMarkdown } from "@/lib/markdown/formatNoteMarkdown"
import type { Database } from "@/services/services"

export function listPendingAppends(database: Database): PendingAppend[] {
  return database.select().from(pendingAppends).all()
}

export function insertPendingAppend(database: Database, append: PendingAppend): void {
  database.insert(pendingAppends).values(append).run()
}

export function deletePendingAppend(database: Database, append: PendingAppend): void {
  database.delete(pendingAppends).where(eq(pendingAppends.id, append.id)).run()
}

/** Returns the notes whose Markdown has changed since `append` was formatted. */
function listChangedNoteIds(database: Database, append: PendingAppend): string[] {
  const updatedNotes = database
    .select()
    .from(notes)
    .where(and(inArray(notes.id, append.noteIds), gte(notes.updatedAt, append.createdAt)))
    .all()
  const markdown = append.text.replaceAll("\r\n", "\n")
  const changedNotes = updatedNotes.filter(note => !markdown.includes(formatNoteMarkdown(note)))
  return changedNotes.map(note => note.id)
}

/**
 * Marks the notes of `append` as exported and removes it from the journal. `updatedAt` keeps its
 * value, because a restore uses it to choose between two versions of a note's text.
 */
export function commitPendingAppend(database: Database, append: PendingAppend): void {
  const isChangedSinceExport = inArray(notes.id, listChangedNoteIds(database, append))
  database.transaction(transaction => {
    transaction
      .update(notes)
      .set({ lastExportedAt: append.createdAt, isChangedSinceExport })
      .where(inArray(notes.id, append.noteIds))
      .run()
    deletePendingAppend(transaction, append)
  })
}

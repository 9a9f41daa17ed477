import { and, eq, isNull, notExists, type SQL } from "drizzle-orm"

import { noteImages, notes } from "@/lib/database/schema"
import type { Library } from "@/lib/library/library"
import { createNote } from "@/lib/notes/repository"
import type { Database } from "@/services/services"

/** Creates a note without a photo and returns its id. The row exists first, to hold the drafts. */
export function createBlankNote({ database, createId }: Library, bookId: string): string {
  const id = createId()
  createNote(database, { id, bookId, excerptStatus: "skipped", thoughtStatus: "skipped" })
  return id
}

/** Matches the notes of `createBlankNote` that are still blank. */
function getBlankCondition(database: Database): SQL | undefined {
  const images = database.select().from(noteImages).where(eq(noteImages.noteId, notes.id))
  return and(
    eq(notes.thoughtStatus, "skipped"),
    eq(notes.excerptText, ""),
    eq(notes.thoughtText, ""),
    isNull(notes.excerptDraft),
    isNull(notes.thoughtDraft),
    eq(notes.excerptConflictingTexts, []),
    eq(notes.thoughtConflictingTexts, []),
    isNull(notes.page),
    eq(notes.tags, []),
    notExists(images)
  )
}

export function hasBlankNotes(database: Database): boolean {
  const blankNote = database
    .select({ id: notes.id })
    .from(notes)
    .where(getBlankCondition(database))
    .get()
  return blankNote !== undefined
}

export function deleteBlankNotes(database: Database): void {
  database.delete(notes).where(getBlankCondition(database)).run()
}

import { and, eq, isNull, notExists } from "drizzle-orm"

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

/** Deletes the notes of `createBlankNote` that are still blank: all of them, or only `noteId`. */
export function deleteBlankNotes(database: Database, noteId?: string): void {
  const images = database.select().from(noteImages).where(eq(noteImages.noteId, notes.id))
  const isBlank = and(
    eq(notes.thoughtStatus, "skipped"),
    eq(notes.excerptText, ""),
    eq(notes.thoughtText, ""),
    isNull(notes.excerptDraft),
    isNull(notes.thoughtDraft),
    isNull(notes.page),
    eq(notes.tags, []),
    notExists(images)
  )
  database
    .delete(notes)
    .where(noteId === undefined ? isBlank : and(eq(notes.id, noteId), isBlank))
    .run()
}

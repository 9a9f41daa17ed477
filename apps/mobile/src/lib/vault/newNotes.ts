import { and, eq, inArray, isNull, ne, notInArray, or } from "drizzle-orm"

import { notes, recognitionJobs } from "@/lib/database/schema"
import { excludeIds, listEmptyNoteIds } from "@/lib/export/exportNotes"
import type { Database } from "@/services/services"

/** Returns the notes that have text, were never appended and expect no more text. */
export function listNewNoteIds(database: Database, bookId: string): string[] {
  const unfinishedNoteIds = database
    .select({ id: recognitionJobs.noteId })
    .from(recognitionJobs)
    .where(inArray(recognitionJobs.status, ["queued", "running"]))
  const rows = database
    .select({ id: notes.id })
    .from(notes)
    .where(
      and(
        eq(notes.bookId, bookId),
        isNull(notes.lastExportedAt),
        notInArray(notes.id, unfinishedNoteIds),
        or(ne(notes.excerptStatus, "failed"), ne(notes.excerptText, "")),
        or(ne(notes.thoughtStatus, "failed"), ne(notes.thoughtText, ""))
      )
    )
    .all()
  const noteIds = rows.map(row => row.id)
  return excludeIds(noteIds, listEmptyNoteIds(database, bookId))
}

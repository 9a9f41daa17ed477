import { and, eq, inArray, isNull, ne, notInArray, or } from "drizzle-orm"

import { notes, recognitionJobs } from "@/lib/database/schema"
import { excludeIds } from "@/lib/export/exportNotes"
import { listUnexportableNoteIds } from "@/lib/export/unsavedText"
import type { Database } from "@/services/services"

/** Returns the notes that have text or a draft, were never appended and expect no more text. */
export function listNewNoteIds(database: Database, bookId: string): string[] {
  const unfinishedNoteIds = database
    .select({ id: recognitionJobs.noteId })
    .from(recognitionJobs)
    .where(inArray(recognitionJobs.status, ["queued", "running"]))
  const noteIds = database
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
    .map(row => row.id)
  return excludeIds(noteIds, listUnexportableNoteIds(database, bookId))
}

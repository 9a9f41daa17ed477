import { and, eq, inArray, isNull, ne, notInArray, or, sql } from "drizzle-orm"

import { notes, recognitionJobs } from "@/lib/database/schema"
import { listEmptyNoteIds } from "@/lib/export/exportNotes"
import { HAS_DRAFT } from "@/lib/export/unsavedText"
import type { Database } from "@/services/services"

/** Returns the notes that have text or a draft, were never appended and expect no more text. */
export function listNewNoteIds(database: Database, bookId: string): string[] {
  const unfinishedNoteIds = database
    .select({ id: recognitionJobs.noteId })
    .from(recognitionJobs)
    .where(inArray(recognitionJobs.status, ["queued", "running"]))
  const rows = database
    .select({ id: notes.id, hasDraft: sql`${HAS_DRAFT}`.mapWith(Boolean) })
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
  const emptyIds = new Set(listEmptyNoteIds(database, bookId))
  return rows.filter(row => row.hasDraft || !emptyIds.has(row.id)).map(row => row.id)
}

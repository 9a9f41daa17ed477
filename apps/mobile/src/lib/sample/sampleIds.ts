import { eq, inArray, sql } from "drizzle-orm"

import { notes } from "@/lib/database/schema"
import type { Language } from "@/lib/i18n/i18n"
import type { Database } from "@/services/services"

// The ids are fixed, so neither a second tap nor a restore adds a second sample.
export const SAMPLE_BOOK_IDS: Record<Language, string> = {
  en: "sample-book-en",
  zh: "sample-book-zh",
}
export const SAMPLE_NOTE_IDS: Record<Language, string> = {
  en: "sample-note-en",
  zh: "sample-note-zh",
}

/** A sample that has absorbed one of the reader's notes is the reader's. */
export const IS_SAMPLE_NOTE = sql`(${inArray(notes.id, Object.values(SAMPLE_NOTE_IDS))} and ${eq(notes.mergedNotes, {})})`

/** Reads only the outer note's id, so that it can run on an index. */
export const IS_OWN_NOTE = sql`${notes.id} not in (select ${notes.id} from ${notes} where ${IS_SAMPLE_NOTE})`

export function listSampleNoteIds(database: Database): string[] {
  const rows = database.select({ id: notes.id }).from(notes).where(IS_SAMPLE_NOTE).all()
  return rows.map(row => row.id)
}

// The shelf shows one older excerpt a day. Ids are random, so stepping through them in order
// shuffles the notes and repeats none before all have been shown.
import { and, eq, gt, gte, lt, type SQL } from "drizzle-orm"

import { books, HAS_EXCERPT, type Note, notes } from "@/lib/database/schema"
import { IS_OWN_NOTE } from "@/lib/sample/sampleIds"
import { getSettings, updateSettings } from "@/lib/settings/repository"
import type { Database } from "@/services/services"

import type { NotePage } from "./pageLabel"

/** It has no thought, which is private: the shelf is the first thing that an onlooker sees. */
export interface DailyNote extends NotePage, Pick<Note, "id" | "excerptText"> {
  bookTitle: string
}

/** Returns the date of `time` in the phone's time zone, such as "2027-01-10". */
export function getLocalDate(time = new Date()): string {
  const utcTimeMs = Date.UTC(time.getFullYear(), time.getMonth(), time.getDate())
  return new Date(utcTimeMs).toISOString().slice(0, 10)
}

function getStartOfDay(localDate: string): string {
  const [year, month, day] = localDate.split("-").map(Number)
  return new Date(year, month - 1, day).toISOString()
}

function findFirstNote(database: Database, localDate: string, idCondition?: SQL): DailyNote | null {
  const { id, excerptText, page, lastPage, pageSource } = notes
  const note = database
    .select({ id, excerptText, page, lastPage, pageSource, bookTitle: books.title })
    .from(notes)
    .innerJoin(books, eq(books.id, notes.bookId))
    .where(
      and(HAS_EXCERPT, IS_OWN_NOTE, lt(notes.createdAt, getStartOfDay(localDate)), idCondition)
    )
    .orderBy(notes.id)
    .limit(1)
    .get()
  return note ?? null
}

/** Returns the note for `localDate`, or null if no note with an excerpt is from an earlier day. */
export function getDailyNote(database: Database, localDate: string): DailyNote | null {
  const { dailyNoteId, dailyNoteDate } = getSettings(database)
  const compareIds = dailyNoteDate === localDate ? gte : gt
  return (
    findFirstNote(database, localDate, compareIds(notes.id, dailyNoteId ?? "")) ??
    findFirstNote(database, localDate)
  )
}

/** Keeps the note for the rest of `localDate`, and makes the next date continue after it. */
export function saveDailyNote(database: Database, localDate: string, noteId: string): void {
  updateSettings(database, { dailyNoteId: noteId, dailyNoteDate: localDate })
}

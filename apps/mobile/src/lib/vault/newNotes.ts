import { and, count, eq, sql } from "drizzle-orm"

import { books, IS_APPENDABLE_NOTE, notes, recognitionJobs } from "@/lib/database/schema"
import { IS_OWN_NOTE } from "@/lib/sample/sampleIds"
import type { Database } from "@/services/services"

import type { AppendRequest } from "./append"

export interface NewNoteCounts {
  noteCount: number
  bookCount: number
}

const UNFINISHED_NOTE_IDS = sql`
  select ${recognitionJobs.noteId} from ${recognitionJobs}
  where ${recognitionJobs.status} in ('queued', 'running')
`

/** The note has text or a draft, was never appended, expects no more text and is no sample. */
const IS_NEW_NOTE = and(
  IS_APPENDABLE_NOTE,
  IS_OWN_NOTE,
  sql`${notes.id} not in (${UNFINISHED_NOTE_IDS})`
)

export function listNewNoteIds(database: Database, bookId: string): string[] {
  const query = database
    .select({ id: notes.id })
    .from(notes)
    .where(and(eq(notes.bookId, bookId), IS_NEW_NOTE))
  return database.values<[string]>(query).flat()
}

export function countNewNotes(database: Database, bookId: string): number {
  return database
    .select({ noteCount: count() })
    .from(notes)
    .where(and(eq(notes.bookId, bookId), IS_NEW_NOTE))
    .all()[0].noteCount
}

export function countLibraryNewNotes(database: Database): NewNoteCounts {
  const rows = database
    .select({ noteCount: count() })
    .from(notes)
    .where(IS_NEW_NOTE)
    .groupBy(notes.bookId)
    .all()
  return { noteCount: rows.reduce((sum, row) => sum + row.noteCount, 0), bookCount: rows.length }
}

/** Returns one request for each book with new notes. Of two with one title, the older is first. */
export function listNewNoteRequests(database: Database): AppendRequest[] {
  return database
    .select({ book: books, noteIds: sql<string>`json_group_array(${notes.id})` })
    .from(notes)
    .innerJoin(books, eq(books.id, notes.bookId))
    .where(IS_NEW_NOTE)
    .groupBy(notes.bookId)
    .orderBy(books.createdAt, books.id)
    .all()
    .map(({ book, noteIds }) => ({
      book,
      notes: (JSON.parse(noteIds) as string[]).map(id => ({ id, lastExportedAt: null })),
    }))
}

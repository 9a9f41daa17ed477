import { and, desc, inArray, or, type SQL, sql } from "drizzle-orm"

import { type Book, notes } from "@/lib/database/schema"
import { PAGE_ORDER } from "@/lib/notes/repository"
import type { Database } from "@/services/services"

import { getTagLine, normalizeForSearch } from "./searchText"

export const MAX_QUERY_LENGTH = 200
const RECENT_NOTE_COUNT = 10

export interface SearchFilter {
  /** From `getSearchTerms`. */
  terms: string[]
  tags: string[]
}

export interface BookMatches {
  book: Book
  noteIds: string[]
}

/** Unlike LIKE, instr has no wildcards. */
function containsText(text: string): SQL {
  return sql`instr(${notes.searchText}, ${text}) > 0`
}

/** SQLite joins the ids, because one row per note would cost more than the search itself. */
function groupByBook(database: Database, books: Book[], condition: SQL | undefined): BookMatches[] {
  const noteIdsJson = sql<string>`json_group_array(${notes.id} order by ${sql.join(PAGE_ORDER, sql`, `)})`
  const rows = database
    .select({ bookId: notes.bookId, noteIdsJson })
    .from(notes)
    .where(condition)
    .groupBy(notes.bookId)
    .all()
  const jsonByBookId = new Map(rows.map(row => [row.bookId, row.noteIdsJson]))
  return books.flatMap(book => {
    const json = jsonByBookId.get(book.id)
    return json === undefined ? [] : { book, noteIds: JSON.parse(json) as string[] }
  })
}

/** Returns the notes with every term and tag, in the order of `books` and then by page. */
export function searchNotes(
  database: Database,
  books: Book[],
  { terms, tags }: SearchFilter
): BookMatches[] {
  const bookTexts = books.map(({ id, title, author }) => ({
    id,
    text: normalizeForSearch(`${title} ${author ?? ""}`),
  }))
  const termConditions = terms.map(term => {
    const bookIds = bookTexts.filter(({ text }) => text.includes(term)).map(({ id }) => id)
    return or(inArray(notes.bookId, bookIds), containsText(term))
  })
  const tagConditions = tags.map(tag => containsText(getTagLine(tag)))
  return groupByBook(database, books, and(...termConditions, ...tagConditions))
}

export function listRecentNotes(database: Database, books: Book[]): BookMatches[] {
  const recentIds = database
    .select({ id: notes.id })
    .from(notes)
    .orderBy(desc(notes.updatedAt))
    .limit(RECENT_NOTE_COUNT)
  return groupByBook(database, books, inArray(notes.id, recentIds))
}

import { and, desc, eq, inArray, or, type SQL, sql } from "drizzle-orm"

import { listShelfBooks } from "@/lib/books/repository"
import { type Book, IS_STARRED, type Note, notes } from "@/lib/database/schema"
import type { BookNotes } from "@/lib/export/noteExport"
import type { NotePage } from "@/lib/notes/pageLabel"
import { PAGE_ORDER } from "@/lib/notes/repository"
import type { Database } from "@/services/services"

import { getTagLine, normalizeForSearch, type SEARCHED_COLUMNS } from "./searchText"

export const MAX_QUERY_LENGTH = 200
const RECENT_NOTE_COUNT = 10

export interface SearchFilter {
  /** From `getSearchTerms`. */
  terms: string[]
  tags: string[]
  isStarred?: boolean
}

export interface SearchableBook extends Book {
  /** The normalized title and author. */
  searchText: string
}

export type SearchResultNote = NotePage &
  Pick<Note, "isStarred" | (typeof SEARCHED_COLUMNS)[number]>

/** Returns all books in the order of the shelf. */
export function listSearchableBooks(database: Database): SearchableBook[] {
  return listShelfBooks(database).map(book => ({
    ...book,
    searchText: normalizeForSearch(`${book.title} ${book.author ?? ""}`),
  }))
}

/** GLOB scans faster than instr and LIKE. Brackets make its wildcards literal. */
function containsText(text: string): SQL {
  const pattern = `*${text.replace(/[*?[]/g, "[$&]")}*`
  return sql`${notes.searchText} glob ${pattern}`
}

/** SQLite joins the ids, because one row per note would cost more than the search itself. */
function groupByBook(database: Database, books: Book[], condition: SQL | undefined): BookNotes[] {
  const noteIdsJson = sql<string>`json_group_array(${notes.id} order by ${sql.join(PAGE_ORDER, sql`, `)})`
  const rows = database
    .select({ bookId: notes.bookId, noteIdsJson })
    .from(notes)
    .where(condition)
    .groupBy(notes.bookId)
    .all()
  const noteIdsByBookId = new Map<string, string[]>(
    rows.map(row => [row.bookId, JSON.parse(row.noteIdsJson)])
  )
  return books.map(book => ({ book, noteIds: noteIdsByBookId.get(book.id) ?? [] }))
}

function findBookIds(books: SearchableBook[], terms: string[]): string[] {
  const hasAllTerms = (book: SearchableBook): boolean =>
    terms.every(term => book.searchText.includes(term))
  return books.filter(hasAllTerms).map(book => book.id)
}

/**
 * Returns the notes with every term and tag, in the order of `books` and then by page. A book
 * without notes is included if its title and author match.
 */
export function searchNotes(
  database: Database,
  books: SearchableBook[],
  { terms, tags, isStarred = false }: SearchFilter
): BookNotes[] {
  const termConditions = terms.map(term =>
    or(inArray(notes.bookId, findBookIds(books, [term])), containsText(term))
  )
  const noteConditions = tags.map(tag => containsText(getTagLine(tag)))
  if (isStarred) noteConditions.push(IS_STARRED)
  const matchedBookIds = new Set(noteConditions.length === 0 ? findBookIds(books, terms) : [])
  return groupByBook(database, books, and(...termConditions, ...noteConditions)).filter(
    ({ book, noteIds }) => noteIds.length > 0 || matchedBookIds.has(book.id)
  )
}

export function listRecentNotes(database: Database, books: Book[]): BookNotes[] {
  const recentIds = database
    .select({ id: notes.id })
    .from(notes)
    .orderBy(desc(notes.updatedAt))
    .limit(RECENT_NOTE_COUNT)
  const matches = groupByBook(database, books, inArray(notes.id, recentIds))
  return matches.filter(({ noteIds }) => noteIds.length > 0)
}

export function getSearchResultNote(database: Database, noteId: string): SearchResultNote | null {
  const { page, lastPage, pageSource, excerptText, excerptDraft, thoughtText, thoughtDraft, tags } =
    notes
  const query = database
    .select({
      page,
      lastPage,
      pageSource,
      excerptText,
      excerptDraft,
      thoughtText,
      thoughtDraft,
      tags,
      isStarred: notes.isStarred,
    })
    .from(notes)
  return query.where(eq(notes.id, noteId)).get() ?? null
}

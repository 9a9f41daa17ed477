import { useIsFocused } from "@react-navigation/native"

import { useDatabaseQuery } from "@/lib/database/queries"
import type { BookNotes } from "@/lib/export/noteExport"
import { listTags } from "@/lib/tags/repository"

import {
  getSearchResultNote,
  listRecentNotes,
  listSearchableBooks,
  type SearchFilter,
  searchNotes,
  type SearchResultNote,
} from "./repository"

export function useLibraryTags(): string[] {
  return useDatabaseQuery(["tags"], listTags, { isSubscribed: useIsFocused() })
}

/** Returns the recent notes if `filter` is null. */
export function useSearchResults(filter: SearchFilter | null): BookNotes[] {
  const options = { isSubscribed: useIsFocused() }
  const books = useDatabaseQuery(["searchableBooks"], listSearchableBooks, options)
  // React Query serializes the key on each render, which is slow for the whole of `books`.
  const booksKey = books.map(book => book.id + book.updatedAt).join()
  return useDatabaseQuery(
    ["search", filter, booksKey],
    database => (filter ? searchNotes(database, books, filter) : listRecentNotes(database, books)),
    options
  )
}

export function useSearchResultNote(noteId: string): SearchResultNote | null {
  return useDatabaseQuery(
    ["searchResultNote", noteId],
    database => getSearchResultNote(database, noteId),
    {
      isSubscribed: useIsFocused(),
    }
  )
}

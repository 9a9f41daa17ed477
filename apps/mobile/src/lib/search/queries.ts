import { useIsFocused } from "@react-navigation/native"

import { useShelfBooks } from "@/lib/books/queries"
import { useDatabaseQuery } from "@/lib/database/queries"
import { listTags } from "@/lib/tags/repository"

import { type BookMatches, listRecentNotes, type SearchFilter, searchNotes } from "./repository"

export function useLibraryTags(): string[] {
  return useDatabaseQuery(["tags"], listTags, { isSubscribed: useIsFocused() })
}

/** Returns the recent notes if `filter` is null. */
export function useSearchResults(filter: SearchFilter | null): BookMatches[] {
  const books = useShelfBooks()
  return useDatabaseQuery(
    ["search", filter, books],
    database => (filter ? searchNotes(database, books, filter) : listRecentNotes(database, books)),
    { isSubscribed: useIsFocused() }
  )
}

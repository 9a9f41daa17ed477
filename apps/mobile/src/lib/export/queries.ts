import { useDatabaseQuery } from "@/lib/database/queries"
import type { Book } from "@/lib/database/schema"
import { useNoteIds } from "@/lib/notes/queries"

import { countGuessedPages, excludeIds, formatPreview, listEmptyNoteIds } from "./exportNotes"

/** Returns the selected notes that have text, in page order. A new selection runs no query. */
export function useExportableNoteIds(bookId: string, selectedIds: string[]): string[] {
  const orderedIds = useNoteIds(bookId)
  const emptyIds = useDatabaseQuery(["emptyNoteIds", bookId], database =>
    listEmptyNoteIds(database, bookId)
  )
  const exportableIds = new Set(excludeIds(selectedIds, emptyIds))
  return orderedIds.filter(id => exportableIds.has(id))
}

export function useExportMarkdown(book: Book, noteIds: string[]): string {
  return useDatabaseQuery(["exportMarkdown", book, noteIds], database =>
    formatPreview(database, book, noteIds)
  )
}

export function useGuessedPageCount(noteIds: string[]): number {
  return useDatabaseQuery(["guessedPageCount", noteIds], database =>
    countGuessedPages(database, noteIds)
  )
}

import { useDatabaseQuery } from "@/lib/database/queries"
import type { Book } from "@/lib/database/schema"
import { useNoteIds } from "@/lib/notes/queries"

import { countGuessedPages, excludeIds, formatPreview } from "./exportNotes"
import { listUnexportableNoteIds, listUnsavedNoteIds } from "./unsavedText"

/** Returns the selected notes with text or a draft, in page order. A new selection runs no query. */
export function useExportableNoteIds(bookId: string, selectedIds: string[]): string[] {
  const orderedIds = useNoteIds(bookId)
  const emptyIds = useDatabaseQuery(["unexportableNoteIds", bookId], database =>
    listUnexportableNoteIds(database, bookId)
  )
  const exportableIds = new Set(excludeIds(selectedIds, emptyIds))
  return orderedIds.filter(id => exportableIds.has(id))
}

export function useUnsavedNoteCount(bookId: string, selectedIds: string[]): number {
  const unsavedIds = useDatabaseQuery(["unsavedNoteIds", bookId], database =>
    listUnsavedNoteIds(database, bookId)
  )
  return selectedIds.length - excludeIds(selectedIds, unsavedIds).length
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

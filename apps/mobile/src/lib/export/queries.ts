import { useDatabaseQuery } from "@/lib/database/queries"

import { countGuessedPages, excludeIds, formatPreview } from "./exportNotes"
import { type BookNotes, flattenNoteIds } from "./noteExport"
import { listUnexportableNoteIds, listUnsavedNoteIds } from "./unsavedText"

/** Returns the notes with text or a draft. A new selection in the same books runs no query. */
export function useExportableNoteIds(groups: BookNotes[]): string[] {
  const bookIds = groups.map(group => group.book.id)
  const emptyIds = useDatabaseQuery(["unexportableNoteIds", bookIds], database =>
    bookIds.flatMap(bookId => listUnexportableNoteIds(database, bookId))
  )
  return excludeIds(flattenNoteIds(groups), emptyIds)
}

export function useUnsavedNoteCount(groups: BookNotes[]): number {
  const bookIds = groups.map(group => group.book.id)
  const unsavedIds = useDatabaseQuery(["unsavedNoteIds", bookIds], database =>
    bookIds.flatMap(bookId => listUnsavedNoteIds(database, bookId))
  )
  const noteIds = flattenNoteIds(groups)
  return noteIds.length - excludeIds(noteIds, unsavedIds).length
}

export function useExportMarkdown(groups: BookNotes[]): string {
  return useDatabaseQuery(["exportMarkdown", groups], database =>
    groups.map(({ book, noteIds }) => formatPreview(database, book, noteIds)).join("\n")
  )
}

export function useGuessedPageCount(noteIds: string[]): number {
  return useDatabaseQuery(["guessedPageCount", noteIds], database =>
    countGuessedPages(database, noteIds)
  )
}

import { useState } from "react"

import { useNoteIds } from "./queries"
import { FIRST_PAGE_NOTE_COUNT } from "./repository"

const PAGE_GROWTH_FACTOR = 4

interface PagedNoteIds {
  noteIds: string[]
  loadMoreNotes: () => void
}

/** Reads the start of a book, so that opening it takes the same time for any number of notes. */
export function usePagedNoteIds(bookId: string, isWholeBookNeeded: boolean): PagedNoteIds {
  const [maxCount, setMaxCount] = useState(FIRST_PAGE_NOTE_COUNT)
  const noteIds = useNoteIds(bookId, isWholeBookNeeded ? undefined : maxCount)

  function loadMoreNotes(): void {
    if (noteIds.length === maxCount) setMaxCount(maxCount * PAGE_GROWTH_FACTOR)
  }

  return { noteIds, loadMoreNotes }
}

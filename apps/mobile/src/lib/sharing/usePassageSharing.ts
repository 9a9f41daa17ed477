import { create } from "zustand"

import { getBook } from "@/lib/books/repository"
import type { Book, Note } from "@/lib/database/schema"
import { showErrorToast } from "@/lib/feedback/toast"
import { i18n } from "@/lib/i18n/i18n"
import { useLibrary } from "@/lib/library/LibraryContext"
import { getNote } from "@/lib/notes/repository"

import { listPassageTexts } from "./passage"

/** The rows as they were when the sheet opened, so that its preview is what gets shared. */
export interface PassageRequest {
  id: number
  book: Book
  note: Note
}

interface PassageSheetState {
  /** Remains set after closing, for the exit animation. */
  request: PassageRequest | null
  isOpen: boolean
}

export const usePassageSheetStore = create<PassageSheetState>(() => ({
  request: null,
  isOpen: false,
}))

export function closePassageSheet(): void {
  usePassageSheetStore.setState({ isOpen: false })
}

/** Returns a function that opens the sheet for a note, or says that the note has no excerpt. */
export function usePassageSharing(): (noteId: string) => void {
  const { database } = useLibrary()
  return noteId => {
    const note = getNote(database, noteId)
    const book = note && getBook(database, note.bookId)
    if (!note || !book) return
    if (listPassageTexts(note).length === 0) return showErrorToast(i18n.t("sharing.noExcerpt"))
    usePassageSheetStore.setState(({ request }) => ({
      isOpen: true,
      request: { id: (request?.id ?? 0) + 1, book, note },
    }))
  }
}

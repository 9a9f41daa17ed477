import { createTestLibrary } from "@test/createTestLibrary"
import { insertBook, insertNote } from "@test/factories"
import { expect, vi } from "vitest"

import { closeDialog, useDialogStore } from "@/lib/feedback/dialog"

import { appendBooks } from "../appendBooks"
import { setDirectory } from "../directoryRepository"
import { listNewNoteRequests } from "../newNotes"

/** Returns a library whose vault directory is "Books", or that has none. */
export async function createDirectoryFixture({ hasDirectory = true, files = new Map() } = {}) {
  const library = await createTestLibrary({ vault: { files } })
  const { database, controls } = library
  if (hasDirectory) setDirectory(database, { displayName: "Books", bookmark: "Books" })

  const addNote = (book, thoughtText) => insertNote(database, { bookId: book.id, thoughtText })
  return {
    library,
    database,
    vault: controls.vault,
    addNote,
    /** Adds a book with one new note. A thought such as "note-1" appears in `readThoughts`. */
    addBook(values = {}, thoughtText = "note-1") {
      const book = insertBook(database, values)
      addNote(book, thoughtText)
      return book
    },
    appendNewNotes: () => appendBooks(library, listNewNoteRequests(database)),
    /** Returns the thoughts of each file by its path. */
    readThoughts: () =>
      Object.fromEntries(
        controls.vault
          .listFileNames()
          .map(path => [path, controls.vault.readText(path).match(/note-\d+/g) ?? []])
      ),
  }
}

export async function answerDialog(expectedTitle, answer) {
  await vi.waitFor(() =>
    expect(useDialogStore.getState()).toMatchObject({
      isOpen: true,
      dialog: { title: expectedTitle },
    })
  )
  closeDialog(answer)
}

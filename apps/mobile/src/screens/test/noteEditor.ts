import { insertBook, insertNote, insertNoteImage, storeTestFile } from "@test/factories"
import { renderApp } from "@test/renderApp"
import { fireEvent, screen, waitFor, within } from "@testing-library/react-native"
import { sql } from "drizzle-orm"

import { getNote } from "@/lib/notes/repository"
import { setConsent } from "@/lib/recognition/test/fixtures"

import { pressButton } from "./actions"

export function getField(label) {
  return screen.getByLabelText(label)
}

export async function typeInField(label, text) {
  await fireEvent(getField(label), "focus")
  await fireEvent.changeText(getField(label), text)
}

export async function openFirstNote() {
  await pressButton(/^Walden/)
  await pressButton(/^p\. 90/)
  await screen.findByLabelText("Excerpt")
}

export async function waitUntilEditorCloses() {
  await waitFor(() => expect(screen.queryByLabelText("Excerpt", { hidden: true })).toBeNull())
}

export async function waitUntilThoughtIsSaved() {
  await within(screen.getByTestId("thought-block")).findByText("Saved")
}

/** Opens the first of two notes, with consent given. */
export async function renderEditor({ imageCount = 1, ...noteValues } = {}) {
  const noteId = "edited-note"
  const library = await renderApp(async seededLibrary => {
    const { database, files } = seededLibrary
    const bookId = insertBook(database).id
    const texts = { excerptText: "Simplify.", thoughtText: "But how?" }
    insertNote(database, { id: noteId, bookId, page: 90, ...texts, ...noteValues })
    insertNote(database, { bookId, page: 91, thoughtText: "The next note", tags: ["simplicity"] })
    for (let order = 0; order < imageCount; order++) {
      await storeTestFile(files, insertNoteImage(database, { noteId, order }).localUri)
    }
    setConsent(seededLibrary, true)
  })
  await openFirstNote()
  return {
    library,
    readNote: () => getNote(library.database, noteId),
    setReadOnly: isReadOnly => library.database.run(sql.raw(`pragma query_only = ${isReadOnly}`)),
  }
}

import { createTestLibrary } from "@test/createTestLibrary"
import { insertBook, insertNote, insertNoteImage, storeTestFile } from "@test/factories"
import { expect, it } from "vitest"

import { deleteNotes, listNoteIds } from "./repository"

it("orders notes by page, then by creation, with notes without a page last", async () => {
  const { database } = await createTestLibrary()
  const bookId = insertBook(database).id
  insertNote(database, { id: "no-page", bookId, page: null })
  insertNote(database, { id: "page-12-older", bookId, page: 12 })
  insertNote(database, { id: "page-12-newer", bookId, page: 12 })
  insertNote(database, { id: "page-5", bookId, page: 5 })

  expect(listNoteIds(database, bookId)).toEqual([
    "page-5",
    "page-12-older",
    "page-12-newer",
    "no-page",
  ])
})

it("deletes the files of the deleted note only", async () => {
  const library = await createTestLibrary()
  const { database, files, controls } = library
  const bookId = insertBook(database).id
  for (const noteId of ["deleted", "kept"]) {
    const paths = { localUri: `photos/${noteId}.jpg`, maskUri: `masks/${noteId}.png` }
    insertNote(database, { id: noteId, bookId })
    insertNoteImage(database, { noteId, ...paths })
    for (const path of Object.values(paths)) await storeTestFile(files, path)
  }

  await deleteNotes(library, ["deleted"])

  expect(controls.files.listPaths().sort()).toEqual(["masks/kept.png", "photos/kept.jpg"])
})

it("keeps a file that another note shares", async () => {
  const library = await createTestLibrary()
  const { database, files, controls } = library
  const bookId = insertBook(database).id
  for (const noteId of ["deleted", "kept"]) {
    insertNote(database, { id: noteId, bookId })
    insertNoteImage(database, { noteId, localUri: "photos/shared.jpg" })
  }
  await storeTestFile(files, "photos/shared.jpg")

  await deleteNotes(library, ["deleted"])

  expect(controls.files.listPaths()).toEqual(["photos/shared.jpg"])
})

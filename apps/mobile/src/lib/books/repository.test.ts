import { createTestLibrary } from "@test/createTestLibrary"
import { insertBook, insertNote, insertNoteImage, storeTestFile } from "@test/factories"
import { createTestPhoto } from "@test/testPhotos"
import { sql } from "drizzle-orm"
import { beforeEach, describe, expect, it } from "vitest"

import { discardDraft, saveDraft } from "@/lib/editor/blockEdits"
import { deleteNotes, getNote, listNoteImages, updateNote } from "@/lib/notes/repository"
import { enqueueJobs } from "@/lib/recognition/jobs"
import { setConsent } from "@/lib/recognition/test/fixtures"

import { deleteBook, getBook, listShelfBooks, saveBook } from "./repository"

let library
let database

beforeEach(async () => {
  library = await createTestLibrary()
  database = library.database
})

describe("listShelfBooks", () => {
  const listShelfIds = () => listShelfBooks(database).map(book => book.id)

  beforeEach(() => {
    insertBook(database, { id: "older" })
    insertNote(database, { id: "note", bookId: "older" })
    insertBook(database, { id: "newer" })
  })

  it("counts the notes of each book", () => {
    expect(listShelfBooks(database)).toMatchObject([
      { id: "newer", noteCount: 0 },
      { id: "older", noteCount: 1 },
    ])
  })

  it("lists a book first after the reader edits one of its notes", () => {
    updateNote(database, "note", { page: 3, pageSource: "typed" })

    expect(listShelfIds()).toEqual(["older", "newer"])
  })

  it("keeps the order when recognition is switched off", () => {
    setConsent(library, true)
    enqueueJobs(library, "note", ["thought"])
    setConsent(library, false)

    expect(listShelfIds()).toEqual(["newer", "older"])
  })

  it("keeps the order after a recognition result", () => {
    updateNote(database, "note", { excerptText: "Recognized", page: 3, pageSource: "photo" })

    expect(listShelfIds()).toEqual(["newer", "older"])
  })

  it("keeps the order after a discarded draft", () => {
    saveDraft(database, "note", "thought", "x")
    discardDraft(database, "note", "thought")

    expect(listShelfIds()).toEqual(["newer", "older"])
  })

  it("lists a book first after one of its notes is deleted", async () => {
    await deleteNotes(library, ["note"])

    expect(listShelfIds()).toEqual(["older", "newer"])
  })
})

describe("saveBook", () => {
  const values = {
    title: "Walden",
    author: "",
    externalId: null,
    cover: { kind: "preset", presetCoverId: 3 },
  }

  function createValuesWithPhoto() {
    const uri = library.controls.files.addTemporaryFile(
      createTestPhoto({ width: 400, height: 600 })
    )
    return { ...values, cover: { kind: "temporary", uri } }
  }

  it("keeps a custom cover after its source is deleted", async () => {
    const valuesWithPhoto = createValuesWithPhoto()
    await saveBook(library, "book", valuesWithPhoto)

    await library.files.deleteTemporaryFile(valuesWithPhoto.cover.uri)

    expect(library.controls.files.listPaths()).toEqual([getBook(database, "book").customCoverUri])
  })

  it("deletes a replaced cover", async () => {
    await saveBook(library, "book", createValuesWithPhoto())

    await saveBook(library, "book", values)

    expect(library.controls.files.listPaths()).toEqual([])
  })

  it("keeps only the previous cover if the row cannot be written", async () => {
    await saveBook(library, "book", createValuesWithPhoto())
    const expectedPaths = library.controls.files.listPaths()
    database.run(sql`PRAGMA query_only = ON`)

    await expect(saveBook(library, "book", createValuesWithPhoto())).rejects.toThrow()

    expect(library.controls.files.listPaths()).toEqual(expectedPaths)
  })

  it("keeps the notes of an edited book", async () => {
    const note = insertNote(database, { bookId: insertBook(database).id })

    await saveBook(library, note.bookId, values)

    expect(getNote(database, note.id)).toEqual(note)
  })
})

describe("deleteBook", () => {
  beforeEach(async () => {
    insertBook(database, { id: "book", customCoverUri: "covers/a.jpg" })
    insertNote(database, { id: "note", bookId: "book" })
    insertNoteImage(database, { noteId: "note", localUri: "photos/a.jpg", maskUri: "masks/a.png" })
    for (const path of ["covers/a.jpg", "photos/a.jpg", "masks/a.png"])
      await storeTestFile(library.files, path)
    await deleteBook(library, "book")
  })

  it("deletes the rows of its notes and images", () => {
    expect(getNote(database, "note")).toBeNull()
    expect(listNoteImages(database, "note")).toEqual([])
  })

  it("deletes its cover, photos and masks", () => {
    expect(library.controls.files.listPaths()).toEqual([])
  })
})

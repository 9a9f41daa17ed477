import { createTestLibrary } from "@test/createTestLibrary"
import { insertNote } from "@test/factories"
import { createTestPhoto } from "@test/testPhotos"
import { describe, expect, it } from "vitest"

import { listShelfBooks, saveBook } from "@/lib/books/repository"
import { storeUnsavedPhotos } from "@/lib/files/unsavedPhotos"
import { getDailyNote } from "@/lib/notes/dailyNote"
import { mergeNotes } from "@/lib/notes/mergeNotes"
import { deleteNotes, getNote, listNoteIds, updateNote } from "@/lib/notes/repository"
import { listNewNoteIds } from "@/lib/vault/newNotes"

import { addSampleNote, removeSampleNote } from "./sampleNote"

async function createLibraryWithSample(language = "en") {
  const library = await createTestLibrary()
  const id = await addSampleNote(library, language)
  return { library, database: library.database, id, bookId: getNote(library.database, id).bookId }
}

describe("addSampleNote", () => {
  it.each([
    ["en", "Walden", /frittered/],
    ["zh", "匆匆", /日子/],
  ])("adds a finished note in %s", async (language, title, excerptPattern) => {
    const { database, id } = await createLibraryWithSample(language)

    expect(listShelfBooks(database)).toMatchObject([{ title, noteCount: 1 }])
    expect(getNote(database, id)).toMatchObject({
      excerptText: expect.stringMatching(excerptPattern),
      excerptStatus: "done",
      thoughtStatus: "done",
    })
  })

  it("adds one note and one photo when it is called twice at once", async () => {
    const library = await createTestLibrary()

    await Promise.all([addSampleNote(library, "en"), addSampleNote(library, "en")])

    expect(listShelfBooks(library.database)).toMatchObject([{ noteCount: 1 }])
    expect(library.controls.files.listPaths()).toHaveLength(1)
    expect(library.controls.files.listTemporaryUris()).toEqual([])
  })

  it("adds no book on a full disk", async () => {
    const library = await createTestLibrary()
    library.controls.files.failWritesAfter(1)

    await expect(addSampleNote(library, "en")).rejects.toThrow(/ENOSPC/)

    expect(listShelfBooks(library.database)).toEqual([])
  })
})

describe("the sample's vault status", () => {
  it("is not new, even after an edit", async () => {
    const { database, id, bookId } = await createLibraryWithSample()
    const ownNote = insertNote(database, { bookId, excerptText: "Mine" })

    updateNote(database, id, { thoughtText: "Trying the editor" })

    expect(listNewNoteIds(database, bookId)).toEqual([ownNote.id])
  })

  it("is new once it holds one of the reader's notes", async () => {
    const { database, id, bookId } = await createLibraryWithSample()
    const ownNote = insertNote(database, { bookId, page: 92, excerptText: "Mine" })

    mergeNotes(database, [id, ownNote.id])

    expect(listNewNoteIds(database, bookId)).toEqual([id])
  })
})

it("never shows the sample as the note of the day", async () => {
  const { database } = await createLibraryWithSample()

  expect(getDailyNote(database, "2999-01-01")).toBeNull()
})

describe("removeSampleNote", () => {
  it("leaves an empty library", async () => {
    const { library, database } = await createLibraryWithSample()

    await removeSampleNote(library)

    expect(listShelfBooks(database)).toEqual([])
    expect(library.controls.files.listPaths()).toEqual([])
  })

  it("keeps the reader's note in the sample's book", async () => {
    const { library, database, bookId } = await createLibraryWithSample()
    const ownNote = insertNote(database, { bookId, excerptText: "Mine" })

    await removeSampleNote(library)

    expect(listNoteIds(database, bookId)).toEqual([ownNote.id])
  })

  it("keeps a book that the reader has renamed", async () => {
    const { library, database, bookId } = await createLibraryWithSample()
    const cover = { kind: "preset", presetCoverId: 3 }
    await saveBook(library, bookId, { title: "Emma", author: "", externalId: null, cover })

    await removeSampleNote(library)

    expect(listShelfBooks(database)).toMatchObject([{ title: "Emma", noteCount: 0 }])
  })
})

describe("deleteNotes", () => {
  it("deletes the sample note with its book", async () => {
    const { library, database, id } = await createLibraryWithSample()

    await deleteNotes(library, [id])

    expect(listShelfBooks(database)).toEqual([])
  })

  it("keeps the sample's book while it has an unsaved photo", async () => {
    const { library, database, id, bookId } = await createLibraryWithSample()
    const uri = library.controls.files.addTemporaryFile(createTestPhoto())
    await storeUnsavedPhotos(library, { purpose: "page", bookId }, [uri])

    await deleteNotes(library, [id])

    expect(listShelfBooks(database)).toMatchObject([{ id: bookId, noteCount: 0 }])
  })

  it("keeps the sample's book after the reader's last note in it", async () => {
    const { library, database, id, bookId } = await createLibraryWithSample()
    const ownNote = insertNote(database, { bookId, excerptText: "Mine" })
    await deleteNotes(library, [id])

    await deleteNotes(library, [ownNote.id])

    expect(listShelfBooks(database)).toMatchObject([{ id: bookId, noteCount: 0 }])
  })
})

import { createTestLibrary } from "@test/createTestLibrary"
import { insertBook, insertNote, insertNoteImage } from "@test/factories"
import { createTestPhoto } from "@test/testPhotos"
import { beforeEach, describe, expect, it } from "vitest"

import { storeUnsavedPhotos } from "@/lib/files/unsavedPhotos"

import { recoverUnsavedPhotos, retargetPhotos } from "./recovery"

let library
let book

beforeEach(async () => {
  library = await createTestLibrary()
  book = insertBook(library.database)
})

function storeTwoPhotos(bookId, target = { purpose: "page" }) {
  const pickerFiles = [createTestPhoto(), createTestPhoto()]
  const pickerUris = pickerFiles.map(library.controls.files.addTemporaryFile)
  return storeUnsavedPhotos(library, { bookId, ...target }, pickerUris)
}

describe("recoverUnsavedPhotos", () => {
  it("groups the photos by target", async () => {
    const otherBook = insertBook(library.database)
    const expectedGroups = [
      await storeTwoPhotos(book.id),
      await storeTwoPhotos(book.id, { purpose: "cover" }),
      await storeTwoPhotos(book.id, { purpose: "addition", noteId: "first" }),
      await storeTwoPhotos(book.id, { purpose: "addition", noteId: "second" }),
      await storeTwoPhotos(otherBook.id),
    ]

    expect(await recoverUnsavedPhotos(library)).toEqual(expect.arrayContaining(expectedGroups))
  })

  it("omits a photo whose note was created before the kill", async () => {
    const [savedPhoto, unsavedPhoto] = await storeTwoPhotos(book.id)
    insertNote(library.database, { id: savedPhoto.noteId, bookId: book.id })

    expect(await recoverUnsavedPhotos(library)).toEqual([[unsavedPhoto]])
  })

  it("returns the photos again at the next launch", async () => {
    const photos = await storeTwoPhotos(book.id)
    await recoverUnsavedPhotos(library)

    expect(await recoverUnsavedPhotos(library)).toEqual([photos])
  })

  it("keeps the cover of a book that is not saved yet", async () => {
    const photos = await storeTwoPhotos("new-book", { purpose: "cover" })

    expect(await recoverUnsavedPhotos(library)).toEqual([photos])
  })

  it("deletes the pages of a book that does not exist", async () => {
    await storeTwoPhotos("deleted-book")

    await recoverUnsavedPhotos(library)

    expect(library.controls.files.listPaths()).toEqual([])
  })
})

describe("retargetPhotos", () => {
  async function retargetAdditions(noteId) {
    await retargetPhotos(library, await storeTwoPhotos(book.id, { purpose: "addition", noteId }))
    return (await recoverUnsavedPhotos(library)).flat().map(photo => photo.purpose)
  }

  it.each([
    [4, "addition"],
    [5, "page"],
  ])("gives two additions to a note with %i images the purpose %s", async (imageCount, purpose) => {
    const noteId = insertNote(library.database, { bookId: book.id }).id
    for (let order = 0; order < imageCount; order++)
      insertNoteImage(library.database, { noteId, order })

    expect(await retargetAdditions(noteId)).toEqual([purpose, purpose])
  })

  it("makes pages of the additions to a deleted note", async () => {
    expect(await retargetAdditions("deleted-note")).toEqual(["page", "page"])
  })
})

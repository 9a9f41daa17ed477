import { createTestLibrary } from "@test/createTestLibrary"
import { insertBook, insertNote } from "@test/factories"
import { createTestPhoto } from "@test/testPhotos"
import { beforeEach, describe, expect, it } from "vitest"

import { storeUnsavedPhotos } from "@/lib/files/unsavedPhotos"

import { recoverInterruptedCaptures, recoverPickerResult, trackPendingCapture } from "./recovery"

let library
let book

beforeEach(async () => {
  library = await createTestLibrary()
  book = insertBook(library.database)
})

describe("recoverPickerResult", () => {
  beforeEach(() => {
    library.controls.photos.pendingPhotos = [createTestPhoto()]
  })

  function interruptPicker(bookId) {
    void trackPendingCapture(library.database, bookId, () => new Promise(() => {}))
  }

  it("returns the photo with the book of the interrupted picker", async () => {
    interruptPicker(book.id)

    expect(await recoverPickerResult(library)).toEqual({
      bookId: book.id,
      pickerUris: [expect.any(String)],
    })
  })

  it("is null if the interrupted picker was canceled", async () => {
    interruptPicker(book.id)
    library.controls.photos.pendingPhotos = []

    expect(await recoverPickerResult(library)).toBeNull()
  })

  it("does not assign a later picker's photo to a finished capture", async () => {
    await trackPendingCapture(library.database, book.id, async () => [])

    expect(await recoverPickerResult(library)).toBeNull()
  })

  it("deletes the photo if its book does not exist", async () => {
    interruptPicker("deleted-book")

    await recoverPickerResult(library)

    expect(library.controls.files.listTemporaryUris()).toEqual([])
  })
})

describe("recoverInterruptedCaptures", () => {
  function storeTwoPhotos(bookId) {
    const pickerFiles = [createTestPhoto(), createTestPhoto()]
    const pickerUris = pickerFiles.map(library.controls.files.addTemporaryFile)
    return storeUnsavedPhotos(library, bookId, pickerUris)
  }

  it("groups the photos by book", async () => {
    const otherBook = insertBook(library.database)
    const expectedCaptures = [
      { book, photos: await storeTwoPhotos(book.id) },
      { book: otherBook, photos: await storeTwoPhotos(otherBook.id) },
    ]

    expect(await recoverInterruptedCaptures(library)).toEqual(
      expect.arrayContaining(expectedCaptures)
    )
  })

  it("omits a photo whose note was created before the kill", async () => {
    const [savedPhoto, unsavedPhoto] = await storeTwoPhotos(book.id)
    insertNote(library.database, { id: savedPhoto.noteId, bookId: book.id })

    expect(await recoverInterruptedCaptures(library)).toEqual([{ book, photos: [unsavedPhoto] }])
  })

  it("returns the photos again at the next launch", async () => {
    const photos = await storeTwoPhotos(book.id)
    await recoverInterruptedCaptures(library)

    expect(await recoverInterruptedCaptures(library)).toEqual([{ book, photos }])
  })

  it("deletes the photos of a book that does not exist", async () => {
    await storeTwoPhotos("deleted-book")

    await recoverInterruptedCaptures(library)

    expect(library.controls.files.listPaths()).toEqual([])
  })
})

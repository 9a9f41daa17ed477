import { createTestLibrary } from "@test/createTestLibrary"
import { insertBook, storeTestFile } from "@test/factories"
import { createTestPhoto } from "@test/testPhotos"
import { beforeEach, describe, expect, it, vi } from "vitest"

import { deleteBook } from "@/lib/books/repository"

import { deleteUnsavedPhotos, listUnsavedPhotos, storeUnsavedPhotos } from "./unsavedPhotos"

const PHOTO = createTestPhoto()

let library

beforeEach(async () => {
  library = await createTestLibrary()
})

function storePhotos(photoCount, bookId = "book") {
  const pickerUris = Array.from({ length: photoCount }, () =>
    library.controls.files.addTemporaryFile(PHOTO)
  )
  return storeUnsavedPhotos(library, { purpose: "page", bookId }, pickerUris)
}

describe("storeUnsavedPhotos", () => {
  it("deletes the picker's files", async () => {
    await storePhotos(2)

    expect(library.controls.files.listTemporaryUris()).toEqual([])
  })

  it("returns a readable photo if the move fails", async () => {
    vi.spyOn(library.files, "moveFile").mockRejectedValue(new Error("ENOSPC"))

    const [photo] = await storePhotos(1)

    expect(library.controls.files.readFile(photo.uri)).toEqual(PHOTO)
  })
})

describe("listUnsavedPhotos", () => {
  it("returns the stored photos in order", async () => {
    const noteIds = ["z", "_a", "-B"]
    library.createId = () => noteIds.shift()

    const expectedPhotos = await storePhotos(3)

    expect(await listUnsavedPhotos(library.files)).toEqual(expectedPhotos)
  })

  it("reads a file name of version 1.1.0", async () => {
    await storeTestFile(library.files, "unsaved/1767225600000.book.note.image")

    expect(await listUnsavedPhotos(library.files)).toMatchObject([
      { purpose: "page", bookId: "book", noteId: "note" },
    ])
  })

  it("ignores a file with another name", async () => {
    await storeTestFile(library.files, "unsaved/.DS_Store")

    expect(await listUnsavedPhotos(library.files)).toEqual([])
  })
})

describe("deleteUnsavedPhotos", () => {
  it("deletes the picker's file of a photo that could not be stored", async () => {
    vi.spyOn(library.files, "moveFile").mockRejectedValue(new Error("ENOSPC"))

    await deleteUnsavedPhotos(library.files, await storePhotos(1))

    expect(library.controls.files.listTemporaryUris()).toEqual([])
  })
})

describe("deleteBook", () => {
  it("deletes the unsaved photos of that book only", async () => {
    const bookId = insertBook(library.database).id
    await storePhotos(1, bookId)
    const expectedPhotos = await storePhotos(1, "other-book")

    await deleteBook(library, bookId)

    expect(await listUnsavedPhotos(library.files)).toEqual(expectedPhotos)
  })
})

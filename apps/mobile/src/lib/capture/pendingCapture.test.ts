import { createTestLibrary } from "@test/createTestLibrary"
import { insertBook } from "@test/factories"
import { createTestPhoto } from "@test/testPhotos"
import { beforeEach, describe, expect, it } from "vitest"

import { recoverPendingCapture, trackPendingCapture } from "./pendingCapture"

let library
let bookId

beforeEach(async () => {
  library = await createTestLibrary()
  bookId = insertBook(library.database).id
  library.controls.photos.pendingPhotos = [createTestPhoto()]
})

function interruptCapture(capturedBookId) {
  void trackPendingCapture(library.database, capturedBookId, () => new Promise(() => {}))
}

describe("recoverPendingCapture", () => {
  it("returns the photo with the book of the interrupted picker", async () => {
    interruptCapture(bookId)

    expect(await recoverPendingCapture(library)).toEqual({
      bookId,
      photoUris: [expect.any(String)],
    })
  })

  it("is null if the interrupted picker was canceled", async () => {
    interruptCapture(bookId)
    library.controls.photos.pendingPhotos = []

    expect(await recoverPendingCapture(library)).toBeNull()
  })

  it("does not assign a later picker's photo to a finished capture", async () => {
    await trackPendingCapture(library.database, bookId, async () => [])

    expect(await recoverPendingCapture(library)).toBeNull()
  })

  it("deletes the photo if its book does not exist", async () => {
    interruptCapture("deleted-book")

    expect(await recoverPendingCapture(library)).toBeNull()
    expect(library.controls.files.listTemporaryUris()).toEqual([])
  })
})

import { createTestLibrary } from "@test/createTestLibrary"
import { insertBook, insertNote } from "@test/factories"
import { createTestPhoto } from "@test/testPhotos"
import { beforeEach, describe, expect, it, vi } from "vitest"

import { noteImages, notes, recognitionJobs } from "@/lib/database/schema"
import { listUnsavedPhotos, storeUnsavedPhotos } from "@/lib/files/unsavedPhotos"
import { setConsent } from "@/lib/recognition/test/fixtures"

import { importPhotos } from "./importPhotos"

const PHOTO = createTestPhoto({ width: 3000, height: 4000 })
const UNREADABLE_PHOTO = { name: "broken.jpg", bytes: new Uint8Array([1, 2, 3]) }

let library
let bookId

beforeEach(async () => {
  library = await createTestLibrary()
  bookId = insertBook(library.database).id
  setConsent(library, true)
})

async function runImport(
  photos,
  onPhotoProcessed = () => {},
  target = { purpose: "page", bookId }
) {
  const pickerUris = photos.map(photo => library.controls.files.addTemporaryFile(photo))
  return importPhotos(
    library,
    await storeUnsavedPhotos(library, target, pickerUris),
    onPhotoProcessed
  )
}

function listRows(table) {
  return library.database.select().from(table).all()
}

describe("importPhotos", () => {
  it("queues a detect and a thought job for each photo", async () => {
    await runImport([PHOTO, PHOTO])

    expect(listRows(recognitionJobs).map(job => job.kind)).toEqual([
      "detect",
      "thought",
      "detect",
      "thought",
    ])
  })

  it("limits the long edge to 2000 px", async () => {
    await runImport([PHOTO])

    expect(listRows(noteImages)).toMatchObject([{ width: 1500, height: 2000 }])
  })

  it("does not derive a page from the previous note", async () => {
    insertNote(library.database, { bookId, page: 12 })

    await runImport([PHOTO])

    expect(listRows(notes).map(note => note.page)).toEqual([12, null])
  })

  it("returns an unreadable photo and imports the others", async () => {
    expect(await runImport([PHOTO, UNREADABLE_PHOTO, PHOTO])).toMatchObject([
      { reason: "unreadable" },
    ])
    expect(listRows(notes)).toHaveLength(2)
  })

  it("reports progress for an unreadable photo too", async () => {
    const onPhotoProcessed = vi.fn()

    await runImport([UNREADABLE_PHOTO, PHOTO], onPhotoProcessed)

    expect(onPhotoProcessed).toHaveBeenCalledTimes(2)
  })

  it("deletes the original of an imported photo", async () => {
    await runImport([PHOTO])

    expect(await listUnsavedPhotos(library.files)).toEqual([])
  })

  it("keeps an unreadable photo until the reader discards it", async () => {
    await runImport([UNREADABLE_PHOTO])

    expect(await listUnsavedPhotos(library.files)).toHaveLength(1)
  })

  it("keeps a photo for the next launch if the disk becomes full", async () => {
    await runImport([PHOTO, PHOTO], () => library.controls.files.failWritesAfter(0))

    expect(await listUnsavedPhotos(library.files)).toHaveLength(1)
  })

  it("deletes every temporary file", async () => {
    await runImport([PHOTO, UNREADABLE_PHOTO])

    expect(library.controls.files.listTemporaryUris()).toEqual([])
  })
})

describe("importPhotos with additions", () => {
  function addToNote(photos) {
    const noteId = insertNote(library.database, { bookId }).id
    return runImport(photos, undefined, { purpose: "addition", bookId, noteId })
  }

  it("appends the photos in order", async () => {
    await addToNote([10, 20].map(width => createTestPhoto({ width, height: 40 })))

    expect(listRows(noteImages)).toMatchObject([
      { order: 0, width: 10 },
      { order: 1, width: 20 },
    ])
  })

  it("stops at six images", async () => {
    await addToNote(Array(7).fill(PHOTO))

    expect(listRows(noteImages)).toHaveLength(6)
  })

  it("leaves no stored file for a row that cannot be written", async () => {
    await addToNote(Array(7).fill(PHOTO))

    expect(await library.files.listFiles("photos")).toHaveLength(6)
  })
})

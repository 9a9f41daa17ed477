import { createTestLibrary } from "@test/createTestLibrary"
import { insertBook, insertNote, insertNoteImage, storeTestFile } from "@test/factories"
import { createTestPhoto } from "@test/testPhotos"
import { beforeEach, describe, expect, it } from "vitest"

import { deleteNotes, getNote, listNoteImages } from "@/lib/notes/repository"
import { listJobs, setConsent } from "@/lib/recognition/test/fixtures"
import { enqueueJobs } from "@/lib/recognition/jobs"

import { addNoteImages, removeNoteImage } from "./noteImages"

let library
let noteId

beforeEach(async () => {
  library = await createTestLibrary()
  const bookId = insertBook(library.database).id
  noteId = insertNote(library.database, { bookId, excerptText: "Simplify." }).id
})

function createPickerFile(size = { width: 30, height: 40 }) {
  return library.controls.files.addTemporaryFile(createTestPhoto(size))
}

function listImages() {
  return listNoteImages(library.database, noteId)
}

describe("addNoteImages", () => {
  it("appends the photos in order", async () => {
    const pickerUris = [10, 20].map(width => createPickerFile({ width, height: 40 }))

    await addNoteImages(library, noteId, pickerUris)

    expect(listImages()).toMatchObject([
      { order: 0, width: 10 },
      { order: 1, width: 20 },
    ])
  })

  it("limits the long edge to 2000 px", async () => {
    await addNoteImages(library, noteId, [createPickerFile({ width: 3000, height: 4000 })])

    expect(listImages()).toMatchObject([{ width: 1500, height: 2000 }])
  })

  it("stops at six images", async () => {
    const pickerUris = Array.from({ length: 8 }, () => createPickerFile())

    const { overLimitCount } = await addNoteImages(library, noteId, pickerUris)

    expect(overLimitCount).toBe(2)
    expect(listImages()).toHaveLength(6)
  })

  it("continues after an unreadable photo", async () => {
    const unreadableUri = library.controls.files.addTemporaryFile({
      name: "photo.jpg",
      bytes: new Uint8Array(3),
    })

    const { unreadableCount } = await addNoteImages(library, noteId, [
      unreadableUri,
      createPickerFile(),
    ])

    expect(unreadableCount).toBe(1)
    expect(listImages()).toHaveLength(1)
  })

  it("leaves no temporary file", async () => {
    await addNoteImages(library, noteId, [createPickerFile()])

    expect(library.controls.files.listTemporaryUris()).toEqual([])
  })

  it("leaves no stored file if the row cannot be written", async () => {
    await deleteNotes(library, [noteId])

    await expect(addNoteImages(library, noteId, [createPickerFile()])).rejects.toThrow()

    expect(library.controls.files.listPaths()).toEqual([])
  })
})

describe("removeNoteImage", () => {
  let images

  beforeEach(() => {
    images = [0, 1, 2].map(order =>
      insertNoteImage(library.database, { noteId, order, maskUri: `masks/${order}.png` })
    )
    setConsent(library, true)
    enqueueJobs(library, noteId, ["thought"])
  })

  it("keeps the order consecutive", async () => {
    await removeNoteImage(library, images[0].id)

    expect(listImages()).toMatchObject([
      { id: images[1].id, order: 0 },
      { id: images[2].id, order: 1 },
    ])
  })

  it("deletes the photo and its mask", async () => {
    await storeTestFile(library.files, images[0].localUri)
    await storeTestFile(library.files, images[0].maskUri)

    await removeNoteImage(library, images[0].id)

    expect(library.controls.files.listPaths()).toEqual([])
  })

  it("keeps the text of image 0 and marks both blocks edited", async () => {
    await removeNoteImage(library, images[0].id)

    expect(getNote(library.database, noteId)).toMatchObject({
      excerptText: "Simplify.",
      isExcerptEdited: true,
      isThoughtEdited: true,
    })
  })

  it("cancels the jobs of image 0", async () => {
    await removeNoteImage(library, images[0].id)

    expect(listJobs(library)).toEqual([])
  })

  it("keeps the jobs if a reference image is removed", async () => {
    await removeNoteImage(library, images[1].id)

    expect(listJobs(library)).toHaveLength(1)
  })
})

import { createTestLibrary } from "@test/createTestLibrary"
import { insertBook, insertNote, insertNoteImage, storeTestFile } from "@test/factories"
import { beforeEach, describe, expect, it } from "vitest"

import { getNote, listNoteImages } from "@/lib/notes/repository"
import { listJobs, setConsent } from "@/lib/recognition/test/fixtures"
import { enqueueJobs } from "@/lib/recognition/jobs"

import { removeNoteImage } from "./noteImages"

let library
let noteId

beforeEach(async () => {
  library = await createTestLibrary()
  const bookId = insertBook(library.database).id
  noteId = insertNote(library.database, { bookId, excerptText: "Simplify." }).id
})

function listImages() {
  return listNoteImages(library.database, noteId)
}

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

  it("marks the blocks edited if a later page of the passage is removed", async () => {
    const maskSelection = { passageIndexes: [], strokes: [] }
    const { id } = insertNoteImage(library.database, { noteId, order: 3, maskSelection })

    await removeNoteImage(library, id)

    expect(getNote(library.database, noteId).isExcerptEdited).toBe(true)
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

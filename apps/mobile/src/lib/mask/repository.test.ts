import { createTestLibrary } from "@test/createTestLibrary"
import { insertBook } from "@test/factories"
import { createTestPhoto } from "@test/testPhotos"
import { beforeEach, describe, expect, it } from "vitest"

import { notes, recognitionJobs } from "@/lib/database/schema"
import { getNote, listNoteImages, updateNote } from "@/lib/notes/repository"
import { setConsent } from "@/lib/recognition/test/fixtures"

import { EMPTY_SELECTION } from "./passages"
import { createPhotoNote, readStoredMask, updateNoteMask } from "./repository"

const NOTE_ID = "new-note"
const BOXES = [{ x: 0.1, y: 0.2, w: 0.5, h: 0.03, text: "Simplify", passageIndex: 0 }]
const STROKE = { tool: "paint", width: 0.024, points: [{ x: 0.25, y: 0.5 }] }
const SELECTION = { passageIndexes: [0], strokes: [STROKE] }
const EMPTY_MASK = { selection: EMPTY_SELECTION, excerptSource: { kind: "none" } }

let library
let bookId

beforeEach(async () => {
  library = await createTestLibrary()
  bookId = insertBook(library.database).id
  setConsent(library, true)
})

function createPhoto(size = { width: 1500, height: 2000 }) {
  return { ...size, uri: library.controls.files.addTemporaryFile(createTestPhoto(size)) }
}

function createMask(values = {}) {
  return {
    photo: createPhoto(),
    boxes: BOXES,
    selection: SELECTION,
    excerptSource: { kind: "mask", pngUri: createPhoto().uri },
    page: { page: 12, lastPage: null, pageSource: "sequence" },
    ...values,
  }
}

function createWordSource(text) {
  return {
    kind: "words",
    pngUri: createPhoto().uri,
    excerpt: { text, words: [], passages: [{ start: 0, end: text.length }] },
  }
}

function saveNote(mask, noteBookId = bookId) {
  return createPhotoNote(library, { noteId: NOTE_ID, bookId: noteBookId }, mask)
}

function listJobs() {
  return library.database.select().from(recognitionJobs).orderBy(recognitionJobs.kind).all()
}

function listJobKinds() {
  return listJobs().map(job => job.kind)
}

function listStoredPaths() {
  return library.controls.files.listPaths().sort()
}

describe("createPhotoNote", () => {
  it("stores the photo and the mask PNG", async () => {
    await saveNote(createMask())

    const [image] = listNoteImages(library.database, NOTE_ID)
    expect(listStoredPaths()).toEqual([image.maskUri, image.localUri])
  })

  it("queues an excerpt and a thought job", async () => {
    await saveNote(createMask())

    expect(listJobKinds()).toEqual(["excerpt", "thought"])
  })

  it("stores selected words as the finished excerpt", async () => {
    await saveNote(createMask({ excerptSource: createWordSource("Our life") }))

    expect(getNote(library.database, NOTE_ID)).toMatchObject({
      excerptText: "Our life",
      excerptStatus: "done",
    })
    expect(listJobKinds()).toEqual(["thought"])
  })

  it("queues a detect job for the source detect", async () => {
    await saveNote(createMask({ excerptSource: { kind: "detect" } }))

    expect(listJobKinds()).toEqual(["detect", "thought"])
  })

  it("skips the excerpt of an empty mask", async () => {
    await saveNote(createMask(EMPTY_MASK))

    expect(getNote(library.database, NOTE_ID).excerptStatus).toBe("skipped")
  })

  it("queues only a thought job for an empty mask", async () => {
    await saveNote(createMask(EMPTY_MASK))

    expect(listJobKinds()).toEqual(["thought"])
  })

  it.each([
    ["a painted", {}],
    ["an empty", EMPTY_MASK],
  ])("leaves both blocks pending without consent for %s mask", async (_name, values) => {
    setConsent(library, false)

    await saveNote(createMask(values))

    expect(getNote(library.database, NOTE_ID)).toMatchObject({
      excerptStatus: "pending",
      thoughtStatus: "pending",
    })
  })

  it.each([0, 1])("stores nothing if the disk is full after %i files", async writeCount => {
    const mask = createMask()
    library.controls.files.failWritesAfter(writeCount)

    await expect(saveNote(mask)).rejects.toThrow()

    expect(library.database.select().from(notes).all()).toEqual([])
    expect(listStoredPaths()).toEqual([])
  })

  it("deletes the stored files if the transaction fails", async () => {
    await expect(saveNote(createMask(), "deleted-book")).rejects.toThrow()

    expect(listStoredPaths()).toEqual([])
  })
})

describe("a stored mask", () => {
  let storedMask

  beforeEach(async () => {
    await saveNote(createMask())
    storedMask = readStoredMask(library, NOTE_ID)
  })

  function updateMask(values = {}) {
    return updateNoteMask(library, storedMask, createMask({ photo: storedMask.photo, ...values }))
  }

  it("reopens with the same boxes and strokes", () => {
    expect(storedMask).toMatchObject({ boxes: BOXES, selection: SELECTION })
  })

  it("is null if the photo's file is missing", async () => {
    await library.files.deleteFile(storedMask.image.localUri)

    expect(readStoredMask(library, NOTE_ID)).toBeNull()
  })

  it("replaces only the PNG on update", async () => {
    await updateMask()

    const { image } = readStoredMask(library, NOTE_ID)
    expect(image.maskUri).not.toBe(storedMask.image.maskUri)
    expect(listStoredPaths()).toEqual([image.maskUri, storedMask.image.localUri])
  })

  it("replaces only the excerpt job on update", async () => {
    const [excerptJob, thoughtJob] = listJobs()

    await updateMask()

    expect(listJobs()).toEqual([expect.not.objectContaining({ id: excerptJob.id }), thoughtJob])
  })

  it("replaces the excerpt and its job with selected words", async () => {
    updateNote(library.database, NOTE_ID, { excerptText: "Simplify" })

    await updateMask({ excerptSource: createWordSource("Our life") })

    expect(getNote(library.database, NOTE_ID).excerptText).toBe("Our life")
    expect(listJobKinds()).toEqual(["thought"])
  })

  it("replaces the photo after a rotation", async () => {
    await updateMask({ photo: createPhoto({ width: 2000, height: 1500 }) })

    const { image } = readStoredMask(library, NOTE_ID)
    expect(image).toMatchObject({ width: 2000, height: 1500 })
    expect(listStoredPaths()).toEqual([image.maskUri, image.localUri])
  })

  it("restarts a running thought job after a rotation", async () => {
    updateNote(library.database, NOTE_ID, { thoughtStatus: "processing" })
    const [, thoughtJob] = listJobs()

    await updateMask({ photo: createPhoto({ width: 2000, height: 1500 }) })

    expect(listJobs()[1].id).not.toBe(thoughtJob.id)
  })

  it("deletes the excerpt's text when it is emptied", async () => {
    updateNote(library.database, NOTE_ID, { excerptText: "Simplify" })

    await updateMask(EMPTY_MASK)

    expect(getNote(library.database, NOTE_ID)).toMatchObject({
      excerptText: "",
      excerptStatus: "skipped",
    })
  })

  it("keeps a page that a job set during the edit", async () => {
    updateNote(library.database, NOTE_ID, { page: 90, pageSource: "photo" })

    await updateMask()

    expect(getNote(library.database, NOTE_ID).page).toBe(90)
  })

  it("is unchanged after a failed update", async () => {
    const mask = createMask({ photo: createPhoto({ width: 2000, height: 1500 }) })
    const expectedPaths = listStoredPaths()
    library.controls.files.failWritesAfter(1)

    await expect(updateNoteMask(library, storedMask, mask)).rejects.toThrow()

    expect(readStoredMask(library, NOTE_ID)).toEqual(storedMask)
    expect(listStoredPaths()).toEqual(expectedPaths)
  })
})

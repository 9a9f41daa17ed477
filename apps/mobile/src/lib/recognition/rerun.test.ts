import { insertNote } from "@test/factories"
import { describe, expect, it } from "vitest"

import { countPendingNotes, recognizePendingNotes, rerunBlock, retryFailedNotes } from "./rerun"
import { insertPhotoNote, listJobs, setConsent } from "./test/fixtures"
import { createQueueFixture } from "./test/queueFixture"

describe("rerunBlock", () => {
  it("returns only that block to processing", async () => {
    const statuses = { excerptStatus: "done", thoughtStatus: "done" }
    const { library, noteId, readNote } = await createQueueFixture([], statuses)
    rerunBlock(library, noteId, "thought")
    expect(readNote()).toMatchObject({ excerptStatus: "done", thoughtStatus: "processing" })
  })

  it("queues a detect job for an excerpt without a mask", async () => {
    const { library, noteId } = await createQueueFixture([], {}, { maskUri: null })
    rerunBlock(library, noteId, "excerpt")
    expect(listJobs(library)).toMatchObject([{ kind: "detect" }])
  })

  it("changes nothing without consent", async () => {
    const { library, noteId, readNote } = await createQueueFixture([], { thoughtStatus: "done" })
    setConsent(library, false)
    rerunBlock(library, noteId, "thought")
    expect(readNote().thoughtStatus).toBe("done")
  })
})

describe("retryFailedNotes", () => {
  it("queues only the failed blocks of that book", async () => {
    const failed = { thoughtStatus: "failed" }
    const { library, noteId, bookId } = await createQueueFixture([], failed)
    await insertPhotoNote(library, failed)
    retryFailedNotes(library, bookId)
    expect(listJobs(library)).toMatchObject([{ noteId, kind: "thought" }])
  })

  it("omits a block with typed text", async () => {
    const values = { thoughtStatus: "failed", thoughtText: "Typed", isThoughtEdited: true }
    const { library, bookId } = await createQueueFixture([], values)
    retryFailedNotes(library, bookId)
    expect(listJobs(library)).toEqual([])
  })
})

describe("pending notes", () => {
  it("exclude a note without a photo", async () => {
    const { database, bookId } = await createQueueFixture([])
    insertNote(database, { bookId, thoughtStatus: "pending" })
    expect(countPendingNotes(database)).toBe(1)
  })

  it("get a job for each pending block only", async () => {
    const { library } = await createQueueFixture([], { thoughtStatus: "done" })
    recognizePendingNotes(library)
    expect(listJobs(library)).toMatchObject([{ kind: "excerpt" }, { kind: "page" }])
  })
})

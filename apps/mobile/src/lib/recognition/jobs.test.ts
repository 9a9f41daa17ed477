import { describe, expect, it } from "vitest"

import { cancelJobs, countUnfinishedNotes, enqueueJobs } from "./jobs"
import { insertPhotoNote, listJobs, setConsent } from "./test/fixtures"
import { createQueueFixture } from "./test/queueFixture"

describe("enqueueJobs", () => {
  it("leaves a new block pending until its job starts", async () => {
    const { readNote } = await createQueueFixture()
    expect(readNote().thoughtStatus).toBe("pending")
  })

  it("creates no job without consent", async () => {
    const { library, noteId } = await createQueueFixture([])
    setConsent(library, false)
    enqueueJobs(library, noteId, ["excerpt", "thought"])
    expect(listJobs(library)).toEqual([])
  })

  it("replaces a detect job with an excerpt job", async () => {
    const { library, noteId } = await createQueueFixture(["detect"])
    enqueueJobs(library, noteId, ["excerpt"])
    expect(listJobs(library)).toMatchObject([{ kind: "excerpt" }])
  })

  it("rolls back with the caller's transaction", async () => {
    const { library, database, noteId } = await createQueueFixture([])
    const write = transaction => {
      enqueueJobs({ ...library, database: transaction }, noteId, ["thought"])
      throw new Error("disk is full")
    }
    expect(() => database.transaction(write)).toThrow("disk is full")
    expect(listJobs(library)).toEqual([])
  })
})

describe("cancelJobs", () => {
  it("deletes only the given kinds", async () => {
    const { library, database, noteId } = await createQueueFixture(["excerpt", "thought"])
    cancelJobs(database, noteId, ["excerpt"])
    expect(listJobs(library)).toMatchObject([{ kind: "thought" }])
  })

  it("keeps the status of a finished block", async () => {
    const { database, noteId, readNote, startQueue } = await createQueueFixture()
    await startQueue()
    cancelJobs(database, noteId)
    expect(readNote().thoughtStatus).toBe("done")
  })
})

describe("countUnfinishedNotes", () => {
  it("counts a note with two jobs once", async () => {
    const { library, database, noteId } = await createQueueFixture(["excerpt", "thought"])
    const otherNote = await insertPhotoNote(library)
    expect(countUnfinishedNotes(database, [noteId, otherNote.id])).toBe(1)
  })
})

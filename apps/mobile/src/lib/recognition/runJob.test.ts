import { DEFAULT_RESPONSES } from "@margent/dev-backend/standInResponses"
import { describe, expect, it } from "vitest"

import { noteImages } from "@/lib/database/schema"
import { saveDraft } from "@/lib/editor/blockEdits"
import { deleteNotes, listNoteImages } from "@/lib/notes/repository"

import { enqueueJobs } from "./jobs"
import { holdRequests, listJobs } from "./test/fixtures"
import { advanceTime, createQueueFixture } from "./test/queueFixture"

/** Runs an excerpt job, calls `interrupt` during its request, then responds with "Recognized". */
async function interruptExcerptJob(interrupt) {
  const fixture = await createQueueFixture(["excerpt"])
  const responders = holdRequests(fixture.library, "/recognize/excerpt")
  await fixture.startQueue()
  await interrupt(fixture)
  responders[0]({ data: { text: "Recognized" } })
  await advanceTime(0)
  return fixture
}

async function runDetectJob(responseValues, noteValues) {
  const fixture = await createQueueFixture(["detect"], noteValues, { maskUri: null })
  const data = { ...DEFAULT_RESPONSES.detect, ...responseValues }
  fixture.server.setHandler("/recognize/detect", () => ({ data }))
  await fixture.startQueue()
  return fixture
}

describe("a result", () => {
  it("fills its block", async () => {
    const { readNote, startQueue } = await createQueueFixture(["excerpt", "thought"])
    await startQueue()
    expect(readNote()).toMatchObject({
      excerptText: DEFAULT_RESPONSES.excerpt.text,
      excerptStatus: "done",
      thoughtText: DEFAULT_RESPONSES.thought.text,
      thoughtStatus: "done",
    })
  })

  it("becomes a suggestion after a keystroke during the request", async () => {
    const { readNote } = await interruptExcerptJob(({ database, noteId }) =>
      saveDraft(database, noteId, "excerpt", "T")
    )
    expect(readNote()).toMatchObject({ excerptText: "", excerptSuggestion: "Recognized" })
  })

  it("is dropped if its job was replaced", async () => {
    const { readNote } = await interruptExcerptJob(({ library, noteId }) =>
      enqueueJobs(library, noteId, ["excerpt"])
    )
    expect(readNote()).toMatchObject({ excerptText: "", excerptStatus: "processing" })
  })

  it.each([{ maskUri: "masks/new.png" }, { localUri: "photos/new.jpg" }])(
    "is dropped after the image changes to %j",
    async changes => {
      const { readNote } = await interruptExcerptJob(({ database }) =>
        database.update(noteImages).set(changes).run()
      )
      expect(readNote()).toMatchObject({ excerptText: "", excerptStatus: "pending" })
    }
  )

  it("is dropped if its note was deleted", async () => {
    const { library } = await interruptExcerptJob(({ library, noteId }) =>
      deleteNotes(library, [noteId])
    )
    expect(listJobs(library)).toEqual([])
  })
})

describe("a detect job", () => {
  it("fills the excerpt", async () => {
    const { readNote } = await runDetectJob({ text: "Marked" })
    expect(readNote()).toMatchObject({ excerptText: "Marked", excerptStatus: "done" })
  })

  it("stores the boxes", async () => {
    const { database, noteId } = await runDetectJob({})
    expect(listNoteImages(database, noteId)[0].detectedBoxes).toEqual(
      DEFAULT_RESPONSES.detect.boxes
    )
  })

  it.each([
    [90, { page: null, pageSource: null }, { page: 90, pageSource: "photo" }],
    [90, { page: 5, pageSource: "sequence" }, { page: 90, pageSource: "photo" }],
    [90, { page: 5, pageSource: "typed" }, { page: 5, pageSource: "typed" }],
    [null, { page: 5, pageSource: "sequence" }, { page: 5, pageSource: "sequence" }],
  ])("with printed page %j changes %j to %j", async (pageNumber, stored, expected) => {
    const { readNote } = await runDetectJob({ pageNumber }, stored)
    expect(readNote()).toMatchObject(expected)
  })
})

describe("a job whose photo file is missing", () => {
  it("fails without a request", async () => {
    const { library, database, server, noteId, startQueue } = await createQueueFixture()
    await library.files.deleteFile(listNoteImages(database, noteId)[0].localUri)
    await startQueue()
    expect(listJobs(library)).toMatchObject([{ status: "failed", failureReason: "missingFile" }])
    expect(server.requests).toEqual([])
  })
})

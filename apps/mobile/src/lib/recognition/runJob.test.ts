import { DEFAULT_RESPONSES } from "@margent/dev-backend/standInResponses"
import { insertNoteImage } from "@test/factories"
import { sql } from "drizzle-orm"
import { describe, expect, it, vi } from "vitest"

import { noteImages } from "@/lib/database/schema"
import { saveDraft } from "@/lib/editor/blockEdits"
import { mergeNotes } from "@/lib/notes/mergeNotes"
import { deleteNotes, listNoteImages } from "@/lib/notes/repository"

import { enqueueJobs } from "./jobs"
import { rerunBlock } from "./rerun"
import { holdRequests, insertPhotoNote, listJobs, refuseConnection } from "./test/fixtures"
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

describe("a re-run of a merged note", () => {
  async function rerunMergedNote(kind, responses, oldText = "Old") {
    const done = { excerptStatus: "done", thoughtStatus: "done", [`${kind}Text`]: oldText }
    const fixture = await createQueueFixture([], { ...done, page: 8 })
    const { library, database, server, noteId, bookId } = fixture
    insertNoteImage(database, { noteId, order: 1, localUri: "photos/reference.jpg" })
    const nextNote = await insertPhotoNote(library, { ...done, bookId, page: 9 })
    mergeNotes(database, [noteId, nextNote.id])
    server.setHandler(`/recognize/${kind}`, () => responses.shift())
    rerunBlock(library, noteId, kind)
    await fixture.startQueue()
    return fixture.readNote()
  }

  it.each([
    ["excerpt", ["a wood-", "chopper"], "a wood-chopper"],
    ["thought", ["why", "so true"], "why\n\nso true"],
  ])("suggests the %s of every page", async (kind, texts, expected) => {
    const note = await rerunMergedNote(
      kind,
      texts.map(text => ({ data: { text } }))
    )
    expect(note[`${kind}Suggestion`]).toBe(expected)
  })

  it("spells a divided word as the note does", async () => {
    const responses = ["quiet des-", "peration"].map(text => ({ data: { text } }))
    const note = await rerunMergedNote("excerpt", responses, "Old desperation")
    expect(note.excerptSuggestion).toBe("quiet desperation")
  })

  it("suggests nothing if a later page fails", async () => {
    const note = await rerunMergedNote("excerpt", [{ data: { text: "Half" } }, { status: 400 }])
    expect(note).toMatchObject({ excerptSuggestion: null, excerptStatus: "failed" })
  })
})

describe("a job that could not reach the server", () => {
  it("runs again once another job succeeds", async () => {
    const { library, server, queue, readNote, startQueue } = await createQueueFixture()
    server.setHandler("/recognize/thought", refuseConnection)
    await startQueue()
    await advanceTime(300_000)
    expect(readNote().thoughtStatus).toBe("failed")

    server.setHandler("/recognize/thought", () => ({ data: { text: "Recognized" } }))
    enqueueJobs(library, (await insertPhotoNote(library)).id, ["thought"])
    void queue.dispatchDueJobs()
    await advanceTime(0)

    expect(readNote()).toMatchObject({ thoughtStatus: "done", thoughtText: "Recognized" })
  })
})

describe("an error in the app", () => {
  async function runWithDefect(error) {
    const fixture = await createQueueFixture()
    vi.spyOn(fixture.library.files, "getUri").mockImplementation(() => {
      throw error
    })
    await fixture.startQueue()
    return fixture
  }

  it("fails the job without blaming the storage", async () => {
    const { library } = await runWithDefect(new TypeError("defect"))
    expect(listJobs(library)).toMatchObject([{ status: "failed", failureReason: "unknown" }])
  })

  it("is recorded", async () => {
    const error = new TypeError("defect")
    const { errorLog } = await runWithDefect(error)
    expect(errorLog.recordedErrors).toEqual([{ operation: "recognition.runJob", error }])
  })

  it("is a storage error if the disk is full", async () => {
    const { library } = await interruptExcerptJob(({ database }) =>
      database.run(sql`
        CREATE TRIGGER fault BEFORE UPDATE OF excerpt_text ON notes
        BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END
      `)
    )
    expect(listJobs(library)).toMatchObject([{ status: "queued", failureReason: "storageError" }])
  })
})

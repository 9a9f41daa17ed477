import { createTestLibrary } from "@test/createTestLibrary"
import { insertBook, insertNote } from "@test/factories"
import { describe, expect, it } from "vitest"

import { getBlockProgress, getNoteStatus } from "./status"

const { database } = await createTestLibrary()
const IDLE = { openJobs: [], isConnected: true }
const APPENDED = { lastExportedAt: "2020-01-01T00:00:00.000Z" }

function createNote(values = {}) {
  return insertNote(database, { bookId: insertBook(database).id, excerptText: "Text", ...values })
}

function createJob(note, values = {}) {
  return { noteId: note.id, kind: "thought", status: "queued", failureReason: null, ...values }
}

describe("getNoteStatus", () => {
  it.each([
    ["recognizing", {}, true],
    ["recognizing", { status: "running" }, true],
    ["waiting", {}, false],
    ["waiting", { failureReason: "serverError" }, true],
  ])("is %s with job %j and isConnected %s", (state, jobValues, isConnected) => {
    const note = createNote()
    const openJobs = [createJob(note, jobValues)]
    expect(getNoteStatus(note, { openJobs, isConnected })).toEqual({ state })
  })

  it.each([
    ["done", {}],
    ["noText", { excerptText: "" }],
    ["notRecognized", { thoughtStatus: "pending" }],
    ["done", { thoughtStatus: "pending", isExcerptEdited: true }],
    ["failed", { thoughtStatus: "failed" }],
    ["done", { excerptStatus: "failed", isExcerptEdited: true }],
    ["appended", APPENDED],
    ["changed", { ...APPENDED, isChangedSinceExport: true }],
    ["suggestion", { ...APPENDED, thoughtSuggestion: "New" }],
    ["unsaved", { thoughtDraft: "Typed" }],
  ])("is %s for %j", (state, values) => {
    expect(getNoteStatus(createNote(values), IDLE).state).toBe(state)
  })

  it("has the reason of the failed job", () => {
    const note = createNote({ thoughtStatus: "failed" })
    const openJobs = [createJob(note, { status: "failed", failureReason: "timeout" })]
    expect(getNoteStatus(note, { ...IDLE, openJobs }).reason).toBe("timeout")
  })

  it("ignores the jobs of other notes", () => {
    const openJobs = [createJob(createNote())]
    expect(getNoteStatus(createNote(), { ...IDLE, openJobs }).state).toBe("done")
  })
})

describe("getBlockProgress", () => {
  it("counts a detect job for the excerpt only", () => {
    const note = createNote()
    const queueState = { ...IDLE, openJobs: [createJob(note, { kind: "detect" })] }
    expect(getBlockProgress(note, "excerpt", queueState).state).toBe("recognizing")
    expect(getBlockProgress(note, "thought", queueState).state).toBe("done")
  })

  it.each([
    ["suggestion", { excerptSuggestion: "New" }],
    ["noText", { isExcerptResultEmpty: true }],
    ["noMarks", { excerptStatus: "skipped", isExcerptResultEmpty: true }],
    ["skipped", { excerptStatus: "skipped" }],
  ])("is %s for %j", (state, values) => {
    expect(getBlockProgress(createNote(values), "excerpt", IDLE).state).toBe(state)
  })
})

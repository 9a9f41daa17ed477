import { describe, expect, it } from "vitest"

import {
  applyNote,
  createFields,
  getSaveState,
  getUnsavedSubject,
  resolvePageInput,
} from "./editorText"

function createNote(changes = {}) {
  return { excerptText: "Simplify.", thoughtText: "But how?", page: 90, ...changes }
}

describe("applyNote", () => {
  it("shows a new text in an untouched field", () => {
    const fields = applyNote(createFields(createNote()), createNote({ thoughtText: "Recognized" }))

    expect(fields.thought).toEqual({ text: "Recognized", savedText: "Recognized" })
  })

  it.each(["Typed", "ni hao", ""])("keeps the typed text %j", thoughtDraft => {
    const typedFields = createFields(createNote({ thoughtDraft }))

    const fields = applyNote(typedFields, createNote({ thoughtText: "Recognized" }))

    expect(fields.thought).toEqual({ text: thoughtDraft, savedText: "Recognized" })
  })

  it("ignores the note's draft, which can be older than the field", () => {
    const fields = applyNote(createFields(createNote()), createNote({ thoughtDraft: "Outdated" }))

    expect(fields.thought.text).toBe("But how?")
  })
})

it.each([
  ["unsaved", { text: "A", savedText: "" }, null],
  ["blank", { text: "", savedText: "" }, null],
  ["saved", { text: "", savedText: "" }, "2026-01-01T00:00:00.000Z"],
  ["saved", { text: "A", savedText: "A" }, null],
])("getSaveState returns %s for %j saved at %s", (expected, field, savedAt) => {
  expect(getSaveState(field, savedAt)).toBe(expected)
})

it.each([
  ["10000", { outcome: "invalid" }],
  ["p.９０", { outcome: "unchanged" }],
  ["12", { outcome: "changed", range: { page: 12, lastPage: null } }],
  ["", { outcome: "changed", range: { page: null, lastPage: null } }],
])("resolvePageInput resolves %j to %j", (text, expected) => {
  expect(resolvePageInput({ text, savedText: "90" })).toEqual(expected)
})

it.each([
  ["none", {}, "saved"],
  ["none", {}, "invalid"],
  ["details", {}, "failed"],
  ["thought", { thoughtDraft: "B" }, "failed"],
  ["both", { excerptDraft: "A", thoughtDraft: "B" }, "saved"],
])("getUnsavedSubject returns %s for drafts %j and page outcome %s", (expected, drafts, page) => {
  expect(getUnsavedSubject(createFields(createNote(drafts)), { page, tags: "saved" })).toBe(
    expected
  )
})

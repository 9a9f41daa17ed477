import { createTestLibrary } from "@test/createTestLibrary"
import { insertBook, insertNote } from "@test/factories"
import { beforeEach, describe, expect, it } from "vitest"

import { getBlock, updateBlock } from "@/lib/notes/blocks"
import { getNote } from "@/lib/notes/repository"

import {
  applySuggestion,
  discardDraft,
  dismissSuggestion,
  resolveConflict,
  saveBlock,
  saveDraft,
} from "./blockEdits"

let database
let note

beforeEach(async () => {
  database = (await createTestLibrary()).database
  note = insertNote(database, {
    bookId: insertBook(database).id,
    excerptText: "Excerpt",
    excerptDraft: "Excerpt draft",
    thoughtText: "Stored",
    thoughtSuggestion: "Recognized",
  })
})

function readBlock(kind = "thought") {
  return getBlock(getNote(database, note.id), kind)
}

describe("saveDraft", () => {
  it("stores the draft beside the saved text", () => {
    saveDraft(database, note.id, "thought", "Typed")

    expect(readBlock()).toMatchObject({ text: "Stored", draft: "Typed", savedAt: null })
  })

  it("leaves no trace in the block once it is discarded", () => {
    saveDraft(database, note.id, "thought", "S")
    discardDraft(database, note.id, "thought")

    expect(readBlock()).toEqual(getBlock(note, "thought"))
  })

  it("stores a cleared field as an empty draft", () => {
    saveDraft(database, note.id, "thought", "")

    expect(readBlock().draft).toBe("")
  })

  it("removes the draft once it equals the saved text", () => {
    saveDraft(database, note.id, "thought", "Stored!")
    saveDraft(database, note.id, "thought", "Stored")

    expect(readBlock().draft).toBeNull()
  })
})

describe("discardDraft", () => {
  it("keeps the saved text", () => {
    discardDraft(database, note.id, "excerpt")

    expect(readBlock("excerpt")).toMatchObject({ text: "Excerpt", draft: null })
  })
})

describe("saveBlock", () => {
  it("replaces the draft with saved text", () => {
    saveBlock(database, note.id, "excerpt", "Typed")

    expect(readBlock("excerpt")).toMatchObject({
      text: "Typed",
      draft: null,
      savedAt: expect.any(String),
    })
  })

  it("leaves the other block unchanged", () => {
    saveBlock(database, note.id, "thought", "Typed")

    expect(readBlock("excerpt")).toEqual(getBlock(note, "excerpt"))
  })

  it("removes the hint about an empty recognition result", () => {
    updateBlock(database, note.id, "thought", { isResultEmpty: true })

    saveBlock(database, note.id, "thought", "Typed")

    expect(readBlock().isResultEmpty).toBe(false)
  })

  it("keeps a suggestion that differs from the text", () => {
    saveBlock(database, note.id, "thought", "Typed")

    expect(readBlock().suggestion).toBe("Recognized")
  })

  it("removes a suggestion that equals the text", () => {
    saveBlock(database, note.id, "thought", "Recognized")

    expect(readBlock().suggestion).toBeNull()
  })
})

describe("applySuggestion", () => {
  beforeEach(() => saveDraft(database, note.id, "thought", "Typed"))

  it("leaves an unedited block with the recognized text", () => {
    applySuggestion(database, note.id, "thought", "Recognized")

    expect(readBlock()).toMatchObject({
      text: "Recognized",
      draft: null,
      suggestion: null,
      isEdited: false,
    })
  })

  it("returns the changes that undo it", () => {
    const expectedBlock = readBlock()

    const replacedBlock = applySuggestion(database, note.id, "thought", "Recognized")
    updateBlock(database, note.id, "thought", replacedBlock)

    expect(readBlock()).toEqual(expectedBlock)
  })
})

describe("dismissSuggestion", () => {
  it("keeps the text", () => {
    dismissSuggestion(database, note.id, "thought")

    expect(readBlock()).toMatchObject({ text: "Stored", suggestion: null })
  })
})

describe("resolveConflict", () => {
  beforeEach(() =>
    updateBlock(database, note.id, "thought", { conflictingTexts: ["Other", "Third"] })
  )

  it.each([
    ["keepOwn", "Stored"],
    ["useOther", "Other"],
    ["keepBoth", "Stored\n\nOther"],
  ])("with %s leaves the text %j", (choice, text) => {
    resolveConflict(database, note.id, "thought", "Other", choice)

    expect(readBlock()).toMatchObject({ text, conflictingTexts: ["Third"] })
  })

  it("returns the changes that undo it", () => {
    const expectedBlock = readBlock()

    const replacedBlock = resolveConflict(database, note.id, "thought", "Other", "useOther")
    updateBlock(database, note.id, "thought", replacedBlock)

    expect(readBlock()).toEqual(expectedBlock)
  })
})

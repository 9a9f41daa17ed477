import { createTestLibrary } from "@test/createTestLibrary"
import { insertBook, insertNote, insertNoteImage } from "@test/factories"
import { beforeEach, describe, expect, it } from "vitest"

import { recognitionJobs } from "@/lib/database/schema"

import { getMergeRefusal, mergeNotes } from "./mergeNotes"
import { getNote, listNoteIds, listNoteImages, updateNote } from "./repository"

describe("mergeNotes", () => {
  const noteIds = ["second", "first"]
  const lastExportedAt = "2021-01-01T00:00:00.000Z"
  let database

  beforeEach(async () => {
    database = (await createTestLibrary()).database
    insertBook(database, { id: "book" })
    insertNote(database, { id: "second", bookId: "book", page: 91, thoughtText: "Two" })
    insertNote(database, { id: "first", bookId: "book", page: 90, thoughtText: "One" })
  })

  function mergeAfterChanges(firstChanges = {}, secondChanges = {}) {
    updateNote(database, "first", firstChanges)
    updateNote(database, "second", secondChanges)
    mergeNotes(database, noteIds)
    return getNote(database, "first")
  }

  it("keeps only the first note in page order", () => {
    mergeAfterChanges()

    expect(listNoteIds(database, "book")).toEqual(["first"])
  })

  it("joins the texts in page order", () => {
    expect(mergeAfterChanges().thoughtText).toBe("One\n\nTwo")
  })

  it("keeps unsaved text as a draft", () => {
    expect(mergeAfterChanges({}, { thoughtDraft: "Typed" }).thoughtDraft).toBe("One\n\nTyped")
  })

  it("marks both blocks as edited", () => {
    expect(mergeAfterChanges()).toMatchObject({ isExcerptEdited: true, isThoughtEdited: true })
  })

  it("unites the tags", () => {
    expect(mergeAfterChanges({ tags: ["work"] }, { tags: ["Work", "time"] }).tags).toEqual([
      "work",
      "time",
    ])
  })

  it("numbers the images in page order", () => {
    for (const noteId of noteIds) insertNoteImage(database, { id: `${noteId}-image`, noteId })

    mergeAfterChanges()

    expect(listNoteImages(database, "first")).toMatchObject([
      { id: "first-image", order: 0 },
      { id: "second-image", order: 1 },
    ])
  })

  it("counts as appended if every part was", () => {
    expect(mergeAfterChanges({ lastExportedAt }, { lastExportedAt })).toMatchObject({
      lastExportedAt,
      isChangedSinceExport: false,
    })
  })

  it("counts as changed if only one part was appended", () => {
    expect(mergeAfterChanges({}, { lastExportedAt })).toMatchObject({
      lastExportedAt,
      isChangedSinceExport: true,
    })
  })

  it("keeps a suggestion, with the text of the other part", () => {
    expect(mergeAfterChanges({}, { thoughtSuggestion: "Too" }).thoughtSuggestion).toBe("One\n\nToo")
  })

  it("keeps a conflicting text, with the text of the other part", () => {
    expect(
      mergeAfterChanges({}, { thoughtConflictingTexts: ["2"] }).thoughtConflictingTexts
    ).toEqual(["One\n\n2"])
  })

  it("leaves a block pending that is pending in a typed note", () => {
    expect(
      mergeAfterChanges({}, { excerptStatus: "pending", isThoughtEdited: true }).excerptStatus
    ).toBe("pending")
  })

  it.each([
    [{ excerptText: "Typed" }, true],
    [{ excerptText: "" }, false],
  ])("for a part with %j and no photo sets isPageRemoved to %s", (changes, expected) => {
    insertNoteImage(database, { noteId: "first" })

    expect(mergeAfterChanges({ excerptText: "Read" }, changes).isPageRemoved).toBe(expected)
  })

  it.each(["failed", "pending"])("is refused with a %s note", excerptStatus => {
    updateNote(database, "second", { excerptStatus })

    expect(getMergeRefusal(database, noteIds)).toBe("unrecognizedNote")
  })

  it("is refused with seven images", () => {
    for (let order = 0; order < 6; order += 1) insertNoteImage(database, { noteId: "first", order })
    insertNoteImage(database, { noteId: "second" })

    expect(getMergeRefusal(database, noteIds)).toBe("tooManyImages")
  })

  it("is refused with an unfinished job", () => {
    const job = { id: "job", noteId: "second", kind: "thought", status: "queued", nextRunAt: "" }
    database.insert(recognitionJobs).values(job).run()

    expect(getMergeRefusal(database, noteIds)).toBe("unfinishedJob")
  })
})

import { createTestLibrary } from "@test/createTestLibrary"
import { insertBook, insertNote } from "@test/factories"
import { beforeEach, describe, expect, it } from "vitest"

import { getNote } from "@/lib/notes/repository"

import { addNoteTags, listTags, removeNoteTag } from "./repository"

let database
let note

beforeEach(async () => {
  database = (await createTestLibrary()).database
  note = insertNote(database, { bookId: insertBook(database).id, tags: ["time", "work"] })
})

describe("listTags", () => {
  it("lists the most used tag first", () => {
    insertNote(database, { bookId: insertBook(database).id, tags: ["work", "读书"] })

    expect(listTags(database)).toEqual(["work", "time", "读书"])
  })

  it("lists spellings that differ in case once", () => {
    insertNote(database, { bookId: note.bookId, tags: ["Work"] })

    expect(listTags(database)).toHaveLength(2)
  })
})

describe("addNoteTags", () => {
  it("appends only the tags that the note lacks", () => {
    addNoteTags(database, note.id, ["WORK", "life"])

    expect(getNote(database, note.id).tags).toEqual(["time", "work", "life"])
  })

  it("does not write if every tag exists", () => {
    addNoteTags(database, note.id, ["Time"])

    expect(getNote(database, note.id)).toEqual(note)
  })
})

describe("removeNoteTag", () => {
  it("keeps the other tags", () => {
    removeNoteTag(database, note.id, "time")

    expect(getNote(database, note.id).tags).toEqual(["work"])
  })
})

import { createTestLibrary } from "@test/createTestLibrary"
import { insertBook, insertNote, insertNoteImage } from "@test/factories"
import { beforeEach, describe, expect, it } from "vitest"

import { listNoteIds, updateNote } from "@/lib/notes/repository"

import { createBlankNote, deleteBlankNotes } from "./blankNotes"

let library
let bookId
let noteId

beforeEach(async () => {
  library = await createTestLibrary()
  bookId = insertBook(library.database).id
  noteId = createBlankNote(library, bookId)
})

describe("deleteBlankNotes", () => {
  it("deletes a typed note that is still blank", () => {
    deleteBlankNotes(library.database)

    expect(listNoteIds(library.database, bookId)).toEqual([])
  })

  it.each([
    { excerptText: "Text" },
    { thoughtText: "Text" },
    { excerptDraft: "Text" },
    { thoughtDraft: "Text" },
    { thoughtConflictingTexts: ["Text"] },
    { page: 12 },
    { tags: ["work"] },
  ])("keeps a note with %j", changes => {
    updateNote(library.database, noteId, changes)

    deleteBlankNotes(library.database)

    expect(listNoteIds(library.database, bookId)).toEqual([noteId])
  })

  it("keeps a note with an image", () => {
    insertNoteImage(library.database, { noteId })

    deleteBlankNotes(library.database)

    expect(listNoteIds(library.database, bookId)).toEqual([noteId])
  })

  it("keeps a captured note without text or image", () => {
    const capturedNote = insertNote(library.database, { bookId, thoughtStatus: "pending" })

    deleteBlankNotes(library.database)

    expect(listNoteIds(library.database, bookId)).toEqual([capturedNote.id])
  })
})

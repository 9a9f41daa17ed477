import { createTestLibrary } from "@test/createTestLibrary"
import { insertBook, insertNote } from "@test/factories"
import { describe, expect, it } from "vitest"

import { createArchive, restoreArchive } from "@/lib/backup/test/libraries"
import { createPhones, finishRecognition, restoreFrom } from "@/lib/backup/test/phones"
import { listShelfBooks } from "@/lib/books/repository"
import { listSearchableBooks, searchNotes } from "@/lib/search/repository"
import { applyJoin, applyMerge, applySplit } from "@/lib/split/rearrangements"

import { getNote, moveNotes, updateNote } from "./repository"
import { undoRearrangement } from "./undo"

function setStar({ database }, noteId, isStarred) {
  updateNote(database, noteId, { isStarred })
}

function hasStar({ database }, noteId) {
  return getNote(database, noteId).isStarred
}

describe("on one phone", () => {
  const EXPORT_STATE = { lastExportedAt: "2026-01-01T00:00:00.000Z", isChangedSinceExport: false }

  async function createLibrary() {
    const library = await createTestLibrary()
    const { database } = library
    insertBook(database, { id: "book" })
    const values = { bookId: "book", ...EXPORT_STATE }
    insertNote(database, { ...values, id: "plain", page: 1, excerptText: "Pond." })
    insertNote(database, { ...values, id: "starred", page: 2, excerptText: "Woods.\n\nPond." })
    insertBook(database, { id: "other-book", title: "Pond life" })
    setStar(library, "starred", true)
    return library
  }

  it("a star leaves the vault status unchanged", async () => {
    const { database } = await createLibrary()

    expect(getNote(database, "starred")).toMatchObject(EXPORT_STATE)
  })

  it("a star does not reorder the shelf", async () => {
    const { database } = await createLibrary()

    expect(listShelfBooks(database).map(book => book.id)).toEqual(["other-book", "book"])
  })

  it("the search filter finds only starred notes", async () => {
    const { database } = await createLibrary()
    const filter = { terms: ["pond"], tags: [], isStarred: true }

    expect(searchNotes(database, listSearchableBooks(database), filter)).toMatchObject([
      { noteIds: ["starred"] },
    ])
  })

  it("a merged note has the star of any part", async () => {
    const library = await createLibrary()

    applyMerge(library, ["plain", "starred"])

    expect(hasStar(library, "plain")).toBe(true)
  })

  it("undoing a merge returns the star to its part", async () => {
    const library = await createLibrary()

    undoRearrangement(library.database, applyMerge(library, ["plain", "starred"]))

    expect([hasStar(library, "plain"), hasStar(library, "starred")]).toEqual([false, true])
  })

  it("undoing a merge gives each part a star that was added since", async () => {
    const library = await createLibrary()
    setStar(library, "starred", false)
    const merge = applyMerge(library, ["plain", "starred"])
    setStar(library, "plain", true)

    undoRearrangement(library.database, merge)

    expect([hasStar(library, "plain"), hasStar(library, "starred")]).toEqual([true, true])
  })

  it("undoing a merge does not return a star that was removed since", async () => {
    const library = await createLibrary()
    const merge = applyMerge(library, ["plain", "starred"])
    setStar(library, "plain", false)

    undoRearrangement(library.database, merge)

    expect([hasStar(library, "plain"), hasStar(library, "starred")]).toEqual([false, false])
  })

  it("undoing a split keeps a star that was added to any of its notes", async () => {
    const library = await createLibrary()
    setStar(library, "starred", false)
    const split = applySplit(library, "starred")
    setStar(library, split.after[1].id, true)

    undoRearrangement(library.database, split)

    expect(getNote(library.database, "starred")).toMatchObject({
      excerptText: "Woods.\n\nPond.",
      isStarred: true,
    })
  })

  it("undoing a join gives a later star only to the note of the starred passage", async () => {
    const library = await createLibrary()
    setStar(library, "starred", false)
    const join = applyJoin(library, "plain", "starred")
    setStar(library, join.after[1].id, true)

    undoRearrangement(library.database, join)

    expect([hasStar(library, "plain"), hasStar(library, "starred")]).toEqual([false, true])
  })

  it("each note of a split has the star", async () => {
    const { after } = applySplit(await createLibrary(), "starred")

    expect(after.map(note => note.isStarred)).toEqual([true, true])
  })

  it("a moved note keeps its star", async () => {
    const library = await createLibrary()

    moveNotes(library.database, ["starred"], "other-book")

    expect(hasStar(library, "starred")).toBe(true)
  })
})

describe("on two phones", () => {
  it("a star arrives", async () => {
    const { phoneA, phoneB } = await createPhones()
    setStar(phoneA, "first", true)

    await restoreFrom(phoneA, phoneB)

    expect(hasStar(phoneB, "first")).toBe(true)
  })

  it("the removal of a star arrives", async () => {
    const { phoneA, phoneB } = await createPhones(phone => setStar(phone, "first", true))
    setStar(phoneA, "first", false)

    await restoreFrom(phoneA, phoneB)

    expect(hasStar(phoneB, "first")).toBe(false)
  })

  it("an old backup removes no star", async () => {
    const { phoneA, archive } = await createPhones()
    setStar(phoneA, "first", true)

    await restoreArchive(phoneA, archive)

    expect(hasStar(phoneA, "first")).toBe(true)
  })

  it("the star wins if both changed it", async () => {
    const { phoneA, phoneB } = await createPhones()
    setStar(phoneA, "first", true)
    for (const isStarred of [true, false]) setStar(phoneB, "first", isStarred)

    await restoreFrom(phoneA, phoneB)

    expect(hasStar(phoneB, "first")).toBe(true)
  })

  async function starMergedPart() {
    const { phoneA, phoneB } = await createPhones(finishRecognition)
    applyMerge(phoneA, ["first", "second"])
    setStar(phoneB, "second", true)
    const archive = await createArchive(phoneB)
    await restoreArchive(phoneA, archive)
    return { phoneA, archive }
  }

  it("the star of a part passes to the note that the other phone merged it into", async () => {
    const { phoneA } = await starMergedPart()

    expect(hasStar(phoneA, "first")).toBe(true)
  })

  it("a repeated restore does not pass that star on again", async () => {
    const { phoneA, archive } = await starMergedPart()
    setStar(phoneA, "first", false)

    await restoreArchive(phoneA, archive)

    expect(hasStar(phoneA, "first")).toBe(false)
  })
})

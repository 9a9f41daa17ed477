import { createTestLibrary } from "@test/createTestLibrary"
import { insertBook, insertNote } from "@test/factories"
import { beforeEach, expect, it } from "vitest"

import { vaultFiles } from "@/lib/database/schema"
import { getNoteStatus } from "@/lib/recognition/status"
import { updateSettings } from "@/lib/settings/repository"
import { listNewNoteIds } from "@/lib/vault/newNotes"

import { getNote, moveNotes, updateNote } from "./repository"

let database

beforeEach(async () => {
  database = (await createTestLibrary()).database
  for (const id of ["default", "own"]) {
    database
      .insert(vaultFiles)
      .values({ id, displayName: `${id}.md`, bookmark: id })
      .run()
  }
  updateSettings(database, { defaultVaultFileId: "default" })
  insertBook(database, { id: "book" })
  insertBook(database, { id: "same-file" })
  insertBook(database, { id: "other-file", vaultFileId: "own" })
  insertNote(database, {
    id: "note",
    bookId: "book",
    thoughtText: "Yes",
    lastExportedAt: "2021-01-01T00:00:00.000Z",
  })
})

const getState = () => getNoteStatus(getNote(database, "note"), { openJobs: [] }).state

it.each([
  [{ page: 3 }, "changed"],
  [{ tags: ["work"] }, "changed"],
  [{ excerptText: "Simplify." }, "changed"],
  [{ thoughtText: "No" }, "changed"],
  [{ thoughtText: "Yes" }, "appended"],
  [{ pageSource: "typed" }, "appended"],
])("after %j an appended note is %s", (changes, expected) => {
  updateNote(database, "note", changes)

  expect(getState()).toBe(expected)
})

it("offers a note as new in a book with another file", () => {
  moveNotes(database, ["note"], "other-file")

  expect(listNewNoteIds(database, "other-file")).toEqual(["note"])
})

it("marks a note as changed in a book with the same file", () => {
  moveNotes(database, ["note"], "same-file")

  expect(getState()).toBe("changed")
})

it("does not offer a note as new after it is moved back", () => {
  moveNotes(database, ["note"], "other-file")
  moveNotes(database, ["note"], "book")

  expect(listNewNoteIds(database, "book")).toEqual([])
})

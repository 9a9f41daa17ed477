import { createTestLibrary } from "@test/createTestLibrary"
import { insertBook, insertNote } from "@test/factories"
import { expect, it } from "vitest"

import { closeDialog, useDialogStore } from "@/lib/feedback/dialog"

import { chooseSpellings } from "./chooseSpellings"

/** Returns the database of a book with a note for each text, and the ids of the first two. */
async function createBook(excerptTexts) {
  const { database } = await createTestLibrary()
  const bookId = insertBook(database).id
  const notes = excerptTexts.map((excerptText, index) =>
    insertNote(database, { bookId, page: index + 1, excerptText })
  )
  return { database, noteIds: notes.slice(0, 2).map(note => note.id) }
}

it.each([
  ["a whole word", ["I wished", "to live."]],
  ["a known compound", ["but one-", "half"]],
])("needs no spelling for %s", async (_, texts) => {
  const { database, noteIds } = await createBook(texts)
  expect(await chooseSpellings(database, noteIds)).toEqual([])
})

it.each([
  [["a wood-", "chopper", "The Wood-chopper came."], "wood-chopper"],
  [["how beau-", "tiful", "A beautiful pond."], "beautiful"],
])("takes the spelling from the book's excerpts %j", async (texts, expected) => {
  const { database, noteIds } = await createBook(texts)
  expect(await chooseSpellings(database, noteIds)).toEqual([expected])
})

it.each([
  ["neither spelling", "Two woodchoppers."],
  ["both spellings", "A woodchopper or a wood-chopper."],
])("asks the reader if the book has %s", async (_, otherText) => {
  const { database, noteIds } = await createBook(["a wood-", "chopper", otherText])
  const spellings = chooseSpellings(database, noteIds)
  const labels = useDialogStore.getState().dialog.choices.map(choice => choice.label)

  closeDialog("wood-chopper")

  expect(labels).toEqual(["woodchopper", "wood-chopper"])
  expect(await spellings).toEqual(["wood-chopper"])
})

it("resolves to null if the question is dismissed", async () => {
  const { database, noteIds } = await createBook(["a wood-", "chopper"])
  const spellings = chooseSpellings(database, noteIds)

  closeDialog(null)

  expect(await spellings).toBeNull()
})

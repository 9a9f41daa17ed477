import { createTestLibrary } from "@test/createTestLibrary"
import { insertBook, insertNote } from "@test/factories"
import { expect, it } from "vitest"

import { getBlock, updateBlock } from "./blocks"
import { getNote } from "./repository"

async function updateThought(noteValues, changes) {
  const { database } = await createTestLibrary()
  const before = insertNote(database, { bookId: insertBook(database).id, ...noteValues })
  updateBlock(database, before.id, "thought", changes)
  return { before, after: getNote(database, before.id) }
}

it("leaves the other block unchanged", async () => {
  const { before, after } = await updateThought(
    { excerptText: "Simplify" },
    { text: "Yes", isEdited: true }
  )

  expect(getBlock(after, "excerpt")).toEqual(getBlock(before, "excerpt"))
})

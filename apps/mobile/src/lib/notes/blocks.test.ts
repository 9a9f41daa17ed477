import { createTestLibrary } from "@test/createTestLibrary"
import { insertBook, insertNote } from "@test/factories"
import { expect, it } from "vitest"

import { getBlock, updateBlock } from "./blocks"
import { getNote } from "./repository"

const lastExportedAt = "2021-01-01T00:00:00.000Z"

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

it("marks an appended note as changed when its text changes", async () => {
  const { after } = await updateThought({ lastExportedAt }, { text: "Yes" })

  expect(after.isChangedSinceExport).toBe(true)
})

it("does not mark an appended note as changed when the same text is written", async () => {
  const { after } = await updateThought({ lastExportedAt, thoughtText: "Yes" }, { text: "Yes" })

  expect(after.isChangedSinceExport).toBe(false)
})

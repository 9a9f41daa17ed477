import { createTestLibrary } from "@test/createTestLibrary"
import { insertBook, insertNote, insertNoteImage, storeTestFile } from "@test/factories"
import { expect, it } from "vitest"

import { settings } from "@/lib/database/schema"

import { deleteOrphanedFiles } from "./orphanedFiles"

const DATABASE_AGE_DAYS = 30
const getPastTimeMs = dayCount => Date.now() - dayCount * 24 * 60 * 60 * 1000

it.each([
  {
    title: "deletes an orphan of eight days",
    path: "photos/orphan.jpg",
    ageDays: 8,
    isKept: false,
  },
  { title: "keeps an orphan of six days", path: "photos/orphan.jpg", ageDays: 6, isKept: true },
  {
    title: "keeps an orphan older than the database",
    path: "photos/orphan.jpg",
    ageDays: 31,
    isKept: true,
  },
  { title: "keeps a referenced photo", path: "photos/used.jpg", ageDays: 8, isKept: true },
  { title: "keeps a referenced mask", path: "masks/used.png", ageDays: 8, isKept: true },
  { title: "keeps a referenced cover", path: "covers/used.jpg", ageDays: 8, isKept: true },
])("$title", async ({ path, ageDays, isKept }) => {
  const library = await createTestLibrary()
  const { database, files, controls } = library
  database
    .update(settings)
    .set({ databaseCreatedAt: new Date(getPastTimeMs(DATABASE_AGE_DAYS)).toISOString() })
    .run()
  const bookId = insertBook(database, { customCoverUri: "covers/used.jpg" }).id
  const noteId = insertNote(database, { bookId }).id
  insertNoteImage(database, { noteId, localUri: "photos/used.jpg", maskUri: "masks/used.png" })
  await storeTestFile(files, path)
  controls.files.setModifiedAt(path, getPastTimeMs(ageDays))

  await deleteOrphanedFiles(library)

  expect(files.hasFile(path)).toBe(isKept)
})

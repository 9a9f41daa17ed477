// Every release must pass this test. Never regenerate its fixtures.
import { createTestLibrary } from "@test/createTestLibrary"
import { readFixture } from "@test/fixtures/readFixture"
import version1Rows from "@test/fixtures/version1/rows.json"
import version2Rows from "@test/fixtures/version2/rows.json"
import version3Rows from "@test/fixtures/version3/rows.json"
import version4Rows from "@test/fixtures/version4/rows.json"
import { unzipSync } from "fflate"
import { expect, it } from "vitest"

import { readContent, restoreArchive } from "./test/libraries"

const getRestoredStatus = status => (status === "processing" ? "pending" : status)

it.each([
  ["version1/backup.zip", version1Rows],
  ["version2/backup.zip", version2Rows],
  ["version3/backup.zip", version3Rows],
  ["version4/backup.zip", version4Rows],
])("restores every book, note and image of %s", async (path, { books, notes, noteImages }) => {
  const archive = readFixture(path)
  const entries = unzipSync(archive)
  const getBytes = path => path && entries[path]
  const library = await createTestLibrary()

  await restoreArchive(library, archive)

  expect(readContent(library)).toMatchObject({
    books: books.map(book => ({
      ...book,
      customCoverUri: getBytes(book.customCoverUri),
      vaultFileId: null,
    })),
    notes: notes.map(({ searchText, ...note }) => ({
      ...note,
      excerptStatus: getRestoredStatus(note.excerptStatus),
      thoughtStatus: getRestoredStatus(note.thoughtStatus),
    })),
    images: noteImages.map(image => ({
      ...image,
      localUri: getBytes(image.localUri),
      maskUri: getBytes(image.maskUri),
    })),
  })
})

// Every release must pass this test. Never regenerate its fixtures.
import { createTestLibrary } from "@test/createTestLibrary"
import { readFixture } from "@test/fixtures/readFixture"
import { books, noteImages, notes } from "@test/fixtures/version1/rows.json"
import { unzipSync } from "fflate"
import { expect, it } from "vitest"

import { readContent, restoreArchive } from "./test/libraries"

it("restores every book, note and image of a version 1 backup", async () => {
  const archive = readFixture("version1/backup.zip")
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
    notes,
    images: noteImages.map(image => ({
      ...image,
      localUri: getBytes(image.localUri),
      maskUri: getBytes(image.maskUri),
    })),
  })
})

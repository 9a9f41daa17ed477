import { createTestLibrary } from "@test/createTestLibrary"
import { insertNoteImage, storeTestFile } from "@test/factories"
import { sql } from "drizzle-orm"
import { describe, expect, it, vi } from "vitest"

import { saveBlock } from "@/lib/editor/blockEdits"
import { openLibrary } from "@/lib/library/library"
import { getNote, updateNote } from "@/lib/notes/repository"

import {
  createArchive,
  createSmallLibrary,
  PHOTO_BYTES,
  PHOTO_PATH,
  readContent,
  readState,
  restoreArchive,
} from "./test/libraries"

const newerLibrary = await createSmallLibrary()
saveBlock(newerLibrary.database, "note", "excerpt", "Newer.")
const { localUri } = insertNoteImage(newerLibrary.database, { noteId: "note", order: 1 })
await storeTestFile(newerLibrary.files, localUri)
const newerArchive = await createArchive(newerLibrary)

function stopAfterStoringPhoto(library) {
  const { storeFile } = library.files
  return new Promise(onStopped => {
    library.files.storeFile = (uri, path) => new Promise(() => storeFile(uri, path).then(onStopped))
    void restoreArchive(library, newerArchive)
  })
}

it("keeps a recognition result that arrives after its note was staged", async () => {
  const library = await createSmallLibrary()
  vi.spyOn(library.files, "storeFile").mockImplementation(async () =>
    updateNote(library.database, "note", { thoughtText: "Recognized." })
  )

  await restoreArchive(library, newerArchive)

  expect(getNote(library.database, "note")).toMatchObject({
    excerptText: "Newer.",
    thoughtText: "Recognized.",
  })
})

it("restores a processing block as pending", async () => {
  const source = await createSmallLibrary({ note: { thoughtStatus: "processing" } })
  const library = await createTestLibrary()

  await restoreArchive(library, await createArchive(source))

  expect(getNote(library.database, "note").thoughtStatus).toBe("pending")
})

it("keeps a photo that the backup lacks", async () => {
  const source = await createSmallLibrary()
  await source.files.deleteFile(PHOTO_PATH)
  const library = await createSmallLibrary()

  await restoreArchive(library, await createArchive(source))

  expect(readContent(library).images).toMatchObject([{ localUri: PHOTO_BYTES }])
})

it.each([PHOTO_PATH, "photos/renamed.jpg"])("restores the missing photo at %s", async path => {
  const library = await createSmallLibrary()
  const archive = await createArchive(library)
  library.database.run(sql`UPDATE note_images SET local_uri = ${path}`)
  await library.files.deleteFile(PHOTO_PATH)

  await restoreArchive(library, archive)

  expect(readContent(library).images).toMatchObject([{ localUri: PHOTO_BYTES }])
})

it("drops the staging tables of a killed restore at the next launch", async () => {
  const library = await createSmallLibrary()
  const listTables = () => library.database.values(sql`SELECT name FROM sqlite_schema`)
  const expected = listTables()
  await stopAfterStoringPhoto(library)

  openLibrary(library.services)

  expect(listTables()).toEqual(expected)
})

describe("the library is unchanged", () => {
  it("after an abort", async () => {
    const library = await createSmallLibrary()
    const expected = readState(library)
    const controller = new AbortController()
    const options = { signal: controller.signal, onProgress: () => controller.abort() }

    await expect(restoreArchive(library, newerArchive, options)).rejects.toThrow("aborted")

    expect(readState(library)).toEqual(expected)
  })

  it.each([0, 1])("when the disk is full after %d writes", async writeCount => {
    const library = await createSmallLibrary()
    const expected = readState(library)
    library.controls.files.failWritesAfter(writeCount)

    await expect(restoreArchive(library, newerArchive)).rejects.toThrow(/bytes required|ENOSPC/)

    expect(readState(library)).toEqual(expected)
  })

  it("when the last insert fails", async () => {
    const library = await createSmallLibrary()
    const expected = readState(library)
    library.database.run(
      sql`CREATE TRIGGER fault BEFORE INSERT ON note_images BEGIN SELECT RAISE(ABORT, 'fault'); END`
    )

    await expect(restoreArchive(library, newerArchive)).rejects.toThrow()

    expect(readState(library)).toEqual(expected)
  })

  it("when the process stops after storing a photo", async () => {
    const library = await createSmallLibrary()
    const { fileCount, ...expected } = readContent(library)

    await stopAfterStoringPhoto(library)

    expect(readContent(library)).toMatchObject(expected)
  })
})

import { insertBook, insertNote, insertNoteImage } from "@test/factories"
import { strFromU8, unzipSync } from "fflate"
import { expect, it, vi } from "vitest"

import { vaultFiles } from "@/lib/database/schema"
import { getSettings, updateSettings } from "@/lib/settings/repository"

import { createBackup } from "./createBackup"
import { MAX_CONTENT_BYTES } from "./limits"
import { MANIFEST_FILE_NAME, NOTES_PER_BATCH } from "./manifest"
import { createArchive, createSmallLibrary, PHOTO_PATH } from "./test/libraries"

it("writes a book's notes as Markdown", async () => {
  const entries = unzipSync(await createArchive(await createSmallLibrary()))

  expect(strFromU8(entries["books/Walden.md"])).toBe("## Walden\n\n### p.5\n\n> Simplify.\n\n---\n")
})

it("gives each book its own file on a case-insensitive file system", async () => {
  const library = await createSmallLibrary()
  insertBook(library.database, { title: "WALDEN" })
  insertBook(library.database, { title: "../故乡" })

  const names = Object.keys(unzipSync(await createArchive(library)))

  expect(names.filter(name => name.endsWith(".md"))).toEqual([
    "books/Walden.md",
    "books/WALDEN (2).md",
    "books/故乡.md",
  ])
})

it("omits the install id, the server address and vault access", async () => {
  const library = await createSmallLibrary()
  const { database } = library
  database
    .insert(vaultFiles)
    .values({ id: "private", displayName: "private.md", bookmark: "private" })
    .run()
  insertBook(database, { vaultFileId: "private" })
  updateSettings(database, { serverUrl: "https://private.test" })

  const manifest = strFromU8(unzipSync(await createArchive(library))[MANIFEST_FILE_NAME])

  expect(manifest).not.toContain("private")
  expect(manifest).not.toContain(getSettings(database).installId)
})

it("gives an entry the same flags in its local header and in the central directory", async () => {
  const archive = Buffer.from(await createArchive(await createSmallLibrary()))

  const localFlags = archive.readUint16LE(archive.lastIndexOf("PK\x03\x04") + 6)
  const directoryFlags = archive.readUint16LE(archive.lastIndexOf("PK\x01\x02") + 8)

  expect(directoryFlags).toBe(localFlags)
})

it("adds entries, and enlarges none, for more painted notes", async () => {
  const library = await createSmallLibrary()
  const strokes = [{ tool: "paint", width: 0.02, points: Array(200).fill({ x: 1 / 3, y: 2 / 3 }) }]
  async function measureLargestEntry(addedNoteCount) {
    for (let index = 0; index < addedNoteCount; index += 1) {
      const noteId = insertNote(library.database, { bookId: "book" }).id
      insertNoteImage(library.database, {
        noteId,
        localUri: PHOTO_PATH,
        maskSelection: { passageIndexes: [], strokes },
      })
    }
    return Math.max(
      ...Object.values(unzipSync(await createArchive(library))).map(bytes => bytes.length)
    )
  }

  const byteCount = await measureLargestEntry(NOTES_PER_BATCH)

  expect(await measureLargestEntry(3 * NOTES_PER_BATCH)).toBeLessThan(1.1 * byteCount)
})

it("counts an image whose file is missing", async () => {
  const library = await createSmallLibrary()
  await library.files.deleteFile(PHOTO_PATH)

  expect(await createBackup(library)).toMatchObject({ missingFileCount: 1 })
})

it("refuses a library that is too large to restore", async () => {
  const library = await createSmallLibrary()
  vi.spyOn(library.files, "listFiles").mockResolvedValueOnce([
    { path: PHOTO_PATH, byteCount: MAX_CONTENT_BYTES },
  ])

  await expect(createBackup(library)).rejects.toMatchObject({ reason: "libraryTooLarge" })
})

it("refuses to start on a full disk", async () => {
  const library = await createSmallLibrary()
  library.controls.files.failWritesAfter(0)

  await expect(createBackup(library)).rejects.toMatchObject({ reason: "diskFull" })
})

it("leaves no file after a failed write", async () => {
  const library = await createSmallLibrary()
  library.controls.files.failWritesAfter(2)

  await expect(createBackup(library)).rejects.toThrow("ENOSPC")

  expect(library.controls.files.listTemporaryUris()).toEqual([])
})

it("leaves no file after an abort", async () => {
  const library = await createSmallLibrary()
  const controller = new AbortController()
  const options = { signal: controller.signal, onProgress: () => controller.abort() }

  await expect(createBackup(library, options)).rejects.toThrow("aborted")

  expect(library.controls.files.listTemporaryUris()).toEqual([])
})

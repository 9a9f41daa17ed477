import { createTestLibrary } from "@test/createTestLibrary"
import { readFixture } from "@test/fixtures/readFixture"
import fc from "fast-check"
import { strToU8, unzipSync, zipSync } from "fflate"
import { describe, expect, it } from "vitest"

import { BackupError } from "./backupError"
import { MANIFEST_FILE_NAME } from "./manifest"
import {
  createArchive,
  createSmallLibrary,
  editJsonEntry,
  PHOTO_BYTES,
  PHOTO_PATH,
  readContent,
  restoreArchive,
} from "./test/libraries"
import { CHUNK_BYTES } from "./transfer"
import { DIRECTORY_HEADER } from "./zip/records"

const NOTES_PATH = "notes/1.json"
const EMPTY_CONTENT = { books: [], notes: [], images: [], fileCount: 0 }

const source = await createSmallLibrary()
const archive = await createArchive(source)
const entries = unzipSync(archive)

const editManifest = edit => editJsonEntry(archive, MANIFEST_FILE_NAME, edit)
const editNotes = edit => editJsonEntry(archive, NOTES_PATH, edit)

function removeEntry(name) {
  const { [name]: removedEntry, ...otherEntries } = entries
  return zipSync(otherEntries)
}

function renameEntries(getName, content?) {
  return Object.fromEntries(
    Object.entries(entries).map(([name, bytes]) => [getName(name), content ?? bytes])
  )
}

/** Overwrites the start of a field in the central directory header of entry `name`. */
function patchHeader(bytes, name, field, fieldBytes) {
  const headerOffset = Buffer.from(bytes).lastIndexOf(name) - DIRECTORY_HEADER.byteCount
  const patchedBytes = bytes.slice()
  patchedBytes.set(fieldBytes, headerOffset + DIRECTORY_HEADER.fields[field])
  return patchedBytes
}

/** Adds eight entries that declare 4 GiB each. */
function createOversizedArchive() {
  const names = Array.from({ length: 8 }, (_, index) => `large-${index}`)
  const largeEntries = Object.fromEntries(names.map(name => [name, new Uint8Array()]))
  let bytes = zipSync({ ...entries, ...largeEntries })
  for (const name of names) bytes = patchHeader(bytes, name, "size", [254, 255, 255, 255])
  return bytes
}

const invertByte = index => archive.with(index, ~archive[index])
const corruptPhotoArchive = invertByte(Buffer.from(archive).indexOf(PHOTO_BYTES))

async function restoreIntoEmptyLibrary(bytes) {
  const library = await createTestLibrary()
  const error = await restoreArchive(library, bytes).then(
    () => null,
    error => error
  )
  return { error, content: readContent(library) }
}

describe("restores", () => {
  it.each([
    ["deflated photos", entries],
    [
      "a top directory and backslashes",
      renameEntries(name => `备份/${name}`.replaceAll("/", "\\")),
    ],
    [
      "macOS metadata",
      {
        ...renameEntries(
          name => `__MACOSX/Margent/${name.replace(/[^/]+$/, "._$&")}`,
          strToU8("metadata")
        ),
        ...renameEntries(name => `Margent/${name}`),
        "Margent/.DS_Store": strToU8("metadata"),
      },
    ],
  ])("an archive with %s", async (_, newEntries) => {
    expect(await restoreIntoEmptyLibrary(zipSync(newEntries))).toEqual({
      error: null,
      content: readContent(source),
    })
  })

  // The fixture is the version 1 backup, repacked with `zip -r -fz`.
  it("a ZIP64 archive", async () => {
    const { content } = await restoreIntoEmptyLibrary(readFixture("version1/backup.zip"))

    expect(await restoreIntoEmptyLibrary(readFixture("zip64.zip"))).toEqual({
      error: null,
      content,
    })
  })

  it("a photo of several chunks that contains zip signatures", async () => {
    const photo = new Uint8Array(Buffer.alloc(2.5 * CHUNK_BYTES, archive))

    const { content } = await restoreIntoEmptyLibrary(
      await createArchive(await createSmallLibrary({ photo }))
    )

    expect(Buffer.compare(content.images[0].localUri, photo)).toBe(0)
  })
})

describe("refuses", () => {
  const addEntry = name => zipSync({ ...entries, [name]: strToU8("text") })

  it.each([
    ["an empty file", "notBackup", new Uint8Array()],
    ["a text file", "notBackup", strToU8("## Walden\n".repeat(10))],
    ["another zip", "notBackup", zipSync({ "manifest.json": strToU8("{}") })],
    ["a partial download", "truncated", archive.slice(0, -10)],
    ["a removed photo", "truncated", removeEntry(PHOTO_PATH)],
    ["a removed file of notes", "truncated", removeEntry(NOTES_PATH)],
    ["a changed photo byte", "corrupt", corruptPhotoArchive],
    ["a manifest that is not JSON", "corrupt", addEntry(MANIFEST_FILE_NAME)],
    [
      "an entry above its declared size",
      "corrupt",
      patchHeader(zipSync(entries), PHOTO_PATH, "size", [1]),
    ],
    [
      "version 4",
      "newerVersion",
      editManifest(manifest => Object.assign(manifest, { version: 4, books: {} })),
    ],
    ["a parent path", "unsafePath", addEntry("photos/../../file")],
    ["a parent path with backslashes", "unsafePath", addEntry("..\\file")],
    ["an absolute path", "unsafePath", addEntry("/file")],
    ["a drive letter", "unsafePath", addEntry("C:\\file")],
    ["34 GB of content", "backupTooLarge", createOversizedArchive()],
    [
      "a manifest of 128 MiB",
      "backupTooLarge",
      patchHeader(archive, MANIFEST_FILE_NAME, "size", [0, 0, 0, 8]),
    ],
    ["encryption", "unsupportedZip", patchHeader(archive, MANIFEST_FILE_NAME, "flags", [1])],
    ["LZMA", "unsupportedZip", patchHeader(archive, PHOTO_PATH, "method", [14])],
  ])("%s as %s", async (_, reason, bytes) => {
    expect(await restoreIntoEmptyLibrary(bytes)).toMatchObject({
      error: { reason },
      content: EMPTY_CONTENT,
    })
  })

  it.each([
    ["preset cover 13", editManifest(({ books }) => (books[0].presetCoverId = 13))],
    ["a duplicate book", editManifest(({ books }) => books.push(books[0]))],
    ["a duplicate note", editNotes(records => records.push(records[0]))],
    ["page 10000", editNotes(([{ note }]) => (note.page = 10000))],
    ["an unknown bookId", editNotes(([{ note }]) => (note.bookId = "unknown"))],
    ["a malformed timestamp", editNotes(([{ note }]) => (note.updatedAt = "tomorrow"))],
    ["a tag that is no text", editNotes(([{ note }]) => (note.tags = [1]))],
    [
      "a file outside the image directories",
      editNotes(([{ images }]) => (images[0].localUri = "../margent.db")),
    ],
  ])("a backup with %s", async (_, bytes) => {
    expect(await restoreIntoEmptyLibrary(bytes)).toMatchObject({
      error: { reason: "corrupt" },
      content: EMPTY_CONTENT,
    })
  })

  it("a corrupt photo that the library already has", async () => {
    await expect(restoreArchive(source, corruptPhotoArchive)).rejects.toMatchObject({
      reason: "corrupt",
    })
  })
})

it("restores everything or names a reason when any one byte is changed", async () => {
  const property = fc.asyncProperty(fc.noBias(fc.nat(archive.length - 1)), async index => {
    const { error, content } = await restoreIntoEmptyLibrary(invertByte(index))

    expect(content).toEqual(error instanceof BackupError ? EMPTY_CONTENT : readContent(source))
  })
  await fc.assert(property)
})

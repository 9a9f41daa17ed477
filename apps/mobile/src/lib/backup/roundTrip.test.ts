import { createTestLibrary } from "@test/createTestLibrary"
import { insertBook, insertNote, insertNoteImage, storeTestFile } from "@test/factories"
import fc from "fast-check"
import { expect, it } from "vitest"

import { PAGE_SOURCES } from "@/lib/database/schema"

import { createArchive, readContent, readState, restoreArchive } from "./test/libraries"

const RUN_OPTIONS = { numRuns: 20 }

const text = fc.string({ unit: "grapheme" })
const nonEmptyText = fc.string({ unit: "grapheme", minLength: 1 })
const paragraphs = fc.array(text, { maxLength: 3 }).map(lines => lines.join("\n"))
const fraction = fc.integer({ min: 1, max: 997 }).map(value => value / 997)
/** A restore limits `updatedAt` to the present. */
const timestamp = fc.nat(1_700_000_000).map(seconds => new Date(seconds * 1000).toISOString())
const bytes = fc.uint8Array({ maxLength: 200 })

const stroke = fc.record({
  tool: fc.constantFrom("paint", "erase"),
  width: fraction,
  points: fc.array(fc.record({ x: fraction, y: fraction }), { minLength: 1, maxLength: 3 }),
})
const box = fc.record({
  x: fraction,
  y: fraction,
  w: fraction,
  h: fraction,
  text,
  passageIndex: fc.nat(3),
})
const image = fc.record({
  photo: bytes,
  mask: fc.option(bytes),
  width: fc.integer({ min: 1, max: 2000 }),
  height: fc.integer({ min: 1, max: 2000 }),
  detectedBoxes: fc.array(box, { maxLength: 2 }),
  maskSelection: fc.option(
    fc.record({ passageIndexes: fc.array(fc.nat(3)), strokes: fc.array(stroke, { maxLength: 2 }) })
  ),
})
const status = fc.constantFrom("pending", "done", "failed", "skipped")
const note = fc.record({
  images: fc.array(image, { maxLength: 6 }),
  page: fc.option(fc.integer({ min: 1, max: 9999 })),
  pageSource: fc.option(fc.constantFrom(...PAGE_SOURCES)),
  tags: fc.array(nonEmptyText, { maxLength: 3 }),
  isStarred: fc.boolean(),
  excerptText: paragraphs,
  excerptStatus: status,
  excerptSavedAt: fc.option(timestamp),
  excerptDraft: fc.option(text),
  excerptSuggestion: fc.option(text),
  isExcerptEdited: fc.boolean(),
  isExcerptResultEmpty: fc.boolean(),
  thoughtText: paragraphs,
  thoughtStatus: status,
  thoughtSavedAt: fc.option(timestamp),
  thoughtDraft: fc.option(text),
  thoughtSuggestion: fc.option(text),
  thoughtConflictingTexts: fc.array(nonEmptyText, { maxLength: 2 }),
  isThoughtEdited: fc.boolean(),
  isThoughtResultEmpty: fc.boolean(),
  lastExportedAt: fc.option(timestamp),
  isChangedSinceExport: fc.boolean(),
  createdAt: timestamp,
  updatedAt: timestamp,
})
const book = fc.record({
  notes: fc.array(note, { maxLength: 3 }),
  cover: fc.option(bytes, { freq: 2 }),
  title: nonEmptyText,
  author: fc.option(nonEmptyText),
  presetCoverId: fc.integer({ min: 1, max: 12 }),
  externalId: fc.option(text),
  createdAt: timestamp,
  updatedAt: timestamp,
})
const shelf = fc.array(book, { maxLength: 3 })

async function createLibrary(books) {
  const library = await createTestLibrary()
  const { database, files, createId } = library

  async function storeBytes(directory, content) {
    const path = `${directory}/${createId()}.jpg`
    await storeTestFile(files, path, content)
    return path
  }

  // Drizzle rejects the objects without a prototype that fc.record generates.
  for (const { notes, cover, ...bookColumns } of structuredClone(books)) {
    const coverColumns = cover && {
      coverKind: "custom",
      presetCoverId: null,
      customCoverUri: await storeBytes("covers", cover),
    }
    const bookId = insertBook(database, { ...bookColumns, ...coverColumns }).id
    for (const { images, ...noteColumns } of notes) {
      // Only an appended note can have changed since.
      noteColumns.isChangedSinceExport &&= noteColumns.lastExportedAt !== null
      const noteId = insertNote(database, { ...noteColumns, bookId }).id
      for (const [order, { photo, mask, ...imageColumns }] of images.entries()) {
        const localUri = await storeBytes("photos", photo)
        const maskUri = mask && (await storeBytes("masks", mask))
        insertNoteImage(database, { ...imageColumns, noteId, order, localUri, maskUri })
      }
    }
  }
  return library
}

it("restores the same books, notes and image bytes into an empty library", async () => {
  const property = fc.asyncProperty(shelf, async books => {
    const source = await createLibrary(books)
    const target = await createTestLibrary()

    await restoreArchive(target, await createArchive(source))

    expect(readContent(target)).toEqual(readContent(source))
  })
  await fc.assert(property, RUN_OPTIONS)
})

it("changes nothing on a second restore", async () => {
  const property = fc.asyncProperty(shelf, shelf, async (sourceBooks, targetBooks) => {
    const archive = await createArchive(await createLibrary(sourceBooks))
    const target = await createLibrary(targetBooks)
    await restoreArchive(target, archive)
    const expected = readState(target)

    await restoreArchive(target, archive)

    expect(readState(target)).toEqual(expected)
  })
  await fc.assert(property, RUN_OPTIONS)
})

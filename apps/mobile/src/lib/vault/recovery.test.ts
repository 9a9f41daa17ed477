import { appendFileSync, readFileSync, renameSync, writeFileSync } from "node:fs"

import { insertBook, insertNote } from "@test/factories"
import { describe, expect, it, vi } from "vitest"

import { deleteNotes, getNote, moveNotes } from "@/lib/notes/repository"

import { appendTestLine } from "./append"
import { chooseFile } from "./fileActions"
import { getAppendTarget, getDefaultFile, savePickedFile } from "./repository"
import { BOOK_MARKDOWN, createDiskFixture } from "./test/diskVault"

const APPENDED_BYTES = Buffer.from(`\n${BOOK_MARKDOWN}`)
const INSIDE_CHARACTER_OFFSET = APPENDED_BYTES.indexOf("读") + 1
const EXPECTED_TEXT = `Old text\n\n${BOOK_MARKDOWN}`

const removeTestLine = text => text.replace(/\n<!-- Margent test \S+ -->\n$/, "")

/** Leaves the file and the journal as a full disk or a kill after `byteCount` bytes does. */
async function interruptAppend({ vault, runAppend }, byteCount, request = {}) {
  vi.spyOn(vault, "appendBytes").mockImplementationOnce(async (path, bytes) => {
    appendFileSync(path, bytes.subarray(0, byteCount))
    throw new Error(`ENOSPC after ${byteCount} bytes`)
  })
  await runAppend(request)
}

async function createInterruptedFixture(byteCount) {
  const fixture = await createDiskFixture()
  await interruptAppend(fixture, byteCount)
  return fixture
}

it("marks no note after a partial write", async () => {
  const { database, note } = await createInterruptedFixture(20)

  expect(getNote(database, note.id).lastExportedAt).toBeNull()
})

it.each([
  ["before the first byte", 0],
  ["inside the heading", 5],
  ["inside a Chinese character", INSIDE_CHARACTER_OFFSET],
  ["after the last byte", APPENDED_BYTES.length],
])("writes the text exactly once after an interruption %s", async (_name, byteCount) => {
  const { runAppend, readText, database, note } = await createInterruptedFixture(byteCount)

  await runAppend()

  expect(readText()).toBe(EXPECTED_TEXT)
  expect(getNote(database, note.id).lastExportedAt).not.toBeNull()
})

it("completes an append whose recovery was also interrupted", async () => {
  const fixture = await createInterruptedFixture(5)
  await interruptAppend(fixture, 7)

  await fixture.runAppend()

  expect(fixture.readText()).toBe(EXPECTED_TEXT)
})

it("completes a partial append before it writes another book's notes", async () => {
  const { runAppend, readText, database } = await createInterruptedFixture(20)
  const book = insertBook(database, { title: "Emma" })
  const note = insertNote(database, { bookId: book.id, thoughtText: "Witty" })

  await runAppend({ book, notes: [note] })

  expect(readText()).toBe(`${EXPECTED_TEXT}\n## Emma\n\n### no page\n\nWitty\n\n---\n`)
})

it("writes one copy when a repeated append is interrupted and retried", async () => {
  const fixture = await createDiskFixture()
  const note = insertNote(fixture.database, {
    bookId: fixture.book.id,
    thoughtText: "Repeated",
    lastExportedAt: "2020-01-01T00:00:00.000Z",
  })
  await interruptAppend(fixture, 5, { notes: [note] })

  await fixture.runAppend({ notes: [note] })

  expect(fixture.readText().match(/Repeated/g)).toHaveLength(1)
})

it("finds a complete append that another program has shifted", async () => {
  const { runAppend, readText, path } = await createInterruptedFixture(APPENDED_BYTES.length)
  writeFileSync(path, `Added above\n${EXPECTED_TEXT}`)

  expect(await runAppend()).toMatchObject({ status: "appended" })

  expect(readText()).toBe(`Added above\n${EXPECTED_TEXT}`)
})

it("writes nothing if another program has edited the interrupted append", async () => {
  const { runAppend, readText, path } = await createInterruptedFixture(APPENDED_BYTES.length)
  const editedText = EXPECTED_TEXT.replace("woods", "**woods**")
  writeFileSync(path, editedText)

  expect(await runAppend()).toMatchObject({ status: "unconfirmed" })

  expect(readText()).toBe(editedText)
})

it("keeps an interrupted append while another file of the same name is written", async () => {
  const { library, database, path, runAppend, readText } = await createInterruptedFixture(
    APPENDED_BYTES.length
  )
  const book = insertBook(database)
  const bookmark = `${path}.other`
  writeFileSync(bookmark, "Old text\n")
  savePickedFile(library, { book, file: null }, { displayName: "Reading.md", bookmark })
  await appendTestLine(library, getAppendTarget(database, book.id).file)

  await runAppend()

  expect(readText()).toBe(EXPECTED_TEXT)
})

describe("a write that stops inside a character", () => {
  it("is completed after the file is renamed and chosen again", async () => {
    const { library, vault, path, runAppend } =
      await createInterruptedFixture(INSIDE_CHARACTER_OFFSET)
    const bookmark = path.replace("Reading.md", "Renamed.md")
    renameSync(path, bookmark)
    vi.spyOn(vault, "pickFile").mockResolvedValue({ displayName: "Renamed.md", bookmark })
    await chooseFile(library, { book: null, file: null })

    await runAppend()

    expect(readFileSync(bookmark, "utf8")).toBe(EXPECTED_TEXT)
  })

  it("is completed through a second book's bookmark of the file", async () => {
    const { library, database, path, readText } =
      await createInterruptedFixture(INSIDE_CHARACTER_OFFSET)
    const book = insertBook(database)
    const bookmark = path.replace("Reading.md", "./Reading.md")
    savePickedFile(library, { book, file: null }, { displayName: "Reading.md", bookmark })

    await appendTestLine(library, getAppendTarget(database, book.id).file)

    expect(removeTestLine(readText())).toBe(EXPECTED_TEXT)
  })
})

describe("a test append after a write that stopped in the first of three notes", () => {
  async function recoverAfter(changeLibrary) {
    const fixture = await createDiskFixture()
    const { library, database, book, note } = fixture
    const laterNotes = ["second", "third"].map(id =>
      insertNote(database, { id, bookId: book.id, thoughtText: id })
    )
    await interruptAppend(fixture, INSIDE_CHARACTER_OFFSET, { notes: [note, ...laterNotes] })
    await changeLibrary(fixture)
    await appendTestLine(library, getDefaultFile(database))
    return fixture
  }

  const deleteSecondNote = ({ library }) => deleteNotes(library, ["second"])
  const moveSecondNote = ({ database }) => moveNotes(database, ["second"], insertBook(database).id)

  it.each([
    ["deleted", deleteSecondNote],
    ["moved to another book", moveSecondNote],
  ])("stops before a note that was %s", async (_name, changeLibrary) => {
    const { readText } = await recoverAfter(changeLibrary)

    expect(removeTestLine(readText())).toBe(EXPECTED_TEXT)
  })

  it("marks only the notes that are in the file", async () => {
    const { database, note } = await recoverAfter(deleteSecondNote)

    expect(getNote(database, note.id).lastExportedAt).not.toBeNull()
    expect(getNote(database, "third").lastExportedAt).toBeNull()
  })

  it("completes only the truncated character of a deleted note", async () => {
    const { readText } = await recoverAfter(({ library, note }) => deleteNotes(library, [note.id]))

    expect(removeTestLine(readText())).toBe("Old text\n\n## Walden\n\n### p.5\n\n> 读\n")
  })
})

import { appendFileSync, writeFileSync } from "node:fs"

import { insertBook, insertNote } from "@test/factories"
import { expect, it, vi } from "vitest"

import { getNote } from "@/lib/notes/repository"

import { appendTestLine } from "./append"
import { getAppendTarget, savePickedFile } from "./repository"
import { BOOK_MARKDOWN, createDiskFixture } from "./test/diskVault"

const APPENDED_BYTES = Buffer.from(`\n${BOOK_MARKDOWN}`)
const EXPECTED_TEXT = `Old text\n\n${BOOK_MARKDOWN}`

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
  ["inside a Chinese character", APPENDED_BYTES.indexOf("读") + 1],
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

  expect(await runAppend()).toEqual({ status: "appended" })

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

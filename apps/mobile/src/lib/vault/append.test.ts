import { appendFileSync, existsSync, readFileSync, renameSync, writeFileSync } from "node:fs"

import { insertBook, insertNote } from "@test/factories"
import { describe, expect, it, vi } from "vitest"

import { updateBlock } from "@/lib/notes/blocks"
import { getNote, updateNote } from "@/lib/notes/repository"
import { VaultAccessError } from "@/services/vaultAccess"

import { appendTestLine } from "./append"
import { listPendingAppends } from "./journal"
import { getDefaultFile } from "./repository"
import { BOOK_MARKDOWN, createDiskFixture, NOTE_MARKDOWN } from "./test/diskVault"

const LARGE_SECTION = `### p.1\n\n> ${"An older passage. ".repeat(55)}\n\n---\n\n`
const TEXT_OF_20_MB = LARGE_SECTION.repeat(Math.ceil(20_000_000 / LARGE_SECTION.length))

describe("the appended bytes", () => {
  it.each([
    ["is empty", "", `\n${BOOK_MARKDOWN}`],
    ["ends with a newline", "Old\n", `\n${BOOK_MARKDOWN}`],
    ["has no final newline", "Old", `\n\n${BOOK_MARKDOWN}`],
    ["has CRLF line ends", "Old\r\ntext", `\n\n${BOOK_MARKDOWN}`.replaceAll("\n", "\r\n")],
    ["has only a BOM", "\ufeff", `\n${BOOK_MARKDOWN}`],
    ["has a BOM before the book's heading", "\ufeff## Walden\n", `\n${NOTE_MARKDOWN}`],
    ["has front matter", "---\ntags: [books]\n---", `\n\n${BOOK_MARKDOWN}`],
    ["is Chinese", "# 读书笔记\n\n学而时习之。", `\n\n${BOOK_MARKDOWN}`],
    ["ends inside a code fence", "```js\nrun()", `\n\`\`\`\n\n${BOOK_MARKDOWN}`],
    ["has 20 MB under the book's heading", `## Walden\n\n${TEXT_OF_20_MB}`, `\n${NOTE_MARKDOWN}`],
  ])("follow the exact old bytes of a file that %s", async (_name, oldText, expectedText) => {
    const { runAppend, path } = await createDiskFixture(oldText)
    const oldBytes = Buffer.from(oldText)

    await runAppend()

    const newBytes = readFileSync(path)
    expect(oldBytes.equals(newBytes.subarray(0, oldBytes.length))).toBe(true)
    expect(newBytes.subarray(oldBytes.length).toString()).toBe(expectedText)
  })

  it("follow a change that another program made between two appends", async () => {
    const { runAppend, readText, path, database, note } = await createDiskFixture()
    await runAppend()
    const changedText = `Added above\n${readText()}\n## Ideas\nAdded below`
    writeFileSync(path, changedText)

    await runAppend({ notes: [getNote(database, note.id)] })

    expect(readText()).toBe(`${changedText}\n\n${BOOK_MARKDOWN}`)
  })

  it("have a heading each time the book changes in a shared file", async () => {
    const { runAppend, readText, database, book } = await createDiskFixture()
    const otherBook = insertBook(database, { title: "Emma" })

    for (const currentBook of [book, book, otherBook, book]) {
      const note = insertNote(database, { bookId: currentBook.id, thoughtText: "A thought" })
      await runAppend({ book: currentBook, notes: [note] })
    }

    expect(readText().match(/^## .*/gm)).toEqual(["## Walden", "## Emma", "## Walden"])
  })

  it("are written once for two concurrent requests", async () => {
    const { runAppend, readText } = await createDiskFixture()

    await Promise.all([runAppend(), runAppend()])

    expect(readText()).toBe(`Old text\n\n${BOOK_MARKDOWN}`)
  })

  it("are one HTML comment line for a test append", async () => {
    const { library, database, readText } = await createDiskFixture()

    await appendTestLine(library, getDefaultFile(database))

    expect(readText()).toMatch(/^Old text\n\n<!-- Margent test \S+ -->\n$/)
  })
})

describe("a successful append", () => {
  it("sets lastExportedAt and lastWriteAt, and no other column of the note", async () => {
    const { runAppend, database, note } = await createDiskFixture()

    await runAppend()

    const { lastWriteAt } = getDefaultFile(database)
    expect(lastWriteAt).toEqual(expect.any(String))
    expect(getNote(database, note.id)).toEqual({ ...note, lastExportedAt: lastWriteAt })
  })

  it("clears isChangedSinceExport", async () => {
    const { runAppend, database, note } = await createDiskFixture()
    updateNote(database, note.id, { isChangedSinceExport: true })

    await runAppend()

    expect(getNote(database, note.id).isChangedSinceExport).toBe(false)
  })

  it("sets isChangedSinceExport on a note that was edited during the write", async () => {
    const { runAppend, database, vault, note } = await createDiskFixture()
    vi.spyOn(vault, "appendBytes").mockImplementation(async (path, bytes) => {
      updateBlock(database, note.id, "thought", { text: "A late thought" })
      appendFileSync(path, bytes)
    })

    await runAppend()

    expect(getNote(database, note.id).isChangedSinceExport).toBe(true)
  })

  it("stores a renewed bookmark", async () => {
    const { runAppend, database, vault, path } = await createDiskFixture("")
    const bookmark = path.replace("Reading.md", "./Reading.md")
    vi.spyOn(vault, "getFileInfo").mockResolvedValueOnce({ byteCount: 0, bookmark })

    await runAppend()

    expect(getDefaultFile(database).bookmark).toBe(bookmark)
  })
})

describe("a failed append", () => {
  const moveFile = ({ path }) => renameSync(path, `${path}.moved`)
  const rejectWrite = ({ vault }) =>
    vi.spyOn(vault, "appendBytes").mockRejectedValue(new VaultAccessError("read-only"))
  const discardWrite = ({ vault }) => vi.spyOn(vault, "appendBytes").mockResolvedValue(undefined)
  const corruptWrite = ({ vault }) =>
    vi
      .spyOn(vault, "appendBytes")
      .mockImplementation(async (path, bytes) => appendFileSync(path, "?".repeat(bytes.length)))
  const reportLargeSize = ({ vault, path }) =>
    vi.spyOn(vault, "getFileInfo").mockResolvedValue({ byteCount: 50_000_001, bookmark: path })

  describe.each([
    ["a moved file", "accessLost", moveFile],
    ["a read-only file", "accessLost", rejectWrite],
    ["a write that does not reach the file", "writeFailed", discardWrite],
    ["a write that reads back differently", "writeFailed", corruptWrite],
    ["a file above the size limit", "tooLarge", reportLargeSize],
  ])("with %s", (_name, reason, injectFault) => {
    async function runFailingAppend() {
      const fixture = await createDiskFixture()
      injectFault(fixture)
      return { ...fixture, result: await fixture.runAppend() }
    }

    it(`returns the reason ${reason}`, async () => {
      const { result } = await runFailingAppend()

      expect(result).toMatchObject({ status: "failed", reason })
    })

    it("stores the reason as the file's lastError", async () => {
      const { database } = await runFailingAppend()

      expect(getDefaultFile(database)).toMatchObject({ lastError: reason, lastWriteAt: null })
    })

    it("records the error", async () => {
      const { library } = await runFailingAppend()

      expect(library.controls.errorLog.recordedErrors).toMatchObject([
        { operation: "vault.append" },
      ])
    })

    it("marks no note as exported", async () => {
      const { database, note } = await runFailingAppend()

      expect(getNote(database, note.id).lastExportedAt).toBeNull()
    })
  })

  it("does not recreate a moved file", async () => {
    const fixture = await createDiskFixture()
    moveFile(fixture)

    await fixture.runAppend()

    expect(existsSync(fixture.path)).toBe(false)
  })

  it("leaves no pending append for a read-only file", async () => {
    const fixture = await createDiskFixture()
    rejectWrite(fixture)

    await fixture.runAppend()

    expect(listPendingAppends(fixture.database)).toEqual([])
  })

  it.each([
    ["UTF-16LE", Buffer.from("\ufeff读书", "utf16le")],
    ["UTF-16BE", Buffer.from("\ufeff读书", "utf16le").swap16()],
    ["UTF-16 without a BOM", Buffer.from("Old text", "utf16le")],
    ["Latin-1 that ends like a truncated character", Buffer.from("café", "latin1")],
    ["Latin-1", Buffer.from("café\n", "latin1")],
  ])("leaves a file in %s unchanged", async (_name, oldBytes) => {
    const { runAppend, path } = await createDiskFixture(oldBytes)

    expect(await runAppend()).toMatchObject({ status: "failed", reason: "notUtf8" })

    expect(readFileSync(path)).toEqual(oldBytes)
  })
})

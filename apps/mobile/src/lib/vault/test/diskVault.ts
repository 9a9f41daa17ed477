import { constants, mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs"
import { open } from "node:fs/promises"
import { tmpdir } from "node:os"
import { join } from "node:path"

import { createTestLibrary } from "@test/createTestLibrary"
import { insertBook, insertNote } from "@test/factories"
import { onTestFinished } from "vitest"

import { VaultAccessError } from "@/services/vaultAccess"

import { appendBooks } from "../appendBooks"
import { savePickedFile } from "../repository"

export const NOTE_MARKDOWN = "### p.5\n\n> 读书 in the woods.\n\n---\n"
export const BOOK_MARKDOWN = `## Walden\n\n${NOTE_MARKDOWN}`

async function withHandle(path, flags, operation) {
  const handle = await open(path, flags).catch(cause => {
    throw new VaultAccessError(`file ${path} cannot be opened`, { cause })
  })
  return operation(handle).finally(() => handle.close())
}

/** A bookmark is a path. */
function createDiskVault() {
  return {
    isAvailable: () => true,
    pickFile: async () => null,
    async getFileInfo(path) {
      const { size } = await withHandle(path, "r", handle => handle.stat())
      return { byteCount: size, bookmark: path }
    },
    async readBytes(path, offset, length) {
      const { buffer, bytesRead } = await withHandle(path, "r", handle =>
        handle.read(new Uint8Array(length), 0, length, offset)
      )
      return buffer.subarray(0, bytesRead)
    },
    appendBytes: (path, bytes) =>
      withHandle(path, constants.O_WRONLY | constants.O_APPEND, handle => handle.writeFile(bytes)),
  }
}

/** Returns a library with one book, one note and a default file on disk that holds `content`. */
export async function createDiskFixture(content: string | Uint8Array = "Old text\n") {
  const directory = mkdtempSync(join(tmpdir(), "margent-vault-"))
  onTestFinished(() => rmSync(directory, { recursive: true }))
  const path = join(directory, "Reading.md")
  writeFileSync(path, content)

  const library = { ...(await createTestLibrary()), vault: createDiskVault() }
  const { database, vault } = library
  savePickedFile(library, { book: null, file: null }, { displayName: "Reading.md", bookmark: path })
  const book = insertBook(database)
  const note = insertNote(database, { bookId: book.id, page: 5, excerptText: "读书 in the woods." })
  return {
    library,
    database,
    vault,
    path,
    book,
    note,
    readText: () => readFileSync(path, "utf8"),
    async runAppend(request = {}) {
      const [result] = await appendBooks(library, [{ book, notes: [note], ...request }])
      return result
    },
  }
}

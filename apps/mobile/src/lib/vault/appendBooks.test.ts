import { beforeEach, describe, expect, it, vi } from "vitest"

import { createArchive, restoreArchive } from "@/lib/backup/test/libraries"
import { deleteBook, getBook, updateBook } from "@/lib/books/repository"
import { listNoteIds, moveNotes } from "@/lib/notes/repository"
import { VaultDownloadError } from "@/services/vaultAccess"

import { appendBooks } from "./appendBooks"
import { getDirectory, setDirectory } from "./directoryRepository"
import { listNewNoteIds, listNewNoteRequests } from "./newNotes"
import { listBookTargets, savePickedFile } from "./repository"
import { createDirectoryFixture } from "./test/directoryFixture"

let library, database, vault, addBook, addNote, appendNewNotes, readThoughts

beforeEach(async () => {
  ;({ library, database, vault, addBook, addNote, appendNewNotes, readThoughts } =
    await createDirectoryFixture())
})

async function pickFile(book, path) {
  vault.enqueuePick(path)
  savePickedFile(library, { book, file: null }, await library.vault.pickFile())
}

describe("a book's first append to the directory", () => {
  it("creates its file with front matter", async () => {
    addBook({ author: "Thoreau" })

    await appendNewNotes()

    expect(vault.readText("Books/Walden.md")).toBe(
      '---\ntitle: "Walden"\nauthor: "Thoreau"\n---\n\n## Walden — Thoreau\n\n### no page\n\nnote-1\n\n---\n'
    )
  })

  it.each(["Émile.md", "éMILE.MD", "Émile.md".normalize("NFD")])(
    "continues the existing file %s without front matter",
    async fileName => {
      await vault.writeFile(`Books/${fileName}`, "Old text\n")
      addBook({ title: "Émile" })

      await appendNewNotes()

      expect(vault.readText(`Books/${fileName}`)).toBe(
        "Old text\n\n## Émile\n\n### no page\n\nnote-1\n\n---\n"
      )
    }
  )

  it("gives two books with one title two files", async () => {
    addBook({ title: "Poems" }, "note-1")
    addBook({ title: "POEMS" }, "note-2")

    await appendNewNotes()

    expect(readThoughts()).toEqual({
      "Books/Poems.md": ["note-1"],
      "Books/POEMS (2).md": ["note-2"],
    })
  })

  it("leaves the picked file of another book to that book", async () => {
    addBook({}, "note-1")
    await pickFile(addBook({}, "note-2"), "Books/Walden.md")

    await appendNewNotes()

    expect(readThoughts()).toEqual({
      "Books/Walden (2).md": ["note-1"],
      "Books/Walden.md": ["note-2"],
    })
  })

  it("keeps the name that the provider gave the file", async () => {
    const { createFile } = library.vault
    vi.spyOn(library.vault, "createFile").mockImplementation(path => createFile(path, "W_.md"))
    const book = addBook()
    await appendNewNotes()
    addNote(book, "note-2")

    await appendNewNotes()

    expect(readThoughts()).toEqual({ "Books/W_.md": ["note-1", "note-2"] })
  })

  it("does not count as an edit of the book", async () => {
    const book = addBook()

    await appendNewNotes()

    expect(getBook(database, book.id).updatedAt).toBe(book.updatedAt)
  })

  it("happens once for two concurrent calls", async () => {
    addBook()

    await Promise.all([appendNewNotes(), appendNewNotes()])

    expect(readThoughts()).toEqual({ "Books/Walden.md": ["note-1"] })
  })
})

describe("a book with a file in the directory", () => {
  let book

  beforeEach(async () => {
    book = addBook()
    await appendNewNotes()
    addNote(book, "note-2")
  })

  const renameBook = () => updateBook(database, getBook(database, book.id), { title: "Woods" })

  it("gets its front matter once", async () => {
    await appendNewNotes()

    expect(vault.readText("Books/Walden.md").match(/title:/g)).toHaveLength(1)
  })

  it("keeps the file after it is renamed", async () => {
    renameBook()

    await appendNewNotes()

    expect(readThoughts()).toEqual({ "Books/Walden.md": ["note-1", "note-2"] })
  })

  it("keeps the file after a rename and a restore on another phone", async () => {
    renameBook()
    const files = new Map([["Books/Walden.md", vault.readBytes("Books/Walden.md")]])
    const otherPhone = await createDirectoryFixture({ files })
    await restoreArchive(otherPhone.library, await createArchive(library))

    await otherPhone.appendNewNotes()

    expect(otherPhone.readThoughts()).toEqual({ "Books/Walden.md": ["note-1", "note-2"] })
  })

  it("passes the file on to a new book of its title after it is deleted", async () => {
    await deleteBook(library, book.id)
    addBook({}, "note-3")

    await appendNewNotes()

    expect(readThoughts()).toEqual({ "Books/Walden.md": ["note-1", "note-3"] })
  })

  it("writes to a file that is picked for it instead", async () => {
    await pickFile(book, "Own.md")

    await appendNewNotes()

    expect(readThoughts()).toEqual({ "Books/Walden.md": ["note-1"], "Own.md": ["note-2"] })
  })

  it("does not recreate a missing file", async () => {
    await vault.deleteFile("Books/Walden.md")

    expect(await appendNewNotes()).toMatchObject([{ status: "failed", reason: "fileMissing" }])

    expect(readThoughts()).toEqual({})
  })

  it("shows a missing file in its setting", async () => {
    await vault.deleteFile("Books/Walden.md")

    await appendNewNotes()

    expect(listBookTargets(database)[0].directoryFile.lastError).toBe("fileMissing")
  })

  it("offers an appended note as new after a move to another book", () => {
    const otherBook = addBook({ title: "Emma" })

    moveNotes(database, listNoteIds(database, book.id), otherBook.id)

    expect(listNewNoteIds(database, otherBook.id)).toHaveLength(3)
  })

  it("does not offer an appended note as new after a move back", () => {
    const noteIds = listNoteIds(database, book.id)
    moveNotes(database, noteIds, addBook({ title: "Emma" }).id)

    moveNotes(database, noteIds, book.id)

    expect(listNewNoteIds(database, book.id)).toHaveLength(1)
  })
})

describe("two books", () => {
  beforeEach(() => {
    addBook({ title: "Walden" }, "note-1")
    addBook({ title: "Emma" }, "note-2")
  })

  it.each([
    ["createFailed", "createFile", new Error("ENOSPC")],
    ["writeFailed", "appendBytes", new Error("ENOSPC")],
    ["notDownloaded", "getFileInfo", new VaultDownloadError("offline")],
  ])("continue after the first fails with %s", async (reason, methodName, error) => {
    vi.spyOn(library.vault, methodName).mockRejectedValueOnce(error)

    expect(await appendNewNotes()).toMatchObject([{ reason }, { status: "appended" }])
  })

  it("complete their own files after a full disk cut both at the same byte", async () => {
    const { appendBytes } = library.vault
    const spy = vi.spyOn(library.vault, "appendBytes").mockImplementation((path, bytes) => {
      vault.failNextAppendAfter(6)
      return appendBytes(path, bytes)
    })
    await appendNewNotes()
    spy.mockRestore()

    await appendBooks(library, listNewNoteRequests(database).reverse())

    expect(vault.readText("Books/Emma.md")).toMatch(/^---\ntitle: "Emma"\n---\n\n## Emma\n/)
  })

  it("mark the directory if it cannot be listed", async () => {
    vault.areDirectoriesMoved = true

    await appendNewNotes()

    expect(getDirectory(database).isAccessLost).toBe(true)
  })

  it("share one listing of the directory", async () => {
    const listDirectory = vi.spyOn(library.vault, "listDirectory")

    await appendNewNotes()

    expect(listDirectory).toHaveBeenCalledOnce()
  })

  it("stop after the current book on an abort", async () => {
    const controller = new AbortController()
    const options = { signal: controller.signal, onBookStart: () => controller.abort() }

    await appendBooks(library, listNewNoteRequests(database), options)

    expect(readThoughts()).toEqual({ "Books/Walden.md": ["note-1"] })
  })

  it("go to a default file that replaces the directory", async () => {
    await pickFile(null, "Reading.md")

    await appendNewNotes()

    expect(vault.readText("Reading.md")).toBe(
      "\n## Walden\n\n### no page\n\nnote-1\n\n---\n\n## Emma\n\n### no page\n\nnote-2\n\n---\n"
    )
  })

  it("go to a directory that replaces the default file", async () => {
    await pickFile(null, "Reading.md")
    setDirectory(database, { displayName: "Books", bookmark: "Books" })

    await appendNewNotes()

    expect(readThoughts()["Books/Emma.md"]).toEqual(["note-2"])
  })

  it("read a shared file from its start only once", async () => {
    await vault.writeFile("Reading.md", "Old text\n")
    await pickFile(null, "Reading.md")
    const readBytes = vi.spyOn(library.vault, "readBytes")

    await appendNewNotes()

    expect(readBytes.mock.calls.filter(([, offset]) => offset === 0)).toHaveLength(1)
  })

  it("read a shared file again if another program changes it between them", async () => {
    await pickFile(null, "Reading.md")
    const onBookStart = index => index === 1 && vault.writeFile("Reading.md", "```\n")

    await appendBooks(library, listNewNoteRequests(database), { onBookStart })

    expect(vault.readText("Reading.md")).toMatch(/^```\n```\n\n## Emma/)
  })
})

import { createTestLibrary } from "@test/createTestLibrary"
import { insertBook, insertNote } from "@test/factories"
import { describe, expect, it } from "vitest"

import { useToastStore } from "@/lib/feedback/toast"

import { copyNotes, shareNotes } from "./exportActions"

async function createExport(notesByTitle) {
  const library = await createTestLibrary()
  const groups = Object.entries(notesByTitle).map(([title, notes]) => {
    const book = insertBook(library.database, { title, author: null })
    const noteIds = notes.map(note => insertNote(library.database, { bookId: book.id, ...note }).id)
    return { book, noteIds }
  })
  return { library, noteExport: { title: "work/life", groups } }
}

describe("an export of several books", () => {
  it("puts each book's notes under its heading, in page order", async () => {
    const { library, noteExport } = await createExport({
      Walden: [
        { page: 12, excerptText: "Pond" },
        { page: 5, excerptText: "Woods" },
      ],
      论语: [{ page: 1, thoughtText: "学" }],
    })

    await copyNotes(library, noteExport)

    expect(library.controls.sharing.clipboardText).toBe(
      "## Walden\n\n### p.5\n\n> Woods\n\n---\n\n### p.12\n\n> Pond\n\n---\n\n## 论语\n\n### p.1\n\n学\n\n---\n"
    )
  })

  it("has no heading for a book without text", async () => {
    const { library, noteExport } = await createExport({
      Walden: [{ excerptText: "Woods" }],
      Emma: [{ page: 3 }],
      Ulysses: [],
    })

    await copyNotes(library, noteExport)

    expect(library.controls.sharing.clipboardText.match(/^## .*/gm)).toEqual(["## Walden"])
  })

  it("counts the copied and the skipped notes of all books", async () => {
    const { library, noteExport } = await createExport({
      Walden: [{ excerptText: "Woods" }, {}],
      Emma: [{ excerptText: "Highbury" }, {}],
    })

    await copyNotes(library, noteExport)

    expect(useToastStore.getState().toast.message).toBe(
      "2 notes copied\n2 empty notes are left out"
    )
  })

  it("is shared as one file with a valid name", async () => {
    const { library, noteExport } = await createExport({
      Walden: [{ excerptText: "Woods" }],
      Emma: [{ excerptText: "Highbury" }],
    })

    await shareNotes(library, noteExport)

    expect(library.controls.sharing.sharedFiles).toMatchObject([{ name: "work life.md" }])
  })
})

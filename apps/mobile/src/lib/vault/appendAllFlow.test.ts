import { insertBook, insertNote } from "@test/factories"
import { beforeEach, describe, expect, it, vi } from "vitest"

import { useToastStore } from "@/lib/feedback/toast"

import { recreateMissingFiles, resolveAndRetry, runAppendAllFlow } from "./appendAllFlow"
import { closeAppendAllSheet, listFailures, useAppendAllStore } from "./appendAllStore"
import { chooseFile } from "./fileActions"
import { answerDialog, createDirectoryFixture } from "./test/directoryFixture"

let library, database, vault, addNote, readThoughts, books

async function createTwoBooks(options) {
  const fixture = await createDirectoryFixture(options)
  ;({ library, database, vault, addNote, readThoughts } = fixture)
  books = [fixture.addBook({}, "note-1"), fixture.addBook({ title: "Emma" }, "note-2")]
  closeAppendAllSheet()
}

const BOTH_FILES = { "Books/Walden.md": ["note-1"], "Books/Emma.md": ["note-2"] }
const getFailures = () => listFailures(useAppendAllStore.getState().results)
const runAndAnswer = (title, answer) =>
  Promise.all([runAppendAllFlow(library), answerDialog(title, answer)])

describe("without a directory", () => {
  beforeEach(() => createTwoBooks({ hasDirectory: false }))

  it("offers the picker and then appends", async () => {
    vault.enqueuePick("Books")

    await runAndAnswer("Choose a folder in your vault", "choose")

    expect(readThoughts()).toEqual(BOTH_FILES)
  })

  it.each([
    ["skip", ["note-1"]],
    [null, []],
  ])("after the answer %s writes %j to a book's own file", async (answer, expected) => {
    vault.enqueuePick("Own.md")
    await chooseFile(library, { book: books[0], file: null })

    await runAndAnswer("Choose a folder in your vault", answer)

    expect(readThoughts()).toEqual({ "Own.md": expected })
  })
})

describe("with a directory", () => {
  beforeEach(() => createTwoBooks())

  it("reports the counts of notes and files", async () => {
    addNote(books[0], "note-3")

    await runAppendAllFlow(library)

    expect(useToastStore.getState().toast.message).toBe("3 notes appended to 2 files")
  })

  it("reports the progress of each book", async () => {
    const titles = new Set()
    useAppendAllStore.setState({ progress: null })
    const unsubscribe = useAppendAllStore.subscribe(state => titles.add(state.progress?.bookTitle))

    await runAppendAllFlow(library).finally(unsubscribe)

    expect([...titles].filter(Boolean)).toEqual(["Walden", "Emma"])
  })

  it("creates no file for a book whose only text is an omitted draft", async () => {
    insertNote(database, { bookId: insertBook(database, { title: "Ada" }).id, thoughtDraft: "A" })

    await runAndAnswer("1 note has unsaved changes", "omit")

    expect(readThoughts()).toEqual(BOTH_FILES)
  })

  it("asks once for a lost directory and then appends every book", async () => {
    vault.areDirectoriesMoved = true
    vault.enqueuePick("Books")

    await runAndAnswer("Choose the folder again", "chooseDirectory")

    expect(readThoughts()).toEqual(BOTH_FILES)
  })

  it("writes no file while the database is full", async () => {
    vi.spyOn(database, "update").mockImplementation(() => {
      throw new Error("database or disk is full")
    })

    await runAppendAllFlow(library)

    expect(readThoughts()).toEqual({})
  })
})

describe("with two missing files", () => {
  beforeEach(async () => {
    await createTwoBooks()
    await runAppendAllFlow(library)
    for (const path of vault.listFileNames()) await vault.deleteFile(path)
    addNote(books[0], "note-3")
    addNote(books[1], "note-4")
    await runAppendAllFlow(library)
  })

  const resolveFirstFailure = answer =>
    Promise.all([
      resolveAndRetry(library, getFailures()[0]),
      answerDialog("The file is missing", answer),
    ])

  it("shows a result for each book", () => {
    expect(useAppendAllStore.getState()).toMatchObject({
      isSheetOpen: true,
      progress: null,
      results: [{ fileName: "Walden.md" }, { fileName: "Emma.md" }],
    })
  })

  it.each([
    ["createFile", { "Books/Walden.md": ["note-3"] }],
    ["chooseFile", { "Moved.md": ["note-3"] }],
    [null, {}],
  ])("after the answer %s for one book writes %j", async (answer, expected) => {
    vault.enqueuePick("Moved.md")

    await resolveFirstFailure(answer)

    expect(readThoughts()).toEqual(expected)
  })

  it("keeps the other failure after one is resolved", async () => {
    await resolveFirstFailure("createFile")

    expect(getFailures()).toMatchObject([{ fileName: "Emma.md" }])
  })

  it("creates both files on request", async () => {
    await recreateMissingFiles(library, getFailures())

    expect(readThoughts()).toEqual({ "Books/Walden.md": ["note-3"], "Books/Emma.md": ["note-4"] })
  })
})

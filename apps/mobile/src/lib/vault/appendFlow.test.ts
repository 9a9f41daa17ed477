import { createTestLibrary } from "@test/createTestLibrary"
import { insertBook, insertNote } from "@test/factories"
import { beforeEach, describe, expect, it } from "vitest"

import { recognitionJobs } from "@/lib/database/schema"
import { useToastStore } from "@/lib/feedback/toast"
import { getNote, listNoteIds } from "@/lib/notes/repository"

import { runAppendFlow } from "./appendFlow"
import { chooseFile } from "./fileActions"
import { answerDialog } from "./test/directoryFixture"

let library
let book

beforeEach(async () => {
  library = await createTestLibrary()
  book = insertBook(library.database)
  addNote({ id: "new", thoughtText: "New thought" })
  library.controls.vault.enqueuePick("Reading.md")
  await chooseFile(library, { book: null, file: null })
})

const addNote = values => insertNote(library.database, { bookId: book.id, ...values })
const appendAllNotes = () => runAppendFlow(library, book, listNoteIds(library.database, book.id))
const readThoughts = () => library.controls.vault.readText("Reading.md").match(/\w+ thought/g) ?? []

async function appendAndAnswer(expectedTitle, answer) {
  const flow = appendAllNotes()
  await answerDialog(expectedTitle, answer)
  await flow
}

it("reports the counts of appended and skipped notes", async () => {
  addNote({})

  await appendAllNotes()

  expect(useToastStore.getState().toast.message).toBe(
    "1 note appended to Reading.md\n1 empty note is left out"
  )
})

it.each([
  ["new", ["New thought"]],
  ["all", ["New thought", "Old thought"]],
  [null, []],
])("after the answer %s about a repeated note writes %j", async (answer, expected) => {
  addNote({ thoughtText: "Old thought", lastExportedAt: "2020-01-01T00:00:00.000Z" })

  await appendAndAnswer("1 note was appended before", answer)

  expect(readThoughts()).toEqual(expected)
})

it.each([
  ["confirm", ["New thought", "Own thought"]],
  [null, []],
])("after the answer %s about two versions writes %j", async (answer, expected) => {
  addNote({ thoughtText: "Own thought", thoughtConflictingTexts: ["Other thought"] })

  await appendAndAnswer("1 note has two versions of its text", answer)

  expect(readThoughts()).toEqual(expected)
})

it.each([
  ["confirm", ["New thought"]],
  [null, []],
])("after the answer %s about an unfinished job writes %j", async (answer, expected) => {
  library.database
    .insert(recognitionJobs)
    .values({ id: "job", noteId: "new", kind: "excerpt", status: "queued", nextRunAt: "" })
    .run()

  await appendAndAnswer("1 note is still being recognized", answer)

  expect(readThoughts()).toEqual(expected)
})

describe("with unsaved text", () => {
  beforeEach(() => {
    addNote({ id: "edited", thoughtText: "Saved thought", thoughtDraft: "Typed thought" })
  })

  it.each([
    ["save", ["New thought", "Typed thought"]],
    ["omit", ["New thought", "Saved thought"]],
    [null, []],
  ])("the answer %s writes %j", async (answer, expected) => {
    await appendAndAnswer("1 note has unsaved changes", answer)

    expect(readThoughts()).toEqual(expected)
  })

  it("the answer omit keeps the draft", async () => {
    await appendAndAnswer("1 note has unsaved changes", "omit")

    expect(getNote(library.database, "edited").thoughtDraft).toBe("Typed thought")
  })
})

describe("after an interrupted append and an edit of the file", () => {
  beforeEach(async () => {
    library.controls.vault.failNextAppendAfter(5)
    await appendAndAnswer("The last write didn't finish", null)
    await library.controls.vault.writeFile("Reading.md", "Edited\n")
  })

  it.each([
    ["complete", []],
    ["absent", ["New thought"]],
  ])("the answer %s writes %j and marks the note", async (answer, expected) => {
    await appendAndAnswer("An earlier append was interrupted", answer)

    expect(readThoughts()).toEqual(expected)
    expect(getNote(library.database, "new").lastExportedAt).not.toBeNull()
  })
})

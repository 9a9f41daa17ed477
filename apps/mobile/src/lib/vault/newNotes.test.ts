import { createTestLibrary } from "@test/createTestLibrary"
import { insertBook, insertNote } from "@test/factories"
import { sql } from "drizzle-orm"
import { expect, it } from "vitest"

import { IS_APPENDABLE_NOTE, notes, recognitionJobs } from "@/lib/database/schema"
import { hasNoteText } from "@/lib/markdown/formatNoteMarkdown"

import { countLibraryNewNotes, countNewNotes, listNewNoteIds } from "./newNotes"

async function listNewIdsForNote({ jobStatus = "done", ...values }) {
  const { database } = await createTestLibrary()
  const book = insertBook(database)
  insertNote(database, { id: "note", bookId: book.id, excerptText: "The woods.", ...values })
  database
    .insert(recognitionJobs)
    .values({ id: "job", noteId: "note", kind: "thought", status: jobStatus, nextRunAt: "" })
    .run()
  return listNewNoteIds(database, book.id)
}

it.each([
  ["an excerpt", {}],
  ["only a Korean thought", { excerptText: "", thoughtText: "생각" }],
  ["only unsaved text", { excerptText: "", thoughtDraft: "Typed" }],
  ["a failed block that has text", { thoughtStatus: "failed", thoughtText: "Typed" }],
  ["a pending block without a job", { thoughtStatus: "pending" }],
])("includes a note with %s", async (_name, values) => {
  expect(await listNewIdsForNote(values)).toEqual(["note"])
})

it.each([
  ["only white space", { excerptText: " \n\u3000" }],
  ["lastExportedAt", { lastExportedAt: "2020-01-01T00:00:00.000Z" }],
  ["a queued job", { jobStatus: "queued" }],
  ["a running job", { jobStatus: "running" }],
  ["an empty thought that failed", { thoughtStatus: "failed" }],
  ["an empty excerpt that failed", { excerptStatus: "failed", excerptText: "", thoughtText: "A" }],
])("excludes a note with %s", async (_name, values) => {
  expect(await listNewIdsForNote(values)).toEqual([])
})

it("counts the new notes of a book and of the library", async () => {
  const { database } = await createTestLibrary()
  const [first, second, third] = [1, 2, 3].map(() => insertBook(database).id)
  for (const bookId of [first, first, second]) insertNote(database, { bookId, thoughtText: "New" })
  insertNote(database, { bookId: third })

  expect(countNewNotes(database, first)).toBe(2)
  expect(countLibraryNewNotes(database)).toEqual({ noteCount: 3, bookCount: 2 })
})

it("finds text in the same characters as an export does", async () => {
  const { database } = await createTestLibrary()
  const characters = Array.from({ length: 0xffff }, (_, index) =>
    String.fromCharCode(index + 1)
  ).filter(character => !/\p{Cs}/u.test(character))

  const blankIndexes = database.values(sql`
    select key from (
      select key, value as excerpt_text, '' as thought_text, null as last_exported_at,
        null as excerpt_draft, null as thought_draft, 'done' as excerpt_status, 'done' as thought_status
      from json_each(${JSON.stringify(characters)})
    ) where not (${IS_APPENDABLE_NOTE})
  `)

  expect(blankIndexes.map(([index]) => characters[index])).toEqual(
    characters.filter(excerptText => !hasNoteText({ excerptText, thoughtText: "" }))
  )
})

it("has a condition that matches the migrated partial index", async () => {
  const { database } = await createTestLibrary()

  const plan = database.values(
    sql`explain query plan select ${notes.bookId} from ${notes} where ${IS_APPENDABLE_NOTE}`
  )

  expect(plan.join()).toContain("notes_appendable_index")
})

import { createTestLibrary } from "@test/createTestLibrary"
import { insertBook, insertNote } from "@test/factories"
import { expect, it } from "vitest"

import { recognitionJobs } from "@/lib/database/schema"

import { listNewNoteIds } from "./newNotes"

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

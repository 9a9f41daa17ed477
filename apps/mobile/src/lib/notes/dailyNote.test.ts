import { createTestLibrary } from "@test/createTestLibrary"
import { insertBook, insertNote } from "@test/factories"
import { expect, it } from "vitest"

import { getDailyNote, getLocalDate, saveDailyNote } from "./dailyNote"
import { deleteNotes } from "./repository"

const DATE = "2027-01-10"

async function createLibrary(notes = [{ id: "b" }, { id: "c" }, { id: "d" }]) {
  const library = await createTestLibrary()
  insertBook(library.database, { id: "book" })
  for (const note of notes) {
    insertNote(library.database, { bookId: "book", excerptText: "Simplify.", ...note })
  }
  return library
}

function showDailyNote({ database }, localDate) {
  const { id } = getDailyNote(database, localDate)
  saveDailyNote(database, localDate, id)
  return id
}

it("shows every note before it repeats one", async () => {
  const library = await createLibrary()
  const dates = ["2027-01-10", "2027-01-11", "2027-01-20", "2027-01-21"]

  expect(dates.map(date => showDailyNote(library, date))).toEqual(["b", "c", "d", "b"])
})

it("keeps the day's note when a restore adds older notes", async () => {
  const library = await createLibrary()
  const expectedId = showDailyNote(library, DATE)

  insertNote(library.database, { id: "a", bookId: "book", excerptText: "Restored." })

  expect(showDailyNote(library, DATE)).toBe(expectedId)
})

it("replaces the day's note when it is deleted", async () => {
  const library = await createLibrary()

  await deleteNotes(library, [showDailyNote(library, DATE)])

  expect(showDailyNote(library, DATE)).toBe("c")
})

it("skips a note with only a thought", async () => {
  const { database } = await createLibrary([{ excerptText: " \n", thoughtText: "Private." }])

  expect(getDailyNote(database, DATE)).toBeNull()
})

it("skips a note of the same local day", async () => {
  const { database } = await createLibrary([{ createdAt: new Date(2027, 0, 10).toISOString() }])

  expect(getDailyNote(database, DATE)).toBeNull()
})

it("changes the date at local midnight", () => {
  const times = [new Date(2027, 0, 9, 23, 59), new Date(2027, 0, 10, 0, 0)]

  expect(times.map(getLocalDate)).toEqual(["2027-01-09", "2027-01-10"])
})

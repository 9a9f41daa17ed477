import { createDatabaseStandIn } from "@margent/stand-ins/database"
import { createTestLibrary } from "@test/createTestLibrary"
import { readFixture } from "@test/fixtures/readFixture"
import initSqlJs from "sql.js"
import { beforeEach, expect, it } from "vitest"

import { notes } from "@/lib/database/schema"

import { rebuildSearchText } from "./rebuildSearchText"
import { getSearchText } from "./searchText"

let database

beforeEach(async () => {
  const bytes = readFixture("version2/margent.db")
  database = createDatabaseStandIn(await initSqlJs(), { bytes }).database
  await createTestLibrary({ database })
})

const listNotes = () => database.select().from(notes).all()
const clearSearchText = () => database.update(notes).set({ searchText: "" }).run()

it("recomputes the search text of a migrated database, and changes nothing else", async () => {
  clearSearchText()
  const expected = listNotes().map(note => ({ ...note, searchText: getSearchText(note) }))

  await rebuildSearchText(database)

  expect(listNotes()).toEqual(expected)
})

it("runs once", async () => {
  await rebuildSearchText(database)
  clearSearchText()

  await rebuildSearchText(database)

  expect(listNotes()[0].searchText).toBe("")
})

// Every release must pass these tests. Never regenerate their fixtures.
import { createDatabaseStandIn } from "@margent/stand-ins/database"
import { createTestLibrary } from "@test/createTestLibrary"
import { readFixture } from "@test/fixtures/readFixture"
import rowsByTable from "@test/fixtures/version1/rows.json"
import { sql } from "drizzle-orm"
import initSqlJs from "sql.js"
import { expect, it } from "vitest"

import { listSearchableBooks, searchNotes } from "@/lib/search/repository"

import * as schema from "./schema"

const standIn = createDatabaseStandIn(await initSqlJs(), {
  bytes: readFixture("version1/margent.db"),
})
const { database } = await createTestLibrary({ database: standIn.database })

it.each(Object.entries(rowsByTable))("reads the %s of a version 1 database", (name, expected) => {
  const table = schema[name]

  expect(database.select().from(table).orderBy(table.id).all()).toMatchObject(expected)
})

it("migrates a version 1 database to the schema of a new one", async () => {
  const query = sql`SELECT sql FROM sqlite_schema ORDER BY name`
  const newLibrary = await createTestLibrary()

  expect(database.values(query)).toEqual(newLibrary.database.values(query))
})

it("finds a note of a version 1 database", () => {
  const matches = searchNotes(database, listSearchableBooks(database), { terms: ["路"], tags: [] })

  expect(matches).toMatchObject([{ noteIds: ["note-2"] }])
})

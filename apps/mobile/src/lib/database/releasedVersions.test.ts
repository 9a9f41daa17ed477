// Every release must pass these tests. Never regenerate their fixtures.
import { createDatabaseStandIn } from "@margent/stand-ins/database"
import { createTestLibrary } from "@test/createTestLibrary"
import { readFixture } from "@test/fixtures/readFixture"
import version1Rows from "@test/fixtures/version1/rows.json"
import version2Rows from "@test/fixtures/version2/rows.json"
import version3Rows from "@test/fixtures/version3/rows.json"
import version4Rows from "@test/fixtures/version4/rows.json"
import { sql } from "drizzle-orm"
import initSqlJs from "sql.js"
import { describe, expect, it } from "vitest"

import { listSearchableBooks, searchNotes } from "@/lib/search/repository"

import * as schema from "./schema"

describe.each([
  { version: 1, rowsByTable: version1Rows, term: "路", noteId: "note-2" },
  { version: 2, rowsByTable: version2Rows, term: "不亦", noteId: "detected" },
  { version: 3, rowsByTable: version3Rows, term: "不亦", noteId: "detected" },
  { version: 4, rowsByTable: version4Rows, term: "不亦", noteId: "detected" },
])("a version $version database", async ({ version, rowsByTable, term, noteId }) => {
  const standIn = createDatabaseStandIn(await initSqlJs(), {
    bytes: readFixture(`version${version}/margent.db`),
  })
  const { database } = await createTestLibrary({ database: standIn.database })

  it.each(Object.entries(rowsByTable))("keeps its %s", (name, rows) => {
    const table = schema[name]
    // The search text is recomputed, and the record of an open picker is now a file.
    const expected = rows.map(
      ({ searchText, pendingCaptureBookId, ...storedColumns }) => storedColumns
    )

    expect(database.select().from(table).orderBy(table.id).all()).toMatchObject(expected)
  })

  it("gets the schema of a new one", async () => {
    const query = sql`SELECT sql FROM sqlite_schema ORDER BY name`
    const newLibrary = await createTestLibrary()

    expect(database.values(query)).toEqual(newLibrary.database.values(query))
  })

  it("is searchable", () => {
    const query = { terms: [term], tags: [] }

    expect(searchNotes(database, listSearchableBooks(database), query)).toMatchObject([
      { noteIds: [noteId] },
    ])
  })
})

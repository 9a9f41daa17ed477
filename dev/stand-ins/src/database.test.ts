import { sql } from "drizzle-orm"
import initSqlJs from "sql.js"
import { expect, it } from "vitest"

import { createDatabaseStandIn } from "./database"

const sqlModule = await initSqlJs()

it("keeps foreign keys enabled after an export", () => {
  const { database, exportBytes } = createDatabaseStandIn(sqlModule)
  database.run(sql`PRAGMA foreign_keys = ON`)

  exportBytes()

  expect(database.values(sql`PRAGMA foreign_keys`)).toEqual([[1]])
})

it("opens an exported file with its rows", () => {
  const source = createDatabaseStandIn(sqlModule)
  source.database.run(sql`CREATE TABLE titles AS SELECT 'Walden' AS title`)

  const { database } = createDatabaseStandIn(sqlModule, { bytes: source.exportBytes() })

  expect(database.values(sql`SELECT title FROM titles`)).toEqual([["Walden"]])
})

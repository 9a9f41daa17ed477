import { createDatabaseStandIn } from "@margent/stand-ins/database"
import { sql } from "drizzle-orm"
import initSqlJs from "sql.js"
import { expect, it } from "vitest"

import { DatabaseVersionError, migrateDatabase } from "./migrate"

const sqlModule = await initSqlJs()

const createScript = (...statements) => statements.join("--> statement-breakpoint\n")
const FIRST_MIGRATION = createScript(
  "CREATE TABLE parents (id integer PRIMARY KEY)",
  "CREATE TABLE children (parent_id integer REFERENCES parents(id) ON DELETE cascade)",
  "INSERT INTO parents VALUES (1)",
  "INSERT INTO children VALUES (1)"
)

function createMigratedDatabase() {
  const standIn = createDatabaseStandIn(sqlModule)
  migrateDatabase(standIn.database, [FIRST_MIGRATION])
  return standIn
}

const listChildren = database => database.values(sql`SELECT parent_id FROM children`)

it("applies each migration once", () => {
  const { database } = createMigratedDatabase()

  migrateDatabase(database, [FIRST_MIGRATION])

  expect(listChildren(database)).toEqual([[1]])
})

it("enforces foreign keys afterwards", () => {
  const { database } = createMigratedDatabase()

  database.run(sql`DELETE FROM parents`)

  expect(listChildren(database)).toEqual([])
})

it("keeps child rows when a migration rebuilds their parent table", () => {
  const { database } = createMigratedDatabase()
  const rebuild = createScript(
    "CREATE TABLE new_parents (id integer PRIMARY KEY)",
    "INSERT INTO new_parents SELECT id FROM parents",
    "DROP TABLE parents",
    "ALTER TABLE new_parents RENAME TO parents"
  )

  migrateDatabase(database, [FIRST_MIGRATION, rebuild])

  expect(listChildren(database)).toEqual([[1]])
})

it("leaves the file unchanged when a later migration fails", () => {
  const { database, exportBytes } = createMigratedDatabase()
  const expectedBytes = exportBytes()

  expect(() =>
    migrateDatabase(database, [FIRST_MIGRATION, "DELETE FROM children", "NOT SQL"])
  ).toThrow()

  expect(exportBytes()).toEqual(expectedBytes)
})

it("refuses a database that is newer than the app", () => {
  const { database } = createMigratedDatabase()

  expect(() => migrateDatabase(database, [])).toThrow(DatabaseVersionError)
})

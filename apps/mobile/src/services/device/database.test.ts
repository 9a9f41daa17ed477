import { insertBook, insertNote } from "@test/factories"
import { sql } from "drizzle-orm"
import { beforeEach, expect, it, vi } from "vitest"

import { migrateDatabase } from "@/lib/database/migrate"
import { books } from "@/lib/database/schema"

import { openDeviceDatabase } from "./database"
import { openStatements } from "./test/expoSqlite"

vi.mock("expo-sqlite", () => import("./test/expoSqlite"))

let database

beforeEach(() => {
  database = openDeviceDatabase()
  migrateDatabase(database)
})

it("returns the first row of a raw query by column name", () => {
  expect(database.get(sql`SELECT 1 AS page UNION SELECT 2`)).toEqual({ page: 1 })
})

it("finalizes every statement", () => {
  insertBook(database)
  database.get(sql`SELECT title FROM books`)
  database.delete(books).run()

  expect(openStatements.size).toBe(0)
})

it("finalizes a statement that fails", () => {
  expect(() => insertNote(database, { bookId: "missing" })).toThrow("FOREIGN KEY")
  expect(openStatements.size).toBe(0)
})

it("rolls back a transaction that fails", () => {
  const writeRows = transaction => {
    insertBook(transaction)
    insertNote(transaction, { bookId: "missing" })
  }

  expect(() => database.transaction(writeRows)).toThrow("FOREIGN KEY")
  expect(database.select().from(books).all()).toEqual([])
})

it("executes a prepared query more than once", () => {
  const query = database.select().from(books).prepare()
  query.all()
  insertBook(database)

  expect(query.all()).toHaveLength(1)
})

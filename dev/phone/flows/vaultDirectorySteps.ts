import { mkdirSync, readdirSync, readFileSync, writeFileSync } from "node:fs"
import { join } from "node:path"

import initSqlJs from "sql.js"

import type { AppDriver } from "../src/appDriver"
import type { Phone } from "../src/phone"

const TIMESTAMP = "2020-01-01T00:00:00.000Z"

/** Gives the book with index N the thought "note-N". The app must not be running. */
async function insertBooks(phone: Phone, titles: string[]): Promise<void> {
  const path = join(phone.documentDirectory, "SQLite", "margent.db")
  const database = new (await initSqlJs()).Database(readFileSync(path))
  for (const [index, title] of titles.entries()) {
    const id = String(index).padStart(3, "0")
    database.run(
      `insert into books (id, title, cover_kind, preset_cover_id, created_at, updated_at)
       values (?, ?, 'preset', 1, ?, ?)`,
      [id, title, TIMESTAMP, TIMESTAMP]
    )
    database.run(
      `insert into notes (id, book_id, thought_text, created_at, updated_at) values (?, ?, ?, ?, ?)`,
      [id, id, `读书 note-${index}`, TIMESTAMP, TIMESTAMP]
    )
  }
  writeFileSync(path, database.export())
  database.close()
}

/** Launches a library with one new note for each title, and returns an empty directory's path. */
export async function launchWithBooks(
  app: AppDriver,
  phone: Phone,
  titles: string[]
): Promise<string> {
  await app.launch()
  app.kill()
  await insertBooks(phone, titles)
  await app.launch()
  const directoryPath = join(phone.externalDirectory, "Vault", "Books 书")
  mkdirSync(directoryPath, { recursive: true })
  return directoryPath
}

export async function appendAllToDirectory(
  app: AppDriver,
  phone: Phone,
  directoryPath: string
): Promise<void> {
  phone.pickerResults.push([directoryPath])
  await app.tap("Append all")
  await app.tap("Choose folder")
}

/** Returns the text of each file by its composed name. */
export function readDirectoryTexts(directoryPath: string): Record<string, string> {
  return Object.fromEntries(
    readdirSync(directoryPath).map(name => [
      name.normalize(),
      readFileSync(join(directoryPath, name), "utf8"),
    ])
  )
}

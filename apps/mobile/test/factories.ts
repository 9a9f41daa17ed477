import {
  createBookValues,
  createNoteImageValues,
  createNoteValues,
} from "@margent/stand-ins/test/rowValues"

import { books, noteImages, notes } from "@/lib/database/schema"
import { getSearchText } from "@/lib/search/searchText"

function insertRow(database, table, values) {
  return database.insert(table).values(values).returning().all()[0]
}

export function insertBook(database, values = {}) {
  return insertRow(database, books, createBookValues(values))
}

export function insertNote(database, values) {
  return insertRow(
    database,
    notes,
    createNoteValues({ searchText: getSearchText(values), ...values })
  )
}

/** Inserts the row only. `storeTestFile` creates the file. */
export function insertNoteImage(database, values) {
  return insertRow(database, noteImages, createNoteImageValues(values))
}

export async function storeTestFile(files, path, bytes = new TextEncoder().encode(path)) {
  const writer = await files.createTemporaryFile("test-file")
  await writer.writeBytes(bytes)
  const uri = await writer.close()
  await files.storeFile(uri, path)
  await files.deleteTemporaryFile(uri)
}

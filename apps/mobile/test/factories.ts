import { books, noteImages, notes } from "@/lib/database/schema"
import { getSearchText } from "@/lib/search/searchText"

let rowCount = 0

/** Each row gets a later timestamp than the previous one, and an earlier one than any write. */
function createRowDefaults(prefix) {
  rowCount += 1
  const timestamp = new Date(Date.UTC(2020, 0, 1, 0, 0, rowCount)).toISOString()
  return { id: `${prefix}-${rowCount}`, createdAt: timestamp, updatedAt: timestamp }
}

export function insertBook(database, values = {}) {
  const defaults = {
    ...createRowDefaults("book"),
    title: "Walden",
    coverKind: "preset",
    presetCoverId: 3,
  }
  return database
    .insert(books)
    .values({ ...defaults, ...values })
    .returning()
    .all()[0]
}

export function insertNote(database, values) {
  const defaults = {
    ...createRowDefaults("note"),
    excerptStatus: "done",
    thoughtStatus: "done",
    searchText: getSearchText(values),
  }
  return database
    .insert(notes)
    .values({ ...defaults, ...values })
    .returning()
    .all()[0]
}

/** Inserts the row only. `storeTestFile` creates the file. */
export function insertNoteImage(database, values) {
  const { id } = createRowDefaults("image")
  const defaults = { id, localUri: `photos/${id}.jpg`, width: 1500, height: 2000, order: 0 }
  return database
    .insert(noteImages)
    .values({ ...defaults, ...values })
    .returning()
    .all()[0]
}

export async function storeTestFile(files, path, bytes = new TextEncoder().encode(path)) {
  const writer = await files.createTemporaryFile("test-file")
  await writer.writeBytes(bytes)
  const uri = await writer.close()
  await files.storeFile(uri, path)
  await files.deleteTemporaryFile(uri)
}

import { createTestLibrary } from "@test/createTestLibrary"
import { insertBook, insertNote, insertNoteImage, storeTestFile } from "@test/factories"
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate"

import { books, noteImages, notes } from "@/lib/database/schema"

import { createBackup } from "../createBackup"
import { restoreBackup } from "../restoreBackup"

export const PHOTO_PATH = "photos/page.jpg"
export const PHOTO_BYTES = strToU8("bytes of a page photo")
export const EARLIER = "2021-01-01T00:00:00.000Z"
export const LATER = "2022-01-01T00:00:00.000Z"

/** Returns a library with the book "book", its note "note" and the note's photo "image". */
export async function createSmallLibrary({ book = {}, note = {}, photo = PHOTO_BYTES } = {}) {
  const library = await createTestLibrary()
  const { database, files } = library
  const timestamps = { createdAt: EARLIER, updatedAt: EARLIER }
  insertBook(database, { id: "book", ...timestamps, ...book })
  const { id } = insertNote(database, {
    id: "note",
    bookId: "book",
    page: 5,
    excerptText: "Simplify.",
    ...timestamps,
    ...note,
  })
  insertNoteImage(database, { id: "image", noteId: id, localUri: PHOTO_PATH })
  await storeTestFile(files, PHOTO_PATH, photo)
  return library
}

export async function createArchive(library) {
  const { uri } = await createBackup(library)
  const { bytes } = library.controls.files.readFile(uri)
  await library.files.deleteTemporaryFile(uri)
  return bytes
}

export async function restoreArchive(library, bytes, options = {}) {
  const uri = library.controls.files.addTemporaryFile({ name: "backup.zip", bytes })
  try {
    return await restoreBackup(library, uri, options)
  } finally {
    await library.files.deleteTemporaryFile(uri)
  }
}

export function editJsonEntry(archive, name, edit) {
  const entries = unzipSync(archive)
  const json = JSON.parse(strFromU8(entries[name]))
  edit(json)
  return zipSync({ ...entries, [name]: strToU8(JSON.stringify(json)) })
}

/** Returns every row and the name of every file. */
export function readState({ database, controls }) {
  const readRows = table => database.select().from(table).orderBy(table.id).all()
  return {
    books: readRows(books),
    notes: readRows(notes),
    images: readRows(noteImages),
    paths: controls.files.listPaths(),
    temporaryUris: controls.files.listTemporaryUris(),
  }
}

/** Returns the rows with each path replaced by its file's bytes. */
export function readContent(library) {
  const { files, controls } = library
  const readBytes = path => path && controls.files.readFile(files.getUri(path)).bytes
  const state = readState(library)
  return {
    books: state.books.map(book => ({ ...book, customCoverUri: readBytes(book.customCoverUri) })),
    notes: state.notes,
    images: state.images.map(image => ({
      ...image,
      localUri: readBytes(image.localUri),
      maskUri: readBytes(image.maskUri),
    })),
    fileCount: state.paths.length + state.temporaryUris.length,
  }
}

import { getBook, saveBook } from "@/lib/books/repository"
import { noteImages } from "@/lib/database/schema"
import { deleteUnreferencedFiles } from "@/lib/files/orphanedFiles"
import { storeImage } from "@/lib/files/storedFiles"
import { writeTemporaryFile } from "@/lib/files/temporaryFiles"
import type { Language } from "@/lib/i18n/i18n"
import type { Library } from "@/lib/library/library"
import { createRecognition } from "@/lib/notes/recognitions"
import { createNote, deleteNotes, getNote, updateNote } from "@/lib/notes/repository"
import type { Database } from "@/services/services"

import { listSampleNoteIds, SAMPLE_BOOK_IDS, SAMPLE_NOTE_IDS } from "./sampleIds"
// From `npm run generate -w dev/samples`. The photos are base64 and not image assets, which Android
// compiles into resources that have no file to copy.
import SAMPLE_PAGES from "./samplePages.json"

/** Both texts are in the public domain. */
const SAMPLE_BOOKS = {
  en: { title: "Walden", author: "Henry David Thoreau", presetCoverId: 3, tags: ["simplicity"] },
  zh: { title: "匆匆", author: "朱自清", presetCoverId: 1, tags: ["时间"] },
}

/** Returns the path of the stored photo. */
async function storePhoto(library: Library, jpegBase64: string): Promise<string> {
  const bytes = Uint8Array.from(atob(jpegBase64), character => character.charCodeAt(0))
  const uri = await writeTemporaryFile(library.files, "sample.jpg", writer =>
    writer.writeBytes(bytes)
  )
  return storeImage(library, "photos", uri).finally(() => library.files.deleteTemporaryFile(uri))
}

function insertNote(database: Database, language: Language, localUri: string): void {
  const id = SAMPLE_NOTE_IDS[language]
  const { page, excerptText, excerptBoxes, thoughtText, thoughtBox, width, height } =
    SAMPLE_PAGES[language]
  createNote(database, {
    id,
    bookId: SAMPLE_BOOK_IDS[language],
    page,
    pageSource: "photo",
    tags: SAMPLE_BOOKS[language].tags,
    excerptText,
    excerptStatus: "done",
    thoughtText,
    thoughtStatus: "done",
  })
  const [image] = database
    .insert(noteImages)
    .values({
      id: `${id}-photo`,
      noteId: id,
      order: 0,
      localUri,
      width,
      height,
      detectedBoxes: excerptBoxes,
    })
    .returning()
    .all()
  // With the remark's position, the editor opens on both the passage and the remark.
  const range = { start: 0, end: thoughtText.length }
  const words = [{ ...range, ...thoughtBox, isLowConfidence: false, alternatives: [] }]
  const recognition = createRecognition({ text: thoughtText, words }, image)
  updateNote(database, id, { thoughtRecognitions: [recognition] })
}

/** Adds a finished note with its photo and its book, unless it exists. Returns its id. */
export async function addSampleNote(library: Library, language: Language): Promise<string> {
  const { database } = library
  const bookId = SAMPLE_BOOK_IDS[language]
  const noteId = SAMPLE_NOTE_IDS[language]
  const photoPath = await storePhoto(library, SAMPLE_PAGES[language].jpegBase64)
  try {
    const { title, author, presetCoverId } = SAMPLE_BOOKS[language]
    const cover = { kind: "preset", presetCoverId } as const
    if (!getBook(database, bookId))
      await saveBook(library, bookId, { title, author, cover, externalId: null })
    database.transaction(transaction => {
      if (!getNote(transaction, noteId)) insertNote(transaction, language, photoPath)
    })
  } finally {
    await deleteUnreferencedFiles(library, [photoPath])
  }
  return noteId
}

export function removeSampleNote(library: Library): Promise<void> {
  return deleteNotes(library, listSampleNoteIds(library.database))
}

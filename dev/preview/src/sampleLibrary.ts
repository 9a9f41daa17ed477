import { eq } from "drizzle-orm"

import { getBook, saveBook } from "@/lib/books/repository"
import { noteImages, notes as notesTable } from "@/lib/database/schema"
import { storeImage } from "@/lib/files/storedFiles"
import { type Library, openLibrary } from "@/lib/library/library"
import { createNote, type NoteChanges } from "@/lib/notes/repository"
import type { Services } from "@/services/services"

import manifest from "../../samples/pages/manifest.json"
import { getMarkedBoxes } from "../../samples/src/boxes"
import { readSamplePhoto, SAMPLE_PHOTOS } from "./pickers/samplePhotos"
import { SAMPLE_BOOKS } from "./sampleBooks"

/** The shelf offers only notes of earlier days for rereading. */
const NOTE_AGE_MS = 7 * 24 * 3_600_000

function addNote({ database, createId }: Library, bookId: string, values: NoteChanges): string {
  const id = createId()
  createNote(database, { id, bookId, excerptStatus: "done", thoughtStatus: "done", ...values })
  const createdAt = new Date(Date.now() - NOTE_AGE_MS).toISOString()
  database.update(notesTable).set({ createdAt }).where(eq(notesTable.id, id)).run()
  return id
}

async function addPhotoNote(library: Library, bookId: string, pageName: string): Promise<void> {
  const pageIndex = manifest.findIndex(page => page.name === pageName)
  const page = manifest[pageIndex]
  const { name, bytes } = await readSamplePhoto(SAMPLE_PHOTOS[pageIndex])
  const writer = await library.files.createTemporaryFile(name)
  await writer.writeBytes(bytes)
  const localUri = await storeImage(library, "photos", await writer.close())
  const noteId = addNote(library, bookId, {
    page: page.pageNumber,
    excerptText: page.markedText,
    thoughtText: page.handwritingText,
  })
  const { width, height } = page
  const image = {
    noteId,
    localUri,
    width,
    height,
    order: 0,
    detectedBoxes: getMarkedBoxes(page.marks),
  }
  library.database
    .insert(noteImages)
    .values({ id: library.createId(), ...image })
    .run()
}

/** Adds the sample books that the library lacks. The app shows them after a restart. */
export async function loadSampleLibrary(services: Services): Promise<void> {
  const library = openLibrary(services)
  for (const [index, book] of SAMPLE_BOOKS.entries()) {
    const bookId = `sample-${index + 1}`
    if (getBook(library.database, bookId)) continue

    const { title, author, presetCoverId, notes, pageNames = [] } = book
    await saveBook(library, bookId, {
      title,
      author,
      externalId: null,
      cover: { kind: "preset", presetCoverId },
    })
    for (const note of notes) addNote(library, bookId, note)
    for (const pageName of pageNames) await addPhotoNote(library, bookId, pageName)
  }
}

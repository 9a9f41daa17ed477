import { and, eq, inArray, notExists } from "drizzle-orm"

import { books, notes } from "@/lib/database/schema"
import { listUnsavedPhotos } from "@/lib/files/unsavedPhotos"
import type { Library } from "@/lib/library/library"

import { SAMPLE_BOOK_IDS } from "./sampleIds"

/** Deletes each sample book that the reader has not edited, and that has no note or unsaved photo. */
export async function deleteUnusedSampleBooks({ database, files }: Library): Promise<void> {
  const photos = await listUnsavedPhotos(files)
  const bookIds = Object.values(SAMPLE_BOOK_IDS).filter(
    id => !photos.some(photo => photo.bookId === id)
  )
  const bookNotes = database.select().from(notes).where(eq(notes.bookId, books.id))
  database
    .delete(books)
    .where(and(inArray(books.id, bookIds), eq(books.editIds, {}), notExists(bookNotes)))
    .run()
}

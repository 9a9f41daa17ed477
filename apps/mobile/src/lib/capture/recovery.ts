import { getBook } from "@/lib/books/repository"
import type { Book } from "@/lib/database/schema"
import { deleteTemporaryFiles } from "@/lib/files/temporaryFiles"
import {
  deleteUnsavedPhotos,
  listUnsavedPhotos,
  type UnsavedPhoto,
} from "@/lib/files/unsavedPhotos"
import type { Library } from "@/lib/library/library"
import { getNote } from "@/lib/notes/repository"
import { getSettings, updateSettings } from "@/lib/settings/repository"
import type { Database } from "@/services/services"

export interface PickerResult {
  bookId: string
  pickerUris: string[]
}

export interface InterruptedCapture {
  book: Book
  photos: UnsavedPhoto[]
}

/** Records `bookId` while `openPicker` runs, because Android can kill the app during a picker. */
export async function trackPendingCapture(
  database: Database,
  bookId: string,
  openPicker: () => Promise<string[]>
): Promise<PickerResult> {
  updateSettings(database, { pendingCaptureBookId: bookId })
  try {
    return { bookId, pickerUris: await openPicker() }
  } finally {
    updateSettings(database, { pendingCaptureBookId: null })
  }
}

/** Returns, once, the page photos of a picker during which the app was killed. */
export async function recoverPickerResult({
  database,
  files,
  photos,
}: Library): Promise<PickerResult | null> {
  const bookId = getSettings(database).pendingCaptureBookId
  if (bookId !== null) updateSettings(database, { pendingCaptureBookId: null })

  const pickerUris = await photos.getPendingPhotos()
  if (pickerUris.length === 0) return null
  if (bookId !== null && getBook(database, bookId)) return { bookId, pickerUris }

  await deleteTemporaryFiles(files, pickerUris)
  return null
}

/**
 * Returns, by book, the photos that a killed app left on the Mask screen or in an import. Deletes
 * those whose note exists or whose book does not.
 */
export async function recoverInterruptedCaptures({
  database,
  files,
}: Library): Promise<InterruptedCapture[]> {
  const captureByBookId = new Map<string, InterruptedCapture>()
  for (const photo of await listUnsavedPhotos(files)) {
    const book = getBook(database, photo.bookId)
    if (book && !getNote(database, photo.noteId)) {
      const previousPhotos = captureByBookId.get(book.id)?.photos ?? []
      captureByBookId.set(book.id, { book, photos: [...previousPhotos, photo] })
    } else {
      await deleteUnsavedPhotos(files, [photo])
    }
  }
  return [...captureByBookId.values()]
}

import type { Library } from "@/lib/library/library"
import { getBook } from "@/lib/books/repository"
import { getSettings, updateSettings } from "@/lib/settings/repository"
import type { Database } from "@/services/services"

import { deleteTemporaryFiles } from "./preparePhoto"

export interface PendingCapture {
  bookId: string
  photoUris: string[]
}

/** Records `bookId` while `openPicker` runs, because Android can kill the app behind a picker. */
export async function trackPendingCapture(
  database: Database,
  bookId: string,
  openPicker: () => Promise<string[]>
): Promise<string[]> {
  updateSettings(database, { pendingCaptureBookId: bookId })
  try {
    return await openPicker()
  } finally {
    updateSettings(database, { pendingCaptureBookId: null })
  }
}

/** Returns, once, the page photos of a picker during which the app was killed. */
export async function recoverPendingCapture({
  database,
  files,
  photos,
}: Library): Promise<PendingCapture | null> {
  const bookId = getSettings(database).pendingCaptureBookId
  if (bookId !== null) updateSettings(database, { pendingCaptureBookId: null })

  const photoUris = await photos.getPendingPhotos()
  if (photoUris.length === 0) return null
  if (bookId !== null && getBook(database, bookId)) return { bookId, photoUris }

  await deleteTemporaryFiles(files, photoUris)
  return null
}

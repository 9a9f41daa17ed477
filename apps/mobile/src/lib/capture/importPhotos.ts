import type { Library } from "@/lib/library/library"
import { NO_PAGE } from "@/lib/mask/pageField"
import { EMPTY_SELECTION } from "@/lib/mask/passages"
import { createPhotoNote } from "@/lib/mask/repository"

import { deleteTemporaryFiles, preparePhoto } from "./preparePhoto"

export const MAX_IMPORT_PHOTO_COUNT = 50

async function importPhoto(library: Library, bookId: string, pickerUri: string): Promise<void> {
  const photo = await preparePhoto(library, pickerUri)
  try {
    await createPhotoNote(library, bookId, {
      photo,
      boxes: [],
      selection: EMPTY_SELECTION,
      excerptSource: { kind: "detect" },
      page: NO_PAGE,
    })
  } finally {
    await deleteTemporaryFiles(library.files, [photo.uri])
  }
}

/**
 * Creates one note per photo, one at a time so that only one photo is decoded in memory. Returns
 * the indexes of the photos that could not be read or stored.
 */
export async function importPhotos(
  library: Library,
  bookId: string,
  pickerUris: string[],
  onPhotoProcessed: () => void
): Promise<number[]> {
  const failedIndexes: number[] = []
  for (const [photoIndex, pickerUri] of pickerUris.entries()) {
    try {
      await importPhoto(library, bookId, pickerUri)
    } catch {
      failedIndexes.push(photoIndex)
    }
    onPhotoProcessed()
  }
  return failedIndexes
}

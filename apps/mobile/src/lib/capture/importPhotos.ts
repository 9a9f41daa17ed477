import { deleteTemporaryFiles } from "@/lib/files/temporaryFiles"
import { deleteUnsavedPhotos, type UnsavedPhoto } from "@/lib/files/unsavedPhotos"
import type { Library } from "@/lib/library/library"
import { NO_PAGE } from "@/lib/mask/pageField"
import { EMPTY_SELECTION } from "@/lib/mask/passages"
import { createPhotoNote } from "@/lib/mask/repository"

import { preparePhoto } from "./preparePhoto"

/** Deletes an unreadable photo. One whose note cannot be written is kept for the next launch. */
async function importPhoto(library: Library, unsavedPhoto: UnsavedPhoto): Promise<void> {
  const { files } = library
  const photo = await preparePhoto(library, unsavedPhoto.uri).catch(async (error: unknown) => {
    await deleteUnsavedPhotos(files, [unsavedPhoto])
    throw error
  })
  try {
    await createPhotoNote(library, unsavedPhoto, {
      photo,
      boxes: [],
      selection: EMPTY_SELECTION,
      excerptSource: { kind: "detect" },
      page: NO_PAGE,
    })
    await deleteUnsavedPhotos(files, [unsavedPhoto])
  } finally {
    await deleteTemporaryFiles(files, [photo.uri])
  }
}

/**
 * Creates one note per photo, one at a time so that only one photo is decoded in memory. Returns
 * the indexes of the photos that could not be read or stored.
 */
export async function importPhotos(
  library: Library,
  photos: UnsavedPhoto[],
  onPhotoProcessed: () => void
): Promise<number[]> {
  const failedIndexes: number[] = []
  for (const [photoIndex, photo] of photos.entries()) {
    try {
      await importPhoto(library, photo)
    } catch {
      failedIndexes.push(photoIndex)
    }
    onPhotoProcessed()
  }
  return failedIndexes
}

import { MAX_IMAGE_EDGE_PX } from "@margent/shared"

import { appendNoteImage } from "@/lib/editor/noteImages"
import { deleteTemporaryFiles } from "@/lib/files/temporaryFiles"
import { deleteUnsavedPhotos, type UnsavedPhoto } from "@/lib/files/unsavedPhotos"
import type { Library } from "@/lib/library/library"
import { EMPTY_SELECTION } from "@/lib/mask/passages"
import { createPhotoNote } from "@/lib/mask/repository"
import { NO_PAGE } from "@/lib/notes/pageLabel"
import { getSettings } from "@/lib/settings/repository"
import type { ImageFile } from "@/services/imageProcessor"

import { encodePhoto, type PhotoFailure, recordFailure } from "./photoFailures"

function saveJpeg(library: Library, photo: UnsavedPhoto, jpeg: ImageFile): Promise<void> {
  if (photo.purpose === "addition") return appendNoteImage(library, photo.noteId, jpeg)
  return createPhotoNote(library, photo, {
    photo: jpeg,
    boxes: [],
    selection: EMPTY_SELECTION,
    excerptSource: { kind: "detect" },
    page: NO_PAGE,
    isSplitRequested: getSettings(library.database).isNotePerPassage,
  })
}

async function importPhoto(library: Library, photo: UnsavedPhoto): Promise<void> {
  const { files } = library
  const jpeg = await encodePhoto(library, photo, MAX_IMAGE_EDGE_PX)
  await saveJpeg(library, photo, jpeg).finally(() => deleteTemporaryFiles(files, [jpeg.uri]))
  await deleteUnsavedPhotos(files, [photo])
}

/**
 * Makes each page a note and appends each addition to its note, one at a time so that only one
 * photo is decoded in memory. A photo that fails stays unsaved.
 */
export async function importPhotos(
  library: Library,
  photos: UnsavedPhoto[],
  onPhotoProcessed: () => void
): Promise<PhotoFailure[]> {
  const failures: PhotoFailure[] = []
  for (const photo of photos) {
    try {
      await importPhoto(library, photo)
    } catch (error) {
      failures.push(recordFailure(library, photo, error))
    }
    onPhotoProcessed()
  }
  return failures
}

import { and, eq, gt, sql } from "drizzle-orm"

import { preparePhoto } from "@/lib/capture/preparePhoto"
import { MAX_IMAGES_PER_NOTE, type NoteImage, noteImages } from "@/lib/database/schema"
import { deleteStoredFiles, storeImage } from "@/lib/files/storedFiles"
import { deleteTemporaryFiles } from "@/lib/files/temporaryFiles"
import type { Library } from "@/lib/library/library"
import { BLOCK_KINDS, updateBlock } from "@/lib/notes/blocks"
import { listNoteImages, updateNote } from "@/lib/notes/repository"
import { cancelJobs } from "@/lib/recognition/jobs"
import type { ImageFile } from "@/services/imageProcessor"

/** Counts the picked photos that were not added. */
export interface RejectedPhotoCounts {
  unreadableCount: number
  overLimitCount: number
}

type NewImage = Pick<NoteImage, "noteId" | "localUri" | "width" | "height">

function insertLastImage({ database, createId }: Library, image: NewImage): void {
  database.transaction(transaction => {
    const order = listNoteImages(transaction, image.noteId).length
    if (order >= MAX_IMAGES_PER_NOTE) {
      throw new Error(`note ${image.noteId} already has ${MAX_IMAGES_PER_NOTE} images`)
    }
    transaction
      .insert(noteImages)
      .values({ ...image, id: createId(), order })
      .run()
    updateNote(transaction, image.noteId, {})
  })
}

async function appendImage(library: Library, noteId: string, photo: ImageFile): Promise<void> {
  let localUri: string | null = null
  try {
    localUri = await storeImage(library, "photos", photo.uri)
    insertLastImage(library, { noteId, localUri, width: photo.width, height: photo.height })
  } catch (error) {
    await deleteStoredFiles(library.files, [localUri])
    throw error
  } finally {
    await deleteTemporaryFiles(library.files, [photo.uri])
  }
}

/** Appends the readable photos, in order and up to the limit. Rejects if a write fails. */
export async function addNoteImages(
  library: Library,
  noteId: string,
  pickerUris: string[]
): Promise<RejectedPhotoCounts> {
  const counts = { unreadableCount: 0, overLimitCount: 0 }
  try {
    for (const pickerUri of pickerUris) {
      if (listNoteImages(library.database, noteId).length >= MAX_IMAGES_PER_NOTE) {
        counts.overLimitCount += 1
        continue
      }
      const photo = await preparePhoto(library, pickerUri).catch(() => null)
      if (photo) await appendImage(library, noteId, photo)
      else counts.unreadableCount += 1
    }
  } finally {
    await deleteTemporaryFiles(library.files, pickerUris)
  }
  return counts
}

/**
 * Removing image 0 cancels its jobs and makes the next image the one for recognition. Both blocks
 * then count as edited, so that a result from that image cannot overwrite their text.
 */
export async function removeNoteImage(
  { database, files }: Library,
  imageId: string
): Promise<void> {
  const image = database.select().from(noteImages).where(eq(noteImages.id, imageId)).get()
  if (!image) return

  const { noteId } = image
  database.transaction(transaction => {
    transaction.delete(noteImages).where(eq(noteImages.id, imageId)).run()
    transaction
      .update(noteImages)
      .set({ order: sql`${noteImages.order} - 1` })
      .where(and(eq(noteImages.noteId, noteId), gt(noteImages.order, image.order)))
      .run()
    updateNote(transaction, noteId, {})
    if (image.order > 0) return
    cancelJobs(transaction, noteId)
    for (const kind of BLOCK_KINDS) updateBlock(transaction, noteId, kind, { isEdited: true })
  })
  await deleteStoredFiles(files, [image.localUri, image.maskUri])
}

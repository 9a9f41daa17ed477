import { and, eq, gt, sql } from "drizzle-orm"

import { MAX_IMAGES_PER_NOTE, type NoteImage, noteImages } from "@/lib/database/schema"
import { deleteUnreferencedFiles } from "@/lib/files/orphanedFiles"
import { deleteStoredFiles, storeImage } from "@/lib/files/storedFiles"
import type { Library } from "@/lib/library/library"
import { BLOCK_KINDS, updateBlock } from "@/lib/notes/blocks"
import { getImageKey, isPageImage, listPageImages } from "@/lib/notes/images"
import { getNote, listNoteImages, markNoteEdited, updateNote } from "@/lib/notes/repository"
import { cancelJobs } from "@/lib/recognition/jobs"
import type { ImageFile } from "@/services/imageProcessor"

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
    markNoteEdited(transaction, image.noteId)
  })
}

export async function appendNoteImage(
  library: Library,
  noteId: string,
  jpeg: ImageFile
): Promise<void> {
  const localUri = await storeImage(library, "photos", jpeg.uri)
  try {
    insertLastImage(library, { noteId, localUri, width: jpeg.width, height: jpeg.height })
  } catch (error) {
    await deleteStoredFiles(library.files, [localUri])
    throw error
  }
}

/**
 * Removing an image that recognition reads cancels the note's jobs. Both blocks then count as
 * edited, so that a result from the remaining images cannot overwrite their text.
 */
export async function removeNoteImage(library: Library, imageId: string): Promise<void> {
  const { database } = library
  const image = database.select().from(noteImages).where(eq(noteImages.id, imageId)).get()
  if (!image) return

  const { noteId } = image
  const hasSeveralPages = listPageImages(database, noteId).length > 1
  database.transaction(transaction => {
    transaction.delete(noteImages).where(eq(noteImages.id, imageId)).run()
    transaction
      .update(noteImages)
      .set({ order: sql`${noteImages.order} - 1` })
      .where(and(eq(noteImages.noteId, noteId), gt(noteImages.order, image.order)))
      .run()
    const removedKeys = getNote(transaction, noteId)?.removedImageKeys ?? []
    updateNote(transaction, noteId, { removedImageKeys: [...removedKeys, getImageKey(image)] })
    markNoteEdited(transaction, noteId)
    if (!isPageImage(image)) return
    if (hasSeveralPages) updateNote(transaction, noteId, { isPageRemoved: true })
    cancelJobs(transaction, noteId)
    for (const kind of BLOCK_KINDS) updateBlock(transaction, noteId, kind, { isEdited: true })
  })
  await deleteUnreferencedFiles(library, [image.localUri, image.maskUri])
}

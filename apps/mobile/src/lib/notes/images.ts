import { and, eq, not } from "drizzle-orm"

import { isInList } from "@/lib/database/batches"
import { type Note, type NoteImage, noteImages } from "@/lib/database/schema"
import { recordEdits } from "@/lib/edits/fields"
import type { Database } from "@/services/services"

import { IMAGE_FIELDS } from "./noteFields"
import { getNotes, listNoteImages } from "./repository"

export interface NoteWithImages extends Note {
  images: NoteImage[]
}

export type ImageChanges = Partial<Omit<NoteImage, "id" | "originalId" | "editIds">>

/** Identifies an image on every phone. */
export function getImageKey(image: NoteImage): string {
  return image.originalId ?? image.id
}

/** Returns the notes in page order. */
export function getNotesWithImages(database: Database, noteIds: string[]): NoteWithImages[] {
  const notes = getNotes(database, noteIds).map((note): NoteWithImages => ({ ...note, images: [] }))
  const noteById = new Map(notes.map(note => [note.id, note]))
  const images = database
    .select()
    .from(noteImages)
    .where(isInList(noteImages.noteId, noteIds))
    .orderBy(noteImages.noteId, noteImages.order)
    .all()
  for (const image of images) noteById.get(image.noteId)?.images.push(image)
  return notes
}

/**
 * Whether recognition reads the image: the first one, or a page that Merge added. A photo that was
 * added for reference has neither an area nor detected marks.
 */
export function isPageImage(image: NoteImage): boolean {
  return image.order === 0 || image.maskSelection !== null || image.detectedBoxes.length > 0
}

export function listPageImages(database: Database, noteId: string): NoteImage[] {
  return listNoteImages(database, noteId).filter(isPageImage)
}

/** Writes `changes` and records them as edits. Ignores a deleted image. */
export function updateNoteImage(database: Database, imageId: string, changes: ImageChanges): void {
  const isImage = eq(noteImages.id, imageId)
  const image = database.select().from(noteImages).where(isImage).get()
  if (!image) return

  const editIds = recordEdits(IMAGE_FIELDS, image, { ...image, ...changes })
  database
    .update(noteImages)
    .set({ ...changes, editIds })
    .where(isImage)
    .run()
}

/** Makes `images` the images of the note. Each can be new, or come from another note. */
export function replaceNoteImages(database: Database, noteId: string, images: NoteImage[]): void {
  const imageIds = images.map(image => image.id)
  database
    .delete(noteImages)
    .where(and(eq(noteImages.noteId, noteId), not(isInList(noteImages.id, imageIds))))
    .run()
  for (const [order, image] of images.entries()) {
    const row = { ...image, noteId, order }
    database.insert(noteImages).values(row).onConflictDoNothing().run()
    updateNoteImage(database, image.id, row)
  }
}

/** Whether both rows show one photo with one mask, as those of a split do. */
export function hasSameFiles(first: NoteImage, second: NoteImage): boolean {
  return first.localUri === second.localUri && first.maskUri === second.maskUri
}

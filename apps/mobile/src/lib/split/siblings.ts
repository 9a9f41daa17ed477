// Siblings are notes that a split has left with the same photo.
import type { RecognizedWord } from "@margent/shared"
import CRC32 from "crc-32"
import { and, eq, ne } from "drizzle-orm"

import { type Note, type NoteImage, noteImages, notes, type SplitPart } from "@/lib/database/schema"
import type { Library } from "@/lib/library/library"
import {
  getImageKey,
  getNotesWithImages,
  isPageImage,
  type NoteWithImages,
} from "@/lib/notes/images"
import { getNotePage } from "@/lib/notes/pageLabel"
import { packBoxes } from "@/lib/notes/recognitions"
import { getNote, type NoteChanges } from "@/lib/notes/repository"
import type { Section } from "@/lib/notes/textSections"
import { getSearchText } from "@/lib/search/searchText"
import type { NormalizedRect } from "@/lib/zoom/zoomTransform"
import type { Database } from "@/services/services"

/** Returns the other notes' images of the photo. */
export function listSiblingImages(database: Database, { splitId, noteId }: NoteImage): NoteImage[] {
  if (splitId === null) return []
  return database
    .select()
    .from(noteImages)
    .where(and(eq(noteImages.splitId, splitId), ne(noteImages.noteId, noteId)))
    .all()
}

/** Returns the siblings for which a response for `image` is complete: they have no other page. */
export function listSinglePageSiblings(database: Database, image: NoteImage): NoteWithImages[] {
  const noteIds = listSiblingImages(database, image).map(sibling => sibling.noteId)
  if (noteIds.length === 0) return []
  return getNotesWithImages(database, noteIds).filter(
    note => note.images.filter(isPageImage).length === 1
  )
}

function getCopyId(noteId: string, order: number): string {
  return `${noteId}-${order}`
}

/** Returns a row for a new note. A restore takes two notes with one image key for a merge. */
export function copyImage(image: NoteImage, noteId: string): NoteImage {
  return { ...image, id: getCopyId(noteId, image.order), noteId, originalId: null, editIds: {} }
}

/**
 * Returns the id of the note that recognition creates for a section of `image`. Every phone derives
 * the same one, so a restore unites their notes. An id that is in use is replaced by a random one.
 */
export function deriveSiblingId(
  { database, createId }: Library,
  image: NoteImage,
  { text, words }: Section<RecognizedWord>
): string {
  const checksum = CRC32.str(packBoxes(words.slice(0, 1), image) + text) >>> 0
  const id = `${image.splitId ?? getImageKey(image)}-${checksum.toString(36)}`
  // Merge deletes a note, but can keep its image.
  const copy = database
    .select()
    .from(noteImages)
    .where(eq(noteImages.id, getCopyId(id, 0)))
    .get()
  return getNote(database, id) || copy ? createId() : id
}

/** Inserts a note that sorts `position` notes after `source`, and does not reorder the shelf. */
export function insertSibling(
  database: Database,
  source: Note,
  position: number,
  { images, ...values }: NoteChanges & Pick<NoteWithImages, "id" | "images">
): void {
  const { bookId, tags, isStarred, updatedAt } = source
  const createdAt = new Date(Date.parse(source.createdAt) + position).toISOString()
  const note = { bookId, tags, isStarred, createdAt, updatedAt, ...getNotePage(source), ...values }
  database
    .insert(notes)
    .values({ ...note, searchText: getSearchText(note) })
    .run()
  if (images.length > 0) database.insert(noteImages).values(images).run()
}

/**
 * Puts `passages` at the positions of the own passages in `splitParts`, because a response without
 * words is divided by their order.
 */
export function substituteOwnPassages(splitParts: SplitPart[], passages: SplitPart[]): SplitPart[] {
  const ownPassages = splitParts.filter(part => part.kind === "passage" && part.isOwn)
  if (ownPassages.length === 0) return [...splitParts, ...passages]
  return splitParts.flatMap(part => {
    const index = ownPassages.indexOf(part)
    if (index < 0) return part
    return part === ownPassages.at(-1) ? passages.slice(index) : passages.slice(index, index + 1)
  })
}

/**
 * Returns the `splitParts` of `image` after the reader has changed its area to `boxes`. A passage
 * without boxes only records the order within the previous area, so it is removed.
 */
export function replaceOwnPassages(image: NoteImage, boxes: NormalizedRect[]): SplitPart[] {
  return substituteOwnPassages(
    image.splitParts.filter(part => part.boxes !== ""),
    [{ kind: "passage", boxes: packBoxes(boxes, image), isOwn: true }]
  )
}

/** Returns the number of notes that the photos of `noteIds` have become. */
export function countNotesWithSiblings(database: Database, noteIds: string[]): number {
  const images = getNotesWithImages(database, noteIds).flatMap(note => note.images)
  return noteIds.length + images.flatMap(image => listSiblingImages(database, image)).length
}

// What a restore makes of a book or a note that is both on the phone and in the backup.
import { BOOK_FIELDS } from "@/lib/books/bookFields"
import type { Book, EditIds, NoteImage } from "@/lib/database/schema"
import { isSameValue, uniteLists } from "@/lib/edits/fields"
import { mergeFields } from "@/lib/edits/mergeFields"
import { getExportStateAfterRestore } from "@/lib/notes/exportState"
import { getImageKey, type NoteWithImages } from "@/lib/notes/images"
import { IMAGE_FIELDS, NOTE_FIELDS } from "@/lib/notes/noteFields"

export interface MergeContext {
  /** Whether neither the phone nor the backup has the file. */
  isMissing: (path: string | null) => boolean
  databaseCreatedAt: string
}

interface DatedRow {
  updatedAt: string
}

/** Whether the rows differ in more than their lists of edits. */
export function isContentChanged<Row extends object>(stored: Row, merged: Row): boolean {
  const columns = Object.keys(stored) as (keyof Row)[]
  return columns.some(
    column => column !== "editIds" && !isSameValue(stored[column], merged[column])
  )
}

/**
 * Before database version 3, `updatedAt` also changed without an edit. It is used only against a
 * row that predates this phone's database, and so was never edited here.
 */
function isRowNewer(stored: DatedRow, incoming: DatedRow, context: MergeContext): boolean {
  return stored.updatedAt < incoming.updatedAt && stored.updatedAt < context.databaseCreatedAt
}

function mergeUpdateTimes<Row extends DatedRow>(stored: Row, incoming: Row, merged: Row): Row {
  const isLater = incoming.updatedAt > stored.updatedAt && isContentChanged(stored, merged)
  return isLater ? { ...merged, updatedAt: incoming.updatedAt } : merged
}

export function mergeBook(stored: Book, incoming: Book, context: MergeContext): Book {
  const book = mergeFields(BOOK_FIELDS, stored, incoming, isRowNewer(stored, incoming, context))
  const versions = incoming.coverKind === "custom" ? [book, stored, incoming] : [book]
  const { coverKind, presetCoverId, customCoverUri } =
    versions.find(version => !context.isMissing(version.customCoverUri)) ?? book
  return mergeUpdateTimes(stored, incoming, { ...book, coverKind, presetCoverId, customCoverUri })
}

/** A version with a missing file never replaces one without. */
function mergeImage(
  stored: NoteImage,
  incoming: NoteImage,
  isNoteNewer: boolean,
  { isMissing }: MergeContext
): NoteImage {
  const merged = mergeFields(IMAGE_FIELDS, stored, incoming, isNoteNewer)
  const versions = [merged, stored, incoming].filter(image => !isMissing(image.localUri))
  const image = versions.find(image => !isMissing(image.maskUri)) ?? versions.at(0) ?? merged
  const result = { ...image, id: stored.id, originalId: stored.originalId, order: stored.order }
  return isContentChanged(stored, result) ? result : stored
}

/** Keeps every stored image, and returns `stored.images` itself if nothing changes. */
function mergeImages(
  stored: NoteWithImages,
  incoming: NoteWithImages,
  context: MergeContext
): NoteImage[] {
  const isNoteNewer = isRowNewer(stored, incoming, context)
  const images = [...stored.images]
  for (const image of incoming.images) {
    const key = getImageKey(image)
    const index = images.findIndex(storedImage => getImageKey(storedImage) === key)
    if (index >= 0) images[index] = mergeImage(images[index], image, isNoteNewer, context)
    else if (!stored.removedImageKeys.includes(key)) images.push({ ...image, order: images.length })
  }
  return images.every(image => stored.images.includes(image)) ? stored.images : images
}

function uniteEditIds(stored: EditIds, incoming: EditIds): EditIds {
  const keys = Object.keys({ ...stored, ...incoming })
  return Object.fromEntries(
    keys.map(key => [key, uniteLists(stored[key] ?? [], incoming[key] ?? [])])
  )
}

export function mergeNote(
  stored: NoteWithImages,
  incoming: NoteWithImages,
  context: MergeContext
): NoteWithImages {
  const note = mergeUpdateTimes(stored, incoming, {
    ...mergeFields(NOTE_FIELDS, stored, incoming, isRowNewer(stored, incoming, context)),
    images: mergeImages(stored, incoming, context),
    mergedNotes: uniteEditIds(stored.mergedNotes, incoming.mergedNotes),
  })
  return { ...note, ...getExportStateAfterRestore(note, [incoming, stored]) }
}

import { isInList } from "@/lib/database/batches"
import { type NoteImage, noteImages, notes } from "@/lib/database/schema"
import { clampTimestamp } from "@/lib/database/timestamp"
import { isSameValue } from "@/lib/edits/fields"
import type { Library } from "@/lib/library/library"
import { hasConflict } from "@/lib/notes/blocks"
import { getImageKey, getNotesWithImages, type NoteWithImages } from "@/lib/notes/images"
import { getSearchText } from "@/lib/search/searchText"

import { isContentChanged, type MergeContext, mergeNote } from "./mergeRows"
import { listOverruledNoteValues, type OverruledValue } from "./overruledValues"
import type { NoteRecord } from "./rowSchemas"
import { stageRows } from "./stagingTables"

export type RowChange = "added" | "updated" | "unchanged"

export interface NoteOutcome {
  noteId: string
  change: RowChange
  hasConflict: boolean
  overruledValues: OverruledValue[]
}

export function getRowChange<Row extends object>(stored: Row | undefined, merged: Row): RowChange {
  if (!stored) return "added"
  return isContentChanged(stored, merged) ? "updated" : "unchanged"
}

function toNoteWithImages({ note, images }: NoteRecord): NoteWithImages {
  return {
    ...note,
    searchText: "",
    updatedAt: clampTimestamp(note.updatedAt),
    images: images.map((image, order) => ({ ...image, noteId: note.id, order })),
  }
}

/** After Merge on one phone, the same image is in different notes on the two phones. */
function replaceUsedIds({ database, createId }: Library, images: NoteImage[]): NoteImage[] {
  const rows = database
    .select({ id: noteImages.id, noteId: noteImages.noteId })
    .from(noteImages)
    .where(
      isInList(
        noteImages.id,
        images.map(image => image.id)
      )
    )
    .all()
  return images.map(image => {
    const isIdUsed = rows.some(row => row.id === image.id && row.noteId !== image.noteId)
    return isIdUsed ? { ...image, id: createId(), originalId: getImageKey(image) } : image
  })
}

/** Merges `records` with the library's notes, and stages the rows that differ from the stored ones. */
export function stageNotes(
  library: Library,
  records: NoteRecord[],
  context: MergeContext
): NoteOutcome[] {
  const { database } = library
  const storedNotes = getNotesWithImages(
    database,
    records.map(record => record.note.id)
  )
  const results = records.map(toNoteWithImages).map(incoming => {
    const stored = storedNotes.find(note => note.id === incoming.id)
    const merged = stored ? mergeNote(stored, incoming, context) : incoming
    return { stored, incoming, merged, change: getRowChange(stored, merged) }
  })

  const noteRows = results
    .filter(
      ({ stored, merged, change }) =>
        change !== "unchanged" || !isSameValue(stored?.editIds, merged.editIds)
    )
    .map(({ merged }) => ({ ...merged, searchText: getSearchText(merged) }))
  const imageRows = results.flatMap(({ stored, merged }) =>
    merged.images.filter(image => !stored?.images.includes(image))
  )
  stageRows(database, notes, noteRows)
  stageRows(database, noteImages, replaceUsedIds(library, imageRows))
  return results.map(({ stored, incoming, merged, change }) => ({
    noteId: merged.id,
    change,
    hasConflict: hasConflict(merged),
    overruledValues: listOverruledNoteValues({ stored, incoming, merged }),
  }))
}

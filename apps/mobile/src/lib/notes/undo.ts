import { isInList } from "@/lib/database/batches"
import { type Note, notes } from "@/lib/database/schema"
import { appendEditIds, isSameValue, uniteLists } from "@/lib/edits/fields"
import type { Library } from "@/lib/library/library"
import type { Database } from "@/services/services"

import { getNotesWithImages, type NoteWithImages, replaceNoteImages } from "./images"
import { BOOK_ID_FIELDS } from "./noteFields"
import { getNotes, updateNote } from "./repository"

/** A merge or a split. Neither deletes a file, so the rows are all that an undo needs. */
export interface Rearrangement {
  kind: "merge" | "split"
  before: NoteWithImages[]
  after: NoteWithImages[]
  resultIdsBySourceId: ResultIdsBySourceId
}

/** Maps each note of `before` to the notes that hold its parts. It can also list deleted notes. */
type ResultIdsBySourceId = Record<string, string[]>

const latestByDatabase = new WeakMap<Database, Rearrangement>()

/** Runs `applyChange` in a transaction. */
export function rearrangeNotes(
  library: Library,
  kind: Rearrangement["kind"],
  noteIds: string[],
  applyChange: (transactionLibrary: Library, notes: NoteWithImages[]) => ResultIdsBySourceId
): Rearrangement {
  const rearrangement = library.database.transaction(database => {
    const before = getNotesWithImages(database, noteIds)
    const resultIdsBySourceId = applyChange({ ...library, database }, before)
    const after = getNotesWithImages(database, uniteLists(...Object.values(resultIdsBySourceId)))
    return { kind, before, after, resultIdsBySourceId }
  })
  latestByDatabase.set(library.database, rearrangement)
  return rearrangement
}

/** Also omits `editIds`, which records each star. */
function omitStar({ isStarred, editIds, ...content }: NoteWithImages): Partial<NoteWithImages> {
  return content
}

/** An undo would discard any later change of the resulting notes, except a star. */
export function canUndo(database: Database, { after }: Rearrangement): boolean {
  const noteIds = after.map(note => note.id)
  return isSameValue(getNotesWithImages(database, noteIds).map(omitStar), after.map(omitStar))
}

/** Returns the latest rearrangement since the launch, if it left the note and can be undone. */
export function findUndoableRearrangement(
  database: Database,
  noteId: string
): Rearrangement | null {
  const latest = latestByDatabase.get(database)
  return latest?.after.some(note => note.id === noteId) && canUndo(database, latest) ? latest : null
}

/** Returns the star of `source`, or that of its results if the reader has changed one since. */
function getRestoredStar(
  database: Database,
  { after, resultIdsBySourceId }: Rearrangement,
  source: Note
): boolean {
  const results = getNotes(database, resultIdsBySourceId[source.id])
  const isChanged = results.some(({ id, isStarred }) =>
    after.some(note => note.id === id && note.isStarred !== isStarred)
  )
  return isChanged ? results.some(note => note.isStarred) : source.isStarred
}

/** The added edit keeps a backup with the merge from absorbing the note again. */
function reinsertNote(database: Database, note: Note): void {
  database
    .insert(notes)
    .values({ ...note, editIds: appendEditIds(BOOK_ID_FIELDS, note) })
    .run()
}

/** Writes the earlier rows back as new edits. Throws unless `canUndo` holds. */
export function undoRearrangement(database: Database, rearrangement: Rearrangement): void {
  const { kind, before, after } = rearrangement
  if (!canUndo(database, rearrangement)) throw new Error(`notes changed after the ${kind}`)

  const afterIds = after.map(note => note.id)
  const createdIds = afterIds.filter(id => !before.some(note => note.id === id))
  const stars = before.map(note => getRestoredStar(database, rearrangement, note))
  database.transaction(transaction => {
    for (const [index, { images, ...note }] of before.entries()) {
      if (!afterIds.includes(note.id)) reinsertNote(transaction, note)
      updateNote(transaction, note.id, { ...note, isStarred: stars[index] })
      replaceNoteImages(transaction, note.id, images)
    }
    transaction.delete(notes).where(isInList(notes.id, createdIds)).run()
  })
}

import { isInList } from "@/lib/database/batches"
import { type Note, notes } from "@/lib/database/schema"
import { appendEditIds, isSameValue } from "@/lib/edits/fields"
import type { Library } from "@/lib/library/library"
import type { Database } from "@/services/services"

import { getNotesWithImages, type NoteWithImages, replaceNoteImages } from "./images"
import { BOOK_ID_FIELDS } from "./noteFields"
import { updateNote } from "./repository"

/** A merge or a split. Neither deletes a file, so the rows are all that an undo needs. */
export interface Rearrangement {
  kind: "merge" | "split"
  before: NoteWithImages[]
  after: NoteWithImages[]
}

const latestByDatabase = new WeakMap<Database, Rearrangement>()

/** Runs `applyChange` in a transaction. It returns the ids of all notes that it may have left. */
export function rearrangeNotes(
  library: Library,
  kind: Rearrangement["kind"],
  noteIds: string[],
  applyChange: (transactionLibrary: Library, notes: NoteWithImages[]) => string[]
): Rearrangement {
  const rearrangement = library.database.transaction(database => {
    const before = getNotesWithImages(database, noteIds)
    const resultIds = applyChange({ ...library, database }, before)
    return { kind, before, after: getNotesWithImages(database, resultIds) }
  })
  latestByDatabase.set(library.database, rearrangement)
  return rearrangement
}

/** An undo would discard any later change of the resulting notes. */
export function canUndo(database: Database, { after }: Rearrangement): boolean {
  const noteIds = after.map(note => note.id)
  return isSameValue(getNotesWithImages(database, noteIds), after)
}

/** Returns the latest rearrangement since the launch, if it left the note and can be undone. */
export function findUndoableRearrangement(
  database: Database,
  noteId: string
): Rearrangement | null {
  const latest = latestByDatabase.get(database)
  return latest?.after.some(note => note.id === noteId) && canUndo(database, latest) ? latest : null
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
  database.transaction(transaction => {
    for (const { images, ...note } of before) {
      if (afterIds.includes(note.id)) updateNote(transaction, note.id, note)
      else reinsertNote(transaction, note)
      replaceNoteImages(transaction, note.id, images)
    }
    transaction.delete(notes).where(isInList(notes.id, createdIds)).run()
  })
}

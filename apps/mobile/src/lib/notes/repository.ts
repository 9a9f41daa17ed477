import { asc, count, eq, inArray, sql } from "drizzle-orm"

import { isInList, selectRows, upsertRows } from "@/lib/database/batches"
import { books, type Note, type NoteImage, noteImages, notes } from "@/lib/database/schema"
import { getTimestamp } from "@/lib/database/timestamp"
import { hasReaderEdit, recordEdits } from "@/lib/edits/fields"
import { deleteUnreferencedFiles } from "@/lib/files/orphanedFiles"
import type { Library } from "@/lib/library/library"
import { deleteUnusedSampleBooks } from "@/lib/sample/sampleBook"
import { listSampleNoteIds } from "@/lib/sample/sampleIds"
import { getSearchText, SEARCHED_COLUMNS } from "@/lib/search/searchText"
import { getAppendFileKey } from "@/lib/vault/repository"
import type { Database } from "@/services/services"

import { getExportStateAfterMove, isChangedAfterEdit } from "./exportState"
import { BOOK_ID_FIELDS, NOTE_FIELDS } from "./noteFields"

/** By page, with notes without a page last, then by creation. */
export const PAGE_ORDER = [sql`${notes.page} nulls last`, asc(notes.createdAt), sql`${notes}.rowid`]

/** Book Detail reads so many ids at first, and more as the reader scrolls. */
export const FIRST_PAGE_NOTE_COUNT = 200

export type NoteChanges = Partial<
  Omit<Note, "id" | "searchText" | "editIds" | "createdAt" | "updatedAt">
>

export function getNote(database: Database, noteId: string): Note | null {
  return database.select().from(notes).where(eq(notes.id, noteId)).get() ?? null
}

/** Returns the notes in page order. */
export function getNotes(database: Database, noteIds: string[]): Note[] {
  return database
    .select()
    .from(notes)
    .where(isInList(notes.id, noteIds))
    .orderBy(...PAGE_ORDER)
    .all()
}

export function countNotes(database: Database, bookId: string): number {
  const query = database.select({ noteCount: count() }).from(notes).where(eq(notes.bookId, bookId))
  return query.all()[0].noteCount
}

/** Returns the ids of a book's notes in page order: the first `maxCount`, or all. */
export function listNoteIds(database: Database, bookId: string, maxCount?: number): string[] {
  const query = database
    .select({ id: notes.id })
    .from(notes)
    .where(eq(notes.bookId, bookId))
    .orderBy(...PAGE_ORDER)
  return database.values<[string]>(maxCount === undefined ? query : query.limit(maxCount)).flat()
}

export function listNoteImages(database: Database, noteId: string): NoteImage[] {
  return database
    .select()
    .from(noteImages)
    .where(eq(noteImages.noteId, noteId))
    .orderBy(noteImages.order)
    .all()
}

export function createNote(
  database: Database,
  values: Pick<Note, "id" | "bookId"> & NoteChanges
): void {
  const now = getTimestamp()
  database
    .insert(notes)
    .values({ ...values, searchText: getSearchText(values), createdAt: now, updatedAt: now })
    .run()
}

/**
 * Writes `changes` and what follows from them: the search text, the vault status, the edits for a
 * later restore, and `updatedAt` if the reader made the change. Ignores a deleted note.
 */
export function updateNote(database: Database, noteId: string, changes: NoteChanges): void {
  const before = getNote(database, noteId)
  if (!before) return

  const after = { ...before, ...changes }
  const fields = NOTE_FIELDS.filter(field => field.columns.some(column => column in changes))
  const isSearchTextChanged = SEARCHED_COLUMNS.some(column => column in changes)
  database
    .update(notes)
    .set({
      isChangedSinceExport: isChangedAfterEdit(before, after),
      ...changes,
      searchText: isSearchTextChanged ? getSearchText(after) : undefined,
      editIds: recordEdits(fields, before, after),
      updatedAt: hasReaderEdit(fields, before, after) ? getTimestamp() : undefined,
    })
    .where(eq(notes.id, noteId))
    .run()
}

/** For an edit that changes no column of the note, such as adding a photo. */
export function markNoteEdited(database: Database, noteId: string): void {
  database.update(notes).set({ updatedAt: getTimestamp() }).where(eq(notes.id, noteId)).run()
}

/**
 * Deletes the notes with their jobs, images and files, and the sample note with its unused book.
 * Counts as activity on their books.
 */
export async function deleteNotes(library: Library, noteIds: string[]): Promise<void> {
  const { database } = library
  const isSelected = isInList(notes.id, noteIds)
  const includesSample = listSampleNoteIds(database).some(id => noteIds.includes(id))
  const images = database
    .select({ localUri: noteImages.localUri, maskUri: noteImages.maskUri })
    .from(noteImages)
    .where(isInList(noteImages.noteId, noteIds))
    .all()
  database.transaction(transaction => {
    const bookIds = transaction.select({ id: notes.bookId }).from(notes).where(isSelected)
    transaction
      .update(books)
      .set({ updatedAt: getTimestamp() })
      .where(inArray(books.id, bookIds))
      .run()
    transaction.delete(notes).where(isSelected).run()
  })
  await deleteUnreferencedFiles(
    library,
    images.flatMap(image => [image.localUri, image.maskUri])
  )
  if (includesSample) await deleteUnusedSampleBooks(library)
}

export function moveNotes(database: Database, noteIds: string[], bookId: string): void {
  const storedNotes = getNotes(database, noteIds).filter(note => note.bookId !== bookId)
  const fileKey = getAppendFileKey(database, bookId)
  const previousBookIds = new Set(
    storedNotes.flatMap(note => [note.bookId, ...Object.keys(note.exportTimesByBookId)])
  )
  const sameFileBookIds = [...previousBookIds].filter(
    id => getAppendFileKey(database, id) === fileKey
  )
  const updatedAt = getTimestamp()
  const movedNotes = storedNotes.map(note => ({
    ...note,
    ...getExportStateAfterMove(note, sameFileBookIds),
    bookId,
    editIds: recordEdits(BOOK_ID_FIELDS, note, { ...note, bookId }),
    updatedAt,
  }))
  upsertRows(database, notes, selectRows(notes, movedNotes))
}

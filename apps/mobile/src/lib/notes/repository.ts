import { asc, eq, inArray, sql } from "drizzle-orm"

import { books, type Note, type NoteImage, noteImages, notes } from "@/lib/database/schema"
import { getTimestamp } from "@/lib/database/timestamp"
import { deleteStoredFiles } from "@/lib/files/storedFiles"
import type { Library } from "@/lib/library/library"
import { getSearchText, SEARCHED_COLUMNS } from "@/lib/search/searchText"
import type { Database } from "@/services/services"

/** By page, with notes without a page last, then by creation. */
export const PAGE_ORDER = [sql`${notes.page} nulls last`, asc(notes.createdAt), sql`${notes}.rowid`]

export type NoteChanges = Partial<Omit<Note, "id" | "searchText" | "createdAt" | "updatedAt">>

export function getNote(database: Database, noteId: string): Note | null {
  return database.select().from(notes).where(eq(notes.id, noteId)).get() ?? null
}

/** Returns the notes in page order. */
export function getNotes(database: Database, noteIds: string[]): Note[] {
  return database
    .select()
    .from(notes)
    .where(inArray(notes.id, noteIds))
    .orderBy(...PAGE_ORDER)
    .all()
}

/** Returns the ids of a book's notes in page order. */
export function listNoteIds(database: Database, bookId: string): string[] {
  const rows = database
    .select({ id: notes.id })
    .from(notes)
    .where(eq(notes.bookId, bookId))
    .orderBy(...PAGE_ORDER)
    .all()
  return rows.map(row => row.id)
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

export function updateNote(database: Database, noteId: string, changes: NoteChanges): void {
  const isContentChanged = SEARCHED_COLUMNS.some(column => column in changes)
  const searchText = isContentChanged
    ? getSearchText({ ...getNote(database, noteId), ...changes })
    : undefined
  database
    .update(notes)
    .set({ ...changes, searchText, updatedAt: getTimestamp() })
    .where(eq(notes.id, noteId))
    .run()
}

/** Deletes the notes with their jobs, images and files. Counts as activity on their books. */
export async function deleteNotes({ database, files }: Library, noteIds: string[]): Promise<void> {
  const isSelected = inArray(notes.id, noteIds)
  const images = database.select().from(noteImages).where(inArray(noteImages.noteId, noteIds)).all()
  database.transaction(transaction => {
    const bookIds = transaction.select({ id: notes.bookId }).from(notes).where(isSelected)
    transaction
      .update(books)
      .set({ updatedAt: getTimestamp() })
      .where(inArray(books.id, bookIds))
      .run()
    transaction.delete(notes).where(isSelected).run()
  })
  await deleteStoredFiles(
    files,
    images.flatMap(image => [image.localUri, image.maskUri])
  )
}

export function moveNotes(database: Database, noteIds: string[], bookId: string): void {
  database
    .update(notes)
    .set({ bookId, updatedAt: getTimestamp() })
    .where(inArray(notes.id, noteIds))
    .run()
}

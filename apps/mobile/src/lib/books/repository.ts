import { count, desc, eq, getTableColumns, max, sql } from "drizzle-orm"

import { type Book, books, noteImages, notes } from "@/lib/database/schema"
import { getTimestamp } from "@/lib/database/timestamp"
import { hasReaderEdit, isFieldChanged, recordEdits } from "@/lib/edits/fields"
import { deleteUnreferencedFiles } from "@/lib/files/orphanedFiles"
import { storeImage } from "@/lib/files/storedFiles"
import { deleteUnsavedPhotosOfBook } from "@/lib/files/unsavedPhotos"
import type { Library } from "@/lib/library/library"
import type { Database } from "@/services/services"

import { BOOK_FIELDS, type CoverColumns } from "./bookFields"
import type { BookFormValues } from "./bookForm"
import type { Cover } from "./cover"

export interface ShelfBook extends Book {
  noteCount: number
}

type BookChanges = Partial<Omit<Book, "id" | "editIds" | "createdAt" | "updatedAt">>

export function getBook(database: Database, bookId: string): Book | null {
  return database.select().from(books).where(eq(books.id, bookId)).get() ?? null
}

export function countBooks(database: Database): number {
  return database.select({ bookCount: count() }).from(books).all()[0].bookCount
}

/** Returns all books, ordered by the reader's latest edit of the book or of one of its notes. */
export function listShelfBooks(database: Database): ShelfBook[] {
  const isInBook = eq(notes.bookId, books.id)
  const noteCount = database.select({ value: count() }).from(notes).where(isInBook)
  const lastNoteUpdate = database
    .select({ value: max(notes.updatedAt) })
    .from(notes)
    .where(isInBook)
  return database
    .select({ ...getTableColumns(books), noteCount: sql<number>`${noteCount}` })
    .from(books)
    .orderBy(desc(sql`max(${books.updatedAt}, coalesce(${lastNoteUpdate}, ''))`))
    .all()
}

async function storeCover(library: Library, cover: Cover): Promise<CoverColumns> {
  if (cover.kind === "preset") {
    return { coverKind: "preset", presetCoverId: cover.presetCoverId, customCoverUri: null }
  }
  const path = cover.kind === "stored" ? cover.path : await storeImage(library, "covers", cover.uri)
  return { coverKind: "custom", presetCoverId: null, customCoverUri: path }
}

export function updateBook(database: Database, before: Book, changes: BookChanges): void {
  const after = { ...before, ...changes }
  if (!BOOK_FIELDS.some(field => isFieldChanged(field, before, after))) return
  database
    .update(books)
    .set({
      ...changes,
      editIds: recordEdits(BOOK_FIELDS, before, after),
      updatedAt: hasReaderEdit(BOOK_FIELDS, before, after) ? getTimestamp() : undefined,
    })
    .where(eq(books.id, before.id))
    .run()
}

/** Inserts the book, or updates it if `bookId` exists. */
export async function saveBook(
  library: Library,
  bookId: string,
  values: BookFormValues
): Promise<void> {
  const { database } = library
  const cover = await storeCover(library, values.cover)
  const book = getBook(database, bookId)
  const columns = {
    ...cover,
    title: values.title,
    author: values.author || null,
    externalId: values.externalId,
  }
  const now = getTimestamp()
  try {
    if (book) {
      updateBook(database, book, columns)
    } else {
      database
        .insert(books)
        .values({ ...columns, id: bookId, createdAt: now, updatedAt: now })
        .run()
    }
  } finally {
    await deleteUnreferencedFiles(library, [book?.customCoverUri ?? null, cover.customCoverUri])
  }
}

/** Deletes the book with its notes, jobs, images and files. */
export async function deleteBook(library: Library, bookId: string): Promise<void> {
  const { database, files } = library
  const coverPath = getBook(database, bookId)?.customCoverUri ?? null
  const images = database
    .select({ localUri: noteImages.localUri, maskUri: noteImages.maskUri })
    .from(noteImages)
    .innerJoin(notes, eq(notes.id, noteImages.noteId))
    .where(eq(notes.bookId, bookId))
    .all()
  database.delete(books).where(eq(books.id, bookId)).run()
  await deleteUnreferencedFiles(library, [
    coverPath,
    ...images.flatMap(image => [image.localUri, image.maskUri]),
  ])
  await deleteUnsavedPhotosOfBook(files, bookId)
}

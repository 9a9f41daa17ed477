import { eq } from "drizzle-orm"

import { getBook } from "@/lib/books/repository"
import { books, type Note, noteImages, notes } from "@/lib/database/schema"
import type { Library } from "@/lib/library/library"
import { getNote, listNoteImages } from "@/lib/notes/repository"
import { getSearchText } from "@/lib/search/searchText"
import type { Database } from "@/services/services"

import { getLibraryCounts } from "./librarySize"
import type { Manifest, ManifestBook, ManifestNote } from "./manifest"

/** Maps the name of an extracted entry to its FileStore path. */
export type StoredPaths = Map<string | null, string>

export interface RestoreSummary {
  addedBookCount: number
  addedNoteCount: number
  updatedBookCount: number
  updatedNoteCount: number
}

function selectNewer<Item extends ManifestBook | ManifestNote>(
  database: Database,
  table: typeof books | typeof notes,
  items: Item[],
  repairableIds: Set<string>
): Item[] {
  const rows = database.select({ id: table.id, updatedAt: table.updatedAt }).from(table).all()
  const updatedAtById = new Map(rows.map(row => [row.id, row.updatedAt]))
  return items.filter(({ id, updatedAt }) => {
    const storedUpdatedAt = updatedAtById.get(id) ?? ""
    return updatedAt > storedUpdatedAt || (updatedAt === storedUpdatedAt && repairableIds.has(id))
  })
}

/**
 * Returns the books and notes of `manifest` that the library lacks or has in an older version. For
 * those in `repairableIds` the same version also counts as a change.
 */
export function selectChanges(
  database: Database,
  manifest: Manifest,
  repairableIds: Set<string>
): Manifest {
  return {
    books: selectNewer(database, books, manifest.books, repairableIds),
    notes: selectNewer(database, notes, manifest.notes, repairableIds),
  }
}

function upsertBook(
  database: Database,
  { cover, ...book }: ManifestBook,
  paths: StoredPaths
): void {
  const coverPath =
    cover.kind === "custom" && (paths.get(cover.file) ?? getBook(database, book.id)?.customCoverUri)
  const presetCoverId = cover.kind === "preset" ? cover.presetCoverId : 1
  const row: typeof books.$inferInsert = coverPath
    ? { ...book, coverKind: "custom", presetCoverId: null, customCoverUri: coverPath }
    : { ...book, coverKind: "preset", presetCoverId, customCoverUri: null }
  database.insert(books).values(row).onConflictDoUpdate({ target: books.id, set: row }).run()
}

function toNoteRow({ excerpt, thought, images, ...note }: ManifestNote): Note {
  const row = {
    ...note,
    excerptText: excerpt.text,
    excerptStatus: excerpt.status,
    excerptSavedAt: excerpt.savedAt,
    excerptDraft: excerpt.draft,
    excerptSuggestion: excerpt.suggestion,
    isExcerptEdited: excerpt.isEdited,
    isExcerptResultEmpty: excerpt.isResultEmpty,
    thoughtText: thought.text,
    thoughtStatus: thought.status,
    thoughtSavedAt: thought.savedAt,
    thoughtDraft: thought.draft,
    thoughtSuggestion: thought.suggestion,
    isThoughtEdited: thought.isEdited,
    isThoughtResultEmpty: thought.isResultEmpty,
  }
  return { ...row, searchText: getSearchText(row) }
}

/** An append does not change `updatedAt`, so the stored note can have been appended after `row`. */
function keepLaterExport(row: Note, storedNote: Note | null): Note {
  if (!storedNote?.lastExportedAt) return row
  if (storedNote.lastExportedAt <= (row.lastExportedAt ?? "")) return row
  const isTextChanged =
    row.excerptText !== storedNote.excerptText || row.thoughtText !== storedNote.thoughtText
  return {
    ...row,
    lastExportedAt: storedNote.lastExportedAt,
    isChangedSinceExport: storedNote.isChangedSinceExport || isTextChanged,
  }
}

function replaceNote(
  { database, createId }: Library,
  note: ManifestNote,
  paths: StoredPaths
): void {
  const row = keepLaterExport(toNoteRow(note), getNote(database, note.id))
  const previousImages = listNoteImages(database, note.id)
  // The cascade also deletes the note's jobs, so the queue drops their results.
  database.delete(notes).where(eq(notes.id, note.id)).run()
  database.insert(notes).values(row).run()

  for (const [order, { file, maskFile, ...image }] of note.images.entries()) {
    // After a merge of notes, another note can have an image with this id.
    const isIdUsed = database.select().from(noteImages).where(eq(noteImages.id, image.id)).get()
    const id = isIdUsed ? createId() : image.id
    // A photo that the backup lacks keeps the library's file, or else remains a missing file.
    const previousPath = previousImages.find(previous => previous.id === image.id)?.localUri
    const localUri = paths.get(file) ?? previousPath ?? `photos/${createId()}.jpg`
    database
      .insert(noteImages)
      .values({ ...image, id, noteId: note.id, order, localUri, maskUri: paths.get(maskFile) })
      .run()
  }
}

/** Inserts or replaces the books and notes of `changes` in one transaction. */
export function applyChanges(
  library: Library,
  changes: Manifest,
  paths: StoredPaths
): RestoreSummary {
  return library.database.transaction(database => {
    const previousCounts = getLibraryCounts(database)
    for (const book of changes.books) upsertBook(database, book, paths)
    for (const note of changes.notes) replaceNote({ ...library, database }, note, paths)

    const counts = getLibraryCounts(database)
    const addedBookCount = counts.bookCount - previousCounts.bookCount
    const addedNoteCount = counts.noteCount - previousCounts.noteCount
    return {
      addedBookCount,
      addedNoteCount,
      updatedBookCount: changes.books.length - addedBookCount,
      updatedNoteCount: changes.notes.length - addedNoteCount,
    }
  })
}

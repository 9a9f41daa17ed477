import { and, count, eq, ne, or, type SQL, sql } from "drizzle-orm"

import { isInList, splitIntoBatches } from "@/lib/database/batches"
import { type Book, notes } from "@/lib/database/schema"
import { formatBookMarkdown } from "@/lib/markdown/formatBookMarkdown"
import {
  formatNoteMarkdown,
  hasNoteText,
  type MarkdownNote,
} from "@/lib/markdown/formatNoteMarkdown"
import { getNotes, PAGE_ORDER } from "@/lib/notes/repository"
import { createCheckpoint } from "@/lib/scheduling/checkpoint"
import type { Database } from "@/services/services"

import type { BookNotes } from "./noteExport"

/** The number of notes that the Export Sheet formats when it opens. */
export const INITIAL_PREVIEW_NOTE_COUNT = 10
/** The number of notes that are read and formatted between two checkpoints. */
export const FORMAT_BATCH_SIZE = 50

/** A block that matches is not empty, so SQLite can exclude nearly every note by itself. */
const TEXT_GLOB = "*[!-~À-ӿ一-鿿]*"

/** Returns the ids of a book's notes that an export skips. */
export function listEmptyNoteIds(database: Database, bookId: string): string[] {
  const { id, excerptText, thoughtText } = notes
  const candidates = database
    .select({ id, excerptText, thoughtText })
    .from(notes)
    .where(
      and(
        eq(notes.bookId, bookId),
        sql`${excerptText} not glob ${TEXT_GLOB}`,
        sql`${thoughtText} not glob ${TEXT_GLOB}`
      )
    )
    .all()
  return candidates.filter(note => !hasNoteText(note)).map(note => note.id)
}

function countNotes(database: Database, noteIds: string[], condition: SQL | undefined): number {
  const isCounted = and(isInList(notes.id, noteIds), condition)
  return database.select({ noteCount: count() }).from(notes).where(isCounted).all()[0].noteCount
}

export function countGuessedPages(database: Database, noteIds: string[]): number {
  return countNotes(database, noteIds, eq(notes.pageSource, "sequence"))
}

export function countConflictingNotes(database: Database, noteIds: string[]): number {
  const columns = [notes.excerptConflictingTexts, notes.thoughtConflictingTexts]
  return countNotes(database, noteIds, or(...columns.map(column => ne(column, []))))
}

export function excludeIds(ids: string[], excludedIds: string[]): string[] {
  const excludedIdSet = new Set(excludedIds)
  return ids.filter(id => !excludedIdSet.has(id))
}

export interface ExportedNote extends MarkdownNote {
  id: string
}

/** Like `getNotes`, with only the columns that the Markdown shows. The others take longer to parse. */
export function getExportedNotes(database: Database, noteIds: string[]): ExportedNote[] {
  const { id, page, lastPage, excerptText, thoughtText, tags } = notes
  return database
    .select({ id, page, lastPage, excerptText, thoughtText, tags })
    .from(notes)
    .where(isInList(id, noteIds))
    .orderBy(...PAGE_ORDER)
    .all()
}

export interface FormattedNote {
  id: string
  markdown: string
}

/** Returns the notes that have text, in page order. Lets the UI run between batches. */
export async function formatNotes(database: Database, noteIds: string[]): Promise<FormattedNote[]> {
  const yieldIfDue = createCheckpoint()
  await yieldIfDue()
  const orderedIds = database
    .select({ id: notes.id })
    .from(notes)
    .where(isInList(notes.id, noteIds))
    .orderBy(...PAGE_ORDER)
    .all()
    .map(row => row.id)

  const formattedNotes: FormattedNote[] = []
  for (const batchIds of splitIntoBatches(orderedIds, FORMAT_BATCH_SIZE)) {
    await yieldIfDue()
    for (const note of getExportedNotes(database, batchIds).filter(hasNoteText)) {
      formattedNotes.push({ id: note.id, markdown: formatNoteMarkdown(note) })
    }
  }
  return formattedNotes
}

export async function formatExport(
  database: Database,
  book: Book,
  noteIds: string[]
): Promise<string> {
  const formattedNotes = await formatNotes(database, noteIds)
  return [formatBookMarkdown(book, []), ...formattedNotes.map(note => note.markdown)].join("\n")
}

/** Returns each book's heading with its notes, in the order of `groups`. */
export async function formatGroups(database: Database, groups: BookNotes[]): Promise<string> {
  const sections: string[] = []
  for (const { book, noteIds } of groups) {
    sections.push(await formatExport(database, book, noteIds))
  }
  return sections.join("\n")
}

/** Like `formatExport` but synchronous, for the few notes of a preview. */
export function formatPreview(database: Database, book: Book, noteIds: string[]): string {
  return formatBookMarkdown(book, getNotes(database, noteIds))
}

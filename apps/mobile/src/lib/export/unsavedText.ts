import { and, eq, isNotNull, or } from "drizzle-orm"

import { isInList } from "@/lib/database/batches"
import { notes } from "@/lib/database/schema"
import { saveBlock } from "@/lib/editor/blockEdits"
import { askChoice } from "@/lib/feedback/dialog"
import { i18n } from "@/lib/i18n/i18n"
import { BLOCK_KINDS, getBlock } from "@/lib/notes/blocks"
import type { Database } from "@/services/services"

import { excludeIds, listEmptyNoteIds } from "./exportNotes"

const HAS_DRAFT = or(isNotNull(notes.excerptDraft), isNotNull(notes.thoughtDraft))

export function listUnsavedNoteIds(database: Database, bookId: string): string[] {
  const query = database
    .select({ id: notes.id })
    .from(notes)
    .where(and(eq(notes.bookId, bookId), HAS_DRAFT))
  return database.values<[string]>(query).flat()
}

/** Returns the notes of a book that are empty and have no draft to save either. */
export function listUnexportableNoteIds(database: Database, bookId: string): string[] {
  return excludeIds(listEmptyNoteIds(database, bookId), listUnsavedNoteIds(database, bookId))
}

/** Offers to save the drafts of `noteIds`, which an export omits. Returns false if canceled. */
export async function resolveUnsavedText(database: Database, noteIds: string[]): Promise<boolean> {
  const unsavedNotes = database
    .select()
    .from(notes)
    .where(and(isInList(notes.id, noteIds), HAS_DRAFT))
    .all()
  if (unsavedNotes.length === 0) return true

  const choice = await askChoice({
    title: i18n.t("exporting.unsaved.title", { count: unsavedNotes.length }),
    message: i18n.t("exporting.unsaved.message"),
    choices: [
      { value: "save", label: i18n.t("exporting.unsaved.save"), variant: "primary" },
      { value: "omit", label: i18n.t("exporting.unsaved.omit") },
    ],
  })
  if (choice !== "save") return choice === "omit"

  for (const note of unsavedNotes) {
    for (const kind of BLOCK_KINDS) {
      const { draft } = getBlock(note, kind)
      if (draft !== null) saveBlock(database, note.id, kind, draft)
    }
  }
  return true
}

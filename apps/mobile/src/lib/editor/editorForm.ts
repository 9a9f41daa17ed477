import type { Note } from "@/lib/database/schema"
import { BLOCK_KINDS, type BlockKind, getBlock } from "@/lib/notes/blocks"

/** The text in each of the editor's fields. */
export interface EditorFields {
  excerpt: string
  thought: string
  page: string
  /** Typed text that is not yet a tag of the note. */
  tagInput: string
}

export type FieldName = keyof EditorFields

export function formatPageField(page: number | null): string {
  return page === null ? "" : String(page)
}

/** A stored draft is restored as unsaved text. */
export function getInitialFields(note: Note): EditorFields {
  return {
    excerpt: note.excerptDraft ?? note.excerptText,
    thought: note.thoughtDraft ?? note.thoughtText,
    page: formatPageField(note.page),
    tagInput: "",
  }
}

export function getUnsavedBlocks(fields: EditorFields, note: Note): BlockKind[] {
  return BLOCK_KINDS.filter(kind => fields[kind] !== getBlock(note, kind).text)
}

export function hasUnsavedText(fields: EditorFields, note: Note): boolean {
  const hasPendingDetails = fields.page !== formatPageField(note.page) || fields.tagInput !== ""
  return hasPendingDetails || getUnsavedBlocks(fields, note).length > 0
}

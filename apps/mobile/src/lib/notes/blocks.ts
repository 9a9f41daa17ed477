import type { BlockStatus, Note } from "@/lib/database/schema"
import type { Database } from "@/services/services"

import { getNote, type NoteChanges, updateNote } from "./repository"

export const BLOCK_KINDS = ["excerpt", "thought"] as const
export type BlockKind = (typeof BLOCK_KINDS)[number]

/** The excerpt or the thought of a note, so that each rule is written once for both. */
export interface NoteBlock {
  text: string
  status: BlockStatus
  /** When the reader last saved this block. */
  savedAt: string | null
  /** Typed text that is not saved yet. */
  draft: string | null
  /** A recognition result that was not applied because the block is edited. */
  suggestion: string | null
  /** True from the first keystroke. Recognition never overwrites an edited block. */
  isEdited: boolean
  /** The last recognition found no text. */
  isResultEmpty: boolean
}

const BLOCK_COLUMNS = {
  excerpt: {
    text: "excerptText",
    status: "excerptStatus",
    savedAt: "excerptSavedAt",
    draft: "excerptDraft",
    suggestion: "excerptSuggestion",
    isEdited: "isExcerptEdited",
    isResultEmpty: "isExcerptResultEmpty",
  },
  thought: {
    text: "thoughtText",
    status: "thoughtStatus",
    savedAt: "thoughtSavedAt",
    draft: "thoughtDraft",
    suggestion: "thoughtSuggestion",
    isEdited: "isThoughtEdited",
    isResultEmpty: "isThoughtResultEmpty",
  },
} as const satisfies Record<BlockKind, Record<keyof NoteBlock, keyof Note>>

export function getBlock(note: Note, kind: BlockKind): NoteBlock {
  const columns = BLOCK_COLUMNS[kind]
  return {
    text: note[columns.text],
    status: note[columns.status],
    savedAt: note[columns.savedAt],
    draft: note[columns.draft],
    suggestion: note[columns.suggestion],
    isEdited: note[columns.isEdited],
    isResultEmpty: note[columns.isResultEmpty],
  }
}

/** Writes one block's columns and keeps `isChangedSinceExport` current. Ignores a deleted note. */
export function updateBlock(
  database: Database,
  noteId: string,
  kind: BlockKind,
  changes: Partial<NoteBlock>
): void {
  const note = getNote(database, noteId)
  if (!note) return

  const fields = Object.keys(changes) as (keyof NoteBlock)[]
  const noteChanges: NoteChanges = Object.fromEntries(
    fields.map(field => [BLOCK_COLUMNS[kind][field], changes[field]])
  )
  const isTextChanged = changes.text !== undefined && changes.text !== getBlock(note, kind).text
  if (isTextChanged && note.lastExportedAt !== null) noteChanges.isChangedSinceExport = true
  updateNote(database, noteId, noteChanges)
}

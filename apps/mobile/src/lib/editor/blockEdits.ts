import { getTimestamp } from "@/lib/database/timestamp"
import { type BlockKind, getBlock, type NoteBlock, updateBlock } from "@/lib/notes/blocks"
import { getNote } from "@/lib/notes/repository"
import type { Database } from "@/services/services"

/** What `applySuggestion` overwrote. Passing it to `updateBlock` undoes the replacement. */
export type ReplacedBlock = Pick<NoteBlock, "text" | "draft" | "suggestion" | "isEdited">

function readBlock(database: Database, noteId: string, kind: BlockKind): NoteBlock {
  const note = getNote(database, noteId)
  if (!note) throw new Error(`note ${noteId} does not exist`)
  return getBlock(note, kind)
}

/** Stores unsaved `text`, and marks the block edited so that recognition does not overwrite it. */
export function saveDraft(database: Database, noteId: string, kind: BlockKind, text: string): void {
  const draft = text === readBlock(database, noteId, kind).text ? null : text
  updateBlock(database, noteId, kind, { draft, isEdited: true })
}

export function discardDraft(database: Database, noteId: string, kind: BlockKind): void {
  updateBlock(database, noteId, kind, { draft: null })
}

export function saveBlock(database: Database, noteId: string, kind: BlockKind, text: string): void {
  const { suggestion } = readBlock(database, noteId, kind)
  updateBlock(database, noteId, kind, {
    text,
    savedAt: getTimestamp(),
    draft: null,
    suggestion: suggestion === text ? null : suggestion,
    isEdited: true,
    isResultEmpty: false,
  })
}

/** Replaces the text and the draft with `recognizedText`. The block is then no longer edited. */
export function applySuggestion(
  database: Database,
  noteId: string,
  kind: BlockKind,
  recognizedText: string
): ReplacedBlock {
  const { text, draft, suggestion, isEdited } = readBlock(database, noteId, kind)
  updateBlock(database, noteId, kind, {
    text: recognizedText,
    draft: null,
    suggestion: null,
    isEdited: false,
  })
  return { text, draft, suggestion, isEdited }
}

export function dismissSuggestion(database: Database, noteId: string, kind: BlockKind): void {
  updateBlock(database, noteId, kind, { suggestion: null })
}

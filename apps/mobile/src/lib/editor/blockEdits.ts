import { getTimestamp } from "@/lib/database/timestamp"
import {
  type BlockKind,
  getBlock,
  NO_SUGGESTION,
  type NoteBlock,
  updateBlock,
} from "@/lib/notes/blocks"
import { getNote } from "@/lib/notes/repository"
import type { Database } from "@/services/services"

/** What a choice of the reader overwrote. Passing it to `updateBlock` undoes the choice. */
export type ReplacedBlock = Omit<NoteBlock, "status" | "isResultEmpty">

export type ConflictChoice = "keepOwn" | "useOther" | "keepBoth"

export function readBlock(database: Database, noteId: string, kind: BlockKind): NoteBlock {
  const note = getNote(database, noteId)
  if (!note) throw new Error(`note ${noteId} does not exist`)
  return getBlock(note, kind)
}

function readReplacedBlock(database: Database, noteId: string, kind: BlockKind): ReplacedBlock {
  const { status, isResultEmpty, ...replacedBlock } = readBlock(database, noteId, kind)
  return replacedBlock
}

/** Stores unsaved `text`. Recognition does not overwrite a block that has a draft. */
export function saveDraft(database: Database, noteId: string, kind: BlockKind, text: string): void {
  const draft = text === readBlock(database, noteId, kind).text ? null : text
  updateBlock(database, noteId, kind, { draft })
}

export function discardDraft(database: Database, noteId: string, kind: BlockKind): void {
  updateBlock(database, noteId, kind, { draft: null })
}

export function saveBlock(database: Database, noteId: string, kind: BlockKind, text: string): void {
  const { suggestion, conflictingTexts } = readBlock(database, noteId, kind)
  updateBlock(database, noteId, kind, {
    text,
    savedAt: getTimestamp(),
    draft: null,
    ...(suggestion === text && NO_SUGGESTION),
    conflictingTexts: conflictingTexts.filter(otherText => otherText !== text),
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
  const replacedBlock = readReplacedBlock(database, noteId, kind)
  updateBlock(database, noteId, kind, {
    text: recognizedText,
    draft: null,
    recognitions: replacedBlock.suggestedRecognitions,
    ...NO_SUGGESTION,
    isEdited: false,
  })
  return replacedBlock
}

export function dismissSuggestion(database: Database, noteId: string, kind: BlockKind): void {
  updateBlock(database, noteId, kind, NO_SUGGESTION)
}

/** Removes `otherText` from the block's conflicting texts, and saves the text that the reader chose. */
export function resolveConflict(
  database: Database,
  noteId: string,
  kind: BlockKind,
  otherText: string,
  choice: ConflictChoice
): ReplacedBlock {
  const block = readReplacedBlock(database, noteId, kind)
  const bothTexts = [block.draft ?? block.text, otherText].filter(text => text !== "").join("\n\n")
  database.transaction(transaction => {
    const conflictingTexts = block.conflictingTexts.filter(text => text !== otherText)
    updateBlock(transaction, noteId, kind, { conflictingTexts })
    if (choice === "useOther") saveBlock(transaction, noteId, kind, otherText)
    if (choice === "keepBoth") saveBlock(transaction, noteId, kind, bothTexts)
  })
  return block
}

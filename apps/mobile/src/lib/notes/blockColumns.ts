import type { Note } from "@/lib/database/schema"

export const BLOCK_KINDS = ["excerpt", "thought"] as const
export type BlockKind = (typeof BLOCK_KINDS)[number]

/** The properties of a `NoteBlock`, with the columns that store them. */
export const BLOCK_COLUMNS = {
  text: { excerpt: "excerptText", thought: "thoughtText" },
  status: { excerpt: "excerptStatus", thought: "thoughtStatus" },
  /** When the reader last saved this block. */
  savedAt: { excerpt: "excerptSavedAt", thought: "thoughtSavedAt" },
  /** Typed text that is not saved yet. */
  draft: { excerpt: "excerptDraft", thought: "thoughtDraft" },
  /** A recognition result that was not applied, because the block has typed text or a draft. */
  suggestion: { excerpt: "excerptSuggestion", thought: "thoughtSuggestion" },
  /** Typed texts that a restore found beside `text`. They remain until the reader chooses. */
  conflictingTexts: { excerpt: "excerptConflictingTexts", thought: "thoughtConflictingTexts" },
  /** What `text` was recognized as, with its words: see blockWords.ts. */
  recognitions: { excerpt: "excerptRecognitions", thought: "thoughtRecognitions" },
  /** The same for `suggestion`. */
  suggestedRecognitions: {
    excerpt: "excerptSuggestedRecognitions",
    thought: "thoughtSuggestedRecognitions",
  },
  /** `text` comes from the reader, so recognition does not overwrite it. */
  isEdited: { excerpt: "isExcerptEdited", thought: "isThoughtEdited" },
  /** The last recognition found no text. */
  isResultEmpty: { excerpt: "isExcerptResultEmpty", thought: "isThoughtResultEmpty" },
} as const satisfies Record<string, Record<BlockKind, keyof Note>>

type BlockColumns = typeof BLOCK_COLUMNS

/** The excerpt or the thought of a note, so that each rule is written once for both. */
export type NoteBlock = { [Key in keyof BlockColumns]: Note[BlockColumns[Key][BlockKind]] }

export const NO_SUGGESTION: Partial<NoteBlock> = { suggestion: null, suggestedRecognitions: [] }

const BLOCK_KEYS = Object.keys(BLOCK_COLUMNS) as (keyof NoteBlock)[]

export function getBlock(note: Note, kind: BlockKind): NoteBlock {
  return Object.fromEntries(
    BLOCK_KEYS.map(key => [key, note[BLOCK_COLUMNS[key][kind]]])
  ) as NoteBlock
}

export function toNoteColumns(kind: BlockKind, block: Partial<NoteBlock>): Partial<Note> {
  const keys = BLOCK_KEYS.filter(key => block[key] !== undefined)
  return Object.fromEntries(keys.map(key => [BLOCK_COLUMNS[key][kind], block[key]]))
}

export function hasTypedText(block: NoteBlock): boolean {
  return block.isEdited && block.text.trim() !== ""
}

/** Returns the saved texts of `block` that come from the reader. */
export function listTypedTexts(block: NoteBlock): string[] {
  return hasTypedText(block) ? [block.text, ...block.conflictingTexts] : block.conflictingTexts
}

export function hasConflict(note: Note): boolean {
  return note.excerptConflictingTexts.length + note.thoughtConflictingTexts.length > 0
}

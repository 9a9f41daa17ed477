import type { Note } from "@/lib/database/schema"
import { BLOCK_KINDS, type BlockKind } from "@/lib/notes/blocks"
import {
  formatNotePage,
  formatPageLabel,
  type PageRange,
  parsePageLabel,
} from "@/lib/notes/pageLabel"

import type { ReplacedBlock } from "./blockEdits"

/** "tagInput" holds typed text that is not yet a tag of the note. */
export type FieldName = BlockKind | "page" | "tagInput"

export interface Field {
  /** What the input shows, including an input method's uncommitted text. */
  text: string
  savedText: string
  /** Why `text` was rejected as a page or a tag. */
  error?: string
  /** What a suggestion or a backup's text replaced, until the next keystroke. */
  replacedBlock?: ReplacedBlock
}

export type Fields = Record<FieldName, Field>

/** A stored draft is restored as unsaved text. */
export function createFields(note: Note): Fields {
  const page = formatNotePage(note)
  return {
    excerpt: { text: note.excerptDraft ?? note.excerptText, savedText: note.excerptText },
    thought: { text: note.thoughtDraft ?? note.thoughtText, savedText: note.thoughtText },
    page: { text: page, savedText: page },
    tagInput: { text: "", savedText: "" },
  }
}

export function isUnsaved(field: Field): boolean {
  return field.text !== field.savedText
}

function applySavedText(field: Field, savedText: string): Field {
  if (savedText === field.savedText) return field
  return { ...field, savedText, text: isUnsaved(field) ? field.text : savedText }
}

/** Takes over a changed note, such as one with a recognition result. Typed text stays. */
export function applyNote(fields: Fields, note: Note): Fields {
  return {
    excerpt: applySavedText(fields.excerpt, note.excerptText),
    thought: applySavedText(fields.thought, note.thoughtText),
    page: applySavedText(fields.page, formatNotePage(note)),
    tagInput: fields.tagInput,
  }
}

/** "blank" is an empty block that the reader has never saved. */
export type SaveState = "blank" | "unsaved" | "saved"

export function getSaveState(field: Field, savedAt: string | null): SaveState {
  if (isUnsaved(field)) return "unsaved"
  return field.text === "" && savedAt === null ? "blank" : "saved"
}

type PageInput =
  { outcome: "invalid" } | { outcome: "unchanged" } | { outcome: "changed"; range: PageRange }

/** A guess is saved as "29?", so that typing "29" is a change, which confirms it. */
export function resolvePageInput({ text, savedText }: Field): PageInput {
  const range = parsePageLabel(text)
  if (!range) return { outcome: "invalid" }
  const isUnchanged = text === savedText || formatPageLabel(range) === savedText
  return isUnchanged ? { outcome: "unchanged" } : { outcome: "changed", range }
}

export function getUnsavedBlocks(fields: Fields): BlockKind[] {
  return BLOCK_KINDS.filter(kind => isUnsaved(fields[kind]))
}

/** How an attempt to store the page or the tags ended. */
export type CommitOutcome = "saved" | "invalid" | "failed"

export type DetailOutcomes = Record<"page" | "tags", CommitOutcome>

export type UnsavedSubject = BlockKind | "both" | "details"

/** Returns what the reader is asked about before leaving. Invalid details cannot be saved. */
export function getUnsavedSubject(
  fields: Fields,
  { page, tags }: DetailOutcomes
): UnsavedSubject | "none" {
  const unsavedBlocks = getUnsavedBlocks(fields)
  if (unsavedBlocks.length > 0) return unsavedBlocks.length === 1 ? unsavedBlocks[0] : "both"
  return page === "failed" || tags === "failed" ? "details" : "none"
}

import { eq, inArray } from "drizzle-orm"

import { MAX_IMAGES_PER_NOTE, type Note, noteImages, notes } from "@/lib/database/schema"
import { cancelJobs, countUnfinishedNotes } from "@/lib/recognition/jobs"
import { mergeTags } from "@/lib/tags/parseTags"
import type { Database } from "@/services/services"

import { BLOCK_KINDS, type BlockKind, getBlock, type NoteBlock, updateBlock } from "./blocks"
import { getNotes, listNoteImages, type NoteChanges, updateNote } from "./repository"

export type MergeRefusal = "tooFewNotes" | "tooManyImages" | "unfinishedJob"

const UNFINISHED_HAN_SENTENCE = /[\p{Script=Han}，、]$/u
const UNFINISHED_LATIN_SENTENCE = /[\p{Script=Latin}\d,;]$/u
const UNFINISHED_WORD = /\p{L}[-—]$/u

/** A sentence that continues on the next page stays one paragraph. */
function getExcerptSeparator(previous: string, next: string): string {
  if (/^\p{Script=Han}/u.test(next) && UNFINISHED_HAN_SENTENCE.test(previous)) return ""
  if (/^\p{Ll}/u.test(next)) {
    if (UNFINISHED_WORD.test(previous)) return ""
    if (UNFINISHED_LATIN_SENTENCE.test(previous)) return " "
  }
  return "\n\n"
}

export function joinBlockTexts(kind: BlockKind, texts: string[]): string {
  const parts = texts.map(text => text.trim()).filter(text => text !== "")
  if (kind === "thought") return parts.join("\n\n")
  return parts
    .map((part, index) => (index === 0 ? part : getExcerptSeparator(parts[index - 1], part) + part))
    .join("")
}

function mergeBlocks(parts: Note[], kind: BlockKind): Partial<NoteBlock> {
  const blocks = parts.map(note => getBlock(note, kind))
  const hasDraft = blocks.some(block => block.draft !== null)
  const savedTexts = blocks.map(block => block.text)
  const draftTexts = blocks.map(block => block.draft ?? block.text)
  return {
    text: joinBlockTexts(kind, savedTexts),
    draft: hasDraft ? joinBlockTexts(kind, draftTexts) : null,
    status: "done",
    suggestion: null,
    isEdited: true,
    isResultEmpty: false,
  }
}

function mergeExportStates(parts: Note[]): NoteChanges {
  const isExported = parts.every(note => note.lastExportedAt !== null)
  if (!isExported) return { lastExportedAt: null, isChangedSinceExport: false }
  return { isChangedSinceExport: parts.some(note => note.isChangedSinceExport) }
}

/** Returns why the notes cannot be merged, or null if they can. */
export function getMergeRefusal(database: Database, noteIds: string[]): MergeRefusal | null {
  if (noteIds.length < 2) return "tooFewNotes"
  const images = database
    .select({ id: noteImages.id })
    .from(noteImages)
    .where(inArray(noteImages.noteId, noteIds))
    .all()
  if (images.length > MAX_IMAGES_PER_NOTE) return "tooManyImages"
  return countUnfinishedNotes(database, noteIds) > 0 ? "unfinishedJob" : null
}

/** Merges the notes into the first in page order. Throws if `getMergeRefusal` gives a reason. */
export function mergeNotes(database: Database, noteIds: string[]): void {
  const refusal = getMergeRefusal(database, noteIds)
  if (refusal) throw new Error(`cannot merge ${noteIds.length} notes: ${refusal}`)

  const parts = getNotes(database, noteIds)
  const [targetId, ...otherIds] = parts.map(note => note.id)
  const images = parts.flatMap(note => listNoteImages(database, note.id))
  const tags = mergeTags(...parts.map(note => note.tags))
  database.transaction(transaction => {
    cancelJobs(transaction, targetId)
    for (const [order, image] of images.entries()) {
      transaction
        .update(noteImages)
        .set({ noteId: targetId, order })
        .where(eq(noteImages.id, image.id))
        .run()
    }
    for (const kind of BLOCK_KINDS) {
      updateBlock(transaction, targetId, kind, mergeBlocks(parts, kind))
    }
    updateNote(transaction, targetId, { tags, ...mergeExportStates(parts) })
    transaction.delete(notes).where(inArray(notes.id, otherIds)).run()
  })
}

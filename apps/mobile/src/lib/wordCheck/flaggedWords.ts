import { findWords, type TextRange } from "@margent/shared"
import { and, eq, sql } from "drizzle-orm"

import { HAS_FLAGGED_WORDS, notes } from "@/lib/database/schema"
import { BLOCK_KINDS, type BlockKind, getBlock, type NoteBlock } from "@/lib/notes/blocks"
import { getBlockWords, hasFlaggedWords, hasUnreadableText } from "@/lib/notes/blockWords"
import { getNotesWithImages, type NoteWithImages } from "@/lib/notes/images"
import { PAGE_ORDER } from "@/lib/notes/repository"
import type { Database } from "@/services/services"

/** A low-confidence word that the reader has not checked. Its range is in the block's saved text. */
export interface FlaggedWord extends TextRange {
  /** Stays the same while the text around the word changes. */
  id: string
  noteId: string
  kind: BlockKind
  text: string
  alternatives: string[]
}

interface CachedWords {
  /** Changes with each field of the note, and with the removal of a photo. */
  version: string
  words: FlaggedWord[]
}

const cacheByDatabase = new WeakMap<Database, Map<string, CachedWords>>()

const OTHER_SCRIPT_PATTERN = /(?![\p{Script=Latin}\p{Script=Han}])\p{L}/u

/**
 * Whether print in an unknown script is still missing from the block. A word check and a merge also
 * set `isEdited`, so only added words or letters of another script show that the reader has typed it.
 */
export function lacksUnreadableText(block: NoteBlock): boolean {
  if (!hasUnreadableText(block)) return false
  if (!block.isEdited) return true
  const recognizedWords = block.recognitions.flatMap(({ text }) => findWords(text))
  const hasAddedWords = findWords(block.text).length > recognizedWords.length
  return !hasAddedWords && !OTHER_SCRIPT_PATTERN.test(block.text)
}

/** A block with a draft has none, because a check would save text that the reader has not saved. */
export function findFlaggedWords(note: NoteWithImages, kind: BlockKind): FlaggedWord[] {
  const block = getBlock(note, kind)
  if (block.draft !== null || !hasFlaggedWords(block)) return []
  return getBlockWords(note, kind)
    .filter(word => word.isLowConfidence)
    .map(({ recognitionIndex, wordIndex, start, end, alternatives }) => ({
      id: [note.id, kind, recognitionIndex, wordIndex].join("/"),
      noteId: note.id,
      kind,
      start,
      end,
      text: block.text.slice(start, end),
      alternatives,
    }))
}

/** Returns a book's words in page order. It runs after every write, so it reads only changed notes. */
export function listFlaggedWords(database: Database, bookId: string): FlaggedWord[] {
  const query = database
    .select({ id: notes.id, version: sql`${notes.editIds} || ${notes.removedImageKeys}` })
    .from(notes)
    .where(and(eq(notes.bookId, bookId), HAS_FLAGGED_WORDS))
    .orderBy(...PAGE_ORDER)
  const versionByNoteId = new Map(database.values<[string, string]>(query))
  const noteIds = [...versionByNoteId.keys()]

  const cache = cacheByDatabase.get(database) ?? new Map<string, CachedWords>()
  cacheByDatabase.set(database, cache)
  const changedIds = noteIds.filter(id => cache.get(id)?.version !== versionByNoteId.get(id))
  for (const note of changedIds.length > 0 ? getNotesWithImages(database, changedIds) : []) {
    const words = BLOCK_KINDS.flatMap(kind => findFlaggedWords(note, kind))
    cache.set(note.id, { version: versionByNoteId.get(note.id) ?? "", words })
  }
  return noteIds.flatMap(id => cache.get(id)?.words ?? [])
}

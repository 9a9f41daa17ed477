import type { Note } from "@/lib/database/schema"
import { saveBlock } from "@/lib/editor/blockEdits"
import { isSameValue } from "@/lib/edits/fields"
import { getBlock, type NoteBlock, toNoteColumns } from "@/lib/notes/blocks"
import { confirmWords, getBlockWords } from "@/lib/notes/blockWords"
import { getExportStateAfterRestore } from "@/lib/notes/exportState"
import { getNotesWithImages } from "@/lib/notes/images"
import { getNote, markNoteEdited, updateNote } from "@/lib/notes/repository"
import type { Database } from "@/services/services"

import { findFlaggedWords, type FlaggedWord } from "./flaggedWords"
import { replaceWord } from "./replaceWord"

/** What `undoCheck` needs. */
export interface WordCheck {
  word: FlaggedWord
  noteBefore: Note
  noteAfter: Note
}

/**
 * Saves the block with `replacement` in place of `word`, as the reader's edit. The word's own text
 * keeps it, and an empty one removes it. Returns null, without a write, if `word` is outdated.
 */
export function checkWord(
  database: Database,
  word: FlaggedWord,
  replacement: string
): WordCheck | null {
  const { noteId, kind } = word
  const noteBefore = getNotesWithImages(database, [noteId]).at(0)
  const flaggedWords = noteBefore ? findFlaggedWords(noteBefore, kind) : []
  if (!noteBefore || !flaggedWords.some(flaggedWord => isSameValue(flaggedWord, word))) return null

  const blockWords = getBlockWords(noteBefore, kind).filter(({ start }) => start === word.start)
  const text = replaceWord(getBlock(noteBefore, kind).text, word, replacement)
  database.transaction(transaction => {
    confirmWords(transaction, noteId, kind, blockWords)
    saveBlock(transaction, noteId, kind, text)
    markNoteEdited(transaction, noteId)
  })
  const noteAfter = getNote(database, noteId)
  return noteAfter && { word, noteBefore, noteAfter }
}

/** Returns false, without a write, if the block has changed since the check. */
export function undoCheck(database: Database, { word, noteBefore, noteAfter }: WordCheck): boolean {
  function getCheckedValues(note: Note): Partial<NoteBlock> {
    const { text, draft, savedAt, isEdited, recognitions } = getBlock(note, word.kind)
    return { text, draft, savedAt, isEdited, recognitions }
  }

  const note = getNote(database, word.noteId)
  if (!note || !isSameValue(getCheckedValues(note), getCheckedValues(noteAfter))) return false

  const changes = toNoteColumns(word.kind, getCheckedValues(noteBefore))
  const exportState = getExportStateAfterRestore({ ...note, ...changes }, [noteBefore, note])
  updateNote(database, note.id, { ...changes, ...exportState })
  return true
}

// The reader's ways to regroup notes. Each returns what its undo needs.
import type { TextRange } from "@margent/shared"

import type { Library } from "@/lib/library/library"
import type { NoteWithImages } from "@/lib/notes/images"
import { mergeNotes } from "@/lib/notes/mergeNotes"
import { markNoteEdited } from "@/lib/notes/repository"
import { findParagraphs } from "@/lib/notes/textSections"
import { type Rearrangement, rearrangeNotes } from "@/lib/notes/undo"
import { countUnfinishedNotes } from "@/lib/recognition/jobs"
import type { Database } from "@/services/services"

import { hasUndecidedText, splitNote } from "./splitNote"

export type SplitRefusal = "unfinishedJob" | "undecidedText" | "onePassage"

/** Returns why the note cannot be split, or null if it can. */
export function getSplitRefusal(database: Database, note: NoteWithImages): SplitRefusal | null {
  if (countUnfinishedNotes(database, [note.id]) > 0) return "unfinishedJob"
  if (hasUndecidedText(note)) return "undecidedText"
  return findParagraphs(note.excerptText).length < 2 ? "onePassage" : null
}

/** Makes a note of each paragraph of the excerpt. */
export function applySplit(library: Library, noteId: string): Rearrangement {
  return rearrangeNotes(library, "split", [noteId], (transactionLibrary, [note]) => {
    markNoteEdited(transactionLibrary.database, noteId)
    return { [noteId]: splitNote(transactionLibrary, note) }
  })
}

export function applyMerge(
  library: Library,
  noteIds: string[],
  spellings?: string[]
): Rearrangement {
  return rearrangeNotes(library, "merge", noteIds, ({ database }) => {
    mergeNotes(database, noteIds, spellings)
    return Object.fromEntries(noteIds.map(id => [id, noteIds]))
  })
}

/** Divides `text` before the paragraph at `index`, which counts from the end if it is negative. */
function divideText(text: string, index: number): TextRange[] {
  const paragraphs = findParagraphs(text)
  return [paragraphs.slice(0, index), paragraphs.slice(index)]
    .filter(group => group.length > 0)
    .map(group => ({ start: group[0].start, end: group[group.length - 1].end }))
}

/** Merges the last passage of one note with the first of the next. Other passages stay on their pages. */
export function applyJoin(
  library: Library,
  previousId: string,
  nextId: string,
  spellings?: string[]
): Rearrangement {
  const noteIds = [previousId, nextId]
  return rearrangeNotes(library, "merge", noteIds, (transactionLibrary, [previous, next]) => {
    const previousIds = splitNote(
      transactionLibrary,
      previous,
      divideText(previous.excerptText, -1)
    )
    const nextIds = splitNote(transactionLibrary, next, divideText(next.excerptText, 1))
    const joinedId = previousIds[1] ?? previous.id
    mergeNotes(transactionLibrary.database, [joinedId, next.id], spellings)
    return { [previous.id]: previousIds, [next.id]: [joinedId, ...nextIds] }
  })
}

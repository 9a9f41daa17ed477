import { useDatabaseQuery } from "@/lib/database/queries"
import type { Note } from "@/lib/database/schema"

import { countNotes, getNote, listNoteIds } from "./repository"

export function useNote(noteId: string): Note | null {
  return useDatabaseQuery(["note", noteId], database => getNote(database, noteId))
}

export function useNoteCount(bookId: string): number {
  return useDatabaseQuery(["noteCount", bookId], database => countNotes(database, bookId))
}

/** Lists read ids only, and each visible row reads its own note. */
export function useNoteIds(bookId: string, maxCount?: number): string[] {
  return useDatabaseQuery(["noteIds", bookId, maxCount], database =>
    listNoteIds(database, bookId, maxCount)
  )
}

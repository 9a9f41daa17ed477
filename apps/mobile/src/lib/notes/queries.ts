import { useDatabaseQuery } from "@/lib/database/queries"
import type { Note } from "@/lib/database/schema"

import { getNote, listNoteIds } from "./repository"

export function useNote(noteId: string): Note | null {
  return useDatabaseQuery(["note", noteId], database => getNote(database, noteId))
}

/** Lists read ids only, and each visible row reads its own note. */
export function useNoteIds(bookId: string): string[] {
  return useDatabaseQuery(["noteIds", bookId], database => listNoteIds(database, bookId))
}

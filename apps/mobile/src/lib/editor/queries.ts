import { useState } from "react"

import { useDatabaseQuery } from "@/lib/database/queries"
import type { Note, NoteImage } from "@/lib/database/schema"
import { useLibrary } from "@/lib/library/LibraryContext"
import { getNote, listNoteIds, listNoteImages } from "@/lib/notes/repository"

/** Shares no cache entry with the list's rows: a keystroke refreshes no query, so theirs lack drafts. */
export function useEditorNote(noteId: string): Note | null {
  return useDatabaseQuery(["editorNote", noteId], database => getNote(database, noteId))
}

export function useNoteImages(noteId: string): NoteImage[] {
  return useDatabaseQuery(["noteImages", noteId], database => listNoteImages(database, noteId))
}

/**
 * Returns the book's notes in their order when the editor opened. A corrected page number thus does
 * not change which note is next, and a save reads no other note.
 */
export function useInitialNoteOrder(note: Note | null): string[] {
  const { database } = useLibrary()
  const [noteIds] = useState(() => (note ? listNoteIds(database, note.bookId) : []))
  return noteIds
}

import type { Book } from "@/lib/database/schema"

export interface BookNotes {
  book: Book
  noteIds: string[]
}

/** The notes of one Copy or Share, from one book or from several. */
export interface NoteExport {
  /** Names the shared file. */
  title: string
  groups: BookNotes[]
}

export function createBookExport(book: Book, noteIds: string[]): NoteExport {
  return { title: book.title, groups: [{ book, noteIds }] }
}

export function flattenNoteIds(groups: BookNotes[]): string[] {
  return groups.flatMap(group => group.noteIds)
}

/** Keeps the notes in `noteIds`, and the groups that have one of them. */
export function filterGroups(groups: BookNotes[], noteIds: string[]): BookNotes[] {
  const noteIdSet = new Set(noteIds)
  return groups
    .map(group => ({ ...group, noteIds: group.noteIds.filter(id => noteIdSet.has(id)) }))
    .filter(group => group.noteIds.length > 0)
}

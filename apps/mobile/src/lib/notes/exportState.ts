// How a note's vault status follows an edit, a move, Merge and a restore. An append sets it.
import type { Note } from "@/lib/database/schema"
import { isSameValue } from "@/lib/edits/fields"
import type { MarkdownNote } from "@/lib/markdown/formatNoteMarkdown"

export const EXPORT_STATE_COLUMNS = [
  "lastExportedAt",
  "isChangedSinceExport",
  "exportTimesByBookId",
] as const
type ExportState = Pick<Note, (typeof EXPORT_STATE_COLUMNS)[number]>

function getExportedContent({
  page,
  lastPage,
  excerptText,
  thoughtText,
  tags,
}: Note): Required<MarkdownNote> {
  return { page, lastPage, excerptText, thoughtText, tags }
}

/** Whether the last append of `exportedNote` wrote what `note` now holds. */
function hasExported(exportedNote: Note, note: Note): boolean {
  if (exportedNote.lastExportedAt === null || exportedNote.isChangedSinceExport) return false
  return isSameValue(getExportedContent(exportedNote), getExportedContent(note))
}

function getLatestTime(timestamps: (string | null)[]): string | null {
  return (
    timestamps
      .filter(timestamp => timestamp !== null)
      .sort()
      .at(-1) ?? null
  )
}

function getExportTimes(note: Note): ExportState["exportTimesByBookId"] {
  const { bookId, lastExportedAt, exportTimesByBookId } = note
  return lastExportedAt === null
    ? exportTimesByBookId
    : { ...exportTimesByBookId, [bookId]: lastExportedAt }
}

/** Returns the state of a note in book `bookId` that combines the notes `sources`. */
function combineExportStates(sources: Note[], bookId: string, isUpToDate: boolean): ExportState {
  const isInBook = (note: Note): boolean => note.bookId === bookId
  const lastExportedAt = getLatestTime(sources.filter(isInBook).map(note => note.lastExportedAt))
  const exportTimes = sources.map(note =>
    isInBook(note) ? note.exportTimesByBookId : getExportTimes(note)
  )
  return {
    lastExportedAt,
    isChangedSinceExport: lastExportedAt !== null && !isUpToDate,
    exportTimesByBookId: Object.assign({}, ...exportTimes),
  }
}

export function isChangedAfterEdit(before: Note, after: Note): boolean {
  return before.lastExportedAt !== null && !hasExported(before, after)
}

/** A moved note is new, unless it was appended from a book with the same vault file. */
export function getExportStateAfterMove(note: Note, sameFileBookIds: string[]): ExportState {
  const exportTimesByBookId = getExportTimes(note)
  const lastExportedAt = getLatestTime(
    sameFileBookIds.map(bookId => exportTimesByBookId[bookId] ?? null)
  )
  return { lastExportedAt, isChangedSinceExport: lastExportedAt !== null, exportTimesByBookId }
}

/** With one appended part the note counts as appended, so that Append asks before it repeats it. */
export function getExportStateAfterMerge(parts: Note[]): ExportState {
  const isUpToDate = parts.every(part => hasExported(part, part))
  return combineExportStates(parts, parts[0].bookId, isUpToDate)
}

/** `note` is in the vault if either of its `versions` was appended with the same content. */
export function getExportStateAfterRestore(note: Note, versions: Note[]): ExportState {
  const isUpToDate = versions.some(
    version => version.bookId === note.bookId && hasExported(version, note)
  )
  return combineExportStates(versions, note.bookId, isUpToDate)
}

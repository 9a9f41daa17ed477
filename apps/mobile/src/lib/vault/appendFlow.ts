import type { Book } from "@/lib/database/schema"
import { requireNotesWithText, shareNotes, showExportToast } from "@/lib/export/exportActions"
import { countConflictingNotes } from "@/lib/export/exportNotes"
import { createBookExport } from "@/lib/export/noteExport"
import { resolveUnsavedText } from "@/lib/export/unsavedText"
import { i18n } from "@/lib/i18n/i18n"
import type { Library } from "@/lib/library/library"
import { countUnfinishedNotes } from "@/lib/recognition/jobs"

import type { AppendRequest } from "./append"
import { appendBooks } from "./appendBooks"
import {
  askAppendScope,
  confirmConflictingNotes,
  confirmShareFallback,
  confirmUnfinishedNotes,
} from "./appendPrompts"
import { listExportTimes, type NoteExportTime } from "./journal"
import { resolveFailure } from "./resolveFailure"

/** Asks about notes that were appended before. Returns null if the reader cancels. */
async function createRequest(book: Book, notes: NoteExportTime[]): Promise<AppendRequest | null> {
  const newNotes = notes.filter(note => note.lastExportedAt === null)
  const exportedCount = notes.length - newNotes.length
  const scope = exportedCount > 0 ? await askAppendScope(exportedCount, newNotes.length) : "new"
  return scope && { book, notes: scope === "all" ? notes : newNotes }
}

/** Retries after each resolved failure. Returns the file's name, or null if the reader cancels. */
async function appendWithRetries(library: Library, request: AppendRequest): Promise<string | null> {
  const [result] = await appendBooks(library, [request])
  if (result.status === "appended") return result.fileName
  if (result.status === "failed") library.system.playHaptic("error")
  return (await resolveFailure(library, result)) ? appendWithRetries(library, request) : null
}

/** Appends the notes with every question and message. Returns whether they reached the file. */
export async function runAppendFlow(
  library: Library,
  book: Book,
  noteIds: string[]
): Promise<boolean> {
  const { database, system, vault } = library
  if (!(await resolveUnsavedText(database, noteIds))) return false

  const notes = listExportTimes(database, requireNotesWithText(database, [{ book, noteIds }]))
  if (notes.length === 0) return false
  if (!vault.isAvailable()) {
    if (await confirmShareFallback()) await shareNotes(library, createBookExport(book, noteIds))
    return false
  }
  const unfinishedCount = countUnfinishedNotes(database, noteIds)
  if (unfinishedCount > 0 && !(await confirmUnfinishedNotes(unfinishedCount))) return false

  const conflictCount = countConflictingNotes(database, noteIds)
  if (conflictCount > 0 && !(await confirmConflictingNotes(conflictCount))) return false
  const request = await createRequest(book, notes)
  if (!request) return false
  const fileName = await appendWithRetries(library, request)
  if (fileName === null) return false

  system.playHaptic("success")
  const message = i18n.t("vault.appended", { count: request.notes.length, fileName })
  const exportedIds = notes.map(note => note.id)
  showExportToast(database, message, noteIds, exportedIds)
  return true
}

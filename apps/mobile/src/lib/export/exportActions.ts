import type { Book } from "@/lib/database/schema"
import { showErrorToast, showToast } from "@/lib/feedback/toast"
import { i18n } from "@/lib/i18n/i18n"
import type { Library } from "@/lib/library/library"
import type { Database } from "@/services/services"

import {
  countGuessedPages,
  excludeIds,
  formatExport,
  listEmptyNoteIds,
  shareExport,
} from "./exportNotes"

/** Returns a line for the empty notes that an export skips, and one for its guessed pages. */
export function listExportNotices(skippedCount: number, guessedCount: number): string[] {
  const notices: string[] = []
  if (skippedCount > 0) notices.push(i18n.t("exporting.skipped", { count: skippedCount }))
  if (guessedCount > 0) notices.push(i18n.t("exporting.guessed", { count: guessedCount }))
  return notices
}

export function showExportToast(
  database: Database,
  message: string,
  selectedIds: string[],
  exportedIds: string[]
): void {
  const skippedCount = selectedIds.length - exportedIds.length
  const notices = listExportNotices(skippedCount, countGuessedPages(database, exportedIds))
  showToast([message, ...notices].join("\n"))
}

/** Returns those of `noteIds` that have saved text. If there are none, it tells the reader. */
export function requireNotesWithText(database: Database, book: Book, noteIds: string[]): string[] {
  const exportedIds = excludeIds(noteIds, listEmptyNoteIds(database, book.id))
  if (exportedIds.length === 0)
    showErrorToast(i18n.t("exporting.noText", { count: noteIds.length }))
  return exportedIds
}

export async function shareNotes(library: Library, book: Book, noteIds: string[]): Promise<void> {
  if (requireNotesWithText(library.database, book, noteIds).length === 0) return
  try {
    await shareExport(library, book, noteIds)
  } catch (error) {
    library.errorLog.recordError("export.share", error)
    showErrorToast(i18n.t("exporting.shareFailed"))
  }
}

export async function copyNotes(library: Library, book: Book, noteIds: string[]): Promise<void> {
  const { database, sharing, system } = library
  const exportedIds = requireNotesWithText(database, book, noteIds)
  const count = exportedIds.length
  if (count === 0) return
  try {
    await sharing.copyText(await formatExport(database, book, noteIds))
    system.playHaptic("success")
    showExportToast(database, i18n.t("exporting.copied", { count }), noteIds, exportedIds)
  } catch (error) {
    library.errorLog.recordError("export.copy", error)
    showErrorToast(i18n.t("exporting.copyFailed"), {
      label: i18n.t("exporting.share"),
      onPress: () => void shareNotes(library, book, noteIds),
    })
  }
}

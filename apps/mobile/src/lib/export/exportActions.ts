import { showErrorToast, showToast } from "@/lib/feedback/toast"
import { shareBytes } from "@/lib/files/temporaryFiles"
import { i18n } from "@/lib/i18n/i18n"
import type { Library } from "@/lib/library/library"
import type { Database } from "@/services/services"

import { countGuessedPages, excludeIds, formatGroups, listEmptyNoteIds } from "./exportNotes"
import { getMarkdownFileName } from "./fileName"
import { type BookNotes, filterGroups, flattenNoteIds, type NoteExport } from "./noteExport"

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

/** Returns the notes of `groups` that have saved text. If there are none, it tells the reader. */
export function requireNotesWithText(database: Database, groups: BookNotes[]): string[] {
  const noteIds = flattenNoteIds(groups)
  const emptyIds = groups.flatMap(({ book }) => listEmptyNoteIds(database, book.id))
  const exportedIds = excludeIds(noteIds, emptyIds)
  if (exportedIds.length === 0)
    showErrorToast(i18n.t("exporting.noText", { count: noteIds.length }))
  return exportedIds
}

export async function shareNotes(library: Library, { title, groups }: NoteExport): Promise<void> {
  const exportedIds = requireNotesWithText(library.database, groups)
  if (exportedIds.length === 0) return
  try {
    const markdown = await formatGroups(library.database, filterGroups(groups, exportedIds))
    const bytes = new TextEncoder().encode(markdown)
    await shareBytes(library, getMarkdownFileName(title), bytes, "text/markdown")
  } catch (error) {
    library.errorLog.recordError("export.share", error)
    showErrorToast(i18n.t("exporting.shareFailed"))
  }
}

export async function copyNotes(library: Library, noteExport: NoteExport): Promise<void> {
  const { database, sharing, system } = library
  const { groups } = noteExport
  const exportedIds = requireNotesWithText(database, groups)
  if (exportedIds.length === 0) return
  try {
    await sharing.copyText(await formatGroups(database, filterGroups(groups, exportedIds)))
    system.playHaptic("success")
    const message = i18n.t("exporting.copied", { count: exportedIds.length })
    showExportToast(database, message, flattenNoteIds(groups), exportedIds)
  } catch (error) {
    library.errorLog.recordError("export.copy", error)
    showErrorToast(i18n.t("exporting.copyFailed"), {
      label: i18n.t("exporting.share"),
      onPress: () => void shareNotes(library, noteExport),
    })
  }
}

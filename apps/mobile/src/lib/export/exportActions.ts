import type { Book } from "@/lib/database/schema"
import { showErrorToast, showToast } from "@/lib/feedback/toast"
import { i18n } from "@/lib/i18n/i18n"
import type { Library } from "@/lib/library/library"

import { excludeIds, formatExport, listEmptyNoteIds, shareExport } from "./exportNotes"

/** Shows `message`, and on a second line how many empty notes were skipped. */
export function showExportToast(message: string, skippedCount: number): void {
  const skippedMessage = i18n.t("exporting.skipped", { count: skippedCount })
  showToast(skippedCount > 0 ? `${message}\n${skippedMessage}` : message)
}

export async function shareNotes(library: Library, book: Book, noteIds: string[]): Promise<void> {
  try {
    await shareExport(library, book, noteIds)
  } catch (error) {
    library.errorLog.recordError("export.share", error)
    showErrorToast(i18n.t("exporting.shareFailed"))
  }
}

export async function copyNotes(library: Library, book: Book, noteIds: string[]): Promise<void> {
  const { database, sharing, system } = library
  const count = excludeIds(noteIds, listEmptyNoteIds(database, book.id)).length
  if (count === 0) {
    showErrorToast(i18n.t("exporting.noText", { count: noteIds.length }))
    return
  }
  try {
    await sharing.copyText(await formatExport(database, book, noteIds))
    system.playHaptic("success")
    showExportToast(i18n.t("exporting.copied", { count }), noteIds.length - count)
  } catch (error) {
    library.errorLog.recordError("export.copy", error)
    showErrorToast(i18n.t("exporting.copyFailed"), {
      label: i18n.t("exporting.share"),
      onPress: () => void shareNotes(library, book, noteIds),
    })
  }
}

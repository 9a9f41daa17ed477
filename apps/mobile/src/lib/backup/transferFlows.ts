import { getTimestamp } from "@/lib/database/timestamp"
import { askChoice } from "@/lib/feedback/dialog"
import { showToast } from "@/lib/feedback/toast"
import { i18n } from "@/lib/i18n/i18n"
import type { Library } from "@/lib/library/library"
import { updateSettings } from "@/lib/settings/repository"

import { BackupError } from "./backupError"
import { createBackup } from "./createBackup"
import type { RestoreSummary } from "./mergeManifest"
import { restoreBackup } from "./restoreBackup"
import type { TransferOptions } from "./transfer"
import { type TransferKind, useTransferStore } from "./transferStore"

async function showNotice(
  title: string,
  message: string,
  label: string = i18n.t("common.close")
): Promise<void> {
  useTransferStore.setState({ isSheetOpen: false })
  await askChoice({ title, message, choices: [], cancelLabel: label })
}

async function shareBackup(library: Library, options: TransferOptions): Promise<void> {
  const { database, files, sharing } = library
  const { sharedUri } = useTransferStore.getState()
  if (sharedUri !== null) await files.deleteTemporaryFile(sharedUri)

  const { uri, missingFileCount } = await createBackup(library, options)
  useTransferStore.setState({ sharedUri: uri, isSheetOpen: false, progress: 1 })
  await sharing.shareFile(uri, "application/zip")
  updateSettings(database, { lastBackupAt: getTimestamp() })
  if (missingFileCount > 0) {
    void showNotice(
      i18n.t("backup.missingFiles.title", { count: missingFileCount }),
      i18n.t("backup.missingFiles.message")
    )
  }
}

function describeSummary(summary: RestoreSummary): string {
  const keys = Object.keys(summary) as (keyof RestoreSummary)[]
  return keys
    .filter(key => summary[key] > 0)
    .map(key => i18n.t(`backup.summary.${key}`, { count: summary[key] }))
    .join("\n")
}

async function pickAndRestore(library: Library, options: TransferOptions): Promise<void> {
  const uri = await library.sharing.pickDocument()
  if (uri === null) return
  try {
    const description = describeSummary(await restoreBackup(library, uri, options))
    library.system.playHaptic("success")
    const title = i18n.t(description ? "backup.summary.title" : "backup.unchanged.title")
    void showNotice(title, description || i18n.t("backup.unchanged.message"), i18n.t("backup.done"))
  } finally {
    await Promise.allSettled([library.files.deleteTemporaryFile(uri)])
  }
}

/** Runs a backup or a restore behind the progress sheet, and tells the reader how it ended. */
export async function runTransfer(library: Library, kind: TransferKind): Promise<void> {
  const controller = new AbortController()
  useTransferStore.setState({ kind, controller, progress: 0, isSheetOpen: true })
  library.system.setKeepAwake(true)
  const runFlow = kind === "backup" ? shareBackup : pickAndRestore
  try {
    await runFlow(library, {
      signal: controller.signal,
      onProgress: progress => useTransferStore.setState({ progress }),
    })
  } catch (error) {
    if (controller.signal.aborted) {
      showToast(i18n.t(`backup.${kind}.canceled`))
    } else {
      const reason = error instanceof BackupError ? error.reason : "unknown"
      library.system.playHaptic("error")
      const message = i18n.t("backup.failure", { reason: i18n.t(`backup.errors.${reason}`) })
      void showNotice(i18n.t(`backup.${kind}.failed`), message)
    }
  } finally {
    library.system.setKeepAwake(false)
    useTransferStore.setState({ controller: null, isSheetOpen: false })
  }
}

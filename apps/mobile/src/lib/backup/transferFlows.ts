import { getTimestamp } from "@/lib/database/timestamp"
import { askChoice, showNotice } from "@/lib/feedback/dialog"
import { showToast } from "@/lib/feedback/toast"
import { deleteTemporaryFiles } from "@/lib/files/temporaryFiles"
import { i18n } from "@/lib/i18n/i18n"
import type { Library } from "@/lib/library/library"
import { updateSettings } from "@/lib/settings/repository"
import type { FileStore } from "@/services/fileStore"

import { BackupError } from "./backupError"
import type { RestoreSummary } from "./commitRestore"
import { createBackup } from "./createBackup"
import { describeRestore } from "./describeRestore"
import { exportBackup } from "./exportBackup"
import { restoreBackup } from "./restoreBackup"
import type { TransferOptions } from "./transfer"
import { type TransferKind, useTransferStore } from "./transferStore"

type OpenNote = (noteId: string) => void

function closeProgressSheet({ system }: Library): void {
  system.setKeepAwake(false)
  useTransferStore.setState({ controller: null, isSheetOpen: false })
}

async function deleteUnsharedBackup(files: FileStore, uri: string): Promise<void> {
  if (uri !== useTransferStore.getState().sharedBackupUri) await files.deleteTemporaryFile(uri)
}

async function runBackupFlow(library: Library, options: TransferOptions): Promise<void> {
  const { database, files, sharing, system } = library
  const { sharedBackupUri } = useTransferStore.getState()
  if (sharedBackupUri !== null) await files.deleteTemporaryFile(sharedBackupUri)

  const { uri, missingFileCount } = await createBackup(library, options)
  useTransferStore.setState({ progress: 1 })
  closeProgressSheet(library)
  const isExported = await exportBackup(sharing, uri).finally(() =>
    deleteUnsharedBackup(files, uri)
  )
  if (!isExported) {
    showToast(i18n.t("backup.backup.canceled"))
    return
  }

  updateSettings(database, { lastBackupAt: getTimestamp() })
  system.playHaptic("success")
  if (missingFileCount === 0) {
    showToast(i18n.t("backup.saved"))
  } else {
    showNotice({
      title: i18n.t("backup.missingFiles.title", { count: missingFileCount }),
      message: i18n.t("backup.missingFiles.message"),
      cancelLabel: i18n.t("common.close"),
    })
  }
}

async function showSummary(
  library: Library,
  summary: RestoreSummary,
  openNote: OpenNote
): Promise<void> {
  const description = describeRestore(library.database, summary)
  const noteId = await askChoice({
    title: i18n.t(description ? "backup.summary.title" : "backup.unchanged.title"),
    message: description || i18n.t("backup.unchanged.message"),
    cancelLabel: i18n.t("backup.done"),
    choices: summary.conflictNoteIds.slice(0, 1).map(value => ({
      value,
      label: i18n.t("backup.summary.openConflict", { count: summary.conflictNoteIds.length }),
      variant: "primary",
    })),
  })
  if (noteId !== null) openNote(noteId)
}

async function runRestoreFlow(
  library: Library,
  options: TransferOptions,
  openNote: OpenNote
): Promise<void> {
  const uri = await library.sharing.pickDocument()
  if (uri === null) return
  try {
    const summary = await restoreBackup(library, uri, options)
    library.system.playHaptic("success")
    void showSummary(library, summary, openNote)
  } finally {
    await deleteTemporaryFiles(library.files, [uri])
  }
}

/** Runs a backup or a restore behind the progress sheet, and tells the reader how it ended. */
export async function runTransfer(
  library: Library,
  kind: TransferKind,
  openNote: OpenNote
): Promise<void> {
  const controller = new AbortController()
  useTransferStore.setState({ kind, controller, progress: 0, isSheetOpen: true })
  library.system.setKeepAwake(true)
  const options: TransferOptions = {
    signal: controller.signal,
    onProgress: progress => useTransferStore.setState({ progress }),
  }
  try {
    if (kind === "backup") await runBackupFlow(library, options)
    else await runRestoreFlow(library, options, openNote)
  } catch (error) {
    if (controller.signal.aborted) {
      showToast(i18n.t(`backup.${kind}.canceled`))
    } else {
      const reason = error instanceof BackupError ? error.reason : "unknown"
      library.errorLog.recordError(kind === "backup" ? "backup.create" : "backup.restore", error)
      library.system.playHaptic("error")
      showNotice({
        title: i18n.t(`backup.${kind}.failed`),
        message: i18n.t("backup.failure", { reason: i18n.t(`backup.errors.${reason}`) }),
        cancelLabel: i18n.t("common.close"),
      })
    }
  } finally {
    closeProgressSheet(library)
  }
}

import { askChoice, confirmAction, type DialogChoice } from "@/lib/feedback/dialog"
import { i18n } from "@/lib/i18n/i18n"
import type { Sharing } from "@/services/sharing"

import { useTransferStore } from "./transferStore"

type ExportMethod = "save" | "share"

function askExportMethod(sharing: Sharing): Promise<ExportMethod | null> {
  const shareChoice = { value: "share", label: i18n.t("exporting.share") } as const
  const choices: DialogChoice<ExportMethod>[] = sharing.canSaveFile()
    ? [{ value: "save", label: i18n.t("backup.ready.save"), variant: "primary" }, shareChoice]
    : [{ ...shareChoice, variant: "primary" }]
  return askChoice({
    title: i18n.t("backup.ready.title"),
    message: i18n.t("backup.ready.message"),
    choices,
  })
}

/** The share sheet reports no result on either platform, so the reader is asked for it. */
async function shareAndConfirm(sharing: Sharing, uri: string): Promise<boolean> {
  useTransferStore.setState({ sharedBackupUri: uri })
  await sharing.shareFile(uri, "application/zip")
  return confirmAction({
    title: i18n.t("backup.shared.title"),
    message: i18n.t("backup.shared.message"),
    confirmLabel: i18n.t("backup.shared.confirm"),
    cancelLabel: i18n.t("backup.shared.deny"),
  })
}

/** Offers to save or share the file until one succeeds. Returns false if the reader cancels. */
export async function exportBackup(sharing: Sharing, uri: string): Promise<boolean> {
  const method = await askExportMethod(sharing)
  if (method === null) return false
  const isExported =
    method === "save"
      ? await sharing.saveFile(uri, "application/zip")
      : await shareAndConfirm(sharing, uri)
  return isExported || exportBackup(sharing, uri)
}

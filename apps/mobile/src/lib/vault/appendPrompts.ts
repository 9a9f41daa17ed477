import type { PendingAppend, VaultFailureReason } from "@/lib/database/schema"
import { askChoice, confirmAction, type DialogChoice } from "@/lib/feedback/dialog"
import { i18n } from "@/lib/i18n/i18n"

import { describeFailure } from "./fileActions"

type AppendScope = "new" | "all"

export function confirmShareFallback(): Promise<boolean> {
  return confirmAction({
    title: i18n.t("vault.unavailable.title"),
    message: i18n.t("vault.unavailable.message"),
    confirmLabel: i18n.t("exporting.shareFile"),
  })
}

export function confirmUnfinishedNotes(count: number): Promise<boolean> {
  return confirmAction({
    title: i18n.t("vault.unfinished.title", { count }),
    message: i18n.t("vault.unfinished.message"),
    confirmLabel: i18n.t("vault.unfinished.confirm"),
  })
}

export function confirmConflictingNotes(count: number): Promise<boolean> {
  return confirmAction({
    title: i18n.t("vault.conflicts.title", { count }),
    message: i18n.t("vault.conflicts.message"),
    confirmLabel: i18n.t("vault.unfinished.confirm"),
  })
}

export function confirmRetry(reason: VaultFailureReason, fileName: string): Promise<boolean> {
  return confirmAction({
    title: i18n.t(`vault.failures.${reason}.title`),
    message: describeFailure(reason, fileName),
    confirmLabel: i18n.t(reason === "writeFailed" ? "common.tryAgain" : "vault.chooseFile"),
  })
}

export function askAppendScope(
  exportedCount: number,
  newCount: number
): Promise<AppendScope | null> {
  const choices: DialogChoice<AppendScope>[] =
    newCount === 0
      ? [{ value: "all", label: i18n.t("vault.repeated.again") }]
      : [
          {
            value: "new",
            label: i18n.t("vault.repeated.onlyNew", { count: newCount }),
            variant: "primary",
          },
          { value: "all", label: i18n.t("vault.repeated.allAgain") },
        ]
  return askChoice({
    title: i18n.t("vault.repeated.title", { count: exportedCount }),
    message: i18n.t("vault.repeated.message"),
    choices,
  })
}

export function askAppendState(append: PendingAppend): Promise<"complete" | "absent" | null> {
  return askChoice({
    title: i18n.t("vault.unconfirmed.title"),
    message: i18n.t("vault.unconfirmed.message", {
      count: append.noteIds.length,
      fileName: append.displayName,
    }),
    choices: [
      { value: "complete", label: i18n.t("vault.unconfirmed.complete") },
      { value: "absent", label: i18n.t("vault.repeated.again") },
    ],
  })
}

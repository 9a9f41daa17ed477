import type { PendingAppend } from "@/lib/database/schema"
import { askChoice, confirmAction, type DialogChoice } from "@/lib/feedback/dialog"
import { i18n } from "@/lib/i18n/i18n"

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

/** "skip" is offered if other books have a file of their own. */
export function askDirectoryChoice(canSkip: boolean): Promise<"choose" | "skip" | null> {
  const choices: DialogChoice<"choose" | "skip">[] = [
    { value: "choose", label: i18n.t("vault.directory.choose"), variant: "primary" },
  ]
  if (canSkip) choices.push({ value: "skip", label: i18n.t("vault.directory.offer.skip") })
  return askChoice({
    title: i18n.t("vault.directory.offer.title"),
    message: i18n.t("vault.directory.offer.message"),
    choices,
  })
}

export function askAboutMissingFiles(
  count: number,
  directoryName: string
): Promise<"create" | "keep" | null> {
  return askChoice({
    title: i18n.t("vault.directory.missing.title", { count, directoryName }),
    message: i18n.t("vault.directory.missing.message", { count }),
    choices: [
      {
        value: "create",
        label: i18n.t("vault.directory.missing.create", { count }),
        variant: "primary",
      },
      { value: "keep", label: i18n.t("vault.directory.missing.keep", { count }) },
    ],
  })
}

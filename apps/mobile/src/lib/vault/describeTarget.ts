import type { TFunction } from "i18next"

import type { VaultTarget } from "./repository"

function describeLastWrite(t: TFunction, lastWriteAt: string): string {
  const date = new Date(lastWriteAt)
  if (date.toDateString() === new Date().toDateString()) return t("vault.writtenToday")
  return t("vault.writtenOn", { date })
}

/** Returns the file's name with its last write, and its last error on a second line. */
export function describeTarget(
  t: TFunction,
  { book, file }: VaultTarget,
  hasDefaultFile: boolean
): string {
  if (!file) return t(book && hasDefaultFile ? "vault.usesDefaultFile" : "vault.noFile")

  const { displayName, lastWriteAt, lastError } = file
  const summary = lastWriteAt
    ? `${displayName} · ${describeLastWrite(t, lastWriteAt)}`
    : displayName
  return lastError ? `${summary}\n${t(`vault.failures.${lastError}.title`)}` : summary
}

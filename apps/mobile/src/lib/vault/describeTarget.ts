import type { TFunction } from "i18next"

import type { VaultDirectory, VaultFile } from "@/lib/database/schema"

import type { AppendTarget, BookTarget } from "./repository"

/** Where the notes of a book without a picked file go. At most one is set. */
export interface VaultDefaults {
  defaultFile: VaultFile | null
  directory: VaultDirectory | null
}

function describeLastWrite(t: TFunction, lastWriteAt: string): string {
  const date = new Date(lastWriteAt)
  if (date.toDateString() === new Date().toDateString()) return t("vault.writtenToday")
  return t("vault.writtenOn", { date })
}

/** Returns `name` with the file's last write, and its last error on a second line. */
function describeFile(t: TFunction, name: string, file: VaultFile | null): string {
  const summary = file?.lastWriteAt ? `${name} · ${describeLastWrite(t, file.lastWriteAt)}` : name
  return file?.lastError ? `${summary}\n${t(`vault.failures.${file.lastError}.title`)}` : summary
}

export function describeDirectory(t: TFunction, { defaultFile, directory }: VaultDefaults): string {
  if (!directory) return t(defaultFile ? "vault.directory.replacesFile" : "vault.directory.purpose")
  const { displayName, isAccessLost } = directory
  return isAccessLost
    ? `${displayName}\n${t("vault.failures.directoryLost.title")}`
    : `${displayName} · ${t("vault.directory.inUse")}`
}

export function describeDefaultFile(
  t: TFunction,
  { defaultFile, directory }: VaultDefaults
): string {
  if (defaultFile) return describeFile(t, defaultFile.displayName, defaultFile)
  return t(directory ? "vault.replacesDirectory" : "vault.defaultFilePurpose")
}

export function describeBookTarget(
  t: TFunction,
  { book, file, directoryFile }: BookTarget,
  { defaultFile, directory }: VaultDefaults
): string {
  if (file) return describeFile(t, file.displayName, file)
  if (!directory) return t(defaultFile ? "vault.usesDefaultFile" : "vault.noFile")
  if (book.directoryFileName === null) return t("vault.directory.getsFile")
  return describeFile(t, `${directory.displayName}/${book.directoryFileName}`, directoryFile)
}

/** Says where the next append of a book goes. */
export function describeAppendTarget(
  t: TFunction,
  { book, file, directory }: AppendTarget
): string {
  if (file) return t("vault.appendsTo", { fileName: file.displayName })
  if (!directory) return t("vault.appendsAfterChoice")
  return book?.directoryFileName
    ? t("vault.appendsTo", { fileName: book.directoryFileName })
    : t("vault.directory.appendsTo", { directoryName: directory.displayName })
}

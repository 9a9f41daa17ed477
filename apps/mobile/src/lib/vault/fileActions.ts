import type { VaultFailureReason } from "@/lib/database/schema"
import { showErrorToast, showToast } from "@/lib/feedback/toast"
import { i18n } from "@/lib/i18n/i18n"
import type { Library } from "@/lib/library/library"
import { type PickedVaultFile, type VaultAccess, VaultDownloadError } from "@/services/vaultAccess"

import { appendTestLine } from "./append"
import { decodeUtf8, isMarkdownFileName, MAX_FILE_MEGABYTES, readFileContent } from "./fileContent"
import { savePickedFile, setTargetFile, type VaultTarget } from "./repository"
import { AppendError } from "./vaultError"

export function describeFailure(
  reason: VaultFailureReason,
  fileName: string,
  directoryName = ""
): string {
  const values = { fileName, directoryName, limit: MAX_FILE_MEGABYTES }
  return i18n.t(`vault.failures.${reason}.message`, values)
}

/** Returns whether the vault is available, and tells the reader if it is not. */
export function requireVault({ vault }: Library): boolean {
  if (!vault.isAvailable()) showErrorToast(i18n.t("vault.unavailable.title"))
  return vault.isAvailable()
}

/** Returns why the file cannot be chosen, or null if it can. */
async function getRefusalMessage(
  vault: VaultAccess,
  { displayName, bookmark }: PickedVaultFile
): Promise<string | null> {
  if (!isMarkdownFileName(displayName)) return i18n.t("vault.notMarkdown")
  try {
    const { bytes } = await readFileContent(vault, bookmark)
    decodeUtf8(bytes, { allowTruncation: true })
    return null
  } catch (error) {
    if (error instanceof AppendError) return describeFailure(error.reason, displayName)
    if (error instanceof VaultDownloadError) return describeFailure("notDownloaded", displayName)
    throw error
  }
}

/** Returns null if the picker is canceled, or after it has shown why the file is refused. */
async function pickSupportedFile({ errorLog, vault }: Library): Promise<PickedVaultFile | null> {
  try {
    const file = await vault.pickFile()
    const refusalMessage = file && (await getRefusalMessage(vault, file))
    if (refusalMessage === null) return file
    showErrorToast(refusalMessage)
  } catch (error) {
    errorLog.recordError("vault.pick", error)
    showErrorToast(i18n.t("vault.pickFailed"))
  }
  return null
}

/** Opens the picker, and returns whether a file was stored for `target`. */
export async function chooseFile(library: Library, target: VaultTarget): Promise<boolean> {
  if (!requireVault(library)) return false
  const file = await pickSupportedFile(library)
  if (file) savePickedFile(library, target, file)
  return file !== null
}

export async function runTestAppend(library: Library, { file }: VaultTarget): Promise<void> {
  if (!file) return
  const result = await appendTestLine(library, file)
  if (result.status === "failed") showErrorToast(describeFailure(result.reason, file.displayName))
  else showToast(i18n.t("vault.testAppended", { fileName: file.displayName }))
}

export function clearTargetFile({ database }: Library, target: VaultTarget): void {
  setTargetFile(database, target, null)
  showToast(i18n.t("vault.choiceRemoved"))
}

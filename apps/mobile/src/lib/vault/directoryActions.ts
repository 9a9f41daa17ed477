import { showErrorToast, showToast } from "@/lib/feedback/toast"
import { i18n } from "@/lib/i18n/i18n"
import type { Library } from "@/lib/library/library"
import {
  type PickedVaultDirectory,
  UnsupportedDirectoryError,
  type VaultDirectoryListing,
} from "@/services/vaultAccess"

import { askAboutMissingFiles } from "./appendPrompts"
import { runExclusively } from "./appendQueue"
import {
  clearDirectoryFileNames,
  listDirectoryFileNames,
  setDirectory,
} from "./directoryRepository"
import { requireVault } from "./fileActions"
import { findFile, groupFilesByNameKey } from "./fileNames"

/** Returns null if the picker is canceled, or after it has shown why the directory is refused. */
async function pickReadableDirectory({
  errorLog,
  vault,
}: Library): Promise<(PickedVaultDirectory & VaultDirectoryListing) | null> {
  try {
    const directory = await vault.pickDirectory()
    return directory && { ...directory, ...(await vault.listDirectory(directory.bookmark)) }
  } catch (error) {
    errorLog.recordError("vault.pickDirectory", error)
    const isUnsupported = error instanceof UnsupportedDirectoryError
    showErrorToast(i18n.t(`vault.directory.${isUnsupported ? "unsupported" : "pickFailed"}`))
    return null
  }
}

/**
 * Opens the picker, and returns whether a directory was stored. It asks first if the directory
 * lacks the files that books had so far, which may be in another one or not synced yet.
 */
export async function chooseDirectory(library: Library): Promise<boolean> {
  const { database } = library
  const picked = requireVault(library) && (await pickReadableDirectory(library))
  if (!picked) return false

  const { files, ...directory } = picked
  const filesByKey = groupFilesByNameKey(files)
  const bookIds = listDirectoryFileNames(database)
    .filter(({ fileName }) => findFile(filesByKey, fileName) === null)
    .map(({ bookId }) => bookId)
  const answer =
    bookIds.length > 0 ? await askAboutMissingFiles(bookIds.length, directory.displayName) : "keep"
  if (answer === null) return false

  // A running append would otherwise store the previous directory's bookmark in the new choice.
  await runExclusively(async () =>
    database.transaction(transaction => {
      setDirectory(transaction, directory)
      if (answer === "create") clearDirectoryFileNames(transaction, bookIds)
    })
  )
  return true
}

export function clearDirectory({ database }: Library): void {
  setDirectory(database, null)
  showToast(i18n.t("vault.directory.removed"))
}

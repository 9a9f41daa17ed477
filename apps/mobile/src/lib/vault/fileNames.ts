import { getFileName } from "@/lib/export/fileName"
import type { MarkdownBook } from "@/lib/markdown/formatBookMarkdown"
import type { PickedVaultFile } from "@/services/vaultAccess"

/** Leaves room for what sync adds to a name: a placeholder's extension, or a conflict's date. */
const MAX_FILE_NAME_BYTES = 200

export type FilesByNameKey = Map<string, PickedVaultFile[]>

/** Two names with one key are the same file on some device that the vault may be synced to. */
export function getNameKey(fileName: string): string {
  // Three conversions, because "ẞ" becomes "ss" only through "ß" and "SS".
  const foldedName = fileName.normalize("NFKC").toLowerCase().toUpperCase().toLowerCase()
  return foldedName.normalize("NFKC").replace(/\s+/g, " ")
}

export function groupFilesByNameKey(files: PickedVaultFile[]): FilesByNameKey {
  const filesByKey: FilesByNameKey = new Map()
  for (const file of files) {
    const key = getNameKey(file.displayName)
    filesByKey.set(key, [...(filesByKey.get(key) ?? []), file])
  }
  return filesByKey
}

/** Prefers the same spelling, because a case-sensitive directory can have several. */
export function findFile(filesByKey: FilesByNameKey, fileName: string): PickedVaultFile | null {
  const files = filesByKey.get(getNameKey(fileName)) ?? []
  const exactFile = files.find(file => file.displayName.normalize() === fileName.normalize())
  return exactFile ?? files.at(0) ?? null
}

/** Returns the first of "Title.md", "Title (Author).md", "Title (2).md" … that is not reserved. */
export function getUnreservedFileName(
  { title, author }: MarkdownBook,
  reservedKeys: ReadonlySet<string>
): string {
  const getName = (stem: string, suffix = ""): string =>
    getFileName(stem, `${suffix}.md`, MAX_FILE_NAME_BYTES)
  const isReserved = (fileName: string): boolean => reservedKeys.has(getNameKey(fileName))

  let fileName = getName(title)
  if (isReserved(fileName) && author) fileName = getName(`${title} (${author})`)
  for (let number = 2; isReserved(fileName); number += 1) fileName = getName(title, ` (${number})`)
  return fileName
}

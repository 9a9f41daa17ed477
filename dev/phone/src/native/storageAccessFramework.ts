// The directory functions of expo-file-system/legacy (FileSystemLegacyModule.kt), on Android's
// provider for device storage.
import { readdirSync, writeFileSync } from "node:fs"
import { join, parse } from "node:path"

import type { Phone } from "../phone"

const INVALID_FAT_CHARACTER_PATTERN = /["*/:<>?\\|\p{Cc}]/gu

/** The provider replaces characters, and numbers a name that exists in any letter case. */
function getProviderFileName(directoryPath: string, displayName: string): string {
  const existingNames = new Set(readdirSync(directoryPath).map(name => name.toLowerCase()))
  const { name, ext } = parse(displayName.replace(INVALID_FAT_CHARACTER_PATTERN, "_"))
  let fileName = name + ext
  for (let number = 1; existingNames.has(fileName.toLowerCase()); number += 1) {
    fileName = `${name} (${number})${ext}`
  }
  return fileName
}

export function createStorageAccessFramework(phone: Phone): object {
  return {
    async readSAFDirectoryAsync(treeUri: string) {
      const directoryPath = phone.getPath(treeUri)
      return readdirSync(directoryPath).map(name =>
        phone.getUri(join(directoryPath, name), treeUri)
      )
    },
    async createSAFFileAsync(treeUri: string, displayName: string, mimeType: string) {
      const directoryPath = phone.getPath(treeUri)
      const addedExtension = mimeType === "text/plain" ? ".txt" : ""
      const fileName = getProviderFileName(directoryPath, displayName + addedExtension)
      const path = join(directoryPath, fileName)
      writeFileSync(path, "", { flag: "wx" })
      return phone.getUri(path, treeUri)
    },
  }
}

import { requireNativeModule, requireOptionalNativeModule } from "expo"

import {
  type PickedVaultFile,
  type VaultAccess,
  VaultAccessError,
  VaultDownloadError,
} from "../vaultAccess"
import { pickDirectoryInPlace, pickDocumentInPlace } from "./vaultPicker"

const MODULE_NAME = "VaultFile"
/** iOS renames the container directory of the vault's app when that app is updated. */
const CONTAINER_ID_PATTERN = /[0-9A-F]{8}(-[0-9A-F]{4}){3}-[0-9A-F]{12}/i
/** The system's `.Trash` and Obsidian's `.trash`. */
const TRASH_PATTERN = /\/\.trash(\/|$)/i
/** iCloud Drive can replace a file that is not downloaded, "Walden.md", by ".Walden.md.icloud". */
const PLACEHOLDER_PATTERN = /^\.(.+)\.icloud$/

/** A picked file or directory. */
interface BookmarkedItem {
  /** A Foundation bookmark in base64. */
  bookmarkData: string
  path: string
}

interface Location extends BookmarkedItem {
  /** Selects a file in the bookmarked directory. */
  fileName?: string
}

/** Implemented in modules/vault-file. A `fileName` of null selects the bookmarked file itself. */
interface VaultFileModule {
  resolveBookmark(bookmarkData: string): Promise<BookmarkedItem & { displayName: string }>
  listFileNames(bookmarkData: string): Promise<string[]>
  createFile(bookmarkData: string, fileName: string): Promise<void>
  getByteCount(bookmarkData: string, fileName: string | null): Promise<number>
  readBytes(
    bookmarkData: string,
    fileName: string | null,
    offset: number,
    length: number
  ): Promise<Uint8Array>
  appendBytes(bookmarkData: string, fileName: string | null, bytes: Uint8Array): Promise<void>
}

function callModule<Result>(call: (module: VaultFileModule) => Promise<Result>): Promise<Result> {
  return call(requireNativeModule(MODULE_NAME)).catch((cause: Error & { code?: string }) => {
    if (cause.code === "ERR_VAULT_ACCESS") throw new VaultAccessError(cause.message, { cause })
    if (cause.code === "ERR_VAULT_DOWNLOAD") throw new VaultDownloadError(cause.message, { cause })
    throw cause
  })
}

function serializeLocation({ bookmarkData, path, fileName }: Location): string {
  return JSON.stringify({ bookmarkData, path, fileName })
}

function normalizePath(path: string): string {
  return path.replace(CONTAINER_ID_PATTERN, "").normalize()
}

async function resolveItem(
  bookmarkData: string
): Promise<BookmarkedItem & { displayName: string }> {
  const item = await callModule(module => module.resolveBookmark(bookmarkData))
  if (TRASH_PATTERN.test(item.path)) {
    throw new VaultAccessError(`item ${item.path} is in a trash directory`)
  }
  return item
}

/** A Foundation bookmark follows a moved item, so its path is compared with the stored one. */
async function resolveLocation(bookmark: string): Promise<Location> {
  const stored: Location = JSON.parse(bookmark)
  const { bookmarkData, path } = await resolveItem(stored.bookmarkData)
  if (normalizePath(path) !== normalizePath(stored.path)) {
    throw new VaultAccessError(`item has path ${path}, expected ${stored.path}`)
  }
  return { ...stored, bookmarkData, path }
}

function describeFile(directory: Location, fileName: string): PickedVaultFile {
  return { displayName: fileName, bookmark: serializeLocation({ ...directory, fileName }) }
}

/** A bookmark is a `Location` as JSON. */
export const iosVault: VaultAccess = {
  isAvailable: () => requireOptionalNativeModule(MODULE_NAME) !== null,
  async pickFile() {
    const document = await pickDocumentInPlace()
    if (!document) return null
    const item = await resolveItem(document.bookmark)
    return { displayName: document.displayName, bookmark: serializeLocation(item) }
  },
  async pickDirectory() {
    const directory = await pickDirectoryInPlace()
    if (!directory) return null
    const item = await resolveItem(directory.bookmark)
    return { displayName: item.displayName, bookmark: serializeLocation(item) }
  },
  async listDirectory(bookmark) {
    const directory = await resolveLocation(bookmark)
    const names = await callModule(module => module.listFileNames(directory.bookmarkData))
    return {
      files: names.map(name => describeFile(directory, name.replace(PLACEHOLDER_PATTERN, "$1"))),
      bookmark: serializeLocation(directory),
    }
  },
  async createFile(bookmark, fileName) {
    const directory = await resolveLocation(bookmark)
    await callModule(module => module.createFile(directory.bookmarkData, fileName))
    return describeFile(directory, fileName)
  },
  async getFileInfo(bookmark) {
    const location = await resolveLocation(bookmark)
    const { bookmarkData, fileName = null } = location
    const byteCount = await callModule(module => module.getByteCount(bookmarkData, fileName))
    return { byteCount, bookmark: serializeLocation(location) }
  },
  async readBytes(bookmark, offset, length) {
    const { bookmarkData, fileName = null } = await resolveLocation(bookmark)
    return callModule(module => module.readBytes(bookmarkData, fileName, offset, length))
  },
  async appendBytes(bookmark, bytes) {
    const { bookmarkData, fileName = null } = await resolveLocation(bookmark)
    await callModule(module => module.appendBytes(bookmarkData, fileName, bytes))
  },
}

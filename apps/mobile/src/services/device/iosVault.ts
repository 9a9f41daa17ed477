import { requireNativeModule, requireOptionalNativeModule } from "expo"

import { type VaultAccess, VaultAccessError } from "../vaultAccess"
import { pickDocumentInPlace } from "./vaultPicker"

const MODULE_NAME = "VaultFile"
const ACCESS_ERROR_CODE = "ERR_VAULT_ACCESS"
/** iOS renames the container directory of the vault's app when that app is updated. */
const CONTAINER_ID_PATTERN = /[0-9A-F]{8}(-[0-9A-F]{4}){3}-[0-9A-F]{12}/i
/** The system's `.Trash` and Obsidian's `.trash`. */
const TRASH_PATTERN = /\/\.trash\//i

interface FileLocation {
  /** A Foundation bookmark in base64. */
  bookmarkData: string
  path: string
}

interface NativeFileInfo extends FileLocation {
  byteCount: number
}

/** Implemented in modules/vault-file. */
interface VaultFileModule {
  getFileInfo(bookmarkData: string): Promise<NativeFileInfo>
  readBytes(bookmarkData: string, offset: number, length: number): Promise<Uint8Array>
  appendBytes(bookmarkData: string, bytes: Uint8Array): Promise<void>
}

function getModule(): VaultFileModule {
  return requireNativeModule(MODULE_NAME)
}

function rethrowNativeError(error: Error & { code?: string }): never {
  if (error.code !== ACCESS_ERROR_CODE) throw error
  throw new VaultAccessError(error.message, { cause: error })
}

function serializeLocation({ bookmarkData, path }: FileLocation): string {
  return JSON.stringify({ bookmarkData, path })
}

function normalizePath(path: string): string {
  return path.replace(CONTAINER_ID_PATTERN, "").normalize()
}

async function readFileInfo(bookmarkData: string): Promise<NativeFileInfo> {
  const info = await getModule().getFileInfo(bookmarkData).catch(rethrowNativeError)
  if (TRASH_PATTERN.test(info.path))
    throw new VaultAccessError(`file ${info.path} is in a trash directory`)
  return info
}

/** A Foundation bookmark follows a moved file, so its path is compared with the stored one. */
async function resolveBookmark(bookmark: string): Promise<NativeFileInfo> {
  const { bookmarkData, path }: FileLocation = JSON.parse(bookmark)
  const info = await readFileInfo(bookmarkData)
  if (normalizePath(info.path) !== normalizePath(path)) {
    throw new VaultAccessError(`file has path ${info.path}, expected ${path}`)
  }
  return info
}

/** A bookmark is a `FileLocation` as JSON. */
export const iosVault: VaultAccess = {
  isAvailable: () => requireOptionalNativeModule(MODULE_NAME) !== null,
  async pickFile() {
    const document = await pickDocumentInPlace()
    if (!document) return null
    const info = await readFileInfo(document.bookmark)
    return { displayName: document.displayName, bookmark: serializeLocation(info) }
  },
  async getFileInfo(bookmark) {
    const info = await resolveBookmark(bookmark)
    return { byteCount: info.byteCount, bookmark: serializeLocation(info) }
  },
  async readBytes(bookmark, offset, length) {
    const { bookmarkData } = await resolveBookmark(bookmark)
    return getModule().readBytes(bookmarkData, offset, length).catch(rethrowNativeError)
  },
  async appendBytes(bookmark, bytes) {
    const { bookmarkData } = await resolveBookmark(bookmark)
    await getModule().appendBytes(bookmarkData, bytes).catch(rethrowNativeError)
  },
}

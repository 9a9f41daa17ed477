// The app's iOS module (apps/mobile/modules/vault-file).
import {
  appendFileSync,
  existsSync,
  readdirSync,
  readFileSync,
  renameSync,
  statSync,
  writeFileSync,
} from "node:fs"
import { basename, dirname, join, resolve } from "node:path"

import { createCodedError, PENDING_RESULT } from "../bridge"
import type { Phone } from "../phone"

/** Here a placeholder holds the content of its file, which a download moves into place. */
export function getPlaceholderPath(path: string): string {
  return join(dirname(path), `.${basename(path)}.icloud`)
}

export function createVaultFile(phone: Phone): object {
  function resolveBookmark(bookmarkData: string): string {
    const path = resolve(phone.getPath(atob(bookmarkData)))
    if (existsSync(path)) return path
    throw createCodedError("ERR_VAULT_ACCESS", "bookmarkData resolves to no item")
  }

  /** Foundation decomposes the names that it passes to the file system. */
  function coordinateAccess(bookmarkData: string, fileName: string | null): string {
    const path = join(resolveBookmark(bookmarkData), fileName?.normalize("NFD") ?? "")
    if (existsSync(getPlaceholderPath(path))) {
      if (!phone.isConnected) throw createCodedError("ERR_VAULT_DOWNLOAD", "the download failed")
      renameSync(getPlaceholderPath(path), path)
    }
    return path
  }

  function openFile(bookmarkData: string, fileName: string | null): string {
    const path = coordinateAccess(bookmarkData, fileName)
    if (existsSync(path)) return path
    throw createCodedError("ERR_VAULT_ACCESS", `file ${path} cannot be opened`)
  }

  return {
    async resolveBookmark(bookmarkData: string) {
      const path = resolveBookmark(bookmarkData)
      return { bookmarkData, path, displayName: basename(path) }
    },
    listFileNames: async (bookmarkData: string) => readdirSync(resolveBookmark(bookmarkData)),
    createFile: async (bookmarkData: string, fileName: string) =>
      writeFileSync(coordinateAccess(bookmarkData, fileName), "", { flag: "a" }),
    getByteCount: async (bookmarkData: string, fileName: string | null) =>
      statSync(openFile(bookmarkData, fileName)).size,
    readBytes: async (
      bookmarkData: string,
      fileName: string | null,
      offset: number,
      length: number
    ) => readFileSync(openFile(bookmarkData, fileName)).subarray(offset, offset + length),
    async appendBytes(bookmarkData: string, fileName: string | null, bytes: Uint8Array) {
      const path = openFile(bookmarkData, fileName)
      const writtenBytes = phone.limitWrite(path, bytes)
      appendFileSync(path, writtenBytes)
      return writtenBytes.length < bytes.length ? PENDING_RESULT : undefined
    },
  }
}

// The app's iOS module (apps/mobile/modules/vault-file).
import { appendFileSync, existsSync, readFileSync, statSync } from "node:fs"

import { createCodedError } from "../bridge"
import type { Phone } from "../phone"

export function createVaultFile(phone: Phone): object {
  function resolveBookmark(bookmarkData: string): string {
    const path = phone.getPath(atob(bookmarkData))
    if (existsSync(path)) return path
    throw createCodedError("ERR_VAULT_ACCESS", "bookmarkData resolves to no file")
  }

  return {
    async getFileInfo(bookmarkData: string) {
      const path = resolveBookmark(bookmarkData)
      return { bookmarkData, path, byteCount: statSync(path).size }
    },
    readBytes: async (bookmarkData: string, offset: number, length: number) =>
      readFileSync(resolveBookmark(bookmarkData)).subarray(offset, offset + length),
    appendBytes: async (bookmarkData: string, bytes: Uint8Array) =>
      appendFileSync(resolveBookmark(bookmarkData), bytes),
  }
}

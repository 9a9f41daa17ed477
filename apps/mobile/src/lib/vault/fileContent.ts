import type { VaultAccess, VaultFileInfo } from "@/services/vaultAccess"

import { AppendError } from "./vaultError"

/** An append holds the whole file in memory. This is about 150,000 notes. */
export const MAX_FILE_MEGABYTES = 50
const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1_000_000

export interface FileContent extends VaultFileInfo {
  bytes: Uint8Array
}

export function isMarkdownFileName(fileName: string): boolean {
  return /\.(?:md|markdown)$/i.test(fileName)
}

export async function readFileContent(
  vault: VaultAccess,
  storedBookmark: string
): Promise<FileContent> {
  const { byteCount, bookmark } = await vault.getFileInfo(storedBookmark)
  if (byteCount > MAX_FILE_BYTES) {
    const message = `file has ${byteCount} bytes, expected at most ${MAX_FILE_BYTES}`
    throw new AppendError("tooLarge", message)
  }
  const bytes = await vault.readBytes(bookmark, 0, byteCount)
  return { bytes, byteCount: bytes.length, bookmark }
}

/**
 * Returns the text without a BOM. Throws for any other encoding, which an append would corrupt.
 * `allowTruncation` accepts an incomplete last character, as an interrupted write leaves it.
 */
export function decodeUtf8(bytes: Uint8Array, { allowTruncation = false } = {}): string {
  // UTF-16 without a BOM can be valid UTF-8, with a NUL byte beside each ASCII character.
  if (bytes.includes(0)) throw new AppendError("notUtf8", "file contains a NUL byte")
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes, { stream: allowTruncation })
  } catch (cause) {
    throw new AppendError("notUtf8", "file is not valid UTF-8", { cause })
  }
}

/** Omits an incomplete last character, and turns other invalid bytes into U+FFFD. */
export function decodeLeniently(bytes: Uint8Array): string {
  return new TextDecoder().decode(bytes, { stream: true })
}

/** Throws unless the file ends with `expectedBytes` and has grown by at least their length. */
export async function verifyAppend(
  vault: VaultAccess,
  oldInfo: VaultFileInfo,
  expectedBytes: Uint8Array
): Promise<void> {
  const { byteCount, bookmark } = await vault.getFileInfo(oldInfo.bookmark)
  const { length } = expectedBytes
  const minByteCount = oldInfo.byteCount + length
  if (byteCount < minByteCount) {
    throw new Error(`file has ${byteCount} bytes, expected at least ${minByteCount}`)
  }
  const lastBytes = await vault.readBytes(bookmark, byteCount - length, length)
  // Hermes compares strings natively, and bytes only in an interpreted loop.
  if (decodeLeniently(lastBytes) !== decodeLeniently(expectedBytes)) {
    throw new Error(`the last ${length} bytes of the file differ from the appended bytes`)
  }
}

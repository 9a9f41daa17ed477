import { type VaultAccess, VaultAccessError } from "@/services/vaultAccess"

import { concatenateBytes } from "./memoryFile"

export interface VaultOptions {
  /** The initial content, by file name. */
  files?: Map<string, Uint8Array>
  /** Awaited after each change. */
  onChange?: (fileName: string, bytes: Uint8Array) => Promise<void>
  onPick?: () => void
  /** Called for a picker that has no queued result. */
  promptForFileName?: () => Promise<string | null>
}

/** A file's bookmark is its name. */
export interface VaultControls {
  isAvailable: boolean
  /** Creates or replaces a file, as another program would. */
  writeFile(fileName: string, content: string | Uint8Array): Promise<void>
  readBytes(fileName: string): Uint8Array
  readText(fileName: string): string
  listFileNames(): string[]
  /** Queues the result of one picker, and creates that file if it is missing. Null cancels it. */
  enqueuePick(fileName: string | null): void
  /** A moved file keeps its content, but is inaccessible until it is picked again. */
  setMoved(fileName: string, isMoved: boolean): void
  /** Makes the next append fail after it has written `byteCount` bytes. */
  failNextAppendAfter(byteCount: number): void
}

export function createVaultStandIn({
  files = new Map(),
  onChange,
  onPick,
  promptForFileName,
}: VaultOptions = {}): { service: VaultAccess; controls: VaultControls } {
  const movedFileNames = new Set<string>()
  const queuedPicks: (string | null)[] = []
  let nextAppendByteLimit: number | null = null

  const controls: VaultControls = {
    isAvailable: true,
    async writeFile(fileName, content) {
      const bytes = typeof content === "string" ? new TextEncoder().encode(content) : content
      files.set(fileName, bytes)
      await onChange?.(fileName, bytes)
    },
    readBytes(fileName) {
      const bytes = files.get(fileName)
      if (!bytes) throw new VaultAccessError(`vault file ${fileName} does not exist`)
      return bytes
    },
    readText: fileName =>
      new TextDecoder("utf-8", { ignoreBOM: true }).decode(controls.readBytes(fileName)),
    listFileNames: () => [...files.keys()].sort(),
    enqueuePick: fileName => void queuedPicks.push(fileName),
    setMoved(fileName, isMoved) {
      if (isMoved) movedFileNames.add(fileName)
      else movedFileNames.delete(fileName)
    },
    failNextAppendAfter(byteCount) {
      nextAppendByteLimit = byteCount
    },
  }

  function resolveBookmark(bookmark: string): Uint8Array {
    if (movedFileNames.has(bookmark)) throw new VaultAccessError(`vault file ${bookmark} was moved`)
    return controls.readBytes(bookmark)
  }

  const service: VaultAccess = {
    isAvailable: () => controls.isAvailable,
    async pickFile() {
      const fileName = queuedPicks.length > 0 ? queuedPicks.shift() : await promptForFileName?.()
      if (!fileName) return null
      if (!files.has(fileName)) await controls.writeFile(fileName, "")
      movedFileNames.delete(fileName)
      onPick?.()
      return { displayName: fileName, bookmark: fileName }
    },
    getFileInfo: async bookmark => ({ byteCount: resolveBookmark(bookmark).length, bookmark }),
    readBytes: async (bookmark, offset, length) =>
      resolveBookmark(bookmark).slice(offset, offset + length),
    async appendBytes(bookmark, bytes) {
      const oldBytes = resolveBookmark(bookmark)
      const byteLimit = nextAppendByteLimit
      nextAppendByteLimit = null
      const newBytes = bytes.subarray(0, byteLimit ?? undefined)
      await controls.writeFile(bookmark, concatenateBytes([oldBytes, newBytes]))
      if (byteLimit !== null) throw new Error(`ENOSPC: append failed after ${byteLimit} bytes`)
    },
  }

  return { service, controls }
}

import { type PickedVaultFile, type VaultAccess, VaultAccessError } from "@/services/vaultAccess"

import { concatenateBytes } from "./memoryFile"

export interface VaultOptions {
  /** The initial content, by path. */
  files?: Map<string, Uint8Array>
  /** Awaited after each change. `bytes` is null for a deleted file. */
  onChange?: (fileName: string, bytes: Uint8Array | null) => Promise<void>
  onPick?: () => void
  /** Called for a picker that has no queued result. */
  promptForFileName?: () => Promise<string | null>
  promptForDirectoryName?: () => Promise<string | null>
}

/** A bookmark is a path, such as "Reading.md", "Books" or "Books/Walden.md". */
export interface VaultControls {
  isAvailable: boolean
  /** Creates or replaces a file, as another program would. */
  writeFile(fileName: string, content: string | Uint8Array): Promise<void>
  deleteFile(fileName: string): Promise<void>
  readBytes(fileName: string): Uint8Array
  readText(fileName: string): string
  listFileNames(): string[]
  /** Queues the result of one file or directory picker, which creates it. Null cancels it. */
  enqueuePick(fileName: string | null): void
  /** A moved file keeps its content, but is inaccessible until it is picked again. */
  setMoved(fileName: string, isMoved: boolean): void
  /** While true, no directory can be listed or written to. Picking one resets it. */
  areDirectoriesMoved: boolean
  /** Makes the next append fail after it has written `byteCount` bytes. */
  failNextAppendAfter(byteCount: number): void
}

function getBaseName(path: string): string {
  return path.slice(path.lastIndexOf("/") + 1)
}

function describePath(path: string): PickedVaultFile {
  return { displayName: getBaseName(path), bookmark: path }
}

export function createVaultStandIn({
  files = new Map(),
  onChange,
  onPick,
  promptForFileName,
  promptForDirectoryName,
}: VaultOptions = {}): { service: VaultAccess; controls: VaultControls } {
  const movedFileNames = new Set<string>()
  const queuedPicks: (string | null)[] = []
  let nextAppendByteLimit: number | null = null

  const controls: VaultControls = {
    isAvailable: true,
    areDirectoriesMoved: false,
    async writeFile(fileName, content) {
      const bytes = typeof content === "string" ? new TextEncoder().encode(content) : content
      files.set(fileName, bytes)
      await onChange?.(fileName, bytes)
    },
    async deleteFile(fileName) {
      files.delete(fileName)
      await onChange?.(fileName, null)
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

  function requireDirectory(bookmark: string): void {
    if (controls.areDirectoriesMoved) throw new VaultAccessError(`directory ${bookmark} was moved`)
  }

  const service: VaultAccess = {
    isAvailable: () => controls.isAvailable,
    async pickFile() {
      const fileName = queuedPicks.length > 0 ? queuedPicks.shift() : await promptForFileName?.()
      if (!fileName) return null
      if (!files.has(fileName)) await controls.writeFile(fileName, "")
      movedFileNames.delete(fileName)
      onPick?.()
      return describePath(fileName)
    },
    async pickDirectory() {
      const name = queuedPicks.length > 0 ? queuedPicks.shift() : await promptForDirectoryName?.()
      if (!name) return null
      controls.areDirectoriesMoved = false
      onPick?.()
      return describePath(name)
    },
    async listDirectory(bookmark) {
      requireDirectory(bookmark)
      const paths = [...files.keys()].filter(
        path => path === `${bookmark}/${getBaseName(path)}` && !movedFileNames.has(path)
      )
      return { files: paths.map(describePath), bookmark }
    },
    async createFile(bookmark, fileName) {
      requireDirectory(bookmark)
      const path = `${bookmark}/${fileName}`
      if (!files.has(path)) await controls.writeFile(path, "")
      return describePath(path)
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

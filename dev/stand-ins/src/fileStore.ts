import type { AxiosInstance } from "axios"

import type { FileStore } from "@/services/fileStore"

import { concatenateBytes, type MemoryFile } from "./memoryFile"

export interface StoredEntry {
  bytes: MemoryFile["bytes"]
  modifiedAtMs: number
}

export interface FileStoreOptions {
  /** The initial content, by path. */
  entries?: Map<string, StoredEntry>
  /** Awaited after each change. `entry` is undefined for a deleted file. */
  onChange?: (path: string, entry: StoredEntry | undefined) => Promise<void>
  /** Returns a unique URI for `file`. */
  createUri?: (file: MemoryFile) => string
  revokeUri?: (uri: string) => void
}

export interface FileStoreControls {
  /** Returns the URI of a new temporary file. */
  addTemporaryFile(file: MemoryFile): string
  /** Throws if `uri` does not exist. */
  readFile(uri: string): MemoryFile
  listPaths(): string[]
  listTemporaryUris(): string[]
  setModifiedAt(path: string, modifiedAtMs: number): void
  /** Lets `writeCount` more writes succeed, then fails like a full disk. Infinity ends the fault. */
  failWritesAfter(writeCount: number): void
}

let uriCount = 0

function createMemoryUri({ name }: MemoryFile): string {
  uriCount += 1
  return `memory:///${uriCount}/${name}`
}

export function createFileStoreStandIn(
  http: AxiosInstance,
  { entries = new Map(), onChange, createUri = createMemoryUri, revokeUri }: FileStoreOptions = {}
): { service: FileStore; controls: FileStoreControls } {
  const fileByUri = new Map<string, MemoryFile>()
  const uriByPath = new Map<string, string>()
  const temporaryUris = new Set<string>()
  let remainingWriteCount = Infinity

  function registerFile(file: MemoryFile): string {
    const uri = createUri(file)
    fileByUri.set(uri, file)
    return uri
  }

  function unregisterFile(uri: string | undefined): void {
    if (uri !== undefined && fileByUri.delete(uri)) revokeUri?.(uri)
  }

  function addTemporaryFile(file: MemoryFile): string {
    const uri = registerFile(file)
    temporaryUris.add(uri)
    return uri
  }

  function readFile(uri: string): MemoryFile {
    const file = fileByUri.get(uri)
    if (!file) throw new Error(`ENOENT: no file at uri ${uri}`)
    return file
  }

  function countWrite(name: string): void {
    if (remainingWriteCount <= 0) throw new Error(`ENOSPC: no space left to write ${name}`)
    remainingWriteCount -= 1
  }

  async function replaceEntry(path: string, entry: StoredEntry | undefined): Promise<void> {
    unregisterFile(uriByPath.get(path))
    uriByPath.delete(path)
    if (entry) entries.set(path, entry)
    else entries.delete(path)
    await onChange?.(path, entry)
  }

  const service: FileStore = {
    getUri(path) {
      const entry = entries.get(path)
      if (!entry) return `memory:///missing/${path}`
      const uri = uriByPath.get(path) ?? registerFile({ name: path, bytes: entry.bytes })
      uriByPath.set(path, uri)
      return uri
    },
    hasFile: path => entries.has(path),
    getAvailableByteCount: async () => (remainingWriteCount > 0 ? Infinity : 0),
    async storeFile(sourceUri, path) {
      const { bytes } = readFile(sourceUri)
      countWrite(path)
      await replaceEntry(path, { bytes, modifiedAtMs: Date.now() })
    },
    async moveFile(sourceUri, path) {
      await replaceEntry(path, { bytes: readFile(sourceUri).bytes, modifiedAtMs: Date.now() })
      const sourcePath = [...uriByPath].find(([, uri]) => uri === sourceUri)?.[0]
      await (sourcePath ? service.deleteFile(sourcePath) : service.deleteTemporaryFile(sourceUri))
    },
    deleteFile: path => replaceEntry(path, undefined),
    listFiles: async directory =>
      [...entries]
        .filter(([path]) => path.startsWith(`${directory}/`))
        .map(([path, { bytes, modifiedAtMs }]) => ({
          path,
          byteCount: bytes.length,
          modifiedAtMs,
        })),
    async downloadFile(url, signal) {
      const { data } = await http.get<ArrayBuffer>(url, { signal, responseType: "arraybuffer" })
      countWrite(url)
      return addTemporaryFile({ name: "download", bytes: new Uint8Array(data) })
    },
    async openReader(uri) {
      const { bytes } = readFile(uri)
      return {
        byteCount: bytes.length,
        readBytes: async (offset, length) => bytes.slice(offset, offset + length),
        close() {},
      }
    },
    async createTemporaryFile(name) {
      const chunks: Uint8Array[] = []
      return {
        async writeBytes(bytes) {
          countWrite(name)
          chunks.push(new Uint8Array(bytes))
        },
        close: async () => addTemporaryFile({ name, bytes: concatenateBytes(chunks) }),
      }
    },
    async deleteTemporaryFile(uri) {
      if (temporaryUris.delete(uri)) unregisterFile(uri)
    },
    // The sharing stand-in has copied the file by the time its sheet closes.
    deleteSharedFile: uri => void service.deleteTemporaryFile(uri),
  }

  const controls: FileStoreControls = {
    addTemporaryFile,
    readFile,
    listPaths: () => [...entries.keys()].sort(),
    listTemporaryUris: () => [...temporaryUris],
    setModifiedAt(path, modifiedAtMs) {
      entries.set(path, { bytes: readFile(service.getUri(path)).bytes, modifiedAtMs })
    },
    failWritesAfter(writeCount) {
      remainingWriteCount = writeCount
    },
  }

  return { service, controls }
}

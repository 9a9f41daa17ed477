import { randomUUID } from "expo-crypto"
import { Directory, File, FileMode, Paths } from "expo-file-system"
import { getFreeDiskStorageAsync } from "expo-file-system/legacy"

import type { ErrorLog } from "../errorLog"
import type { FileReader, FileStore } from "../fileStore"

const TEMPORARY_DIRECTORY_NAME = "temporary"
/** The receiving app can read a file after the share sheet has closed, and reports no end. */
export const SHARED_FILE_RETENTION_MS = 10 * 60 * 1000

/** `uri` is a file URI or an Android document URI. */
export function openFileReader(uri: string): FileReader {
  const handle = new File(uri).open(FileMode.ReadOnly)
  const byteCount = handle.size
  if (byteCount === null) {
    handle.close()
    throw new Error(`file ${uri} is not seekable`)
  }
  return {
    byteCount,
    async readBytes(offset, length) {
      handle.offset = offset
      return handle.readBytes(length)
    },
    close: () => handle.close(),
  }
}

function getStoredFile(path: string): File {
  return new File(Paths.document, path)
}

async function moveFile(sourceUri: string, path: string): Promise<void> {
  const destination = getStoredFile(path)
  destination.parentDirectory.create({ intermediates: true, idempotent: true })
  await new File(sourceUri).move(destination, { overwrite: true })
}

export function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete()
}

export function createFileStore(errorLog: ErrorLog): FileStore {
  let hasStaleFiles = true

  /** Removes the exports, backups and interrupted restores of earlier launches, once. */
  function deleteStaleFiles(): void {
    if (hasStaleFiles) deleteIfPresent(new Directory(Paths.cache, TEMPORARY_DIRECTORY_NAME))
    hasStaleFiles = false
  }

  /** Each file gets its own directory, because a shared file must keep its name. */
  function allocateTemporaryFile(fileName: string): File {
    deleteStaleFiles()
    const directory = new Directory(Paths.cache, TEMPORARY_DIRECTORY_NAME, randomUUID())
    directory.create({ intermediates: true })
    return new File(directory, fileName)
  }

  function tryDelete(entry: File | Directory): void {
    try {
      deleteIfPresent(entry)
    } catch (error) {
      errorLog.recordError("files.delete", error)
    }
  }

  async function deleteTemporaryFile(uri: string): Promise<void> {
    if (!uri.startsWith(Paths.cache.uri)) return
    const file = new File(uri)
    const hasOwnDirectory = file.parentDirectory.parentDirectory.name === TEMPORARY_DIRECTORY_NAME
    tryDelete(hasOwnDirectory ? file.parentDirectory : file)
  }

  return {
    getUri: path => getStoredFile(path).uri,
    hasFile: path => getStoredFile(path).exists,
    async getAvailableByteCount() {
      deleteStaleFiles()
      // On iOS, `Paths.availableDiskSpace` excludes purgeable space.
      return getFreeDiskStorageAsync()
    },
    async storeFile(sourceUri, path) {
      // An interrupted copy must leave no partial file at `path`.
      const copy = allocateTemporaryFile("copy")
      const copyDirectory = copy.parentDirectory
      try {
        await new File(sourceUri).copy(copy)
        await moveFile(copy.uri, path)
      } finally {
        deleteIfPresent(copyDirectory)
      }
    },
    moveFile,
    deleteFile: async path => tryDelete(getStoredFile(path)),
    async listFiles(directoryPath) {
      const directory = new Directory(Paths.document, directoryPath)
      if (!directory.exists) return []
      return directory
        .list()
        .filter(entry => entry instanceof File)
        .map(file => ({
          path: `${directoryPath}/${file.name}`,
          // Each of these is a blocking native call, which most callers need for few files.
          get byteCount() {
            return file.size
          },
          get modifiedAtMs() {
            return file.lastModified ?? Date.now()
          },
        }))
    },
    async downloadFile(url, signal) {
      const file = await File.downloadFileAsync(url, allocateTemporaryFile("download"), { signal })
      return file.uri
    },
    openReader: async uri => openFileReader(uri),
    async createTemporaryFile(fileName) {
      const file = allocateTemporaryFile(fileName)
      // iOS opens only a file that exists.
      file.create()
      const handle = file.open(FileMode.WriteOnly)
      return {
        writeBytes: bytes => handle.writeBytes(bytes),
        async close() {
          handle.close()
          return file.uri
        },
      }
    },
    deleteTemporaryFile,
    deleteSharedFile(uri) {
      setTimeout(() => void deleteTemporaryFile(uri), SHARED_FILE_RETENTION_MS)
    },
  }
}

export interface StoredFile {
  path: string
  byteCount: number
  modifiedAtMs: number
}

export interface FileReader {
  byteCount: number
  /** Reads share one file position, so await each before the next. */
  readBytes(offset: number, length: number): Promise<Uint8Array>
  close(): void
}

export interface FileWriter {
  writeBytes(bytes: Uint8Array): Promise<void>
  /** Returns the URI of the finished file. */
  close(): Promise<string>
}

/**
 * App storage. A `path` is relative to the app's directory, which iOS relocates on updates, and is
 * what the database stores. A `uri` is absolute and valid only while the process runs.
 */
export interface FileStore {
  getUri(path: string): string
  hasFile(path: string): boolean
  /** Returns the free space of the disk, including what iOS purges on demand. */
  getAvailableByteCount(): Promise<number>
  /** Copies `sourceUri` to `path` and creates its parent directory. */
  storeFile(sourceUri: string, path: string): Promise<void>
  /** Like `storeFile`, but renames the app's own file at `sourceUri`, which needs no free space. */
  moveFile(sourceUri: string, path: string): Promise<void>
  /** Does nothing if `path` does not exist. Logs a failure and never rejects. */
  deleteFile(path: string): Promise<void>
  /** Returns an empty array if `directory` does not exist. */
  listFiles(directory: string): Promise<StoredFile[]>
  /** Returns the URI of a temporary file. */
  downloadFile(url: string, signal: AbortSignal): Promise<string>
  openReader(uri: string): Promise<FileReader>
  createTemporaryFile(fileName: string): Promise<FileWriter>
  /** Like `deleteFile`. Does nothing if `uri` is outside the app's cache. */
  deleteTemporaryFile(uri: string): Promise<void>
  /** Deletes a temporary file once the app that it was shared with has had time to read it. */
  deleteSharedFile(uri: string): void
}

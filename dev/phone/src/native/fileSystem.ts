// expo-file-system (FileSystemModule.swift and .kt), on the directories of a Phone. Where the
// platforms differ, it follows the stricter one.
import fs from "node:fs"
import { join } from "node:path"

import { PENDING_RESULT, SharedObject } from "../bridge"
import type { Phone } from "../phone"
import { sendHttpRequest } from "./networking"
import { createStorageAccessFramework } from "./storageAccessFramework"

class FileHandle extends SharedObject {
  private readonly descriptor: number
  /** Starts at 0 in every mode, as with a document provider that ignores the append flag. */
  private position = 0

  /** iOS opens only a file that exists, and a document provider can truncate in mode "w". */
  constructor(
    private readonly phone: Phone,
    private readonly path: string,
    mode: string
  ) {
    super()
    this.descriptor = fs.openSync(path, mode === "r" ? "r" : "r+")
    if (mode === "w" || mode === "wt") fs.ftruncateSync(this.descriptor)
  }
  get offset(): number {
    return this.position
  }
  set offset(position: number) {
    this.position = position
  }
  get size(): number {
    return fs.fstatSync(this.descriptor).size
  }
  async readBytes(length: number): Promise<Uint8Array> {
    const bytes = new Uint8Array(length)
    const byteCount = fs.readSync(this.descriptor, bytes, 0, length, this.position)
    this.position += byteCount
    return bytes.subarray(0, byteCount)
  }
  async writeBytes(bytes: Uint8Array): Promise<symbol | undefined> {
    const { length } = this.phone.limitWrite(this.path, bytes)
    this.position += fs.writeSync(this.descriptor, bytes, 0, length, this.position)
    return length < bytes.length ? PENDING_RESULT : undefined
  }
  close(): void {
    fs.closeSync(this.descriptor)
  }
}

class Entry extends SharedObject {
  constructor(
    protected readonly phone: Phone,
    protected location: string
  ) {
    super()
  }
  /** A field, because the app gets every method. */
  readonly getPath = (): string => this.phone.getPath(this.location)

  validatePath(): void {}
  delete(): void {
    fs.rmSync(this.getPath(), { recursive: true })
  }
}

class Directory extends Entry {
  get uri(): string {
    return this.location.replace(/\/?$/, "/")
  }
  get exists(): boolean {
    return fs.statSync(this.getPath(), { throwIfNoEntry: false })?.isDirectory() ?? false
  }
  create({ intermediates = false, idempotent = false } = {}): void {
    if (!this.exists) fs.mkdirSync(this.getPath(), { recursive: intermediates })
    else if (!idempotent) throw new Error(`directory ${this.uri} already exists`)
  }
  listAsRecords(): object[] {
    return fs.readdirSync(this.getPath(), { withFileTypes: true }).map(entry => ({
      isDirectory: entry.isDirectory(),
      uri: this.phone.getUri(join(this.getPath(), entry.name)),
    }))
  }
}

class File extends Entry {
  get uri(): string {
    return this.location
  }
  get exists(): boolean {
    return fs.statSync(this.getPath(), { throwIfNoEntry: false })?.isFile() ?? false
  }
  get size(): number | null {
    return this.exists ? fs.statSync(this.getPath()).size : null
  }
  get lastModified(): number | null {
    return this.exists ? Math.floor(fs.statSync(this.getPath()).mtimeMs) : null
  }
  create({ overwrite = false } = {}): void {
    fs.writeFileSync(this.getPath(), "", { flag: overwrite ? "w" : "wx" })
  }
  open(mode: string): FileHandle {
    return new FileHandle(this.phone, this.getPath(), mode)
  }
  textSync(): string {
    return fs.readFileSync(this.getPath(), "utf8")
  }
  writeSync(content: string | Uint8Array, { append = false } = {}): void {
    fs.writeFileSync(this.getPath(), content, { flag: append ? "a" : "w" })
  }
  async copy(destination: File, { overwrite = false } = {}): Promise<void> {
    fs.copyFileSync(
      this.getPath(),
      destination.getPath(),
      overwrite ? 0 : fs.constants.COPYFILE_EXCL
    )
  }
  async move(destination: File, { overwrite = false } = {}): Promise<void> {
    if (destination.exists && !overwrite) throw new Error(`file ${destination.uri} already exists`)
    fs.renameSync(this.getPath(), destination.getPath())
    this.location = destination.location
  }
}

export function createFileSystemModules(phone: Phone): Record<string, object> {
  const directories = {
    documentDirectory: `${phone.getUri(phone.documentDirectory)}/`,
    cacheDirectory: `${phone.getUri(phone.cacheDirectory)}/`,
    bundleDirectory: null,
  }
  return {
    FileSystem: {
      ...directories,
      get availableDiskSpace() {
        return phone.availableByteCount - (phone.platform === "ios" ? phone.purgeableByteCount : 0)
      },
      FileSystemFile: class extends File {
        constructor(uri: string) {
          super(phone, uri)
        }
      },
      FileSystemDirectory: class extends Directory {
        constructor(uri: string) {
          super(phone, uri)
        }
      },
      async downloadFileAsync(url: string, destination: File) {
        const response = await sendHttpRequest(phone, url)
        if (!response.ok) throw new Error(`response has status ${response.status}`)
        destination.writeSync(new Uint8Array(await response.arrayBuffer()))
        return destination.uri
      },
    },
    ExponentFileSystem: {
      ...directories,
      getFreeDiskStorageAsync: async () => phone.availableByteCount,
      ...(phone.platform === "android" && createStorageAccessFramework(phone)),
    },
  }
}

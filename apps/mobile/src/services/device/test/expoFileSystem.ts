// The part of expo-file-system that the adapters call, on Node's file system. Where its iOS and
// Android implementations differ, it follows the stricter one.
import fs from "node:fs"
import { tmpdir } from "node:os"
import { basename, dirname, join } from "node:path"
import { fileURLToPath, pathToFileURL } from "node:url"

import { onTestFinished } from "vitest"

export const FileMode = { ReadOnly: "r", WriteOnly: "w", Append: "wa" }
export const Paths = { document: null, cache: null }

class Entry {
  constructor(base, ...segments) {
    this.path = join(fileURLToPath(base.uri ?? base), ...segments)
  }
  get uri() {
    return pathToFileURL(this.path).href
  }
  get name() {
    return basename(this.path)
  }
  get exists() {
    return fs.existsSync(this.path)
  }
  get parentDirectory() {
    return new Directory(pathToFileURL(dirname(this.path)))
  }
  delete() {
    fs.rmSync(this.path, { recursive: true })
  }
}

export class Directory extends Entry {
  get uri() {
    return `${super.uri}/`
  }
  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error(`directory ${this.path} already exists`)
    fs.mkdirSync(this.path, { recursive: intermediates })
  }
  list() {
    return fs
      .readdirSync(this.path, { withFileTypes: true })
      .map(entry => new (entry.isDirectory() ? Directory : File)(this, entry.name))
  }
}

export class FileHandle {
  static openCount = 0
  /** Starts at 0 in every mode, as with a document provider that ignores the append flag. */
  offset = 0

  constructor(path, mode) {
    this.descriptor = fs.openSync(path, mode === FileMode.ReadOnly ? "r" : "r+")
    // A document provider can truncate in this mode.
    if (mode === FileMode.WriteOnly) fs.ftruncateSync(this.descriptor)
    FileHandle.openCount += 1
  }
  get size() {
    return fs.fstatSync(this.descriptor).size
  }
  async readBytes(length) {
    const bytes = new Uint8Array(length)
    const byteCount = fs.readSync(this.descriptor, bytes, 0, length, this.offset)
    this.offset += byteCount
    return bytes.slice(0, byteCount)
  }
  async writeBytes(bytes) {
    this.offset += fs.writeSync(this.descriptor, bytes, 0, bytes.length, this.offset)
  }
  close() {
    fs.closeSync(this.descriptor)
    FileHandle.openCount -= 1
  }
}

export class File extends Entry {
  static async downloadFileAsync(url, destination, { signal }) {
    signal.throwIfAborted()
    destination.writeSync(`content of ${url}`)
    return destination
  }
  get size() {
    return fs.statSync(this.path).size
  }
  get lastModified() {
    return this.exists ? fs.statSync(this.path).mtimeMs : null
  }
  create() {
    fs.writeFileSync(this.path, "", { flag: "wx" })
  }
  open(mode) {
    return new FileHandle(this.path, mode)
  }
  textSync() {
    return fs.readFileSync(this.path, "utf8")
  }
  writeSync(text) {
    fs.writeFileSync(this.path, text)
  }
  async copy(destination) {
    fs.copyFileSync(this.path, destination.path, fs.constants.COPYFILE_EXCL)
  }
  async move(destination, { overwrite = false } = {}) {
    if (destination.exists && !overwrite) throw new Error(`file ${destination.path} already exists`)
    fs.renameSync(this.path, destination.path)
    this.path = destination.path
  }
}

/** Gives the current test its own document and cache directories. */
export function createAppDirectories() {
  const root = new Directory(pathToFileURL(fs.mkdtempSync(join(tmpdir(), "margent-"))))
  for (const name of Object.keys(Paths)) {
    Paths[name] = new Directory(root, name)
    Paths[name].create()
  }
  FileHandle.openCount = 0
  onTestFinished(() => root.delete())
}

export function createCacheFile(name, text) {
  const file = new File(Paths.cache, name)
  file.writeSync(text)
  return file
}

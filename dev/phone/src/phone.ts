import { randomUUID } from "node:crypto"
import { copyFileSync, mkdirSync, mkdtempSync, rmSync, utimesSync, writeFileSync } from "node:fs"
import { tmpdir } from "node:os"
import { dirname, join, relative } from "node:path"
import { fileURLToPath, pathToFileURL } from "node:url"

import type { Platform } from "./bundles"

const PROVIDER_URI = "content://com.android.externalstorage.documents"
/** The last segment of a document URI or a tree URI is the volume and an encoded path. */
const DOCUMENT_ID_PATTERN = /\/primary%3A([^/]*)$/

/** The state that outlives the app's process. The stand-ins use it; a flow sets and inspects it. */
export class Phone {
  readonly rootDirectory = mkdtempSync(join(tmpdir(), "margent-phone-"))
  readonly documentDirectory = join(this.rootDirectory, "documents")
  readonly cacheDirectory = join(this.rootDirectory, "cache")
  /** The reader's own files, which the app reaches through a picker. */
  readonly externalDirectory = join(this.rootDirectory, "external")

  /** The virtual time. */
  nowMs = Date.now()
  languageTag = "en-US"
  isConnected = true
  /** A request to any other origin fails. */
  reachableOrigins: string[] = []
  /** While true, a request gets no response and no error. */
  isNetworkStalled = false
  availableByteCount = 20e9
  /** The part of `availableByteCount` that iOS has to purge first. */
  purgeableByteCount = 0
  /** After this many more bytes, a write to an external file never returns, as at a kill. */
  externalWriteLimit = Infinity
  isCameraAllowed = true
  /** The photo that the camera inside the app takes. With null it fails. */
  cameraScenePath: string | null = null
  /** If true, the next camera returns no result to the app, and waits for `closeCamera`. */
  keepsCameraOpen = false
  cameraOutputUri: string | null = null
  /** The paths that the next cameras and pickers return, a list each. With none left, they cancel. */
  readonly pickerResults: string[][] = []

  isSplashScreenVisible = false
  clipboardText = ""
  /** Copies of what the app has handed to the share sheet or the save dialog. */
  readonly exportedPaths: string[] = []
  readonly sharedTexts: string[] = []
  readonly backgroundTaskResults: number[] = []
  readonly backgroundTasks = new Map<string, object>()
  readonly gestureHandlerNames = new Map<number, string>()

  constructor(readonly platform: Platform) {
    mkdirSync(this.externalDirectory)
    this.clearAppStorage()
  }

  /** Has the effect of a reinstall. The app must not be running. */
  clearAppStorage(): void {
    for (const path of [this.documentDirectory, this.cacheDirectory]) {
      rmSync(path, { recursive: true, force: true })
      mkdirSync(path)
    }
  }

  /** Has the open camera write the photo at `photoPath` to its output file. Null cancels it. */
  closeCamera(photoPath: string | null): void {
    if (this.cameraOutputUri === null) throw new Error("the camera is not open")
    const outputPath = this.getPath(this.cameraOutputUri)
    if (photoPath !== null) copyFileSync(photoPath, outputPath)
    utimesSync(outputPath, new Date(this.nowMs), new Date(this.nowMs))
    this.keepsCameraOpen = false
    this.cameraOutputUri = null
  }

  /** Returns the file's path. */
  writeExternalFile(relativePath: string, content: string | Uint8Array): string {
    const path = join(this.externalDirectory, relativePath)
    mkdirSync(dirname(path), { recursive: true })
    writeFileSync(path, content)
    return path
  }

  /** Writes a file with a random name, as native modules do. Returns its URI. */
  writeCacheFile(directoryName: string, extension: string, bytes: Uint8Array): string {
    const path = join(this.cacheDirectory, directoryName, randomUUID() + extension)
    mkdirSync(dirname(path), { recursive: true })
    writeFileSync(path, bytes)
    return this.getUri(path)
  }

  /** Returns the part of `bytes` that a write to `path` stores within `externalWriteLimit`. */
  limitWrite(path: string, bytes: Uint8Array): Uint8Array {
    if (!path.startsWith(this.externalDirectory)) return bytes
    const writtenBytes = bytes.subarray(0, this.externalWriteLimit)
    this.externalWriteLimit -= writtenBytes.length
    return writtenBytes
  }

  /** The URI of a picked directory. On Android it is a tree URI. */
  getDirectoryUri(path: string): string {
    if (this.platform === "ios") return `${this.getUri(path)}/`
    return `${PROVIDER_URI}/tree/${this.getDocumentId(path)}`
  }

  /** On Android, an external file has a document URI, which can be under the grant of `treeUri`. */
  getUri(path: string, treeUri = PROVIDER_URI): string {
    if (this.platform === "ios" || !path.startsWith(this.externalDirectory)) {
      return pathToFileURL(path).href
    }
    return `${treeUri}/document/${this.getDocumentId(path)}`
  }

  /** Throws for a URI outside `rootDirectory`, so the app reaches no other file of this computer. */
  getPath(uri: string): string {
    const documentMatch = uri.startsWith(PROVIDER_URI) && DOCUMENT_ID_PATTERN.exec(uri)
    const path = documentMatch
      ? join(this.externalDirectory, decodeURIComponent(documentMatch[1]))
      : fileURLToPath(uri)
    if (!path.startsWith(`${this.rootDirectory}/`)) throw new Error(`${uri} is outside the sandbox`)
    return path
  }

  private getDocumentId(path: string): string {
    return encodeURIComponent(`primary:${relative(this.externalDirectory, path)}`)
  }
}

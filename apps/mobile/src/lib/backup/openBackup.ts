import type { FileReader } from "@/services/fileStore"

import { BackupError } from "./backupError"
import { MAX_MANIFEST_BYTES, MAX_UNPACKED_BYTES } from "./limits"
import { listManifestFiles, type Manifest, MANIFEST_FILE_NAME, parseManifest } from "./manifest"
import { createCheckpoint, sumByteCounts } from "./transfer"
import { listEntries, type ZipEntry } from "./zip/listEntries"
import { readEntry } from "./zip/readEntry"

/** An absolute path, a drive letter or a ".." segment. */
const UNSAFE_PATH_PATTERN = /^\/|^[a-z]:|(^|\/)\.\.(\/|$)/i

export interface OpenedBackup {
  manifest: Manifest
  /** One entry for each file of `manifest`, named as in `manifest`. */
  imageEntries: ZipEntry[]
}

/** An archiver can wrap the backup in directories, so the manifest is the one nearest the root. */
function findManifestEntry(entries: ZipEntry[]): ZipEntry {
  const [entry] = entries
    .filter(({ name }) => `/${name}`.endsWith(`/${MANIFEST_FILE_NAME}`))
    .sort((first, second) => first.name.length - second.name.length)
  if (!entry) throw new BackupError("notBackup", `archive has no ${MANIFEST_FILE_NAME}`)
  return entry
}

function validateEntries(entries: ZipEntry[], manifestEntry: ZipEntry): void {
  const unsafeEntry = entries.find(({ name }) => UNSAFE_PATH_PATTERN.test(name))
  if (unsafeEntry)
    throw new BackupError("unsafePath", `entry ${unsafeEntry.name} is outside the archive`)

  const byteCount = sumByteCounts(entries)
  if (byteCount > MAX_UNPACKED_BYTES || manifestEntry.byteCount > MAX_MANIFEST_BYTES) {
    const message = `archive unpacks to ${byteCount} bytes, its manifest to ${manifestEntry.byteCount}`
    throw new BackupError("backupTooLarge", message)
  }
}

async function readText(
  reader: FileReader,
  entry: ZipEntry,
  signal?: AbortSignal
): Promise<string> {
  const yieldIfDue = createCheckpoint(signal)
  const bytes = new Uint8Array(entry.byteCount)
  let offset = 0
  await readEntry(reader, entry, async chunk => {
    bytes.set(chunk, offset)
    offset += chunk.length
    await yieldIfDue()
  })
  return new TextDecoder().decode(bytes)
}

/** Validates the archive's directory and manifest. It reads no image. */
export async function openBackup(reader: FileReader, signal?: AbortSignal): Promise<OpenedBackup> {
  const entries = await listEntries(reader)
  const manifestEntry = findManifestEntry(entries)
  validateEntries(entries, manifestEntry)
  const manifest = parseManifest(await readText(reader, manifestEntry, signal))

  const rootPrefix = manifestEntry.name.slice(0, -MANIFEST_FILE_NAME.length)
  const entryByName = new Map(entries.map(entry => [entry.name, entry]))
  const imageEntries = listManifestFiles(manifest).map(name => {
    const entry = entryByName.get(rootPrefix + name)
    if (!entry) throw new BackupError("truncated", `archive has no entry ${name}`)
    return { ...entry, name }
  })
  return { manifest, imageEntries }
}

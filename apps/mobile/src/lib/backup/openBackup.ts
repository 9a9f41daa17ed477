import { z } from "zod"

import { splitIntoBatches } from "@/lib/database/batches"
import { type Checkpoint, createCheckpoint } from "@/lib/scheduling/checkpoint"
import type { FileReader } from "@/services/fileStore"

import { BackupError } from "./backupError"
import { MAX_JSON_BYTES, MAX_UNPACKED_BYTES } from "./limits"
import { getManifestVersion, MANIFEST_FILE_NAME, manifestSchema, NOTES_PER_BATCH } from "./manifest"
import {
  type BackupBook,
  bookSchema,
  IMAGE_PATH_PATTERN,
  type NoteRecord,
  noteRecordSchema,
  parseBackupValue,
} from "./rowSchemas"
import { parseJson, type SplitJson, splitJson } from "./splitJson"
import { sumByteCounts } from "./transfer"
import {
  MISSING_PHOTO_PATH,
  version1BookSchema,
  version1OutlineSchema,
  version1NoteSchema,
} from "./version1"
import { listEntries, type ZipEntry } from "./zip/listEntries"
import { readEntry } from "./zip/readEntry"

/** An absolute path, a drive letter or a ".." segment. */
const UNSAFE_PATH_PATTERN = /^\/|^[a-z]:|(^|\/)\.\.(\/|$)/i

export interface NoteBatch<Item = NoteRecord> {
  byteCount: number
  readRecords: () => Promise<Item[]>
}

export interface OpenedBackup {
  books: BackupBook[]
  /** Each is validated when it is read. */
  noteBatches: NoteBatch[]
  /** Named by their FileStore paths. */
  imageEntries: ZipEntry[]
}

interface Archive {
  reader: FileReader
  /** By name, relative to the manifest. */
  entries: Map<string, ZipEntry>
  yieldIfDue: Checkpoint
}

interface Content {
  books: BackupBook[]
  noteBatches: NoteBatch<unknown>[]
  missingFiles: string[]
}

/** An archiver can wrap the backup in directories, so the manifest is the one nearest the root. */
function findRootPrefix(entries: ZipEntry[]): string {
  const [entry] = entries
    .filter(({ name }) => `/${name}`.endsWith(`/${MANIFEST_FILE_NAME}`))
    .sort((first, second) => first.name.length - second.name.length)
  if (!entry) throw new BackupError("notBackup", `archive has no ${MANIFEST_FILE_NAME}`)
  return entry.name.slice(0, -MANIFEST_FILE_NAME.length)
}

async function openArchive(reader: FileReader, yieldIfDue: Checkpoint): Promise<Archive> {
  const allEntries = await listEntries(reader, yieldIfDue)
  const rootPrefix = findRootPrefix(allEntries)
  const byteCount = sumByteCounts(allEntries)
  if (byteCount > MAX_UNPACKED_BYTES) {
    throw new BackupError("backupTooLarge", `archive unpacks to ${byteCount} bytes`)
  }

  const entries = new Map<string, ZipEntry>()
  for (const entry of allEntries) {
    if (UNSAFE_PATH_PATTERN.test(entry.name)) {
      throw new BackupError("unsafePath", `entry ${entry.name} is outside the archive`)
    }
    const name = entry.name.slice(rootPrefix.length)
    if (entry.name.startsWith(rootPrefix)) entries.set(name, { ...entry, name })
    await yieldIfDue()
  }
  return { reader, entries, yieldIfDue }
}

function getEntry({ entries }: Archive, name: string): ZipEntry {
  const entry = entries.get(name)
  if (!entry) throw new BackupError("truncated", `archive has no entry ${name}`)
  return entry
}

async function readJsonBytes(
  { reader, yieldIfDue }: Archive,
  entry: ZipEntry
): Promise<Uint8Array> {
  if (entry.byteCount > MAX_JSON_BYTES) {
    throw new BackupError("backupTooLarge", `entry ${entry.name} has ${entry.byteCount} bytes`)
  }
  const bytes = new Uint8Array(entry.byteCount)
  let offset = 0
  await readEntry(reader, entry, async chunk => {
    bytes.set(chunk, offset)
    offset += chunk.length
    await yieldIfDue()
  })
  return bytes
}

function parseVersion1Content({ outline, records }: SplitJson): Content {
  const { books, notes } = parseBackupValue(version1OutlineSchema, outline)
  const readRecord = (schema: z.ZodType, index: number): unknown =>
    parseBackupValue(schema, parseJson(records[index] ?? ""))
  return {
    books: books.map(index => parseBackupValue(bookSchema, readRecord(version1BookSchema, index))),
    noteBatches: splitIntoBatches(notes, NOTES_PER_BATCH).map(indexes => ({
      byteCount: indexes.reduce((sum, index) => sum + (records.at(index)?.length ?? 0), 0),
      readRecords: async () => indexes.map(index => readRecord(version1NoteSchema, index)),
    })),
    missingFiles: [MISSING_PHOTO_PATH],
  }
}

async function readContent(archive: Archive): Promise<Content> {
  const bytes = await readJsonBytes(archive, getEntry(archive, MANIFEST_FILE_NAME))
  const manifest = await splitJson(bytes, archive.yieldIfDue)
  if (getManifestVersion(manifest.outline) === 1) return parseVersion1Content(manifest)

  const { books, noteFiles, missingFiles } = parseBackupValue(manifestSchema, parseJson(bytes))
  const listSchema = z.array(z.unknown())
  const noteBatches = noteFiles
    .map(name => getEntry(archive, name))
    .map(entry => ({
      byteCount: entry.byteCount,
      readRecords: async () =>
        parseBackupValue(listSchema, parseJson(await readJsonBytes(archive, entry))),
    }))
  return { books, noteBatches, missingFiles }
}

/** Validates the archive's directory, its manifest and its books. It reads no image. */
export async function openBackup(reader: FileReader, signal?: AbortSignal): Promise<OpenedBackup> {
  const archive = await openArchive(reader, createCheckpoint(signal))
  const { books, noteBatches, missingFiles } = await readContent(archive)
  const missingPaths = new Set(missingFiles)
  const bookIds = new Set(books.map(book => book.id))

  function assertEntries(paths: (string | null)[]): void {
    for (const path of paths) if (path !== null && !missingPaths.has(path)) getEntry(archive, path)
  }

  async function readValidRecords(batch: NoteBatch<unknown>): Promise<NoteRecord[]> {
    const records = []
    for (const json of await batch.readRecords()) {
      const record = parseBackupValue(noteRecordSchema, json)
      const { id, bookId } = record.note
      if (!bookIds.has(bookId))
        throw new BackupError("corrupt", `note ${id} has the unknown bookId ${bookId}`)
      assertEntries(record.images.flatMap(image => [image.localUri, image.maskUri]))
      records.push(record)
      await archive.yieldIfDue()
    }
    return records
  }

  if (bookIds.size < books.length) throw new BackupError("corrupt", "duplicate book id")
  assertEntries(books.map(book => book.customCoverUri))
  await archive.yieldIfDue()
  return {
    books,
    noteBatches: noteBatches.map(batch => ({
      ...batch,
      readRecords: () => readValidRecords(batch),
    })),
    imageEntries: [...archive.entries.values()].filter(({ name }) => IMAGE_PATH_PATTERN.test(name)),
  }
}

import { splitIntoBatches } from "@/lib/database/batches"
import { type Book, books, type Note } from "@/lib/database/schema"
import { getTimestamp } from "@/lib/database/timestamp"
import { formatExport } from "@/lib/export/exportNotes"
import { getMarkdownFileName } from "@/lib/export/fileName"
import { listReferencedPaths } from "@/lib/files/orphanedFiles"
import { writeTemporaryFile } from "@/lib/files/temporaryFiles"
import type { Library } from "@/lib/library/library"
import { getNotesWithImages } from "@/lib/notes/images"
import { listNoteIds } from "@/lib/notes/repository"
import { type Checkpoint, createCheckpoint } from "@/lib/scheduling/checkpoint"
import type { FileStore } from "@/services/fileStore"
import type { Database } from "@/services/services"

import { BackupError } from "./backupError"
import { type ImageSize, measureDatabase, measureImages } from "./librarySize"
import { assertDiskSpace, MAX_CONTENT_BYTES, MAX_ENTRY_COUNT, MAX_JSON_BYTES } from "./limits"
import { MANIFEST_FILE_NAME, MANIFEST_HEADER, manifestSchema, NOTES_PER_BATCH } from "./manifest"
import { type NoteRecord, noteRecordSchema } from "./rowSchemas"
import {
  createProgressReporter,
  sumByteCounts,
  type TransferOptions,
  withFileReader,
} from "./transfer"
import { writeZip, type ZipSource } from "./zip/writeZip"

export interface Backup {
  /** A temporary file. */
  uri: string
  /** Images that rows refer to, but that are no longer in app storage. */
  missingFileCount: number
}

interface BookWithNoteIds {
  book: Book
  /** In page order. */
  noteIds: string[]
}

function createJsonSource(name: string, readValue: () => Promise<unknown>): ZipSource {
  async function readContent(): Promise<Uint8Array> {
    const bytes = new TextEncoder().encode(JSON.stringify(await readValue()))
    if (bytes.length > MAX_JSON_BYTES) {
      throw new BackupError("libraryTooLarge", `entry ${name} has ${bytes.length} bytes`)
    }
    return bytes
  }
  return { name, readContent }
}

function createImageSource(files: FileStore, { path }: ImageSize): ZipSource {
  const readContent = (): Promise<Uint8Array> =>
    withFileReader(files, files.getUri(path), reader => reader.readBytes(0, reader.byteCount))
  return { name: path, readContent }
}

/** A backup has no jobs, so nothing would finish a `processing` block. */
function resetProcessingBlocks({ excerptStatus, thoughtStatus, ...note }: Note): Note {
  return {
    ...note,
    excerptStatus: excerptStatus === "processing" ? "pending" : excerptStatus,
    thoughtStatus: thoughtStatus === "processing" ? "pending" : thoughtStatus,
  }
}

/** Validates each record as a restore does, so that no backup is written that would be refused. */
async function readNoteRecords(
  database: Database,
  noteIds: string[],
  yieldIfDue: Checkpoint
): Promise<NoteRecord[]> {
  const records = []
  for (const { images, ...note } of getNotesWithImages(database, noteIds)) {
    records.push(noteRecordSchema.parse({ note: resetProcessingBlocks(note), images }))
    await yieldIfDue()
  }
  return records
}

function createNoteSources(
  database: Database,
  shelf: BookWithNoteIds[],
  yieldIfDue: Checkpoint
): ZipSource[] {
  const batches = splitIntoBatches(
    shelf.flatMap(({ noteIds }) => noteIds),
    NOTES_PER_BATCH
  )
  return batches.map((noteIds, index) =>
    createJsonSource(`notes/${index + 1}.json`, () =>
      readNoteRecords(database, noteIds, yieldIfDue)
    )
  )
}

/** Returns a name that differs from `usedNames` in more than letter case, and adds it to them. */
function reserveFileName(title: string, usedNames: Set<string>): string {
  let name = getMarkdownFileName(title)
  for (let copyNumber = 2; usedNames.has(name.toLowerCase()); copyNumber += 1) {
    name = getMarkdownFileName(title, ` (${copyNumber})`)
  }
  usedNames.add(name.toLowerCase())
  return name
}

function createMarkdownSources(database: Database, shelf: BookWithNoteIds[]): ZipSource[] {
  const usedNames = new Set<string>()
  return shelf.map(({ book, noteIds }) => ({
    name: `books/${reserveFileName(book.title, usedNames)}`,
    readContent: async () => new TextEncoder().encode(await formatExport(database, book, noteIds)),
  }))
}

function getBackupFileName(date: Date): string {
  const parts = [date.getFullYear(), date.getMonth() + 1, date.getDate()]
  return `Margent-${parts.map(part => String(part).padStart(2, "0")).join("-")}.zip`
}

/** Writes the library to one zip file. A failure or an abort leaves no file. */
export async function createBackup(
  { database, files }: Library,
  options: TransferOptions = {}
): Promise<Backup> {
  const yieldIfDue = createCheckpoint(options.signal)
  // Read in one step, so that the notes and the files belong together.
  const bookRows = database.select().from(books).all()
  const shelf = bookRows.map(book => ({ book, noteIds: listNoteIds(database, book.id) }))
  const paths = listReferencedPaths(database)
  await yieldIfDue()

  const images = await measureImages(files, paths, options.signal)
  const existingPaths = new Set(images.map(image => image.path))
  const noteSources = createNoteSources(database, shelf, yieldIfDue)
  const manifest = manifestSchema.parse({
    books: bookRows,
    noteFiles: noteSources.map(source => source.name),
    missingFiles: paths.filter(path => !existingPaths.has(path)),
  })
  const sources = [
    createJsonSource(MANIFEST_FILE_NAME, async () => ({
      ...MANIFEST_HEADER,
      createdAt: getTimestamp(),
      ...manifest,
    })),
    ...noteSources,
    ...createMarkdownSources(database, shelf),
    ...images.map(image => createImageSource(files, image)),
  ]

  // The notes take about as much space as JSON and Markdown as they do in the database.
  const byteCount = sumByteCounts(images) + measureDatabase(database)
  if (byteCount > MAX_CONTENT_BYTES || sources.length > MAX_ENTRY_COUNT) {
    throw new BackupError(
      "libraryTooLarge",
      `library has ${sources.length} files, ${byteCount} bytes`
    )
  }
  await assertDiskSpace(files, byteCount)

  const uri = await writeTemporaryFile(files, getBackupFileName(new Date()), writer =>
    writeZip(writer, sources, createProgressReporter(byteCount, options))
  )
  return { uri, missingFileCount: manifest.missingFiles.length }
}

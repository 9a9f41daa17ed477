import { sql } from "drizzle-orm"

import {
  type Book,
  books,
  type Note,
  type NoteImage,
  noteImages,
  notes,
} from "@/lib/database/schema"
import { getTimestamp } from "@/lib/database/timestamp"
import { getMarkdownFileName } from "@/lib/export/fileName"
import { listReferencedPaths } from "@/lib/files/orphanedFiles"
import { writeTemporaryFile } from "@/lib/files/temporaryFiles"
import type { Library } from "@/lib/library/library"
import { formatBookMarkdown } from "@/lib/markdown/formatBookMarkdown"
import type { FileStore } from "@/services/fileStore"
import type { Database } from "@/services/services"

import { BackupError } from "./backupError"
import { type ImageSize, measureImages } from "./librarySize"
import { assertDiskSpace, MAX_CONTENT_BYTES, MAX_ENTRY_COUNT, MAX_MANIFEST_BYTES } from "./limits"
import { bookSchema, MANIFEST_FILE_NAME, MANIFEST_HEADER, noteSchema } from "./manifest"
import { type GetEntryName, toManifestBook, toManifestNote } from "./rowsToManifest"
import {
  createCheckpoint,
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

interface Snapshot {
  books: Book[]
  notesByBookId: Map<string, Note[]>
  imagesByNoteId: Map<string, NoteImage[]>
  paths: string[]
}

function groupRows<Row>(rows: Row[], getKey: (row: Row) => string): Map<string, Row[]> {
  const groups = new Map<string, Row[]>()
  for (const row of rows) {
    const group = groups.get(getKey(row)) ?? []
    group.push(row)
    groups.set(getKey(row), group)
  }
  return groups
}

/** Synchronous, so that no recognition result arrives between its queries. */
function readSnapshot(database: Database): Snapshot {
  const noteRows = database
    .select()
    .from(notes)
    .orderBy(sql`rowid`)
    .all()
  const imageRows = database.select().from(noteImages).orderBy(noteImages.order).all()
  return {
    books: database.select().from(books).all(),
    notesByBookId: groupRows(noteRows, note => note.bookId),
    imagesByNoteId: groupRows(imageRows, image => image.noteId),
    paths: listReferencedPaths(database),
  }
}

function createTextSource(name: string, text: string): ZipSource {
  const bytes = new TextEncoder().encode(text)
  return { name, byteCount: bytes.length, readContent: async () => bytes }
}

function createImageSource(files: FileStore, { path, byteCount }: ImageSize): ZipSource {
  const readContent = (): Promise<Uint8Array> =>
    withFileReader(files, files.getUri(path), reader => reader.readBytes(0, reader.byteCount))
  return { name: path, byteCount, readContent }
}

/** Validates each record as a restore does, so that no backup is written that would be refused. */
async function createManifestSource(
  snapshot: Snapshot,
  existingPaths: Set<string | null>,
  signal?: AbortSignal
): Promise<ZipSource> {
  const yieldIfDue = createCheckpoint(signal)
  const getEntryName: GetEntryName = path => (existingPaths.has(path) ? path : null)
  const manifestNotes = []
  for (const note of [...snapshot.notesByBookId.values()].flat()) {
    const images = snapshot.imagesByNoteId.get(note.id) ?? []
    manifestNotes.push(noteSchema.parse(toManifestNote(note, images, getEntryName)))
    await yieldIfDue()
  }
  const manifest = {
    ...MANIFEST_HEADER,
    createdAt: getTimestamp(),
    books: snapshot.books.map(book => bookSchema.parse(toManifestBook(book, getEntryName))),
    notes: manifestNotes,
  }
  return createTextSource(MANIFEST_FILE_NAME, JSON.stringify(manifest))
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

async function createMarkdownSources(
  snapshot: Snapshot,
  signal?: AbortSignal
): Promise<ZipSource[]> {
  const yieldIfDue = createCheckpoint(signal)
  const usedNames = new Set<string>()
  const sources = []
  for (const book of snapshot.books) {
    const markdown = formatBookMarkdown(book, snapshot.notesByBookId.get(book.id) ?? [])
    sources.push(createTextSource(`books/${reserveFileName(book.title, usedNames)}`, markdown))
    await yieldIfDue()
  }
  return sources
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
  const { signal } = options
  const snapshot = readSnapshot(database)
  const images = await measureImages(files, snapshot.paths, signal)
  const existingPaths = new Set(images.map(image => image.path))
  const manifest = await createManifestSource(snapshot, existingPaths, signal)
  const sources = [
    manifest,
    ...(await createMarkdownSources(snapshot, signal)),
    ...images.map(image => createImageSource(files, image)),
  ]

  const byteCount = sumByteCounts(sources)
  if (
    byteCount > MAX_CONTENT_BYTES ||
    sources.length > MAX_ENTRY_COUNT ||
    manifest.byteCount > MAX_MANIFEST_BYTES
  ) {
    throw new BackupError(
      "libraryTooLarge",
      `library has ${sources.length} files, ${byteCount} bytes`
    )
  }
  await assertDiskSpace(files, byteCount)

  const uri = await writeTemporaryFile(files, getBackupFileName(new Date()), writer =>
    writeZip(writer, sources, createProgressReporter(byteCount, options))
  )
  return { uri, missingFileCount: snapshot.paths.length - images.length }
}

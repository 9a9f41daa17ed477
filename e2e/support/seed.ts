import type { RowsByTable, TableRow } from "@margent/preview/src/automation"
import type { MemoryFile } from "@margent/stand-ins/memoryFile"
import sharp from "sharp"

import { type PhotoSource, readPhoto } from "./photos"

export interface ImageSeed extends Partial<TableRow<"noteImages">> {
  photo?: PhotoSource
  mask?: PhotoSource
}

export interface NoteSeed extends Partial<TableRow<"notes">> {
  images?: ImageSeed[]
  jobs?: Partial<TableRow<"recognitionJobs">>[]
}

export interface BookSeed extends Partial<TableRow<"books">> {
  cover?: PhotoSource
  notes?: NoteSeed[]
}

/** Its `id` and `bookmark` are its `displayName`. */
export interface VaultFileSeed extends Partial<TableRow<"vaultFiles">> {
  displayName: string
  content?: string | Uint8Array
}

/** Columns that are left out get defaults. Later rows get later timestamps. */
export interface LibrarySeed {
  books?: BookSeed[]
  vaultFiles?: VaultFileSeed[]
}

export interface SeedData {
  rows: Required<Omit<RowsByTable, "settings">>
  /** Each `name` is a FileStore path. */
  storedFiles: MemoryFile[]
  vaultContents: Record<string, string | Uint8Array>
}

export async function createSeedData({
  books = [],
  vaultFiles = [],
}: LibrarySeed): Promise<SeedData> {
  const data: SeedData = {
    rows: { vaultFiles: [], books: [], notes: [], noteImages: [], recognitionJobs: [] },
    storedFiles: [],
    vaultContents: {},
  }
  const { rows } = data

  function createTimestamps(): { createdAt: string; updatedAt: string } {
    const rowCount = rows.books.length + rows.notes.length
    const timestamp = new Date(Date.UTC(2020, 0, 1, 0, 0, rowCount)).toISOString()
    return { createdAt: timestamp, updatedAt: timestamp }
  }

  function addFile(path: string, source: PhotoSource): MemoryFile {
    const file = { name: path, bytes: readPhoto(source).bytes }
    data.storedFiles.push(file)
    return file
  }

  async function addImage({
    photo = "english-highlight",
    mask,
    ...columns
  }: ImageSeed): Promise<void> {
    const id = `image-${rows.noteImages.length + 1}`
    const { name: localUri, bytes } = addFile(`photos/${id}.jpg`, photo)
    const maskUri = mask ? addFile(`masks/${id}.png`, mask).name : null
    const { width, height } = await sharp(bytes).metadata()
    rows.noteImages.push({ id, localUri, maskUri, width, height, ...columns })
  }

  async function addNote({ images = [], jobs = [], ...columns }: NoteSeed): Promise<void> {
    const noteId = columns.id ?? `note-${rows.notes.length + 1}`
    const timestamps = createTimestamps()
    const statuses = { excerptStatus: "done", thoughtStatus: "done" }
    rows.notes.push({ id: noteId, ...statuses, ...timestamps, ...columns })

    for (const [order, image] of images.entries()) await addImage({ noteId, order, ...image })
    for (const job of jobs) {
      const id = `job-${rows.recognitionJobs.length + 1}`
      const nextRunAt = timestamps.createdAt
      rows.recognitionJobs.push({ id, noteId, status: "queued", nextRunAt, ...job })
    }
  }

  async function addBook({ cover, notes = [], ...columns }: BookSeed): Promise<void> {
    const id = columns.id ?? `book-${rows.books.length + 1}`
    const coverColumns = cover
      ? { coverKind: "custom", customCoverUri: addFile(`covers/${id}.jpg`, cover).name }
      : { coverKind: "preset", presetCoverId: 3 }
    rows.books.push({ id, title: "Walden", ...coverColumns, ...createTimestamps(), ...columns })
    for (const note of notes) await addNote({ bookId: id, ...note })
  }

  for (const { content = "", ...columns } of vaultFiles) {
    data.vaultContents[columns.displayName] = content
    rows.vaultFiles.push({ id: columns.displayName, bookmark: columns.displayName, ...columns })
  }
  for (const book of books) await addBook(book)
  return data
}

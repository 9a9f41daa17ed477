import type { RowsByTable, TableRow } from "@margent/preview/src/automation"
import type { MemoryFile } from "@margent/stand-ins/memoryFile"
import {
  createBookValues,
  createJobValues,
  createNoteImageValues,
  createNoteValues,
} from "@margent/stand-ins/test/rowValues"
import sharp from "sharp"

import { type PhotoSource, readPhoto } from "./photos"

export interface ImageSeed extends Partial<TableRow<"noteImages">> {
  photo?: PhotoSource
}

export interface NoteSeed extends Partial<TableRow<"notes">> {
  images?: ImageSeed[]
  jobs?: Partial<TableRow<"recognitionJobs">>[]
}

export interface BookSeed extends Partial<TableRow<"books">> {
  notes?: NoteSeed[]
}

/** Its `id` and `bookmark` are its `displayName`. */
export interface VaultFileSeed extends Partial<TableRow<"vaultFiles">> {
  displayName: string
  content?: string | Uint8Array
}

/** Omitted columns get defaults. Later rows get later timestamps. */
export interface LibrarySeed {
  books?: BookSeed[]
  vaultFiles?: VaultFileSeed[]
}

interface SeedData {
  rows: Required<Omit<RowsByTable, "settings">>
  /** Each `name` is a FileStore path. */
  storedFiles: MemoryFile[]
  vaultContents: Record<string, string | Uint8Array>
}

async function addImage(
  data: SeedData,
  { photo = "english-highlight", ...columns }: ImageSeed
): Promise<void> {
  const { bytes } = readPhoto(photo)
  const { width, height } = await sharp(bytes).metadata()
  const image = createNoteImageValues({ width, height, ...columns })
  data.rows.noteImages.push(image)
  data.storedFiles.push({ name: image.localUri, bytes })
}

async function addNote(
  data: SeedData,
  { images = [], jobs = [], ...columns }: NoteSeed
): Promise<void> {
  const note = createNoteValues(columns)
  const noteId = note.id
  data.rows.notes.push(note)
  for (const [order, image] of images.entries()) await addImage(data, { noteId, order, ...image })
  for (const job of jobs) data.rows.recognitionJobs.push(createJobValues({ noteId, ...job }))
}

async function addBook(data: SeedData, { notes = [], ...columns }: BookSeed): Promise<void> {
  const book = createBookValues(columns)
  data.rows.books.push(book)
  for (const note of notes) await addNote(data, { bookId: book.id, ...note })
}

function addVaultFile(data: SeedData, { content = "", ...columns }: VaultFileSeed): void {
  const { displayName } = columns
  data.rows.vaultFiles.push({ id: displayName, bookmark: displayName, ...columns })
  data.vaultContents[displayName] = content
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
  for (const vaultFile of vaultFiles) addVaultFile(data, vaultFile)
  for (const book of books) await addBook(data, book)
  return data
}

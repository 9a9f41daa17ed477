// The backup format. Released backups must stay readable, so a field added later needs a default.
import {
  detectedBoxSchema,
  MAX_PAGE_NUMBER,
  MAX_TITLE_LENGTH,
  MIN_PAGE_NUMBER,
} from "@margent/shared"
import { z } from "zod"

import { PRESET_COVERS } from "@/lib/books/presetCovers"
import { maskSelectionSchema, MAX_IMAGES_PER_NOTE, PAGE_SOURCES } from "@/lib/database/schema"

import { BackupError } from "./backupError"

export const MANIFEST_FILE_NAME = "margent-backup.json"
export const MANIFEST_HEADER = { format: "margent-backup", version: 1 } as const

const idSchema = z.string().regex(/^[\w-]{1,64}$/)
/** A fixed precision, because timestamps are compared as text. */
const timestampSchema = z.iso.datetime({ precision: 3 })
/** Relative to the manifest. It names an entry only: restored files get new paths. */
const fileSchema = z.string().regex(/^(photos|masks|covers)\/[\w-]+\.\w+$/)

const blockSchema = z.object({
  text: z.string(),
  status: z.enum(["pending", "done", "failed", "skipped"]),
  savedAt: timestampSchema.nullable(),
  draft: z.string().nullable(),
  suggestion: z.string().nullable(),
  isEdited: z.boolean(),
  isResultEmpty: z.boolean(),
})

const imageSchema = z.object({
  id: idSchema,
  /** Null if the photo was missing when the backup was written. */
  file: fileSchema.nullable(),
  width: z.int().positive(),
  height: z.int().positive(),
  maskFile: fileSchema.nullable(),
  detectedBoxes: z.array(detectedBoxSchema),
  maskSelection: maskSelectionSchema.nullable(),
})

export const noteSchema = z.object({
  id: idSchema,
  bookId: idSchema,
  page: z.int().min(MIN_PAGE_NUMBER).max(MAX_PAGE_NUMBER).nullable(),
  pageSource: z.enum(PAGE_SOURCES).nullable(),
  tags: z.array(z.string().min(1)),
  excerpt: blockSchema,
  thought: blockSchema,
  images: z.array(imageSchema).max(MAX_IMAGES_PER_NOTE),
  lastExportedAt: timestampSchema.nullable(),
  isChangedSinceExport: z.boolean(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
})

export const bookSchema = z.object({
  id: idSchema,
  title: z.string().min(1).max(MAX_TITLE_LENGTH),
  author: z.string().nullable(),
  cover: z.discriminatedUnion("kind", [
    z.object({
      kind: z.literal("preset"),
      presetCoverId: z.int().min(1).max(PRESET_COVERS.length),
    }),
    z.object({ kind: z.literal("custom"), file: fileSchema.nullable() }),
  ]),
  externalId: z.string().nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
})

function hasUniqueIds(records: { id: string }[]): boolean {
  return new Set(records.map(record => record.id)).size === records.length
}

const headerSchema = z.object({
  format: z.literal(MANIFEST_HEADER.format),
  version: z.int().min(1),
})

const contentSchema = z
  .object({
    books: z.array(bookSchema).refine(hasUniqueIds, "duplicate book id"),
    notes: z.array(noteSchema).refine(hasUniqueIds, "duplicate note id"),
  })
  .refine(({ books, notes }) => {
    const bookIds = new Set(books.map(book => book.id))
    return notes.every(note => bookIds.has(note.bookId))
  }, "note with an unknown bookId")

export type ManifestBlock = z.infer<typeof blockSchema>
export type ManifestNote = z.infer<typeof noteSchema>
export type ManifestBook = z.infer<typeof bookSchema>
export type Manifest = z.infer<typeof contentSchema>

/** Returns the name of every cover, photo and mask that `manifest` refers to. */
export function listManifestFiles({ books, notes }: Manifest): string[] {
  const covers = books.map(({ cover }) => (cover.kind === "custom" ? cover.file : null))
  const images = notes.flatMap(note => note.images).flatMap(image => [image.file, image.maskFile])
  return [...covers, ...images].filter(file => file !== null)
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text)
  } catch (cause) {
    throw new BackupError("corrupt", `${MANIFEST_FILE_NAME} is not JSON`, { cause })
  }
}

export function parseManifest(text: string): Manifest {
  const json = parseJson(text)
  const { data: header } = headerSchema.safeParse(json)
  if (!header) throw new BackupError("notBackup", `${MANIFEST_FILE_NAME} has no format and version`)
  if (header.version > MANIFEST_HEADER.version) {
    const message = `manifest has version ${header.version}, expected at most ${MANIFEST_HEADER.version}`
    throw new BackupError("newerVersion", message)
  }

  const content = contentSchema.safeParse(json)
  if (!content.success) throw new BackupError("corrupt", z.prettifyError(content.error))
  // Deleting a note deletes its files, so two records must not share one.
  const files = listManifestFiles(content.data)
  if (new Set(files).size < files.length)
    throw new BackupError("corrupt", "duplicate file reference")
  return content.data
}

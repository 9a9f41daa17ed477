import { count, sql } from "drizzle-orm"

import { countBooks } from "@/lib/books/repository"
import { noteImages, notes } from "@/lib/database/schema"
import { listImageFiles } from "@/lib/files/storedFiles"
import { createCheckpoint } from "@/lib/scheduling/checkpoint"
import type { FileStore, StoredFile } from "@/services/fileStore"
import type { Database } from "@/services/services"

export interface LibraryCounts {
  bookCount: number
  noteCount: number
  photoCount: number
}

export function getLibraryCounts(database: Database): LibraryCounts {
  const [{ noteCount }] = database.select({ noteCount: count() }).from(notes).all()
  const [{ photoCount }] = database.select({ photoCount: count() }).from(noteImages).all()
  return { bookCount: countBooks(database), noteCount, photoCount }
}

/** Returns the bytes in use. A restore leaves free pages, which later writes fill. */
export function measureDatabase(database: Database): number {
  const [[byteCount]] = database.values<[number]>(sql`
    select (page_count - freelist_count) * page_size
    from pragma_page_count(), pragma_freelist_count(), pragma_page_size()
  `)
  return byteCount
}

export type ImageSize = Pick<StoredFile, "path" | "byteCount">

/** Returns those of `paths` that exist, with their sizes. */
export async function measureImages(
  files: FileStore,
  paths: string[],
  signal?: AbortSignal
): Promise<ImageSize[]> {
  const yieldIfDue = createCheckpoint(signal)
  const requestedPaths = new Set(paths)
  const storedFiles = await listImageFiles(files)
  const images = []
  for (const file of storedFiles.filter(file => requestedPaths.has(file.path))) {
    images.push({ path: file.path, byteCount: file.byteCount })
    await yieldIfDue()
  }
  return images
}

/** Uses decimal units, like the storage settings of iOS and Android. */
export function formatByteCount(byteCount: number): string {
  const megabytes = Math.max(0.1, byteCount / 1e6)
  if (Math.round(megabytes) >= 1000) return `${(megabytes / 1000).toFixed(1)} GB`
  return `${megabytes.toFixed(megabytes < 10 ? 1 : 0)} MB`
}

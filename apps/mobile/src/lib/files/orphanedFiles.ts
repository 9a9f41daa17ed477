import { sql } from "drizzle-orm"

import { books, noteImages } from "@/lib/database/schema"
import type { Library } from "@/lib/library/library"
import { getSettings } from "@/lib/settings/repository"
import type { Database } from "@/services/services"

import { deleteStoredFiles, listImageFiles } from "./storedFiles"

const MIN_ORPHAN_AGE_MS = 7 * 24 * 60 * 60 * 1000

const REFERENCED_PATHS = sql`
  select ${noteImages.localUri} from ${noteImages}
  union select ${noteImages.maskUri} from ${noteImages}
  union select ${books.customCoverUri} from ${books}
`

/** Returns the path of every photo, mask and cover that a row refers to. */
export function listReferencedPaths(database: Database): string[] {
  const rows = database.values<[string | null]>(REFERENCED_PATHS)
  return rows.flat().filter(path => path !== null)
}

/** Deletes those of `paths` that no row refers to. Several notes can share a file. */
export async function deleteUnreferencedFiles(
  { database, files }: Library,
  paths: (string | null)[]
): Promise<void> {
  const rows = database.values<[string | null]>(sql`
    select value from json_each(${JSON.stringify(paths)}) except select * from (${REFERENCED_PATHS})
  `)
  await deleteStoredFiles(files, rows.flat())
}

/**
 * Deletes files over seven days old that no row refers to. Files older than the database stay:
 * they belong to a database that was lost, and can be the only copy of the reader's photos.
 */
export async function deleteOrphanedFiles({ database, files }: Library): Promise<void> {
  const imageFiles = await listImageFiles(files)
  const referencedPaths = new Set(listReferencedPaths(database))
  const minTimeMs = Date.parse(getSettings(database).databaseCreatedAt)
  const maxTimeMs = Date.now() - MIN_ORPHAN_AGE_MS

  const orphans = imageFiles
    .filter(file => !referencedPaths.has(file.path))
    .filter(file => file.modifiedAtMs >= minTimeMs && file.modifiedAtMs < maxTimeMs)
  await deleteStoredFiles(
    files,
    orphans.map(file => file.path)
  )
}

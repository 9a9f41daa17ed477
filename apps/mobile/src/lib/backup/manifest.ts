import { z } from "zod"

import { BackupError } from "./backupError"
import { bookSchema } from "./rowSchemas"

export const MANIFEST_FILE_NAME = "margent-backup.json"
/** Version 3 added stars. An app that read it as version 2 would keep their edit ids and drop them. */
export const MANIFEST_HEADER = { format: "margent-backup", version: 3 } as const
/** So many notes are read, validated or merged in one step. A painted note takes about 10 kB. */
export const NOTES_PER_BATCH = 20

export const manifestSchema = z.object({
  books: z.array(bookSchema),
  /** Entries that each hold an array of `NoteRecord`. */
  noteFiles: z.array(z.string()),
  /** Paths that rows refer to, but that were missing from the phone. */
  missingFiles: z.array(z.string()),
})

const headerSchema = z.object({
  format: z.literal(MANIFEST_HEADER.format),
  version: z.int().min(1),
})

export function getManifestVersion(json: unknown): number {
  const { data: header } = headerSchema.safeParse(json)
  if (!header) throw new BackupError("notBackup", `${MANIFEST_FILE_NAME} has no format and version`)
  if (header.version > MANIFEST_HEADER.version) {
    const message = `manifest has version ${header.version}, expected at most ${MANIFEST_HEADER.version}`
    throw new BackupError("newerVersion", message)
  }
  return header.version
}

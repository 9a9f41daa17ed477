import type { FileStore } from "@/services/fileStore"

import { BackupError } from "./backupError"

/** About 60,000 page photos. */
export const MAX_CONTENT_BYTES = 32_000_000_000
/** The zip's central directory is held in memory. */
export const MAX_ENTRY_COUNT = 150_000
/** Above `MAX_CONTENT_BYTES`, because an archiver can add metadata files. */
export const MAX_UNPACKED_BYTES = 33_000_000_000
/** A JSON entry is held in memory. In format 1, the manifest holds every note. */
export const MAX_JSON_BYTES = 100_000_000
/** Stays free for the database and the system. */
const DISK_RESERVE_BYTES = 50_000_000

export async function assertDiskSpace(files: FileStore, byteCount: number): Promise<void> {
  const availableByteCount = (await files.getAvailableByteCount()) - DISK_RESERVE_BYTES
  if (byteCount > availableByteCount) {
    throw new BackupError(
      "diskFull",
      `${byteCount} bytes required, ${availableByteCount} available`
    )
  }
}

import { createCheckpoint } from "@/lib/scheduling/checkpoint"
import type { FileReader, FileStore } from "@/services/fileStore"

/** Hermes interprets the checksum loop, so a larger chunk would delay touches. */
export const CHUNK_BYTES = 128 * 1024

export interface TransferOptions {
  signal?: AbortSignal
  /** Receives values from 0 to 1. */
  onProgress?: (progress: number) => void
}

/** Counts processed bytes and lets the UI run. Rejects once the transfer is aborted. */
export type ReportBytes = (byteCount: number) => Promise<void>

export function createProgressReporter(
  totalByteCount: number,
  { signal, onProgress }: TransferOptions
): ReportBytes {
  let processedByteCount = 0
  const yieldIfDue = createCheckpoint(signal, () =>
    onProgress?.(Math.min(1, processedByteCount / Math.max(1, totalByteCount)))
  )
  return byteCount => {
    processedByteCount += byteCount
    return yieldIfDue()
  }
}

export function sumByteCounts(items: readonly { byteCount: number }[]): number {
  return items.reduce((sum, item) => sum + item.byteCount, 0)
}

/** Calls `read` with a reader of `uri`, and closes the reader afterwards. */
export async function withFileReader<Result>(
  files: FileStore,
  uri: string,
  read: (reader: FileReader) => Promise<Result>
): Promise<Result> {
  const reader = await files.openReader(uri)
  try {
    return await read(reader)
  } finally {
    reader.close()
  }
}

import type { FileReader, FileStore } from "@/services/fileStore"

/** Hermes interprets the checksum loop, so a larger chunk would delay touches. */
export const CHUNK_BYTES = 128 * 1024
/** The longest time between two turns of the event loop, and between two progress reports. */
const YIELD_INTERVAL_MS = 50

export interface TransferOptions {
  signal?: AbortSignal
  /** Receives values from 0 to 1. */
  onProgress?: (progress: number) => void
}

/** Counts processed bytes and lets the UI run. Rejects once the transfer is aborted. */
export type ReportBytes = (byteCount: number) => Promise<void>

/** Returns a function for a long loop to await. It lets the UI run, and rejects after an abort. */
export function createCheckpoint(signal?: AbortSignal, onYield?: () => void): () => Promise<void> {
  let lastYieldTimeMs = -Infinity
  return async () => {
    if (performance.now() - lastYieldTimeMs >= YIELD_INTERVAL_MS) {
      onYield?.()
      await new Promise(resolve => setTimeout(resolve, 0))
      lastYieldTimeMs = performance.now()
    }
    if (signal?.aborted) throw new Error("transfer was aborted")
  }
}

export function createProgressReporter(
  totalByteCount: number,
  { signal, onProgress }: TransferOptions
): ReportBytes {
  let processedByteCount = 0
  const yieldIfDue = createCheckpoint(signal, () =>
    onProgress?.(processedByteCount / totalByteCount)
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

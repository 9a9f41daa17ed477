import { makeZip } from "client-zip"

import type { FileWriter } from "@/services/fileStore"

import { CHUNK_BYTES, type ReportBytes } from "../transfer"

export interface ZipSource {
  name: string
  byteCount: number
  readContent: () => Promise<Uint8Array>
}

async function* readChunks(source: ZipSource, reportBytes: ReportBytes): AsyncIterable<Uint8Array> {
  const bytes = await source.readContent()
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    const chunk = bytes.subarray(offset, offset + CHUNK_BYTES)
    await reportBytes(chunk.length)
    yield chunk
  }
}

/**
 * Streams `sources` to `writer`, with one of them in memory at a time. Entries are not compressed,
 * because nearly all of their bytes are JPEG.
 */
export function writeZip(
  writer: FileWriter,
  sources: ZipSource[],
  reportBytes: ReportBytes
): Promise<void> {
  // A generator, so that a finished entry and its content can be garbage collected.
  function* createEntries() {
    for (const source of sources) {
      yield { name: source.name, size: source.byteCount, input: readChunks(source, reportBytes) }
    }
  }

  const output = new WritableStream<Uint8Array>({ write: chunk => writer.writeBytes(chunk) })
  return makeZip(createEntries()).pipeTo(output)
}

// No zip library writes a file of gigabytes on Hermes. fflate writes no ZIP64 records, and client-zip
// throws on import, because it passes a number as a boolean option of TextDecoder.
import CRC32 from "crc-32"

import type { FileWriter } from "@/services/fileStore"

import { CHUNK_BYTES, type ReportBytes } from "../transfer"
import {
  encodeDirectoryHeader,
  encodeEndRecords,
  encodeLocalHeader,
  type StoredEntry,
} from "./encodeRecords"

export interface ZipSource {
  name: string
  readContent: () => Promise<Uint8Array>
}

async function computeChecksum(content: Uint8Array, reportBytes: ReportBytes): Promise<number> {
  let checksum = 0
  for (let offset = 0; offset < content.length; offset += CHUNK_BYTES) {
    const chunk = content.subarray(offset, offset + CHUNK_BYTES)
    await reportBytes(chunk.length)
    checksum = CRC32.buf(chunk, checksum)
  }
  return checksum
}

/**
 * Streams `sources` to `writer`, with one of them in memory at a time. Entries are not compressed,
 * because nearly all of their bytes are JPEG.
 */
export async function writeZip(
  writer: FileWriter,
  sources: ZipSource[],
  reportBytes: ReportBytes
): Promise<void> {
  let offset = 0
  function writeBytes(bytes: Uint8Array): Promise<void> {
    offset += bytes.length
    return writer.writeBytes(bytes)
  }

  const modifiedAt = new Date()
  const entries: StoredEntry[] = []
  for (const source of sources) {
    const content = await source.readContent()
    const entry = {
      name: new TextEncoder().encode(source.name),
      byteCount: content.length,
      checksum: await computeChecksum(content, reportBytes),
      modifiedAt,
      localHeaderOffset: offset,
    }
    entries.push(entry)
    await writeBytes(encodeLocalHeader(entry))
    await writeBytes(content)
  }

  const directoryOffset = offset
  for (const entry of entries) {
    await writeBytes(encodeDirectoryHeader(entry))
    await reportBytes(0)
  }
  const directory = {
    offset: directoryOffset,
    byteCount: offset - directoryOffset,
    entryCount: entries.length,
  }
  for (const record of encodeEndRecords(directory)) await writeBytes(record)
}

import CRC32 from "crc-32"
import { Inflate } from "fflate"

import type { FileReader } from "@/services/fileStore"

import { BackupError } from "../backupError"
import { CHUNK_BYTES } from "../transfer"
import type { ZipEntry } from "./listEntries"
import { assertRecord, LOCAL_HEADER, readRange, readView } from "./records"

const STORE_METHOD = 0
const DEFLATE_METHOD = 8
/** Deflate expands at most 1,032 times, so one chunk inflates to at most 34 MB. */
const INFLATE_CHUNK_BYTES = 32 * 1024

type DecodeChunk = (chunk: Uint8Array, isFinal: boolean) => Uint8Array[]

function createDecoder({ name, method, isEncrypted }: ZipEntry): DecodeChunk {
  if (isEncrypted) throw new BackupError("unsupportedZip", `entry ${name} is encrypted`)
  if (method === STORE_METHOD) return chunk => [chunk]
  if (method !== DEFLATE_METHOD) {
    throw new BackupError("unsupportedZip", `entry ${name} has method ${method}, expected 0 or 8`)
  }

  const outputChunks: Uint8Array[] = []
  const inflate = new Inflate(chunk => outputChunks.push(chunk))
  return (chunk, isFinal) => {
    try {
      inflate.push(chunk, isFinal)
    } catch (cause) {
      throw new BackupError("corrupt", `entry ${name} has invalid deflate data`, { cause })
    }
    return outputChunks.splice(0)
  }
}

async function readDataOffset(reader: FileReader, entry: ZipEntry): Promise<number> {
  const header = await readView(reader, entry.localHeaderOffset, LOCAL_HEADER.byteCount)
  assertRecord(header, 0, LOCAL_HEADER)
  const nameLength = header.getUint16(LOCAL_HEADER.fields.nameLength, true)
  const extraLength = header.getUint16(LOCAL_HEADER.fields.extraLength, true)
  return entry.localHeaderOffset + LOCAL_HEADER.byteCount + nameLength + extraLength
}

/**
 * Passes the content of `entry` to `onChunk`, and never more than its declared size. Rejects after
 * the last chunk if the size or the checksum differs.
 */
export async function readEntry(
  reader: FileReader,
  entry: ZipEntry,
  onChunk: (chunk: Uint8Array) => Promise<void>
): Promise<void> {
  const { name, compressedByteCount } = entry
  const decodeChunk = createDecoder(entry)
  const dataOffset = await readDataOffset(reader, entry)
  const maxLength = entry.method === STORE_METHOD ? CHUNK_BYTES : INFLATE_CHUNK_BYTES
  let byteCount = 0
  let checksum = 0

  for (let offset = 0; offset < compressedByteCount; offset += maxLength) {
    const length = Math.min(maxLength, compressedByteCount - offset)
    const input = await readRange(reader, dataOffset + offset, length)
    for (const chunk of decodeChunk(input, offset + length === compressedByteCount)) {
      byteCount += chunk.length
      if (byteCount > entry.byteCount) {
        throw new BackupError(
          "corrupt",
          `entry ${name} exceeds its declared ${entry.byteCount} bytes`
        )
      }
      checksum = CRC32.buf(chunk, checksum)
      await onChunk(chunk)
    }
  }

  if (byteCount !== entry.byteCount) {
    throw new BackupError(
      "corrupt",
      `entry ${name} has ${byteCount} bytes, expected ${entry.byteCount}`
    )
  }
  if (checksum !== entry.checksum) {
    throw new BackupError(
      "corrupt",
      `entry ${name} has CRC-32 ${checksum}, expected ${entry.checksum}`
    )
  }
}

// No zip library reads a file of gigabytes on Hermes. fflate needs the whole archive in memory, or
// scans for signatures that also occur in image bytes. unzipit needs DecompressionStream, and the
// Hermes compiler rejects a dynamic import in zip.js.
import { createCheckpoint } from "@/lib/scheduling/checkpoint"
import type { FileReader } from "@/services/fileStore"

import { BackupError } from "../backupError"
import {
  assertRecord,
  DIRECTORY_HEADER,
  END_RECORD,
  EXTRA_HEADER_BYTES,
  getUint64,
  hasRecord,
  LOCAL_HEADER,
  readView,
  ZIP64_END_RECORD,
  ZIP64_EXTRA_ID,
  ZIP64_LOCATOR,
  ZIP64_PLACEHOLDER,
} from "./records"

const MAX_COMMENT_BYTES = 0xffff
const MAX_TAIL_BYTES = ZIP64_LOCATOR.byteCount + END_RECORD.byteCount + MAX_COMMENT_BYTES
/** Holds the largest backup after macOS has added a metadata entry for each file. */
const MAX_DIRECTORY_BYTES = 64_000_000
const ENCRYPTION_FLAG = 1

export interface ZipEntry {
  /** Uses forward slashes, also if the archive has backslashes. */
  name: string
  byteCount: number
  compressedByteCount: number
  localHeaderOffset: number
  method: number
  /** CRC-32 as a signed integer. */
  checksum: number
  isEncrypted: boolean
}

function findEndRecord(tail: DataView): number | null {
  for (let offset = tail.byteLength - END_RECORD.byteCount; offset >= 0; offset -= 1) {
    if (!hasRecord(tail, offset, END_RECORD)) continue
    const commentLength = tail.getUint16(offset + END_RECORD.fields.commentLength, true)
    if (offset + END_RECORD.byteCount + commentLength <= tail.byteLength) return offset
  }
  return null
}

async function locateDirectory(reader: FileReader): Promise<{ offset: number; length: number }> {
  const tailLength = Math.min(reader.byteCount, MAX_TAIL_BYTES)
  const tail = await readView(reader, reader.byteCount - tailLength, tailLength)
  const endOffset = findEndRecord(tail)
  if (endOffset === null) {
    const head = await readView(reader, 0, Math.min(reader.byteCount, LOCAL_HEADER.byteCount))
    const reason = hasRecord(head, 0, LOCAL_HEADER) ? "truncated" : "notBackup"
    throw new BackupError(reason, `file of ${reader.byteCount} bytes has no zip end record`)
  }

  const locatorOffset = endOffset - ZIP64_LOCATOR.byteCount
  if (!hasRecord(tail, locatorOffset, ZIP64_LOCATOR)) {
    return {
      offset: tail.getUint32(endOffset + END_RECORD.fields.directoryOffset, true),
      length: tail.getUint32(endOffset + END_RECORD.fields.directorySize, true),
    }
  }
  const recordOffset = getUint64(tail, locatorOffset + ZIP64_LOCATOR.fields.endRecordOffset)
  const record = await readView(reader, recordOffset, ZIP64_END_RECORD.byteCount)
  assertRecord(record, 0, ZIP64_END_RECORD)
  return {
    offset: getUint64(record, ZIP64_END_RECORD.fields.directoryOffset),
    length: getUint64(record, ZIP64_END_RECORD.fields.directorySize),
  }
}

/** Returns the values of the ZIP64 field among the extra fields from `start` to `end`. */
function parseZip64Values(view: DataView, start: number, end: number): number[] {
  let offset = start
  while (offset + EXTRA_HEADER_BYTES <= end) {
    const dataOffset = offset + EXTRA_HEADER_BYTES
    const dataLength = Math.min(view.getUint16(offset + 2, true), end - dataOffset)
    if (view.getUint16(offset, true) === ZIP64_EXTRA_ID) {
      const length = Math.floor(dataLength / 8)
      return Array.from({ length }, (_, index) => getUint64(view, dataOffset + index * 8))
    }
    offset = dataOffset + dataLength
  }
  return []
}

function parseDirectoryHeader(
  view: DataView,
  offset: number
): { entry: ZipEntry; endOffset: number } {
  assertRecord(view, offset, DIRECTORY_HEADER)
  const { fields } = DIRECTORY_HEADER
  const getUint16 = (field: number): number => view.getUint16(offset + field, true)
  const nameOffset = offset + DIRECTORY_HEADER.byteCount
  const extraOffset = nameOffset + getUint16(fields.nameLength)
  const commentOffset = extraOffset + getUint16(fields.extraLength)
  const endOffset = commentOffset + getUint16(fields.commentLength)
  if (endOffset > view.byteLength) {
    throw new BackupError("corrupt", `header at offset ${offset} exceeds the central directory`)
  }

  const zip64Values = parseZip64Values(view, extraOffset, commentOffset)
  const zip64FieldOrder = [fields.size, fields.compressedSize, fields.localHeaderOffset]
  const [byteCount, compressedByteCount, localHeaderOffset] = zip64FieldOrder
    .map(field => view.getUint32(offset + field, true))
    .map(value => (value === ZIP64_PLACEHOLDER ? (zip64Values.shift() ?? value) : value))
  const name = new Uint8Array(view.buffer, view.byteOffset + nameOffset, extraOffset - nameOffset)
  const entry = {
    name: new TextDecoder().decode(name).replace(/\\/g, "/"),
    byteCount,
    compressedByteCount,
    localHeaderOffset,
    method: getUint16(fields.method),
    checksum: view.getInt32(offset + fields.checksum, true),
    isEncrypted: (getUint16(fields.flags) & ENCRYPTION_FLAG) !== 0,
  }
  return { entry, endOffset }
}

export async function listEntries(
  reader: FileReader,
  yieldIfDue = createCheckpoint()
): Promise<ZipEntry[]> {
  const { offset, length } = await locateDirectory(reader)
  if (length > MAX_DIRECTORY_BYTES) {
    const reason = length > reader.byteCount ? "corrupt" : "backupTooLarge"
    const message = `central directory has ${length} bytes, expected at most ${MAX_DIRECTORY_BYTES}`
    throw new BackupError(reason, message)
  }

  const directory = await readView(reader, offset, length)
  const entries: ZipEntry[] = []
  let headerOffset = 0
  while (headerOffset < directory.byteLength) {
    const { entry, endOffset } = parseDirectoryHeader(directory, headerOffset)
    entries.push(entry)
    headerOffset = endOffset
    await yieldIfDue()
  }
  return entries
}

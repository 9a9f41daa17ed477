// Layouts from PKWARE's APPNOTE.TXT, section 4.3. `fields` are offsets of little-endian integers.
import type { FileReader } from "@/services/fileStore"

import { BackupError } from "../backupError"

export interface RecordLayout {
  signature: number
  /** Excludes the variable-length fields. */
  byteCount: number
}

export const LOCAL_HEADER = {
  signature: 0x04034b50,
  byteCount: 30,
  fields: {
    requiredVersion: 4,
    flags: 6,
    modifiedAt: 10,
    checksum: 14,
    compressedSize: 18,
    size: 22,
    nameLength: 26,
    extraLength: 28,
  },
}

export const DIRECTORY_HEADER = {
  signature: 0x02014b50,
  byteCount: 46,
  fields: {
    creatorVersion: 4,
    requiredVersion: 6,
    flags: 8,
    method: 10,
    modifiedAt: 12,
    checksum: 16,
    compressedSize: 20,
    size: 24,
    nameLength: 28,
    extraLength: 30,
    commentLength: 32,
    unixMode: 40,
    localHeaderOffset: 42,
  },
}

export const END_RECORD = {
  signature: 0x06054b50,
  byteCount: 22,
  fields: {
    diskEntryCount: 8,
    entryCount: 10,
    directorySize: 12,
    directoryOffset: 16,
    commentLength: 20,
  },
}

export const ZIP64_LOCATOR = {
  signature: 0x07064b50,
  byteCount: 20,
  fields: { endRecordOffset: 8, diskCount: 16 },
}

export const ZIP64_END_RECORD = {
  signature: 0x06064b50,
  byteCount: 56,
  fields: {
    remainingSize: 4,
    creatorVersion: 12,
    requiredVersion: 14,
    diskEntryCount: 24,
    entryCount: 32,
    directorySize: 40,
    directoryOffset: 48,
  },
}

/** A 32-bit field with this value is stored in a ZIP64 record or extra field. */
export const ZIP64_PLACEHOLDER = 0xffffffff
export const ZIP64_EXTRA_ID = 1
/** An extra field starts with its id and its data length, 16 bits each. */
export const EXTRA_HEADER_BYTES = 4

export function getUint64(view: DataView, offset: number): number {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32
}

export function hasRecord(view: DataView, offset: number, layout: RecordLayout): boolean {
  const isInRange = offset >= 0 && offset + layout.byteCount <= view.byteLength
  return isInRange && view.getUint32(offset, true) === layout.signature
}

export function assertRecord(view: DataView, offset: number, layout: RecordLayout): void {
  if (!hasRecord(view, offset, layout)) {
    throw new BackupError("corrupt", `expected zip signature 0x${layout.signature.toString(16)}`)
  }
}

export function readRange(reader: FileReader, offset: number, length: number): Promise<Uint8Array> {
  if (offset + length > reader.byteCount) {
    const message = `${length} bytes at offset ${offset} exceed the file size ${reader.byteCount}`
    throw new BackupError("corrupt", message)
  }
  return reader.readBytes(offset, length)
}

export async function readView(
  reader: FileReader,
  offset: number,
  length: number
): Promise<DataView> {
  const bytes = await readRange(reader, offset, length)
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length)
}

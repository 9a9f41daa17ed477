import {
  DIRECTORY_HEADER,
  END_RECORD,
  EXTRA_HEADER_BYTES,
  LOCAL_HEADER,
  type RecordLayout,
  ZIP64_END_RECORD,
  ZIP64_EXTRA_ID,
  ZIP64_LOCATOR,
  ZIP64_PLACEHOLDER,
} from "./records"

/** Version 4.5 of the format introduced ZIP64. */
const FORMAT_VERSION = 45
/** The high byte names Unix. Info-ZIP converts the names of an MS-DOS archive from code page 437. */
const CREATOR_VERSION = (3 << 8) | FORMAT_VERSION
const REGULAR_FILE_MODE = 0o100644
const UTF8_NAME_FLAG = 1 << 11
const MAX_UINT16 = 0xffff
const UINT64_BYTES = 8

/** An uncompressed entry of less than 4 GiB. */
export interface StoredEntry {
  /** UTF-8. */
  name: Uint8Array
  byteCount: number
  /** CRC-32 as a signed integer. */
  checksum: number
  modifiedAt: Date
  localHeaderOffset: number
}

interface CentralDirectory {
  offset: number
  byteCount: number
  entryCount: number
}

function createRecord(layout: RecordLayout, variableFields: Uint8Array[] = []): DataView {
  const suffix = variableFields.flatMap(field => [...field])
  const bytes = new Uint8Array(layout.byteCount + suffix.length)
  bytes.set(suffix, layout.byteCount)
  const view = new DataView(bytes.buffer)
  view.setUint32(0, layout.signature, true)
  return view
}

function setUint64(view: DataView, offset: number, value: number): void {
  view.setBigUint64(offset, BigInt(value), true)
}

/** Returns the MS-DOS format: local time in steps of two seconds, from 1980. */
function encodeDateTime(date: Date): number {
  const day = ((date.getFullYear() - 1980) << 9) | ((date.getMonth() + 1) << 5) | date.getDate()
  const time = (date.getHours() << 11) | (date.getMinutes() << 5) | (date.getSeconds() >> 1)
  return (day << 16) | time
}

function setEntryFields(
  view: DataView,
  fields: typeof LOCAL_HEADER.fields,
  entry: StoredEntry
): void {
  view.setUint16(fields.requiredVersion, FORMAT_VERSION, true)
  view.setUint16(fields.flags, UTF8_NAME_FLAG, true)
  view.setUint32(fields.modifiedAt, encodeDateTime(entry.modifiedAt), true)
  view.setInt32(fields.checksum, entry.checksum, true)
  view.setUint32(fields.compressedSize, entry.byteCount, true)
  view.setUint32(fields.size, entry.byteCount, true)
  view.setUint16(fields.nameLength, entry.name.length, true)
}

/** Returns no bytes if `localHeaderOffset` fits its 32-bit field. */
function encodeZip64Extra(localHeaderOffset: number): Uint8Array {
  if (localHeaderOffset < ZIP64_PLACEHOLDER) return new Uint8Array()
  const view = new DataView(new ArrayBuffer(EXTRA_HEADER_BYTES + UINT64_BYTES))
  view.setUint16(0, ZIP64_EXTRA_ID, true)
  view.setUint16(2, UINT64_BYTES, true)
  setUint64(view, EXTRA_HEADER_BYTES, localHeaderOffset)
  return new Uint8Array(view.buffer)
}

export function encodeLocalHeader(entry: StoredEntry): Uint8Array {
  const view = createRecord(LOCAL_HEADER, [entry.name])
  setEntryFields(view, LOCAL_HEADER.fields, entry)
  return new Uint8Array(view.buffer)
}

export function encodeDirectoryHeader(entry: StoredEntry): Uint8Array {
  const { fields } = DIRECTORY_HEADER
  const { name, localHeaderOffset } = entry
  const extra = encodeZip64Extra(localHeaderOffset)
  const view = createRecord(DIRECTORY_HEADER, [name, extra])
  setEntryFields(view, fields, entry)
  view.setUint16(fields.creatorVersion, CREATOR_VERSION, true)
  view.setUint16(fields.extraLength, extra.length, true)
  view.setUint16(fields.unixMode, REGULAR_FILE_MODE, true)
  view.setUint32(fields.localHeaderOffset, Math.min(localHeaderOffset, ZIP64_PLACEHOLDER), true)
  return new Uint8Array(view.buffer)
}

function encodeZip64EndRecord({ offset, byteCount, entryCount }: CentralDirectory): Uint8Array {
  const { fields } = ZIP64_END_RECORD
  const view = createRecord(ZIP64_END_RECORD)
  setUint64(view, fields.remainingSize, ZIP64_END_RECORD.byteCount - fields.creatorVersion)
  view.setUint16(fields.creatorVersion, CREATOR_VERSION, true)
  view.setUint16(fields.requiredVersion, FORMAT_VERSION, true)
  setUint64(view, fields.diskEntryCount, entryCount)
  setUint64(view, fields.entryCount, entryCount)
  setUint64(view, fields.directorySize, byteCount)
  setUint64(view, fields.directoryOffset, offset)
  return new Uint8Array(view.buffer)
}

function encodeZip64Locator({ offset, byteCount }: CentralDirectory): Uint8Array {
  const view = createRecord(ZIP64_LOCATOR)
  setUint64(view, ZIP64_LOCATOR.fields.endRecordOffset, offset + byteCount)
  view.setUint32(ZIP64_LOCATOR.fields.diskCount, 1, true)
  return new Uint8Array(view.buffer)
}

function encodeEndRecord({ offset, byteCount, entryCount }: CentralDirectory): Uint8Array {
  const { fields } = END_RECORD
  const view = createRecord(END_RECORD)
  view.setUint16(fields.diskEntryCount, Math.min(entryCount, MAX_UINT16), true)
  view.setUint16(fields.entryCount, Math.min(entryCount, MAX_UINT16), true)
  view.setUint32(fields.directorySize, byteCount, true)
  view.setUint32(fields.directoryOffset, Math.min(offset, ZIP64_PLACEHOLDER), true)
  return new Uint8Array(view.buffer)
}

/** Returns the records that follow `directory` and end the archive. */
export function encodeEndRecords(directory: CentralDirectory): Uint8Array[] {
  const isZip64 = directory.offset >= ZIP64_PLACEHOLDER || directory.entryCount >= MAX_UINT16
  const endRecord = encodeEndRecord(directory)
  if (!isZip64) return [endRecord]
  return [encodeZip64EndRecord(directory), encodeZip64Locator(directory), endRecord]
}

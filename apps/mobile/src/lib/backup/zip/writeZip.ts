import { Zip, ZipDeflate, ZipPassThrough } from "fflate"

import type { FileReader, FileStore, FileWriter } from "@/services/fileStore"

import { CHUNK_BYTES, readFile, type ReportBytes } from "../transfer"
import { parseDirectoryHeader } from "./listEntries"
import { DIRECTORY_HEADER, hasRecord } from "./records"

/** Deflating a byte takes several times as long as its checksum. */
const DEFLATE_CHUNK_BYTES = 32 * 1024
const DATA_DESCRIPTOR_FLAG = 8

/** `bytes` hold text and are deflated. A `path` is an image, which is compressed already. */
export type ZipSource = { name: string; byteCount: number } & (
  { bytes: Uint8Array } | { path: string }
)

/** fflate 0.8.4 sets this flag in local headers only, which 7-Zip reports as "Headers Error". */
function setDataDescriptorFlags(directory: Uint8Array): void {
  const view = new DataView(directory.buffer, directory.byteOffset, directory.length)
  let offset = 0
  while (hasRecord(view, offset, DIRECTORY_HEADER)) {
    directory[offset + DIRECTORY_HEADER.fields.flags] |= DATA_DESCRIPTOR_FLAG
    offset = parseDirectoryHeader(view, offset).endOffset
  }
}

/** Streams `sources` to `writer`, with one chunk of an image in memory at a time. */
export async function writeZip(
  files: FileStore,
  writer: FileWriter,
  sources: ZipSource[],
  reportBytes: ReportBytes
): Promise<void> {
  const outputChunks: Uint8Array[] = []
  const zip = new Zip((error, chunk, isFinal) => {
    if (error) throw error
    if (isFinal) setDataDescriptorFlags(chunk)
    if (chunk.length > 0) outputChunks.push(chunk)
  })

  async function flushOutput(inputByteCount: number): Promise<void> {
    for (const chunk of outputChunks.splice(0)) await writer.writeBytes(chunk)
    await reportBytes(inputByteCount)
  }

  async function pushText(entry: ZipDeflate, bytes: Uint8Array): Promise<void> {
    for (let offset = 0; offset < bytes.length; offset += DEFLATE_CHUNK_BYTES) {
      const chunk = bytes.subarray(offset, offset + DEFLATE_CHUNK_BYTES)
      entry.push(chunk)
      await flushOutput(chunk.length)
    }
  }

  async function pushFile(entry: ZipPassThrough, reader: FileReader): Promise<void> {
    for (let offset = 0; offset < reader.byteCount; offset += CHUNK_BYTES) {
      const chunk = await reader.readBytes(offset, CHUNK_BYTES)
      entry.push(chunk)
      await flushOutput(chunk.length)
    }
  }

  for (const source of sources) {
    if ("bytes" in source) {
      const entry = new ZipDeflate(source.name, { level: 1, mem: 4 })
      zip.add(entry)
      await pushText(entry, source.bytes)
      entry.push(new Uint8Array(), true)
    } else {
      const entry = new ZipPassThrough(source.name)
      zip.add(entry)
      await readFile(files, files.getUri(source.path), reader => pushFile(entry, reader))
      entry.push(new Uint8Array(), true)
    }
  }
  zip.end()
  await flushOutput(0)
}

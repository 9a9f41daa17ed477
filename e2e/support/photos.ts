import { readFileSync } from "node:fs"
import { basename } from "node:path"

import { readSamplePage, type SampleName } from "@margent/samples/samplePages"
import type { MemoryFile } from "@margent/stand-ins/memoryFile"

/** The name of a sample page, a file on disk, or a file's bytes. */
export type PhotoSource = SampleName | { path: string } | Uint8Array

export function readPhoto(source: PhotoSource): MemoryFile {
  if (source instanceof Uint8Array) return { name: "photo", bytes: new Uint8Array(source) }
  const { path } = typeof source === "string" ? readSamplePage(source) : source
  return { name: basename(path), bytes: new Uint8Array(readFileSync(path)) }
}

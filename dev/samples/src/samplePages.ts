import { readFileSync } from "node:fs"
import { join } from "node:path"
import { fileURLToPath } from "node:url"

import type { SAMPLE_OPTIONS } from "./sampleOptions"
import type { GroundTruth, TruthWord } from "./types"

export type SampleName = keyof typeof SAMPLE_OPTIONS

/** One entry of pages/manifest.json. */
export interface SampleEntry extends Omit<GroundTruth, "lines"> {
  name: string
  title: string
  file: string
  lines: TruthWord[]
}

export const SAMPLE_DIRECTORY = fileURLToPath(new URL("../pages", import.meta.url))
export const MANIFEST_PATH = join(SAMPLE_DIRECTORY, "manifest.json")

export function readManifest(): SampleEntry[] {
  return JSON.parse(readFileSync(MANIFEST_PATH, "utf8"))
}

/** Returns a committed sample page with its ground truth. */
export function readSamplePage(name: SampleName): SampleEntry & { path: string; image: Buffer } {
  const entry = readManifest().find(candidate => candidate.name === name)
  if (!entry) throw new Error(`sample "${name}" is not in ${MANIFEST_PATH}`)
  const path = join(SAMPLE_DIRECTORY, entry.file)
  return { ...entry, path, image: readFileSync(path) }
}

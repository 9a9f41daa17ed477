import type { MemoryFile } from "@margent/stand-ins/memoryFile"

import manifest from "../../../samples/pages/manifest.json"

export interface SamplePhoto {
  title: string
  fileName: string
  url: string
}

const requireSample = require.context("../../../samples/pages", false, /\.jpg$/)

export const SAMPLE_PHOTOS: SamplePhoto[] = manifest.map(({ title, file }) => ({
  title,
  fileName: file,
  url: requireSample<{ uri: string }>(`./${file}`).uri,
}))

export async function readSamplePhoto({ fileName, url }: SamplePhoto): Promise<MemoryFile> {
  const response = await fetch(url)
  return { name: fileName, bytes: new Uint8Array(await response.arrayBuffer()) }
}

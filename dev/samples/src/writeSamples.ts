import { writeFile } from "node:fs/promises"
import { join } from "node:path"

import { generatePage } from "./generatePage"
import { SAMPLE_OPTIONS } from "./sampleOptions"
import { MANIFEST_PATH, SAMPLE_DIRECTORY, type SampleEntry } from "./samplePages"

const COORDINATE_DECIMALS = 4

function roundNumber(_key: string, value: unknown): unknown {
  return typeof value === "number" ? Number(value.toFixed(COORDINATE_DECIMALS)) : value
}

const entries: SampleEntry[] = []
for (const [name, { title, ...options }] of Object.entries(SAMPLE_OPTIONS)) {
  const { image, ...truth } = await generatePage(options)
  const file = `${name}.jpg`
  const lines = truth.lines.map(({ text, polygon }) => ({ text, polygon }))
  await writeFile(join(SAMPLE_DIRECTORY, file), image)
  entries.push({ name, title, file, ...truth, lines })
  console.log(`${file}: ${Math.round(image.length / 1000)} kB`)
}
await writeFile(MANIFEST_PATH, JSON.stringify(entries, roundNumber))

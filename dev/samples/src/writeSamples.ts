import { writeFile } from "node:fs/promises"
import { join } from "node:path"

import { generatePage } from "./generatePage"
import { SAMPLE_OPTIONS } from "./sampleOptions"
import { MANIFEST_PATH, SAMPLE_DIRECTORY, type SampleEntry } from "./samplePages"
import { writeJson } from "./writeJson"

const entries: SampleEntry[] = []
for (const [name, { title, ...options }] of Object.entries(SAMPLE_OPTIONS)) {
  const { image, ...truth } = await generatePage(options)
  const file = `${name}.jpg`
  const lines = truth.lines.map(({ text, polygon }) => ({ text, polygon }))
  await writeFile(join(SAMPLE_DIRECTORY, file), image)
  entries.push({ name, title, file, ...truth, lines })
  console.log(`${file}: ${Math.round(image.length / 1000)} kB`)
}
await writeJson(MANIFEST_PATH, entries)

import { mkdir, writeFile } from "node:fs/promises"
import { join } from "node:path"
import { parseArgs } from "node:util"

import { MAP_NAMES } from "@margent/backend/recognition/stages/segmentation/pageMaps"
import { createRandom } from "@margent/samples/random"

import { readLineLabels } from "../common/lineLabels"
import { BOOK_MIXES, type BookMix, pickBook } from "./book"
import { composeScene } from "./composeScene"
import { drawPage } from "./drawPage"
import { drawPaper } from "./drawPaper"
import { drawDesk, drawOccluder, drawPageStack } from "./drawSurroundings"
import { loadWriters } from "./photographedLines"
import { photographScene, type Sample } from "./photographScene"
import { type Assets, createScene, isVisible } from "./scene"
import { loadTypefaces } from "./typefaces"

const USAGE =
  "usage: generate.ts --lines DIRECTORY --output DIRECTORY [--first-seed N] [--count N] [--books MIX] [--fonts DIRECTORY]"

/** Returns a part of a photographed page with its labels. Equal seeds give equal samples. */
function generateSample(assets: Assets, mix: BookMix, seed: number): Promise<Sample> {
  const random = createRandom(seed)
  const scene = createScene(assets, random)
  const book = pickBook(scene, mix)
  drawDesk(scene, book)
  if (random.getBoolean(0.7)) drawPageStack(scene, book)
  drawPaper(scene, book)
  for (const page of book.pages.filter(({ paper }) => isVisible(paper))) drawPage(scene, book, page)
  if (random.getBoolean(0.1)) drawOccluder(scene, book)
  composeScene(scene, book)
  return photographScene(scene, book)
}

const { values } = parseArgs({
  options: {
    lines: { type: "string" },
    output: { type: "string" },
    fonts: { type: "string" },
    books: { type: "string", default: "pages" },
    "first-seed": { type: "string", default: "0" },
    count: { type: "string", default: "100" },
  },
})
const mix = BOOK_MIXES[values.books]
if (!values.lines || !values.output || !mix) throw new Error(USAGE)

const { training } = await readLineLabels(values.lines)
const assets = {
  typefaces: loadTypefaces(values.fonts),
  writers: await loadWriters(values.lines, training),
}
console.log(`${assets.writers.flat().length} lines of ${assets.writers.length} writers`)
await mkdir(values.output, { recursive: true })
await writeFile(join(values.output, "mapNames.json"), JSON.stringify(MAP_NAMES))
const firstSeed = Number(values["first-seed"])
for (let seed = firstSeed; seed < firstSeed + Number(values.count); seed++) {
  const { image, labels } = await generateSample(assets, mix, seed)
  await writeFile(join(values.output, `${seed}.png`), labels)
  await writeFile(join(values.output, `${seed}.jpg`), image)
}

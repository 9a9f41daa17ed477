import { writeFile } from "node:fs/promises"
import { join } from "node:path"
import { parseArgs } from "node:util"

import { renderRasterImage } from "@margent/backend/recognition/image/rasterImage"
import { getStandardModelSet } from "@margent/backend/recognition/modelSet"
import { createRandom } from "@margent/samples/random"
import sharp from "sharp"

import { readLineLabels } from "../common/lineLabels"
import { augmentLine, locateLine } from "./augmentLine"
import { addFeatures, createFeatureExtractor } from "./recognizerFeatures"
import { createSample, type Sample } from "./sample"
import { trainLatinHead } from "./trainLatinHead"

const USAGE = "usage: train.ts LINES_DIRECTORY [--seed N] [--output FILE]"
const STRIPS_PER_LINE = 3
const UPDATE_COUNT = 1250

const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: { seed: { type: "string", default: "1" }, output: { type: "string" } },
})
const [linesDirectory] = positionals
const recognizer = getStandardModelSet(process.env.MODEL_DIRECTORY ?? "models").recognizers.accurate
const outputPath = options.output ?? recognizer.latinHeadPath
if (!linesDirectory || !outputPath) throw new Error(USAGE)
const random = createRandom(Number(options.seed))

async function generateSamples(): Promise<Sample[]> {
  const extractFeatures = await createFeatureExtractor(recognizer)
  const { training } = await readLineLabels(linesDirectory)
  const samples: Sample[] = []
  for (let round = 1; round <= STRIPS_PER_LINE; round++) {
    console.log(`Reading ${training.length} lines, round ${round} of ${STRIPS_PER_LINE}`)
    for (const { file, text } of training) {
      const photo = await renderRasterImage(sharp(join(linesDirectory, file)), 3)
      const strip = await augmentLine(photo, locateLine(photo), random)
      const { features, steps } = await extractFeatures(strip)
      const sample = createSample(features, steps, text)
      if (sample) samples.push(sample)
    }
  }
  return samples
}

const graph = await trainLatinHead({
  samples: await generateSamples(),
  updateCount: UPDATE_COUNT,
  random,
  addFeatures,
  onProgress: (updateCount, loss) => console.log(`Update ${updateCount}: loss ${loss.toFixed(4)}`),
})
await writeFile(outputPath, graph.encodeExtension())

import { readFile, writeFile } from "node:fs/promises"
import { parseArgs } from "node:util"

import { parseConfig } from "@margent/backend/config"
import { getInkDensity } from "@margent/backend/recognition/image/inkDensity"
import {
  PIXEL_CLASSIFIER_PATH,
  runInkHead,
  runPixelClassifier,
} from "@margent/backend/recognition/stages/inkClassification/inkNetworks"
import {
  INK_CLASSES,
  type InkStep,
} from "@margent/backend/recognition/stages/inkClassification/inkSpans"
import { STRIP_HEIGHT_PX } from "@margent/backend/recognition/image/strip"
import { getStandardModelSet } from "@margent/backend/recognition/modelSet"
import { fallbackModelSet } from "@margent/dev-backend/fallbackModelSet"
import { createRandom } from "@margent/samples/random"
import { createCanvas } from "@napi-rs/canvas"

import { createSession } from "../common/trainNetwork"
import { SAMPLE_WIDTH_PX } from "./scene"
import { generateSamples, type Sample } from "./generateSamples"
import { loadPhotographedLines } from "./photographedLines"
import type { TrainingRun } from "./trainingOptions"
import { trainInkHead } from "./trainInkHead"
import { trainPixelClassifier } from "./trainPixelClassifier"
import { loadTypefaces } from "./typefaces"

type Classifier = (densities: Float32Array) => Promise<InkStep[]>

const USAGE = "usage: train.ts pixel|standard|fallback LINES_DIRECTORY [--seed N] [--output FILE]"
const TRAINING_SIZES = {
  pixel: { sampleCount: 40_000, epochCount: 8 },
  standard: { sampleCount: 25_600, epochCount: 4 },
  fallback: { sampleCount: 8_000, epochCount: 4 },
}
const VALIDATION_SAMPLE_COUNT = 1600
/** Early maps describe stroke texture, and late ones glyph shape. */
const FEATURE_MAP_HEIGHTS = {
  standard: {
    "p2o.pd_op.gelu.3.0": 6,
    "p2o.pd_op.gelu.5.0": 6,
    "p2o.pd_op.gelu.7.0": 3,
    "p2o.pd_op.add.39.0": 3,
  },
  fallback: { "p2o.Add.111": 12, "p2o.Add.159": 12, "p2o.Add.199": 6 },
}

const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: { seed: { type: "string", default: "1" }, output: { type: "string" } },
})

async function writePixelClassifier(run: TrainingRun): Promise<Classifier> {
  const model = await trainPixelClassifier(run)
  await writeFile(options.output ?? PIXEL_CLASSIFIER_PATH, model)
  const session = await createSession(model)
  return densities => runPixelClassifier(session, densities)
}

async function writeInkHead(run: TrainingRun, name: "standard" | "fallback"): Promise<Classifier> {
  const modelDirectory = parseConfig(process.env).models.directory
  const modelSet = name === "standard" ? getStandardModelSet(modelDirectory) : fallbackModelSet
  const model = await readFile(modelSet.recognizers.fast.modelPath)
  const head = await trainInkHead(run, { model, featureMapHeights: FEATURE_MAP_HEIGHTS[name] })
  await writeFile(options.output ?? modelSet.inkHeadPath, head)
  const session = await createSession(Buffer.concat([model, head]))
  return densities => runInkHead(session, densities)
}

/** Prints the number of time steps for each expected class (row) and predicted class (column). */
async function printConfusionMatrix(classify: Classifier, samples: Sample[]): Promise<void> {
  const rows = INK_CLASSES.map(expected => ({ expected, other: 0, print: 0, handwriting: 0 }))
  for (const { strip, classIndexes } of samples) {
    const steps = await classify(getInkDensity(strip))
    steps.forEach((step, stepIndex) => {
      const predicted = INK_CLASSES.reduce((best, next) => (step[next] > step[best] ? next : best))
      rows[classIndexes[stepIndex]][predicted]++
    })
  }
  console.table(rows)
}

const [name, linesDirectory] = positionals
const isNetworkName = name === "pixel" || name === "standard" || name === "fallback"
if (!isNetworkName || !linesDirectory) throw new Error(USAGE)

const random = createRandom(Number(options.seed))
const context = createCanvas(SAMPLE_WIDTH_PX, STRIP_HEIGHT_PX).getContext("2d")
const scene = { context, random, typefaces: loadTypefaces() }
const { training, validation } = await loadPhotographedLines(linesDirectory)

const { sampleCount, epochCount } = TRAINING_SIZES[name]
console.log(`Generating ${sampleCount} lines`)
const samples = await generateSamples({ ...scene, photographedLines: training }, sampleCount)
console.log("Training")
const run = { samples, epochCount, random }
const classify = await (name === "pixel" ? writePixelClassifier(run) : writeInkHead(run, name))

const validationScene = { ...scene, photographedLines: validation }
const validationSamples = await generateSamples(validationScene, VALIDATION_SAMPLE_COUNT)
await printConfusionMatrix(classify, validationSamples)

// Writes training batches for train.py to standard output, as 32-bit floats.
import assert from "node:assert/strict"
import { pipeline } from "node:stream/promises"
import { parseArgs } from "node:util"

import { createRandom } from "@margent/samples/random"

import { createBatch } from "./createBatch"
import { generateStrips, type LabelledStrip } from "./generateStrips"

const BATCH_SIZE = 16

const { values: options } = parseArgs({
  options: {
    seed: { type: "string", default: "1" },
    pages: { type: "string", default: "1600" },
    steps: { type: "string", default: "15000" },
  },
})

function parsePositiveInteger(name: "seed" | "pages" | "steps"): number {
  const value = Number(options[name])
  assert(
    Number.isInteger(value) && value > 0,
    `--${name} is "${options[name]}", expected a positive integer`
  )
  return value
}

const random = createRandom(parsePositiveInteger("seed"))
const pageCount = parsePositiveInteger("pages")
const stepCount = parsePositiveInteger("steps")

console.error(`Generating ${pageCount} pages`)
const samples: LabelledStrip[] = []
for (let pageSeed = 0; pageSeed < pageCount; pageSeed++) {
  samples.push(...(await generateStrips(pageSeed)))
}

function* generateBatches(): Generator<Uint8Array> {
  for (let stepIndex = 0; stepIndex < stepCount; stepIndex++) {
    const batchSamples = Array.from({ length: BATCH_SIZE }, () => random.pickItem(samples))
    const { inputs, targets } = createBatch(batchSamples, random)
    yield new Uint8Array(inputs.buffer)
    yield new Uint8Array(targets.buffer)
  }
}

await pipeline(generateBatches(), process.stdout)

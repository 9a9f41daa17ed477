import assert from "node:assert/strict"
import { writeFile } from "node:fs/promises"
import { parseArgs } from "node:util"

import { MARK_CLASSIFIER_PATH } from "@margent/backend/recognition/stages/markClassification/classifyMarks"
import { createRandom } from "@margent/samples/random"

import { generateStrips, type LabelledStrip } from "./generateStrips"
import { trainClassifier } from "./trainClassifier"

const { values: options } = parseArgs({
  options: {
    seed: { type: "string", default: "1" },
    pages: { type: "string", default: "1800" },
    steps: { type: "string", default: "15000" },
    output: { type: "string", default: MARK_CLASSIFIER_PATH },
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

console.log(`Generating ${pageCount} pages`)
const samples: LabelledStrip[] = []
for (let pageSeed = 0; pageSeed < pageCount; pageSeed++) {
  samples.push(...(await generateStrips(pageSeed)))
}
await writeFile(options.output, await trainClassifier(samples, stepCount, random))

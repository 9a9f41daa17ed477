import { writeFile } from "node:fs/promises"
import { parseArgs } from "node:util"

import { MARK_CLASSIFIER_PATH } from "@margent/backend/recognition/marks/classifyMarks"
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

console.log(`Generating ${options.pages} pages`)
const samples: LabelledStrip[] = []
for (let pageSeed = 0; pageSeed < Number(options.pages); pageSeed++) {
  samples.push(...(await generateStrips(pageSeed)))
}
const random = createRandom(Number(options.seed))
await writeFile(options.output, await trainClassifier(samples, Number(options.steps), random))

import { LATIN_CLASS_TEXTS } from "@margent/backend/recognition/stages/reading/handwriting/latinHead"
import type { Random } from "@margent/samples/random"

import { getCtcTargets } from "./ctcTargets"
import type { Sample } from "./sample"

/** Lines differ in length, so a batch is one row of about 14 lines, end to end. */
export const BATCH_STEP_COUNT = 1024
/** Zeros between two lines, so that a convolution sees only one. */
const GAP_STEP_COUNT = 3
const CHANNEL_DROPOUT_RATE = 0.35

export interface PackedBatch {
  inputs: Float32Array
  logitOffsets: Float32Array
  lines: { sample: Sample; firstStep: number }[]
}

/** Fills a batch with random `samples`, each without a random part of its channels. */
export function packBatch(samples: Sample[], channelCount: number, random: Random): PackedBatch {
  const inputs = new Float32Array(channelCount * BATCH_STEP_COUNT)
  const logitOffsets = new Float32Array(LATIN_CLASS_TEXTS.length * BATCH_STEP_COUNT)
  const lines: PackedBatch["lines"] = []
  let firstStep = 0
  let sample = random.pickItem(samples)
  while (firstStep + sample.stepCount <= BATCH_STEP_COUNT) {
    const { features, stepCount, logits } = sample
    for (let channel = 0; channel < channelCount; channel++) {
      if (random.getBoolean(CHANNEL_DROPOUT_RATE)) continue
      for (let step = 0; step < stepCount; step++) {
        inputs[channel * BATCH_STEP_COUNT + firstStep + step] =
          features[channel * stepCount + step] / (1 - CHANNEL_DROPOUT_RATE)
      }
    }
    writeSteps(logitOffsets, firstStep, logits)
    lines.push({ sample, firstStep })
    firstStep += stepCount + GAP_STEP_COUNT
    sample = random.pickItem(samples)
  }
  return { inputs, logitOffsets, lines }
}

/** Returns the CTC targets of a batch for which the network gives `probabilities`. */
export function getBatchTargets({ lines }: PackedBatch, probabilities: Float32Array): Float32Array {
  const targets = new Float32Array(probabilities.length)
  for (const { sample, firstStep } of lines) {
    const emissions = sample.logits.map((logits, step) =>
      logits.map((_, classIndex) => probabilities[classIndex * BATCH_STEP_COUNT + firstStep + step])
    )
    writeSteps(targets, firstStep, getCtcTargets(emissions, sample.labels))
  }
  return targets
}

function writeSteps(tensor: Float32Array, firstStep: number, steps: number[][]): void {
  steps.forEach((values, step) => {
    values.forEach((value, classIndex) => {
      tensor[classIndex * BATCH_STEP_COUNT + firstStep + step] = value
    })
  })
}

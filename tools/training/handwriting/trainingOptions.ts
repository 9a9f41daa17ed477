import { INK_CLASSES } from "@margent/backend/recognition/stages/inkClassification/inkSpans"
import type { Random } from "@margent/samples/random"

import type { Batch, TrainingOptions } from "../common/trainNetwork"
import { type Sample, SAMPLE_STEP_COUNT } from "./generateSamples"

const BATCH_SIZE = 16
const LEARNING_RATE = 0.003

export interface TrainingRun {
  samples: Sample[]
  /** Mean number of batches in which a sample occurs. */
  epochCount: number
  random: Random
}

/** Returns the options that all networks share. `getInput` returns a network's view of a sample. */
export function createTrainingOptions(
  { samples, epochCount, random }: TrainingRun,
  getInput: (sampleIndex: number) => Float32Array
): Omit<TrainingOptions, "inputShape" | "layers"> {
  const inputLength = getInput(0).length
  const stepCount = Math.floor((epochCount * samples.length) / BATCH_SIZE)

  function getBatch(): Batch {
    const inputs = new Float32Array(BATCH_SIZE * inputLength)
    const targets = new Float32Array(BATCH_SIZE * INK_CLASSES.length * SAMPLE_STEP_COUNT)
    for (let batchIndex = 0; batchIndex < BATCH_SIZE; batchIndex++) {
      const sampleIndex = random.getInteger(0, samples.length - 1)
      inputs.set(getInput(sampleIndex), batchIndex * inputLength)
      samples[sampleIndex].classIndexes.forEach((classIndex, stepIndex) => {
        targets[(batchIndex * INK_CLASSES.length + classIndex) * SAMPLE_STEP_COUNT + stepIndex] = 1
      })
    }
    return { inputs, targets }
  }

  return {
    batchSize: BATCH_SIZE,
    stepCount,
    learningRate: LEARNING_RATE,
    getBatch,
    random: random.getFloat,
    onProgress: (step, loss) => console.log(`Step ${step}/${stepCount}: loss ${loss.toFixed(4)}`),
  }
}

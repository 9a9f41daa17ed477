import { MARK_CLASSES } from "@margent/backend/recognition/stages/markClassification/markSpans"
import type { Random } from "@margent/samples/random"

import type { Layer } from "../common/network"
import { trainNetwork } from "../common/trainNetwork"
import { createBatch, INPUT_SHAPE } from "./createBatch"
import type { LabelledStrip } from "./generateStrips"

/** Four layers reduce the rows to one vector per step, and the rest follow a stroke along the line. */
const LAYERS: Layer[] = [
  { channelCount: 16, kernel: [4, 4], stride: [2, 2] },
  { channelCount: 24, kernel: [3, 3], stride: [2, 1] },
  { channelCount: 32, kernel: [3, 3], stride: [2, 1], dilation: [1, 2] },
  { channelCount: 48, kernel: [4, 1], padding: [0, 0] },
  { channelCount: 48, kernel: [1, 3], dilation: [1, 3] },
  { channelCount: 48, kernel: [1, 3], dilation: [1, 9] },
  { channelCount: 32, kernel: [1, 3], dilation: [1, 5] },
  { channelCount: MARK_CLASSES.length, kernel: [1, 3] },
]
const BATCH_SIZE = 16
const LEARNING_RATE = 0.003

/** Returns the mark classifier as an ONNX model. */
export function trainClassifier(
  samples: LabelledStrip[],
  stepCount: number,
  random: Random
): Promise<Uint8Array> {
  const pickSamples = (): LabelledStrip[] =>
    Array.from({ length: BATCH_SIZE }, () => random.pickItem(samples))
  return trainNetwork({
    inputShape: INPUT_SHAPE,
    layers: LAYERS,
    batchSize: BATCH_SIZE,
    stepCount,
    learningRate: LEARNING_RATE,
    getBatch: () => createBatch(pickSamples(), random),
    random: random.getFloat,
    onProgress: (step, loss) => console.log(`Step ${step}/${stepCount}: loss ${loss.toFixed(4)}`),
  })
}

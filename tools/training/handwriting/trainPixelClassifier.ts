import { getInkDensity } from "@margent/backend/recognition/image/inkDensity"
import { INK_CLASSES } from "@margent/backend/recognition/stages/inkClassification/inkSpans"
import { STRIP_HEIGHT_PX } from "@margent/backend/recognition/image/strip"

import type { Layer } from "../common/network"
import { trainNetwork } from "../common/trainNetwork"
import { SAMPLE_WIDTH_PX } from "./scene"
import { createTrainingOptions, type TrainingRun } from "./trainingOptions"

/** Six layers reduce a glyph to one vector per time step; three compare it with its neighbors. */
const LAYERS: Layer[] = [
  { channelCount: 16, kernel: [5, 5], stride: [3, 3], padding: [1, 1] },
  { channelCount: 32, kernel: [3, 3], stride: [2, 2] },
  { channelCount: 48, kernel: [3, 3], stride: [2, 2] },
  { channelCount: 48, kernel: [3, 3] },
  { channelCount: 64, kernel: [3, 3], stride: [2, 1] },
  { channelCount: 64, kernel: [2, 1], padding: [0, 0] },
  { channelCount: 64, kernel: [1, 3], dilation: [1, 2] },
  { channelCount: 64, kernel: [1, 3], dilation: [1, 4] },
  { channelCount: INK_CLASSES.length, kernel: [1, 3] },
]

/** Returns an ONNX model that classifies the time steps of a strip from its pixels. */
export function trainPixelClassifier(run: TrainingRun): Promise<Uint8Array> {
  return trainNetwork({
    ...createTrainingOptions(run, sampleIndex => getInkDensity(run.samples[sampleIndex].strip)),
    inputShape: [1, STRIP_HEIGHT_PX, SAMPLE_WIDTH_PX],
    layers: LAYERS,
  })
}

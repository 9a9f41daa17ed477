import { Tensor } from "onnxruntime-node"

import type { TextLine } from "../../geometry/textLine"
import { getInkDensity } from "../../image/inkDensity"
import type { GreyImage, RgbImage } from "../../image/rasterImage"
import { sampleGreyStrip, STRIP_HEIGHT_PX } from "../../image/strip"
import type { Models } from "../../runtime/models"
import { defineTask } from "../../runtime/task"
import { type InkStep, STEP_LENGTH } from "./inkSpans"

export const STEP_WIDTH_PX = STEP_LENGTH * STRIP_HEIGHT_PX

/** Classifies `line` at full resolution, with a small network on the fast recognizer's features. */
export async function runInkHead(
  { image, line }: { image: RgbImage; line: TextLine },
  models: Models
): Promise<InkStep[]> {
  const { recognizers, inkHeadPath } = models.modelSet
  const session = await models.getSession(recognizers.fast.modelPath, inkHeadPath)
  const strip = sampleGreyStrip(image, line)
  const feeds = { [session.inputNames[0]]: createInputTensor(strip) }
  const { data, dims } = (await session.run(feeds, ["probabilities"])).probabilities
  const stepCount = dims[3]
  return Array.from({ length: stepCount }, (_, index) => ({
    other: Number(data[index]),
    print: Number(data[stepCount + index]),
    handwriting: Number(data[2 * stepCount + index]),
  }))
}

export const runInkHeadTask = defineTask(import.meta.url, runInkHead)

/** Returns three equal planes with paper at 1 and ink at -1, padded to whole steps. */
function createInputTensor(strip: GreyImage): Tensor {
  const levels = getInkDensity(strip).map(density => 1 - 2 * density)
  const width = Math.ceil(strip.width / STEP_WIDTH_PX) * STEP_WIDTH_PX
  const values = new Float32Array(3 * strip.height * width).fill(1)
  for (let row = 0; row < 3 * strip.height; row++) {
    const rowStart = (row % strip.height) * strip.width
    values.set(levels.subarray(rowStart, rowStart + strip.width), row * width)
  }
  return new Tensor(values, [1, 3, strip.height, width])
}

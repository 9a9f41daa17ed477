import { Tensor } from "onnxruntime-node"

import type { TextLine } from "../../geometry/textLine"
import { getInkDensity } from "../../image/inkDensity"
import type { GreyImage, RgbImage } from "../../image/rasterImage"
import { sampleGreyStrip, STRIP_HEIGHT_PX } from "../../image/strip"
import type { Models } from "../../runtime/models"
import { defineTask } from "../../runtime/task"
import { type InkStep, STEP_LENGTH } from "./inkSpans"

/** The head's outputs, in order. */
export const INK_CLASSES = ["other", "print", "handwriting"] as const
export const STEP_WIDTH_PX = STEP_LENGTH * STRIP_HEIGHT_PX

/** Classifies `line` at full resolution, with a small network on the fast recognizer's features. */
export async function runInkHead(
  { image, line }: { image: RgbImage; line: TextLine },
  models: Models
): Promise<InkStep[]> {
  const session = await models.getInkHead()
  const strip = sampleInkStrip(image, line)
  const feeds = { [session.inputNames[0]]: createInputTensor(strip) }
  const data = (await session.run(feeds)).probabilities.data as Float32Array
  const stepCount = strip.width / STEP_WIDTH_PX
  return Array.from({ length: stepCount }, (_, index) => ({
    other: data[index],
    print: data[stepCount + index],
    handwriting: data[2 * stepCount + index],
  }))
}

export const runInkHeadTask = defineTask(import.meta.url, runInkHead)

/** Returns the strip of `line` as black ink on white, padded to whole steps. */
export function sampleInkStrip(image: RgbImage, line: TextLine): GreyImage {
  const strip = sampleGreyStrip(image, line)
  const levels = new Uint8ClampedArray(getInkDensity(strip).map(density => 255 * (1 - density)))
  const width = Math.ceil(strip.width / STEP_WIDTH_PX) * STEP_WIDTH_PX
  const data = new Uint8Array(width * strip.height).fill(255)
  for (let row = 0; row < strip.height; row++) {
    data.set(levels.subarray(row * strip.width, (row + 1) * strip.width), row * width)
  }
  return { data, width, height: strip.height, channels: 1 }
}

/** Returns three equal planes with white at 1 and black at -1. */
function createInputTensor({ data, width, height }: GreyImage): Tensor {
  const plane = new Float32Array(data).map(level => level / 127.5 - 1)
  const values = new Float32Array(3 * plane.length)
  for (let channel = 0; channel < 3; channel++) values.set(plane, channel * plane.length)
  return new Tensor(values, [1, 3, height, width])
}

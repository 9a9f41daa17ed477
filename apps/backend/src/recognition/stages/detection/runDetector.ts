import { Tensor } from "onnxruntime-node"

import type { ImageRectangle } from "../../geometry/coordinates"
import { findComponents } from "../../image/components"
import type { RgbImage } from "../../image/rasterImage"
import type { Models } from "../../runtime/models"
import { defineTask } from "../../runtime/task"
import type { DetectedLine } from "../page"
import { splitMergedComponents } from "./splitMergedComponents"
import { DETECTION_THRESHOLDS } from "./thresholds"
import { traceLine } from "./traceLine"

const thresholds = DETECTION_THRESHOLDS.runDetector

/** The detector's normalization, in its channel order: blue, green, red. */
const CHANNEL_MEANS = [0.485, 0.456, 0.406]
const CHANNEL_DEVIATIONS = [0.229, 0.224, 0.225]

export interface DetectorInput {
  /** `region` of the source image, resized to multiples of 32 pixels. */
  resizedImage: RgbImage
  region: ImageRectangle
}

/** Returns the lines in `resizedImage`, in pixels of the source image. */
export async function runDetector(
  { resizedImage, region }: DetectorInput,
  models: Models
): Promise<DetectedLine[]> {
  const { width, height } = resizedImage
  const { pixelThreshold, lineThreshold, unclipRatio } = models.modelSet.detector
  const session = await models.getDetector()
  const outputs = await session.run({ [session.inputNames[0]]: createInputTensor(resizedImage) })
  const data = outputs[session.outputNames[0]].data as Float32Array

  const xScale = region.width / width
  const yScale = region.height / height
  const probabilities = { data, width, height }
  const cores = findComponents(probabilities, pixelThreshold).flatMap(component =>
    splitMergedComponents(component, probabilities, pixelThreshold)
  )
  return cores.flatMap(core => {
    if (core.length < thresholds.minCorePixelCount) return []
    const pixels = { xs: new Float32Array(core.length), ys: new Float32Array(core.length) }
    let probabilitySum = 0
    for (let index = 0; index < core.length; index++) {
      pixels.xs[index] = region.left + ((core[index] % width) + 0.5) * xScale
      pixels.ys[index] = region.top + (Math.floor(core[index] / width) + 0.5) * yScale
      probabilitySum += data[core[index]]
    }
    const score = probabilitySum / core.length
    if (score < lineThreshold) return []
    return { ...traceLine(pixels, xScale * yScale, unclipRatio), score }
  })
}

export const runDetectorTask = defineTask(import.meta.url, runDetector, () => "detector")

function createInputTensor({ data, width, height }: RgbImage): Tensor {
  const pixelCount = width * height
  const values = new Float32Array(3 * pixelCount)
  for (let plane = 0; plane < 3; plane++) {
    const scale = 1 / (255 * CHANNEL_DEVIATIONS[plane])
    const bias = -CHANNEL_MEANS[plane] / CHANNEL_DEVIATIONS[plane]
    for (let index = 0; index < pixelCount; index++) {
      values[plane * pixelCount + index] = data[index * 3 + 2 - plane] * scale + bias
    }
  }
  return new Tensor("float32", values, [1, 3, height, width])
}

import type { ImageRectangle, ImageSize } from "../../geometry/coordinates"
import { findComponents } from "../../image/components"
import type { RgbImage } from "../../image/rasterImage"
import { createPixelTensor } from "../../runtime/graph/pixelInput"
import type { Models } from "../../runtime/models"
import { defineTask } from "../../runtime/task"
import type { DetectedLine } from "../page"
import { splitMergedComponents } from "./splitMergedComponents"
import { DETECTION_THRESHOLDS } from "./thresholds"
import { type PixelSet, traceLine } from "./traceLine"

const thresholds = DETECTION_THRESHOLDS.runDetector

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
  const outputs = await session.run({ pixels: createPixelTensor(resizedImage) })
  const data = outputs[session.outputNames[0]].data as Float32Array

  const pixelArea = (region.width * region.height) / (width * height)
  const probabilities = { data, width, height }
  const cores = findComponents(probabilities, pixelThreshold).flatMap(component =>
    splitMergedComponents(component, probabilities, pixelThreshold)
  )
  return cores.flatMap(core => {
    if (core.length < thresholds.minCorePixelCount) return []
    const score = getMeanValue(data, core)
    if (score < lineThreshold) return []
    const pixels = mapCoreToImage(core, resizedImage, region)
    return { ...traceLine(pixels, pixelArea, unclipRatio), score }
  })
}

export const runDetectorTask = defineTask(import.meta.url, runDetector, () => "detector")

function getMeanValue(values: Float32Array, indexes: Int32Array): number {
  let sum = 0
  for (let position = 0; position < indexes.length; position++) sum += values[indexes[position]]
  return sum / indexes.length
}

/** Returns the centers of the pixels of `core` in the source image. */
function mapCoreToImage(
  core: Int32Array,
  { width, height }: ImageSize,
  { left, top, width: regionWidth, height: regionHeight }: ImageRectangle
): PixelSet {
  const xs = new Float32Array(core.length)
  const ys = new Float32Array(core.length)
  for (let index = 0; index < core.length; index++) {
    const row = (core[index] / width) | 0
    xs[index] = left + (core[index] - row * width + 0.5) * (regionWidth / width)
    ys[index] = top + (row + 0.5) * (regionHeight / height)
  }
  return { xs, ys }
}

import { Tensor } from "onnxruntime-node"

import { roundToNetworkStride } from "../../image/networkSize"
import { openRasterImage, renderRasterImage, type RgbImage } from "../../image/rasterImage"
import type { Models } from "../../runtime/models"
import { defineTask, type TaskRunner } from "../../runtime/task"
import { getWeightPath } from "../../weights/weightPath"
import { MAP_NAMES, type PageMaps } from "./pageMaps"
import { SEGMENTATION_THRESHOLDS } from "./thresholds"

const thresholds = SEGMENTATION_THRESHOLDS.segmentPage

const NETWORK_PATH = getWeightPath("segmentation.onnx")

/** Labels each pixel of `image` as print, handwriting, a kind of mark, or part of the page. */
export async function segmentPage(image: RgbImage, runner: TaskRunner): Promise<PageMaps> {
  const scale = Math.min(
    Math.sqrt(thresholds.inputPixelCount / (image.width * image.height)),
    thresholds.maxEnlargement
  )
  const [width, height] = [image.width, image.height].map(size =>
    roundToNetworkStride(size * scale)
  )
  const pipeline = openRasterImage(image).resize(width, height, { fit: "fill", kernel: "cubic" })
  return runner.run(runSegmentationTask, { resizedImage: await renderRasterImage(pipeline, 3) })
}

/** The graph takes and returns bytes, and normalizes the light itself. */
export async function runSegmentation(
  { resizedImage: image }: { resizedImage: RgbImage },
  models: Models
): Promise<PageMaps> {
  const session = await models.getSession(NETWORK_PATH)
  // ONNX Runtime rejects shared memory, so the pixels are copied.
  const pixels = new Tensor("uint8", new Uint8Array(image.data), [1, image.height, image.width, 3])
  const { maps } = await session.run({ pixels })
  const [, , height, width] = maps.dims
  const values = maps.data as Uint8Array
  const entries = MAP_NAMES.map((name, index) => [
    name,
    values.subarray(index * width * height, (index + 1) * width * height),
  ])
  return { ...Object.fromEntries(entries), width, height }
}

/** Runs beside the detector, on the worker that has several inference threads. */
const runSegmentationTask = defineTask(import.meta.url, runSegmentation, () => "detector")

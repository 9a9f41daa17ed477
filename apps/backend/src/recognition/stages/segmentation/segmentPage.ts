import { Tensor } from "onnxruntime-node"

import type { ImageRectangle, NormalizedRectangle } from "../../geometry/coordinates"
import { alignToNetworkStride, roundToNetworkStride } from "../../image/networkSize"
import { openRasterImage, renderRasterImage, type RgbImage } from "../../image/rasterImage"
import type { Models } from "../../runtime/models"
import { defineTask, type TaskRunner } from "../../runtime/task"
import { getWeightPath } from "../../weights/weightPath"
import { MAP_NAMES, type PageMaps } from "./pageMaps"
import { SEGMENTATION_THRESHOLDS } from "./thresholds"

const thresholds = SEGMENTATION_THRESHOLDS.segmentPage

const NETWORK_PATH = getWeightPath("segmentation.onnx")

/**
 * Labels each pixel of `image` as print, handwriting, a kind of mark, or part of the page. With
 * `region`, the maps are 0 away from it.
 */
export async function segmentPage(
  image: RgbImage,
  runner: TaskRunner,
  region: NormalizedRectangle = { x: 0, y: 0, w: 1, h: 1 }
): Promise<PageMaps> {
  const scale = Math.min(
    Math.sqrt(thresholds.inputPixelCount / (image.width * image.height)),
    thresholds.maxEnlargement
  )
  const [width, height] = [image.width, image.height].map(size =>
    roundToNetworkStride(size * scale)
  )
  const [left, cropWidth] = alignToNetworkStride(region.x, region.w, width)
  const [top, cropHeight] = alignToNetworkStride(region.y, region.h, height)
  const pipeline = openRasterImage(image)
    .resize(width, height, { fit: "fill", kernel: "cubic" })
    .extract({ left, top, width: cropWidth, height: cropHeight })
  const resizedImage = await renderRasterImage(pipeline, 3)
  return runner.run(runSegmentationTask, { resizedImage, frame: { left, top, width, height } })
}

export interface SegmentationInput {
  resizedImage: RgbImage
  /** The position of `resizedImage` in the whole resized photo, and that photo's size. */
  frame: ImageRectangle
}

/** The graph takes and returns bytes, and normalizes the light itself. */
export async function runSegmentation(
  { resizedImage: image, frame }: SegmentationInput,
  models: Models
): Promise<PageMaps> {
  const session = await models.getSession(NETWORK_PATH)
  // ONNX Runtime rejects shared memory, so the pixels are copied.
  const pixels = new Tensor("uint8", new Uint8Array(image.data), [1, image.height, image.width, 3])
  const outputs = await session.run({ pixels })
  const [, , rowCount, columnCount] = outputs.page.dims
  const [left, top, width, height] = [frame.left, frame.top, frame.width, frame.height].map(
    length => (length * rowCount) / image.height
  )
  const entries = MAP_NAMES.map(name => {
    const values = outputs[name].data as Uint8Array
    const map = new Uint8Array(width * height)
    for (let row = 0; row < rowCount; row++) {
      const start = row * columnCount
      map.set(values.subarray(start, start + columnCount), (top + row) * width + left)
    }
    return [name, map]
  })
  return { ...Object.fromEntries(entries), width, height }
}

const runSegmentationTask = defineTask(import.meta.url, runSegmentation, () => "segmentation")

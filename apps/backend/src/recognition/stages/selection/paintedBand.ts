import { getBoundingRectangle, type ImagePoint } from "../../geometry/coordinates"
import type { GreyImage } from "../../image/rasterImage"
import { type Band, createBand, WHOLE_IMAGE } from "../detection/band"
import { SELECTION_THRESHOLDS } from "./thresholds"

const thresholds = SELECTION_THRESHOLDS.paintedBand

export function isPaintedPixel({ data, width, height }: GreyImage, x: number, y: number): boolean {
  const isInside = x >= 0 && x < width && y >= 0 && y < height
  return isInside && data[y * width + x] >= thresholds.minPaintedValue
}

/** Returns a distance in pixels of `mask` that is less than the width of any brush. */
export function getSampleStep(mask: GreyImage): number {
  return Math.ceil(Math.max(mask.width, mask.height) / thresholds.sampleCount)
}

/** Returns the band around all paint in `mask`, in the direction of its strokes. */
export function findPaintedBand(mask: GreyImage): Band {
  const step = getSampleStep(mask)
  const rowEnds: ImagePoint[] = []
  let leftEdgeCount = 0
  let topEdgeCount = 0
  for (let y = 0; y < mask.height; y += step) {
    let [left, right] = [Infinity, -Infinity]
    for (let x = 0; x < mask.width; x += step) {
      if (!isPaintedPixel(mask, x, y)) continue
      left = Math.min(left, x)
      right = x
      if (!isPaintedPixel(mask, x - step, y)) leftEdgeCount++
      if (!isPaintedPixel(mask, x, y - step)) topEdgeCount++
    }
    if (left <= right) rowEnds.push({ x: left, y }, { x: right, y })
  }
  if (rowEnds.length === 0) return WHOLE_IMAGE
  return createBand(getBoundingRectangle(rowEnds), leftEdgeCount > topEdgeCount, mask)
}

import type { ImagePoint } from "../../geometry/coordinates"
import { getLineLength, sliceLine, type TextLine } from "../../geometry/textLine"
import { getMean, getMedian } from "../../statistics"
import { DETECTION_THRESHOLDS } from "./thresholds"

const thresholds = DETECTION_THRESHOLDS.traceLine

/** The centers of pixels in image coordinates. A page has too many for one object each. */
export interface PixelSet {
  xs: Float32Array
  ys: Float32Array
}

/**
 * Returns the line around a core: the narrow band that the detector marks along the middle of a
 * text line. Each of its `pixels` has the area `pixelArea`.
 */
export function traceLine(pixels: PixelSet, pixelArea: number, unclipRatio: number): TextLine {
  const axis = getPrincipalAxis(pixels)
  const { offsets, minOffset, maxOffset } = projectPixels(pixels, axis)
  const pixelSize = Math.sqrt(pixelArea)
  const start = minOffset - pixelSize / 2
  const length = maxOffset - minOffset + pixelSize
  const meanThickness = (offsets.length * pixelArea) / length

  const binCount = Math.max(1, Math.round(length / (thresholds.pointSpacing * meanThickness)))
  const binLength = length / binCount
  const filledBins = fillBins(pixels, offsets, start, binLength, binCount)

  const thickness = (getMedian(filledBins.map(bin => bin.count)) * pixelArea) / binLength
  const margin = (length * thickness * unclipRatio) / (2 * (length + thickness))
  const height = thickness + 2 * margin
  const extension = binLength / 2 + margin
  const centerline = filledBins.map(bin => ({ x: bin.xSum / bin.count, y: bin.ySum / bin.count }))
  if (centerline.length === 1) {
    const [{ x, y }] = centerline
    const ends = [-extension, extension].map(step => ({
      x: x + axis.x * step,
      y: y + axis.y * step,
    }))
    return { centerline: ends, height }
  }
  const line = { centerline, height }
  return sliceLine(line, { start: -extension, end: getLineLength(line) + extension })
}

/** Sums `pixels` by their `offsets`, in bins from `start` on. Empty bins are left out. */
function fillBins(
  { xs, ys }: PixelSet,
  offsets: Float32Array,
  start: number,
  binLength: number,
  binCount: number
): { xSum: number; ySum: number; count: number }[] {
  const xSums = new Float64Array(binCount)
  const ySums = new Float64Array(binCount)
  const counts = new Int32Array(binCount)
  for (let index = 0; index < xs.length; index++) {
    const binIndex = ((offsets[index] - start) / binLength) | 0
    xSums[binIndex] += xs[index]
    ySums[binIndex] += ys[index]
    counts[binIndex]++
  }
  return Array.from(counts, (count, index) => ({
    xSum: xSums[index],
    ySum: ySums[index],
    count,
  })).filter(bin => bin.count > 0)
}

/** Returns the position of each pixel along `axis`. */
function projectPixels(
  { xs, ys }: PixelSet,
  axis: ImagePoint
): { offsets: Float32Array; minOffset: number; maxOffset: number } {
  const offsets = new Float32Array(xs.length)
  let [minOffset, maxOffset] = [Infinity, -Infinity]
  for (let index = 0; index < xs.length; index++) {
    offsets[index] = xs[index] * axis.x + ys[index] * axis.y
    minOffset = Math.min(minOffset, offsets[index])
    maxOffset = Math.max(maxOffset, offsets[index])
  }
  return { offsets, minOffset, maxOffset }
}

/** Returns the unit vector along which the pixels spread most, pointing rightward or downward. */
function getPrincipalAxis({ xs, ys }: PixelSet): ImagePoint {
  const meanX = getMean(xs)
  const meanY = getMean(ys)
  let xVariance = 0
  let yVariance = 0
  let covariance = 0
  for (let index = 0; index < xs.length; index++) {
    const x = xs[index] - meanX
    const y = ys[index] - meanY
    xVariance += x * x
    yVariance += y * y
    covariance += x * y
  }
  const meanVariance = (xVariance + yVariance) / 2
  const anisotropy = Math.hypot((xVariance - yVariance) / 2, covariance)
  const isElongated =
    meanVariance + anisotropy > thresholds.minElongation ** 2 * (meanVariance - anisotropy)
  if (!isElongated) return { x: 1, y: 0 }
  const angle = Math.atan2(2 * covariance, xVariance - yVariance) / 2
  const sign = angle < -Math.PI / 4 ? -1 : 1
  return { x: sign * Math.cos(angle), y: sign * Math.sin(angle) }
}

import type { ImagePoint } from "../coordinates"
import { getMedian } from "../statistics"
import { getLineLength, sliceLine, type TextLine } from "./textLine"

/** A core whose length is below this multiple of its thickness has no direction of its own. */
const MIN_ELONGATION = 2
/** Distance between centerline points, in core thicknesses. Shorter steps follow single glyphs. */
const POINT_SPACING = 4

/**
 * Returns the line around a core: the narrow band that the detector marks along the middle of a
 * text line. `pixels` are the centers of the core's pixels, each of area `pixelArea`.
 */
export function traceLine(pixels: ImagePoint[], pixelArea: number, unclipRatio: number): TextLine {
  const axis = getPrincipalAxis(pixels)
  const offsets = pixels.map(({ x, y }) => x * axis.x + y * axis.y)
  const halfPixelSize = Math.sqrt(pixelArea) / 2
  const start = offsets.reduce((first, second) => Math.min(first, second)) - halfPixelSize
  const end = offsets.reduce((first, second) => Math.max(first, second)) + halfPixelSize
  const length = end - start
  const meanThickness = (pixels.length * pixelArea) / length

  const binCount = Math.max(1, Math.round(length / (POINT_SPACING * meanThickness)))
  const binLength = length / binCount
  const bins = Array.from({ length: binCount }, (): ImagePoint[] => [])
  pixels.forEach((pixel, index) => {
    bins[Math.floor((offsets[index] - start) / binLength)].push(pixel)
  })
  const filledBins = bins.filter(bin => bin.length > 0)

  const thickness = (getMedian(filledBins.map(bin => bin.length)) * pixelArea) / binLength
  const margin = (length * thickness * unclipRatio) / (2 * (length + thickness))
  const height = thickness + 2 * margin
  const extension = binLength / 2 + margin
  const centerline = filledBins.map(getCentroid)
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

function getCentroid(points: ImagePoint[]): ImagePoint {
  let xSum = 0
  let ySum = 0
  for (const { x, y } of points) {
    xSum += x
    ySum += y
  }
  return { x: xSum / points.length, y: ySum / points.length }
}

/** Returns the unit vector along which `points` spread most, pointing rightward or downward. */
function getPrincipalAxis(points: ImagePoint[]): ImagePoint {
  const centroid = getCentroid(points)
  let xVariance = 0
  let yVariance = 0
  let covariance = 0
  for (const { x, y } of points) {
    xVariance += (x - centroid.x) ** 2
    yVariance += (y - centroid.y) ** 2
    covariance += (x - centroid.x) * (y - centroid.y)
  }
  const meanVariance = (xVariance + yVariance) / 2
  const anisotropy = Math.hypot((xVariance - yVariance) / 2, covariance)
  const isElongated = meanVariance + anisotropy > MIN_ELONGATION ** 2 * (meanVariance - anisotropy)
  if (!isElongated) return { x: 1, y: 0 }
  const angle = Math.atan2(2 * covariance, xVariance - yVariance) / 2
  const sign = angle < -Math.PI / 4 ? -1 : 1
  return { x: sign * Math.cos(angle), y: sign * Math.sin(angle) }
}

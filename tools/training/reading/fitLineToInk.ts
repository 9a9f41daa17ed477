import type { RgbImage } from "@margent/backend/recognition/image/rasterImage"
import { sampleStrip } from "@margent/backend/recognition/image/strip"
import {
  mapImageToLine,
  mapLineToImage,
  type TextLine,
} from "@margent/backend/recognition/geometry/textLine"
import { clampNumber, getSum } from "@margent/backend/recognition/statistics"
import { convertToGrey, getInkDensity } from "@margent/backend/recognition/image/inkDensity"

/** A tight line height over the height of the rows that hold half of the ink. */
const HEIGHT_PER_INK_SPREAD = 4.5
const MIN_HEIGHT_SCALE = 0.55
/** Ink that is spread wider than this mostly belongs to a neighboring line. */
const MAX_HEIGHT_SCALE = 1.1
/** About the width of a blurred stroke's edge. */
const EDGE_WIDTH_PX = 2

/** The distribution of ink across a line, in image pixels. */
export interface InkProfile {
  medianDepth: number
  /** The interquartile range of the depth. */
  spread: number
}

/** Returns `line` centered on its Latin handwriting, with a height in proportion to the letters. */
export function fitLineToInk(image: RgbImage, line: TextLine): TextLine {
  const { medianDepth, spread } = measureInkProfile(image, line)
  const heightScale = (HEIGHT_PER_INK_SPREAD * spread) / line.height
  return {
    centerline: line.centerline.map(point =>
      mapLineToImage(line, { offset: mapImageToLine(line, point).offset, depth: medianDepth })
    ),
    height: line.height * clampNumber(heightScale, MIN_HEIGHT_SCALE, MAX_HEIGHT_SCALE),
  }
}

/** Counts only the edges that a row crosses, so the rules of the paper have no weight. */
export function measureInkProfile(image: RgbImage, line: TextLine): InkProfile {
  const strip = sampleStrip(image, line)
  const densities = getInkDensity(convertToGrey(strip))
  const rowWeights = Array.from({ length: strip.height }, (_, row) => {
    let weight = Number.EPSILON
    for (let index = row * strip.width + EDGE_WIDTH_PX; index < (row + 1) * strip.width; index++) {
      weight += (densities[index] - densities[index - EDGE_WIDTH_PX]) ** 2
    }
    return weight
  })
  const [upperDepth, medianDepth, lowerDepth] = [0.25, 0.5, 0.75].map(
    fraction => (getQuantileRow(rowWeights, fraction) - strip.height / 2) * strip.rowSize
  )
  return { medianDepth, spread: lowerDepth - upperDepth }
}

/** Returns the fractional row that has `fraction` of the total of `rowWeights` above it. */
function getQuantileRow(rowWeights: number[], fraction: number): number {
  let remainingWeight = fraction * getSum(rowWeights)
  let row = 0
  while (remainingWeight > rowWeights[row]) remainingWeight -= rowWeights[row++]
  return row + remainingWeight / rowWeights[row]
}

import type { LineSpan } from "../../../geometry/coordinates"
import { convertToGrey, getInkDensity } from "../../../image/inkDensity"
import type { Strip } from "../../../image/strip"
import { findRuns } from "../../../statistics"
import { READING_THRESHOLDS } from "../thresholds"

const thresholds = READING_THRESHOLDS.inkGaps

/** Returns the parts of a line that hold no ink. */
export function findInkGaps(strip: Strip): LineSpan[] {
  const { width, height } = strip
  const densities = getInkDensity(convertToGrey(strip))
  const [topRow, bottomRow] = thresholds.glyphRowRange.map(fraction =>
    Math.round(fraction * height)
  )
  const glyphDensities = densities.subarray(topRow * width, bottomRow * width)
  const isBlank = findBlankColumns(glyphDensities, width, thresholds.maxBlankDensity)
  return findRuns(isBlank).map(({ start, end }) => ({
    start: start * strip.columnSize,
    end: end * strip.columnSize,
  }))
}

function findBlankColumns(densities: Float32Array, width: number, maxDensity: number): boolean[] {
  const isBlank = new Array<boolean>(width).fill(true)
  for (let column = 0; column < width; column++) {
    for (let index = column; index < densities.length && isBlank[column]; index += width) {
      if (densities[index] > maxDensity) isBlank[column] = false
    }
  }
  return isBlank
}

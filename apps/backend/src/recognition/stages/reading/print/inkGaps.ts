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
  const isBlank = Array.from({ length: width }, (_, column) => {
    for (let row = topRow; row < bottomRow; row++) {
      if (densities[row * width + column] > thresholds.maxBlankDensity) return false
    }
    return true
  })
  return findRuns(isBlank).map(({ start, end }) => ({
    start: start * strip.columnSize,
    end: end * strip.columnSize,
  }))
}

import type { LineSpan } from "../../../geometry/coordinates"
import type { Strip } from "../../../image/strip"
import { findRuns } from "../../../statistics"
import { READING_THRESHOLDS } from "../thresholds"

const thresholds = READING_THRESHOLDS.inkGaps

/** Returns the parts of a line that hold no ink. */
export function findInkGaps(strip: Strip): LineSpan[] {
  const darkestValues = getDarkestValues(strip)
  const isBlank = Array.from(darkestValues, (value, column) => {
    let inkValue = value
    let paperValue = value
    const end = Math.min(strip.width, column + thresholds.windowRadiusPx)
    for (let index = Math.max(0, column - thresholds.windowRadiusPx); index < end; index++) {
      inkValue = Math.min(inkValue, darkestValues[index])
      paperValue = Math.max(paperValue, darkestValues[index])
    }
    return paperValue - value <= thresholds.maxBlankContrastRatio * (paperValue - inkValue)
  })
  return findRuns(isBlank).map(({ start, end }) => ({
    start: start * strip.columnSize,
    end: end * strip.columnSize,
  }))
}

/** Returns the lowest sum of the three channels in each column. */
function getDarkestValues({ data, width, height }: Strip): Uint16Array {
  const [topRow, bottomRow] = thresholds.glyphRowRange.map(fraction =>
    Math.round(fraction * height)
  )
  const values = new Uint16Array(width).fill(3 * 255)
  for (let row = topRow; row < bottomRow; row++) {
    for (let column = 0; column < width; column++) {
      const index = (row * width + column) * 3
      values[column] = Math.min(values[column], data[index] + data[index + 1] + data[index + 2])
    }
  }
  return values
}

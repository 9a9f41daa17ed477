import type { LineSpan } from "../../../geometry/coordinates"
import type { Strip } from "../../../image/strip"
import { findRuns } from "../../../statistics"

/** The part of a strip's height that letters fill and an underline does not reach. */
const GLYPH_ROW_RANGE = [0.2, 0.72]
/** Ink and paper are compared within this many columns on each side, so shadows do not matter. */
const WINDOW_RADIUS_PX = 40
/** A column is blank when it has less than this part of the contrast of nearby ink. */
const MAX_BLANK_CONTRAST_RATIO = 0.4

/** Returns the parts of a line that hold no ink. */
export function findInkGaps(strip: Strip): LineSpan[] {
  const darkestValues = getDarkestValues(strip)
  const isBlank = Array.from(darkestValues, (value, column) => {
    let inkValue = value
    let paperValue = value
    const end = Math.min(strip.width, column + WINDOW_RADIUS_PX)
    for (let index = Math.max(0, column - WINDOW_RADIUS_PX); index < end; index++) {
      inkValue = Math.min(inkValue, darkestValues[index])
      paperValue = Math.max(paperValue, darkestValues[index])
    }
    return paperValue - value <= MAX_BLANK_CONTRAST_RATIO * (paperValue - inkValue)
  })
  return findRuns(isBlank).map(({ start, end }) => ({
    start: start * strip.columnSize,
    end: end * strip.columnSize,
  }))
}

/** Returns the lowest sum of the three channels in each column. */
function getDarkestValues({ data, width, height }: Strip): Uint16Array {
  const [topRow, bottomRow] = GLYPH_ROW_RANGE.map(fraction => Math.round(fraction * height))
  const values = new Uint16Array(width).fill(3 * 255)
  for (let row = topRow; row < bottomRow; row++) {
    for (let column = 0; column < width; column++) {
      const index = (row * width + column) * 3
      values[column] = Math.min(values[column], data[index] + data[index + 1] + data[index + 2])
    }
  }
  return values
}

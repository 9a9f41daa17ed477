import { getBoundingRectangle } from "../../geometry/coordinates"
import { getOverlap } from "../../geometry/readingFrame"
import { getRange } from "../../statistics"
import { locateMarginStrokes, type MarginStroke } from "./marginLines"
import type { IndexedLine, Stroke } from "./strokes"
import { MARK_THRESHOLDS } from "./thresholds"

const thresholds = MARK_THRESHOLDS.marginMarks

/** Returns the indexes of the lines beside each line, squiggle, brace or pair of corners. */
export function findMarginMarks(
  strokes: readonly Stroke[],
  lines: readonly IndexedLine[]
): number[][] {
  const marks = locateMarginStrokes(strokes, lines)
    .filter(mark => mark.height >= thresholds.minHeight)
    .sort((first, second) => first.nearestLine.lineIndex - second.nearestLine.lineIndex)
  return marks.map((mark, index) => {
    const next = marks.at(index + 1)
    if (!next || !isCornerPair(mark, next)) return mark.lineIndexes
    const firstIndex = mark.lineIndexes.at(0) ?? mark.nearestLine.lineIndex
    const lastIndex = next.lineIndexes.at(-1) ?? next.nearestLine.lineIndex
    return lines
      .map(line => line.lineIndex)
      .filter(lineIndex => firstIndex <= lineIndex && lineIndex <= lastIndex)
  })
}

function isCornerPair(upper: MarginStroke, lower: MarginStroke): boolean {
  return (
    getOverlap(upper.nearestLine, lower.nearestLine) > 0 &&
    Math.max(upper.height, lower.height) <= thresholds.maxCornerHeight &&
    getTopHookLength(upper) >= thresholds.minHookLength &&
    getTopHookLength(lower) <= -thresholds.minHookLength
  )
}

/** Returns how much wider the upper half of a mark is than its lower half. */
function getTopHookLength({ points, nearestLine }: MarginStroke): number {
  const { top, height } = getBoundingRectangle(points)
  const [upperWidth, lowerWidth] = [-1, 1].map(side =>
    getRange(points.filter(({ y }) => side * (y - top - height / 2) > 0).map(({ x }) => x))
  )
  return (upperWidth - lowerWidth) / nearestLine.height
}

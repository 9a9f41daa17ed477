import { getBoundingRectangle } from "../../geometry/coordinates"
import { getOverlap } from "../../geometry/readingFrame"
import { getMedian, getQuantile, getRange } from "../../statistics"
import type { SegmentedPage } from "../page"
import { locateMarginStrokes, type MarginStroke } from "./marginLines"
import { removePaperEdges } from "./paperEdges"
import { getPeakProbability, type IndexedLine, type Stroke } from "./strokes"
import { MARK_THRESHOLDS } from "./thresholds"

const thresholds = MARK_THRESHOLDS.marginMarks

/** Returns the indexes of the lines beside each line, squiggle, brace or pair of corners. */
export function findMarginMarks(
  page: SegmentedPage,
  strokes: readonly Stroke[],
  lines: readonly IndexedLine[]
): number[][] {
  const candidates = locateMarginStrokes(strokes, lines).filter(
    mark => mark.height >= thresholds.minHeight && !isSymbol(mark) && !isHeadingBar(mark, lines)
  )
  const marks = removePaperEdges(candidates, page.image).sort(
    (first, second) => first.nearestLine.lineIndex - second.nearestLine.lineIndex
  )
  const isCertain = (mark: MarginStroke): boolean => isCertainMark(page, mark)
  return marks.map((mark, index) => {
    const next = marks.at(index + 1)
    if (!next || !isCornerPair(mark, next) || ![mark, next].some(isCertain)) {
      return isCertain(mark) ? mark.lineIndexes : []
    }
    const firstIndex = mark.lineIndexes.at(0) ?? mark.nearestLine.lineIndex
    const lastIndex = next.lineIndexes.at(-1) ?? next.nearestLine.lineIndex
    return lines
      .map(line => line.lineIndex)
      .filter(lineIndex => firstIndex <= lineIndex && lineIndex <= lastIndex)
  })
}

function isCertainMark(page: SegmentedPage, { stroke, lineIndexes }: MarginStroke): boolean {
  return (
    getPeakProbability(page, "marginMark", stroke) >=
    (lineIndexes.length > 1 ? thresholds.minPeakProbability : thresholds.minSingleLineProbability)
  )
}

/** Returns the x values of the top and of the bottom quarter of a stroke. */
function getEnds({ points }: MarginStroke): number[][] {
  const { top, height } = getBoundingRectangle(points)
  return [top, top + height].map(endY =>
    points.filter(({ y }) => Math.abs(y - endY) < height / 4).map(({ x }) => x)
  )
}

/** A tick, an arrow and the ray of a star are short and slanted. A hook moves only one outline. */
function isSymbol(mark: MarginStroke): boolean {
  const [topXs, bottomXs] = getEnds(mark)
  const shifts = [0, 1].map(side =>
    Math.abs(getQuantile(topXs, side) - getQuantile(bottomXs, side))
  )
  const slope = Math.min(...shifts) / (0.75 * mark.height * mark.nearestLine.height)
  return mark.height <= thresholds.maxSymbolHeight && slope > thresholds.maxSlope
}

/** A bar beside a heading and no body text belongs to the book's design. */
export function isHeadingBar(
  { lineIndexes }: Pick<MarginStroke, "lineIndexes">,
  lines: readonly IndexedLine[]
): boolean {
  const minHeight = thresholds.minHeadingHeightRatio * getMedian(lines.map(line => line.height))
  const adjacentLines = lines.filter(line => lineIndexes.includes(line.lineIndex))
  return adjacentLines.length > 0 && adjacentLines.every(line => line.height >= minHeight)
}

function isCornerPair(upper: MarginStroke, lower: MarginStroke): boolean {
  return (
    getOverlap(upper.nearestLine, lower.nearestLine) > 0 &&
    Math.max(upper.height, lower.height) <= thresholds.maxSymbolHeight &&
    getTopHookLength(upper) >= thresholds.minHookLength &&
    getTopHookLength(lower) <= -thresholds.minHookLength
  )
}

/** Returns how much wider a mark is at its top than at its bottom. */
function getTopHookLength(mark: MarginStroke): number {
  const [topWidth, bottomWidth] = getEnds(mark).map(getRange)
  return (topWidth - bottomWidth) / mark.nearestLine.height
}

import { getLineLength } from "../../geometry/textLine"
import { getMean, getRange } from "../../statistics"
import type { MarkedSpan } from "./coveredSpans"
import { type CrossedLine, findCrossedLines, type IndexedLine, type Stroke } from "./strokes"
import { MARK_THRESHOLDS } from "./thresholds"

const thresholds = MARK_THRESHOLDS.brackets

/** A square bracket, a parenthesis or a corner, at `offset` along `line`. */
interface Bracket {
  stroke: Stroke
  line: IndexedLine
  offset: number
  isOpening: boolean
}

export interface BracketPair {
  strokes: Stroke[]
  /** The text between the two brackets. */
  spans: MarkedSpan[]
}

/** Pairs each opening bracket among `strokes` with a closing one that follows it directly. */
export function findBracketPairs(
  strokes: readonly Stroke[],
  lines: readonly IndexedLine[]
): BracketPair[] {
  const brackets = findCrossedLines(strokes, lines)
    .flatMap((crossedLines, index) => parseBracket(strokes[index], crossedLines) ?? [])
    .sort(
      (first, second) =>
        first.line.lineIndex - second.line.lineIndex || first.offset - second.offset
    )
  return brackets.slice(1).flatMap((closing, index) => {
    const opening = brackets[index]
    if (!opening.isOpening || closing.isOpening) return []
    const spans = lines
      .slice(lines.indexOf(opening.line), lines.indexOf(closing.line) + 1)
      .map(line => ({
        line,
        start: line === opening.line ? opening.offset : 0,
        end: line === closing.line ? closing.offset : getLineLength(line),
      }))
      .filter(({ start, end }) => start < end)
    return { strokes: [opening.stroke, closing.stroke], spans }
  })
}

function parseBracket(stroke: Stroke, crossedLines: CrossedLine[]): Bracket | null {
  if (crossedLines.length === 0) return null
  const { line, points, crossings } = crossedLines.reduce((first, second) =>
    getCenterDistance(second) < getCenterDistance(first) ? second : first
  )
  const height = getRange(points.map(({ depth }) => depth)) / line.height
  if (crossings.length > 1 || height < thresholds.minHeight || height > thresholds.maxHeight) {
    return null
  }
  const [offset] = crossings
  const hookLength = (getMean(points.map(point => point.offset)) - offset) / line.height
  if (Math.abs(hookLength) < thresholds.minHookLength) return null
  return { stroke, line, offset, isOpening: hookLength > 0 }
}

function getCenterDistance({ points }: CrossedLine): number {
  const depths = points.map(({ depth }) => depth).sort((first, second) => first - second)
  return Math.abs(depths[0] + depths[depths.length - 1]) / 2
}

import type { LinePoint } from "../../geometry/coordinates"
import { getLineLength } from "../../geometry/textLine"
import { getMean, getMedian, getQuantile, getRange } from "../../statistics"
import type { SegmentedPage } from "../page"
import {
  type CrossedLine,
  findCrossedLines,
  getPeakProbability,
  type IndexedLine,
  type MarkedSpan,
  type Stroke,
} from "./strokes"
import { MARK_THRESHOLDS } from "./thresholds"

const thresholds = MARK_THRESHOLDS.brackets

/** A square bracket, a parenthesis or a corner, at `offset` along `line`. */
interface Bracket {
  stroke: Stroke
  line: IndexedLine
  offset: number
  /** 1 if it opens, -1 if it closes, and 0 if its hooks are too faint to tell. */
  direction: number
}

export interface BracketPair {
  strokes: Stroke[]
  /** The text between the two brackets. */
  spans: MarkedSpan[]
}

/** Pairs each opening bracket among `strokes` with a closing one that follows it directly. */
export function findBracketPairs(
  page: SegmentedPage,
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
    if (opening.direction <= closing.direction) return []
    const spans = lines
      .slice(lines.indexOf(opening.line), lines.indexOf(closing.line) + 1)
      .map(line => ({
        line,
        start: line === opening.line ? opening.offset : 0,
        end: line === closing.line ? closing.offset : getLineLength(line),
      }))
      .filter(({ start, end }) => start < end)
    const pair = [opening.stroke, closing.stroke]
    const probability = getMean(pair.map(stroke => getPeakProbability(page, "enclosure", stroke)))
    if (spans.length > thresholds.maxLineCount || probability < thresholds.minPeakProbability) {
      return []
    }
    return { strokes: pair, spans }
  })
}

function parseBracket(stroke: Stroke, crossedLines: CrossedLine[]): Bracket | null {
  if (crossedLines.length === 0) return null
  const { line, points } = crossedLines.reduce((first, second) =>
    Math.abs(getMiddleDepth(second.points)) < Math.abs(getMiddleDepth(first.points))
      ? second
      : first
  )
  const height = getRange(points.map(({ depth }) => depth)) / line.height
  const width = getRange(points.map(({ offset }) => offset)) / line.height
  if (
    width > thresholds.maxWidth ||
    height < thresholds.minHeight ||
    height > thresholds.maxHeight
  ) {
    return null
  }
  const middleDepth = getMiddleDepth(points)
  const isStem = ({ depth }: LinePoint): boolean =>
    Math.abs(depth - middleDepth) < (height * line.height) / 3
  const offset = getMedian(points.filter(isStem).map(point => point.offset))
  const hookOffset = getMean(points.filter(point => !isStem(point)).map(point => point.offset))
  const hookLength = (hookOffset - offset) / line.height
  const direction = Math.abs(hookLength) < thresholds.minHookLength ? 0 : Math.sign(hookLength)
  return { stroke, line, offset, direction }
}

function getMiddleDepth(points: LinePoint[]): number {
  const depths = points.map(({ depth }) => depth)
  return (getQuantile(depths, 0) + getQuantile(depths, 1)) / 2
}

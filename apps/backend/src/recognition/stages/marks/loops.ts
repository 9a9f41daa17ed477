import { type LinePoint, type LineSpan, mergeSpans } from "../../geometry/coordinates"
import { getLineFrame, mapImageToLine, mapLineToImage } from "../../geometry/textLine"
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

const thresholds = MARK_THRESHOLDS.loops

/** Returns the spans inside circles and boxes: one stroke lies on all four sides of each. */
export function findLoopSpans(
  page: SegmentedPage,
  strokes: readonly Stroke[],
  lines: readonly IndexedLine[]
): MarkedSpan[] {
  return findCrossedLines(strokes, lines)
    .flat()
    .flatMap(crossedLine => {
      const { line, points, crossings } = crossedLine
      const edges = [-1, 1].map(side => points.filter(({ depth }) => side * depth > 0))
      const sides = crossings.filter(offset => hasSideAt(page, crossedLine, offset))
      const spans = sides
        .slice(1)
        .map((end, index) => ({ start: sides[index], end }))
        .filter(span =>
          edges.every(edge => getEdgeRatio(edge, span, line.height) >= thresholds.minEdgeRatio)
        )
      // Glyphs that touch the stroke add crossings inside the loop.
      return mergeSpans(spans).map(span => ({ ...span, line }))
    })
}

/** Underlines that drift into their text also cross it, but the maps tell them from a loop. */
function hasSideAt(page: SegmentedPage, { line, points }: CrossedLine, offset: number): boolean {
  const side = points
    .filter(point => Math.abs(point.offset - offset) < line.height)
    .filter(({ depth }) => Math.abs(depth) < MARK_THRESHOLDS.strokes.maxCrossingDepth * line.height)
    .map(point => mapLineToImage(line, point))
  const probability =
    getPeakProbability(page, "enclosure", side) + getPeakProbability(page, "marginMark", side)
  return probability >= thresholds.minSideProbability
}

/** Returns the fraction of `span` along which `edge` has points. */
function getEdgeRatio(edge: LinePoint[], { start, end }: LineSpan, lineHeight: number): number {
  const binCount = Math.ceil((2 * (end - start)) / lineHeight)
  const binIndexes = edge
    .filter(({ offset }) => offset >= start && offset < end)
    .map(({ offset }) => Math.floor((binCount * (offset - start)) / (end - start)))
  return new Set(binIndexes).size / binCount
}

/**
 * Whether `underline` is an edge of a loop in its own line or the next. In vertical text, a loop
 * in the previous column counts too.
 */
export function isLoopEdge(
  underline: MarkedSpan,
  loopSpans: readonly MarkedSpan[],
  isVertical: boolean
): boolean {
  const { line } = underline
  return loopSpans.some(loop => {
    const [first, last] = [loop.start, loop.end].map(offset =>
      mapImageToLine(line, getLineFrame(loop.line, offset).origin)
    )
    const distance = (isVertical ? Math.abs(first.depth) : first.depth) / line.height
    const overlap = Math.min(last.offset, underline.end) - Math.max(first.offset, underline.start)
    return (
      distance > -0.5 &&
      distance < thresholds.maxLineDistance &&
      overlap > thresholds.minEdgeOverlap * (underline.end - underline.start)
    )
  })
}

/** Whether the margin mark beside `lineIndexes` is the side of a box around several lines. */
export function isLoopSide(lineIndexes: number[], loopSpans: readonly MarkedSpan[]): boolean {
  const enclosedIndexes = lineIndexes.filter(lineIndex =>
    loopSpans.some(({ line }) => line.lineIndex === lineIndex)
  )
  return enclosedIndexes.length > lineIndexes.length / 2
}

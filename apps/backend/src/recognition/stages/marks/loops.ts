import type { LinePoint, LineSpan } from "../../geometry/coordinates"
import { getLineFrame, mapImageToLine } from "../../geometry/textLine"
import type { MarkedSpan } from "./coveredSpans"
import { findCrossedLines, type IndexedLine, type Stroke } from "./strokes"
import { MARK_THRESHOLDS } from "./thresholds"

const thresholds = MARK_THRESHOLDS.loops

/** Returns the spans inside circles and boxes: one stroke lies on all four sides of each. */
export function findLoopSpans(
  strokes: readonly Stroke[],
  lines: readonly IndexedLine[]
): MarkedSpan[] {
  return findCrossedLines(strokes, lines)
    .flat()
    .flatMap(({ line, points, crossings }) => {
      const edges = [-1, 1].map(side => points.filter(({ depth }) => side * depth > 0))
      return crossings
        .slice(1)
        .map((end, index) => ({ line, start: crossings[index], end }))
        .filter(span =>
          edges.every(edge => getEdgeRatio(edge, span, line.height) >= thresholds.minEdgeRatio)
        )
    })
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
 * Whether `underline` is the upper edge of a loop around `loopSpans` in the next line. In vertical
 * text both edges of a loop look like side lines.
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
      (loop.line === line || (distance > 0 && distance < thresholds.maxLineDistance)) &&
      overlap > (underline.end - underline.start) / 2
    )
  })
}

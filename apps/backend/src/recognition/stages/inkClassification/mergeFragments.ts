import type { ImagePoint, LineSpan } from "../../geometry/coordinates"
import { getCoverage } from "../../geometry/lineGeometry"
import {
  getLineAngle,
  getLineCenter,
  getLineLength,
  mapImageToLine,
  sliceLine,
  type TextLine,
} from "../../geometry/textLine"
import type { InkFragment } from "./inkFragments"

// In line heights.
const MAX_WORD_GAP = 1.2
const MAX_DEPTH = 0.45
/** A shorter fragment gives a position, but no reliable direction. */
const MIN_DIRECTED_LENGTH = 3
/** A short fragment gives its direction only roughly, so the allowed depth grows at this slope. */
const DIRECTION_TOLERANCE = 0.1
/** Radians, between long fragments. A short one may also differ by its height over its length. */
const MAX_ANGLE_DIFFERENCE = 0.1
/** A line that lies this far inside longer ones is another tracing of their ink. */
const MAX_COVERAGE = 0.4

/** Merges repeated detections and the separately detected words of one handwritten line. */
export function mergeFragments(fragments: readonly InkFragment[]): InkFragment[] {
  // Duplicates go first, or a piece of one note could attach itself to the end of another.
  return mergeWithinGap(mergeWithinGap(fragments, 0), MAX_WORD_GAP)
}

function mergeWithinGap(fragments: readonly InkFragment[], maxGap: number): InkFragment[] {
  const pendingFragments = fragments.toSorted(
    (first, second) => getLineLength(first) - getLineLength(second)
  )
  const mergedLines: InkFragment[] = []
  for (let line = pendingFragments.pop(); line; line = pendingFragments.pop()) {
    const longerLine = line
    const index = pendingFragments.findLastIndex(fragment => isOnLine(fragment, longerLine, maxGap))
    if (index >= 0) {
      const [fragment] = pendingFragments.splice(index, 1)
      const evidence = Math.max(line.evidence, fragment.evidence)
      pendingFragments.push({ ...line, ...appendFragment(line, fragment), evidence })
    } else if (getCoverage(line, mergedLines) < MAX_COVERAGE) {
      mergedLines.push(line)
    }
  }
  return mergedLines
}

function getOffsetRange(fragment: TextLine, line: TextLine): LineSpan {
  const offsets = fragment.centerline.map(point => mapImageToLine(line, point).offset)
  return { start: Math.min(...offsets), end: Math.max(...offsets) }
}

function isOnLine(fragment: InkFragment, line: InkFragment, maxGap: number): boolean {
  const length = getLineLength(line)
  const height = Math.max(line.height, fragment.height)
  const { start, end } = getOffsetRange(fragment, line)
  const isGapAllowed = !line.isInMixedLine && !fragment.isInMixedLine
  if (Math.max(start - length, -end) > (isGapAllowed ? maxGap * height : 0)) return false
  const slope = Math.abs(Math.sin(getLineAngle(fragment) - getLineAngle(line)))
  if (slope > MAX_ANGLE_DIFFERENCE + fragment.height / getLineLength(fragment)) return false
  const { offset, depth } = mapImageToLine(line, getLineCenter(fragment))
  const overhang = Math.max(0, offset - length, -offset)
  return Math.abs(depth) < MAX_DEPTH * height + DIRECTION_TOLERANCE * overhang
}

/** Leads `line` through `fragment` to its far end. */
function appendFragment(line: TextLine, fragment: TextLine): TextLine {
  const isDirected = getLineLength(fragment) >= MIN_DIRECTED_LENGTH * fragment.height
  const getOffset = (point: ImagePoint): number => mapImageToLine(line, point).offset
  const points = (isDirected ? fragment.centerline : [getLineCenter(fragment)]).toSorted(
    (first, second) => getOffset(first) - getOffset(second)
  )
  const centerline = [
    ...points.filter(point => getOffset(point) < -line.height),
    ...line.centerline,
    ...points.filter(point => getOffset(point) > getLineLength(line) + line.height),
  ]
  const bentLine = { centerline, height: line.height }
  const { start, end } = getOffsetRange(fragment, bentLine)
  return sliceLine(bentLine, {
    start: Math.min(start, 0),
    end: Math.max(end, getLineLength(bentLine)),
  })
}

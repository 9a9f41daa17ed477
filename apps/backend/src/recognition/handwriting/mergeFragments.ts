import {
  getLineCenter,
  getLineLength,
  mapImageToLine,
  sliceLine,
  type TextLine,
} from "../lines/textLine"

// In line heights.
const MAX_WORD_GAP = 1.8
const MAX_DEPTH = 0.45
/** A short fragment gives its direction only roughly, so the allowed depth grows at this slope. */
const DIRECTION_TOLERANCE = 0.1

export interface Fragment extends TextLine {
  /** Whether it is part of a printed line, so that print may lie in a gap beside it. */
  isInPrintedLine: boolean
}

/** Merges repeated detections and the separately detected words of one handwritten line. */
export function mergeFragments<Line extends Fragment>(fragments: readonly Line[]): Line[] {
  const pendingFragments = fragments.toSorted((a, b) => getLineLength(a) - getLineLength(b))
  const mergedLines: Line[] = []
  for (let line = pendingFragments.pop(); line; line = pendingFragments.pop()) {
    const longerLine = line
    const index = pendingFragments.findLastIndex(fragment => isOnLine(fragment, longerLine))
    if (index === -1) {
      mergedLines.push(line)
    } else {
      const [fragment] = pendingFragments.splice(index, 1)
      pendingFragments.push({ ...line, ...extendLine(line, fragment) })
    }
  }
  return mergedLines
}

function getOffsetRange(fragment: TextLine, line: TextLine): { start: number; end: number } {
  const offsets = fragment.centerline.map(point => mapImageToLine(line, point).offset)
  return { start: Math.min(...offsets), end: Math.max(...offsets) }
}

function isOnLine(fragment: Fragment, line: Fragment): boolean {
  const length = getLineLength(line)
  const height = Math.max(line.height, fragment.height)
  const { start, end } = getOffsetRange(fragment, line)
  const maxGap = line.isInPrintedLine || fragment.isInPrintedLine ? 0 : MAX_WORD_GAP * height
  if (Math.max(start - length, -end) > maxGap) return false
  const { offset, depth } = mapImageToLine(line, getLineCenter(fragment))
  const overhang = Math.max(0, offset - length, -offset)
  return Math.abs(depth) < MAX_DEPTH * height + DIRECTION_TOLERANCE * overhang
}

/** Leads `line` through the center of `fragment` to its far end. */
function extendLine(line: TextLine, fragment: TextLine): TextLine {
  const center = getLineCenter(fragment)
  const { offset } = mapImageToLine(line, center)
  const centerline = [...line.centerline]
  if (offset < -line.height) centerline.unshift(center)
  if (offset > getLineLength(line) + line.height) centerline.push(center)
  const bentLine = { centerline, height: line.height }
  const { start, end } = getOffsetRange(fragment, bentLine)
  return sliceLine(bentLine, {
    start: Math.min(start, 0),
    end: Math.max(end, getLineLength(bentLine)),
  })
}

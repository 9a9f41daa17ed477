import type { ImagePoint } from "./coordinates"
import { getLineFrame, getLineLength, mapImageToLine, sliceLine, type TextLine } from "./textLine"

const SAMPLE_POINT_COUNT = 20

export function containsPoint(line: TextLine, point: ImagePoint): boolean {
  const { offset, depth } = mapImageToLine(line, point)
  return Math.abs(depth) < line.height / 2 && offset > 0 && offset < getLineLength(line)
}

/** Returns the fraction of the centerline of `line` that lies inside any of `otherLines`. */
export function getCoverage(line: TextLine, otherLines: readonly TextLine[]): number {
  const spacing = getLineLength(line) / SAMPLE_POINT_COUNT
  const points = Array.from(
    { length: SAMPLE_POINT_COUNT },
    (_, index) => getLineFrame(line, (index + 0.5) * spacing).origin
  )
  const coveredPoints = points.filter(point =>
    otherLines.some(other => containsPoint(other, point))
  )
  return coveredPoints.length / SAMPLE_POINT_COUNT
}

/** Continues `line` at both ends by `extension` line heights. */
export function extendLine(line: TextLine, extension: number): TextLine {
  const margin = extension * line.height
  return sliceLine(line, { start: -margin, end: getLineLength(line) + margin })
}

export function scaleHeight({ centerline, height }: TextLine, ratio: number): TextLine {
  return { centerline, height: ratio * height }
}

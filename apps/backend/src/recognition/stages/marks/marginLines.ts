import { getBoundingRectangle, type ImagePoint } from "../../geometry/coordinates"
import {
  type FrameLine,
  getOverlap,
  getTextAngle,
  getWidth,
  interpolateY,
  mapPointsToFrame,
  mapToReadingFrame,
} from "../../geometry/readingFrame"
import { clampNumber, getMedian } from "../../statistics"
import type { IndexedLine, Stroke } from "./strokes"
import { MARK_THRESHOLDS } from "./thresholds"

const thresholds = MARK_THRESHOLDS.marginLines

export type ColumnLine = FrameLine & Pick<IndexedLine, "lineIndex">

/** A stroke near a column of text. */
export interface MarginStroke {
  stroke: Stroke
  /** `stroke` in the reading frame. */
  points: ImagePoint[]
  nearestLine: ColumnLine
  /** From the text, in line heights. Negative for a stroke inside the text. */
  gap: number
  /** The lines of the column that lie between the two ends of the stroke. */
  lineIndexes: number[]
}

/** Assigns each of `strokes` to the nearest column of `lines`, and drops those far from all. */
export function locateMarginStrokes(
  strokes: readonly Stroke[],
  lines: readonly IndexedLine[]
): MarginStroke[] {
  const angle = getTextAngle(lines)
  const frameLines = mapToReadingFrame(lines).map((line, index) => ({
    ...line,
    lineIndex: lines[index].lineIndex,
  }))
  return strokes.flatMap(stroke => locateStroke(stroke, angle, frameLines) ?? [])
}

function locateStroke(stroke: Stroke, angle: number, lines: ColumnLine[]): MarginStroke | null {
  const points = mapPointsToFrame(stroke, angle)
  const { top, height } = getBoundingRectangle(points)
  const x = getMedian(points.map(point => point.x))
  const isLevel = (y: number, tolerance = 0): boolean =>
    y >= top - tolerance && y <= top + height + tolerance
  const [nearest] = lines
    .filter(line => getWidth(line) >= thresholds.minColumnWidth * line.height)
    .filter(line => isLevel(interpolateY(line, x), line.height))
    .map(line => ({ line, gap: getGap(points, line) }))
    .sort((first, second) => first.gap - second.gap)
  if (!nearest || nearest.gap > thresholds.maxGap) return null

  // A short line is continued to the stroke in parallel with the nearest one.
  function getContinuedY(line: FrameLine): number {
    const endX = clampNumber(x, line.left, line.right)
    return interpolateY(line, x) + interpolateY(nearest.line, x) - interpolateY(nearest.line, endX)
  }

  const levelLines = lines.filter(
    line => getOverlap(line, nearest.line) > line.height && isLevel(getContinuedY(line))
  )
  return {
    stroke,
    points,
    nearestLine: nearest.line,
    gap: getMedian([nearest.gap, ...levelLines.map(line => getGap(points, line))]),
    lineIndexes: levelLines.map(line => line.lineIndex),
  }
}

/** Returns the distance from the nearer end of `line` to the point of `points` at its level. */
function getGap(points: ImagePoint[], line: FrameLine): number {
  const y = interpolateY(line, points[0].x)
  const { x } = points.reduce((first, second) =>
    Math.abs(second.y - y) < Math.abs(first.y - y) ? second : first
  )
  return Math.max(line.left - x, x - line.right) / line.height
}

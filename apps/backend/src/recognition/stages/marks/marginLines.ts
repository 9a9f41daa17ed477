import { getBoundingRectangle, type ImagePoint, mergeSpans } from "../../geometry/coordinates"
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
  /** Across the lines, in line heights. */
  height: number
  /** The lines of the column that lie between the two ends of the stroke. */
  lineIndexes: number[]
}

/** Assigns each of `strokes` to the nearest column of `lines`, and drops those outside its margins. */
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
  const gap = getMedian([nearest.gap, ...levelLines.map(line => getGap(points, line))])
  if (gap < -thresholds.maxOverlap) return null
  return {
    stroke,
    points,
    nearestLine: nearest.line,
    height: height / nearest.line.height,
    lineIndexes: fillIndexGaps(levelLines.map(line => line.lineIndex)),
  }
}

/** The rows of a remark beside the mark can come between its lines in reading order. */
function fillIndexGaps(lineIndexes: number[]): number[] {
  const spans = lineIndexes.map(index => ({ start: index, end: index + 1 }))
  return mergeSpans(spans, thresholds.maxSkippedLineCount).flatMap(({ start, end }) =>
    Array.from({ length: end - start }, (_, index) => start + index)
  )
}

/** Returns the distance from the nearer end of `line` to the middle of the stroke beside it. */
function getGap(points: ImagePoint[], line: FrameLine): number {
  const y = interpolateY(line, points[0].x)
  const levelPoints = points.filter(point => Math.abs(point.y - y) < line.height)
  const x = getMedian((levelPoints.length > 0 ? levelPoints : points).map(point => point.x))
  return Math.max(line.left - x, x - line.right) / line.height
}

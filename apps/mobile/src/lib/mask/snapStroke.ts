import type { Stroke } from "@/lib/database/schema"
import type { NormalizedRect, Point } from "@/lib/zoom/zoomTransform"

import { scaleBrushWidth } from "./brush"
import {
  findLinesNearDepth,
  findNearestWord,
  getBoxCenter,
  getDepthGap,
  getOffsetGap,
  getTouchDistance,
  type LayoutLine,
  mapImageToText,
  mapTextToPixels,
  type TextPoint,
  type WordLayout,
} from "./wordLayout"

/** Empirical. Distances are in line heights. */
const THRESHOLDS = {
  sampleDistance: 0.75,
  /** A stroke stays on its line until another line is nearer by this much. */
  lineChangeDistance: 0.4,
  /** A wide brush also takes each line whose centerline is this far inside its edge. */
  minBrushOverlap: 0.25,
  /** Added to both ends of a stroke. The whole round cap would reach the neighbors of "of". */
  capLength: 0.25,
  minCoveredWordRatio: 0.4,
  marginMark: {
    /** Its extent across the lines, divided by that along them. */
    minSteepness: 1.5,
    maxDistance: 8,
    /** Nobody quotes a column of words, so a stroke across this many lines may also cross the text. */
    minCrossedLineCount: 3,
  },
}

/** The offsets that a stroke covers on one line without leaving it. */
interface LineSpan {
  line: LayoutLine
  start: number
  end: number
}

/** Returns the ends of the polyline through `points`, and points at `distance` along it. */
function samplePolyline(points: TextPoint[], distance: number): TextPoint[] {
  const samples = [points[0]]
  let position = distance
  points.slice(1).forEach((end, index) => {
    const start = points[index]
    const length = Math.hypot(end.offset - start.offset, end.depth - start.depth)
    for (; position < length; position += distance) {
      samples.push({
        offset: start.offset + ((end.offset - start.offset) * position) / length,
        depth: start.depth + ((end.depth - start.depth) * position) / length,
      })
    }
    position -= length
  })
  return [...samples, points[points.length - 1]]
}

function findNearestLine(
  lines: LayoutLine[],
  getDistance: (line: LayoutLine) => number,
  maxDistance: number
): LayoutLine | null {
  const distances = lines.map(getDistance)
  const minDistance = Math.min(...distances)
  return minDistance <= maxDistance ? lines[distances.indexOf(minDistance)] : null
}

function areInOneColumn(first: LayoutLine, second: LayoutLine): boolean {
  return first.start < second.end && second.start < first.end
}

function findWordNear(layout: WordLayout, point: TextPoint, reach: number): number | null {
  const line = findNearestLine(layout.lines, other => getTouchDistance(other, point), reach)
  return line && findNearestWord(line, point.offset).index
}

/** Returns the index of the word nearest to the normalized `point`, within `reach` pixels. */
export function findWordAt(layout: WordLayout, point: Point, reach: number): number | null {
  return findWordNear(layout, mapImageToText(point, layout), reach)
}

/** Returns the line that a stroke from `currentLine` is on at `point`, also past that line's end. */
function followLine(
  lines: LayoutLine[],
  currentLine: LayoutLine | null,
  point: TextPoint,
  reach: number
): LayoutLine | null {
  const nearestLine = findNearestLine(lines, line => getTouchDistance(line, point), reach)
  if (!currentLine || !nearestLine || !areInOneColumn(currentLine, nearestLine)) return nearestLine

  const extraGap = getDepthGap(currentLine, point) - getDepthGap(nearestLine, point)
  return extraGap > THRESHOLDS.lineChangeDistance * currentLine.height ? nearestLine : currentLine
}

function findSpans(
  layout: WordLayout,
  samples: TextPoint[],
  radius: number,
  reach: number
): LineSpan[] {
  const spans: LineSpan[] = []
  let openSpans: LineSpan[] = []
  let currentLine: LayoutLine | null = null
  for (const sample of samples) {
    const { offset, depth } = sample
    const isUnderBrush = (line: LayoutLine): boolean =>
      Math.abs(findNearestWord(line, offset).depth - depth) <=
      radius - THRESHOLDS.minBrushOverlap * line.height

    const lines = findLinesNearDepth(layout, depth, Math.max(radius, reach) + layout.lineHeight / 2)
    currentLine = followLine(lines, currentLine, sample, reach)
    openSpans = lines
      .filter(line => line === currentLine || isUnderBrush(line))
      .map(line => {
        let span = openSpans.find(openSpan => openSpan.line === line)
        if (!span) {
          span = { line, start: offset, end: offset }
          spans.push(span)
        }
        span.start = Math.min(span.start, offset)
        span.end = Math.max(span.end, offset)
        return span
      })
  }
  return spans
}

function findCoveredWords({ line, start, end }: LineSpan): number[] {
  const capLength = THRESHOLDS.capLength * line.height
  const coveredWords = line.words.filter(word => {
    const overlap = Math.min(word.end, end + capLength) - Math.max(word.start, start - capLength)
    return overlap >= THRESHOLDS.minCoveredWordRatio * (word.end - word.start)
  })
  return coveredWords.map(word => word.index)
}

/** Returns the indexes of the words along `stroke`, which may miss a line by `reach` pixels. */
export function snapStroke(layout: WordLayout, stroke: Stroke, reach: number): number[] {
  const points = stroke.points.map(point => mapImageToText(point, layout))
  const samples = samplePolyline(points, THRESHOLDS.sampleDistance * layout.lineHeight)
  const radius = scaleBrushWidth(stroke, layout.imageSize) / 2
  const wordIndexes = findSpans(layout, samples, radius, reach).flatMap(findCoveredWords)
  if (wordIndexes.length > 0) return wordIndexes

  const wordIndex = findWordNear(layout, samples[Math.floor(samples.length / 2)], reach)
  return wordIndex === null ? [] : [wordIndex]
}

/** Returns the lines beside `stroke` if it is a mark in the margin, or else none. */
export function findLinesBesideStroke(layout: WordLayout, stroke: Stroke): LayoutLine[] {
  const { minSteepness, maxDistance, minCrossedLineCount } = THRESHOLDS.marginMark
  const points = stroke.points.map(point => mapImageToText(point, layout))
  const offsets = points.map(point => point.offset)
  const depths = points.map(point => point.depth)
  const [start, end] = [Math.min(...offsets), Math.max(...offsets)]
  const [minDepth, maxDepth] = [Math.min(...depths), Math.max(...depths)]
  if (maxDepth - minDepth <= minSteepness * (end - start)) return []

  const offset = (start + end) / 2
  const crossedLines = layout.lines.filter(line => {
    const { depth } = findNearestWord(line, offset)
    return minDepth <= depth && depth <= maxDepth
  })
  const getGap = (line: LayoutLine): number => getOffsetGap(line, offset)
  const nearestLine = findNearestLine(crossedLines, getGap, maxDistance * layout.lineHeight)
  if (!nearestLine) return []

  const columnLines = crossedLines.filter(line => areInOneColumn(line, nearestLine))
  return getGap(nearestLine) > 0 || columnLines.length >= minCrossedLineCount ? columnLines : []
}

export function isInBox({ x, y }: Point, box: NormalizedRect): boolean {
  return box.x <= x && x <= box.x + box.w && box.y <= y && y <= box.y + box.h
}

/**
 * Returns the indexes of the words in `box`, which covers part of one line. On a slanted page its
 * corners also reach into other lines.
 */
export function findWordsInBox(layout: WordLayout, box: NormalizedRect): number[] {
  const { width, height } = layout.imageSize
  const pixelBox = { x: box.x * width, y: box.y * height, w: box.w * width, h: box.h * height }
  const center = mapImageToText(getBoxCenter(box), layout)
  return findLinesNearDepth(layout, center.depth, layout.lineHeight)
    .filter(
      line => Math.abs(findNearestWord(line, center.offset).depth - center.depth) <= line.height / 2
    )
    .flatMap(line => line.words.filter(word => isInBox(mapTextToPixels(word, layout), pixelBox)))
    .map(word => word.index)
}

import {
  getBoundingRectangle,
  type ImagePoint,
  type ImageRectangle,
  type ImageSize,
  type LinePoint,
  mergeSpans,
} from "../../geometry/coordinates"
import {
  getLineBounds,
  getLineLength,
  mapImageToLine,
  sliceLine,
  type TextLine,
} from "../../geometry/textLine"
import { findComponents } from "../../image/components"
import { getQuantile } from "../../statistics"
import type { MapName, PageMaps } from "../segmentation/pageMaps"
import { MARK_THRESHOLDS } from "./thresholds"

const thresholds = MARK_THRESHOLDS.strokes

/** The pixels of a connected pen stroke, in image coordinates. */
export type Stroke = ImagePoint[]

export interface IndexedLine extends TextLine {
  /** Index into `Page.lines`. */
  lineIndex: number
}

/** A line with a stroke that passes through it. */
export interface CrossedLine {
  line: IndexedLine
  /** The stroke, relative to `line`. */
  points: LinePoint[]
  /** The offsets at which the stroke crosses the centerline, sorted. */
  crossings: number[]
}

/** Returns the strokes in the sum of the maps `names`, because one stroke can change its class. */
export function findStrokes(maps: PageMaps, names: MapName[], imageSize: ImageSize): Stroke[] {
  const { width, height } = maps
  const data = new Float32Array(width * height)
  for (const map of names.map(name => maps[name])) {
    for (let index = 0; index < data.length; index++) data[index] += map[index] / 255
  }
  const isCertain = (pixels: Int32Array): boolean =>
    getQuantile(
      Float32Array.from(pixels, index => data[index]),
      0.9
    ) >= thresholds.certainProbability
  return findComponents({ data, width, height }, thresholds.minProbability)
    .filter(isCertain)
    .map(pixels => mapPixelsToImage(pixels, maps, imageSize))
}

/** Returns the centers of `pixels`, which index a grid of `gridSize` that covers the image. */
export function mapPixelsToImage(
  pixels: Int32Array,
  { width, height }: ImageSize,
  imageSize: ImageSize
): Stroke {
  return Array.from(pixels, index => ({
    x: (((index % width) + 0.5) * imageSize.width) / width,
    y: ((Math.floor(index / width) + 0.5) * imageSize.height) / height,
  }))
}

/** Returns, for each of `strokes`, the `lines` that it crosses within or just beyond their ends. */
export function findCrossedLines(
  strokes: readonly Stroke[],
  lines: readonly IndexedLine[]
): CrossedLine[][] {
  const searchAreas = lines.map(line => {
    const margin = thresholds.maxEndDistance * line.height
    const span = { start: -margin, end: getLineLength(line) + margin }
    return { line, span, bounds: getLineBounds(sliceLine(line, span)) }
  })
  return strokes.map(stroke => {
    const strokeBounds = getBoundingRectangle(stroke)
    return searchAreas.flatMap(({ line, span, bounds }) => {
      if (!hasIntersection(bounds, strokeBounds)) return []
      const points = stroke.map(point => mapImageToLine(line, point))
      const crossings = findCrossings(points, line.height).filter(
        offset => offset > span.start && offset < span.end
      )
      return crossings.length > 0 ? { line, points, crossings } : []
    })
  })
}

function findCrossings(points: LinePoint[], lineHeight: number): number[] {
  const spans = points
    .filter(({ depth }) => Math.abs(depth) < thresholds.maxCrossingDepth * lineHeight)
    .map(({ offset }) => ({ start: offset, end: offset }))
  return mergeSpans(spans, lineHeight / 2).map(({ start, end }) => (start + end) / 2)
}

function hasIntersection(first: ImageRectangle, second: ImageRectangle): boolean {
  return (
    first.left <= second.left + second.width &&
    second.left <= first.left + first.width &&
    first.top <= second.top + second.height &&
    second.top <= first.top + first.height
  )
}

import {
  getBoundingRectangle,
  type ImagePoint,
  type ImageRectangle,
  type ImageSize,
  type LinePoint,
  type LineSpan,
  mergeSpans,
} from "../../geometry/coordinates"
import {
  getLineFrame,
  getLineLength,
  mapImageToLine,
  sliceLine,
  type TextLine,
} from "../../geometry/textLine"
import { findComponents } from "../../image/components"
import { getQuantile, getSum } from "../../statistics"
import type { SegmentedPage } from "../page"
import { getProbability, type MapName } from "../segmentation/pageMaps"
import { MARK_THRESHOLDS } from "./thresholds"

const thresholds = MARK_THRESHOLDS.strokes

/** About one for each character of a full line. */
const LINE_SAMPLE_COUNT = 64
const PEAK_QUANTILE = 0.9

/** The pixels of a connected pen stroke, in image coordinates. */
export type Stroke = ImagePoint[]

export interface IndexedLine extends TextLine {
  /** Index into `Page.lines`. */
  lineIndex: number
}

export interface MarkedSpan extends LineSpan {
  line: IndexedLine
}

/** A line with a stroke that passes through it. */
export interface CrossedLine {
  line: IndexedLine
  /** The stroke, relative to `line`. */
  points: LinePoint[]
  /** The offsets at which the stroke crosses the centerline, sorted. */
  crossings: number[]
}

/** Returns the probabilities of the map `name` at `points`. */
export function sampleMap(
  { maps, image }: SegmentedPage,
  name: MapName,
  points: ImagePoint[]
): number[] {
  return points.map(({ x, y }) =>
    getProbability(maps, name, { x: x / image.width, y: y / image.height })
  )
}

/** Returns the probability that a tenth of `stroke` reaches in the map `name`. */
export function getPeakProbability(page: SegmentedPage, name: MapName, stroke: Stroke): number {
  return getQuantile(sampleMap(page, name, stroke), PEAK_QUANTILE)
}

/** Returns the probabilities of the map `name` at evenly spaced points of `line`. */
export function sampleMapAlongLine(page: SegmentedPage, name: MapName, line: TextLine): number[] {
  const spacing = getLineLength(line) / LINE_SAMPLE_COUNT
  const points = Array.from(
    { length: LINE_SAMPLE_COUNT },
    (_, index) => getLineFrame(line, (index + 0.5) * spacing).origin
  )
  return sampleMap(page, name, points)
}

/** The detector also finds handwriting, which no mark selects. */
export function selectPrintedLines(page: SegmentedPage): IndexedLine[] {
  return page.lines.flatMap((line, lineIndex) => {
    const getInk = (name: MapName): number => getSum(sampleMapAlongLine(page, name, line))
    return getInk("print") > getInk("handwriting") ? { ...line, lineIndex } : []
  })
}

/** Returns the strokes in the sum of the maps `names`, because one stroke can change its class. */
export function findStrokes({ maps, image }: SegmentedPage, names: MapName[]): Stroke[] {
  const { width, height } = maps
  const data = new Float32Array(width * height)
  for (const map of names.map(name => maps[name])) {
    for (let index = 0; index < data.length; index++) data[index] += map[index]
  }
  const getPeak = (pixels: Int32Array): number =>
    getQuantile(
      pixels.map(index => data[index]),
      PEAK_QUANTILE
    )
  const isInk = (index: number): boolean => data[index] > 255 * thresholds.minProbability
  const dilatedInk = new Uint8Array(data.length)
  const radius = thresholds.maxGapPx / 2
  for (let index = 0; index < data.length; index++) {
    if (!isInk(index)) continue
    for (let center = index - radius * width; center <= index + radius * width; center += width) {
      if (center >= radius) dilatedInk.fill(1, center - radius, center + radius + 1)
    }
  }
  return findComponents({ data: dilatedInk, width, height }, 0)
    .map(pixels => pixels.filter(isInk))
    .filter(pixels => getPeak(pixels) >= 255 * thresholds.minPeakProbability)
    .map(pixels => mapPixelsToImage(pixels, maps, image))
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
  const searchAreas = lines
    .filter(line => getLineLength(line) >= thresholds.minLineLength * line.height)
    .map(line => {
      const margin = thresholds.maxEndDistance * line.height
      const span = { start: -margin, end: getLineLength(line) + margin }
      return { line, span, bounds: getBoundingRectangle(sliceLine(line, span).centerline) }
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

import type { ImageSize, LineSpan } from "../../geometry/coordinates"
import {
  type FrameLine,
  getOverlap,
  getVerticalDistance,
  mapToReadingFrame,
} from "../../geometry/readingFrame"
import { getLineFrame, getLineLength, type LineFrame, type TextLine } from "../../geometry/textLine"
import type { GreyImage } from "../../image/rasterImage"
import { clampNumber, findRuns, getMean } from "../../statistics"
import { isPaintedPixel } from "./paintedBand"
import { SELECTION_THRESHOLDS } from "./thresholds"

const thresholds = SELECTION_THRESHOLDS.paintedSpans

export interface PaintedSpansInput {
  lines: TextLine[]
  /** A vertical column is underlined on its right, the side of the previous column. */
  isVertical: boolean
  mask: GreyImage
  /** The size of the image of `lines`. The mask is stretched over it. */
  imageSize: ImageSize
}

/** Distances to the neighboring lines, in line heights. */
interface LinePitches {
  above: number
  below: number
}

/** Returns, for each line, the spans that the painter meant to select. */
export function findPaintedSpans(input: PaintedSpansInput): LineSpan[][] {
  const frameLines = mapToReadingFrame(input.lines)
  return input.lines.map((line, lineIndex) => {
    if (!isNearPaint(input, line)) return []
    const { above, below } = getPitches(frameLines[lineIndex], frameLines)
    const pitches = input.isVertical ? { above: below, below: above } : { above, below }
    const stepSize = thresholds.offsetStep * line.height
    const scores = Array.from({ length: Math.ceil(getLineLength(line) / stepSize) }, (_, index) => {
      const strokes = findStrokes(input, line, (index + 0.5) * stepSize)
      return Math.max(0, ...strokes.map(stroke => scoreStroke(stroke, pitches)))
    })
    return selectRuns(scores).map(({ start, end }) => ({
      start: start * stepSize,
      end: end * stepSize,
    }))
  })
}

/** A coarse test that spares most lines of a page the full scan. */
function isNearPaint(input: PaintedSpansInput, line: TextLine): boolean {
  const length = getLineLength(line)
  for (let offset = 0; offset < length; offset += thresholds.coarseOffsetStep * line.height) {
    const frame = getLineFrame(line, offset)
    for (let depth = -1; depth <= 1; depth += 2 * thresholds.depthStep) {
      if (isPainted(input, frame, depth * line.height)) return true
    }
  }
  return false
}

function isPainted(
  { mask, imageSize }: PaintedSpansInput,
  { origin, direction }: LineFrame,
  depth: number
): boolean {
  const x = Math.floor(((origin.x - direction.y * depth) * mask.width) / imageSize.width)
  const y = Math.floor(((origin.y + direction.x * depth) * mask.height) / imageSize.height)
  return isPaintedPixel(mask, x, y)
}

/** Returns the index ranges of `scores` that are painted, bridging dips where a stroke wobbles. */
function selectRuns(scores: number[]): LineSpan[] {
  const isEndScore = (score: number): boolean => score >= thresholds.minEndScore
  return findRuns(scores.map(score => score >= thresholds.minPositionScore)).flatMap(run => {
    const runScores = scores.slice(run.start, run.end)
    if (!runScores.some(isEndScore)) return []
    const start = run.start + runScores.findIndex(isEndScore)
    const end = run.start + runScores.findLastIndex(isEndScore) + 1
    return getMean(scores.slice(start, end)) >= thresholds.minSpanScore ? { start, end } : []
  })
}

function getPitches(line: FrameLine, lines: FrameLine[]): LinePitches {
  const distances = lines
    .filter(other => getOverlap(line, other) > 2 * line.height)
    .map(other => getVerticalDistance(line, other) / line.height)
  const getNearest = (values: number[]): number =>
    Math.min(thresholds.maxPitch, ...values.filter(value => value > 2 * thresholds.glyphHalfHeight))
  return { above: getNearest(distances.map(value => -value)), below: getNearest(distances) }
}

/** Returns the painted ranges across `line` at `offset`, in line heights toward its underline. */
function findStrokes(input: PaintedSpansInput, line: TextLine, offset: number): LineSpan[] {
  const frame = getLineFrame(line, offset)
  const halfStepCount = Math.round((2 * thresholds.maxPitch) / thresholds.depthStep)
  const stepSize = thresholds.depthStep * line.height * (input.isVertical ? -1 : 1)
  const flags: boolean[] = []
  for (let stepIndex = -halfStepCount; stepIndex < halfStepCount; stepIndex++) {
    flags.push(isPainted(input, frame, (stepIndex + 0.5) * stepSize))
  }
  return findRuns(flags).map(({ start, end }) => ({
    start: (start - halfStepCount) * thresholds.depthStep,
    end: (end - halfStepCount) * thresholds.depthStep,
  }))
}

/** Returns 1 if the middle of `stroke` belongs to the line, else the covered part of its glyphs. */
function scoreStroke({ start, end }: LineSpan, { above, below }: LinePitches): number {
  const middle = (start + end) / 2
  const isCentered =
    middle > (thresholds.underlinePitchRatio - 1) * above &&
    middle <= thresholds.underlinePitchRatio * below
  if (isCentered && end > -thresholds.glyphHalfHeight) return 1
  const coveredHeight =
    Math.min(end, thresholds.glyphHalfHeight) - Math.max(start, -thresholds.glyphHalfHeight)
  return clampNumber(coveredHeight / (2 * thresholds.glyphHalfHeight), 0, 1)
}

import { getMedian } from "@margent/shared"

import type { NormalizedRect, Point, Size } from "@/lib/zoom/zoomTransform"

/** In line heights. Chinese punctuation leaves up to three between two words of a line. */
const MAX_WORD_GAP = 4
/** In line heights. How far a curved line rises or falls from one word to the next. */
const MAX_WORD_DRIFT = 0.7
/** In line heights. A finger lands low, and an underline lies below its words. */
const DOWNWARD_BIAS = 0.2
/** A touch beside a short or indented line is meant for it, and not for the longer line above. */
const OFFSET_GAP_WEIGHT = 0.3
/** Near 45 degrees a bounding box no longer determines the size of the word in it. */
const MAX_SLANT_RADIANS = Math.PI / 6

/** In image pixels, rotated so that `offset` grows in reading direction and `depth` with each line. */
export interface TextPoint {
  offset: number
  depth: number
}

export interface LayoutWord extends TextPoint {
  index: number
  start: number
  end: number
  height: number
}

export interface LayoutLine {
  words: LayoutWord[]
  start: number
  end: number
  minDepth: number
  maxDepth: number
  height: number
}

/** The lines of some words. It is the same for upright, slanted, sideways and vertical text. */
export interface WordLayout {
  imageSize: Size
  /** The reading direction in the image, as a unit vector. */
  direction: Point
  lines: LayoutLine[]
  lineHeight: number
}

export function getBoxCenter({ x, y, w, h }: NormalizedRect): Point {
  return { x: x + w / 2, y: y + h / 2 }
}

export function getUnitVector({ x, y }: Point): Point {
  const length = Math.hypot(x, y)
  return length > 0 ? { x: x / length, y: y / length } : { x: 1, y: 0 }
}

function sumVectors(vectors: Point[]): Point {
  return vectors.reduce((sum, { x, y }) => ({ x: sum.x + x, y: sum.y + y }), { x: 0, y: 0 })
}

/** Most steps from one word to the next run along a line. The others return to a line's start. */
export function getReadingDirection(
  boxes: readonly NormalizedRect[],
  { width, height }: Size
): Point {
  const centers = boxes.map(getBoxCenter)
  const steps = boxes.slice(1).flatMap((box, index) => {
    const x = (centers[index + 1].x - centers[index].x) * width
    const y = (centers[index + 1].y - centers[index].y) * height
    const maxLength = Math.max((box.w + boxes[index].w) * width, (box.h + boxes[index].h) * height)
    return Math.hypot(x, y) <= maxLength ? [{ x, y }] : []
  })
  const estimate = getUnitVector(sumVectors(steps.map(getUnitVector)))
  const lineSteps = steps.filter(
    ({ x, y }) => x * estimate.x + y * estimate.y > Math.hypot(x, y) * Math.SQRT1_2
  )
  return getUnitVector(sumVectors(lineSteps))
}

/** `point` is normalized. */
export function mapImageToText(
  point: Point,
  { direction, imageSize }: Pick<WordLayout, "direction" | "imageSize">
): TextPoint {
  const x = point.x * imageSize.width
  const y = point.y * imageSize.height
  return { offset: x * direction.x + y * direction.y, depth: y * direction.x - x * direction.y }
}

/** Returns image pixels. */
export function mapTextToPixels({ offset, depth }: TextPoint, { direction }: WordLayout): Point {
  return {
    x: offset * direction.x - depth * direction.y,
    y: offset * direction.y + depth * direction.x,
  }
}

/** Returns the size of the rectangle along `direction` whose bounding box is `box`. */
function getWordSize(box: NormalizedRect, direction: Point, imageSize: Size): Size {
  const isVertical = Math.abs(direction.y) > Math.abs(direction.x)
  const length = isVertical ? box.h * imageSize.height : box.w * imageSize.width
  const thickness = isVertical ? box.w * imageSize.width : box.h * imageSize.height
  const slant = Math.min(
    Math.asin(Math.abs(isVertical ? direction.x : direction.y)),
    MAX_SLANT_RADIANS
  )
  const cosine = Math.cos(slant)
  const sine = Math.sin(slant)
  const determinant = cosine ** 2 - sine ** 2
  return {
    width: Math.max(1, (length * cosine - thickness * sine) / determinant),
    height: Math.max(thickness / 4, (thickness * cosine - length * sine) / determinant, 1),
  }
}

function continuesLine(previous: LayoutWord, word: LayoutWord): boolean {
  const height = (previous.height + word.height) / 2
  return (
    word.offset > previous.offset &&
    word.start - previous.end <= MAX_WORD_GAP * height &&
    Math.abs(word.depth - previous.depth) <= MAX_WORD_DRIFT * height
  )
}

function createLine(words: LayoutWord[]): LayoutLine {
  const depths = words.map(word => word.depth)
  return {
    words,
    start: words[0].start,
    end: words[words.length - 1].end,
    minDepth: Math.min(...depths),
    maxDepth: Math.max(...depths),
    height: getMedian(words.map(word => word.height)),
  }
}

/** `boxes` are those of one or more words, in reading order. */
export function createWordLayout(boxes: readonly NormalizedRect[], imageSize: Size): WordLayout {
  const direction = getReadingDirection(boxes, imageSize)
  const rows: LayoutWord[][] = []
  boxes.forEach((box, index) => {
    const { offset, depth } = mapImageToText(getBoxCenter(box), { direction, imageSize })
    const { width, height } = getWordSize(box, direction, imageSize)
    const word = {
      index,
      offset,
      depth,
      start: offset - width / 2,
      end: offset + width / 2,
      height,
    }
    const row = rows.at(-1)
    if (row && continuesLine(row[row.length - 1], word)) row.push(word)
    else rows.push([word])
  })
  const lines = rows.map(createLine)
  return { imageSize, direction, lines, lineHeight: getMedian(lines.map(line => line.height)) }
}

/** Returns how far `offset` lies before the start or after the end of a word or line. */
export function getOffsetGap({ start, end }: LayoutWord | LayoutLine, offset: number): number {
  return Math.max(start - offset, 0, offset - end)
}

export function findNearestWord({ words }: LayoutLine, offset: number): LayoutWord {
  let index = 0
  while (index < words.length - 1 && offset > (words[index].end + words[index + 1].start) / 2)
    index++
  return words[index]
}

/** Returns the lines whose centerline comes within `distance` of `depth`. */
export function findLinesNearDepth(
  { lines }: WordLayout,
  depth: number,
  distance: number
): LayoutLine[] {
  return lines.filter(
    line => line.minDepth - distance <= depth && depth <= line.maxDepth + distance
  )
}

/** Returns how far `point` lies above or below where a reader who aims at `line` touches. */
export function getDepthGap(line: LayoutLine, { offset, depth }: TextPoint): number {
  return Math.abs(depth - findNearestWord(line, offset).depth - DOWNWARD_BIAS * line.height)
}

export function getTouchDistance(line: LayoutLine, point: TextPoint): number {
  return getDepthGap(line, point) + OFFSET_GAP_WEIGHT * getOffsetGap(line, point.offset)
}

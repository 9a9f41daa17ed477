/** A position in pixels of an image. (0, 0) is the top left corner of the top left pixel. */
export interface ImagePoint {
  x: number
  y: number
}

export interface ImageSize {
  width: number
  height: number
}

/** An axis-aligned rectangle in pixels of an image. */
export interface ImageRectangle extends ImageSize {
  left: number
  top: number
}

/** A position relative to a text line, in image pixels. */
export interface LinePoint {
  /** Distance along the centerline from its first point. */
  offset: number
  /** Distance from the centerline: positive below a horizontal line, left of a vertical one. */
  depth: number
}

/** A part of a text line, as two `LinePoint` offsets. */
export interface LineSpan {
  start: number
  end: number
}

/** A rectangle as fractions of an image's width and height. */
export interface NormalizedRectangle {
  x: number
  y: number
  w: number
  h: number
}

export function getSpanCenter({ start, end }: LineSpan): number {
  return (start + end) / 2
}

export function getSpanLength({ start, end }: LineSpan): number {
  return end - start
}

/** The result has a negative length if the spans do not overlap. */
export function intersectSpans(first: LineSpan, second: LineSpan): LineSpan {
  return { start: Math.max(first.start, second.start), end: Math.min(first.end, second.end) }
}

export function isCenteredIn(item: LineSpan, { start, end }: LineSpan): boolean {
  const center = getSpanCenter(item)
  return center >= start && center <= end
}

/** Returns the `items` whose centers lie in none of `spans`. */
export function removeSpans<Item extends LineSpan>(
  items: readonly Item[],
  spans: readonly LineSpan[]
): Item[] {
  return items.filter(item => !spans.some(span => isCenteredIn(item, span)))
}

/** Returns `spans` sorted, with those joined that overlap or lie at most `maxGap` apart. */
export function mergeSpans(spans: readonly LineSpan[], maxGap = 0): LineSpan[] {
  const mergedSpans: LineSpan[] = []
  for (const { start, end } of spans.toSorted((first, second) => first.start - second.start)) {
    const previous = mergedSpans.at(-1)
    if (previous && start - previous.end <= maxGap) previous.end = Math.max(previous.end, end)
    else mergedSpans.push({ start, end })
  }
  return mergedSpans
}

export function getDistance(first: ImagePoint, second: ImagePoint): number {
  return Math.sqrt((second.x - first.x) ** 2 + (second.y - first.y) ** 2)
}

export function getBoundingRectangle(points: readonly ImagePoint[]): ImageRectangle {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity]
  for (const { x, y } of points) {
    left = Math.min(left, x)
    top = Math.min(top, y)
    right = Math.max(right, x)
    bottom = Math.max(bottom, y)
  }
  return { left, top, width: right - left, height: bottom - top }
}

/** Returns where `rectangle` lies after its image is turned counterclockwise. */
export function rotateCounterclockwise(
  { x, y, w, h }: NormalizedRectangle,
  quarterTurnCount: number
): NormalizedRectangle {
  if (quarterTurnCount === 0) return { x, y, w, h }
  const rotatedRectangle = { x: y, y: Math.max(0, 1 - x - w), w: h, h: w }
  return rotateCounterclockwise(rotatedRectangle, quarterTurnCount - 1)
}

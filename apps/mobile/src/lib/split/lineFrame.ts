import type { NormalizedRect, Point, Size } from "@/lib/zoom/zoomTransform"

/** In pixels along an axis. */
export interface Interval {
  start: number
  end: number
}

/** A box in the coordinates of the print: along its lines, and from one line to the next. */
export interface FrameBox {
  along: Interval
  across: Interval
}

const AXIS_DIRECTIONS: Point[] = [
  { x: 1, y: 0 },
  { x: 0, y: 1 },
  { x: -1, y: 0 },
  { x: 0, y: -1 },
]
/** The cosine of the steepest slant, about 25°, at which two words count as one line. */
const MIN_ALIGNMENT = 0.9

function getDotProduct(first: Point, second: Point): number {
  return first.x * second.x + first.y * second.y
}

function getCenter({ x, y, w, h }: NormalizedRect, { width, height }: Size): Point {
  return { x: (x + w / 2) * width, y: (y + h / 2) * height }
}

/**
 * Returns the unit vector in which the lines are read, from the steps between consecutive words.
 * That covers vertical Chinese, sideways photos and slant alike.
 */
export function getReadingDirection(passages: NormalizedRect[][], size: Size): Point {
  const steps = passages.flatMap(words => {
    const centers = words.map(word => getCenter(word, size))
    return centers
      .slice(1)
      .map(({ x, y }, index) => ({ x: x - centers[index].x, y: y - centers[index].y }))
  })
  const lineSteps = AXIS_DIRECTIONS.map(axis =>
    steps.filter(step => getDotProduct(step, axis) > MIN_ALIGNMENT * Math.hypot(step.x, step.y))
  ).reduce((most, other) => (other.length > most.length ? other : most))
  if (lineSteps.length === 0) return AXIS_DIRECTIONS[0]

  const { x, y } = lineSteps.reduce((sum, step) => ({ x: sum.x + step.x, y: sum.y + step.y }))
  const length = Math.hypot(x, y)
  return { x: x / length, y: y / length }
}

function projectBox(box: NormalizedRect, axis: Point, size: Size): Interval {
  const center = getDotProduct(getCenter(box, size), axis)
  const extent = Math.abs(axis.x) > Math.abs(axis.y) ? box.w * size.width : box.h * size.height
  return { start: center - extent / 2, end: center + extent / 2 }
}

/** In horizontal and in vertical print, the next line is a clockwise quarter turn from `direction`. */
export function toFrameBox(box: NormalizedRect, direction: Point, size: Size): FrameBox {
  return {
    along: projectBox(box, direction, size),
    across: projectBox(box, { x: -direction.y, y: direction.x }, size),
  }
}

export function getPhotoFrameBox(direction: Point, size: Size): FrameBox {
  return toFrameBox({ x: 0, y: 0, w: 1, h: 1 }, direction, size)
}

export function getLength({ start, end }: Interval): number {
  return end - start
}

export function getMidpoint({ start, end }: Interval): number {
  return (start + end) / 2
}

/** Returns 0 for intervals that overlap. */
export function getGap(first: Interval, second: Interval): number {
  return Math.max(0, first.start - second.end, second.start - first.end)
}

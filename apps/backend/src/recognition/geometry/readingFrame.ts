import { clampNumber } from "../statistics"
import type { ImagePoint } from "./coordinates"
import { getLineAngle, getLineLength, type TextLine } from "./textLine"

/**
 * A line in the reading frame: the image rotated so that text runs along x and later lines lie
 * at greater y. Slanted pages and vertical columns then look like a straight horizontal page.
 */
export interface FrameLine {
  /** The centerline, sorted by x. */
  points: ImagePoint[]
  left: number
  right: number
  height: number
}

/** Returns the mean direction of `lines` in radians. Long lines dominate. */
export function getTextAngle(lines: readonly TextLine[]): number {
  let xSum = 0
  let ySum = 0
  for (const line of lines) {
    const weight = getLineLength(line) ** 2
    xSum += weight * Math.cos(getLineAngle(line))
    ySum += weight * Math.sin(getLineAngle(line))
  }
  return Math.atan2(ySum, xSum)
}

export function mapToReadingFrame(lines: readonly TextLine[]): FrameLine[] {
  const angle = getTextAngle(lines)
  return lines.map(line => createFrameLine(mapPointsToFrame(line.centerline, angle), line.height))
}

export function mapPointsToFrame(points: readonly ImagePoint[], textAngle: number): ImagePoint[] {
  const [cosine, sine] = [Math.cos(textAngle), Math.sin(textAngle)]
  return points.map(({ x, y }) => ({ x: x * cosine + y * sine, y: y * cosine - x * sine }))
}

export function createFrameLine(unsortedPoints: ImagePoint[], height: number): FrameLine {
  const points = unsortedPoints.toSorted((first, second) => first.x - second.x)
  return { points, left: points[0].x, right: points[points.length - 1].x, height }
}

export function getWidth({ left, right }: Pick<FrameLine, "left" | "right">): number {
  return right - left
}

/** Returns the length of the x range that both share, or the gap between them as a negative. */
export function getOverlap(
  first: Pick<FrameLine, "left" | "right">,
  second: Pick<FrameLine, "left" | "right">
): number {
  return Math.min(first.right, second.right) - Math.max(first.left, second.left)
}

/** Returns how far `second` lies below `first`, in the middle of their overlap or gap. */
export function getVerticalDistance(first: FrameLine, second: FrameLine): number {
  const x = (Math.min(first.right, second.right) + Math.max(first.left, second.left)) / 2
  return interpolateY(second, x) - interpolateY(first, x)
}

/** Returns the y of the centerline at `x`, or of its nearer end. */
export function interpolateY({ points }: FrameLine, x: number): number {
  let index = 1
  while (index < points.length - 1 && points[index].x < x) index++
  const from = points[index - 1]
  const to = points[index]
  const fraction = to.x === from.x ? 0.5 : clampNumber((x - from.x) / (to.x - from.x), 0, 1)
  return from.y + (to.y - from.y) * fraction
}

import {
  getBoundingRectangle,
  getDistance,
  type ImagePoint,
  type ImageRectangle,
  type LinePoint,
  type LineSpan,
} from "./coordinates"

/** A band of text that may be slanted, curved or vertical. */
export interface TextLine {
  /** At least two distinct points, in reading direction. */
  centerline: ImagePoint[]
  /** Thickness of the band in image pixels: the glyphs and a small margin. */
  height: number
}

/** A point of a centerline with the unit vector of the reading direction there. */
export interface LineFrame {
  origin: ImagePoint
  direction: ImagePoint
}

export function getLineLength({ centerline }: TextLine): number {
  let length = 0
  for (let index = 1; index < centerline.length; index++) {
    length += getDistance(centerline[index - 1], centerline[index])
  }
  return length
}

/** An `offset` beyond either end continues the centerline in a straight line. */
export function getLineFrame({ centerline }: TextLine, offset: number): LineFrame {
  let index = 1
  let remainingOffset = offset
  let segmentLength = getDistance(centerline[0], centerline[1])
  while (remainingOffset > segmentLength && index < centerline.length - 1) {
    remainingOffset -= segmentLength
    index++
    segmentLength = getDistance(centerline[index - 1], centerline[index])
  }
  const from = centerline[index - 1]
  const to = centerline[index]
  const direction = { x: (to.x - from.x) / segmentLength, y: (to.y - from.y) / segmentLength }
  const origin = {
    x: from.x + direction.x * remainingOffset,
    y: from.y + direction.y * remainingOffset,
  }
  return { origin, direction }
}

export function mapLineToImage(line: TextLine, { offset, depth }: LinePoint): ImagePoint {
  const { origin, direction } = getLineFrame(line, offset)
  return { x: origin.x - direction.y * depth, y: origin.y + direction.x * depth }
}

/** The inverse of `mapLineToImage`, through the centerline segment nearest to `point`. */
export function mapImageToLine({ centerline }: TextLine, point: ImagePoint): LinePoint {
  let nearestPoint: LinePoint = { offset: 0, depth: 0 }
  let nearestSquaredDistance = Infinity
  let segmentOffset = 0
  for (let index = 1; index < centerline.length; index++) {
    const from = centerline[index - 1]
    const to = centerline[index]
    const length = getDistance(from, to)
    const directionX = (to.x - from.x) / length
    const directionY = (to.y - from.y) / length
    const offset = (point.x - from.x) * directionX + (point.y - from.y) * directionY
    const depth = (point.y - from.y) * directionX - (point.x - from.x) * directionY
    const squaredDistance = depth ** 2 + Math.max(0, -offset, offset - length) ** 2
    if (squaredDistance < nearestSquaredDistance) {
      nearestSquaredDistance = squaredDistance
      nearestPoint = { offset: segmentOffset + offset, depth }
    }
    segmentOffset += length
  }
  return nearestPoint
}

export function getLineCenter(line: TextLine): ImagePoint {
  return getLineFrame(line, getLineLength(line) / 2).origin
}

/** Returns the angle from the first to the last point in radians, clockwise from rightward. */
export function getLineAngle({ centerline }: TextLine): number {
  const first = centerline[0]
  const last = centerline[centerline.length - 1]
  return Math.atan2(last.y - first.y, last.x - first.x)
}

export function isVerticalAngle(angle: number): boolean {
  return Math.abs(Math.tan(angle)) > 1
}

export function isVerticalLine(line: TextLine): boolean {
  return isVerticalAngle(getLineAngle(line))
}

export function getLineBounds(line: TextLine): ImageRectangle {
  const outline = line.centerline.flatMap(point => {
    const { offset } = mapImageToLine(line, point)
    return [-0.5, 0.5].map(side => mapLineToImage(line, { offset, depth: side * line.height }))
  })
  return getBoundingRectangle(outline)
}

/** A span that reaches beyond the ends of `line` extends it. */
export function sliceLine(line: TextLine, { start, end }: LineSpan): TextLine {
  const innerPoints = line.centerline.filter(point => {
    const { offset } = mapImageToLine(line, point)
    return offset > start + 1 && offset < end - 1
  })
  return {
    centerline: [getLineFrame(line, start).origin, ...innerPoints, getLineFrame(line, end).origin],
    height: line.height,
  }
}

/** Returns the same band read from its other end, which turns its strip by 180 degrees. */
export function reverseLine({ centerline, height }: TextLine): TextLine {
  return { centerline: centerline.toReversed(), height }
}

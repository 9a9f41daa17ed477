import { getBoxCenter, mapImageToText } from "@/lib/mask/wordLayout"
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

function projectBox(box: NormalizedRect, axis: Point, size: Size): Interval {
  const center = mapImageToText(getBoxCenter(box), { direction: axis, imageSize: size }).offset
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

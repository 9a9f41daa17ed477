import type { ImageRectangle, ImageSize, NormalizedRectangle } from "../../geometry/coordinates"
import { getTextAngle } from "../../geometry/readingFrame"
import { getLineCenter, isVerticalAngle, type TextLine } from "../../geometry/textLine"
import { getMedian } from "../../statistics"
import { DETECTION_THRESHOLDS } from "./thresholds"

const thresholds = DETECTION_THRESHOLDS.band

/** A part of an image that has its full width or its full height. Detection can be limited to it. */
export type Band = NormalizedRectangle

export const WHOLE_IMAGE: Band = { x: 0, y: 0, w: 1, h: 1 }

export function isWholeImage({ w, h }: Band): boolean {
  return w === 1 && h === 1
}

function getMarginPx({ width, height }: ImageSize): number {
  return thresholds.marginRatio * Math.max(width, height)
}

/** Returns the band that holds `bounds` and the lines next to it. */
export function createBand(bounds: ImageRectangle, isVertical: boolean, size: ImageSize): Band {
  const [position, extent, imageExtent] = isVertical
    ? [bounds.left, bounds.width, size.width]
    : [bounds.top, bounds.height, size.height]
  const start = Math.max(0, (position - getMarginPx(size)) / imageExtent)
  const end = Math.min(1, (position + extent + getMarginPx(size)) / imageExtent)
  if (end - start > thresholds.maxAreaRatio) return WHOLE_IMAGE
  return isVertical
    ? { ...WHOLE_IMAGE, x: start, w: end - start }
    : { ...WHOLE_IMAGE, y: start, h: end - start }
}

/** Returns `band` in whole pixels, with at least one of them. */
export function getBandRegion({ x, y, w, h }: Band, { width, height }: ImageSize): ImageRectangle {
  const [left, top] = [Math.floor(x * width), Math.floor(y * height)]
  return {
    left,
    top,
    width: Math.min(width - left, Math.ceil(w * width)),
    height: Math.min(height - top, Math.ceil(h * height)),
  }
}

/** Whether the `lines` detected in `band` run along it and are small enough for its margin. */
export function holdsWholeLines(band: Band, lines: readonly TextLine[], size: ImageSize): boolean {
  if (isWholeImage(band)) return true
  const isBandVertical = band.w < 1
  const isTextVertical = isVerticalAngle(getTextAngle(lines))
  return (
    lines.length > 0 &&
    isTextVertical === isBandVertical &&
    thresholds.minMargin * getMedian(lines.map(line => line.height)) <= getMarginPx(size)
  )
}

/** Returns `lines` without those that an edge of `band` cuts lengthwise. */
export function removeCutLines<Line extends TextLine>(
  band: Band,
  lines: readonly Line[],
  size: ImageSize
): Line[] {
  const minDistance = getMedian(lines.map(line => line.height)) / 2
  const isNearEdge = (position: number, edges: number[], imageExtent: number): boolean =>
    edges
      .map(edge => Math.round(edge * imageExtent))
      .some(edge => edge > 0 && edge < imageExtent && Math.abs(position - edge) < minDistance)
  return lines.filter(line => {
    const { x, y } = getLineCenter(line)
    return (
      !isNearEdge(x, [band.x, band.x + band.w], size.width) &&
      !isNearEdge(y, [band.y, band.y + band.h], size.height)
    )
  })
}

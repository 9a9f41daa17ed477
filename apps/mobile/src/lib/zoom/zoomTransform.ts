export interface Point {
  x: number
  y: number
}

export interface Size {
  width: number
  height: number
}

/** In fractions of an image's width and height. */
export interface NormalizedRect {
  x: number
  y: number
  w: number
  h: number
}

/** In points. At scale 1 the content is centered in the viewport. */
export interface ZoomLayout {
  viewportSize: Size
  contentSize: Size
  /** Defaults to `MAX_SCALE`. */
  maxScale?: number
}

/** Scales the content around its center, then moves it by `x` and `y` points. */
export type ZoomTransform = { scale: number; x: number; y: number }

export const IDENTITY_TRANSFORM: ZoomTransform = { scale: 1, x: 0, y: 0 }
/** On a phone, this shows one pixel of a stored photo at about one point. */
export const MAX_SCALE = 5

/** Returns the largest size within `bounds` that has the aspect ratio of `size`, in whole points. */
export function fitSize(size: Size, bounds: Size): Size {
  const scale = Math.min(bounds.width / size.width, bounds.height / size.height)
  return {
    width: Math.max(1, Math.round(size.width * scale)),
    height: Math.max(1, Math.round(size.height * scale)),
  }
}

function clampScale(scale: number, layout: ZoomLayout): number {
  "worklet"
  return Math.min(Math.max(scale, 1), layout.maxScale ?? MAX_SCALE)
}

function clampOffset(offset: number, contentLength: number, viewportLength: number): number {
  "worklet"
  const maxOffset = (contentLength - viewportLength) / 2
  return maxOffset > 0 ? Math.min(Math.max(offset, -maxOffset), maxOffset) : 0
}

/** On each axis, the result either covers the viewport or is centered in it. */
export function clampTransform(transform: ZoomTransform, layout: ZoomLayout): ZoomTransform {
  "worklet"
  const { viewportSize, contentSize } = layout
  const scale = clampScale(transform.scale, layout)
  return {
    scale,
    x: clampOffset(transform.x, contentSize.width * scale, viewportSize.width),
    y: clampOffset(transform.y, contentSize.height * scale, viewportSize.height),
  }
}

/** Multiplies the scale by `scaleChange` and keeps the content under the viewport's `focalPoint`. */
export function zoomAround(
  transform: ZoomTransform,
  focalPoint: Point,
  scaleChange: number,
  layout: ZoomLayout
): ZoomTransform {
  "worklet"
  const scale = clampScale(transform.scale * scaleChange, layout)
  const appliedChange = scale / transform.scale
  const focalX = focalPoint.x - layout.viewportSize.width / 2
  const focalY = focalPoint.y - layout.viewportSize.height / 2
  const x = focalX - (focalX - transform.x) * appliedChange
  const y = focalY - (focalY - transform.y) * appliedChange
  return clampTransform({ scale, x, y }, layout)
}

/** Returns the transform that shows all of `rect` as large as possible. */
export function getTransformForRect(rect: NormalizedRect, layout: ZoomLayout): ZoomTransform {
  "worklet"
  const { viewportSize, contentSize } = layout
  const widthScale = viewportSize.width / (rect.w * contentSize.width)
  const heightScale = viewportSize.height / (rect.h * contentSize.height)
  const scale = clampScale(Math.min(widthScale, heightScale), layout)
  const x = (0.5 - rect.x - rect.w / 2) * contentSize.width * scale
  const y = (0.5 - rect.y - rect.h / 2) * contentSize.height * scale
  return clampTransform({ scale, x, y }, layout)
}

/** Returns fractions of the content's width and height, outside 0 to 1 beside the content. */
export function mapViewportToContent(
  viewportPoint: Point,
  transform: ZoomTransform,
  layout: ZoomLayout
): Point {
  "worklet"
  const { viewportSize, contentSize } = layout
  const offsetX = viewportPoint.x - viewportSize.width / 2 - transform.x
  const offsetY = viewportPoint.y - viewportSize.height / 2 - transform.y
  return {
    x: 0.5 + offsetX / (contentSize.width * transform.scale),
    y: 0.5 + offsetY / (contentSize.height * transform.scale),
  }
}

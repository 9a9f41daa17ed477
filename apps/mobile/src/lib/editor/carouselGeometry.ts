import {
  fitSize,
  getTransformForRect,
  MAX_SCALE,
  type NormalizedRect,
  type Size,
  type ZoomLayout,
  type ZoomTransform,
} from "@/lib/zoom/zoomTransform"

/** Around the excerpt area, as a fraction of the photo: about one line of print. */
const EXCERPT_MARGIN = 0.025
/** A fraction of the photo's width. A short excerpt is shown with the words around it. */
const MIN_VISIBLE_WIDTH = 0.6
/** A released swipe counts as if it continued at its velocity for this long. */
const SWIPE_PROJECTION_SECONDS = 0.2
/** The fraction of the viewport's width that a swipe must cover to change the image. */
const SWIPE_THRESHOLD = 0.3

/** The zoom limit follows the viewport's width, so a low viewport magnifies print as far. */
export function getPhotoLayout(imageSize: Size, viewportSize: Size): ZoomLayout {
  const contentSize = fitSize(imageSize, viewportSize)
  const maxScale = (MAX_SCALE * viewportSize.width) / contentSize.width
  return { viewportSize, contentSize, maxScale }
}

/** Fits the excerpt area's width. If the area is then too high, its first lines are visible. */
export function getExcerptTransform(bounds: NormalizedRect, layout: ZoomLayout): ZoomTransform {
  const { viewportSize, contentSize } = layout
  const w = Math.min(Math.max(bounds.w + 2 * EXCERPT_MARGIN, MIN_VISIBLE_WIDTH), 1)
  const scale = viewportSize.width / (w * contentSize.width)
  const visibleHeight = viewportSize.height / (scale * contentSize.height)
  const h = Math.min(bounds.h + 2 * EXCERPT_MARGIN, visibleHeight)
  const x = bounds.x + (bounds.w - w) / 2
  return getTransformForRect({ x, y: bounds.y - EXCERPT_MARGIN, w, h }, layout)
}

/** Returns 1 for the next image, -1 for the previous one, or 0. `offset` is negative leftward. */
export function getSwipeStep(offset: number, velocity: number, viewportWidth: number): number {
  "worklet"
  const projectedOffset = offset + velocity * SWIPE_PROJECTION_SECONDS
  const threshold = viewportWidth * SWIPE_THRESHOLD
  if (offset < 0 && projectedOffset < -threshold) return 1
  if (offset > 0 && projectedOffset > threshold) return -1
  return 0
}

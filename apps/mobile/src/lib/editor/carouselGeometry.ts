import {
  fitSize,
  getTransformForRect,
  IDENTITY_TRANSFORM,
  MAX_SCALE,
  type NormalizedRect,
  type Size,
  type ZoomLayout,
  type ZoomTransform,
} from "@/lib/zoom/zoomTransform"

import type { PhotoFocus, WordFocus } from "./photoFocus"

/** Around an area, as a fraction of the photo: about one line of print. */
const AREA_MARGIN = 0.025
/** A fraction of the photo's width. A short excerpt is shown with the words around it. */
const MIN_VISIBLE_WIDTH = 0.6
/** The fraction of the viewport that a word can fill, on each axis. */
const MAX_WORD_EXTENT = 0.8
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

function addMargin(bounds: NormalizedRect): NormalizedRect {
  const w = Math.min(Math.max(bounds.w + 2 * AREA_MARGIN, MIN_VISIBLE_WIDTH), 1)
  const x = bounds.x + (bounds.w - w) / 2
  return { x, y: bounds.y - AREA_MARGIN, w, h: bounds.h + 2 * AREA_MARGIN }
}

/** Returns the fraction of the photo's height that is in view together with `visibleWidth`. */
function getVisibleHeight(visibleWidth: number, layout: ZoomLayout): number {
  const { viewportSize, contentSize } = layout
  const scale = viewportSize.width / (visibleWidth * contentSize.width)
  return viewportSize.height / (scale * contentSize.height)
}

function getWordRect({ bounds, photoWidthPt }: WordFocus, layout: ZoomLayout): NormalizedRect {
  const visibleWidth = Math.min(layout.viewportSize.width / photoWidthPt, 1)
  const w = Math.max(visibleWidth, bounds.w / MAX_WORD_EXTENT)
  const h = bounds.h / MAX_WORD_EXTENT
  return { x: bounds.x + (bounds.w - w) / 2, y: bounds.y + (bounds.h - h) / 2, w, h }
}

export function getFocusTransform(focus: PhotoFocus | null, layout: ZoomLayout): ZoomTransform {
  if (!focus) return IDENTITY_TRANSFORM
  if (focus.kind === "word") return getTransformForRect(getWordRect(focus, layout), layout)
  const rect = addMargin(focus.bounds)
  const h = focus.kind === "top" ? Math.min(rect.h, getVisibleHeight(rect.w, layout)) : rect.h
  return getTransformForRect({ ...rect, h }, layout)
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

import type { Size } from "@/lib/zoom/zoomTransform"

/** In points from the top of a scroll view's content. */
export interface VerticalRange {
  top: number
  height: number
}

/** From this width on, the photo and the blocks each get a column as wide as a phone. */
const MIN_WIDE_WIDTH_PT = 700
/** A small phone in landscape has no height for a photo above the blocks. */
const MIN_WIDE_ASPECT_RATIO = 1.5
/** The status bar and the header. */
const TOP_BARS_HEIGHT_PT = 100
/** The photo's part of the height between the header and the keyboard. */
const PHOTO_HEIGHT_RATIO = 0.32
/** Between a focused field and the edges of the scroll view. */
export const FIELD_MARGIN_PT = 8

export function isWideLayout(windowSize: Size): boolean {
  return (
    windowSize.width >= MIN_WIDE_WIDTH_PT ||
    windowSize.width / windowSize.height >= MIN_WIDE_ASPECT_RATIO
  )
}

/** The height of the photo above the blocks. */
export function getPhotoHeight(windowHeight: number, keyboardHeight: number): number {
  return Math.round((windowHeight - TOP_BARS_HEIGHT_PT - keyboardHeight) * PHOTO_HEIGHT_RATIO)
}

/** Returns the nearest scroll offset that shows `field`, or its top if it is too high. */
export function getOffsetToReveal(field: VerticalRange, viewport: VerticalRange): number {
  const topAlignedOffset = field.top - FIELD_MARGIN_PT
  const bottomAlignedOffset = field.top + field.height + FIELD_MARGIN_PT - viewport.height
  return Math.max(0, Math.min(topAlignedOffset, Math.max(viewport.top, bottomAlignedOffset)))
}

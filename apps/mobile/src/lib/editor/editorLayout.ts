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

/** Returns the nearest scroll offset that shows `section`, or its top if it is too high. */
export function getOffsetToReveal(section: VerticalRange, viewport: VerticalRange): number {
  const bottomAlignedOffset = section.top + section.height - viewport.height
  return Math.min(section.top, Math.max(viewport.top, bottomAlignedOffset))
}

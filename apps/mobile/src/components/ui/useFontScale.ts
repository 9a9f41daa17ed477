import { useWindowDimensions } from "react-native"

import { MAX_FONT_SCALE } from "./Text"

/** From this scale on, a layout uses fewer columns. */
export const LARGE_FONT_SCALE = 1.5

/** Returns the factor by which the system's text size scales a `Text`. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE)
}

export function useHasLargeText(): boolean {
  return useFontScale() >= LARGE_FONT_SCALE
}

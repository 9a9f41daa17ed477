import { type FrameLine, getWidth } from "./readingFrame"

/**
 * Returns the lines of the running text: those that fill at least `minWidthRatio` of
 * `columnWidth`, which defaults to the width of the widest of `lines`.
 */
export function selectBodyLines(
  lines: readonly FrameLine[],
  minWidthRatio: number,
  columnWidth: number = Math.max(...lines.map(getWidth))
): FrameLine[] {
  return lines.filter(line => getWidth(line) >= minWidthRatio * columnWidth)
}

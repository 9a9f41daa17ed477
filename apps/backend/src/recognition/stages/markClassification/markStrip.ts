import { getLineFrame, getLineLength, type TextLine } from "../../geometry/textLine"
import type { RgbImage } from "../../image/rasterImage"

export const MARK_STRIP_ROW_COUNT = 32

// All in line heights. Rows are finer than columns, because marks are thin and run along the line.
const COLUMN_SIZE = 0.1
const ROW_SIZE = 0.0625
/** The rows start above the glyphs and reach the next line. */
const FIRST_ROW_DEPTH = -0.65
/** Added at both ends, to see unmarked paper and whether a stroke runs on past the text. */
const END_MARGIN = 2

/** The sign of the depth at which a line's underline lies. */
export type UnderlineSide = 1 | -1

/** Returns the offset along `line` of a column position in its mark strip. */
export function mapColumnToOffset(line: TextLine, column: number): number {
  return (column * COLUMN_SIZE - END_MARGIN) * line.height
}

/**
 * Returns `line` and its surroundings, straightened, with `underlineSide` at the bottom. Each pixel
 * is the mean of two image pixels half a row apart, so that no thin stroke falls between rows.
 * Pixels outside `image` are black.
 */
export function sampleMarkStrip(
  image: RgbImage,
  line: TextLine,
  underlineSide: UnderlineSide
): RgbImage {
  const width = Math.round((getLineLength(line) / line.height + 2 * END_MARGIN) / COLUMN_SIZE)
  const data = new Uint8Array(width * MARK_STRIP_ROW_COUNT * 3)
  const source = image.data
  for (let column = 0; column < width; column++) {
    const { origin, direction } = getLineFrame(line, mapColumnToOffset(line, column + 0.5))
    const normalX = -direction.y * underlineSide * line.height
    const normalY = direction.x * underlineSide * line.height
    for (let row = 0; row < MARK_STRIP_ROW_COUNT; row++) {
      const upper = FIRST_ROW_DEPTH + (row + 0.25) * ROW_SIZE
      const lower = upper + ROW_SIZE / 2
      const first = getPixelIndex(image, origin.x + normalX * upper, origin.y + normalY * upper)
      const second = getPixelIndex(image, origin.x + normalX * lower, origin.y + normalY * lower)
      if (first < 0 || second < 0) continue
      const index = (row * width + column) * 3
      data[index] = (source[first] + source[second]) >> 1
      data[index + 1] = (source[first + 1] + source[second + 1]) >> 1
      data[index + 2] = (source[first + 2] + source[second + 2]) >> 1
    }
  }
  return { data, width, height: MARK_STRIP_ROW_COUNT, channels: 3 }
}

/** Returns the index of a pixel's red value, or -1 for a position outside the image. */
export function getPixelIndex({ width, height }: RgbImage, x: number, y: number): number {
  if (x < 0 || y < 0 || x >= width || y >= height) return -1
  return ((y | 0) * width + (x | 0)) * 3
}

import type { RgbImage } from "../image/rasterImage"
import { getLineFrame, getLineLength, type TextLine } from "./textLine"

/** Input height of the PP-OCR recognizers. */
export const STRIP_HEIGHT_PX = 48
/** About 300 letters. A longer line is compressed, which bounds the memory of a recognizer. */
const MAX_STRIP_WIDTH_PX = 4800

/** A straightened line. Its middle row is the centerline. */
export interface Strip extends RgbImage {
  line: TextLine
  /** Image pixels per strip column. */
  columnSize: number
  /** Image pixels per strip row. */
  rowSize: number
}

export interface StripOptions {
  /** Stretches the text along the line. */
  widthScale?: number
  /** The number of rows. */
  height?: number
}

/** Samples `line` bilinearly. Positions outside `image` repeat its border. */
export function sampleStrip(
  image: RgbImage,
  line: TextLine,
  { widthScale = 1, height = STRIP_HEIGHT_PX }: StripOptions = {}
): Strip {
  const rowSize = line.height / height
  const columnSize = Math.max(rowSize / widthScale, getLineLength(line) / MAX_STRIP_WIDTH_PX)
  const width = Math.max(1, Math.round(getLineLength(line) / columnSize))
  const data = new Uint8Array(width * height * 3)
  for (let column = 0; column < width; column++) {
    const { origin, direction } = getLineFrame(line, (column + 0.5) * columnSize)
    for (let row = 0; row < height; row++) {
      const depth = (row + 0.5 - height / 2) * rowSize
      const x = origin.x - direction.y * depth
      const y = origin.y + direction.x * depth
      interpolatePixel(image, x, y, data, (row * width + column) * 3)
    }
  }
  return { data, width, height, channels: 3, line, columnSize, rowSize }
}

function interpolatePixel(
  { data, width, height }: RgbImage,
  x: number,
  y: number,
  output: Uint8Array,
  outputIndex: number
): void {
  const gridX = Math.min(Math.max(x - 0.5, 0), width - 1)
  const gridY = Math.min(Math.max(y - 0.5, 0), height - 1)
  const left = gridX | 0
  const top = gridY | 0
  const rightWeight = gridX - left
  const bottomWeight = gridY - top
  const topIndex = (top * width + left) * 3
  const bottomIndex = top + 1 < height ? topIndex + width * 3 : topIndex
  const rightStep = left + 1 < width ? 3 : 0
  for (let channel = 0; channel < 3; channel++) {
    const topLeft = data[topIndex + channel]
    const bottomLeft = data[bottomIndex + channel]
    const upper = topLeft + (data[topIndex + rightStep + channel] - topLeft) * rightWeight
    const lower = bottomLeft + (data[bottomIndex + rightStep + channel] - bottomLeft) * rightWeight
    output[outputIndex + channel] = upper + (lower - upper) * bottomWeight + 0.5
  }
}

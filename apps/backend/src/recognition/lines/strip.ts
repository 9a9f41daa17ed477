import type { RasterImage, RgbImage } from "../image/rasterImage"
import { getLineFrame, getLineLength, type TextLine } from "./textLine"

/** Input height of the PP-OCR recognizers. */
export const STRIP_HEIGHT_PX = 48
/** About 300 letters. A longer line is compressed, which bounds the memory of a recognizer. */
const MAX_STRIP_WIDTH_PX = 4800
/** A thin stroke could fall between samples that are further apart, so large text gets several. */
const MAX_SAMPLE_DISTANCE_PX = 2
const GREEN_CHANNEL_INDEX = 1

/** A straightened line. Its middle row is the centerline. */
export interface Strip<ChannelCount extends 1 | 3 = 3> extends RasterImage<ChannelCount> {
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
export function sampleStrip(image: RgbImage, line: TextLine, options: StripOptions = {}): Strip {
  return sampleChannels(image, line, options, 3)
}

/** Like `sampleStrip`, with green standing in for luminance. */
export function sampleGreyStrip(
  image: RgbImage,
  line: TextLine,
  options: StripOptions = {}
): Strip<1> {
  return sampleChannels(image, line, options, 1)
}

function sampleChannels<ChannelCount extends 1 | 3>(
  image: RgbImage,
  line: TextLine,
  { widthScale = 1, height = STRIP_HEIGHT_PX }: StripOptions,
  channels: ChannelCount
): Strip<ChannelCount> {
  const rowSize = line.height / height
  const columnSize = Math.max(rowSize / widthScale, getLineLength(line) / MAX_STRIP_WIDTH_PX)
  const width = Math.max(1, Math.round(getLineLength(line) / columnSize))
  const sampleCount = Math.ceil(rowSize / MAX_SAMPLE_DISTANCE_PX)

  const sums = new Float32Array(width * height * channels)
  for (let sampleColumn = 0; sampleColumn < width * sampleCount; sampleColumn++) {
    const column = (sampleColumn + 0.5) / sampleCount
    const { origin, direction } = getLineFrame(line, column * columnSize)
    for (let sampleRow = 0; sampleRow < height * sampleCount; sampleRow++) {
      const row = (sampleRow + 0.5) / sampleCount
      const depth = (row - height / 2) * rowSize
      const x = origin.x - direction.y * depth
      const y = origin.y + direction.x * depth
      const sumIndex = ((row | 0) * width + (column | 0)) * channels
      addInterpolatedPixel(image, x, y, channels, sums, sumIndex)
    }
  }

  const data = new Uint8Array(sums.length)
  const weight = 1 / sampleCount ** 2
  for (let index = 0; index < sums.length; index++) data[index] = sums[index] * weight + 0.5
  return { data, width, height, channels, line, columnSize, rowSize }
}

function addInterpolatedPixel(
  { data, width, height }: RgbImage,
  x: number,
  y: number,
  channelCount: number,
  sums: Float32Array,
  sumIndex: number
): void {
  const gridX = Math.min(Math.max(x - 0.5, 0), width - 1)
  const gridY = Math.min(Math.max(y - 0.5, 0), height - 1)
  const left = gridX | 0
  const top = gridY | 0
  const rightWeight = gridX - left
  const bottomWeight = gridY - top
  const topIndex = (top * width + left) * 3 + (channelCount === 1 ? GREEN_CHANNEL_INDEX : 0)
  const bottomIndex = top + 1 < height ? topIndex + width * 3 : topIndex
  const rightStep = left + 1 < width ? 3 : 0
  for (let channel = 0; channel < channelCount; channel++) {
    const topLeft = data[topIndex + channel]
    const bottomLeft = data[bottomIndex + channel]
    const upper = topLeft + (data[topIndex + rightStep + channel] - topLeft) * rightWeight
    const lower = bottomLeft + (data[bottomIndex + rightStep + channel] - bottomLeft) * rightWeight
    sums[sumIndex + channel] += upper + (lower - upper) * bottomWeight
  }
}

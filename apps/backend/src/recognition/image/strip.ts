import { getLineFrame, getLineLength, type TextLine } from "../geometry/textLine"
import type { RasterImage, RgbImage } from "./rasterImage"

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
  const factor = Math.ceil(rowSize / MAX_SAMPLE_DISTANCE_PX)
  const samples = interpolateStrip(image, {
    line,
    width: width * factor,
    height: height * factor,
    channels,
    columnSize: columnSize / factor,
    rowSize: rowSize / factor,
  })
  const { data } = factor === 1 ? samples : averageBlocks(samples, factor)
  return { data, width, height, channels, line, columnSize, rowSize }
}

function interpolateStrip<ChannelCount extends 1 | 3>(
  image: RgbImage,
  { line, width, height, channels, columnSize, rowSize }: Omit<Strip<ChannelCount>, "data">
): RasterImage<ChannelCount> {
  const source = image.data
  const [maxX, maxY] = [image.width - 1, image.height - 1]
  const sourceRowLength = image.width * 3
  const firstChannel = channels === 1 ? GREEN_CHANNEL_INDEX : 0
  const data = new Uint8Array(width * height * channels)
  for (let column = 0; column < width; column++) {
    const { origin, direction } = getLineFrame(line, (column + 0.5) * columnSize)
    for (let row = 0; row < height; row++) {
      const depth = (row + 0.5 - height / 2) * rowSize
      const x = clampToEdge(origin.x - direction.y * depth - 0.5, maxX)
      const y = clampToEdge(origin.y + direction.x * depth - 0.5, maxY)
      const left = x | 0
      const top = y | 0
      const topIndex = top * sourceRowLength + left * 3 + firstChannel
      const bottomIndex = top < maxY ? topIndex + sourceRowLength : topIndex
      const rightStep = left < maxX ? 3 : 0
      const outputIndex = (row * width + column) * channels
      for (let channel = 0; channel < channels; channel++) {
        const topLeft = source[topIndex + channel]
        const bottomLeft = source[bottomIndex + channel]
        const upper = topLeft + (source[topIndex + rightStep + channel] - topLeft) * (x - left)
        const lower =
          bottomLeft + (source[bottomIndex + rightStep + channel] - bottomLeft) * (x - left)
        data[outputIndex + channel] = upper + (lower - upper) * (y - top) + 0.5
      }
    }
  }
  return { data, width, height, channels }
}

/** Faster per pixel than `clampNumber`, whose Math.min and Math.max also handle NaN and -0. */
function clampToEdge(position: number, maxPosition: number): number {
  if (position < 0) return 0
  return position > maxPosition ? maxPosition : position
}

/** Returns the mean of each square of `factor` by `factor` pixels. */
function averageBlocks<ChannelCount extends 1 | 3>(
  source: RasterImage<ChannelCount>,
  factor: number
): RasterImage<ChannelCount> {
  const { channels } = source
  const [width, height] = [source.width / factor, source.height / factor]
  const sums = new Uint32Array(width * height * channels)
  for (let y = 0; y < source.height; y++) {
    for (let x = 0; x < source.width; x++) {
      const sumIndex = (((y / factor) | 0) * width + ((x / factor) | 0)) * channels
      const sourceIndex = (y * source.width + x) * channels
      for (let channel = 0; channel < channels; channel++) {
        sums[sumIndex + channel] += source.data[sourceIndex + channel]
      }
    }
  }
  const data = new Uint8Array(sums.length)
  for (let index = 0; index < sums.length; index++) data[index] = sums[index] / factor ** 2 + 0.5
  return { data, width, height, channels }
}

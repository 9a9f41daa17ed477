import type { ImagePoint } from "../geometry/coordinates"
import { getLineFrame, getLineLength, type TextLine } from "../geometry/textLine"
import type { RasterImage, RgbImage } from "./rasterImage"

/** Input height of the PP-OCR recognizers. */
export const STRIP_HEIGHT_PX = 48
/** About 300 letters. A longer line is compressed, which bounds the memory of a recognizer. */
const MAX_STRIP_WIDTH_PX = 4800
/** A thin stroke could fall between samples that are further apart, so large text gets several. */
const MAX_SAMPLE_DISTANCE_PX = 2
/** Positions are fixed-point numbers, which hold up to 32,767 pixels. */
const FRACTION_BITS = 16
const ONE = 1 << FRACTION_BITS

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
  const strip = { data: new Uint8Array(width * height * channels), width, height, channels }
  const topDepth = (0.5 - height / 2) * rowSize
  for (let column = 0; column < width; column++) {
    const { origin, direction } = getLineFrame(line, (column + 0.5) * columnSize)
    const top = { x: origin.x - direction.y * topDepth, y: origin.y + direction.x * topDepth }
    const rowStep = { x: -direction.y * rowSize, y: direction.x * rowSize }
    interpolateColumn(image, top, rowStep, strip, column)
  }
  return strip
}

/** Fills one `column` of `strip`. This is the hottest loop outside the networks, so it uses integers. */
function interpolateColumn(
  { data: source, width, height }: RgbImage,
  top: ImagePoint,
  rowStep: ImagePoint,
  { data, width: columnCount, channels }: RasterImage<1 | 3>,
  column: number
): void {
  const maxX = (width - 1) * ONE
  const maxY = (height - 1) * ONE
  const stepX = Math.round(rowStep.x * ONE) | 0
  const stepY = Math.round(rowStep.y * ONE) | 0
  let unclampedX = Math.round((top.x - 0.5) * ONE) | 0
  let unclampedY = Math.round((top.y - 0.5) * ONE) | 0
  for (let index = column * channels; index < data.length; index += columnCount * channels) {
    const x = clampToEdge(unclampedX, maxX)
    const y = clampToEdge(unclampedY, maxY)
    const upper = 3 * ((y >> FRACTION_BITS) * width + (x >> FRACTION_BITS))
    const lower = y < maxY ? upper + 3 * width : upper
    const right = x < maxX ? 3 : 0
    const xWeight = (x >> (FRACTION_BITS - 8)) & 255
    const yWeight = (y >> (FRACTION_BITS - 8)) & 255
    if (channels === 1) {
      data[index] = blendLevels(source, upper + 1, lower + 1, right, xWeight, yWeight)
    } else {
      data[index] = blendLevels(source, upper, lower, right, xWeight, yWeight)
      data[index + 1] = blendLevels(source, upper + 1, lower + 1, right, xWeight, yWeight)
      data[index + 2] = blendLevels(source, upper + 2, lower + 2, right, xWeight, yWeight)
    }
    unclampedX += stepX
    unclampedY += stepY
  }
}

/** Blends the levels at `upper`, `lower` and `right` of both. The weights are in 256ths. */
function blendLevels(
  levels: Uint8Array,
  upper: number,
  lower: number,
  right: number,
  xWeight: number,
  yWeight: number
): number {
  const upperLevel = (levels[upper] << 8) + (levels[upper + right] - levels[upper]) * xWeight
  const lowerLevel = (levels[lower] << 8) + (levels[lower + right] - levels[lower]) * xWeight
  return ((upperLevel << 8) + Math.imul(lowerLevel - upperLevel, yWeight) + (1 << 15)) >> 16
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
  const data = new Uint8Array(width * height * channels)
  const rowLength = source.width * channels
  const columnSums = new Uint32Array(rowLength)
  for (let row = 0; row < height; row++) {
    columnSums.fill(0)
    for (let y = row * factor; y < (row + 1) * factor; y++) {
      for (let index = 0; index < rowLength; index++) {
        columnSums[index] += source.data[y * rowLength + index]
      }
    }
    for (let column = 0; column < width; column++) {
      for (let channel = 0; channel < channels; channel++) {
        let sum = 0
        for (let x = column * factor; x < (column + 1) * factor; x++) {
          sum += columnSums[x * channels + channel]
        }
        data[(row * width + column) * channels + channel] = sum / (factor * factor) + 0.5
      }
    }
  }
  return { data, width, height, channels }
}

import { measureStripLevels, PAPER_BLOCK_WIDTH_PX } from "../../image/paperLevel"
import type { GreyImage, RgbImage } from "../../image/rasterImage"
import { type Chroma, getChroma, getMedianChroma } from "./paperColor"
import { MARK_CLASSIFICATION_THRESHOLDS } from "./thresholds"

const thresholds = MARK_CLASSIFICATION_THRESHOLDS.markFeatures

/** Darkness, redness and yellowness. */
export const FEATURE_CHANNEL_COUNT = 3

/** Differences from the paper, as ratios of its brightness, that give a feature of 1. */
const UNIT_DARKNESS = 0.4
const UNIT_CHROMA = 0.2

/** Maps `difference` into -2 to 2, so that pencil and pale highlighter register beside black ink. */
function compressRange(difference: number, unit: number): number {
  return (2 * difference) / (unit + Math.abs(difference))
}

/** Returns the mean red, green and blue of the brightest pixels in a block of columns. */
function getBackgroundColor({ data, width, height }: RgbImage, left: number): number[] {
  const rowLength = Math.min(PAPER_BLOCK_WIDTH_PX, width - left) * 3
  let maxBrightness = 0
  for (let row = 0; row < height; row++) {
    const start = (row * width + left) * 3
    for (let index = start; index < start + rowLength; index += 3) {
      maxBrightness = Math.max(maxBrightness, data[index] + data[index + 1] + data[index + 2])
    }
  }

  const minBrightness = thresholds.minPaperBrightnessRatio * maxBrightness
  const sums = [0, 0, 0]
  let pixelCount = 0
  for (let row = 0; row < height; row++) {
    const start = (row * width + left) * 3
    for (let index = start; index < start + rowLength; index += 3) {
      if (data[index] + data[index + 1] + data[index + 2] < minBrightness) continue
      for (let channel = 0; channel < 3; channel++) sums[channel] += data[index + channel]
      pixelCount++
    }
  }
  return sums.map(sum => Math.max(1, sum / pixelCount))
}

/** Returns the paper's color in the light that falls on one line. */
function getLocalPaperChroma(backgroundColors: number[][], pageChroma: Chroma): Chroma {
  const getDeviation = ({ red, blue }: Chroma): number =>
    Math.abs(red - pageChroma.red) + Math.abs(blue - pageChroma.blue)
  const chromas = backgroundColors
    .map(getChroma)
    .sort((first, second) => getDeviation(first) - getDeviation(second))
  return getMedianChroma(chromas.slice(0, thresholds.unmarkedBlockCount))
}

/** A highlighter leaves one channel as bright as the paper, once the paper's color is removed. */
function getBrightestChannel(
  { data, width, height }: RgbImage,
  redGain: number,
  blueGain: number
): GreyImage {
  const levels = new Uint8ClampedArray(width * height)
  for (let index = 0; index < levels.length; index++) {
    levels[index] = Math.max(
      data[3 * index] * redGain,
      data[3 * index + 1],
      data[3 * index + 2] * blueGain
    )
  }
  return { data: new Uint8Array(levels.buffer), width, height, channels: 1 }
}

/** Returns the classifier's input planes, which are 0 on unmarked paper of any color and light. */
export function getMarkFeatures(strip: RgbImage, paperChroma: Chroma): Float32Array {
  const { data, width, height } = strip
  const backgroundColors = Array.from(
    { length: Math.ceil(width / PAPER_BLOCK_WIDTH_PX) },
    (_, index) => getBackgroundColor(strip, index * PAPER_BLOCK_WIDTH_PX)
  )
  const localChroma = getLocalPaperChroma(backgroundColors, paperChroma)
  const redGain = Math.exp(-localChroma.red)
  const blueGain = Math.exp(-localChroma.blue)
  const { paperLevels } = measureStripLevels(getBrightestChannel(strip, redGain, blueGain))

  const planeSize = width * height
  const features = new Float32Array(FEATURE_CHANNEL_COUNT * planeSize)
  for (const blockIndex of paperLevels.keys()) {
    const scale = 1 / paperLevels[blockIndex]
    const left = blockIndex * PAPER_BLOCK_WIDTH_PX
    const right = Math.min(left + PAPER_BLOCK_WIDTH_PX, width)
    for (let row = 0; row < height; row++) {
      for (let index = row * width + left; index < row * width + right; index++) {
        const red = data[3 * index] * redGain * scale
        const green = data[3 * index + 1] * scale
        const blue = data[3 * index + 2] * blueGain * scale
        features[index] = compressRange(1 - (red + 2 * green + blue) / 4, UNIT_DARKNESS)
        features[planeSize + index] = compressRange(red - green, UNIT_CHROMA)
        features[2 * planeSize + index] = compressRange((red + green) / 2 - blue, UNIT_CHROMA)
      }
    }
  }
  return features
}

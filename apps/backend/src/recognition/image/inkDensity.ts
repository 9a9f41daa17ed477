import { getMean } from "../statistics"
import type { GreyImage, RgbImage } from "./rasterImage"

const BLOCK_WIDTH_PX = 8
/** Short, so that the paper level follows the edges of shadows and highlighter strokes. */
const PAPER_RADIUS_BLOCKS = 1
/** Longer than a gap between words, so that paper grain there is not amplified. */
const CONTRAST_RADIUS_BLOCKS = 12
/** Keeps show-through fainter than ink after scaling. */
const CONTRAST_OFFSET = 0.12

export function convertToGrey({ data, width, height }: RgbImage): GreyImage {
  const levels = new Uint8Array(width * height)
  for (let index = 0; index < levels.length; index++) {
    levels[index] = (3 * data[3 * index] + 4 * data[3 * index + 1] + data[3 * index + 2]) >> 3
  }
  return { data: levels, width, height, channels: 1 }
}

/** Returns the classifier's input: about 0 for paper and 1 for ink, in any light and ink color. */
export function getInkDensity(strip: GreyImage): Float32Array {
  const { data, width, height } = strip
  const { minimums, maximums } = getBlockRanges(strip)
  const paperLevels = maximums.map(
    (_, index) => getMean(getWindow(maximums, index, PAPER_RADIUS_BLOCKS)) + 1
  )
  const contrasts = minimums.map((minimum, index) => Math.max(0, 1 - minimum / paperLevels[index]))

  const densities = new Float32Array(width * height)
  paperLevels.forEach((paperLevel, blockIndex) => {
    const contrast = Math.max(...getWindow(contrasts, blockIndex, CONTRAST_RADIUS_BLOCKS))
    const gain = 1 / (paperLevel * (contrast + CONTRAST_OFFSET))
    const left = blockIndex * BLOCK_WIDTH_PX
    const right = Math.min(left + BLOCK_WIDTH_PX, width)
    for (let row = 0; row < height; row++) {
      for (let index = row * width + left; index < row * width + right; index++) {
        densities[index] = (paperLevel - data[index]) * gain
      }
    }
  })
  return densities
}

function getBlockRanges({ data, width, height }: GreyImage): {
  minimums: number[]
  maximums: number[]
} {
  const minimums: number[] = []
  const maximums: number[] = []
  for (let left = 0; left < width; left += BLOCK_WIDTH_PX) {
    const right = Math.min(left + BLOCK_WIDTH_PX, width)
    let minimum = 255
    let maximum = 0
    for (let row = 0; row < height; row++) {
      for (let index = row * width + left; index < row * width + right; index++) {
        if (data[index] < minimum) minimum = data[index]
        if (data[index] > maximum) maximum = data[index]
      }
    }
    minimums.push(minimum)
    maximums.push(maximum)
  }
  return { minimums, maximums }
}

function getWindow(values: number[], centerIndex: number, radius: number): number[] {
  return values.slice(Math.max(0, centerIndex - radius), centerIndex + radius + 1)
}

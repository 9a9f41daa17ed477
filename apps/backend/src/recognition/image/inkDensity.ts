import { getMean, getMovingMaximum } from "../statistics"
import type { GreyImage, RgbImage } from "./rasterImage"

const BLOCK_WIDTH_PX = 8
/** Short, so that the paper level follows the edges of shadows and highlighter strokes. */
const PAPER_RADIUS_BLOCKS = 1
/** Longer than a gap between words, so that paper grain there is not amplified. */
const CONTRAST_RADIUS_BLOCKS = 12
/** Keeps show-through fainter than ink after scaling. */
const CONTRAST_OFFSET = 0.12

export function convertToGrey({ data, width, height }: RgbImage): GreyImage {
  return { data: getGreyLevels(data), width, height, channels: 1 }
}

function getGreyLevels(rgbLevels: Uint8Array): Uint8Array {
  const levels = new Uint8Array(rgbLevels.length / 3)
  for (let index = 0; index < levels.length; index++) {
    levels[index] =
      (3 * rgbLevels[3 * index] + 4 * rgbLevels[3 * index + 1] + rgbLevels[3 * index + 2]) >> 3
  }
  return levels
}

/** Returns about 0 for paper and 1 for ink, in any light and ink color. */
export function getInkDensity({ data, width }: GreyImage): Float32Array {
  const blockCount = Math.ceil(width / BLOCK_WIDTH_PX)
  const minimums = new Uint8Array(blockCount).fill(255)
  const maximums = new Uint8Array(blockCount)
  updateBlockRanges(data, width, minimums, maximums)

  const paperLevels = new Float64Array(blockCount)
  const contrasts = new Float64Array(blockCount)
  for (let index = 0; index < blockCount; index++) {
    const window = maximums.subarray(
      Math.max(0, index - PAPER_RADIUS_BLOCKS),
      index + PAPER_RADIUS_BLOCKS + 1
    )
    paperLevels[index] = getMean(window) + 1
    contrasts[index] = Math.max(0, 1 - minimums[index] / paperLevels[index])
  }
  const gains = getMovingMaximum(contrasts, CONTRAST_RADIUS_BLOCKS).map(
    (contrast, index) => -1 / (paperLevels[index] * (contrast + CONTRAST_OFFSET))
  )
  const densities = new Float32Array(data)
  normalizeBlocks(densities, width, BLOCK_WIDTH_PX, paperLevels, gains)
  return densities
}

/**
 * Subtracts an offset from `values` and multiplies them by a gain, in place. `offsets` and `gains`
 * have one entry for every `blockWidth` columns.
 */
export function normalizeBlocks(
  values: Float32Array,
  width: number,
  blockWidth: number,
  offsets: Float64Array,
  gains: Float64Array
): void {
  for (let rowStart = 0; rowStart < values.length; rowStart += width) {
    for (let blockIndex = 0; blockIndex < offsets.length; blockIndex++) {
      const offset = offsets[blockIndex]
      const gain = gains[blockIndex]
      const end = rowStart + Math.min((blockIndex + 1) * blockWidth, width)
      for (let index = rowStart + blockIndex * blockWidth; index < end; index++) {
        values[index] = (values[index] - offset) * gain
      }
    }
  }
}

function updateBlockRanges(
  levels: Uint8Array,
  width: number,
  minimums: Uint8Array,
  maximums: Uint8Array
): void {
  for (let rowStart = 0; rowStart < levels.length; rowStart += width) {
    for (let column = 0; column < width; column++) {
      const level = levels[rowStart + column]
      const blockIndex = (column / BLOCK_WIDTH_PX) | 0
      if (level < minimums[blockIndex]) minimums[blockIndex] = level
      if (level > maximums[blockIndex]) maximums[blockIndex] = level
    }
  }
}

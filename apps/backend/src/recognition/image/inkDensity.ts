import { getMovingMaximum } from "../statistics"
import { measureStripLevels, PAPER_BLOCK_WIDTH_PX } from "./paperLevel"
import type { GreyImage, RgbImage } from "./rasterImage"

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
export function getInkDensity(strip: GreyImage): Float32Array {
  const { data, width } = strip
  const { paperLevels, darkestLevels } = measureStripLevels(strip)
  const contrasts = paperLevels.map((level, index) => Math.max(0, 1 - darkestLevels[index] / level))
  const gains = getMovingMaximum(contrasts, CONTRAST_RADIUS_BLOCKS).map(
    (contrast, index) => -1 / (paperLevels[index] * (contrast + CONTRAST_OFFSET))
  )
  const densities = new Float32Array(data)
  normalizeBlocks(densities, width, PAPER_BLOCK_WIDTH_PX, paperLevels, gains)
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

import { getMean } from "../statistics"
import type { GreyImage } from "./rasterImage"

/** A strip has one paper level for this many columns. */
export const PAPER_BLOCK_WIDTH_PX = 8
/** Short, so that the paper level follows the edges of shadows and highlighter strokes. */
const PAPER_RADIUS_BLOCKS = 1

/** One entry for each block of a strip's columns. */
export interface StripLevels {
  /** At least 1. */
  paperLevels: Float64Array
  darkestLevels: Uint8Array
}

export function measureStripLevels({ data, width }: GreyImage): StripLevels {
  const blockCount = Math.ceil(width / PAPER_BLOCK_WIDTH_PX)
  const minimums = new Uint8Array(blockCount).fill(255)
  const maximums = new Uint8Array(blockCount)
  updateBlockRanges(data, width, minimums, maximums)
  const paperLevels = Float64Array.from(maximums, (_, index) => {
    const firstIndex = Math.max(0, index - PAPER_RADIUS_BLOCKS)
    return getMean(maximums.subarray(firstIndex, index + PAPER_RADIUS_BLOCKS + 1)) + 1
  })
  return { paperLevels, darkestLevels: minimums }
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
      const blockIndex = (column / PAPER_BLOCK_WIDTH_PX) | 0
      if (level < minimums[blockIndex]) minimums[blockIndex] = level
      if (level > maximums[blockIndex]) maximums[blockIndex] = level
    }
  }
}

import type { RgbImage } from "../../../image/rasterImage"
import { clampNumber } from "../../../statistics"
import { convertToGrey, getInkDensity } from "../../../image/inkDensity"

/** Columns per row. A greater estimate comes from a rule or an edge, not from letters. */
const MAX_SLANT = 2
/** Letters without an ascender or descender reach this far from a strip's middle row. */
const LETTER_HALF_HEIGHT_PX = 8

/** Returns `strip` sheared so that its strokes are upright, and widened to keep its end letters. */
export function removeSlant(strip: RgbImage): RgbImage {
  const slant = clampNumber(measureSlant(strip), -MAX_SLANT, MAX_SLANT)
  const padding = Math.round(Math.abs(slant) * LETTER_HALF_HEIGHT_PX)
  const { height } = strip
  const width = strip.width + 2 * padding
  const data = new Uint8Array(3 * width * height)
  for (let row = 0; row < height; row++) {
    const shift = padding + slant * (row - (height - 1) / 2)
    for (let column = 0; column < width; column++) {
      const x = clampNumber(column - shift, 0, strip.width - 1)
      const leftIndex = 3 * (row * strip.width + Math.floor(x))
      const rightIndex = 3 * (row * strip.width + Math.ceil(x))
      for (let channel = 0; channel < 3; channel++) {
        const left = strip.data[leftIndex + channel]
        const right = strip.data[rightIndex + channel]
        data[3 * (row * width + column) + channel] = Math.round(left + (right - left) * (x % 1))
      }
    }
  }
  return { data, width, height, channels: 3 }
}

/** Returns the columns per row by which strokes lean right: the least-squares fit to their edges. */
function measureSlant(strip: RgbImage): number {
  const { width, height } = strip
  const densities = getInkDensity(convertToGrey(strip))
  let productSum = 0
  let squareSum = Number.EPSILON
  for (let row = 1; row < height - 1; row++) {
    for (let index = row * width + 1; index < (row + 1) * width - 1; index++) {
      const xGradient = densities[index + 1] - densities[index - 1]
      productSum += xGradient * (densities[index + width] - densities[index - width])
      squareSum += xGradient ** 2
    }
  }
  return productSum / squareSum
}

import { getLineLength, mapLineToImage, type TextLine } from "../../geometry/textLine"
import type { RgbImage } from "../../image/rasterImage"
import { getMedian } from "../../statistics"
import { getPixelIndex } from "./markStrip"

/** A color without its brightness: the logarithms of red and of blue over green. */
export interface Chroma {
  red: number
  blue: number
}

/** In line heights beyond each end of a line, where even a fully highlighted page is unmarked. */
const MARGIN_DISTANCES = [1, 1.4, 1.8]
/** Fractions of a line's length, for photos that crop the margins. */
const INNER_POSITIONS = [0.2, 0.4, 0.6, 0.8]

export function getChroma(color: ArrayLike<number>): Chroma {
  const green = color[1] + 1
  return { red: Math.log((color[0] + 1) / green), blue: Math.log((color[2] + 1) / green) }
}

export function getMedianChroma(chromas: Chroma[]): Chroma {
  return {
    red: getMedian(chromas.map(chroma => chroma.red)),
    blue: getMedian(chromas.map(chroma => chroma.blue)),
  }
}

/** Returns the color of the unmarked paper around `lines`. */
export function estimatePaperChroma(image: RgbImage, lines: readonly TextLine[]): Chroma {
  const points = lines.flatMap(line => {
    const length = getLineLength(line)
    const distances = MARGIN_DISTANCES.map(distance => distance * line.height)
    const offsets = [
      ...distances.flatMap(distance => [-distance, length + distance]),
      ...INNER_POSITIONS.map(position => position * length),
    ]
    return offsets.map(offset => mapLineToImage(line, { offset, depth: line.height / 2 }))
  })
  const pixelIndexes = points
    .map(({ x, y }) => getPixelIndex(image, x, y))
    .filter(index => index >= 0)
  return getMedianChroma(
    pixelIndexes.map(index => getChroma(image.data.subarray(index, index + 3)))
  )
}

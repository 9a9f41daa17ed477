import { getLineLength, mapLineToImage, type TextLine } from "../../geometry/textLine"
import type { RgbImage } from "../../image/rasterImage"
import { getMedian } from "../../statistics"
import { MARK_CLASSIFICATION_THRESHOLDS } from "./thresholds"

const thresholds = MARK_CLASSIFICATION_THRESHOLDS.paperColor

/** A color without its brightness: the logarithms of red and of blue over green. */
export interface Chroma {
  red: number
  blue: number
}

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
    const distances = thresholds.marginDistances.map(distance => distance * line.height)
    const offsets = [
      ...distances.flatMap(distance => [-distance, length + distance]),
      ...thresholds.innerPositions.map(position => position * length),
    ]
    return offsets.map(offset => mapLineToImage(line, { offset, depth: line.height / 2 }))
  })
  const pixelIndexes = points
    .filter(({ x, y }) => x >= 0 && y >= 0 && x < image.width && y < image.height)
    .map(({ x, y }) => 3 * (Math.floor(y) * image.width + Math.floor(x)))
  return getMedianChroma(
    pixelIndexes.map(index => getChroma(image.data.subarray(index, index + 3)))
  )
}

import { getLineFrame, getLineLength, type TextLine } from "../../geometry/textLine"
import type { RgbImage } from "../../image/rasterImage"
import { sampleStrip } from "../../image/strip"
import { defineTask } from "../../runtime/task"
import { getQuantile } from "../../statistics"
import type { PageMaps } from "../segmentation/pageMaps"
import { REMARK_THRESHOLDS } from "./thresholds"

const thresholds = REMARK_THRESHOLDS.erasePrint

/** Below the inverse of a pixel's diagonal, so that a slanted line leaves no holes. */
const INCREMENT_PX = 0.7
/** Of the strip from which the paper's color is taken. */
const STRIP_ROW_COUNT = 12

export interface ErasureInput {
  image: RgbImage
  maps: PageMaps
  printedLines: TextLine[]
}

/** Returns `image` with paper in place of `printedLines`, except where handwriting crosses them. */
export function erasePrint({ image, maps, printedLines }: ErasureInput): RgbImage {
  const result = { ...image, data: new Uint8Array(image.data) }
  for (const line of printedLines) {
    const paperColors = measurePaperColors(image, line)
    const length = getLineLength(line)
    const maxDepth = (thresholds.bandHeight * line.height) / 2
    for (let offset = 0; offset < length; offset += INCREMENT_PX) {
      const { origin, direction } = getLineFrame(line, offset)
      const color = paperColors[Math.floor((offset / length) * paperColors.length)]
      for (let depth = -maxDepth; depth <= maxDepth; depth += INCREMENT_PX) {
        const x = Math.floor(origin.x - direction.y * depth)
        const y = Math.floor(origin.y + direction.x * depth)
        if (isPrintOnly(maps, x / image.width, y / image.height)) paintPixel(result, x, y, color)
      }
    }
  }
  return result
}

export const erasePrintTask = defineTask(import.meta.url, erasePrint)

/** `x` and `y` are ratios of the photo's size. This is too hot a path for `getProbability`. */
function isPrintOnly(maps: PageMaps, x: number, y: number): boolean {
  if (x < 0 || x >= 1 || y < 0 || y >= 1) return false
  const index = Math.floor(y * maps.height) * maps.width + Math.floor(x * maps.width)
  return (
    maps.print[index] >= 255 * thresholds.minPrintProbability &&
    maps.handwriting[index] <= 255 * thresholds.maxHandwritingProbability
  )
}

function paintPixel({ data, width }: RgbImage, x: number, y: number, color: Uint8Array): void {
  for (let channel = 0; channel < 3; channel++) data[3 * (y * width + x) + channel] = color[channel]
}

/** Returns the red, green and blue of the paper for each line height along `line`. */
function measurePaperColors(image: RgbImage, line: TextLine): Uint8Array[] {
  const { data, width } = sampleStrip(image, line, { height: STRIP_ROW_COUNT })
  const levels = new Uint8Array(STRIP_ROW_COUNT ** 2)
  return Array.from({ length: Math.ceil(width / STRIP_ROW_COUNT) }, (_, squareIndex) =>
    Uint8Array.of(0, 1, 2).map(channel => {
      for (let index = 0; index < levels.length; index++) {
        const row = Math.floor(index / STRIP_ROW_COUNT)
        const column = Math.min(
          squareIndex * STRIP_ROW_COUNT + (index % STRIP_ROW_COUNT),
          width - 1
        )
        levels[index] = data[3 * (row * width + column) + channel]
      }
      return getQuantile(levels, thresholds.paperQuantile)
    })
  )
}

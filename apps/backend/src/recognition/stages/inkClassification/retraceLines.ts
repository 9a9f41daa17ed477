import { extendLine } from "../../geometry/lineGeometry"
import {
  getLineAngle,
  getLineCenter,
  getLineLength,
  mapLineToImage,
  type TextLine,
} from "../../geometry/textLine"
import type { RgbImage } from "../../image/rasterImage"
import { sampleStrip } from "../../image/strip"
import { defineTask, type TaskRunner } from "../../runtime/task"
import { detectLines } from "../detection/detectLines"

// In line heights: the size of the band around a line in which it is detected again.
const BAND_HEIGHT = 3
const BAND_EXTENSION = 12
/** In line heights. The detector often misses a short word at either end of a note. */
const END_MARGIN = 0.7
// These bound the detector's time and memory. A longer band is sampled at a lower resolution.
const MAX_BAND_COUNT = 8
const MAX_SHEET_WIDTH_PX = 1280
const ROW_HEIGHT_PX = 72
/** The white gap keeps the detector from joining adjacent bands. */
const ROW_GAP_PX = 8
const ROW_PITCH_PX = ROW_HEIGHT_PX + ROW_GAP_PX

export interface SheetInput {
  image: RgbImage
  bands: TextLine[]
}

/**
 * Returns the lines that the detector finds along the most slanted `lines` and beyond their ends.
 * It sees them straightened and at one size, because it fragments slanted or small writing.
 */
export async function retraceLines(
  image: RgbImage,
  lines: TextLine[],
  runner: TaskRunner
): Promise<TextLine[]> {
  if (lines.length === 0) return []
  const getSlant = (line: TextLine): number => Math.abs(Math.sin(getLineAngle(line)))
  const bands = lines
    .toSorted((first, second) => getSlant(second) - getSlant(first))
    .slice(0, MAX_BAND_COUNT)
    .map(getSearchBand)
  const sheet = await runner.run(stackBandsTask, { image, bands })
  const longEdge = Math.max(sheet.width, sheet.height)
  const sheetLines = await detectLines(sheet, runner, { longEdge })
  return sheetLines.flatMap(sheetLine => {
    const { y } = getLineCenter(sheetLine)
    const rowIndex = Math.floor(y / ROW_PITCH_PX)
    const rowCenter = (rowIndex + 0.5) * ROW_PITCH_PX
    const isCutOff = Math.abs(y - rowCenter) > ROW_HEIGHT_PX / 4
    return isCutOff
      ? []
      : extendLine(mapSheetLineToImage(sheetLine, bands[rowIndex], rowCenter), END_MARGIN)
  })
}

/** Returns the strips of `bands`, one below the other on white. */
export function stackBands({ image, bands }: SheetInput): RgbImage {
  const strips = bands.map(band => sampleStrip(image, band, { height: ROW_HEIGHT_PX }))
  const width = Math.max(...strips.map(strip => strip.width))
  const height = strips.length * ROW_PITCH_PX
  const data = new Uint8Array(3 * width * height).fill(255)
  strips.forEach((strip, stripIndex) => {
    const top = stripIndex * ROW_PITCH_PX + ROW_GAP_PX / 2
    for (let row = 0; row < strip.height; row++) {
      const pixels = strip.data.subarray(3 * row * strip.width, 3 * (row + 1) * strip.width)
      data.set(pixels, 3 * (top + row) * width)
    }
  })
  return { data, width, height, channels: 3 }
}

export const stackBandsTask = defineTask(import.meta.url, stackBands)

function getSearchBand(line: TextLine): TextLine {
  const { centerline, height } = line
  // The end segments of a centerline point less reliably than its chord.
  const chord = { centerline: [centerline[0], centerline[centerline.length - 1]], height }
  const band = extendLine(chord, BAND_EXTENSION)
  const minHeight = (getLineLength(band) * ROW_HEIGHT_PX) / MAX_SHEET_WIDTH_PX
  return { ...band, height: Math.max(BAND_HEIGHT * height, minHeight) }
}

function mapSheetLineToImage(sheetLine: TextLine, band: TextLine, rowCenter: number): TextLine {
  const scale = band.height / ROW_HEIGHT_PX
  return {
    centerline: sheetLine.centerline.map(({ x, y }) =>
      mapLineToImage(band, { offset: x * scale, depth: (y - rowCenter) * scale })
    ),
    height: sheetLine.height * scale,
  }
}

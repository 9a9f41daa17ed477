import type { RgbImage } from "../../image/rasterImage"
import { sampleStrip, type Strip } from "../../lines/strip"
import type { TextLine } from "../../lines/textLine"
import { clampNumber, getQuantile } from "../../statistics"
import { convertToGrey, getInkDensity } from "../inkDensity"

/** A row enters a stroke above the first ink density and leaves it below the second. */
const STROKE_START_DENSITY = 0.3
const STROKE_END_DENSITY = 0.22
/** Letters span many rows. A row with far more strokes than this quantile is a dotted rule. */
const LETTER_ROW_QUANTILE = 0.88
const MAX_STROKE_COUNT_RATIO = 1.35

/** Returns the strip of `line` as black ink on white, so that pencil reads as well as pen. */
export function sampleInkStrip(image: RgbImage, line: TextLine, widthScale: number): Strip {
  const strip = sampleStrip(image, line, { widthScale })
  const densities = getInkDensity(convertToGrey(strip))
  for (let index = 0; index < strip.data.length; index++) {
    strip.data[index] = 255 * clampNumber(1 - densities[Math.floor(index / 3)], 0, 1)
  }
  return strip
}

/** Returns the mean distance in columns between strokes, on the row that crosses the most. */
export function measureStrokePitch(strip: RgbImage): number {
  const densities = getInkDensity(convertToGrey(strip))
  const strokeCounts: number[] = []
  for (let rowStart = 0; rowStart < densities.length; rowStart += strip.width) {
    let strokeCount = 0
    let isInStroke = false
    for (const density of densities.subarray(rowStart, rowStart + strip.width)) {
      const wasInStroke: boolean = isInStroke
      isInStroke = density > (wasInStroke ? STROKE_END_DENSITY : STROKE_START_DENSITY)
      if (isInStroke && !wasInStroke) strokeCount++
    }
    strokeCounts.push(strokeCount)
  }
  const countLimit = MAX_STROKE_COUNT_RATIO * getQuantile(strokeCounts, LETTER_ROW_QUANTILE)
  return strip.width / Math.max(1, Math.min(Math.max(...strokeCounts), countLimit))
}

import type { RgbImage } from "../../../image/rasterImage"
import { sampleStrip, type Strip, STRIP_HEIGHT_PX } from "../../../image/strip"
import type { TextLine } from "../../../geometry/textLine"
import { clampNumber, getQuantile } from "../../../statistics"
import { convertToGrey, getInkDensity } from "../../../image/inkDensity"

/** A row enters a stroke above the first ink density and leaves it below the second. */
const STROKE_START_DENSITY = 0.3
const STROKE_END_DENSITY = 0.22
/** Letters span many rows. A row with far more strokes than this quantile is a dotted rule. */
const LETTER_ROW_QUANTILE = 0.88
const MAX_STROKE_COUNT_RATIO = 1.35
/** Strip columns between pen strokes. Unstretched letters are often narrower than a CTC step. */
const STROKE_PITCH_PX = 18
const MIN_WIDTH_SCALE = 0.8
const MAX_WIDTH_SCALE = 2.8

/** Returns the strip of `line` as black ink on white, so that pencil reads as well as pen. */
export function sampleInkStrip(image: RgbImage, line: TextLine, widthScale: number): Strip {
  const strip = sampleStrip(image, line, { widthScale })
  const densities = getInkDensity(convertToGrey(strip))
  for (let index = 0; index < strip.data.length; index++) {
    strip.data[index] = 255 * clampNumber(1 - densities[Math.floor(index / 3)], 0, 1)
  }
  return strip
}

export interface LatinStripOptions {
  /** The number of rows. */
  height?: number
  /** The lower limit of the width scale that the stroke pitch calls for. */
  minWidthScale?: number
  /** A further factor on that width scale. */
  stretch?: number
}

/** Returns the strip of `line` at the width at which its Latin handwriting reads best. */
export function sampleLatinStrip(
  image: RgbImage,
  line: TextLine,
  { height = STRIP_HEIGHT_PX, stretch = 1, minWidthScale = MIN_WIDTH_SCALE }: LatinStripOptions = {}
): Strip {
  const strokePitch = measureStrokePitch(sampleStrip(image, line))
  const pitchScale = clampNumber(STROKE_PITCH_PX / strokePitch, minWidthScale, MAX_WIDTH_SCALE)
  const widthScale = stretch * pitchScale * (STRIP_HEIGHT_PX / height)
  return sampleStrip(image, line, { height, widthScale })
}

/** Returns the mean distance in columns between strokes, on the row that crosses the most. */
function measureStrokePitch(strip: RgbImage): number {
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

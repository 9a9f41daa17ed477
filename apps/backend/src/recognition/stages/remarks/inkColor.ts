import type { TextLine } from "../../geometry/textLine"
import { convertToGrey, getInkDensity } from "../../image/inkDensity"
import type { RgbImage } from "../../image/rasterImage"
import { sampleStrip } from "../../image/strip"
import { STEP_WIDTH_PX } from "./inkHead"

/** Ink against its paper. Black and grey have no redness or blueness, in any light. */
export interface InkColor {
  redness: number
  blueness: number
  /** The logarithm of the ink's absorbance. */
  darkness: number
}

/** One entry for each time step of a line, or null where a step has no ink. */
export type StepColors = (InkColor | null)[]

const MIN_INK_DENSITY = 0.4
const MAX_PAPER_DENSITY = 0.2
/** Fraction of rows skipped at the top and bottom, where underlines and other lines reach in. */
const SKIPPED_ROW_FRACTION = 0.25
/** Keeps noise in faint ink from reading as a strong hue. */
const ABSORBANCE_OFFSET = 0.3

export function measureInkColors(image: RgbImage, line: TextLine): StepColors {
  const strip = sampleStrip(image, line)
  const densities = getInkDensity(convertToGrey(strip))
  return Array.from({ length: Math.ceil(strip.width / STEP_WIDTH_PX) }, (_, stepIndex) =>
    measureStepColor(strip, densities, stepIndex)
  )
}

function measureStepColor(
  { data, width, height }: RgbImage,
  densities: Float32Array,
  stepIndex: number
): InkColor | null {
  const firstRow = Math.round(SKIPPED_ROW_FRACTION * height)
  const left = stepIndex * STEP_WIDTH_PX
  const right = Math.min(left + STEP_WIDTH_PX, width)
  const ink = { red: 1, green: 1, blue: 1, count: 0 }
  const paper = { ...ink }
  for (let row = firstRow; row < height - firstRow; row++) {
    for (let index = row * width + left; index < row * width + right; index++) {
      if (densities[index] > MAX_PAPER_DENSITY && densities[index] < MIN_INK_DENSITY) continue
      const sums = densities[index] >= MIN_INK_DENSITY ? ink : paper
      sums.red += data[3 * index]
      sums.green += data[3 * index + 1]
      sums.blue += data[3 * index + 2]
      sums.count++
    }
  }
  if (ink.count === 0 || paper.count === 0) return null
  const [red, green, blue] = (["red", "green", "blue"] as const).map(channel =>
    Math.log(paper[channel] / paper.count / (ink[channel] / ink.count))
  )
  const absorbance = Math.max(red, green, blue, 0) + ABSORBANCE_OFFSET
  return {
    redness: (green - red) / absorbance,
    blueness: (green - blue) / absorbance,
    darkness: Math.log(absorbance),
  }
}

import type { HandwritingLanguage } from "@margent/shared"

import type { TextLine } from "../../../geometry/textLine"
import { convertToGrey, getInkDensity } from "../../../image/inkDensity"
import type { RgbImage } from "../../../image/rasterImage"
import { sampleStrip, type StripOptions } from "../../../image/strip"
import { hasHan, hasLetterOrDigit } from "../../../language/characterClasses"
import type { HandwritingRecognizerName } from "../../../modelSet"
import type { Models } from "../../../runtime/models"
import { defineTask } from "../../../runtime/task"
import { clampNumber, getQuantile, getSum } from "../../../statistics"
import { type LineReading, readStrip } from "../runRecognizer"
import { restrictCandidates } from "./stepCandidates"
import { HANDWRITING_THRESHOLDS } from "./thresholds"

const thresholds = HANDWRITING_THRESHOLDS.recognizePass

/** The input height of the Latin recognizer. The accurate one reads Latin as well as at 48. */
const LATIN_STRIP_HEIGHT_PX = 32

export interface PassInput {
  image: RgbImage
  line: TextLine
  language: HandwritingLanguage
}

/** One recognizer's reading of a line. Its steps list only the characters of the language. */
export interface Pass extends LineReading {
  stripOptions: StripOptions
}

/** Reads `line` with the small recognizer of its script, and finds the strip that suits it. */
export async function recognizeFirstPass(input: PassInput, models: Models): Promise<Pass> {
  if (input.language !== "en") {
    const pass = await recognizePass(input, {}, "fast", models)
    const minHanCount = thresholds.minHanRatio * countConfidentGlyphs(pass)
    if (countConfidentGlyphs(pass, hasHan) > minHanCount) return pass
  }
  const height = LATIN_STRIP_HEIGHT_PX
  const strokePitch = measureStrokePitch(sampleStrip(input.image, input.line))
  const pitchScale = thresholds.strokePitchPx / (height * strokePitch)
  const widthScale = clampNumber(pitchScale, thresholds.minWidthScale, thresholds.maxWidthScale)
  return recognizePass(input, { height, widthScale }, "latin", models)
}

export const recognizeFirstPassTask = defineTask(import.meta.url, recognizeFirstPass)

export function recognizeAccuratePass(
  input: PassInput & Pick<Pass, "stripOptions">,
  models: Models
): Promise<Pass> {
  return recognizePass(input, input.stripOptions, "accurate", models)
}

export const recognizeAccuratePassTask = defineTask(
  import.meta.url,
  recognizeAccuratePass,
  () => "accurate"
)

/** Text that is upside down or in another script yields many glyphs, but few confident ones. */
export function countConfidentGlyphs({ characters }: Pass, isCounted = hasLetterOrDigit): number {
  const glyphs = characters.filter(({ text }) => isCounted(text))
  return getSum(glyphs.map(({ confidence }) => confidence ** thresholds.confidenceExponent))
}

async function recognizePass(
  { image, line, language }: PassInput,
  stripOptions: StripOptions,
  recognizerName: HandwritingRecognizerName,
  models: Models
): Promise<Pass> {
  const strip = sampleStrip(image, line, stripOptions)
  const reading = await readStrip(strip, models, { recognizerName, candidateCount: Infinity })
  const steps = reading.steps.map(candidates => restrictCandidates(candidates, language))
  return { ...reading, steps, stripOptions }
}

/** Returns the mean distance in line heights between strokes, on the row that crosses the most. */
function measureStrokePitch(strip: RgbImage): number {
  const { strokeStartDensity, strokeEndDensity, letterRowQuantile, maxStrokeCountRatio } =
    thresholds
  const densities = getInkDensity(convertToGrey(strip))
  const strokeCounts: number[] = []
  for (let rowStart = 0; rowStart < densities.length; rowStart += strip.width) {
    let strokeCount = 0
    let isInStroke = false
    for (const density of densities.subarray(rowStart, rowStart + strip.width)) {
      const wasInStroke: boolean = isInStroke
      isInStroke = density > (wasInStroke ? strokeEndDensity : strokeStartDensity)
      if (isInStroke && !wasInStroke) strokeCount++
    }
    strokeCounts.push(strokeCount)
  }
  const countLimit = maxStrokeCountRatio * getQuantile(strokeCounts, letterRowQuantile)
  return strip.width / strip.height / Math.max(1, Math.min(Math.max(...strokeCounts), countLimit))
}

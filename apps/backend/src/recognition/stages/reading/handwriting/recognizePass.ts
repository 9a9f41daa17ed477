import type { HandwritingLanguage } from "@margent/shared"

import { getLineLength, type TextLine } from "../../../geometry/textLine"
import type { RgbImage } from "../../../image/rasterImage"
import { sampleStrip, type StripOptions } from "../../../image/strip"
import { hasHan, hasLetterOrDigit } from "../../../language/characterClasses"
import type { HandwritingRecognizerName } from "../../../modelSet"
import type { Models } from "../../../runtime/models"
import { defineTask } from "../../../runtime/task"
import { clampNumber, getSum } from "../../../statistics"
import { type LineReading, readStrip } from "../runRecognizer"
import { restrictCandidates } from "./stepCandidates"
import { HANDWRITING_THRESHOLDS } from "./thresholds"

const thresholds = HANDWRITING_THRESHOLDS.recognizePass

export interface PassInput {
  image: RgbImage
  line: TextLine
  language: HandwritingLanguage
}

/** One recognizer's reading of a line. Its steps list only the characters of the language. */
export interface Pass extends LineReading {
  /** Empty for Chinese, which reads best unstretched and at the full height. */
  stripOptions: StripOptions
}

/** Reads `line` with the small recognizer of its script, and finds the strip that suits it. */
export async function recognizeFirstPass(input: PassInput, models: Models): Promise<Pass> {
  if (input.language !== "en") {
    const pass = await recognizePass(input, {}, "fast", models)
    const minHanCount = thresholds.minHanRatio * countConfidentGlyphs(pass)
    if (countConfidentGlyphs(pass, hasHan) > minHanCount) return pass
  }
  return recognizeLatinPass(input, models)
}

export const recognizeFirstPassTask = defineTask(import.meta.url, recognizeFirstPass)

export function recognizeAccuratePass(
  input: PassInput & Pick<Pass, "stripOptions">,
  models: Models
): Promise<Pass> {
  const { latinStretch = 1 } = models.modelSet.recognizers.accurate
  const { height, widthScale } = input.stripOptions
  const stripOptions = { height, widthScale: widthScale && latinStretch * widthScale }
  return recognizePass(input, stripOptions, "accurate", models)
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

/** Each reading counts the characters, and so corrects the stretch for the next one. */
async function recognizeLatinPass(input: PassInput, models: Models): Promise<Pass> {
  const { characterWidthPx, minWidthScale, maxWidthScale } = thresholds
  const height = models.modelSet.latinStripHeight
  const unstretchedWidthPx = (height * getLineLength(input.line)) / input.line.height
  let widthScale = thresholds.initialWidthScale
  for (let readingCount = 1; ; readingCount++) {
    const pass = await recognizePass(input, { height, widthScale }, "latin", models)
    // The margins at both ends count as one character.
    const targetWidthPx = characterWidthPx * (pass.characters.length + 1)
    const nextScale = clampNumber(targetWidthPx / unstretchedWidthPx, minWidthScale, maxWidthScale)
    const hasConverged = Math.abs(nextScale / widthScale - 1) < thresholds.widthScaleTolerance
    if (hasConverged || readingCount === thresholds.maxReadingCount) return pass
    widthScale = nextScale
  }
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

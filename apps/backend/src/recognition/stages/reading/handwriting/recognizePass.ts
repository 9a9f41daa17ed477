import type { HandwritingLanguage } from "@margent/shared"

import { scaleHeight } from "../../../geometry/lineGeometry"
import { getLineLength, type TextLine } from "../../../geometry/textLine"
import type { RgbImage } from "../../../image/rasterImage"
import { sampleStrip, type StripOptions } from "../../../image/strip"
import { hasHan, hasLetterOrDigit } from "../../../language/characterClasses"
import type { HandwritingRecognizerName } from "../../../modelSet"
import type { Models } from "../../../runtime/models"
import { defineTask } from "../../../runtime/task"
import { clampNumber, getMean, getSum } from "../../../statistics"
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
  /** The stretch of its strip. Absent for Chinese, which reads best unstretched. */
  widthScale?: number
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

/** Reads `line` in two or three framings, whose errors differ. Takes the first pass's `widthScale`. */
export async function recognizeAccuratePasses(
  { widthScale, ...input }: PassInput & Pick<Pass, "widthScale">,
  models: Models
): Promise<Pass[]> {
  const readFraming = (heightRatio: number, stripOptions: StripOptions): Promise<Pass> => {
    const line = scaleHeight(input.line, heightRatio)
    return recognizePass({ ...input, line }, stripOptions, "accurate", models)
  }
  const { tallHeightRatio, tightHeightRatio, maxShortLength } = thresholds
  if (!widthScale) return [await readFraming(1, {}), await readFraming(tallHeightRatio, {})]

  const { height, accurateStretch } = models.modelSet.latinStrip
  const stretch = accurateStretch * widthScale
  const passes = [await readFraming(1, { widthScale: stretch })]
  const isShort = getLineLength(input.line) <= maxShortLength * input.line.height
  for (const ratio of isShort ? [tallHeightRatio, tightHeightRatio] : [tallHeightRatio]) {
    passes.push(await readFraming(ratio, { height, widthScale: ratio * stretch }))
  }
  return passes
}

export const recognizeAccuratePassesTask = defineTask(
  import.meta.url,
  recognizeAccuratePasses,
  () => "accurate"
)

/** Text that is upside down or in another script yields many glyphs, but few confident ones. */
export function countConfidentGlyphs({ characters }: Pass, isCounted = hasLetterOrDigit): number {
  const glyphs = characters.filter(({ text }) => isCounted(text))
  return getSum(glyphs.map(({ confidence }) => confidence ** thresholds.confidenceExponent))
}

export function getMeanConfidence({ characters }: Pass): number {
  return getMean(characters.map(({ confidence }) => confidence))
}

/** Each reading counts the characters, and so corrects the stretch for the next one. */
async function recognizeLatinPass(input: PassInput, models: Models): Promise<Pass> {
  const { characterWidthPx, minWidthScale, maxWidthScale } = thresholds
  const { height } = models.modelSet.latinStrip
  const unstretchedWidthPx = (height * getLineLength(input.line)) / input.line.height
  let widthScale = thresholds.initialWidthScale
  for (let readingCount = 1; ; readingCount++) {
    const pass = await recognizePass(input, { height, widthScale }, "latin", models)
    // The margins at both ends count as one character.
    const targetWidthPx = characterWidthPx * (pass.characters.length + 1)
    const minScale =
      getMeanConfidence(pass) < thresholds.minCountConfidence ? widthScale : minWidthScale
    const nextScale = clampNumber(targetWidthPx / unstretchedWidthPx, minScale, maxWidthScale)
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
  return { ...reading, steps, widthScale: stripOptions.widthScale }
}

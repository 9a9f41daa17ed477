import type { HandwritingLanguage } from "@margent/shared"

import { scaleHeight } from "../../../geometry/lineGeometry"
import { getLineLength, type TextLine } from "../../../geometry/textLine"
import type { RgbImage } from "../../../image/rasterImage"
import { sampleStrip, type StripOptions } from "../../../image/strip"
import { hasHan, hasLetterOrDigit } from "../../../language/characterClasses"
import type { RecognizerName } from "../../../modelSet"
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
export type Pass = LineReading

export interface FirstPass extends Pass {
  /** The band that the Latin recognizer read. Absent for Chinese. */
  latinLine?: TextLine
}

/** Reads `line` with the small recognizer of its script. */
export async function recognizeFirstPass(input: PassInput, models: Models): Promise<FirstPass> {
  if (input.language !== "en") {
    const pass = await recognizePass(input, {}, "fast", models)
    const minHanCount = thresholds.minHanRatio * countConfidentGlyphs(pass)
    if (countConfidentGlyphs(pass, hasHan) > minHanCount) return pass
  }
  const pass = { ...(await recognizeLatinPass(input, models)), latinLine: input.line }
  if (pass.steps.length >= thresholds.minLetterStepCount * pass.characters.length) return pass

  const line = scaleHeight(input.line, thresholds.tightHeightRatio)
  const tightPass = { ...(await recognizeLatinPass({ ...input, line }, models)), latinLine: line }
  return countConfidentGlyphs(tightPass) > countConfidentGlyphs(pass) ? tightPass : pass
}

export const recognizeFirstPassTask = defineTask(import.meta.url, recognizeFirstPass)

export function recognizeLatinPass(input: PassInput, models: Models): Promise<Pass> {
  return recognizePass(input, models.modelSet.latinStrip, "latin", models)
}

export const recognizeLatinPassTask = defineTask(import.meta.url, recognizeLatinPass)

/** A line with a `letterCount` is Latin, and its strip is stretched to fit that many letters. */
export function recognizeAccuratePass(
  { letterCount, ...input }: PassInput & { letterCount?: number },
  models: Models
): Promise<Pass> {
  const { chineseWidthScale, minWidthScale, maxWidthScale } = thresholds
  if (letterCount === undefined) {
    return recognizePass(input, { widthScale: chineseWidthScale }, "accurate", models)
  }
  const { height, accurateLetterWidthPx } = models.modelSet.latinStrip
  const unstretchedWidthPx = (height * getLineLength(input.line)) / input.line.height
  // The margins at both ends count as one letter.
  const targetWidthPx = accurateLetterWidthPx * (letterCount + 1)
  const widthScale = clampNumber(targetWidthPx / unstretchedWidthPx, minWidthScale, maxWidthScale)
  return recognizePass(input, { height, widthScale }, "accurate", models)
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

export function getMeanConfidence({ characters }: Pass): number {
  return getMean(characters.map(({ confidence }) => confidence))
}

async function recognizePass(
  { image, line, language }: PassInput,
  stripOptions: StripOptions,
  recognizerName: RecognizerName,
  models: Models
): Promise<Pass> {
  const strip = sampleStrip(image, line, stripOptions)
  const reading = await readStrip(strip, models, { recognizerName, candidateCount: Infinity })
  const steps = reading.steps.map(candidates => restrictCandidates(candidates, language))
  return { ...reading, steps }
}

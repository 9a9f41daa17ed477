import { decodeBestPath, type RecognizedCharacter } from "../../../language/ctc"
import type { Models } from "../../../runtime/models"
import { readStrip, type RecognizerInput } from "../runRecognizer"
import { sampleStrip, STRIP_HEIGHT_PX } from "../../../image/strip"
import { isVerticalLine } from "../../../geometry/textLine"
import { hasHan, joinCharacters } from "../../../language/characterClasses"
import { findInkGaps } from "./inkGaps"
import { restorePunctuation } from "./restorePunctuation"
import { preferTraditional } from "../../../language/traditionalChinese"
import { convertToHalfWidth } from "../../../language/typography"

/** Enough for a dropped space or punctuation mark to be listed. */
const CANDIDATE_COUNT = 6
/** Below this, a bar or an underscore is a stroke of the reader's pen between two words. */
const MIN_STROKE_CHARACTER_CONFIDENCE = 0.95

/** A character with the evidence that the recognizer dropped a space before it. */
export interface PrintedCharacter extends RecognizedCharacter {
  spaceProbability: number
  /** The width of blank paper, in line heights. */
  gapWidth: number
}

export interface PrintInput extends Pick<
  RecognizerInput,
  "image" | "line" | "recognizerName" | "widthScale"
> {
  isTraditional?: boolean
  /** Whether all glyphs are as wide as a Han character. */
  isFullWidth?: boolean
}

export async function readPrint(
  { image, line, recognizerName = "fast", widthScale = 1, isTraditional, isFullWidth }: PrintInput,
  models: Models
): Promise<PrintedCharacter[]> {
  const { printWidthScale = 1, printStripHeight = STRIP_HEIGHT_PX } =
    models.modelSet.recognizers[recognizerName]
  // Narrow glyphs need the time steps of a full-size strip.
  const stepScale = isFullWidth ? 1 : STRIP_HEIGHT_PX / printStripHeight
  const strip = sampleStrip(image, line, {
    widthScale: stepScale * Math.max(widthScale, printWidthScale),
    height: printStripHeight,
  })
  const { steps, stepSize } = await readStrip(strip, models, {
    recognizerName,
    candidateCount: CANDIDATE_COUNT,
  })
  const punctuatedSteps = isVerticalLine(line) ? restorePunctuation(steps) : steps
  const preferredSteps = isTraditional ? punctuatedSteps.map(preferTraditional) : punctuatedSteps
  const characters = decodeBestPath(preferredSteps, stepSize, line.height)
  const spaceProbabilities = steps.map(
    candidates => candidates.find(({ text }) => text === " ")?.probability ?? 0
  )
  const isChinese = hasHan(joinCharacters(characters))
  const gaps = findInkGaps(strip)
  return characters.map((character, index) => {
    const from = characters[Math.max(0, index - 1)].peakOffset
    const to = character.peakOffset
    const probabilities = spaceProbabilities.slice(from / stepSize, Math.ceil(to / stepSize))
    const gapWidths = gaps
      .filter(({ start, end }) => (start + end) / 2 > from && (start + end) / 2 <= to)
      .map(({ start, end }) => (end - start) / line.height)
    return {
      ...character,
      text: getPrintedText(character, isChinese),
      alternativeText: preferredSteps[Math.floor(to / stepSize)].at(1)?.text,
      spaceProbability: Math.max(0, ...probabilities),
      gapWidth: Math.max(0, ...gapWidths),
    }
  })
}

function getPrintedText({ text, confidence }: RecognizedCharacter, isChinese: boolean): string {
  if (/[|_]/.test(text) && confidence < MIN_STROKE_CHARACTER_CONFIDENCE) return " "
  return isChinese ? text : convertToHalfWidth(text)
}

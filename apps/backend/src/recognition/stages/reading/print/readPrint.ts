import { isVerticalLine } from "../../../geometry/textLine"
import { sampleStrip, STRIP_HEIGHT_PX } from "../../../image/strip"
import { hasHan, hasKana, joinCharacters } from "../../../language/characterClasses"
import { decodeBestPath, type RecognizedCharacter } from "../../../language/ctc"
import { preferTraditional } from "../../../language/traditionalChinese"
import { convertToHalfWidth } from "../../../language/typography"
import type { Models } from "../../../runtime/models"
import { defineTask } from "../../../runtime/task"
import { readStrip, type RecognizerInput } from "../runRecognizer"
import { READING_THRESHOLDS } from "../thresholds"
import { findInkGaps } from "./inkGaps"
import { restorePunctuation } from "./restorePunctuation"

const thresholds = READING_THRESHOLDS.readPrint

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
    candidateCount: thresholds.candidateCount,
  })
  const punctuatedSteps = isVerticalLine(line) ? restorePunctuation(steps) : steps
  // Japanese has Traditional forms too, but also many that look Simplified.
  const isJapanese = steps.some(([best]) => hasKana(best.text))
  const preferredSteps =
    isTraditional && !isJapanese ? punctuatedSteps.map(preferTraditional) : punctuatedSteps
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
      candidates: preferredSteps[Math.floor(to / stepSize)].slice(1),
      spaceProbability: Math.max(0, ...probabilities),
      gapWidth: Math.max(0, ...gapWidths),
    }
  })
}

export const readPrintTask = defineTask(import.meta.url, readPrint, input => input.recognizerName)

function getPrintedText({ text, confidence }: RecognizedCharacter, isChinese: boolean): string {
  if (/[|_]/.test(text) && confidence < thresholds.minStrokeCharacterConfidence) return " "
  return isChinese ? text : convertToHalfWidth(text)
}

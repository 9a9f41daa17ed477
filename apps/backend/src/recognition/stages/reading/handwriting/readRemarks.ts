import type { HandwritingLanguage } from "@margent/shared"

import { scaleHeight } from "../../../geometry/lineGeometry"
import type { TextLine } from "../../../geometry/textLine"
import type { RgbImage } from "../../../image/rasterImage"
import { hasHan, joinCharacters } from "../../../language/characterClasses"
import type { TaskRunner } from "../../../runtime/task"
import { decodePassesTask, type HandwritingReading } from "./decodePasses"
import {
  type FirstPass,
  getMeanConfidence,
  type Pass,
  type PassInput,
  recognizeAccuratePassTask,
  recognizeFirstPassTask,
  recognizeLatinPassTask,
} from "./recognizePass"
import { HANDWRITING_THRESHOLDS } from "./thresholds"

const thresholds = HANDWRITING_THRESHOLDS.readRemarks

export interface HandwrittenLine extends TextLine, HandwritingReading {}

export interface ReadingContext {
  image: RgbImage
  language: HandwritingLanguage
  /** Print near the remarks. Readers repeat its words, so they get a high prior. */
  printedText?: string
}

export interface RemarksInput extends ReadingContext {
  /** The rows of each remark of a page, in reading order and direction. */
  remarks: readonly TextLine[][]
}

/** Returns the rows of `remarks` with their text and words. */
export async function readRemarks(
  { image, remarks, language, printedText }: RemarksInput,
  runner: TaskRunner
): Promise<HandwrittenLine[][]> {
  const inputs = remarks.flat().map(line => ({ image, line, language }))
  const firstPasses = await Promise.all(
    inputs.map(input => runner.run(recognizeFirstPassTask, input))
  )
  const rereadPasses = selectPassesToReread(firstPasses)
  const passesByRow = firstPasses.map((pass, index) =>
    recognizePasses(inputs[index], pass, rereadPasses.includes(pass), runner)
  )
  // A row is decoded while later ones are read. Awaiting all rows too handles their rejections.
  const [, ...lines] = await Promise.all([
    Promise.all(passesByRow),
    ...remarks.map(rows =>
      decodeRemark(rows, passesByRow.splice(0, rows.length), printedText, runner)
    ),
  ])
  return lines
}

/** Decodes `rows` in order, because each is the context of the next. */
async function decodeRemark(
  rows: readonly TextLine[],
  passesByRow: Promise<Pass[]>[],
  printedText: string | undefined,
  runner: TaskRunner
): Promise<HandwrittenLine[]> {
  const lines: HandwrittenLine[] = []
  for (const [index, row] of rows.entries()) {
    const [passes, nextPasses = []] = await Promise.all(passesByRow.slice(index, index + 2))
    const reading = await runner.run(decodePassesTask, {
      passes,
      lineHeight: row.height,
      previousText: lines.at(-1)?.text,
      nextText: joinCharacters(nextPasses.at(0)?.characters ?? []),
      printedText,
    })
    lines.push({ ...row, ...reading })
  }
  return lines
}

/** Returns all passes over a row. Strips of different heights lead to different errors. */
async function recognizePasses(
  input: PassInput,
  firstPass: FirstPass,
  isReread: boolean,
  runner: TaskRunner
): Promise<Pass[]> {
  const { latinLine } = firstPass
  // On Han characters, the first pass adds more errors than it corrects.
  if (!latinLine) {
    return [isReread ? await runner.run(recognizeAccuratePassTask, input) : firstPass]
  }

  const letterCount = firstPass.characters.length
  const [latinPass, ...accuratePasses] = await Promise.all([
    runner.run(recognizeLatinPassTask, {
      ...input,
      line: scaleHeight(latinLine, thresholds.latinHeightRatio),
    }),
    ...(isReread ? thresholds.accurateHeightRatios : []).map(ratio => {
      const line = scaleHeight(latinLine, ratio)
      return runner.run(recognizeAccuratePassTask, { ...input, line, letterCount })
    }),
  ])
  const isMixed = accuratePasses.some(({ steps }) => steps.some(([{ text }]) => hasHan(text)))
  return isMixed ? accuratePasses : [...accuratePasses, firstPass, latinPass]
}

/** Returns the least confident of `passes` that fit into the accurate recognizer's budget. */
export function selectPassesToReread(passes: Pass[]): Pass[] {
  const sortedPasses = passes.toSorted(
    (first, second) => getMeanConfidence(first) - getMeanConfidence(second)
  )
  const selectedPasses: Pass[] = []
  let stepCount = 0
  for (const pass of sortedPasses) {
    stepCount += pass.steps.length
    if (stepCount <= thresholds.maxAccurateStepCount) selectedPasses.push(pass)
  }
  return selectedPasses
}

export function isLegible({ text, confidence, legibility }: HandwritingReading): boolean {
  if (legibility >= thresholds.minLegibility) return true
  if (/\p{L}/u.test(text)) return confidence >= thresholds.minReadingConfidence
  return /\d/.test(text) && confidence >= thresholds.minNumberConfidence
}

/** Show-through, grain and page edges can look like ink, but do not read as words. */
export function isWriting({ legibility, confidence }: HandwritingReading): boolean {
  return legibility >= thresholds.minLegibility || confidence >= thresholds.minCertainConfidence
}

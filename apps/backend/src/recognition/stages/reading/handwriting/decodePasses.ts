import type { LineSpan } from "../../../geometry/coordinates"
import { joinCharacters } from "../../../language/characterClasses"
import { decodeBestPath, widenPeaks } from "../../../language/ctc"
import { createEnglishModel } from "../../../language/languageModel"
import { defineTask } from "../../../runtime/task"
import type { LineReading } from "../runRecognizer"
import { alignText, createEmissions } from "./alignText"
import { type Hypothesis, rankHypotheses } from "./rankHypotheses"
import { createEmptyPrefix, extendPrefix, type TextPrefix } from "./textPrefix"
import { HANDWRITING_THRESHOLDS } from "./thresholds"
import { assessWord, WORD_PATTERN, type WordAssessment } from "./wordConfidence"

const thresholds = HANDWRITING_THRESHOLDS.decodePasses

export interface HandwrittenWord extends LineSpan, WordAssessment {
  text: string
  /** The UTF-16 offset of `text` in the text of its line. */
  textOffset: number
}

export interface HandwritingReading {
  text: string
  /** The probability of `text` in its best pass, as a geometric mean per character. */
  confidence: number
  /** In nats: the log odds that the row is writing that reads as `text`, rather than a scribble. */
  legibility: number
  words: HandwrittenWord[]
}

interface DecodingInput {
  /** Readings of one line. The first one locates its words. */
  passes: Pick<LineReading, "steps" | "stepSize">[]
  lineHeight: number
  /** The texts of the adjacent rows of the remark. */
  previousText?: string
  nextText?: string
  printedText?: string
}

/** Returns the text that best explains all `passes`. */
export function decodePasses(input: DecodingInput): HandwritingReading {
  const { passes, lineHeight, previousText = "", nextText = "", printedText = "" } = input
  const emptyPrefix = createEmptyPrefix(createEnglishModel(printedText))
  const lineSteps = passes.map(({ steps }) => steps)
  const [best] = rankHypotheses(lineSteps, {
    emptyPrefix,
    precedingText: `${previousText} `,
    followingText: ` ${nextText}`,
  })
  const alignments = lineSteps.map(steps => alignText(createEmissions(steps), best.text))
  const { stepSize } = passes[0]
  const peaks = alignments[0].map(range => ({
    start: range.start * stepSize,
    end: range.end * stepSize,
  }))
  const spans = widenPeaks(peaks, lineHeight)

  const words = Array.from(best.text.matchAll(WORD_PATTERN), ({ 0: text, index }) => {
    const endIndex = index + text.length
    const precedingText = best.text.slice(0, index)
    // The beams of a line differ in few of its words, so each word gets a search of its own.
    const wordSteps = alignments.map((stepRanges, passIndex) =>
      lineSteps[passIndex].slice(stepRanges[index - 1]?.end, stepRanges[endIndex]?.start)
    )
    const context = {
      emptyPrefix,
      precedingText: `${previousText} ${precedingText}`,
      followingText: `${best.text.slice(endIndex)} ${nextText}`,
    }
    const bestPaths = wordSteps.map(steps => joinCharacters(decodeBestPath(steps, 1, 1)))
    return {
      text,
      textOffset: precedingText.trimStart().length,
      start: spans[index].start,
      end: spans[endIndex - 1].end,
      ...assessWord(text, rankHypotheses(wordSteps, context, [text, ...bestPaths])),
    }
  })
  const confidence = Math.exp(best.maxLogLikelihood / Math.max(1, best.text.length))
  const legibility = getLegibility(best, emptyPrefix)
  return { text: best.text.trim(), words, confidence, legibility }
}

export const decodePassesTask = defineTask(import.meta.url, decodePasses, () => "language")

/** Returns only the `legibility` that `decodePasses` gives a row on its own. */
export function decodeLegibility({
  passes,
  printedText = "",
}: Pick<DecodingInput, "passes" | "printedText">): number {
  const emptyPrefix = createEmptyPrefix(createEnglishModel(printedText))
  const lineSteps = passes.map(({ steps }) => steps)
  const [best] = rankHypotheses(lineSteps, { emptyPrefix, precedingText: "", followingText: "" })
  return getLegibility(best, emptyPrefix)
}

export const decodeLegibilityTask = defineTask(import.meta.url, decodeLegibility, () => "language")

function getLegibility({ text, logLikelihood }: Hypothesis, emptyPrefix: TextPrefix): number {
  return logLikelihood + extendPrefix(emptyPrefix, `${text} `).score + getInkBonus(text)
}

/** A longer text is less probable, but explains more ink. */
function getInkBonus(text: string): number {
  const countMatches = (pattern: RegExp): number => text.match(pattern)?.length ?? 0
  return (
    thresholds.letterInkBonus * countMatches(/[a-z\d]/gi) +
    thresholds.hanInkBonus * countMatches(/\p{Script=Han}/gu)
  )
}

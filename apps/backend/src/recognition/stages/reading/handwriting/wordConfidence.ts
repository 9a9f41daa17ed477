import { MAX_ALTERNATIVE_COUNT } from "@margent/shared"

import { getSum } from "../../../statistics"
import type { Hypothesis } from "./rankHypotheses"
import { HANDWRITING_THRESHOLDS } from "./thresholds"

const thresholds = HANDWRITING_THRESHOLDS.wordConfidence

export const WORD_PATTERN = /\p{Script=Han}|[a-z\d]+(?:'[a-z]+)*/giu
const OUTER_PUNCTUATION = /^[^\p{L}\d]+|[^\p{L}\d]+$/gu

export interface WordAssessment {
  /** The probability that the word is right. */
  confidence: number
  isLowConfidence: boolean
  /** Other readings of a low-confidence word, the most probable first. */
  alternatives: string[]
}

/** `hypotheses` are the readings of the steps of `word`, the best first, and include `word`. */
export function assessWord(word: string, hypotheses: Hypothesis[]): WordAssessment {
  const isMatch = ({ text }: Hypothesis): boolean => getKey(text) === getKey(word)
  const matches = hypotheses.filter(isMatch)
  const competitors = hypotheses.filter(hypothesis => !isMatch(hypothesis))
  const getWeight = (group: Hypothesis[]): number =>
    getSum(group.map(({ score }) => Math.exp((score - matches[0].score) / thresholds.temperature)))

  const margin = Math.min(
    thresholds.maxMargin,
    Math.log(getWeight(matches) / getWeight(competitors))
  )
  // How far the word prior moved the reading from what the recognizers prefer.
  const priorShift =
    Math.max(...hypotheses.map(other => other.logLikelihood)) - matches[0].logLikelihood
  // Low for a scribble, even if no other word explains it better.
  const fit = matches[0].logLikelihood / word.length
  const logit =
    thresholds.bias +
    thresholds.marginWeight * margin -
    thresholds.priorShiftWeight * priorShift +
    thresholds.fitWeight * fit
  const confidence = 1 / (1 + Math.exp(-logit))
  const isLowConfidence = confidence < thresholds.minConfidence
  return {
    confidence,
    isLowConfidence,
    alternatives: isLowConfidence ? listAlternatives(competitors) : [],
  }
}

function listAlternatives(competitors: Hypothesis[]): string[] {
  const textsByKey = new Map<string, string>()
  for (const { text } of competitors) {
    const key = getKey(text)
    if (key !== "" && !textsByKey.has(key)) textsByKey.set(key, text.replace(OUTER_PUNCTUATION, ""))
  }
  return [...textsByKey.values()].slice(0, MAX_ALTERNATIVE_COUNT)
}

function getKey(text: string): string {
  return text.toLowerCase().match(WORD_PATTERN)?.join(" ") ?? ""
}

import { hasHan } from "../../../language/characterClasses"
import { splitChineseWords } from "../../../language/chineseWords"
import type { CtcCandidate } from "../../../language/ctc"
import { getMean, getSum } from "../../../statistics"
import { createEmissions, getLogLikelihood } from "./alignText"
import { searchTexts } from "./beamSearch"
import { extendPrefix, type TextPrefix } from "./textPrefix"
import { HANDWRITING_THRESHOLDS } from "./thresholds"

const thresholds = HANDWRITING_THRESHOLDS.rankHypotheses

export interface Hypothesis {
  text: string
  /** Under all passes together. */
  logLikelihood: number
  /** Under the pass that explains `text` best. */
  maxLogLikelihood: number
  /** With the word priors. */
  score: number
}

export interface TextContext {
  emptyPrefix: TextPrefix
  precedingText: string
  followingText: string
}

/** Returns `knownTexts` and the probable texts of `passes` in `context`, the best first. */
export function rankHypotheses(
  passes: CtcCandidate[][][],
  context: TextContext,
  knownTexts: string[] = []
): Hypothesis[] {
  const start = extendPrefix(context.emptyPrefix, context.precedingText)
  const rightContext = `${context.followingText.split(" ", 2).join(" ")} `
  const passEmissions = passes.map(createEmissions)
  const texts = [...knownTexts, ...passes.flatMap(steps => searchTexts(steps, start))]
  return [...new Map(texts.toReversed().map(text => [text.toLowerCase(), text])).values()]
    .map(text => {
      const logLikelihoods = passEmissions.map(emissions => getLogLikelihood(emissions, text))
      const logLikelihood = combineLikelihoods(logLikelihoods)
      const prior =
        extendPrefix(start, text + rightContext).score + scoreChineseWords(text, context)
      const maxLogLikelihood = Math.max(...logLikelihoods)
      return { text, logLikelihood, maxLogLikelihood, score: logLikelihood + prior }
    })
    .sort((first, second) => second.score - first.score)
}

/** A power mean. Under a geometric mean, a pass that drops a word would veto that word. */
function combineLikelihoods(logLikelihoods: number[]): number {
  const scale = thresholds.disagreementScale
  return scale * Math.log(getMean(logLikelihoods.map(value => Math.exp(value / scale))))
}

function scoreChineseWords(text: string, { precedingText, followingText }: TextContext): number {
  const head = precedingText.trimEnd().slice(-thresholds.chineseContextLength)
  const tail = followingText.trimStart().slice(0, thresholds.chineseContextLength)
  if (!hasHan(head + text + tail)) return 0
  const words = splitChineseWords(head + text + tail).filter(hasHan)
  return thresholds.chineseWordBonus * getSum(words.map(word => word.length - 1))
}

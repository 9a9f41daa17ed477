import type { CtcCandidate } from "../../../language/ctc"
import { getMean } from "../../../statistics"
import { searchHypotheses } from "./beamSearch"
import { getCtcLogLikelihood } from "./ctcLikelihood"
import type { LanguageModel } from "../../../language/languageModel"

/** Nats. A pass loses its influence on a text that it scores this far below another pass. */
const DISAGREEMENT_SCALE = 6

export interface HandwritingReading {
  text: string
  /** The recognizer's probability of `text`, as a geometric mean per character. */
  confidence: number
}

/** Returns the text that best explains all `passes` of the recognizer over one line. */
export function decodePasses(passes: CtcCandidate[][][], model: LanguageModel): HandwritingReading {
  const hypotheses = passes.flatMap(steps => searchHypotheses(steps, model))
  const { text, logLikelihood } = hypotheses
    .map(({ text, languageScore }) => {
      const logLikelihood = combineLikelihoods(
        passes.map(steps => getCtcLogLikelihood(steps, text))
      )
      return { text, logLikelihood, score: logLikelihood + languageScore }
    })
    .reduce((best, hypothesis) => (hypothesis.score > best.score ? hypothesis : best))
  return { text: text.trim(), confidence: Math.exp(logLikelihood / Math.max(1, text.length)) }
}

/** A power mean. Under a geometric mean, a pass that drops a word would veto that word. */
function combineLikelihoods(logLikelihoods: number[]): number {
  const roots = logLikelihoods.map(logLikelihood => Math.exp(logLikelihood / DISAGREEMENT_SCALE))
  return DISAGREEMENT_SCALE * Math.log(getMean(roots))
}

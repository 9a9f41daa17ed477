import type { CtcCandidate } from "../../../language/ctc"
import { getSum } from "../../../statistics"
import { getClassProbabilities } from "./ctcLikelihood"
import { ENGLISH_CHARACTERS } from "./stepCandidates"

/** The output that tools/training/reading adds to a recognizer: one logit per step and class. */
export const LATIN_LOGITS_NAME = "latin_logits"
export const LATIN_CLASS_TEXTS = ["", ...ENGLISH_CHARACTERS]
/** Below 1, because the recognizer is overconfident on handwriting. */
const RECOGNIZER_WEIGHT = 0.5
/** Of a step's total probability. Less probable classes cannot change a decoding. */
const MIN_CANDIDATE_RATIO = 1e-4

/** Returns the recognizer's logits for one step, to which those of the head are added. */
export function getRecognizerLogits(candidates: CtcCandidate[]): number[] {
  return getClassProbabilities(candidates, LATIN_CLASS_TEXTS).map(
    probability => RECOGNIZER_WEIGHT * Math.log(probability)
  )
}

/**
 * Redistributes the total probability of one step's `candidates` by `headLogits`. The head knows
 * neither letter case nor Chinese, so the recognizer alone decides both.
 */
export function correctCandidates(
  candidates: CtcCandidate[],
  headLogits: ArrayLike<number>
): CtcCandidate[] {
  if (!LATIN_CLASS_TEXTS.includes(candidates[0].text.toLowerCase())) return candidates
  // The geometric mean of the original and the corrected distribution reads better than either.
  const probabilities = getClassProbabilities(candidates, LATIN_CLASS_TEXTS)
  const weights = getRecognizerLogits(candidates).map((logit, classIndex) =>
    Math.sqrt(probabilities[classIndex] * Math.exp(logit + headLogits[classIndex]))
  )
  const totalProbability = getSum(candidates.map(({ probability }) => probability))
  const scale = totalProbability / getSum(weights)
  const casedTexts = new Map(candidates.map(({ text }) => [text.toLowerCase(), text]))
  return LATIN_CLASS_TEXTS.map((text, classIndex) => ({
    text: casedTexts.get(text) ?? text,
    probability: scale * weights[classIndex],
  }))
    .filter(({ probability }) => probability >= MIN_CANDIDATE_RATIO * totalProbability)
    .sort((first, second) => second.probability - first.probability)
}

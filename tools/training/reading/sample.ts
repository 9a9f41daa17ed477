import { getCtcLogLikelihood } from "@margent/backend/recognition/stages/reading/handwriting/ctcLikelihood"
import {
  getRecognizerLogits,
  LATIN_CLASS_TEXTS,
} from "@margent/backend/recognition/stages/reading/handwriting/latinHead"
import { restrictCandidates } from "@margent/backend/recognition/stages/reading/handwriting/stepCandidates"
import type { CtcCandidate } from "@margent/backend/recognition/language/ctc"

/** Nats. A strip that fits its text worse than this is illegible or shows another line. */
const MAX_LOSS_PER_CHARACTER = 3

/** One pass of the recognizer over a labelled strip. */
export interface Sample {
  /** Row-major [channelCount, stepCount]. */
  features: Float32Array
  stepCount: number
  /** For each step, the recognizer's logit of each class. */
  logits: number[][]
  /** The class of each character of the text. */
  labels: number[]
}

/** Returns undefined if the recognizer's `steps` contradict `text`. */
export function createSample(
  features: Float32Array,
  steps: CtcCandidate[][],
  text: string
): Sample | undefined {
  const latinSteps = steps.map(candidates => restrictCandidates(candidates, "en"))
  const knownCharacters = [...text.toLowerCase()].filter(character =>
    LATIN_CLASS_TEXTS.includes(character)
  )
  const knownText = knownCharacters.join("").replace(/ +/g, " ").trim()
  const loss = -getCtcLogLikelihood(latinSteps, knownText)
  if (loss > MAX_LOSS_PER_CHARACTER * knownText.length) return undefined
  return {
    features,
    stepCount: steps.length,
    logits: latinSteps.map(getRecognizerLogits),
    labels: [...knownText].map(character => LATIN_CLASS_TEXTS.indexOf(character)),
  }
}

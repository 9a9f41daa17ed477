import type { HandwritingLanguage } from "@margent/shared"

import type { RgbImage } from "../image/rasterImage"
import type { CtcCandidate } from "../inference/ctc"
import type { Models } from "../inference/models"
import { runRecognizer } from "../inference/runRecognizer"
import type { TextLine } from "../lines/textLine"
import type { RecognizerName } from "../modelSet"
import { getMean } from "../statistics"
import { searchHypotheses } from "./beamSearch"
import { getCtcLogLikelihood } from "./ctcLikelihood"
import { getEnglishModel, type LanguageModel } from "./languageModel"
import { restrictCandidates } from "./stepCandidates"

/** Handwritten Latin letters are often narrower than a CTC step. Stretching hurts Chinese. */
const LATIN_WIDTH_SCALE = 1.5
const CANDIDATE_COUNT = 12
/** A reading at least this confident is not compared with one at the other width. */
const MIN_SINGLE_PASS_CONFIDENCE = 0.97

export interface HandwritingInput {
  image: RgbImage
  line: TextLine
  language: HandwritingLanguage
  recognizerName: RecognizerName
}

export interface HandwritingReading {
  text: string
  /** The recognizer's probability of `text`, as a geometric mean per character. */
  confidence: number
}

export async function readHandwriting(
  { language, ...input }: HandwritingInput,
  models: Models
): Promise<HandwritingReading> {
  async function readSteps(widthScale: number): Promise<CtcCandidate[][]> {
    const options = { widthScale, candidateCount: CANDIDATE_COUNT }
    const { steps } = await runRecognizer({ ...input, ...options }, models)
    return steps.map(candidates => restrictCandidates(candidates, language))
  }

  const steps = await readSteps(1)
  const reading = decodePasses([steps], getEnglishModel())
  if (reading.confidence >= MIN_SINGLE_PASS_CONFIDENCE || isChinese(reading.text)) return reading
  return decodePasses([steps, await readSteps(LATIN_WIDTH_SCALE)], getEnglishModel())
}

function isChinese(text: string): boolean {
  const hanCount = text.match(/\p{Script=Han}/gu)?.length ?? 0
  return 2 * hanCount > (text.match(/[a-z]/gi)?.length ?? 0)
}

/** Returns the text that best explains all `passes` of the recognizer over one line. */
export function decodePasses(passes: CtcCandidate[][][], model: LanguageModel): HandwritingReading {
  const hypotheses = passes.flatMap(steps => searchHypotheses(steps, model))
  const { text, logLikelihood } = hypotheses
    .map(({ text, languageScore }) => {
      const logLikelihood = getMean(passes.map(steps => getCtcLogLikelihood(steps, text)))
      return { text, logLikelihood, score: logLikelihood + languageScore }
    })
    .reduce((best, hypothesis) => (hypothesis.score > best.score ? hypothesis : best))
  return { text: text.trim(), confidence: Math.exp(logLikelihood / Math.max(1, text.length)) }
}

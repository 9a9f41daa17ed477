import type { HandwritingLanguage } from "@margent/shared"

import type { RgbImage } from "../../../image/rasterImage"
import { sampleStrip } from "../../../image/strip"
import type { CtcCandidate } from "../../../language/ctc"
import { getEnglishModel } from "../../../language/languageModel"
import type { RecognizerName } from "../../../modelSet"
import type { LoadedRecognizer, Models } from "../../../runtime/models"
import { defineTask } from "../../../runtime/task"
import { recognizeSteps } from "../runRecognizer"
import { decodePasses, type HandwritingReading } from "./decodePasses"
import { type LatinStripOptions, sampleLatinStrip } from "./handwritingStrip"
import { correctCandidates, LATIN_CLASS_TEXTS, LATIN_LOGITS_NAME } from "./latinHead"
import type { LinePreview } from "./previewLine"
import { removeSlant } from "./removeSlant"
import { restrictCandidates } from "./stepCandidates"

/** A reading at least this confident needs no second pass. */
const MIN_SINGLE_PASS_CONFIDENCE = 0.8
/** Wider than the first pass, whose stroke pitch is overestimated when the ink is faint. */
const SECOND_PASS_OPTIONS: LatinStripOptions = { minWidthScale: 1.2, stretch: 1.15 }

export interface HandwritingInput extends LinePreview {
  image: RgbImage
  language: HandwritingLanguage
  recognizerName: RecognizerName
}

export async function readHandwriting(
  { image, line, isChinese, language, recognizerName }: HandwritingInput,
  models: Models
): Promise<HandwritingReading> {
  const recognizer = await models.getRecognizer(recognizerName)
  const languageModel = getEnglishModel()
  if (isChinese && language !== "en") {
    const pass = await readPass(sampleStrip(image, line), recognizer, language)
    return decodePasses([pass], languageModel)
  }

  const firstPass = await readLatinPass(sampleLatinStrip(image, line), recognizer, language)
  const reading = decodePasses([firstPass], languageModel)
  if (reading.confidence >= MIN_SINGLE_PASS_CONFIDENCE) return reading
  const uprightStrip = removeSlant(sampleLatinStrip(image, line, SECOND_PASS_OPTIONS))
  const secondPass = await readLatinPass(uprightStrip, recognizer, language)
  return decodePasses([firstPass, secondPass], languageModel)
}

export const readHandwritingTask = defineTask(
  import.meta.url,
  readHandwriting,
  input => input.recognizerName
)

/** Returns the candidates of each time step within the alphabet of `language`. */
async function readPass(
  strip: RgbImage,
  recognizer: LoadedRecognizer,
  language: HandwritingLanguage
): Promise<CtcCandidate[][]> {
  const { steps } = await recognizeSteps(strip, recognizer, Infinity)
  return steps.map(candidates => restrictCandidates(candidates, language))
}

/** Like `readPass`, corrected by the Latin head if `recognizer` has one. */
async function readLatinPass(
  strip: RgbImage,
  recognizer: LoadedRecognizer,
  language: HandwritingLanguage
): Promise<CtcCandidate[][]> {
  const hasHead = recognizer.session.outputNames.includes(LATIN_LOGITS_NAME)
  if (!hasHead) return readPass(strip, recognizer, language)
  const { steps, outputs } = await recognizeSteps(strip, recognizer, Infinity, [LATIN_LOGITS_NAME])
  const logits = outputs[LATIN_LOGITS_NAME].data as Float32Array
  const classCount = LATIN_CLASS_TEXTS.length
  return steps.map((candidates, stepIndex) =>
    correctCandidates(
      restrictCandidates(candidates, language),
      logits.subarray(stepIndex * classCount, (stepIndex + 1) * classCount)
    )
  )
}

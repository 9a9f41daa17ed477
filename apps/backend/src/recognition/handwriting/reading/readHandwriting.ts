import type { HandwritingLanguage } from "@margent/shared"

import type { RgbImage } from "../../image/rasterImage"
import type { CtcCandidate } from "../../inference/ctc"
import type { Models } from "../../inference/models"
import { readStrip } from "../../inference/runRecognizer"
import { sampleStrip, type Strip } from "../../lines/strip"
import type { RecognizerName } from "../../modelSet"
import { clampNumber } from "../../statistics"
import { decodePasses, type HandwritingReading } from "./decodePasses"
import { measureStrokePitch, sampleInkStrip } from "./handwritingStrip"
import { getEnglishModel } from "./languageModel"
import type { LinePreview } from "./previewLine"
import { restrictCandidates } from "./stepCandidates"

/** Strip columns between pen strokes. Unstretched letters are often narrower than a CTC step. */
const STROKE_PITCH_PX = 18
const MIN_WIDTH_SCALE = 0.8
const MAX_WIDTH_SCALE = 2.8
const CANDIDATE_COUNT = 16
/** A reading at least this confident needs no second pass. */
const MIN_SINGLE_PASS_CONFIDENCE = 0.9
/** The second pass also sees long ascenders and descenders, and at full contrast. */
const SECOND_PASS_HEIGHT_SCALE = 1.25

export interface HandwritingInput extends LinePreview {
  image: RgbImage
  language: HandwritingLanguage
  recognizerName: RecognizerName
}

export async function readHandwriting(
  { image, line, isChinese, language, recognizerName }: HandwritingInput,
  models: Models
): Promise<HandwritingReading> {
  const passes: CtcCandidate[][][] = []

  async function addPass(strip: Strip): Promise<HandwritingReading> {
    const options = { recognizerName, candidateCount: CANDIDATE_COUNT }
    const { steps } = await readStrip(strip, models, options)
    passes.push(steps.map(candidates => restrictCandidates(candidates, language)))
    return decodePasses(passes, getEnglishModel())
  }

  const plainStrip = sampleStrip(image, line)
  if (isChinese && language !== "en") return addPass(plainStrip)

  const strokePitch = measureStrokePitch(plainStrip)
  const widthScale = clampNumber(STROKE_PITCH_PX / strokePitch, MIN_WIDTH_SCALE, MAX_WIDTH_SCALE)
  const reading = await addPass(sampleStrip(image, line, { widthScale }))
  if (reading.confidence >= MIN_SINGLE_PASS_CONFIDENCE) return reading
  const tallLine = { ...line, height: SECOND_PASS_HEIGHT_SCALE * line.height }
  return addPass(sampleInkStrip(image, tallLine, SECOND_PASS_HEIGHT_SCALE * widthScale))
}

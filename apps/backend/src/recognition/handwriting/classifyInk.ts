import type { LineSpan } from "../coordinates"
import type { RgbImage } from "../image/rasterImage"
import type { Models } from "../inference/models"
import { sampleStrip, STRIP_HEIGHT_PX } from "../lines/strip"
import type { TextLine } from "../lines/textLine"
import { type ColoredSteps, measureInkColors } from "./inkColor"
import { convertToGrey, getInkDensity } from "./inkDensity"
import {
  INK_STEP_WIDTH_PX,
  PIXEL_CLASSIFIER_PATH,
  runInkHead,
  runPixelClassifier,
} from "./inkNetworks"
import { combineSteps, type InkStep, segmentInk } from "./inkSpans"

/** Steps of context, or of blank paper, that a network gets before and after those it classifies. */
const CONTEXT_STEP_COUNT = 4
/** Below this probability of handwriting, the pixel classifier's result is final. */
const MIN_CANDIDATE_PROBABILITY = 0.1
/** A line with more candidate steps than this may be neat handwriting throughout. */
const WHOLE_LINE_CANDIDATE_RATIO = 0.15
/** A printed word that is missing from an excerpt is worse than a handwritten one left in it. */
const MIN_EXCLUSION_CONFIDENCE = 0.9
/** In line heights. One glyph is too little evidence. */
const MIN_EXCLUSION_LENGTH = 1.2

export interface ClassifierInput {
  image: RgbImage
  line: TextLine
}

export interface LineInk extends ColoredSteps {
  /** Image pixels along the line per time step. */
  stepSize: number
}

/** Indexes of time steps, excluding `endIndex`. */
interface StepRange {
  startIndex: number
  endIndex: number
}

/** A cascade: the cheap network rules out plain print, and both networks judge the rest. */
export async function classifyInk(
  { image, line }: ClassifierInput,
  models: Models
): Promise<LineInk> {
  const strip = sampleStrip(image, line)
  const densities = getInkDensity(convertToGrey(strip))
  const stepCount = Math.round(strip.width / INK_STEP_WIDTH_PX)
  const pixelClassifier = await models.getClassifier(PIXEL_CLASSIFIER_PATH)
  const wholeStrip = cropSteps(densities, { startIndex: 0, endIndex: stepCount })
  const steps = removeContext(await runPixelClassifier(pixelClassifier, wholeStrip))

  const { recognizers, inkHeadPath } = models.modelSet
  for (const range of findCandidateRanges(steps)) {
    const inkHead = await models.getClassifier(recognizers.fast.modelPath, inkHeadPath)
    const headSteps = removeContext(await runInkHead(inkHead, cropSteps(densities, range)))
    headSteps.forEach((headStep, offset) => {
      steps[range.startIndex + offset] = combineSteps(steps[range.startIndex + offset], headStep)
    })
  }
  const colors = measureInkColors(strip, densities, stepCount)
  return { steps, colors, stepSize: INK_STEP_WIDTH_PX * strip.columnSize }
}

/** Returns the parts of a line that are clearly handwritten, and so belong in no excerpt. */
export async function findHandwrittenSpans(
  input: ClassifierInput,
  models: Models
): Promise<LineSpan[]> {
  const { steps, stepSize } = await classifyInk(input, models)
  return segmentInk(steps, stepSize).filter(
    ({ inkClass, confidence, start, end }) =>
      inkClass === "handwriting" &&
      confidence >= MIN_EXCLUSION_CONFIDENCE &&
      end - start >= MIN_EXCLUSION_LENGTH * input.line.height
  )
}

function findCandidateRanges(steps: InkStep[]): StepRange[] {
  const candidates = steps.filter(({ handwriting }) => handwriting >= MIN_CANDIDATE_PROBABILITY)
  if (candidates.length > WHOLE_LINE_CANDIDATE_RATIO * steps.length) {
    return [{ startIndex: 0, endIndex: steps.length }]
  }
  const ranges: StepRange[] = []
  steps.forEach(({ handwriting }, stepIndex) => {
    if (handwriting < MIN_CANDIDATE_PROBABILITY) return
    const startIndex = Math.max(0, stepIndex - CONTEXT_STEP_COUNT)
    const endIndex = Math.min(steps.length, stepIndex + 1 + CONTEXT_STEP_COUNT)
    const lastRange = ranges.at(-1)
    if (lastRange && startIndex - lastRange.endIndex <= 2 * CONTEXT_STEP_COUNT) {
      lastRange.endIndex = endIndex
    } else {
      ranges.push({ startIndex, endIndex })
    }
  })
  return ranges
}

/** Returns the columns of a range of steps and of its context, which is blank beyond the strip. */
function cropSteps(densities: Float32Array, { startIndex, endIndex }: StepRange): Float32Array {
  const stripWidth = densities.length / STRIP_HEIGHT_PX
  const left = (startIndex - CONTEXT_STEP_COUNT) * INK_STEP_WIDTH_PX
  const right = (endIndex + CONTEXT_STEP_COUNT) * INK_STEP_WIDTH_PX
  const [sourceLeft, sourceRight] = [Math.max(left, 0), Math.min(right, stripWidth)]
  const crop = new Float32Array((right - left) * STRIP_HEIGHT_PX)
  for (let row = 0; row < STRIP_HEIGHT_PX; row++) {
    const source = densities.subarray(row * stripWidth + sourceLeft, row * stripWidth + sourceRight)
    crop.set(source, row * (right - left) + sourceLeft - left)
  }
  return crop
}

function removeContext(steps: InkStep[]): InkStep[] {
  return steps.slice(CONTEXT_STEP_COUNT, -CONTEXT_STEP_COUNT)
}

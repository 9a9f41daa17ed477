import type { TextLine } from "../../geometry/textLine"
import { getInkDensity } from "../../image/inkDensity"
import type { RgbImage } from "../../image/rasterImage"
import { sampleGreyStrip, STRIP_HEIGHT_PX } from "../../image/strip"
import type { Models } from "../../runtime/models"
import { defineTask, type TaskRunner } from "../../runtime/task"
import { findRuns, getMean, getSum } from "../../statistics"
import type { TargetLine } from "../page"
import { measureInkColors, type StepColors } from "./inkColor"
import {
  INK_STEP_WIDTH_PX,
  PIXEL_CLASSIFIER_PATH,
  runInkHead,
  runPixelClassifier,
} from "./inkNetworks"
import {
  combineSteps,
  type InkSpan,
  type InkStep,
  isClearHandwriting,
  segmentInk,
} from "./inkSpans"

/** Selects the steps that the pixel classifier passes on to the ink head. */
interface CandidateThresholds {
  /** The least probability of handwriting at one step. */
  minProbability: number
  /** The least sum of these probabilities over a range of steps. */
  minProbabilitySum: number
}

/** Passes on about one glyph of handwriting, and almost no print. */
const FAST_THRESHOLDS: CandidateThresholds = { minProbability: 0.3, minProbabilitySum: 2.5 }
/** Also passes on neat handwriting, which the pixel classifier takes for print. */
const THOROUGH_THRESHOLDS: CandidateThresholds = { minProbability: 0.04, minProbabilitySum: 0.3 }
/** The steps on each side of a candidate that the ink head classifies with it. */
const CONTEXT_STEP_COUNT = 8
/** A line with a higher mean probability of handwriting may be neat handwriting throughout. */
const MIN_WHOLE_LINE_PROBABILITY = 0.15

export interface ClassifierInput {
  image: RgbImage
  line: TextLine
}

export interface LineInk {
  line: TextLine
  steps: InkStep[]
  /** Image pixels along the line per time step. */
  stepSize: number
}

export interface ClassifiedLine extends LineInk {
  colors: StepColors
}

/** Indexes of time steps, excluding `end`. */
interface StepRange {
  start: number
  end: number
}

/** Returns the class probabilities and the ink color of each time step of `line`. */
export async function classifyInk(input: ClassifierInput, models: Models): Promise<ClassifiedLine> {
  const lineInk = await classifyShapes({ ...input, isThorough: true }, models)
  return { ...lineInk, colors: measureInkColors(input.image, input.line) }
}

export const classifyInkTask = defineTask(import.meta.url, classifyInk)

/** Returns `lines` with their handwritten parts as `excludedSpans`. */
export function excludeHandwriting(
  image: RgbImage,
  lines: readonly TargetLine[],
  runner: TaskRunner
): Promise<TargetLine[]> {
  return Promise.all(
    lines.map(async targetLine => ({
      ...targetLine,
      excludedSpans: await runner.run(findHandwrittenSpansTask, { image, line: targetLine.line }),
    }))
  )
}

/** Returns the parts of `line` that are clearly handwritten, and so belong in no excerpt. */
export async function findHandwrittenSpans(
  input: ClassifierInput,
  models: Models
): Promise<InkSpan[]> {
  const { steps, stepSize } = await classifyShapes({ ...input, isThorough: false }, models)
  return segmentInk(steps, stepSize).filter(span => isClearHandwriting(span))
}

export const findHandwrittenSpansTask = defineTask(import.meta.url, findHandwrittenSpans)

/** A cascade: the cheap network rules out plain print, and both networks classify the rest. */
export async function classifyShapes(
  { image, line, isThorough }: ClassifierInput & { isThorough: boolean },
  models: Models
): Promise<LineInk> {
  const strip = sampleGreyStrip(image, line)
  const densities = getInkDensity(strip)
  const stepCount = Math.ceil(strip.width / INK_STEP_WIDTH_PX)
  const pixelClassifier = await models.getSession(PIXEL_CLASSIFIER_PATH)
  const wholeStrip = cropSteps(densities, { start: 0, end: stepCount })
  const steps = await runPixelClassifier(pixelClassifier, wholeStrip)

  const { recognizers, inkHeadPath } = models.modelSet
  const thresholds = isThorough ? THOROUGH_THRESHOLDS : FAST_THRESHOLDS
  for (const range of findCandidateRanges(steps, thresholds)) {
    const inkHead = await models.getSession(recognizers.fast.modelPath, inkHeadPath)
    const headSteps = await runInkHead(inkHead, cropSteps(densities, range))
    headSteps.forEach((headStep, offset) => {
      steps[range.start + offset] = combineSteps(steps[range.start + offset], headStep)
    })
  }
  return { line, steps, stepSize: INK_STEP_WIDTH_PX * strip.columnSize }
}

export const classifyShapesTask = defineTask(import.meta.url, classifyShapes)

function findCandidateRanges(steps: InkStep[], thresholds: CandidateThresholds): StepRange[] {
  const probabilities = steps.map(({ handwriting }) => handwriting)
  if (getMean(probabilities) >= MIN_WHOLE_LINE_PROBABILITY) return [{ start: 0, end: steps.length }]

  const isInRange = steps.map(() => false)
  probabilities.forEach((probability, index) => {
    if (probability < thresholds.minProbability) return
    isInRange.fill(true, Math.max(0, index - CONTEXT_STEP_COUNT), index + CONTEXT_STEP_COUNT + 1)
  })
  return findRuns(isInRange).filter(
    ({ start, end }) => getSum(probabilities.slice(start, end)) >= thresholds.minProbabilitySum
  )
}

/** Returns the columns of a range of steps. Those beyond the end of the strip are blank. */
function cropSteps(densities: Float32Array, { start, end }: StepRange): Float32Array {
  const stripWidth = densities.length / STRIP_HEIGHT_PX
  const left = start * INK_STEP_WIDTH_PX
  const right = end * INK_STEP_WIDTH_PX
  const crop = new Float32Array((right - left) * STRIP_HEIGHT_PX)
  for (let rowIndex = 0; rowIndex < STRIP_HEIGHT_PX; rowIndex++) {
    const row = densities.subarray(rowIndex * stripWidth, (rowIndex + 1) * stripWidth)
    crop.set(row.subarray(left, right), rowIndex * (right - left))
  }
  return crop
}

import { getLineLength, type TextLine } from "../../geometry/textLine"
import type { TaskRunner } from "../../runtime/task"
import { getSum } from "../../statistics"
import { sampleProfiles } from "../marks/coveredSpans"
import type { SegmentedPage, TargetLine } from "../page"
import { runInkHeadTask } from "./inkHead"
import {
  type InkClass,
  type InkSpan,
  type InkStep,
  isClearHandwriting,
  segmentInk,
  STEP_LENGTH,
} from "./inkSpans"
import { isLoosePaper } from "./loosePaper"
import { REMARK_THRESHOLDS } from "./thresholds"

const thresholds = REMARK_THRESHOLDS.classifyInk

/** In line heights: the middle of a line, which its neighbors do not reach. */
const PROFILE_DEPTHS = [-0.15, 0, 0.15]
const INK_MAP_NAMES = ["print", "handwriting", "page"] as const
/** Probable handwriting, so that the ink head decides. */
const LOOSE_PAPER_PRIOR: MapValues = { print: 0, handwriting: 2 / 3, page: 1 }

type MapValues = Record<(typeof INK_MAP_NAMES)[number], number>
export type SegmentedImage = Pick<SegmentedPage, "image" | "maps">

interface MapStep extends InkStep {
  page: number
}

/** Returns `lines` with their clearly handwritten parts as `excludedSpans`. */
export function excludeHandwriting(
  page: SegmentedImage,
  lines: readonly TargetLine[],
  runner: TaskRunner
): Promise<TargetLine[]> {
  return Promise.all(
    lines.map(async targetLine => {
      const spans = await classifyInk(page, targetLine.line, runner)
      return { ...targetLine, excludedSpans: spans.filter(isClearHandwriting) }
    })
  )
}

/** Splits `line` into print and handwriting. */
export async function classifyInk(
  page: SegmentedImage,
  line: TextLine,
  runner: TaskRunner
): Promise<InkSpan[]> {
  const stepSize = STEP_LENGTH * line.height
  const spans = segmentInk(await classifySteps(page, line, runner), stepSize)
  if (!isLoosePaper(page.maps)) return spans

  // The ink head takes neat words for print, which is improbable on such paper.
  const mapSteps = sampleMaps(page, line).map(values => createMapStep({ ...values, page: 1 }))
  const mapSpans = segmentInk(mapSteps, stepSize)
  const minLength = thresholds.minMapLengthRatio * getHandwrittenLength(spans)
  return getHandwrittenLength(mapSpans) > minLength ? mapSpans : spans
}

function getHandwrittenLength(spans: InkSpan[]): number {
  return getSum(spans.filter(isClearHandwriting).map(({ start, end }) => end - start))
}

/** Returns the class of each step of `line`. The ink head checks what the maps call handwriting. */
async function classifySteps(
  page: SegmentedImage,
  line: TextLine,
  runner: TaskRunner
): Promise<InkStep[]> {
  const isBookPage = !isLoosePaper(page.maps)
  const mapSteps = sampleMaps(page, line).map(values =>
    createMapStep(isBookPage ? values : LOOSE_PAPER_PRIOR)
  )
  if (getClassLength(mapSteps, "handwriting") < thresholds.minMapLength) return mapSteps

  const headSteps = await runner.run(runInkHeadTask, { image: page.image, line })
  const steps = mapSteps.map((mapStep, index) =>
    combineSteps(mapStep, resampleValue(headSteps, index, mapSteps.length))
  )
  return isBookPage ? resolveUncertainLine(steps, mapSteps) : steps
}

/**
 * The head is uncertain of neat characters with few strokes. Returns `steps` with higher odds of
 * handwriting if it is uncertain of a line on which the maps show handwriting and no print.
 */
export function resolveUncertainLine(steps: InkStep[], mapSteps: InkStep[]): InkStep[] {
  const { minLength, minMapRatio, maxRatio, oddsGain } = thresholds.uncertainLine
  const isMapCertain =
    getClassLength(mapSteps, "handwriting") >= minLength &&
    getHandwritingRatio(mapSteps) >= minMapRatio
  if (!isMapCertain || getHandwritingRatio(steps) > maxRatio) return steps
  return steps.map(({ other, print, handwriting }) => {
    const scale = (print + handwriting) / (print + oddsGain * handwriting || 1)
    return { other, print: scale * print, handwriting: scale * oddsGain * handwriting }
  })
}

/** In line heights. */
function getClassLength(steps: InkStep[], inkClass: InkClass): number {
  return STEP_LENGTH * getSum(steps.map(step => step[inkClass]))
}

function getHandwritingRatio(steps: InkStep[]): number {
  const handwrittenLength = getClassLength(steps, "handwriting")
  return handwrittenLength / (handwrittenLength + getClassLength(steps, "print"))
}

function sampleMaps({ image, maps }: SegmentedImage, line: TextLine): MapValues[] {
  const profiles = sampleProfiles({ maps, imageSize: image }, INK_MAP_NAMES, line, PROFILE_DEPTHS)
  const stepCount = Math.ceil(getLineLength(line) / (STEP_LENGTH * line.height))
  return Array.from({ length: stepCount }, (_, index) => {
    const [print, handwriting, page] = profiles.map(profile =>
      resampleValue(profile, index, stepCount)
    )
    return { print, handwriting, page }
  })
}

function createMapStep({ print, handwriting, page }: MapValues): MapStep {
  const handwritingOnPage = handwriting * page
  const other = Math.max(0, 1 - print - handwritingOnPage)
  return { other, print, handwriting: handwritingOnPage, page }
}

/** Returns the value at `index` of `values` stretched to `length`. */
function resampleValue<Value>(values: Value[], index: number, length: number): Value {
  return values[Math.floor(((index + 0.5) / length) * values.length)]
}

/** Returns the weighted geometric mean of both steps, with what is off the page as "other". */
export function combineSteps(mapStep: MapStep, headStep: InkStep): InkStep {
  const { headWeight, mapProbabilityFloor, minMapRatio } = thresholds
  if (mapStep.handwriting < minMapRatio * mapStep.print) return mapStep
  const [other, print, handwriting] = (["other", "print", "handwriting"] as const).map(
    name => (mapStep[name] + mapProbabilityFloor) ** (1 - headWeight) * headStep[name] ** headWeight
  )
  const scale = mapStep.page / (other + print + handwriting)
  return {
    other: 1 - scale * (print + handwriting),
    print: scale * print,
    handwriting: scale * handwriting,
  }
}

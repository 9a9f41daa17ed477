import type { LineSpan } from "../coordinates"
import { clampNumber, getMean, getSum } from "../statistics"

/** The classifier's classes in output order. "other" is paper, drawings and show-through. */
export const INK_CLASSES = ["other", "print", "handwriting"] as const

export type InkClass = (typeof INK_CLASSES)[number]

/** The probability of each class at one time step. */
export type InkStep = Record<InkClass, number>

/** A part of a line that is all print or all handwriting. */
export interface InkSpan extends LineSpan {
  inkClass: Exclude<InkClass, "other">
  /** Mean probability of `inkClass` over the steps that hold text. */
  confidence: number
  /** Log odds of handwriting against print, summed over the steps. */
  evidence: number
}

/** Cost in nats of a change between print and handwriting: about one glyph of clear evidence. */
const CLASS_CHANGE_COST = 4
/** Share of a handwritten line's mean evidence that each step gets, so that neat words stay in. */
const HANDWRITTEN_LINE_BIAS = 0.5
/** Caps the evidence of one step, because the classifier is overconfident on unfamiliar ink. */
const PROBABILITY_FLOOR = 0.02
/** A step holds text when its probability of "other" is below this. */
const MAX_OTHER_PROBABILITY = 0.5
/** The ink head transfers better from generated lines to photos than the pixel classifier. */
const HEAD_WEIGHT = 0.7

/** Returns the weighted geometric mean of the two networks' results. */
export function combineSteps(pixelStep: InkStep, headStep: InkStep): InkStep {
  const [other, print, handwriting] = INK_CLASSES.map(
    inkClass => pixelStep[inkClass] ** (1 - HEAD_WEIGHT) * headStep[inkClass] ** HEAD_WEIGHT
  )
  const sum = other + print + handwriting
  return { other: other / sum, print: print / sum, handwriting: handwriting / sum }
}

/** Splits a line into print and handwriting. `stepSize` is in image pixels. */
export function segmentInk(steps: InkStep[], stepSize: number): InkSpan[] {
  const stepClasses = decodeClasses(steps)
  const runs: number[][] = []
  steps.forEach((step, stepIndex) => {
    if (step.other >= MAX_OTHER_PROBABILITY) return
    const run = runs.at(-1)
    if (run && stepClasses[run[0]] === stepClasses[stepIndex]) run.push(stepIndex)
    else runs.push([stepIndex])
  })
  return runs.map(stepIndexes => {
    const inkClass = stepClasses[stepIndexes[0]]
    return {
      inkClass,
      start: stepIndexes[0] * stepSize,
      end: (stepIndexes[stepIndexes.length - 1] + 1) * stepSize,
      confidence: getMean(stepIndexes.map(index => steps[index][inkClass])),
      evidence: getSum(stepIndexes.map(index => getEvidence(steps[index]))),
    }
  })
}

function getEvidence({ other, print, handwriting }: InkStep): number {
  const uncertainty = other + PROBABILITY_FLOOR
  return Math.log((handwriting + uncertainty) / (print + uncertainty))
}

/**
 * Returns the Viterbi path. With two states it suffices to track the advantage of the best path
 * that ends in handwriting over the best that ends in print.
 */
function decodeClasses(steps: InkStep[]): InkSpan["inkClass"][] {
  const bias = HANDWRITTEN_LINE_BIAS * Math.max(0, getMean(steps.map(getEvidence)))
  let advantage = 0
  const advantages = steps.map(step => {
    advantage =
      clampNumber(advantage, -CLASS_CHANGE_COST, CLASS_CHANGE_COST) + getEvidence(step) + bias
    return advantage
  })

  let isHandwriting = advantage > 0
  const reversedClasses = advantages.toReversed().map(stepAdvantage => {
    if (Math.abs(stepAdvantage) > CLASS_CHANGE_COST) isHandwriting = stepAdvantage > 0
    return isHandwriting ? "handwriting" : "print"
  })
  return reversedClasses.reverse()
}

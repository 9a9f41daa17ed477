import type { LineSpan } from "../../geometry/coordinates"
import { clampNumber, getMean, getSum } from "../../statistics"

/** The classifier's classes in output order. "other" is paper, drawings and show-through. */
export const INK_CLASSES = ["other", "print", "handwriting"] as const

export type InkClass = (typeof INK_CLASSES)[number]

/** The probability of each class at one time step. */
export type InkStep = Record<InkClass, number>

/** A part of a line that is all print or all handwriting. */
export interface InkSpan extends LineSpan {
  inkClass: Exclude<InkClass, "other">
  /** Mean probability of `inkClass`, given text, over the steps that hold text. */
  confidence: number
  /** Log odds of handwriting against print, summed over the steps. */
  evidence: number
  /** In nats: the cost of the changes of class at its two ends. */
  boundaryCost: number
  /** Whether its line has both classes. */
  isInMixedLine: boolean
}

// Costs in nats of a change between print and handwriting. At a true boundary there is a gap, or
// the probabilities change abruptly. Around a misclassified word they change gradually.
const BOUNDARY_CHANGE_COST = 0.5
const GRADUAL_CHANGE_COST = 20
/** Share of a handwritten line's mean evidence that each step gets, so that neat words stay in. */
const HANDWRITTEN_LINE_BIAS = 0.5
/** Caps the evidence of one step, because the classifier is overconfident on unfamiliar ink. */
const PROBABILITY_FLOOR = 0.02
/** A step holds text when its probability of "other" is below this. */
const MAX_OTHER_PROBABILITY = 0.5
/** In nats. One clearly handwritten letter gives about 7, and a Han character 12. */
const MIN_CLEAR_EVIDENCE = 13
/** The same inside a printed line, whose blurred or curved parts resemble handwriting. */
const MIN_CLEAR_MIXED_EVIDENCE = 32
/** Halves the evidence of a span at a confidence of 0.84. */
const CONFIDENCE_EXPONENT = 4
/** The ink head transfers better from generated lines to photos than the pixel classifier. */
const HEAD_WEIGHT = 0.75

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
    const [startIndex, endIndex] = [stepIndexes[0], stepIndexes[stepIndexes.length - 1] + 1]
    return {
      inkClass,
      start: startIndex * stepSize,
      end: endIndex * stepSize,
      confidence: getMean(
        stepIndexes.map(index => steps[index][inkClass] / (1 - steps[index].other))
      ),
      evidence: getSum(stepIndexes.map(index => getEvidence(steps[index]))),
      boundaryCost: getChangeCost(steps, startIndex) + getChangeCost(steps, endIndex),
      isInMixedLine: runs.length > 1,
    }
  })
}

/** Discounts the evidence of a low-confidence or gradually bounded `span`, and scales it by `weight`. */
export function isClearHandwriting(span: InkSpan, weight = 1): boolean {
  const evidence = (span.evidence - span.boundaryCost) * span.confidence ** CONFIDENCE_EXPONENT
  return weight * evidence >= (span.isInMixedLine ? MIN_CLEAR_MIXED_EVIDENCE : MIN_CLEAR_EVIDENCE)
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
  const advantages = steps.map((step, stepIndex) => {
    const changeCost = getChangeCost(steps, stepIndex)
    advantage = clampNumber(advantage, -changeCost, changeCost) + getEvidence(step) + bias
    return advantage
  })

  let isHandwriting = advantage > 0
  const classes: InkSpan["inkClass"][] = []
  for (let stepIndex = steps.length - 1; stepIndex >= 0; stepIndex--) {
    const isDecisive = Math.abs(advantages[stepIndex]) > getChangeCost(steps, stepIndex + 1)
    if (isDecisive) isHandwriting = advantages[stepIndex] > 0
    classes.push(isHandwriting ? "handwriting" : "print")
  }
  return classes.reverse()
}

/** Returns the cost of a change of class just before `stepIndex`. */
function getChangeCost(steps: InkStep[], stepIndex: number): number {
  if (stepIndex === 0 || stepIndex === steps.length) return 0
  const [previous, next] = [steps[stepIndex - 1], steps[stepIndex]]
  const gapRatio = Math.max(previous.other, next.other) / MAX_OTHER_PROBABILITY
  const boundaryRatio = Math.min(1, gapRatio + Math.abs(next.handwriting - previous.handwriting))
  return GRADUAL_CHANGE_COST + boundaryRatio * (BOUNDARY_CHANGE_COST - GRADUAL_CHANGE_COST)
}

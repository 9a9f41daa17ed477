import type { LineSpan } from "../../geometry/coordinates"
import { clampNumber, getMean, getSum } from "../../statistics"
import { REMARK_THRESHOLDS } from "./thresholds"

const thresholds = REMARK_THRESHOLDS.inkSpans

/** The length of a time step in line heights. */
export const STEP_LENGTH = 0.25

/** "other" is paper, drawings, show-through and anything off the page. */
export type InkClass = "other" | "print" | "handwriting"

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

/** Splits a line into print and handwriting. `stepSize` is in image pixels. */
export function segmentInk(steps: InkStep[], stepSize: number): InkSpan[] {
  const stepClasses = decodeClasses(steps)
  const runs: number[][] = []
  steps.forEach((step, stepIndex) => {
    if (step.other >= thresholds.maxOtherProbability) return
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

/** Discounts the evidence of a low-confidence or gradually bounded `span`. */
export function isClearHandwriting(span: InkSpan): boolean {
  const evidence =
    (span.evidence - span.boundaryCost) * span.confidence ** thresholds.confidenceExponent
  return (
    evidence >=
    (span.isInMixedLine ? thresholds.minClearMixedEvidence : thresholds.minClearEvidence)
  )
}

function getEvidence({ other, print, handwriting }: InkStep): number {
  const uncertainty = other + thresholds.probabilityFloor
  return Math.log((handwriting + uncertainty) / (print + uncertainty))
}

/**
 * Returns the Viterbi path. With two states it suffices to track the advantage of the best path
 * that ends in handwriting over the best that ends in print.
 */
function decodeClasses(steps: InkStep[]): InkSpan["inkClass"][] {
  let advantage = 0
  const advantages = steps.map((step, stepIndex) => {
    const changeCost = getChangeCost(steps, stepIndex)
    advantage = clampNumber(advantage, -changeCost, changeCost) + getEvidence(step)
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
  const gapRatio = Math.max(previous.other, next.other) / thresholds.maxOtherProbability
  const boundaryRatio = Math.min(1, gapRatio + Math.abs(next.handwriting - previous.handwriting))
  return (
    thresholds.gradualChangeCost +
    boundaryRatio * (thresholds.boundaryChangeCost - thresholds.gradualChangeCost)
  )
}

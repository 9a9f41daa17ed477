import type { LineSpan } from "../../geometry/coordinates"
import { getSum } from "../../statistics"
import { MARK_CLASSIFICATION_THRESHOLDS } from "./thresholds"

const thresholds = MARK_CLASSIFICATION_THRESHOLDS.markSpans

/**
 * The classifier's classes in output order. A "farUnderline" lies nearer to the next line than to
 * its own. A "rule" is the part of a printed line that runs on past the text.
 */
export const MARK_CLASSES = ["none", "highlight", "underline", "farUnderline", "rule"] as const

export type MarkClass = (typeof MARK_CLASSES)[number]

/** The probability of each class at one position along a line. */
export type MarkStep = Record<MarkClass, number>

export interface MarkSpan extends LineSpan {
  kind: "highlight" | "underline"
  /** Whether the span counts as a mark even if the page has no other. */
  isCertain: boolean
  /** Whether the stroke lies nearer to the next line than to its own. */
  isFar: boolean
}

/** Returns the runs of marked steps, joined across short or low-confidence gaps. */
function findMarkedRuns(steps: MarkStep[]): LineSpan[] {
  const runs: LineSpan[] = []
  let gapStepCount = Infinity
  steps.forEach(({ none }, index) => {
    // 1 for a step that is surely unmarked, 0 for one that may be either.
    const gapWeight = 2 * none - 1
    if (gapWeight >= 0) {
      gapStepCount += gapWeight
      return
    }
    if (gapStepCount <= thresholds.maxGapStepCount) runs[runs.length - 1].end = index + 1
    else runs.push({ start: index, end: index + 1 })
    gapStepCount = 0
  })
  return runs
}

function hasEvidence(
  steps: MarkStep[],
  { stepCount, probability }: typeof thresholds.certainEvidence
): boolean {
  return steps.filter(step => 1 - step.none - step.rule >= probability).length >= stepCount
}

/** Returns the marks along one line, with `start` and `end` as indexes into `steps`. */
export function segmentMarks(steps: MarkStep[]): MarkSpan[] {
  return findMarkedRuns(steps).flatMap(run => {
    const runSteps = steps.slice(run.start, run.end)
    const [, highlight, underline, farUnderline, rule] = MARK_CLASSES.map(markClass =>
      getSum(runSteps.map(step => step[markClass]))
    )
    const kind = highlight > underline + farUnderline ? "highlight" : "underline"
    const isOpenEnded = run.start === 0 || run.end === steps.length
    const isRule = kind === "underline" && isOpenEnded && rule >= thresholds.maxRuleStepCount
    if (isRule || !hasEvidence(runSteps, thresholds.candidateEvidence)) return []
    return {
      ...run,
      kind,
      // Color that runs on through the margin may be the shadow of the spine.
      isCertain: !isOpenEnded && hasEvidence(runSteps, thresholds.certainEvidence),
      isFar: farUnderline > underline + highlight,
    }
  })
}

/** Keeps a low-confidence span only on a page that has a certain mark of the same kind. */
export function removeUnconfirmedSpans(spansByLine: MarkSpan[][]): MarkSpan[][] {
  const certainSpans = spansByLine.flat().filter(span => span.isCertain)
  const confirmedKinds = new Set(certainSpans.map(span => span.kind))
  return spansByLine.map(spans => spans.filter(span => confirmedKinds.has(span.kind)))
}

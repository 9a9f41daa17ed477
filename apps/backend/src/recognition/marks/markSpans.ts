import type { LineSpan } from "../coordinates"
import { getMean, getSum } from "../statistics"

/** The classifier's classes in output order. "rule" is a printed line that runs on past the text. */
export const MARK_CLASSES = ["none", "highlight", "underline", "rule"] as const

export type MarkClass = (typeof MARK_CLASSES)[number]

/** The probability of each class at one position along a line. */
export type MarkStep = Record<MarkClass, number>

export interface MarkSpan extends LineSpan {
  kind: "highlight" | "underline"
  /** Mean probability that the span is marked. */
  confidence: number
}

const MAX_NONE_PROBABILITY = 0.5
/** One line height. A run with more steps of a printed rule is that rule. */
const MAX_RULE_STEP_COUNT = 5

/** Returns the marked runs of `steps`, with `start` and `end` as step indexes. */
export function segmentMarks(steps: MarkStep[]): MarkSpan[] {
  const runs: LineSpan[] = []
  steps.forEach((step, index) => {
    if (step.none >= MAX_NONE_PROBABILITY) return
    const run = runs.at(-1)
    if (run?.end === index) run.end++
    else runs.push({ start: index, end: index + 1 })
  })
  return runs
    .filter(
      ({ start, end }) =>
        getSum(steps.slice(start, end).map(step => step.rule)) < MAX_RULE_STEP_COUNT
    )
    .map(({ start, end }) => {
      const [, highlight, underline] = MARK_CLASSES.map(markClass =>
        getMean(steps.slice(start, end).map(step => step[markClass]))
      )
      const kind = highlight > underline ? "highlight" : "underline"
      return { start, end, kind, confidence: highlight + underline }
    })
}

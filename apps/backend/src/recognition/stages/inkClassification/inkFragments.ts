import { containsPoint } from "../../geometry/lineGeometry"
import { getLineFrame, sliceLine, type TextLine } from "../../geometry/textLine"
import type { ClassifiedLine, LineInk } from "./classifyInk"
import { type InkStep, isClearHandwriting, segmentInk } from "./inkSpans"

/** In line heights. The recognizer expects some paper before and after the text. */
const SPAN_PADDING = 0.3
const PRINTED_STEP: InkStep = { other: 0, print: 1, handwriting: 0 }

/** A part of a line that is all print or all handwriting. */
export interface InkFragment extends TextLine {
  /** Whether its line has both classes, so that print may lie in a gap beside it. */
  isInMixedLine: boolean
  /** In nats: positive for handwriting and negative for print. */
  evidence: number
  isClearHandwriting: boolean
  /** The mean probability of its class. */
  confidence: number
}

/**
 * Splits a line into its printed and handwritten parts. Lines thinner than `usualHeight` count
 * less: most are noise, pinyin or cut-off print.
 */
export function splitLine({ line, steps, stepSize }: LineInk, usualHeight: number): InkFragment[] {
  const spans = segmentInk(steps, stepSize)
  const sizeWeight = Math.min(1, line.height / usualHeight)
  const padding = SPAN_PADDING * line.height
  return spans.map((span, spanIndex) => {
    const start = Math.max(span.start - padding, spans[spanIndex - 1]?.end ?? -Infinity)
    const end = Math.min(span.end + padding, spans[spanIndex + 1]?.start ?? Infinity)
    return {
      ...sliceLine(line, { start, end }),
      evidence: span.evidence * sizeWeight,
      isClearHandwriting: isClearHandwriting(span, sizeWeight),
      confidence: span.confidence,
      isInMixedLine: span.isInMixedLine,
    }
  })
}

/** Print that a strip crosses at an angle or off center could pass for handwriting. */
export function markKnownPrint(
  classifiedLine: ClassifiedLine,
  printedLines: TextLine[]
): ClassifiedLine {
  const { line, steps, stepSize } = classifiedLine
  const markedSteps = steps.map((step, stepIndex) => {
    const { origin } = getLineFrame(line, (stepIndex + 0.5) * stepSize)
    const isOnPrint = printedLines.some(printedLine => containsPoint(printedLine, origin))
    return isOnPrint ? PRINTED_STEP : step
  })
  return { ...classifiedLine, steps: markedSteps }
}

import type { RgbImage } from "../image/rasterImage"
import { getLineLength, sliceLine, type TextLine } from "../lines/textLine"
import type { TaskRunner } from "../workers/workerPool"
import type { LineInk } from "./classifyInk"
import { addColorEvidence } from "./inkColor"
import { segmentInk } from "./inkSpans"

/** Once a page has clear handwriting, this suffices for the rest of it. */
const MIN_INK_CONFIDENCE = 0.6
const MIN_CLEAR_CONFIDENCE = 0.9
/** In line heights. */
const MIN_CLEAR_LENGTH = 1.5
/** In line heights. The recognizer expects some paper before and after the text. */
const SPAN_PADDING = 0.15

export interface HandwrittenLine extends TextLine {
  inkConfidence: number
}

interface ClassifiedLine extends LineInk {
  line: TextLine
}

/** Returns the handwritten parts of `lines`. */
export async function findHandwriting(
  image: RgbImage,
  lines: readonly TextLine[],
  runner: TaskRunner
): Promise<HandwrittenLine[]> {
  const classifiedLines = await Promise.all(
    lines.map(async line => ({ line, ...(await runner.run("classifyInk", { image, line })) }))
  )
  if (!classifiedLines.flatMap(sliceHandwriting).some(isClearHandwriting)) return []
  return addColorEvidence(classifiedLines).flatMap(sliceHandwriting)
}

function isClearHandwriting(line: HandwrittenLine): boolean {
  const length = getLineLength(line) / line.height
  return line.inkConfidence >= MIN_CLEAR_CONFIDENCE && length >= MIN_CLEAR_LENGTH
}

function sliceHandwriting({ line, steps, stepSize }: ClassifiedLine): HandwrittenLine[] {
  const padding = SPAN_PADDING * line.height
  return segmentInk(steps, stepSize)
    .filter(span => span.inkClass === "handwriting" && span.confidence >= MIN_INK_CONFIDENCE)
    .map(({ start, end, confidence }) => ({
      ...sliceLine(line, { start: start - padding, end: end + padding }),
      inkConfidence: confidence,
    }))
}

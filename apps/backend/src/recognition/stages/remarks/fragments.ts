import {
  getLineLength,
  isVerticalLine,
  reverseLine,
  sliceLine,
  type TextLine,
} from "../../geometry/textLine"
import type { TaskRunner } from "../../runtime/task"
import { classifyInk, type SegmentedImage } from "./classifyInk"
import { type InkSpan, isClearHandwriting } from "./inkSpans"
import { REMARK_THRESHOLDS } from "./thresholds"

const thresholds = REMARK_THRESHOLDS.fragments

/** A part of a line that is all print or all handwriting. */
export interface Fragment extends TextLine {
  /** The probability of its class. */
  confidence: number
  isPrinted: boolean
  /** Such a row counts only on a page that also has a clearly handwritten one. */
  isProbablyHandwritten: boolean
  isClearlyHandwritten: boolean
}

/** Splits the detected `lines` of a page where print and handwriting meet. */
export async function splitLines(
  page: SegmentedImage,
  lines: readonly TextLine[],
  runner: TaskRunner
): Promise<Fragment[]> {
  const spansByLine = await Promise.all(lines.map(line => classifyInk(page, line, runner)))
  return lines.flatMap((line, index) => splitLine(line, spansByLine[index]))
}

/** Returns the handwritten parts of the row `candidates`. */
export async function verifyRows(
  page: SegmentedImage,
  candidates: readonly TextLine[],
  runner: TaskRunner
): Promise<Fragment[]> {
  const minHeight = thresholds.minRowHeightRatio * Math.max(page.image.width, page.image.height)
  const rows = candidates.filter(row => row.height >= minHeight)
  const fragmentsByRow = await Promise.all(rows.map(row => splitRow(page, row, runner)))
  return fragmentsByRow.flat().filter(fragment => fragment.isProbablyHandwritten)
}

/** The ink head sees no text in writing that is upside down, so `row` is tried both ways. */
async function splitRow(
  page: SegmentedImage,
  row: TextLine,
  runner: TaskRunner
): Promise<Fragment[]> {
  const fragments: Fragment[] = []
  const canBeReversed =
    isVerticalLine(row) || getLineLength(row) >= thresholds.minUpsideDownLength * row.height
  for (const line of canBeReversed ? [row, reverseLine(row)] : [row]) {
    const spans = await classifyInk(page, line, runner)
    // Print at a row's end lies beside the note, so the row is not a printed line.
    const unmixedSpans = spans.map(span => ({ ...span, isInMixedLine: false }))
    fragments.push(...splitLine(line, unmixedSpans))
    if (fragments.some(fragment => fragment.isClearlyHandwritten || fragment.isPrinted)) break
  }
  return fragments
}

function splitLine(line: TextLine, spans: InkSpan[]): Fragment[] {
  const padding = thresholds.rowPadding * line.height
  return spans.map((span, index) => ({
    ...sliceLine(line, {
      start: Math.max(span.start - padding, spans[index - 1]?.end ?? -Infinity),
      end: Math.min(span.end + padding, spans[index + 1]?.start ?? Infinity),
    }),
    confidence: span.confidence,
    isPrinted: span.inkClass === "print" && span.evidence <= -thresholds.minPrintEvidence,
    isProbablyHandwritten:
      span.evidence - span.boundaryCost >= thresholds.minEvidence &&
      span.confidence >= thresholds.minConfidence,
    isClearlyHandwritten: isClearHandwriting(span),
  }))
}

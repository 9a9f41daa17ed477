import type { RgbImage } from "../image/rasterImage"
import { sliceLine, type TextLine } from "../lines/textLine"
import { getMedian } from "../statistics"
import type { TaskRunner } from "../workers/workerPool"
import type { LineInk } from "./classifyInk"
import { detectRemainingLines } from "./detectRemainingLines"
import { addColorEvidence } from "./inkColor"
import { segmentInk } from "./inkSpans"
import { type Fragment, mergeFragments } from "./mergeFragments"

// Evidence is in nats. One clearly handwritten letter gives about 7, and a Han character 12.
/** Less than this on a whole page is not worth a second detection. */
const MIN_SEARCH_EVIDENCE = 10
/** A page needs one line this clear before any weaker one counts. */
const MIN_PAGE_EVIDENCE = 20
const MIN_LINE_EVIDENCE = 10
/** Enough for a word that continues a handwritten line. */
const MIN_FRAGMENT_EVIDENCE = 2
/** Print that curves into the spine resembles handwriting, but continues a printed line. */
const PRINTED_LINE_WEIGHT = 0.5
/** In line heights. The recognizer expects some paper before and after the text. */
const SPAN_PADDING = 0.15

interface ClassifiedLine extends LineInk {
  line: TextLine
}

interface InkFragment extends Fragment {
  /** Positive for handwriting and negative for print. */
  evidence: number
}

/** Returns the handwritten lines of a page on which `lines` were detected. */
export async function findHandwriting(
  image: RgbImage,
  lines: readonly TextLine[],
  runner: TaskRunner
): Promise<TextLine[]> {
  const usualHeight = getMedian(lines.map(line => line.height))
  const splitLines = (classifiedLines: ClassifiedLine[]): InkFragment[] =>
    classifiedLines.flatMap(line => splitLine(line, usualHeight))
  const classifyLine = async (line: TextLine): Promise<ClassifiedLine> => ({
    line,
    ...(await runner.run("classifyInk", { image, line })),
  })

  const pageLines = await Promise.all(lines.map(classifyLine))
  if (splitLines(pageLines).every(({ evidence }) => evidence < MIN_SEARCH_EVIDENCE)) return []

  // A doubtful part of a printed line is erased too, or it would return as a line of its own.
  const printedLines = splitLines(addColorEvidence(pageLines)).filter(
    ({ evidence, isInPrintedLine }) => isInPrintedLine && evidence < MIN_PAGE_EVIDENCE
  )
  const remainingLines = await detectRemainingLines(image, printedLines, runner)
  const allLines = [...pageLines, ...(await Promise.all(remainingLines.map(classifyLine)))]
  if (splitLines(allLines).every(({ evidence }) => evidence < MIN_PAGE_EVIDENCE)) return []

  const fragments = splitLines(addColorEvidence(allLines)).filter(
    ({ evidence }) => evidence >= MIN_FRAGMENT_EVIDENCE
  )
  return mergeFragments(fragments).filter(({ evidence }) => evidence >= MIN_LINE_EVIDENCE)
}

/** Lines thinner than `usualHeight` count less: most are specks, pinyin or cut-off print. */
function splitLine({ line, steps, stepSize }: ClassifiedLine, usualHeight: number): InkFragment[] {
  const spans = segmentInk(steps, stepSize)
  const isInPrintedLine = spans.some(span => span.inkClass === "print")
  const sizeWeight = Math.min(1, line.height / usualHeight)
  const padding = SPAN_PADDING * line.height
  return spans.map(({ start, end, evidence }) => ({
    ...sliceLine(line, { start: start - padding, end: end + padding }),
    evidence: evidence * sizeWeight * (isInPrintedLine ? PRINTED_LINE_WEIGHT : 1),
    isInPrintedLine,
  }))
}

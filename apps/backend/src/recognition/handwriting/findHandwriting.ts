import type { RgbImage } from "../image/rasterImage"
import {
  getLineFrame,
  getLineLength,
  mapImageToLine,
  sliceLine,
  type TextLine,
} from "../lines/textLine"
import { getMedian } from "../statistics"
import type { TaskRunner } from "../workers/workerPool"
import type { LineInk } from "./classifyInk"
import { detectRemainingLines } from "./detectRemainingLines"
import { addColorEvidence } from "./inkColor"
import { type InkStep, segmentInk } from "./inkSpans"
import { type Fragment, mergeFragments } from "./mergeFragments"

// Evidence is in nats. One clearly handwritten letter gives about 7, and a Han character 12.
/** Less than this on a whole page is not worth a second detection. */
const MIN_SEARCH_EVIDENCE = 10
/** A page needs one line this clear before any weaker one counts. */
const MIN_PAGE_EVIDENCE = 20
/** The same for a line of the second detection, which also finds remnants of distorted print. */
const MIN_EXTRA_LINE_EVIDENCE = 36
const MIN_LINE_EVIDENCE = 8
/** Enough for a word that continues a handwritten line. */
const MIN_FRAGMENT_EVIDENCE = 2
/** Print that curves into the spine resembles handwriting, but continues a printed line. */
const PRINTED_LINE_WEIGHT = 0.5
/** In line heights. The recognizer expects some paper before and after the text. */
const SPAN_PADDING = 0.2
/** In line heights. The detector often misses a short word at either end of a note. */
const END_SEARCH_LENGTH = 3
const PRINTED_STEP: InkStep = { other: 0, print: 1, handwriting: 0 }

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
  const hasEvidence = (classifiedLines: ClassifiedLine[], minEvidence: number): boolean =>
    splitLines(classifiedLines).some(({ evidence }) => evidence >= minEvidence)
  const classifyLines = (
    newLines: readonly TextLine[],
    knownPrint: TextLine[]
  ): Promise<ClassifiedLine[]> =>
    Promise.all(
      newLines.map(async line =>
        markKnownPrint({ line, ...(await runner.run("classifyInk", { image, line })) }, knownPrint)
      )
    )

  const pageLines = await classifyLines(lines, [])
  if (!hasEvidence(pageLines, MIN_SEARCH_EVIDENCE)) return []

  // A doubtful part of a printed line is erased too, or it would return as a line of its own.
  const printedLines = splitLines(addColorEvidence(pageLines)).filter(
    ({ evidence, isInPrintedLine }) => isInPrintedLine && evidence < MIN_PAGE_EVIDENCE
  )
  const remainingLines = await detectRemainingLines(image, printedLines, runner)
  const extraLines = await classifyLines(remainingLines, printedLines)
  const hasHandwriting =
    hasEvidence(pageLines, MIN_PAGE_EVIDENCE) || hasEvidence(extraLines, MIN_EXTRA_LINE_EVIDENCE)
  if (!hasHandwriting) return []

  const fragments = splitLines(addColorEvidence([...pageLines, ...extraLines])).filter(
    ({ evidence }) => evidence >= MIN_FRAGMENT_EVIDENCE
  )
  const notes = mergeFragments(fragments).filter(({ evidence }) => evidence >= MIN_LINE_EVIDENCE)
  const extendedLines = notes.filter(note => !note.isInPrintedLine).map(extendEnds)
  const extensions = splitLines(await classifyLines(extendedLines, printedLines)).filter(
    ({ evidence, isInPrintedLine }) => !isInPrintedLine && evidence >= MIN_PAGE_EVIDENCE
  )
  return mergeFragments([...notes, ...extensions])
}

/** Print that a strip crosses at an angle or off center would pass for handwriting. */
function markKnownPrint(classifiedLine: ClassifiedLine, printedLines: TextLine[]): ClassifiedLine {
  const steps = classifiedLine.steps.map((step, stepIndex) => {
    const { origin } = getLineFrame(
      classifiedLine.line,
      (stepIndex + 0.5) * classifiedLine.stepSize
    )
    const isOnPrint = printedLines.some(line => {
      const { offset, depth } = mapImageToLine(line, origin)
      const padding = SPAN_PADDING * line.height
      return (
        Math.abs(depth) < line.height / 2 &&
        offset > padding &&
        offset < getLineLength(line) - padding
      )
    })
    return isOnPrint ? PRINTED_STEP : step
  })
  return { ...classifiedLine, steps }
}

function extendEnds(line: TextLine): TextLine {
  const margin = END_SEARCH_LENGTH * line.height
  return sliceLine(line, { start: -margin, end: getLineLength(line) + margin })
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

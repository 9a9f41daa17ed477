import { scaleLine } from "../../geometry/lineGeometry"
import type { TextLine } from "../../geometry/textLine"
import type { RgbImage } from "../../image/rasterImage"
import type { TaskRunner } from "../../runtime/task"
import { getMedian, getSum } from "../../statistics"
import { detectLines } from "../detection/detectLines"
import { type ClassifiedLine, classifyInkTask, type LineInk } from "./classifyInk"
import { erasePrintTask, INK_IMAGE_LONG_EDGE_PX } from "./erasePrint"
import { type InkFragment, markKnownPrint, splitLine } from "./inkFragments"
import { mergeFragments } from "./mergeFragments"
import { retraceLines } from "./retraceLines"
import { screenPage } from "./screenPage"
import { addStyleEvidenceTask } from "./styleEvidence"

// Evidence is in nats.
/** Summed over all lines, so any print on the page counts against it. */
const MIN_PAGE_EVIDENCE = 13
/** Less evidence in a mixed line is erased, or it would return as a line of its own. */
const MIN_UNERASED_EVIDENCE = 40
/** A short line that is less clearly print may be a neat word of a note. */
const MAX_ERASED_LINE_EVIDENCE = -15
const MIN_NOTE_EVIDENCE = 8
/** Enough for a word that continues a handwritten line. */
const MIN_FRAGMENT_EVIDENCE = 2
/** Blurred print gathers evidence over its length, but is nowhere certain. */
const MIN_FRAGMENT_CONFIDENCE = 0.7

/** Returns the handwritten lines of a page on which `lines` were detected. */
export async function findHandwriting(
  image: RgbImage,
  lines: readonly TextLine[],
  runner: TaskRunner
): Promise<TextLine[]> {
  const usualHeight = getMedian(lines.map(line => line.height))
  const splitLines = (lineInks: LineInk[]): InkFragment[] =>
    lineInks.flatMap(lineInk => splitLine(lineInk, usualHeight))
  const classifyLines = (newLines: readonly TextLine[]): Promise<ClassifiedLine[]> =>
    Promise.all(newLines.map(line => runner.run(classifyInkTask, { image, line })))
  const splitByStyle = async (classifiedLines: ClassifiedLine[]): Promise<InkFragment[]> =>
    splitLines(await runner.run(addStyleEvidenceTask, { lines: classifiedLines }))

  if (!hasHandwriting(splitLines(await screenPage(image, lines, runner)))) return []

  const pageLines = await classifyLines(lines)
  const printedLines = (await splitByStyle(pageLines)).filter(isErasable)
  const inkImage = await runner.run(erasePrintTask, { image, printedLines })
  const inkScale = inkImage.width / image.width

  async function classifyInkImageLines(inkImageLines: TextLine[]): Promise<ClassifiedLine[]> {
    const newLines = await classifyLines(inkImageLines.map(line => scaleLine(line, 1 / inkScale)))
    return newLines.map(line => markKnownPrint(line, printedLines))
  }

  // Beside print, the detector misses writing that is faint, small or slanted.
  const remainingLines = await detectLines(inkImage, runner, { longEdge: INK_IMAGE_LONG_EDGE_PX })
  const detectedLines = [...pageLines, ...(await classifyInkImageLines(remainingLines))]
  const freeNotes = assembleNotes(await splitByStyle(detectedLines))
    .filter(note => !note.isInMixedLine)
    .map(note => scaleLine(note, inkScale))
  const retracedLines = await classifyInkImageLines(await retraceLines(inkImage, freeNotes, runner))
  return assembleNotes(await splitByStyle([...detectedLines, ...retracedLines]))
}

/** Weak fragments count as handwriting only on a page that passes this test. */
function hasHandwriting(fragments: InkFragment[]): boolean {
  const isMostlyHandwritten = getSum(fragments.map(({ evidence }) => evidence)) >= MIN_PAGE_EVIDENCE
  return isMostlyHandwritten || fragments.some(fragment => fragment.isClearHandwriting)
}

function isErasable({ evidence, isInMixedLine }: InkFragment): boolean {
  return evidence < (isInMixedLine ? MIN_UNERASED_EVIDENCE : MAX_ERASED_LINE_EVIDENCE)
}

function assembleNotes(fragments: InkFragment[]): InkFragment[] {
  const handwrittenFragments = fragments.filter(
    ({ evidence, confidence }) =>
      evidence >= MIN_FRAGMENT_EVIDENCE && confidence >= MIN_FRAGMENT_CONFIDENCE
  )
  return mergeFragments(handwrittenFragments).filter(
    ({ evidence }) => evidence >= MIN_NOTE_EVIDENCE
  )
}

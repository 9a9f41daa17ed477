import { extendLine, getCoverage, scaleLine } from "../../geometry/lineGeometry"
import {
  getLineLength,
  isVerticalLine,
  reverseLine,
  sliceLine,
  type TextLine,
} from "../../geometry/textLine"
import type { TaskRunner } from "../../runtime/task"
import { detectLines } from "../detection/detectLines"
import type { SegmentedPage } from "../page"
import { classifyInk, classifyPageInk, type SegmentedImage } from "./classifyInk"
import { erasePrintTask, INK_IMAGE_LONG_EDGE_PX } from "./erasePrint"
import { type InkSpan, isClearHandwriting } from "./inkSpans"
import { REMARK_THRESHOLDS } from "./thresholds"
import { traceRowsTask } from "./traceRows"

const thresholds = REMARK_THRESHOLDS.findRows

/** A part of a line that is all print or all handwriting. */
export interface Fragment extends TextLine {
  isPrinted: boolean
  /** Such a row counts only on a page that also has a clearly handwritten one. */
  isProbablyHandwritten: boolean
  isClearlyHandwritten: boolean
}

/** Returns the handwritten rows of the maps, which need no line detector. */
export async function findMapRows(page: SegmentedImage, runner: TaskRunner): Promise<Fragment[]> {
  const imageSize = { width: page.image.width, height: page.image.height }
  const rows = await runner.run(traceRowsTask, { maps: page.maps, imageSize })
  return verifyRows(
    page,
    rows.map(row => extendLine(row, thresholds.bandExtension)),
    runner
  )
}

/**
 * Returns all handwritten rows of `page`. Its lines hold the neat writing. `mapRows` and a second
 * detection without the print add slanted, faint, small and interlinear notes.
 */
export async function findRows(
  page: SegmentedPage,
  mapRows: readonly Fragment[],
  runner: TaskRunner
): Promise<TextLine[]> {
  const spansByLine = await classifyPageInk(page, page.lines, runner)
  const fragments = page.lines.flatMap((line, index) => splitLine(line, spansByLine[index]))
  const pageRows = fragments.filter(fragment => fragment.isProbablyHandwritten)
  const printedLines = fragments.filter(fragment => fragment.isPrinted)
  const isFreeRow = (row: Fragment): boolean =>
    row.isClearlyHandwritten && !isCovered(row, printedLines)
  const freeMapRows = mapRows.filter(isFreeRow)
  if (!hasHandwriting([...pageRows, ...freeMapRows])) return []

  const remainingRows = (await detectRemainingRows(page, printedLines, runner)).filter(isFreeRow)
  return selectRows([...pageRows, ...remainingRows], freeMapRows)
}

async function detectRemainingRows(
  page: SegmentedImage,
  printedLines: TextLine[],
  runner: TaskRunner
): Promise<Fragment[]> {
  if (printedLines.length === 0) return []
  const inkImage = await runner.run(erasePrintTask, { image: page.image, printedLines })
  const lines = await detectLines(inkImage, runner, { longEdge: INK_IMAGE_LONG_EDGE_PX })
  return verifyRows(
    page,
    lines.map(line => scaleLine(line, page.image.width / inkImage.width)),
    runner
  )
}

async function verifyRows(
  page: SegmentedImage,
  rows: TextLine[],
  runner: TaskRunner
): Promise<Fragment[]> {
  const fragmentsByRow = await Promise.all(rows.map(row => splitRow(page, row, runner)))
  return fragmentsByRow.flat().filter(fragment => fragment.isProbablyHandwritten)
}

function hasHandwriting(rows: readonly Fragment[]): boolean {
  return rows.some(row => row.isClearlyHandwritten)
}

/** Keeps one of the rows that cover the same writing. */
export function selectRows(detectedRows: Fragment[], mapRows: Fragment[]): Fragment[] {
  const getWeight = (row: Fragment): number =>
    getLineLength(row) * (mapRows.includes(row) ? 1 : thresholds.detectedLengthWeight)
  const candidates = [...detectedRows, ...mapRows]
  const rows: Fragment[] = []
  for (const row of candidates.sort((first, second) => getWeight(second) - getWeight(first))) {
    if (!isCovered(row, rows)) rows.push(row)
  }
  return rows
}

function isCovered(row: TextLine, lines: readonly TextLine[]): boolean {
  const cores = lines.map(line => ({ ...line, height: thresholds.coreHeight * line.height }))
  return getCoverage(row, cores) > thresholds.maxCoverage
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
    fragments.push(
      ...splitLine(
        line,
        spans.map(span => ({ ...span, isInMixedLine: false }))
      )
    )
    if (hasHandwriting(fragments) || fragments.some(fragment => fragment.isPrinted)) break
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
    isPrinted: span.inkClass === "print" && span.evidence <= -thresholds.minPrintEvidence,
    isProbablyHandwritten:
      span.evidence - span.boundaryCost >= thresholds.minEvidence &&
      span.confidence >= thresholds.minConfidence,
    isClearlyHandwritten: isClearHandwriting(span),
  }))
}

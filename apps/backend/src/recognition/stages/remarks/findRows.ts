import { extendLine, getCoverage } from "../../geometry/lineGeometry"
import { getLineLength, reverseLine, sliceLine, type TextLine } from "../../geometry/textLine"
import type { TaskRunner } from "../../runtime/task"
import type { SegmentedPage } from "../page"
import { classifyInk, type SegmentedImage } from "./classifyInk"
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

interface RowCandidates {
  detectedRows: readonly Fragment[]
  mapRows: readonly Fragment[]
  printedLines: readonly TextLine[]
}

/** Returns the handwritten rows of the maps, which need no line detector. */
export async function findMapRows(page: SegmentedImage, runner: TaskRunner): Promise<Fragment[]> {
  const imageSize = { width: page.image.width, height: page.image.height }
  const rows = await runner.run(traceRowsTask, { maps: page.maps, imageSize })
  const fragmentsByRow = await Promise.all(
    rows.map(row => splitMapRow(page, extendLine(row, thresholds.bandExtension), runner))
  )
  return fragmentsByRow.flat().filter(fragment => fragment.isProbablyHandwritten)
}

/**
 * Returns all handwritten rows of `page`. Its detected lines hold the neat writing, and `mapRows`
 * add what the detector misses: slanted, faint, small and interlinear notes.
 */
export async function findRows(
  page: SegmentedPage,
  mapRows: readonly Fragment[],
  runner: TaskRunner
): Promise<TextLine[]> {
  const fragmentsByLine = await Promise.all(
    page.lines.map(async line => splitLine(line, await classifyInk(page, line, runner)))
  )
  const rows = selectRows({
    detectedRows: fragmentsByLine.flat().filter(fragment => fragment.isProbablyHandwritten),
    printedLines: fragmentsByLine.flat().filter(fragment => fragment.isPrinted),
    mapRows,
  })
  return hasHandwriting(rows) ? rows : []
}

function hasHandwriting(rows: readonly Fragment[]): boolean {
  return rows.some(row => row.isClearlyHandwritten)
}

/** Keeps one of the rows that cover the same writing, and no map row that lies on print. */
export function selectRows({ detectedRows, mapRows, printedLines }: RowCandidates): Fragment[] {
  const getWeight = (row: Fragment): number =>
    getLineLength(row) * (mapRows.includes(row) ? 1 : thresholds.detectedLengthWeight)
  const candidates = [...detectedRows, ...mapRows.filter(row => !isCovered(row, printedLines))]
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
async function splitMapRow(
  page: SegmentedImage,
  row: TextLine,
  runner: TaskRunner
): Promise<Fragment[]> {
  const fragments: Fragment[] = []
  for (const line of [row, reverseLine(row)]) {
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

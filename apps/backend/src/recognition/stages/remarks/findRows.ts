import { containsPoint, extendLine, getCoverage, scaleHeight } from "../../geometry/lineGeometry"
import { getLineAngle, type TextLine } from "../../geometry/textLine"
import type { RgbImage } from "../../image/rasterImage"
import type { TaskRunner } from "../../runtime/task"
import { getMedian } from "../../statistics"
import type { SegmentedPage } from "../page"
import type { SegmentedImage } from "./classifyInk"
import { detectBlockRowsTask } from "./detectBlockRows"
import { erasePrintTask } from "./erasePrint"
import { type Fragment, splitLines, verifyRows } from "./fragments"
import { findInkBlocksTask } from "./inkBlocks"
import { isCovered } from "./selectRows"
import { REMARK_THRESHOLDS } from "./thresholds"
import { traceRowsTask } from "./traceRows"

const thresholds = REMARK_THRESHOLDS.findRows

export interface RowCandidates {
  /** The photo without its print. */
  image: RgbImage
  printedLines: TextLine[]
  /** Several may cover the same writing. */
  rows: TextLine[]
}

/** Returns the handwritten rows of the maps, which need no line detector. */
export async function findMapRows(page: SegmentedImage, runner: TaskRunner): Promise<Fragment[]> {
  const imageSize = { width: page.image.width, height: page.image.height }
  const bands = await runner.run(traceRowsTask, { maps: page.maps, imageSize })
  const rows = bands.map(band => extendLine(band, thresholds.bandExtension))
  return verifyRows(page, rows, runner)
}

/**
 * Returns the candidates for the handwritten rows of `page`. Its lines hold the neat, level writing.
 * `mapRows` and a search of the remaining ink add slanted, faint, small and interlinear notes.
 */
export async function findRows(
  page: SegmentedPage,
  mapRows: readonly Fragment[],
  runner: TaskRunner
): Promise<RowCandidates> {
  const fragments = await splitLines(page, page.lines, runner)
  const pageRows = fragments.filter(fragment => fragment.isProbablyHandwritten)
  const printedLines = fragments.filter(fragment => fragment.isPrinted)
  if (printedLines.length === 0) {
    return { image: page.image, printedLines, rows: hasHandwriting(pageRows) ? pageRows : [] }
  }

  const { maps } = page
  const image = await runner.run(erasePrintTask, { image: page.image, maps, printedLines })
  const levelRows = pageRows.filter(row => Math.abs(getLineAngle(row)) <= thresholds.maxLevelAngle)
  const blockRows = await searchBlocks({ image, maps }, { printedLines, levelRows }, runner)
  const freeMapRows = mapRows.filter(row => !isCovered(row, printedLines))
  const addedRows = [...freeMapRows, ...blockRows].filter(
    row => isCertain(row) && !isRepeated(row, levelRows)
  )
  const rows = [...pageRows, ...addedRows]
  return { image, printedLines, rows: hasHandwriting(rows) ? rows : [] }
}

/** Detects rows in each direction in the handwritten ink that the given lines do not explain. */
async function searchBlocks(
  page: SegmentedImage,
  lines: Record<"printedLines" | "levelRows", TextLine[]>,
  runner: TaskRunner
): Promise<Fragment[]> {
  const { image, maps } = page
  const imageSize = { width: image.width, height: image.height }
  const lineHeight = getMedian(lines.printedLines.map(line => line.height))
  const blocks = await runner.run(findInkBlocksTask, { maps, imageSize, lineHeight, ...lines })
  const searches = blocks.flatMap(block =>
    thresholds.searchAngles.map(async angle => {
      const rows = await runner.run(detectBlockRowsTask, { image, block, angle, lineHeight })
      return rows.filter(row => block.some(point => containsPoint(row, point)))
    })
  )
  return verifyRows(page, (await Promise.all(searches)).flat(), runner)
}

/** Whether `row` adds too little to `levelRows`, with their tall letters, to be worth a reading. */
function isRepeated(row: TextLine, levelRows: readonly TextLine[]): boolean {
  const bands = levelRows.map(line => scaleHeight(line, thresholds.levelRowHeight))
  return getCoverage(row, bands) > thresholds.maxRepeatedCoverage
}

function isCertain({ isClearlyHandwritten, confidence }: Fragment): boolean {
  return isClearlyHandwritten && confidence >= thresholds.minCandidateConfidence
}

function hasHandwriting(rows: readonly Fragment[]): boolean {
  return rows.some(row => row.isClearlyHandwritten)
}

import { containsPoint, extendLine, getCoverage, scaleHeight } from "../../geometry/lineGeometry"
import { getLineAngle, getLineLength, type TextLine } from "../../geometry/textLine"
import type { RgbImage } from "../../image/rasterImage"
import type { TaskRunner } from "../../runtime/task"
import { getMedian } from "../../statistics"
import type { SegmentedPage } from "../page"
import type { SegmentedImage } from "./classifyInk"
import { detectBlockRowsTask } from "./detectBlockRows"
import { erasePrintTask } from "./erasePrint"
import { type Fragment, splitLines, verifyRows } from "./fragments"
import { findInkBlocksTask, type InkBlock } from "./inkBlocks"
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
  const pageRows = fragments.filter(
    fragment =>
      fragment.isProbablyHandwritten && fragment.confidence >= thresholds.minLineConfidence
  )
  const printedLines = fragments.filter(isPrint)
  if (printedLines.length === 0) {
    return { image: page.image, printedLines, rows: hasHandwriting(pageRows) ? pageRows : [] }
  }

  const { maps } = page
  const imageSize = { width: page.image.width, height: page.image.height }
  const lineHeight = getMedian(printedLines.map(line => line.height))
  const levelRows = pageRows.filter(row => Math.abs(getLineAngle(row)) <= thresholds.maxLevelAngle)
  const [image, blocks] = await Promise.all([
    runner.run(erasePrintTask, { image: page.image, maps, printedLines }),
    runner.run(findInkBlocksTask, { maps, imageSize, lineHeight, printedLines, levelRows }),
  ])
  const blockRows = await searchBlocks({ image, maps }, blocks, lineHeight, runner)
  const freeMapRows = mapRows.filter(row => !isCovered(row, printedLines))
  const addedRows = [...freeMapRows, ...blockRows].filter(
    row => isCertain(row) && !isRepeated(row, levelRows)
  )
  const rows = [...pageRows, ...addedRows]
  return { image, printedLines, rows: hasHandwriting(rows) ? rows : [] }
}

/** Detects the handwritten rows of `blocks` in each direction. `lineHeight` is that of the print. */
async function searchBlocks(
  page: SegmentedImage,
  blocks: InkBlock[],
  lineHeight: number,
  runner: TaskRunner
): Promise<Fragment[]> {
  const { image } = page
  const searches = blocks.flatMap(block =>
    thresholds.searchAngles.map(async angle => {
      const rows = await runner.run(detectBlockRowsTask, { image, block, angle, lineHeight })
      const blockRows = rows.filter(row => block.some(point => containsPoint(row, point)))
      return verifyRows(page, blockRows, runner)
    })
  )
  return (await Promise.all(searches)).flat()
}

/** Whether `row` adds too little to `levelRows`, with their tall letters, to be worth a reading. */
function isRepeated(row: TextLine, levelRows: readonly TextLine[]): boolean {
  const bands = levelRows.map(line => scaleHeight(line, thresholds.levelRowHeight))
  return getCoverage(row, bands) > thresholds.maxRepeatedCoverage
}

/** A long, uncertain line is in an unfamiliar typeface, whose parts pass for handwriting by chance. */
export function isPrint(fragment: Fragment): boolean {
  const isLong = getLineLength(fragment) >= thresholds.minLongLineLength * fragment.height
  return fragment.isPrinted || (isLong && fragment.confidence < thresholds.minLineConfidence)
}

function isCertain({ isClearlyHandwritten, confidence }: Fragment): boolean {
  return isClearlyHandwritten && confidence >= thresholds.minCandidateConfidence
}

function hasHandwriting(rows: readonly Fragment[]): boolean {
  return rows.some(row => row.isClearlyHandwritten)
}

import {
  getOverlap,
  getVerticalDistance,
  getWidth,
  mapToReadingFrame,
} from "../../geometry/readingFrame"
import { getLineLength, sliceLine } from "../../geometry/textLine"
import { defineTask } from "../../runtime/task"
import type { DetectedLine, PageLine } from "../page"
import { joinTouchingLines } from "./joinLines"
import { groupRows, type Row } from "./rows"
import { LAYOUT_THRESHOLDS } from "./thresholds"

const thresholds = LAYOUT_THRESHOLDS.readingOrder

/** Sorts `lines` by column, then by row, and gives the lines of each column one `blockIndex`. */
export function orderLines({ lines }: { lines: DetectedLine[] }): PageLine[] {
  const blocks = splitBlocks(sortRows(groupRows(mapToReadingFrame(lines.map(extendOverDropCap)))))
  return blocks.flatMap((rows, blockIndex) =>
    rows
      .flatMap(row => joinTouchingLines(row.lineIndexes.map(index => lines[index])))
      .map(line => ({ ...line, blockIndex }))
  )
}

export const orderLinesTask = defineTask(import.meta.url, orderLines)

/** A short line below a drop cap shares no width with the lines beside it. */
function extendOverDropCap(line: DetectedLine): DetectedLine {
  if (!line.dropCapWidth) return line
  return { ...line, ...sliceLine(line, { start: -line.dropCapWidth, end: getLineLength(line) }) }
}

function isSameColumn(first: Row, second: Row): boolean {
  const minOverlap = thresholds.minOverlapRatio * Math.min(getWidth(first), getWidth(second))
  return getOverlap(first, second) > minOverlap || isUnderIndent(first, second)
}

/** The last words of a paragraph of two lines can end before its indented first line starts. */
function isUnderIndent(upper: Row, lower: Row): boolean {
  const indent = (upper.left - lower.left) / upper.height
  const distance = getVerticalDistance(upper, lower) / upper.height
  return (
    indent > 0 &&
    indent < thresholds.maxIndent &&
    distance > thresholds.minNextRowDistance &&
    distance < thresholds.maxNextRowDistance
  )
}

/**
 * A topological sort: of the rows with no unread row above them, the leftmost comes next. So a
 * column is finished before the one to its right, and a row below both waits for both.
 */
function sortRows(rows: Row[]): Row[] {
  const isAbove = (upper: Row, lower: Row): boolean =>
    isSameColumn(upper, lower) && getVerticalDistance(upper, lower) > 0
  let pendingEntries = rows
    .toSorted((first, second) => first.left - second.left)
    .map(row => ({ row, upperRowCount: rows.filter(other => isAbove(other, row)).length }))
  const sortedRows: Row[] = []
  while (pendingEntries.length > 0) {
    // Crossing lines can form a cycle, in which no count is 0.
    const { row } = pendingEntries.reduce((a, b) => (b.upperRowCount < a.upperRowCount ? b : a))
    sortedRows.push(row)
    pendingEntries = pendingEntries.filter(entry => entry.row !== row)
    for (const entry of pendingEntries) {
      if (isAbove(row, entry.row)) entry.upperRowCount--
    }
  }
  return sortedRows
}

function splitBlocks(sortedRows: Row[]): Row[][] {
  const blocks: Row[][] = []
  for (const row of sortedRows) {
    const block = blocks.at(-1)
    const isInBlock =
      block !== undefined &&
      getVerticalDistance(block[block.length - 1], row) > -row.height &&
      block.some(other => isSameColumn(other, row))
    if (isInBlock) block.push(row)
    else blocks.push([row])
  }
  return blocks
}

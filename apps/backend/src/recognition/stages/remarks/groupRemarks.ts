import { getOverlap, getVerticalDistance, mapToReadingFrame } from "../../geometry/readingFrame"
import {
  getLineAngle,
  getLineCenter,
  getLineLength,
  reverseLine,
  type TextLine,
} from "../../geometry/textLine"
import { REMARK_THRESHOLDS } from "./thresholds"

const thresholds = REMARK_THRESHOLDS.groupRemarks

/**
 * Groups handwritten `rows` of either direction into remarks, from top to bottom. The rows of a
 * remark are in reading order, on the assumption that it runs rightward.
 */
export function groupRemarks(rows: readonly TextLine[]): TextLine[][] {
  let remarks: TextLine[][] = []
  for (const row of rows) {
    const adjacentRemarks = remarks.filter(remark => remark.some(other => isAdjacent(other, row)))
    remarks = remarks.filter(remark => !adjacentRemarks.includes(remark))
    remarks.push([...adjacentRemarks.flat(), row])
  }
  return remarks
    .map(remark => sortRows(alignRows(remark)))
    .sort(([first], [second]) => getLineCenter(first).y - getLineCenter(second).y)
}

function isAdjacent(firstRow: TextLine, secondRow: TextLine): boolean {
  const angle = getLineAngle(firstRow)
  const angleDifference = Math.acos(Math.abs(Math.cos(getLineAngle(secondRow) - angle)))
  if (angleDifference > thresholds.maxAngleDifference) return false
  const [first, second] = mapToReadingFrame([firstRow, alignRow(secondRow, angle)])
  const height = (first.height + second.height) / 2
  const distance = Math.abs(getVerticalDistance(first, second)) / height
  const overlap = getOverlap(first, second) / height
  if (distance < thresholds.maxRowOffset) return overlap > -thresholds.maxWordGap
  return distance < thresholds.maxRowDistance && overlap > 0
}

function alignRows(rows: TextLine[]): TextLine[] {
  const [longestRow] = rows.toSorted(
    (first, second) => getLineLength(second) - getLineLength(first)
  )
  const angle = getLineAngle(alignRow(longestRow, 0))
  return rows.map(row => alignRow(row, angle))
}

/** Returns `row` in the direction that is nearer to `angle`. */
function alignRow(row: TextLine, angle: number): TextLine {
  return Math.cos(getLineAngle(row) - angle) < 0 ? reverseLine(row) : row
}

function sortRows(rows: TextLine[]): TextLine[] {
  const frameLines = mapToReadingFrame(rows)
  const sortedIndexes = [...rows.keys()].sort((firstIndex, secondIndex) => {
    const [first, second] = [frameLines[firstIndex], frameLines[secondIndex]]
    const distance = getVerticalDistance(first, second)
    const isSameRow =
      Math.abs(distance) < (thresholds.maxRowOffset * (first.height + second.height)) / 2
    return isSameRow ? first.left - second.left : -distance
  })
  return sortedIndexes.map(index => rows[index])
}

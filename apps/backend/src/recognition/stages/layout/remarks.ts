import { getOverlap, getVerticalDistance, mapToReadingFrame } from "../../geometry/readingFrame"
import { getLineAngle, getLineCenter, type TextLine } from "../../geometry/textLine"
import { LAYOUT_THRESHOLDS } from "./thresholds"

const thresholds = LAYOUT_THRESHOLDS.remarks

/** Groups handwritten `lines` into remarks. Remarks and their lines are in reading order. */
export function groupRemarks<Line extends TextLine>(lines: readonly Line[]): Line[][] {
  let remarks: Line[][] = []
  for (const line of lines) {
    const adjacentRemarks = remarks.filter(remark => remark.some(other => isAdjacent(other, line)))
    remarks = remarks.filter(remark => !adjacentRemarks.includes(remark))
    remarks.push([...adjacentRemarks.flat(), line])
  }
  return remarks
    .map(sortLines)
    .sort(([first], [second]) => getLineCenter(first).y - getLineCenter(second).y)
}

function isAdjacent(firstLine: TextLine, secondLine: TextLine): boolean {
  const angleDifference = Math.abs(getLineAngle(firstLine) - getLineAngle(secondLine))
  if (angleDifference > thresholds.maxAngleDifference) return false
  const [first, second] = mapToReadingFrame([firstLine, secondLine])
  const height = (first.height + second.height) / 2
  const distance = Math.abs(getVerticalDistance(first, second)) / height
  const overlap = getOverlap(first, second) / height
  if (distance < thresholds.maxRowOffset) return overlap > -thresholds.maxWordGap
  return distance < thresholds.maxRowDistance && overlap > 0
}

function sortLines<Line extends TextLine>(lines: Line[]): Line[] {
  const frameLines = mapToReadingFrame(lines)
  const sortedIndexes = [...lines.keys()].sort((firstIndex, secondIndex) => {
    const [first, second] = [frameLines[firstIndex], frameLines[secondIndex]]
    const distance = getVerticalDistance(first, second)
    const isSameRow =
      Math.abs(distance) < (thresholds.maxRowOffset * (first.height + second.height)) / 2
    return isSameRow ? first.left - second.left : -distance
  })
  return sortedIndexes.map(index => lines[index])
}

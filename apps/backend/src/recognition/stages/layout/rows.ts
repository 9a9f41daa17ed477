import {
  createFrameLine,
  type FrameLine,
  getVerticalDistance,
  getWidth,
} from "../../geometry/readingFrame"
import { LAYOUT_THRESHOLDS } from "./thresholds"

const thresholds = LAYOUT_THRESHOLDS.rows

/** Lines that continue each other, such as the parts of a line around a formula or a blank. */
export interface Row extends FrameLine {
  /** From left to right. */
  lineIndexes: number[]
}

export function groupRows(lines: readonly FrameLine[]): Row[] {
  const indexesByLeft = [...lines.keys()].sort((a, b) => lines[a].left - lines[b].left)
  const groups: number[][] = []
  for (const index of indexesByLeft) {
    const group = groups.find(indexes =>
      isContinuation(lines[indexes[indexes.length - 1]], lines[index], lines)
    )
    if (group) group.push(index)
    else groups.push([index])
  }
  return groups.map(lineIndexes => {
    const parts = lineIndexes.map(index => lines[index])
    const { height } = parts.reduce((a, b) => (getWidth(a) >= getWidth(b) ? a : b))
    const points = parts.flatMap(part => part.points)
    return { ...createFrameLine(points, height), lineIndexes }
  })
}

function isContinuation(first: FrameLine, second: FrameLine, lines: readonly FrameLine[]): boolean {
  const height = Math.max(first.height, second.height)
  const gap = second.left - first.right
  if (gap < -thresholds.maxEndOverlap * height || gap > thresholds.maxGap * height) return false
  if (second.right <= first.right) return false
  if (Math.abs(getVerticalDistance(first, second)) > thresholds.maxVerticalStep * height)
    return false

  const isNear = (line: FrameLine): boolean =>
    Math.abs(getVerticalDistance(second, line)) < thresholds.maxNeighborDistance * height
  const isGapSpanned = lines.some(
    line => line.left < first.right - height && line.right > second.left + height && isNear(line)
  )
  if (!isGapSpanned) return false
  // The spanning line may be a heading above two columns.
  const alignedLines = lines.filter(
    line =>
      line !== second &&
      getWidth(line) > thresholds.minColumnWidth * height &&
      Math.abs(line.left - second.left) < thresholds.maxIndent * height &&
      isNear(line)
  )
  return gap < 0 || alignedLines.length < thresholds.minGutterRowCount
}

import { selectBodyLines } from "../../geometry/bodyLines"
import {
  type FrameLine,
  getOverlap,
  getVerticalDistance,
  getWidth,
  mapToReadingFrame,
} from "../../geometry/readingFrame"
import { isVerticalLine } from "../../geometry/textLine"
import { getMedian } from "../../statistics"
import type { Page } from "../page"
import { PAGE_NUMBER_THRESHOLDS } from "./thresholds"

const thresholds = PAGE_NUMBER_THRESHOLDS.candidateLines

/** Returns the indexes of the lines above and below the text of the page that holds `lineIndex`. */
export function findCandidateLines(
  page: Pick<Page, "lines" | "isVertical">,
  lineIndex: number
): number[] {
  const indexes = [...page.lines.keys()]
  if (page.isVertical) {
    return indexes
      .filter(index => !isVerticalLine(page.lines[index]))
      .slice(0, 2 * thresholds.maxCandidateCountPerEdge)
  }

  const lines = mapToReadingFrame(page.lines)
  const bodyLines = findPageBody(lines, lines[lineIndex])
  const height = getMedian(bodyLines.map(line => line.height))
  const nearIndexes = indexes.filter(
    index =>
      lines[index].height <= thresholds.maxNumberHeight * height &&
      bodyLines.some(line => isInSameMargins(line, lines[index]))
  )
  return [-1, 1].flatMap(direction => {
    const getDistance = (index: number): number =>
      getDistanceFromBody(lines[index], bodyLines, direction)
    const isOutside = (index: number): boolean =>
      getDistance(index) >
      (bodyLines.includes(lines[index])
        ? thresholds.minHeadDistance
        : thresholds.minNumberDistance) *
        height
    return nearIndexes
      .filter(isOutside)
      .sort((first, second) => getDistance(second) - getDistance(first))
      .slice(0, thresholds.maxCandidateCountPerEdge)
  })
}

function isInSameMargins(bodyLine: FrameLine, line: FrameLine): boolean {
  return getOverlap(bodyLine, line) > -thresholds.maxMarginDistance * bodyLine.height
}

/** Returns how far `line` lies below (`direction` 1) or above (-1) the nearest body line. */
function getDistanceFromBody(line: FrameLine, bodyLines: FrameLine[], direction: number): number {
  const getDistance = (other: FrameLine): number => direction * getVerticalDistance(other, line)
  const sortedLines = bodyLines
    .filter(other => other !== line && isInSameMargins(other, line))
    .sort((first, second) => getDistance(first) - getDistance(second))
  if (sortedLines.length < 2) return sortedLines.length === 0 ? 0 : getDistance(sortedLines[0])
  // The outermost one may be a long running head beside the page number.
  const [outerLine, innerLine] = sortedLines
  const isBesideHead = getOverlap(outerLine, line) <= 0 && !bodyLines.includes(line)
  return getDistance(isBesideHead ? innerLine : outerLine)
}

/** Returns the full lines of the column of `anchorLine` and of the other columns of its page. */
function findPageBody(lines: FrameLine[], anchorLine: FrameLine): FrameLine[] {
  const widestLine = lines
    .filter(line => getOverlap(line, anchorLine) > getWidth(anchorLine) / 2)
    .reduce((first, second) => (getWidth(second) > getWidth(first) ? second : first), anchorLine)
  const fullLines = selectBodyLines(lines, thresholds.minBodyWidthRatio, getWidth(widestLine))
  const columnLines = fullLines.filter(line => getOverlap(line, widestLine) >= getWidth(line) / 2)
  const gaps = fullLines
    .filter(line => !columnLines.includes(line))
    .map(line => -getOverlap(line, widestLine))
  return getMedian(gaps) <= thresholds.maxGutterWidth * widestLine.height ? fullLines : columnLines
}

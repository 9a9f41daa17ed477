import {
  type FrameLine,
  getOverlap,
  getVerticalDistance,
  getWidth,
  mapToReadingFrame,
} from "../../geometry/readingFrame"
import { isVerticalLine } from "../../geometry/textLine"
import type { Page } from "../page"
import { getMedian } from "../../statistics"

/** Relative to the widest line of the column. */
const MIN_BODY_WIDTH_RATIO = 0.6
// All in heights of a body line.
const MAX_MARGIN_DISTANCE = 4
/** A wider gap between two columns is the spine of a spread. */
const MAX_GUTTER_WIDTH = 2
/** Chapter numbers are set larger. */
const MAX_NUMBER_HEIGHT = 1.45
/** A running head stands further from the text than its lines from each other. */
const MIN_HEAD_DISTANCE = 1.3
const MIN_NUMBER_DISTANCE = 0.7
const MAX_CANDIDATE_COUNT_PER_EDGE = 5

/** Returns the indexes of the lines above and below the text of the page that holds `lineIndex`. */
export function findCandidateLines(
  page: Pick<Page, "lines" | "isVertical">,
  lineIndex: number
): number[] {
  const indexes = [...page.lines.keys()]
  if (page.isVertical) {
    return indexes
      .filter(index => !isVerticalLine(page.lines[index]))
      .slice(0, 2 * MAX_CANDIDATE_COUNT_PER_EDGE)
  }

  const lines = mapToReadingFrame(page.lines)
  const bodyLines = findBodyLines(lines, lines[lineIndex])
  const height = getMedian(bodyLines.map(line => line.height))
  const nearIndexes = indexes.filter(
    index =>
      lines[index].height <= MAX_NUMBER_HEIGHT * height &&
      bodyLines.some(line => isInSameMargins(line, lines[index]))
  )
  return [-1, 1].flatMap(direction => {
    const getDistance = (index: number): number =>
      getDistanceFromBody(lines[index], bodyLines, direction)
    const isOutside = (index: number): boolean =>
      getDistance(index) >
      (bodyLines.includes(lines[index]) ? MIN_HEAD_DISTANCE : MIN_NUMBER_DISTANCE) * height
    return nearIndexes
      .filter(isOutside)
      .sort((first, second) => getDistance(second) - getDistance(first))
      .slice(0, MAX_CANDIDATE_COUNT_PER_EDGE)
  })
}

function isInSameMargins(bodyLine: FrameLine, line: FrameLine): boolean {
  return getOverlap(bodyLine, line) > -MAX_MARGIN_DISTANCE * bodyLine.height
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
function findBodyLines(lines: FrameLine[], anchorLine: FrameLine): FrameLine[] {
  const widestLine = lines
    .filter(line => getOverlap(line, anchorLine) > getWidth(anchorLine) / 2)
    .reduce((first, second) => (getWidth(second) > getWidth(first) ? second : first), anchorLine)
  const fullLines = lines.filter(
    line => getWidth(line) >= MIN_BODY_WIDTH_RATIO * getWidth(widestLine)
  )
  const columnLines = fullLines.filter(line => getOverlap(line, widestLine) >= getWidth(line) / 2)
  const gaps = fullLines
    .filter(line => !columnLines.includes(line))
    .map(line => -getOverlap(line, widestLine))
  return getMedian(gaps) <= MAX_GUTTER_WIDTH * widestLine.height ? fullLines : columnLines
}

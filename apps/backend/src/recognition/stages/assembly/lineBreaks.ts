import {
  type FrameLine,
  getOverlap,
  getVerticalDistance,
  getWidth,
  mapToReadingFrame,
} from "../../geometry/readingFrame"
import type { Page, TextSelection } from "../page"
import { getMedian } from "../../statistics"
import { hasLetterOrDigit, isSentenceEnd, joinCharacters } from "../../language/characterClasses"

/** What lies between two selections: a line wrap, a paragraph's end, or unselected text. */
export type BreakKind = "line" | "paragraph" | "passage"

/** In line heights. Books indent by one em or more. */
const MIN_INDENT = 0.55
/** In line heights. Ragged-right text leaves less than a long word empty. */
const MIN_LAST_LINE_SHORTFALL = 4
/** Relative to the usual distance between lines. */
const MIN_PARAGRAPH_PITCH_RATIO = 1.45
/** A running head, a footer and two page numbers may lie between the texts of two pages. */
const MAX_LINE_COUNT_BETWEEN_BLOCKS = 4
/** Lines on each side from which the usual distance is taken. Perspective changes it further off. */
const PITCH_WINDOW_LINE_COUNT = 4
/** Relative to the selected lines. A narrower line between two blocks is not body text. */
const MIN_BODY_WIDTH_RATIO = 0.85

/** Returns the kind of break before each selection. That of the first is "passage". */
export function classifyBreaks(
  { lines }: Pick<Page, "lines">,
  selections: readonly TextSelection[]
): BreakKind[] {
  const frameLines = mapToReadingFrame(lines)
  return selections.map((next, index) => {
    if (index === 0) return "passage"
    const previous = selections[index - 1]
    if (hasLetterOrDigit(getSkippedText(previous, next))) return "passage"
    if (previous.lineIndex === next.lineIndex) return "line"
    return lines[previous.lineIndex].blockIndex === lines[next.lineIndex].blockIndex
      ? classifyBreakInBlock(frameLines, previous, next)
      : classifyBreakBetweenBlocks(frameLines, previous, next)
  })
}

/** Returns the unselected text between two selections, on their own lines only. */
export function getSkippedText(previous: TextSelection, next: TextSelection): string {
  if (previous.lineIndex === next.lineIndex) {
    return joinCharacters(next.characters.slice(previous.endIndex, next.startIndex))
  }
  return joinCharacters([
    ...previous.characters.slice(previous.endIndex),
    ...next.characters.slice(0, next.startIndex),
  ])
}

function classifyBreakInBlock(
  lines: FrameLine[],
  previous: TextSelection,
  next: TextSelection
): BreakKind {
  const upper = lines[previous.lineIndex]
  const lower = lines[next.lineIndex]
  const distance = getVerticalDistance(upper, lower)
  const isDistant = distance > MIN_PARAGRAPH_PITCH_RATIO * getPitch(lines, previous.lineIndex)
  // Lines between two neighbors are interlinear notes or noise.
  if (isDistant) return next.lineIndex - previous.lineIndex > 1 ? "passage" : "paragraph"
  const isSameRow = distance < upper.height / 2
  return !isSameRow && isParagraphEnd(lines, previous, next) ? "paragraph" : "line"
}

/** Whether a sentence ends with a short line or before an indented one. */
function isParagraphEnd(lines: FrameLine[], previous: TextSelection, next: TextSelection): boolean {
  if (!isSentenceEnd(joinCharacters(previous.characters).trim())) return false
  const [upperColumn, lowerColumn] = [previous, next].map(({ lineIndex }) =>
    getNeighborLines(lines, lineIndex, 2).filter(line => getOverlap(line, lines[lineIndex]) > 0)
  )
  const upper = lines[previous.lineIndex]
  const lower = lines[next.lineIndex]
  const shortfall = Math.max(...upperColumn.map(line => line.right)) - upper.right
  const indent = lower.left - Math.min(...lowerColumn.map(line => line.left))
  return indent > MIN_INDENT * lower.height || shortfall > MIN_LAST_LINE_SHORTFALL * upper.height
}

function classifyBreakBetweenBlocks(
  lines: FrameLine[],
  previous: TextSelection,
  next: TextSelection
): BreakKind {
  const bodyWidth = Math.min(getWidth(lines[previous.lineIndex]), getWidth(lines[next.lineIndex]))
  const skippedLines = lines.slice(previous.lineIndex + 1, next.lineIndex)
  const isContinued =
    !isParagraphEnd(lines, previous, next) &&
    skippedLines.length <= MAX_LINE_COUNT_BETWEEN_BLOCKS &&
    skippedLines.every(line => getWidth(line) < MIN_BODY_WIDTH_RATIO * bodyWidth)
  return isContinued ? "line" : "passage"
}

function getNeighborLines(lines: FrameLine[], lineIndex: number, lineCount: number): FrameLine[] {
  return lines.slice(Math.max(0, lineIndex - lineCount), lineIndex + lineCount + 1)
}

/** Returns the usual distance between consecutive lines around `lineIndex`. */
function getPitch(lines: FrameLine[], lineIndex: number): number {
  const neighbors = getNeighborLines(lines, lineIndex, PITCH_WINDOW_LINE_COUNT)
  const distances = neighbors
    .slice(1)
    .map((line, index) => getVerticalDistance(neighbors[index], line))
    .filter(distance => distance > lines[lineIndex].height / 2)
  return distances.length > 0 ? getMedian(distances) : Infinity
}

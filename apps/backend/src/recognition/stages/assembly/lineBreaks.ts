import { selectBodyLines } from "../../geometry/bodyLines"
import {
  type FrameLine,
  getOverlap,
  getVerticalDistance,
  getWidth,
  mapToReadingFrame,
} from "../../geometry/readingFrame"
import { hasLetterOrDigit, isSentenceEnd, joinCharacters } from "../../language/characterClasses"
import { getMedian } from "../../statistics"
import type { Page, TextSelection } from "../page"
import { getSkippedText } from "../selection/selectWords"
import { ASSEMBLY_THRESHOLDS } from "./thresholds"

const thresholds = ASSEMBLY_THRESHOLDS.lineBreaks

/** What lies between two selections: a line wrap, a paragraph's end, or unselected text. */
export type BreakKind = "line" | "paragraph" | "passage"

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

function classifyBreakInBlock(
  lines: FrameLine[],
  previous: TextSelection,
  next: TextSelection
): BreakKind {
  const upper = lines[previous.lineIndex]
  const lower = lines[next.lineIndex]
  const distance = getVerticalDistance(upper, lower)
  const isDistant =
    distance > thresholds.minParagraphPitchRatio * getPitch(lines, previous.lineIndex)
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
  return (
    indent > thresholds.minIndent * lower.height ||
    shortfall > thresholds.minLastLineShortfall * upper.height
  )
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
    skippedLines.length <= thresholds.maxLineCountBetweenBlocks &&
    selectBodyLines(skippedLines, thresholds.minBodyWidthRatio, bodyWidth).length === 0
  return isContinued ? "line" : "passage"
}

function getNeighborLines(lines: FrameLine[], lineIndex: number, lineCount: number): FrameLine[] {
  return lines.slice(Math.max(0, lineIndex - lineCount), lineIndex + lineCount + 1)
}

/** Returns the usual distance between consecutive lines around `lineIndex`. */
function getPitch(lines: FrameLine[], lineIndex: number): number {
  const neighbors = getNeighborLines(lines, lineIndex, thresholds.pitchWindowLineCount)
  const distances = neighbors
    .slice(1)
    .map((line, index) => getVerticalDistance(neighbors[index], line))
    .filter(distance => distance > lines[lineIndex].height / 2)
  return distances.length > 0 ? getMedian(distances) : Infinity
}

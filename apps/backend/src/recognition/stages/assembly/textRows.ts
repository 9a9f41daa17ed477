import {
  createFrameLine,
  type FrameLine,
  getOverlap,
  getVerticalDistance,
  mapToReadingFrame,
} from "../../geometry/readingFrame"
import { hasLetterOrDigit, joinCharacters } from "../../language/characterClasses"
import { splitWords } from "../../language/splitWords"
import { getMedian } from "../../statistics"
import type { Page, PrintedLine } from "../page"
import { ASSEMBLY_THRESHOLDS } from "./thresholds"

const thresholds = ASSEMBLY_THRESHOLDS.textRows

/** A printed line, which the detector may have found in several parts. */
interface Row extends FrameLine {
  blockIndex: number
  lineIndexes: number[]
}

/** A row with its position in its column. Lengths are in image pixels. */
export interface TextRow extends Row {
  /** The parts that were read. Empty for an unread row. */
  lines: PrintedLine[]
  text: string
  firstWordWidth: number
  /** From the left edge of the nearest rows. */
  indent: number
  /** To the right edge of the column. */
  shortfall: number
  /** The usual distance between the rows around it. */
  pitch: number
  /** Whether it ends flush with its neighbors, as in justified prose. */
  isJustified: boolean
}

/** Returns all rows of `page` in reading order, with the text that `printedLines` give them. */
export function getTextRows(
  page: Pick<Page, "lines">,
  printedLines: readonly PrintedLine[]
): TextRow[] {
  const rows = mergeRowParts(page)
  return rows.map((row, rowIndex) => {
    const getNeighbors = (rowCount: number): Row[] =>
      rows
        .slice(Math.max(0, rowIndex - rowCount), rowIndex + rowCount + 1)
        .filter(other => other === row || getOverlap(other, row) > 0)
    const nearRows = getNeighbors(thresholds.nearRowCount)
    const columnRows = getNeighbors(thresholds.columnRowCount)
    const flushRows = nearRows.filter(
      other => Math.abs(other.right - row.right) < thresholds.maxFlushDistance * row.height
    )
    const lines = printedLines.filter(
      line =>
        row.lineIndexes.includes(line.lineIndex) &&
        hasLetterOrDigit(joinCharacters(line.characters))
    )
    const shortfall = Math.max(...columnRows.map(other => other.right)) - row.right
    return {
      ...row,
      lines,
      text: lines.map(line => joinCharacters(line.characters).trim()).join(" "),
      firstWordWidth: lines.length > 0 ? getFirstWordWidth(lines[0]) : 0,
      indent: row.left - Math.min(...nearRows.map(other => other.left)),
      shortfall,
      pitch: getPitch(columnRows, row.height),
      isJustified: flushRows.length > 2 && shortfall < thresholds.maxEdgeDrift * row.height,
    }
  })
}

/** Whether the first word of `lower` would have fitted into `space` at the end of the row above. */
export function fitsFirstWord(lower: TextRow, space: number): boolean {
  return space > lower.firstWordWidth + thresholds.minSpareWidth * lower.height
}

function mergeRowParts({ lines }: Pick<Page, "lines">): Row[] {
  const rows: Row[] = []
  mapToReadingFrame(lines).forEach((part, lineIndex) => {
    const { blockIndex } = lines[lineIndex]
    const row = rows.at(-1)
    if (row?.blockIndex === blockIndex && isSameRow(row, part)) {
      Object.assign(
        row,
        createFrameLine([...row.points, ...part.points], Math.max(row.height, part.height))
      )
      row.lineIndexes.push(lineIndex)
    } else {
      rows.push({ ...part, blockIndex, lineIndexes: [lineIndex] })
    }
  })
  return rows
}

function isSameRow(row: FrameLine, part: FrameLine): boolean {
  const height = Math.max(row.height, part.height)
  return getOverlap(row, part) < height && Math.abs(getVerticalDistance(row, part)) < height / 2
}

function getFirstWordWidth({ characters }: PrintedLine): number {
  const [{ startIndex, endIndex }] = splitWords(characters)
  return characters[endIndex - 1].end - characters[startIndex].start
}

function getPitch(rows: Row[], height: number): number {
  const distances = rows
    .slice(1)
    .map((row, index) => getVerticalDistance(rows[index], row))
    .filter(distance => distance > height / 2)
  return distances.length > 0 ? getMedian(distances) : Infinity
}

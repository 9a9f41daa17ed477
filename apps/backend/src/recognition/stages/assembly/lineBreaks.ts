import { startsWithListMarker } from "@margent/shared"

import { selectBodyLines } from "../../geometry/bodyLines"
import { getVerticalDistance, getWidth } from "../../geometry/readingFrame"
import { isSentenceEnd } from "../../language/characterClasses"
import { findRuns } from "../../statistics"
import type { Page, PrintedLine } from "../page"
import type { BreakKind } from "./composeText"
import { fitsFirstWord, getTextRows, type TextRow } from "./textRows"
import { ASSEMBLY_THRESHOLDS } from "./thresholds"
import { findVerseRows } from "./verse"

const thresholds = ASSEMBLY_THRESHOLDS.lineBreaks

export interface ArrangedLine extends PrintedLine {
  breakBefore: BreakKind
}

/** Returns the `lines` that have text, in the order of the text. A skipped line ends a paragraph. */
export function arrangeLines(
  page: Pick<Page, "lines">,
  lines: readonly PrintedLine[]
): ArrangedLine[] {
  const pageRows = getTextRows(page, lines)
  const rows = deferInterruptions(pageRows)
  const isAdjacent = rows.map(
    (row, index) => index > 0 && isNextRow(pageRows, rows[index - 1], row)
  )
  const verseRows = findRuns(isAdjacent).flatMap(({ start, end }) =>
    findVerseRows(rows.slice(start - 1, end))
  )
  let isInListItem = false

  function classifyBreak(row: TextRow, index: number): BreakKind {
    const upper = rows[index - 1]
    if (!isAdjacent[index]) return isInListItem && startsItem(upper, row) ? "line" : "paragraph"
    if (startsItem(upper, row))
      return !isInListItem && /[.。]$/.test(upper.text) ? "paragraph" : "line"
    if (verseRows.includes(row)) return "line"
    return isParagraphEnd(upper, row, isInListItem) ? "paragraph" : "wrap"
  }

  return rows.flatMap((row, index) => {
    const breakBefore = classifyBreak(row, index)
    if (breakBefore !== "wrap") isInListItem = startsWithListMarker(row.text)
    return row.lines.map((line, partIndex) => ({
      ...line,
      breakBefore: partIndex === 0 ? breakBefore : "wrap",
    }))
  })
}

/**
 * Returns the rows that were read. Those that interrupt a sentence come last: a page number or a
 * running head between two columns, and a gloss between two lines.
 */
function deferInterruptions(pageRows: TextRow[]): TextRow[] {
  const rows = pageRows.filter(row => row.lines.length > 0)
  const deferredRows: TextRow[] = []
  for (let index = 0; index < rows.length; index++) {
    const upper = rows[index]
    const laterRows = rows.slice(index + 1, index + 2 + thresholds.maxInterruptionRowCount)
    const [lower] = laterRows
      .filter(row => isNextRow(pageRows, upper, row))
      .sort(
        (first, second) =>
          first.blockIndex - second.blockIndex || getWidth(second) - getWidth(first)
      )
    if (lower && !isParagraphEnd(upper, lower)) {
      deferredRows.push(...rows.splice(index + 1, laterRows.indexOf(lower)))
    }
  }
  return [...rows, ...deferredRows]
}

/** Whether the running text goes from `upper` to `lower` without a gap. */
function isNextRow(pageRows: TextRow[], upper: TextRow, lower: TextRow): boolean {
  const [upperIndex, lowerIndex] = [pageRows.indexOf(upper), pageRows.indexOf(lower)]
  if (lowerIndex < upperIndex || isRunningHead(pageRows, upper)) return false
  if (upper.blockIndex === lower.blockIndex) {
    return getVerticalDistance(upper, lower) <= thresholds.minParagraphPitchRatio * upper.pitch
  }
  const skippedRows = pageRows.slice(upperIndex + 1, lowerIndex)
  const skippedTextRows = skippedRows.filter(row => !isRunningHead(pageRows, row))
  const bodyWidth = Math.max(getWidth(upper), getWidth(lower))
  const isRunningText = (row: TextRow): boolean =>
    getWidth(row) >= thresholds.minColumnWidthRatio * bodyWidth
  return (
    isRunningText(upper) &&
    !isRunningHead(pageRows, lower) &&
    (isRunningText(lower) || isSentenceEnd(lower.text)) &&
    skippedRows.length <= thresholds.maxInterruptionRowCount &&
    selectBodyLines(skippedTextRows, thresholds.minBodyWidthRatio, bodyWidth).length === 0
  )
}

/**
 * A running head can stand as near to the text as a line, be as wide, or have no page number, so
 * two of its three signs are enough.
 */
function isRunningHead(pageRows: TextRow[], row: TextRow): boolean {
  const blockRows = pageRows.filter(other => other.blockIndex === row.blockIndex)
  const rowIndex = blockRows.indexOf(row)
  const nextRow = blockRows.at(rowIndex + 1)
  if (rowIndex >= thresholds.maxHeadRowCount || !nextRow) return false
  const hasPageNumber = /^\d{1,4}(?![\d.)])|\d$/.test(row.text)
  const isInCapitals = /^\P{Ll}*\p{Lu}{4}\P{Ll}*$/u.test(row.text) && /\p{Ll}/u.test(nextRow.text)
  const signs = [
    hasPageNumber || isInCapitals,
    fitsFirstWord(nextRow, row.indent + row.shortfall),
    getVerticalDistance(row, nextRow) > thresholds.minHeadPitchRatio * nextRow.pitch,
  ]
  return signs.filter(Boolean).length >= 2
}

/** A number or a dash at the start of a row may also continue the full row above it. */
function startsItem(upper: TextRow, lower: TextRow): boolean {
  return (
    startsWithListMarker(lower.text) &&
    (/^[•\p{So}]/u.test(lower.text) ||
      /[.:;。：；]$/.test(upper.text) ||
      fitsFirstWord(lower, upper.shortfall))
  )
}

/** Whether a sentence ends with a short row, or before an indent that is not a hanging one. */
function isParagraphEnd(upper: TextRow, lower: TextRow, isInListItem = false): boolean {
  const isIndented = !isInListItem && lower.indent > thresholds.minIndent * lower.height
  const isShort = upper.shortfall > thresholds.minLastLineShortfall * upper.height
  return isSentenceEnd(upper.text) && (isIndented || isShort)
}

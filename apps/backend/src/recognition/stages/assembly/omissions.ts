import { findSentences } from "@margent/shared"

import type { LineSpan } from "../../geometry/coordinates"
import { getLineLength } from "../../geometry/textLine"
import { joinCharacters } from "../../language/characterClasses"
import type { Page, PrintedLine, TextSelection } from "../page"
import { getReadSpan } from "../reading/print/readPrintedLines"
import { ASSEMBLY_THRESHOLDS } from "./thresholds"

const thresholds = ASSEMBLY_THRESHOLDS.omissions

/**
 * Returns, for each line of `page`, its whole span if it has unread text between two `selections`
 * that may belong to one sentence. Only that text tells an omission from a new passage.
 */
export function findOmissionSpans(
  page: Pick<Page, "lines">,
  lines: readonly PrintedLine[],
  selections: readonly TextSelection[]
): LineSpan[][] {
  const gaps = selections
    .slice(1)
    .map((next, index) => ({ previous: selections[index], next }))
    .filter(({ previous, next }) => maySharePassage(previous, next))
  return page.lines.map((line, lineIndex) => {
    const length = getLineLength(line)
    const printedLine = lines.find(other => other.lineIndex === lineIndex)
    const { start, end } = printedLine ? getReadSpan(printedLine) : { start: length, end: 0 }
    const isNeeded = gaps.some(
      ({ previous, next }) =>
        (end < length && previous.lineIndex <= lineIndex && lineIndex < next.lineIndex) ||
        (start > 0 && previous.lineIndex < lineIndex && lineIndex <= next.lineIndex)
    )
    return isNeeded ? [{ start: 0, end: length }] : []
  })
}

function maySharePassage(previous: TextSelection, next: TextSelection): boolean {
  if (next.lineIndex - previous.lineIndex - 1 > thresholds.maxLineCount) return false
  const text = `${joinCharacters(previous.characters)} ${joinCharacters(next.characters.slice(0, next.startIndex + 1))}`
  const selectionEnd = joinCharacters(previous.characters.slice(0, previous.endIndex)).length
  return findSentences(text).every(({ start }) => start < selectionEnd)
}

/** Adds `omissionLines` to `lines` as context, which selects no further word. */
export function mergeOmissionLines(
  lines: readonly PrintedLine[],
  omissionLines: readonly PrintedLine[]
): PrintedLine[] {
  const lineByIndex = new Map(lines.map(line => [line.lineIndex, line]))
  for (const line of omissionLines) {
    const targetSpans = lineByIndex.get(line.lineIndex)?.targetSpans ?? []
    lineByIndex.set(line.lineIndex, { ...line, targetSpans })
  }
  return [...lineByIndex.values()].sort((first, second) => first.lineIndex - second.lineIndex)
}

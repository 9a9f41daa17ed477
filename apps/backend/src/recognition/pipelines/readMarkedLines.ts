import { findSentencesBesideMark } from "@margent/shared"

import { type LineSpan, mergeSpans } from "../geometry/coordinates"
import { getLineLength } from "../geometry/textLine"
import { assemblePrint, getSentenceSelections } from "../stages/assembly/assemblePrint"
import type { Page, PageMarks, PrintedLine, TextSelection } from "../stages/page"
import { removeDrawnBrackets } from "../stages/selection/drawnBrackets"
import { addNeighboringLines } from "../stages/selection/neighboringLines"
import { getSelectionSpan } from "../stages/selection/selectWords"
import { findRuns } from "../statistics"

type SpanReader = (spansByLine: LineSpan[][]) => Promise<PrintedLine[]>

/** Reads the lines that `marks` select. A sentence beside a margin mark becomes target spans. */
export async function readMarkedLines(
  page: Page,
  { spansByLine, marginLineIndexes, strokeOffsetsByLine }: PageMarks,
  readSpans: SpanReader
): Promise<PrintedLine[]> {
  const { wholeLines, selections } = await readSentences(page, marginLineIndexes, readSpans)
  const partialLines = await readSpans(
    spansByLine.map((spans, lineIndex) => (hasLine(wholeLines, lineIndex) ? [] : spans))
  )
  return sortLines([...wholeLines, ...partialLines])
    .map(line => {
      const sentenceSpans = selections
        .filter(({ lineIndex }) => lineIndex === line.lineIndex)
        .map(getSelectionSpan)
      return {
        ...line,
        characters: removeDrawnBrackets(line, strokeOffsetsByLine?.[line.lineIndex] ?? []),
        targetSpans: mergeSpans([...spansByLine[line.lineIndex], ...sentenceSpans]),
      }
    })
    .filter(line => line.targetSpans.length > 0)
}

/** Reads outward from `marginLineIndexes` until both ends of each selected sentence are known. */
async function readSentences(
  page: Page,
  marginLineIndexes: number[],
  readSpans: SpanReader
): Promise<{ wholeLines: PrintedLine[]; selections: TextSelection[] }> {
  const readIndexes = new Set<number>()
  let wholeLines: PrintedLine[] = []
  let selections: TextSelection[] = []
  let pendingIndexes = addNeighboringLines(page.lines, marginLineIndexes)
  while (pendingIndexes.length > 0) {
    const spansByLine = page.lines.map((line, lineIndex) =>
      pendingIndexes.includes(lineIndex) ? [{ start: 0, end: getLineLength(line) }] : []
    )
    for (const lineIndex of pendingIndexes) readIndexes.add(lineIndex)
    wholeLines = sortLines([...wholeLines, ...(await readSpans(spansByLine))])
    selections = selectSentences(page, wholeLines, marginLineIndexes)
    pendingIndexes = addNeighboringLines(
      page.lines,
      selections.map(selection => selection.lineIndex)
    ).filter(lineIndex => !readIndexes.has(lineIndex))
  }
  return { wholeLines, selections }
}

/** Marks that overlap or adjoin count as one. */
function selectSentences(
  page: Page,
  lines: PrintedLine[],
  marginLineIndexes: number[]
): TextSelection[] {
  const sentences = getSentenceSelections(assemblePrint(page, lines)).map(sentence =>
    sentence.map(part => ({ ...part, length: part.endIndex - part.startIndex }))
  )
  return findRuns(page.lines.map((_, lineIndex) => marginLineIndexes.includes(lineIndex)))
    .flatMap(({ start, end }) =>
      findSentencesBesideMark(sentences, lineIndex => start <= lineIndex && lineIndex < end)
    )
    .flatMap(sentenceIndex => sentences[sentenceIndex])
}

function hasLine(lines: PrintedLine[], lineIndex: number): boolean {
  return lines.some(line => line.lineIndex === lineIndex)
}

function sortLines(lines: PrintedLine[]): PrintedLine[] {
  return lines.toSorted((first, second) => first.lineIndex - second.lineIndex)
}

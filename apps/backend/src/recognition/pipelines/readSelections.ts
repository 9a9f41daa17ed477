import { type LineSpan, removeSpans } from "../geometry/coordinates"
import type { TaskRunner } from "../runtime/task"
import { assemblePrint, type PrintText } from "../stages/assembly/assemblePrint"
import { findOmissionSpans, mergeOmissionLines } from "../stages/assembly/omissions"
import { correctLines } from "../stages/correction/correctLines"
import { refineTargetLines } from "../stages/detection/refineCenterline"
import { joinDropCaps } from "../stages/reading/print/joinDropCaps"
import type { PageMarks, PrintedLine, SegmentedPage, TextSelection } from "../stages/page"
import { readPrintedLines } from "../stages/reading/print/readPrintedLines"
import { excludeHandwriting } from "../stages/remarks/classifyInk"
import { selectWords } from "../stages/selection/selectWords"
import { readMarkedLines } from "./readMarkedLines"

/**
 * The stages that detect, excerpt and page share. Returns the print that was read, and its words
 * that `marks` select, as `adjustSelections` changes them.
 */
export async function readSelections(
  page: SegmentedPage,
  marks: PageMarks,
  runner: TaskRunner,
  adjustSelections: (selections: TextSelection[]) => TextSelection[] = selections => selections
): Promise<{ print: PrintText; selections: TextSelection[] }> {
  const selectText = (lines: PrintedLine[]): TextSelection[] =>
    adjustSelections(
      lines.flatMap(line => selectWords(line.lineIndex, line.characters, line.targetSpans))
    )

  const targetLines = await readMarkedLines(page, marks, spans => readSpans(page, spans, runner))
  const omissionSpans = findOmissionSpans(page, targetLines, selectText(targetLines))
  const printedLines = mergeOmissionLines(targetLines, await readSpans(page, omissionSpans, runner))
  const lines = await correctLines(page.image, printedLines, selectText(printedLines), runner)
  return { print: assemblePrint(page, lines), selections: selectText(lines) }
}

async function readSpans(
  page: SegmentedPage,
  spansByLine: readonly LineSpan[][],
  runner: TaskRunner
): Promise<PrintedLine[]> {
  const refinedLines = await refineTargetLines(page, spansByLine, runner)
  const [printedLines, classifiedLines] = await Promise.all([
    readPrintedLines(page, refinedLines, runner),
    excludeHandwriting(page, refinedLines, runner),
  ])
  const lines = printedLines.map((line, index) => {
    const { excludedSpans } = classifiedLines[index]
    return { ...line, excludedSpans, characters: removeSpans(line.characters, excludedSpans) }
  })
  return joinDropCaps(page, lines)
}

import type { LineSpan } from "../geometry/coordinates"
import type { TaskRunner } from "../runtime/task"
import { correctLines } from "../stages/correction/correctLines"
import { refineTargetLines } from "../stages/detection/refineCenterline"
import { excludeHandwriting } from "../stages/inkClassification/classifyInk"
import type { Page, PrintedLine, TextSelection } from "../stages/page"
import { readPrintedLines } from "../stages/reading/print/readPrintedLines"
import { selectWords } from "../stages/selection/selectWords"

/**
 * The stages that detect and excerpt share. Returns the printed words that `spansByLine` cover, as
 * `adjustSelections` changes them.
 */
export async function readSelections(
  page: Page,
  spansByLine: readonly LineSpan[][],
  runner: TaskRunner,
  adjustSelections: (selections: TextSelection[]) => TextSelection[] = selections => selections
): Promise<TextSelection[]> {
  const selectText = (lines: PrintedLine[]): TextSelection[] =>
    adjustSelections(
      lines.flatMap(line => selectWords(line.lineIndex, line.characters, line.targetSpans))
    )

  const refinedLines = await refineTargetLines(page, spansByLine, runner)
  const targetLines = await excludeHandwriting(page.image, refinedLines, runner)
  const printedLines = await readPrintedLines(page.image, targetLines, runner)
  return selectText(await correctLines(page.image, printedLines, selectText(printedLines), runner))
}

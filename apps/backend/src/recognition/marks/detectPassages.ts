import type { DetectedBox } from "@margent/shared"

import type { Page, TextSelection } from "../page"
import { groupPassages } from "../text/assembleText"
import { readPrintedLines } from "../text/readPrintedLines"
import { selectWords } from "../text/selectWords"
import type { TaskRunner } from "../workers/workerPool"
import { getSelectionBoxes } from "./selectionBoxes"

const MIN_CONFIDENCE = 0.8

export interface DetectedPassages {
  /** In reading order. */
  selections: TextSelection[]
  /** In reading order, normalized to `Page.image`. */
  boxes: DetectedBox[]
}

/** Finds the highlighted and underlined text of `page`. Only marked lines are read. */
export async function detectPassages(page: Page, runner: TaskRunner): Promise<DetectedPassages> {
  const { image, lines, isVertical } = page
  const candidates = await runner.run("findMarkedSpans", {
    image,
    lines,
    underlineSide: isVertical ? -1 : 1,
  })
  const spansByLine = candidates.map((spans, index) =>
    spans.filter(
      span => span.confidence > MIN_CONFIDENCE && span.end - span.start > lines[index].height
    )
  )
  const lineIndexes = [...lines.keys()].filter(index => spansByLine[index].length > 0)
  const readings = await readPrintedLines(page, lineIndexes, runner)
  const selections = lineIndexes.flatMap((lineIndex, index) =>
    selectWords(lineIndex, readings[index], spansByLine[lineIndex])
  )
  const boxes = groupPassages(page, selections).flatMap((passage, passageIndex) =>
    passage
      .flatMap(selection => getSelectionBoxes(page, selection))
      .map(box => ({ ...box, passageIndex }))
  )
  return { selections, boxes }
}

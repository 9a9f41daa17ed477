import type { DetectedBox } from "@margent/shared"

import type { Page, TextSelection } from "../page"
import { groupPassages } from "../text/assembleText"
import { readPrintedLines } from "../text/readPrintedLines"
import { selectWords } from "../text/selectWords"
import type { TaskRunner } from "../workers/workerPool"
import { findPageMarks } from "./findPageMarks"
import { alignToPunctuation, bridgeGaps, hasMultipleLetters } from "./passageEnds"
import { getSelectionBoxes } from "./selectionBoxes"

export interface DetectedPassages {
  /** In reading order. */
  selections: TextSelection[]
  /** In reading order, normalized to `Page.image`. */
  boxes: DetectedBox[]
}

/** Finds the highlighted and underlined text of `page`. Only marked lines are read. */
export async function detectPassages(page: Page, runner: TaskRunner): Promise<DetectedPassages> {
  const spansByLine = await findPageMarks(page, runner)
  const lineIndexes = [...page.lines.keys()].filter(index => spansByLine[index].length > 0)
  const readings = await readPrintedLines(page, lineIndexes, runner)
  const markedWords = lineIndexes.flatMap((lineIndex, index) =>
    selectWords(lineIndex, readings[index], spansByLine[lineIndex])
  )
  const selections = bridgeGaps(markedWords).map(alignToPunctuation)
  const passages = groupPassages(page, selections).filter(hasMultipleLetters)
  const boxes = passages.flatMap((passage, passageIndex) =>
    passage
      .flatMap(selection => getSelectionBoxes(page, selection))
      .map(box => ({ ...box, passageIndex }))
  )
  return { selections: passages.flat(), boxes }
}

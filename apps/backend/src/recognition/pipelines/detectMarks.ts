import type { DetectedBox } from "@margent/shared"

import type { Page, TextSelection } from "../stages/page"
import { groupPassages } from "../stages/assembly/assembleText"
import { readSelections } from "./readSelections"
import type { TaskRunner } from "../runtime/workerPool"
import { findPageMarks } from "../stages/markClassification/findPageMarks"
import {
  alignToPunctuation,
  bridgeGaps,
  completeChineseWords,
  hasMultipleLetters,
} from "../stages/selection/passageEnds"
import { getSelectionBoxes } from "../stages/assembly/selectionBoxes"

export interface DetectedPassages {
  /** In reading order. */
  selections: TextSelection[]
  /** In reading order, normalized to `Page.image`. */
  boxes: DetectedBox[]
}

/** Finds the highlighted and underlined text of `page`. Only marked lines are read. */
export async function detectPassages(page: Page, runner: TaskRunner): Promise<DetectedPassages> {
  const spansByLine = await findPageMarks(page, runner)
  const selections = await readSelections(page, spansByLine, runner, markedWords =>
    bridgeGaps(markedWords.map(completeChineseWords)).map(alignToPunctuation)
  )
  const passages = groupPassages(page, selections).filter(hasMultipleLetters)
  const boxes = passages.flatMap((passage, passageIndex) =>
    passage
      .flatMap(selection => getSelectionBoxes(page, selection))
      .map(box => ({ ...box, passageIndex }))
  )
  return { selections: passages.flat(), boxes }
}

import type { DetectResponse, TextResponse } from "@margent/shared"

import type { LineSpan } from "../geometry/coordinates"
import { decodeImage } from "../image/decodeImage"
import type { TaskRunner } from "../runtime/task"
import { assembleText, groupPassages } from "../stages/assembly/assembleText"
import { getPassageBoxes } from "../stages/assembly/selectionBoxes"
import { analyzePage } from "../stages/layout/analyzePage"
import { removeFacingPage } from "../stages/layout/facingPage"
import { findPageMarks } from "../stages/markClassification/findPageMarks"
import type { Page, TextSelection } from "../stages/page"
import { readPageNumber } from "../stages/pageNumber/readPageNumber"
import { completePassageEnds, hasMultipleLetters } from "../stages/selection/passageEnds"
import { readSelections } from "./readSelections"

export interface DetectOutputs {
  page: Page
  spansByLine: LineSpan[][]
  selections: TextSelection[]
  response: DetectResponse & TextResponse
}

/** Finds the highlighted and underlined text of a photo. Only marked lines are read. */
export async function detectMarks(
  imageFile: Uint8Array,
  runner: TaskRunner
): Promise<DetectOutputs> {
  const photo = await decodeImage(imageFile)
  const page = removeFacingPage(await analyzePage(photo, runner))
  const spansByLine = await findPageMarks(page, runner)
  const markedWords = await readSelections(page, spansByLine, runner, completePassageEnds)
  const passages = groupPassages(page, markedWords).filter(hasMultipleLetters)
  const selections = passages.flat()
  const response = {
    boxes: getPassageBoxes(page, passages),
    text: assembleText(page, selections),
    pageNumber: await readPageNumber(page, selections.at(0)?.lineIndex, runner),
  }
  return { page, spansByLine, selections, response }
}

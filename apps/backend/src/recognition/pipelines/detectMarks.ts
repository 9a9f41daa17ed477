import type { DetectResponse, TextResponse } from "@margent/shared"

import { decodeImage } from "../image/decodeImage"
import type { TaskRunner } from "../runtime/task"
import { assembleExcerpt, groupRuns } from "../stages/assembly/assemblePrint"
import { getPassageBoxes } from "../stages/assembly/selectionBoxes"
import { getPageNumber } from "../stages/pageNumber/parsePageNumber"
import { readPageLabel } from "../stages/pageNumber/readPageNumber"
import { findMarks } from "../stages/marks/findMarks"
import type { Page, PageMarks, TextSelection } from "../stages/page"
import { completePassageEnds, hasMultipleLetters } from "../stages/selection/passageEnds"
import { preparePage } from "./preparePage"
import { readSelections } from "./readSelections"

export interface DetectOutputs {
  page: Page
  marks: PageMarks
  selections: TextSelection[]
  response: DetectResponse & TextResponse
}

/** Finds the marked text of a photo. Only marked lines are read. */
export async function detectMarks(
  imageFile: Uint8Array,
  runner: TaskRunner
): Promise<DetectOutputs> {
  const photo = await decodeImage(imageFile)
  const page = await preparePage(photo, runner)
  const marks = await findMarks(page, runner)
  const markedLineIndex = findFirstMarkedLine(marks)
  const [{ print, selections: markedWords }, markedPageLabel] = await Promise.all([
    readSelections(page, marks, runner, completePassageEnds),
    readPageLabel(page, markedLineIndex, runner),
  ])
  const selections = groupRuns(print, markedWords).filter(hasMultipleLetters).flat()
  const { selectionsByPassage, ...excerpt } = assembleExcerpt(print, selections)
  // The first mark may have selected nothing, and the next one may lie on the facing page.
  const quotedLineIndex = selections.at(0)?.lineIndex
  const pageLabel =
    getBlockIndex(page, quotedLineIndex) === getBlockIndex(page, markedLineIndex)
      ? markedPageLabel
      : await readPageLabel(page, quotedLineIndex, runner)
  const response = {
    ...excerpt,
    boxes: getPassageBoxes(page, selectionsByPassage),
    pageNumber: getPageNumber(pageLabel),
    pageLabel,
  }
  return { page, marks, selections, response }
}

function findFirstMarkedLine({ spansByLine, marginLineIndexes }: PageMarks): number | undefined {
  return [...spansByLine.keys()].find(
    lineIndex => spansByLine[lineIndex].length > 0 || marginLineIndexes.includes(lineIndex)
  )
}

function getBlockIndex({ lines }: Page, lineIndex: number | undefined): number | undefined {
  return lineIndex === undefined ? undefined : lines[lineIndex].blockIndex
}

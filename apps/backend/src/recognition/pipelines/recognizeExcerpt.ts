import type { ExcerptResponse } from "@margent/shared"

import { decodeImage, decodeMask } from "../image/decodeImage"
import type { TaskRunner } from "../runtime/task"
import { assembleExcerpt } from "../stages/assembly/assemblePrint"
import { isWholeImage } from "../stages/detection/band"
import type { Page, PageMarks, TextSelection } from "../stages/page"
import { findPaintedBand } from "../stages/selection/paintedBand"
import { findPaintedMarks } from "../stages/selection/paintedMarks"
import { preparePage } from "./preparePage"
import { readSelections } from "./readSelections"

export interface ExcerptOutputs {
  page: Page
  marks: PageMarks
  selections: TextSelection[]
  response: ExcerptResponse
}

/** Reads the printed text of a photo that lies under the paint of a mask. */
export async function recognizeExcerpt(
  imageFile: Uint8Array,
  maskFile: Uint8Array,
  runner: TaskRunner
): Promise<ExcerptOutputs> {
  const [photo, mask] = await Promise.all([decodeImage(imageFile), decodeMask(maskFile)])
  let page = await preparePage(photo, runner, findPaintedBand(mask))
  let marks = await findPaintedMarks(page, mask, runner)
  // A sentence beside a stroke in the margin can reach past the band.
  if (marks.marginLineIndexes.length > 0 && !isWholeImage(page.band)) {
    page = await preparePage(photo, runner)
    marks = await findPaintedMarks(page, mask, runner)
  }
  const { print, selections } = await readSelections(page, marks, runner)
  const { text, words, hasUnreadableText } = assembleExcerpt(print, selections)
  return { page, marks, selections, response: { text, words, hasUnreadableText } }
}

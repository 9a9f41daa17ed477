import type { ExcerptResponse } from "@margent/shared"

import type { LineSpan } from "../geometry/coordinates"
import { decodeImage, decodeMask } from "../image/decodeImage"
import type { TaskRunner } from "../runtime/task"
import { assembleExcerpt } from "../stages/assembly/assemblePrint"
import type { Page, TextSelection } from "../stages/page"
import { findPaintedBand } from "../stages/selection/paintedBand"
import { findMaskSpans } from "../stages/selection/paintedSpans"
import { preparePage } from "./preparePage"
import { readSelections } from "./readSelections"

export interface ExcerptOutputs {
  page: Page
  spansByLine: LineSpan[][]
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
  const page = await preparePage(photo, runner, findPaintedBand(mask))
  const spansByLine = await findMaskSpans(page, mask, runner)
  const { print, selections } = await readSelections(page, spansByLine, runner)
  const { text, words, hasUnreadableText } = assembleExcerpt(print, selections)
  return { page, spansByLine, selections, response: { text, words, hasUnreadableText } }
}

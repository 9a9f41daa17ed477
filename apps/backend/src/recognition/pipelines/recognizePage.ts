import type { PageResponse } from "@margent/shared"

import { getLineLength } from "../geometry/textLine"
import { decodeImage } from "../image/decodeImage"
import type { TaskRunner } from "../runtime/task"
import type { Page, TextSelection } from "../stages/page"
import { preparePage } from "./preparePage"
import { readSelections } from "./readSelections"

export interface PageOutputs {
  page: Page
  selections: TextSelection[]
  response: PageResponse
}

/** Reads all the print of a photo. */
export async function recognizePage(
  imageFile: Uint8Array,
  runner: TaskRunner
): Promise<PageOutputs> {
  const photo = await decodeImage(imageFile)
  const page = await preparePage(photo, runner)
  const spansByLine = page.lines.map(line => [{ start: 0, end: getLineLength(line) }])
  const marks = { spansByLine, marginLineIndexes: [] }
  const { print, selections } = await readSelections(page, marks, runner)
  const { sources, gapIndexes, ...response } = print
  return { page, selections, response }
}

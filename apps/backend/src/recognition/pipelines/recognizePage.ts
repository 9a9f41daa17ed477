import type { PageResponse } from "@margent/shared"

import { getLineLength } from "../geometry/textLine"
import { decodeImage } from "../image/decodeImage"
import type { TaskRunner } from "../runtime/task"
import { analyzePage } from "../stages/layout/analyzePage"
import { removeFacingPage } from "../stages/layout/facingPage"
import type { Page, TextSelection } from "../stages/page"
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
  const page = removeFacingPage(await analyzePage(photo, runner))
  const spansByLine = page.lines.map(line => [{ start: 0, end: getLineLength(line) }])
  const { print, selections } = await readSelections(page, spansByLine, runner)
  const { sources, ...response } = print
  return { page, selections, response }
}

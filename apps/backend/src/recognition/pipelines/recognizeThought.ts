import type { HandwritingLanguage, TextResponse } from "@margent/shared"

import { isVerticalLine } from "../geometry/textLine"
import { decodeImage } from "../image/decodeImage"
import type { TaskRunner } from "../runtime/task"
import { assembleThought } from "../stages/assembly/assembleThought"
import { findHandwriting } from "../stages/inkClassification/findHandwriting"
import { analyzePage } from "../stages/layout/analyzePage"
import { groupRemarks } from "../stages/layout/remarks"
import type { Page } from "../stages/page"
import { orientRows } from "../stages/reading/handwriting/orientRows"
import {
  type HandwrittenLine,
  isLegible,
  readRemarks,
} from "../stages/reading/handwriting/readRemarks"

export interface ThoughtOutputs {
  page: Page
  /** Includes the illegible lines. */
  readings: HandwrittenLine[]
  remarks: HandwrittenLine[][]
  response: TextResponse
}

/** Reads the handwritten remarks of a photo, one paragraph each. */
export async function recognizeThought(
  imageFile: Uint8Array,
  language: HandwritingLanguage,
  runner: TaskRunner
): Promise<ThoughtOutputs> {
  const photo = await decodeImage(imageFile)
  const page = await analyzePage(photo, runner)
  const lines = await findHandwriting(page.image, page.lines, runner)
  const rows = await Promise.all(
    lines.map(async line =>
      isVerticalLine(line) ? orientRows(page.image, [line], runner) : [line]
    )
  )
  const input = { image: page.image, remarks: groupRemarks(rows.flat()), language }
  const readings = (await readRemarks(input, runner)).flat()
  const remarks = groupRemarks(readings.filter(isLegible))
  return { page, readings, remarks, response: { text: assembleThought(remarks) } }
}

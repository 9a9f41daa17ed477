import type { HandwritingLanguage, TextResponse } from "@margent/shared"

import { decodeImage } from "../image/decodeImage"
import type { TaskRunner } from "../runtime/task"
import { assembleThought } from "../stages/assembly/assembleThought"
import { findHandwriting } from "../stages/inkClassification/findHandwriting"
import { analyzePage } from "../stages/layout/analyzePage"
import { groupRemarks } from "../stages/layout/remarks"
import type { Page } from "../stages/page"
import {
  type HandwrittenLine,
  isLegible,
  readHandwrittenLines,
} from "../stages/reading/handwriting/readHandwrittenLines"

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
  const readings = await readHandwrittenLines(page.image, lines, language, runner)
  const remarks = groupRemarks(readings.filter(isLegible))
  return { page, readings, remarks, response: { text: assembleThought(remarks) } }
}

import type { HandwritingLanguage } from "@margent/shared"

import type { Page } from "../stages/page"
import { joinWrappedLines } from "../stages/assembly/joinWrappedLines"
import { normalizeTypography } from "../language/typography"
import type { TaskRunner } from "../runtime/workerPool"
import { findHandwriting } from "../stages/inkClassification/findHandwriting"
import type { HandwritingReading } from "../stages/reading/handwriting/decodePasses"
import { groupRemarks } from "../stages/layout/remarks"

/** Less confident readings are scribbles, or writing in a script that `language` excludes. */
const MIN_READING_CONFIDENCE = 0.15
/** Stray strokes are read as digits more often than as letters. */
const MIN_NUMBER_CONFIDENCE = 0.5
/** A lone letter or short number is mostly a drawn sign, or a label in a printed figure. */
const REMARK_PATTERN = /\p{Script=Han}|\p{L}.*[\p{L}\d]|\d{3}/u
/** The period of a printed list marker can touch the answer that follows it. */
const LEADING_PERIOD_PATTERN = /^\. /

/** Returns the handwritten remarks on `page`, one paragraph each. */
export async function recognizeThought(
  { image, lines }: Page,
  language: HandwritingLanguage,
  runner: TaskRunner
): Promise<string> {
  const handwrittenLines = await findHandwriting(image, lines, runner)
  const readings = await Promise.all(
    handwrittenLines.map(async line => {
      const preview = await runner.run("previewLine", { image, line })
      const input = { image, ...preview, language, recognizerName: "accurate" } as const
      return { ...preview.line, ...(await runner.run("readHandwriting", input)) }
    })
  )
  return groupRemarks(readings.filter(isLegible))
    .map(remark => normalizeTypography(remark.map(line => line.text).reduce(joinWrappedLines)))
    .map(text => text.replace(LEADING_PERIOD_PATTERN, ""))
    .filter(text => REMARK_PATTERN.test(text))
    .join("\n\n")
}

function isLegible({ text, confidence }: HandwritingReading): boolean {
  if (/\p{L}/u.test(text)) return confidence >= MIN_READING_CONFIDENCE
  return /\d/.test(text) && confidence >= MIN_NUMBER_CONFIDENCE
}

import type { HandwritingLanguage } from "@margent/shared"

import type { TextLine } from "../../../geometry/textLine"
import type { RgbImage } from "../../../image/rasterImage"
import type { TaskRunner } from "../../../runtime/task"
import { READING_THRESHOLDS } from "../thresholds"
import type { HandwritingReading } from "./decodePasses"
import { previewLineTask } from "./previewLine"
import { readHandwritingTask } from "./readHandwriting"

const thresholds = READING_THRESHOLDS.readHandwrittenLines

/** A line in its reading direction, with its text. */
export interface HandwrittenLine extends TextLine, HandwritingReading {}

export function readHandwrittenLines(
  image: RgbImage,
  lines: readonly TextLine[],
  language: HandwritingLanguage,
  runner: TaskRunner
): Promise<HandwrittenLine[]> {
  return Promise.all(
    lines.map(async line => {
      const preview = await runner.run(previewLineTask, { image, line })
      const input = { image, ...preview, language, recognizerName: "accurate" } as const
      return { ...preview.line, ...(await runner.run(readHandwritingTask, input)) }
    })
  )
}

export function isLegible({ text, confidence }: HandwritingReading): boolean {
  if (/\p{L}/u.test(text)) return confidence >= thresholds.minReadingConfidence
  return /\d/.test(text) && confidence >= thresholds.minNumberConfidence
}

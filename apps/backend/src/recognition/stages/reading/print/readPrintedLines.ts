import type { LineSpan } from "../../../geometry/coordinates"
import type { RecognizedCharacter } from "../../../language/ctc"
import type { Models } from "../../../runtime/models"
import { defineTask, type TaskRunner } from "../../../runtime/task"
import { getMean } from "../../../statistics"
import type { LineInk, Page, PrintedLine, TargetLine } from "../../page"
import { READING_THRESHOLDS } from "../thresholds"
import { findQuoteStyle } from "./findQuoteStyle"
import { findInkShapes } from "./inkShapes"
import { readSpan } from "./readSpan"
import { readWithDraft } from "./readWithDraft"
import { restoreMarks } from "./restoreMarks"

const thresholds = READING_THRESHOLDS.readPrintedLines

/** Reads the target spans of `lines`, and some words on each side. */
export function readPrintedLines(
  { image, isFullWidth }: Page,
  lines: readonly TargetLine[],
  runner: TaskRunner
): Promise<PrintedLine[]> {
  return Promise.all(
    lines.map(targetLine => runner.run(readPrintedLineTask, { image, isFullWidth, targetLine }))
  )
}

export async function readPrintedLine(
  {
    image,
    isFullWidth,
    targetLine,
  }: Pick<Page, "image" | "isFullWidth"> & { targetLine: TargetLine },
  models: Models
): Promise<PrintedLine> {
  const { line } = targetLine
  const span = getReadSpan(targetLine)
  const read = isFullWidth ? readSpan : readWithDraft
  const characters = await read({ image, line, span }, models)
  const ink = findInkShapes({ image, line, readSpan: span })
  return {
    ...targetLine,
    ink,
    quoteStyle: findQuoteStyle(characters, ink),
    characters: isText(characters, ink) ? restoreMarks(characters, ink) : [],
  }
}

const readPrintedLineTask = defineTask(import.meta.url, readPrintedLine)

/** True for the reading of show-through or of a part of a picture. */
export function isNoise(characters: readonly RecognizedCharacter[]): boolean {
  return getMean(characters.map(({ confidence }) => confidence)) < thresholds.minLineConfidence
}

/** Dark print that reads as noise may be in another script. */
function isText(characters: RecognizedCharacter[], ink: LineInk): boolean {
  return (
    !isNoise(characters) ||
    (characters.length >= thresholds.minForeignLength && ink.density >= thresholds.minPrintDensity)
  )
}

/** Returns the part of a line that `readPrintedLines` reads. It may reach past the line's ends. */
export function getReadSpan({ line, targetSpans }: TargetLine): LineSpan {
  const margin = thresholds.surroundingLength * line.height
  return {
    start: targetSpans[0].start - margin,
    end: targetSpans[targetSpans.length - 1].end + margin,
  }
}

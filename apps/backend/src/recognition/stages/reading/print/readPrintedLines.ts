import type { LineSpan } from "../../../geometry/coordinates"
import { getLineLength, sliceLine } from "../../../geometry/textLine"
import type { RgbImage } from "../../../image/rasterImage"
import type { RecognizedCharacter } from "../../../language/ctc"
import type { TaskRunner } from "../../../runtime/task"
import { getMean } from "../../../statistics"
import type { LineInk, PrintedLine, TargetLine } from "../../page"
import { READING_THRESHOLDS } from "../thresholds"
import { findQuoteStyle } from "./findQuoteStyle"
import { findInkShapesTask } from "./inkShapes"
import { type PrintInput, readPrintTask } from "./readPrint"
import { restoreMarks } from "./restoreMarks"
import { restoreSpaces } from "./restoreSpaces"

const thresholds = READING_THRESHOLDS.readPrintedLines

/** Reads the target spans of `lines`, and some words on each side, with the fast recognizer. */
export function readPrintedLines(
  image: RgbImage,
  lines: readonly TargetLine[],
  runner: TaskRunner
): Promise<PrintedLine[]> {
  return Promise.all(
    lines.map(async targetLine => {
      const { line } = targetLine
      const span = getReadSpan(targetLine)
      const [characters, ink] = await Promise.all([
        readSpan({ image, line }, span, runner),
        runner.run(findInkShapesTask, { image, line, readSpan: span }),
      ])
      return {
        ...targetLine,
        ink,
        quoteStyle: findQuoteStyle(characters, ink),
        characters: isText(characters, ink) ? restoreMarks(characters, ink) : [],
      }
    })
  )
}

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

/** Reads `span` of `input.line` in context. The characters' offsets refer to the whole line. */
export async function readSpan(
  input: PrintInput,
  span: LineSpan,
  runner: TaskRunner
): Promise<RecognizedCharacter[]> {
  const { line } = input
  const extension = thresholds.endExtension * line.height
  const contextLength = thresholds.contextLength * line.height
  const start = Math.max(span.start - contextLength, -extension)
  const end = Math.min(span.end + contextLength, getLineLength(line) + extension)
  const characters = await runner.run(readPrintTask, {
    ...input,
    line: sliceLine(line, { start, end }),
  })
  return restoreSpaces(characters).map(character => ({
    ...character,
    start: character.start + start,
    end: character.end + start,
  }))
}

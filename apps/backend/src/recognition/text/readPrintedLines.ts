import { getSpanCenter, type LineSpan } from "../coordinates"
import type { RgbImage } from "../image/rasterImage"
import type { RecognizedCharacter } from "../inference/ctc"
import { getLineLength, sliceLine, type TextLine } from "../lines/textLine"
import type { Page } from "../page"
import { getMean } from "../statistics"
import type { TaskRunner } from "../workers/workerPool"
import { hasHan, joinCharacters } from "./characterClasses"
import { findDoubtfulSpans } from "./doubtfulSpans"
import type { PrintInput } from "./readPrint"
import { replaceSpan } from "./replaceSpan"
import { restoreSpaces } from "./restoreSpaces"
import { isTraditionalChinese } from "./traditionalChinese"

/** A line with a lower mean confidence is show-through or part of a picture. */
const MIN_LINE_CONFIDENCE = 0.55
/** In line heights: the text on each side of a doubtful span that is read with it. */
const CONTEXT_LENGTH = 1
/** In line heights. The detector sometimes ends a line just before its last punctuation mark. */
const END_EXTENSION = 0.2
/** In line heights: how far two readings may disagree on the position of a glyph. */
const POSITION_TOLERANCE = 0.3
const WHOLE_LINE: LineSpan = { start: -Infinity, end: Infinity }

/**
 * Returns the printed characters of each line in `lineIndexes`. The fast recognizer reads whole
 * lines, and the accurate one, at twenty times the cost, only what is in doubt.
 */
export async function readPrintedLines(
  { image, lines: pageLines }: Page,
  lineIndexes: readonly number[],
  runner: TaskRunner
): Promise<RecognizedCharacter[][]> {
  const lines = lineIndexes.map(index => pageLines[index])
  const [allReadings, handwrittenSpans] = await Promise.all([
    Promise.all(lines.map(line => readLineFast(image, line, runner))),
    Promise.all(lines.map(line => runner.run("findHandwrittenSpans", { image, line }))),
  ])
  const readings = allReadings.map((reading, index) =>
    removeSpans(reading, handwrittenSpans[index])
  )
  // The fast recognizer lacks many Traditional characters and confidently substitutes others.
  const isTraditional = isTraditionalChinese(joinCharacters(readings.flat()))
  return Promise.all(
    lines.map(async (line, index) => {
      const characters = readings[index]
      const spans =
        isTraditional && hasHan(joinCharacters(characters))
          ? [WHOLE_LINE]
          : findDoubtfulSpans(characters, 2 * CONTEXT_LENGTH * line.height)
      const rereading = await rereadSpans(
        { image, line, recognizerName: "accurate", isTraditional },
        characters,
        spans,
        runner
      )
      return removeSpans(rereading, handwrittenSpans[index])
    })
  )
}

function removeSpans(characters: RecognizedCharacter[], spans: LineSpan[]): RecognizedCharacter[] {
  return characters.filter(character => {
    const center = getSpanCenter(character)
    return !spans.some(({ start, end }) => center >= start && center <= end)
  })
}

async function readLineFast(
  image: RgbImage,
  line: TextLine,
  runner: TaskRunner
): Promise<RecognizedCharacter[]> {
  const characters = await readSpan({ image, line }, WHOLE_LINE, runner)
  const meanConfidence = getMean(characters.map(character => character.confidence))
  return meanConfidence < MIN_LINE_CONFIDENCE ? [] : characters
}

async function rereadSpans(
  input: PrintInput,
  characters: RecognizedCharacter[],
  spans: LineSpan[],
  runner: TaskRunner
): Promise<RecognizedCharacter[]> {
  const rereadings = await Promise.all(spans.map(span => readSpan(input, span, runner)))
  return spans.reduce(
    (result, span, index) =>
      replaceSpan(result, span, rereadings[index], POSITION_TOLERANCE * input.line.height),
    characters
  )
}

async function readSpan(
  input: PrintInput,
  span: LineSpan,
  runner: TaskRunner
): Promise<RecognizedCharacter[]> {
  const { line } = input
  const extension = END_EXTENSION * line.height
  const start = Math.max(span.start - CONTEXT_LENGTH * line.height, -extension)
  const end = Math.min(span.end + CONTEXT_LENGTH * line.height, getLineLength(line) + extension)
  const characters = await runner.run("readPrint", {
    ...input,
    line: sliceLine(line, { start, end }),
  })
  return restoreSpaces(characters).map(character => ({
    ...character,
    start: character.start + start,
    end: character.end + start,
  }))
}

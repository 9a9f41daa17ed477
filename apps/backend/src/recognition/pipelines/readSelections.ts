import { getSpanCenter, type LineSpan } from "../geometry/coordinates"
import type { RecognizedCharacter } from "../language/ctc"
import { getLineLength, sliceLine, type TextLine } from "../geometry/textLine"
import type { Page, TextSelection } from "../stages/page"
import { getMean } from "../statistics"
import type { TaskRunner } from "../runtime/workerPool"
import { hasFullWidth, joinCharacters } from "../language/characterClasses"
import { findLowConfidenceSpans, isCompressed } from "../stages/correction/lowConfidenceSpans"
import { preferChineseWords } from "../stages/correction/preferChineseWords"
import type { PrintInput } from "../stages/reading/print/readPrint"
import { replaceSpan } from "../stages/correction/replaceSpan"
import { restoreSpaces } from "../stages/reading/print/restoreSpaces"
import { getSelectionSpan, selectWords } from "../stages/selection/selectWords"
import { isTraditionalChinese } from "../language/traditionalChinese"

/** A line with a lower mean confidence is show-through or part of a picture. */
const MIN_LINE_CONFIDENCE = 0.55
/** In line heights: the text on each side of a low-confidence span that is read with it. */
const CONTEXT_LENGTH = 1
/** In line heights. The detector sometimes ends a line just before its last punctuation mark. */
const END_EXTENSION = 0.2
/** In line heights: how far two readings may disagree on the position of a glyph. */
const POSITION_TOLERANCE = 0.3
const COMPRESSED_WIDTH_SCALE = 1.5
/** In line heights: the rest of a half-covered word, and more than a passage is ever extended by. */
const SURROUNDING_LENGTH = 5
const NARROW_GLYPH_PAIR = /[\p{Script=Latin}\d]{2}/u

interface PrintedLine {
  lineIndex: number
  line: TextLine
  characters: RecognizedCharacter[]
  handwrittenSpans: LineSpan[]
}

/**
 * Returns the printed words that `spansByLine` cover, as `adjust` changes them. The fast recognizer
 * reads them in context, and the accurate one, at fifteen times the cost, only selected words of low confidence.
 */
export async function readSelections(
  { image, lines }: Page,
  spansByLine: readonly LineSpan[][],
  runner: TaskRunner,
  adjust: (selections: TextSelection[]) => TextSelection[] = selections => selections
): Promise<TextSelection[]> {
  const selectText = (printedLines: PrintedLine[]): TextSelection[] =>
    adjust(
      printedLines.flatMap(({ lineIndex, characters }) =>
        selectWords(lineIndex, characters, spansByLine[lineIndex])
      )
    )

  async function readLine(lineIndex: number): Promise<PrintedLine> {
    const line = await runner.run("refineCenterline", { image, line: lines[lineIndex] })
    const [characters, handwrittenSpans] = await Promise.all([
      readLineFast({ image, line }, getSurroundingSpan(spansByLine[lineIndex], line), runner),
      runner.run("findHandwrittenSpans", { image, line }),
    ])
    return {
      lineIndex,
      line,
      characters: removeSpans(characters, handwrittenSpans),
      handwrittenSpans,
    }
  }

  const lineIndexes = [...lines.keys()].filter(lineIndex => spansByLine[lineIndex].length > 0)
  const fastLines = await Promise.all(lineIndexes.map(readLine))
  const fastSelections = selectText(fastLines)
  const isTraditional = isTraditionalChinese(
    joinCharacters(fastLines.flatMap(({ characters }) => characters))
  )

  async function rereadLine(printedLine: PrintedLine, index: number): Promise<PrintedLine> {
    const { lineIndex, line, characters, handwrittenSpans } = printedLine
    const selectedSpans = fastSelections
      .filter(selection => selection.lineIndex === lineIndex)
      .map(getSelectionSpan)
    const spans = findLowConfidenceSpans(characters, {
      targetSpans: [...spansByLine[lineIndex], ...selectedSpans],
      lineHeight: line.height,
      isTraditional,
      previousLineText: getLineText(fastLines, index - 1),
    })
    const input = { image, line, recognizerName: "accurate", isTraditional } as const
    const rereading = await rereadSpans(input, characters, spans, runner)
    return { ...printedLine, characters: removeSpans(rereading, handwrittenSpans) }
  }

  const accurateLines = await Promise.all(fastLines.map(rereadLine))
  return selectText(
    accurateLines.map((line, index) => ({
      ...line,
      characters: preferChineseWords(
        line.characters,
        getLineText(accurateLines, index - 1),
        getLineText(accurateLines, index + 1)
      ),
    }))
  )
}

/** Returns an empty text for an `index` outside `lines`. */
function getLineText(lines: PrintedLine[], index: number): string {
  return joinCharacters(lines[index]?.characters ?? [])
}

/** `spans` are sorted. */
function getSurroundingSpan(spans: readonly LineSpan[], line: TextLine): LineSpan {
  const margin = SURROUNDING_LENGTH * line.height
  return { start: spans[0].start - margin, end: spans[spans.length - 1].end + margin }
}

function isInSpan(character: RecognizedCharacter, { start, end }: LineSpan): boolean {
  const center = getSpanCenter(character)
  return center >= start && center <= end
}

function removeSpans(characters: RecognizedCharacter[], spans: LineSpan[]): RecognizedCharacter[] {
  return characters.filter(character => !spans.some(span => isInSpan(character, span)))
}

async function readLineFast(
  input: PrintInput,
  span: LineSpan,
  runner: TaskRunner
): Promise<RecognizedCharacter[]> {
  const characters = await readSpan(input, span, runner)
  const meanConfidence = getMean(characters.map(character => character.confidence))
  return meanConfidence < MIN_LINE_CONFIDENCE ? [] : characters
}

async function rereadSpans(
  input: PrintInput,
  characters: RecognizedCharacter[],
  spans: LineSpan[],
  runner: TaskRunner
): Promise<RecognizedCharacter[]> {
  const rereadings = await Promise.all(
    spans.map(span => {
      const spanCharacters = characters.filter(character => isInSpan(character, span))
      const text = joinCharacters(spanCharacters)
      const widthScale = isCompressed(spanCharacters, input.line.height)
        ? COMPRESSED_WIDTH_SCALE
        : 1
      const isFullWidth = hasFullWidth(text) && !NARROW_GLYPH_PAIR.test(text)
      return readSpan({ ...input, isFullWidth, widthScale }, span, runner)
    })
  )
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

import { isCenteredIn, type LineSpan, removeSpans } from "../../geometry/coordinates"
import type { RgbImage } from "../../image/rasterImage"
import { hasFullWidth, joinCharacters } from "../../language/characterClasses"
import type { RecognizedCharacter } from "../../language/ctc"
import { isTraditionalChinese } from "../../language/traditionalChinese"
import type { TaskRunner } from "../../runtime/task"
import type { PrintedLine, TextSelection } from "../page"
import type { PrintInput } from "../reading/print/readPrint"
import { readSpan } from "../reading/print/readPrintedLines"
import { getSelectionSpan } from "../selection/selectWords"
import { findLowConfidenceSpans, isCompressed } from "./lowConfidenceSpans"
import { preferChineseWords } from "./preferChineseWords"
import { replaceSpan } from "./replaceSpan"
import { CORRECTION_THRESHOLDS } from "./thresholds"

const thresholds = CORRECTION_THRESHOLDS.correctLines

const NARROW_GLYPH_PAIR = /[\p{Script=Latin}\d]{2}/u

/**
 * Reads the low-confidence words of `selections` and of the target spans of `lines` again with the
 * accurate recognizer, which costs fifteen times as much as the fast one.
 */
export async function correctLines(
  image: RgbImage,
  lines: readonly PrintedLine[],
  selections: readonly TextSelection[],
  runner: TaskRunner
): Promise<PrintedLine[]> {
  const isTraditional = isTraditionalChinese(joinCharacters(lines.flatMap(line => line.characters)))

  async function rereadLine(printedLine: PrintedLine, index: number): Promise<PrintedLine> {
    const { lineIndex, line, characters, targetSpans, excludedSpans } = printedLine
    const selectedSpans = selections
      .filter(selection => selection.lineIndex === lineIndex)
      .map(getSelectionSpan)
    const spans = findLowConfidenceSpans(characters, {
      targetSpans: [...targetSpans, ...selectedSpans],
      lineHeight: line.height,
      isTraditional,
      previousLineText: getLineText(lines, index - 1),
    })
    const input = { image, line, recognizerName: "accurate", isTraditional } as const
    const rereading = await rereadSpans(input, characters, spans, runner)
    return { ...printedLine, characters: removeSpans(rereading, excludedSpans) }
  }

  const accurateLines = await Promise.all(lines.map(rereadLine))
  return accurateLines.map((line, index) => ({
    ...line,
    characters: preferChineseWords(
      line.characters,
      getLineText(accurateLines, index - 1),
      getLineText(accurateLines, index + 1)
    ),
  }))
}

/** Returns an empty text for an `index` outside `lines`. */
function getLineText(lines: readonly PrintedLine[], index: number): string {
  return joinCharacters(lines[index]?.characters ?? [])
}

async function rereadSpans(
  input: PrintInput,
  characters: RecognizedCharacter[],
  spans: LineSpan[],
  runner: TaskRunner
): Promise<RecognizedCharacter[]> {
  const lineHeight = input.line.height
  const rereadings = await Promise.all(
    spans.map(span => {
      const spanCharacters = characters.filter(character => isCenteredIn(character, span))
      const text = joinCharacters(spanCharacters)
      const widthScale = isCompressed(spanCharacters, lineHeight)
        ? thresholds.compressedWidthScale
        : 1
      const isFullWidth = hasFullWidth(text) && !NARROW_GLYPH_PAIR.test(text)
      return readSpan({ ...input, isFullWidth, widthScale }, span, runner)
    })
  )
  return spans.reduce(
    (result, span, index) =>
      replaceSpan(result, span, rereadings[index], thresholds.positionTolerance * lineHeight),
    characters
  )
}

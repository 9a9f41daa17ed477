import { type LineSpan, mergeSpans } from "../../geometry/coordinates"
import { getTextAngle } from "../../geometry/readingFrame"
import { getLineLength, isVerticalAngle } from "../../geometry/textLine"
import type { RgbImage } from "../../image/rasterImage"
import { hasKana, joinCharacters } from "../../language/characterClasses"
import { isTraditionalChinese } from "../../language/traditionalChinese"
import type { TaskRunner } from "../../runtime/task"
import type { PrintedLine, TextSelection } from "../page"
import { isNoise } from "../reading/print/readPrintedLines"
import { getSelectionSpan } from "../selection/selectWords"
import { isLostInRereading, isPlainText, isPoorlyRead } from "./legibility"
import { findLowConfidenceSpans } from "./lowConfidenceSpans"
import { preferChineseWords } from "./preferChineseWords"
import { removeUnclosedQuotes, unifyQuoteStyle } from "./quoteStyle"
import { limitSpans, type RereadInput, rereadSpans } from "./rereadSpans"
import { correctSpelling } from "./spelling"
import { CORRECTION_THRESHOLDS } from "./thresholds"
import { findUnreadCells } from "./unreadCells"

const thresholds = CORRECTION_THRESHOLDS.correctLines

/** "common" is what the fast recognizer reads: Latin letters and Simplified Chinese. */
type Script = "common" | "traditional" | "japanese" | "unreadable"

interface Reading {
  image: RgbImage
  lines: readonly PrintedLine[]
  selections: readonly TextSelection[]
}

/**
 * Reads the low-confidence words of `selections` and of the target spans of `lines` again with the
 * accurate recognizer, which costs fifteen times as much as the fast one. Then corrects the text.
 */
export async function correctLines(
  image: RgbImage,
  lines: readonly PrintedLine[],
  selections: readonly TextSelection[],
  runner: TaskRunner
): Promise<PrintedLine[]> {
  const script = await findScript(image, lines, runner)
  const reading = { image, lines, selections }
  const rereadingLines = await rereadLines(reading, script, runner)
  const accurateLines = rereadingLines.some(hasExcludedKana)
    ? await rereadLines(reading, "japanese", runner)
    : rereadingLines
  const correctedLines = accurateLines.map((line, index) => ({
    ...line,
    characters: preferChineseWords(
      isNoise(line.characters) ? [] : correctSpelling(line.characters, line.ink),
      getLineText(accurateLines, index - 1),
      getLineText(accurateLines, index + 1)
    ),
  }))
  return unifyQuoteStyle(removeUnclosedQuotes(correctedLines))
}

function rereadLines(reading: Reading, script: Script, runner: TaskRunner): Promise<PrintedLine[]> {
  const isTraditional = script === "traditional"
  // Only the accurate recognizer, on a whole column, reads the punctuation of vertical text.
  if (isTraditional && !isVerticalAngle(getTextAngle(reading.lines.map(({ line }) => line)))) {
    return rereadTraditionalLines(reading, runner)
  }
  const lines = reading.lines.map(line => adaptToScript(line, script))
  const spansByLine = findSpansToReread(
    { ...reading, lines },
    isTraditional || script === "japanese"
  )
  const input = { image: reading.image, isTraditional }
  return rereadLineSpans(input, lines, limitSpans(lines, spansByLine), runner)
}

/** The fast recognizer lacks a third of the common characters, so its extension reads all first. */
async function rereadTraditionalLines(
  reading: Reading,
  runner: TaskRunner
): Promise<PrintedLine[]> {
  const input = { image: reading.image, isTraditional: true }
  const lines = await rereadLineSpans(
    { ...input, recognizerName: "traditional" },
    reading.lines,
    findSpansToReread(reading, true),
    runner
  )
  const spansByLine = findSpansToReread({ ...reading, lines }, false).map((spans, index) =>
    mergeSpans([...spans, ...findUnreadCells(lines[index])], lines[index].line.height)
  )
  return rereadLineSpans(input, lines, limitSpans(lines, spansByLine), runner)
}

function rereadLineSpans(
  input: RereadInput,
  lines: readonly PrintedLine[],
  spansByLine: LineSpan[][],
  runner: TaskRunner
): Promise<PrintedLine[]> {
  return Promise.all(
    lines.map((line, index) => rereadSpans(input, line, spansByLine[index], runner))
  )
}

function findSpansToReread(
  { lines, selections }: Reading,
  hasRareCharacters: boolean
): LineSpan[][] {
  return lines.map((line, index) => {
    const selectedSpans = selections
      .filter(selection => selection.lineIndex === line.lineIndex)
      .map(getSelectionSpan)
    return findLowConfidenceSpans(line.characters, {
      targetSpans: [...line.targetSpans, ...selectedSpans],
      lineHeight: line.line.height,
      hasRareCharacters,
      previousLineText: getLineText(lines, index - 1),
    })
  })
}

/** `findScript` misses Japanese when most of its kana were excluded as handwriting. */
function hasExcludedKana({ characters, excludedSpans }: PrintedLine): boolean {
  return excludedSpans.length > 0 && /\p{Script=Hiragana}/u.test(joinCharacters(characters))
}

/** If most of `lines` are poorly read, the accurate recognizer's reading of a sample tells why. */
async function findScript(
  image: RgbImage,
  lines: readonly PrintedLine[],
  runner: TaskRunner
): Promise<Script> {
  const characters = lines.flatMap(line => line.characters)
  const poorLines = lines
    .filter(line => isPoorlyRead(line.characters))
    .sort((first, second) => second.characters.length - first.characters.length)
  if (
    poorLines.flatMap(line => line.characters).length >
    thresholds.minPoorRatio * characters.length
  ) {
    const [line] = poorLines
    const { start } = line.characters[0]
    const end = Math.min(
      start + thresholds.sampleLength * line.line.height,
      getLineLength(line.line)
    )
    const sample = {
      ...line,
      characters: line.characters.filter(character => character.start < end),
    }
    const rereading = await rereadSpans({ image }, sample, [{ start, end }], runner)
    const confidentCharacters = rereading.characters.filter(
      ({ confidence }) => confidence >= thresholds.minSampleConfidence
    )
    if (isLostInRereading(sample.characters, confidentCharacters)) return "unreadable"
    if (hasKana(joinCharacters(rereading.characters))) return "japanese"
  }
  return isTraditionalChinese(joinCharacters(characters)) ? "traditional" : "common"
}

function adaptToScript(line: PrintedLine, script: Script): PrintedLine {
  // The ink classifier takes the curves of printed kana for handwriting.
  if (script === "japanese") return { ...line, excludedSpans: [] }
  if (script !== "unreadable" || isPlainText(line.characters)) return line
  return { ...line, characters: [], isUnreadable: line.targetSpans.length > 0 }
}

/** Returns an empty text for an `index` outside `lines`. */
function getLineText(lines: readonly PrintedLine[], index: number): string {
  return joinCharacters(lines[index]?.characters ?? [])
}

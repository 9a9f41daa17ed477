import { getLineLength } from "../../geometry/textLine"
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
import { limitSpans, rereadSpans } from "./rereadSpans"
import { correctSpelling } from "./spelling"
import { CORRECTION_THRESHOLDS } from "./thresholds"

const thresholds = CORRECTION_THRESHOLDS.correctLines

/** "common" is what the fast recognizer reads: Latin letters and Simplified Chinese. */
type Script = "common" | "traditional" | "japanese" | "unreadable"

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
  const rereadAs = (lineScript: Script): Promise<PrintedLine[]> =>
    rereadLines({ image, lines, selections }, lineScript, runner)
  const rereadingLines = await rereadAs(script)
  const accurateLines = rereadingLines.some(hasExcludedKana)
    ? await rereadAs("japanese")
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

async function rereadLines(
  {
    image,
    lines,
    selections,
  }: { image: RgbImage; lines: readonly PrintedLine[]; selections: readonly TextSelection[] },
  script: Script,
  runner: TaskRunner
): Promise<PrintedLine[]> {
  const readableLines = lines.map(line => adaptToScript(line, script))
  const spansByLine = readableLines.map((line, index) => {
    const selectedSpans = selections
      .filter(selection => selection.lineIndex === line.lineIndex)
      .map(getSelectionSpan)
    return findLowConfidenceSpans(line.characters, {
      targetSpans: [...line.targetSpans, ...selectedSpans],
      lineHeight: line.line.height,
      hasRareCharacters: script === "traditional" || script === "japanese",
      previousLineText: getLineText(lines, index - 1),
    })
  })
  const input = { image, isTraditional: script === "traditional" }
  return Promise.all(
    limitSpans(readableLines, spansByLine).map((spans, index) =>
      rereadSpans(input, readableLines[index], spans, runner)
    )
  )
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

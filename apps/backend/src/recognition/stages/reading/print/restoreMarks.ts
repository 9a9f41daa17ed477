import { getSpanCenter, isCenteredIn, type LineSpan } from "../../../geometry/coordinates"
import { hasHan, joinCharacters } from "../../../language/characterClasses"
import type { RecognizedCharacter } from "../../../language/ctc"
import type { LineInk } from "../../page"
import { findMarkClusters, type InkMark, type MarkCluster } from "./inkPunctuation"
import { PRINT_THRESHOLDS } from "./thresholds"
import { transcribeMarks } from "./transcribeMarks"

const thresholds = PRINT_THRESHOLDS.restoreMarks

/** What the recognizers read for the marks of a cluster. */
const LATIN_READING = /[ .,…‥'"‘’“”„`´\-–—―−·•∙●⁰¹²³⁴-⁹]/
const CHINESE_READING = /[ .…‥·\-–—―−⁰¹²³⁴-⁹]/
const SUPERSCRIPT_READING = /[\p{N}[\]*†‡®iIloOsS!?]/u
/** Signs that have the size and height of a mark. */
const OTHER_SIGN = /[°*º^~=+′″×«»]/
const SUPERSCRIPT_DIGITS = "⁰¹²³⁴⁵⁶⁷⁸⁹"

/**
 * Returns `characters` with the quotation marks, dashes, ellipses and bullets that `ink` shows,
 * and with raised numbers as superscript digits.
 */
export function restoreMarks(
  characters: RecognizedCharacter[],
  ink: LineInk
): RecognizedCharacter[] {
  const isChinese = hasHan(joinCharacters(characters))
  const clusters = findMarkClusters(ink, characters, isChinese)
  return isChinese
    ? clusters
        .flatMap(cluster => cluster.marks)
        .reduce((result, mark) => restoreChineseMark(result, mark, ink), characters)
    : clusters.reduce((result, cluster) => restoreLatinCluster(result, cluster, ink), characters)
}

function restoreChineseMark(
  characters: RecognizedCharacter[],
  mark: InkMark,
  { letterHeight }: LineInk
): RecognizedCharacter[] {
  const isReading = (character: RecognizedCharacter): boolean =>
    isInSuperscript(character, mark, letterHeight) ||
    (mark.kind !== "superscript" && CHINESE_READING.test(character.text)) ||
    (mark.kind === "dash" && character.text === "一" && isCenteredIn(character, mark))
  const range = findReading(characters, mark, isReading, thresholds.maxMarkGap * letterHeight)
  if (!range) return characters
  const reading = characters.slice(...range)
  const text = mark.kind === "superscript" ? getSuperscriptText(reading) : mark.text
  return text === ""
    ? characters
    : characters.toSpliced(range[0], reading.length, ...spreadText(text, mark))
}

function restoreLatinCluster(
  characters: RecognizedCharacter[],
  cluster: MarkCluster,
  { letterHeight }: LineInk
): RecognizedCharacter[] {
  const { marks } = cluster
  const span = { start: marks[0].start, end: marks[marks.length - 1].end }
  const isReading = (character: RecognizedCharacter): boolean =>
    LATIN_READING.test(character.text) ||
    marks.some(mark => isInSuperscript(character, mark, letterHeight))
  const maxGap = marks[0].kind === "bullet" ? thresholds.maxBulletGap : thresholds.maxMarkGap
  const range = findReading(characters, span, isReading, maxGap * letterHeight)
  if (!range) return characters

  const reading = characters.slice(...range)
  const text = transcribeMarks({
    marks: marks.map(mark => {
      if (mark.kind !== "superscript") return mark
      return {
        ...mark,
        text: getSuperscriptText(
          reading.filter(character => isInSuperscript(character, mark, letterHeight))
        ),
      }
    }),
    gaps: [...marks, { start: cluster.end }].map(
      ({ start }, index) => (start - (marks[index - 1]?.end ?? cluster.start)) / letterHeight
    ),
    readText: joinCharacters(reading),
    textBefore: characters[range[0] - 1]?.text ?? "",
    textAfter: characters[range[1]]?.text ?? "",
  })
  if (text === null) return characters
  const isInkOnly = !reading.some(
    character => /['"‘’“”`]/.test(character.text) && !character.isInkOnly
  )
  const replacement = spreadText(text, span).map(character =>
    character.text === "‘" ? { ...character, isInkOnly } : character
  )
  return characters.toSpliced(range[0], reading.length, ...replacement)
}

/**
 * Returns the index range of the characters that were read for `span`, which may be empty. Returns
 * undefined if another sign lies there, or if the text is more than `maxGap` away.
 */
function findReading(
  characters: RecognizedCharacter[],
  span: LineSpan,
  isReading: (character: RecognizedCharacter) => boolean,
  maxGap: number
): [startIndex: number, endIndex: number] | undefined {
  const glyphs = characters.filter(character => !isReading(character))
  const surroundings = { start: span.start - maxGap, end: span.end + maxGap }
  const isNearText = characters.some(
    ({ start, end }) => start < surroundings.end && end > surroundings.start
  )
  const isOtherSign = glyphs.some(
    glyph => OTHER_SIGN.test(glyph.text) && glyph.start < span.end && glyph.end > span.start
  )
  if (glyphs.length === 0 || !isNearText || isOtherSign) return undefined
  const previous = glyphs.findLast(glyph => getSpanCenter(glyph) < getSpanCenter(span))
  const next = glyphs.at(previous ? glyphs.indexOf(previous) + 1 : 0)
  return [
    previous ? characters.indexOf(previous) + 1 : 0,
    next ? characters.indexOf(next) : characters.length,
  ]
}

function isInSuperscript(
  character: RecognizedCharacter,
  mark: InkMark,
  letterHeight: number
): boolean {
  if (mark.kind !== "superscript" || !SUPERSCRIPT_READING.test(character.text)) return false
  const [before, after] = thresholds.positionTolerances.map(tolerance => tolerance * letterHeight)
  return isCenteredIn(character, { start: mark.start - before, end: mark.end + after })
}

function getSuperscriptText(reading: RecognizedCharacter[]): string {
  const digits = joinCharacters(reading).normalize("NFKC").match(/\d/g) ?? []
  return digits.map(digit => SUPERSCRIPT_DIGITS[Number(digit)]).join("")
}

function spreadText(text: string, { start, end }: LineSpan): RecognizedCharacter[] {
  const width = (end - start) / text.length
  return [...text].map((character, index) => ({
    text: character,
    confidence: 1,
    start: start + index * width,
    end: start + (index + 1) * width,
  }))
}

import { type LineSpan, mergeSpans } from "../../geometry/coordinates"
import { hasHan, hasLetterOrDigit, joinCharacters } from "../../language/characterClasses"
import type { RecognizedCharacter } from "../../language/ctc"
import { listLetterInsertions } from "../../language/droppedLetters"
import { isKnownWord } from "../../language/lexicon"
import { getSpanWithSpaces, splitWords } from "../../language/splitWords"
import { convertToHalfWidth, straightenQuotes } from "../../language/typography"
import { getMean, getSum } from "../../statistics"
import { getWordCountChange } from "./preferChineseWords"
import { CORRECTION_THRESHOLDS } from "./thresholds"

const thresholds = CORRECTION_THRESHOLDS.lowConfidenceSpans

export interface LowConfidenceOptions {
  /** Words that lie outside these spans are not needed. */
  targetSpans: readonly LineSpan[]
  lineHeight: number
  /** The fast recognizer confidently substitutes others for kana and many Traditional characters. */
  hasRareCharacters: boolean
  /** It may end with the first part of this line's first word. */
  previousLineText: string
}

/** Returns the parts of a line that are worth a second reading. */
export function findLowConfidenceSpans(
  characters: readonly RecognizedCharacter[],
  { targetSpans, lineHeight, hasRareCharacters, previousLineText }: LowConfidenceOptions
): LineSpan[] {
  const isWholeLineIncluded = hasRareCharacters && hasHan(joinCharacters(characters))
  const wordHead = /(\p{L}+)-\s*$/u.exec(previousLineText)?.[1] ?? ""
  const spans: LineSpan[] = []
  let isTarget = false
  for (const { startIndex, endIndex } of splitWords(characters)) {
    const word = characters.slice(startIndex, endIndex)
    // An excerpt includes the punctuation after its last word.
    isTarget =
      (isTarget && !hasLetterOrDigit(joinCharacters(word))) ||
      targetSpans.some(({ start, end }) => start < word[word.length - 1].end && end > word[0].start)
    if (!isTarget) continue
    const isLowConfidence = hasHan(word[0].text)
      ? word[0].confidence < getMinHanConfidence(characters, startIndex)
      : isLowConfidenceWord(word, startIndex === 0 ? wordHead : "", lineHeight)
    if (isWholeLineIncluded || isLowConfidence) {
      spans.push(getSpanWithSpaces(characters, { startIndex, endIndex }))
    }
  }
  return mergeSpans(spans, thresholds.minSpanGap * lineHeight)
}

/** Whether `characters` are so narrow that the recognizer may have had no time step for one. */
export function isCompressed(
  characters: readonly RecognizedCharacter[],
  lineHeight: number
): boolean {
  const widths = characters.map(({ start, end }) => end - start)
  return widths.length > 2 && getMean(widths) < thresholds.maxCompressedLetterWidth * lineHeight
}

function getMinHanConfidence(characters: readonly RecognizedCharacter[], index: number): number {
  const isInWord = getWordCountChange(characters, index) > 0
  return isInWord ? thresholds.minChineseWordConfidence : thresholds.minHanConfidence
}

/** Later steps choose the width of a mark and the style of a quotation mark, whichever was read. */
function getMarkConfidence({ text, confidence, candidates = [] }: RecognizedCharacter): number {
  const normalizeMark = (mark: string): string => straightenQuotes(convertToHalfWidth(mark))
  const otherForms = candidates.filter(other => normalizeMark(other.text) === normalizeMark(text))
  return confidence + getSum(otherForms.map(({ probability }) => probability))
}

/** `wordHead` is the part of `word` that stands on the previous line. */
function isLowConfidenceWord(
  word: RecognizedCharacter[],
  wordHead: string,
  lineHeight: number
): boolean {
  const text = joinCharacters(word)
  // The accurate recognizer drops the accented Greek letters for which the fast one has look-alikes.
  if (text.length > 3 && /\p{Script=Greek}/u.test(text)) return false
  const unknownParts = findUnknownParts(text, wordHead)
  if (!text.endsWith("-") && unknownParts.some(part => mayBeMisspelled(part, word, wordHead)))
    return true

  function isKnownWith(index: number, replacement: string): boolean {
    const otherWord = joinCharacters(word.with(index, { ...word[index], text: replacement }))
    return findUnknownParts(otherWord, wordHead).length === 0
  }

  // Two equal letters merge into one when no time step lies between them.
  const mayLackLetter =
    isCompressed(word, lineHeight) ||
    word.some(
      (letter, index) => /\p{L}/u.test(letter.text) && isKnownWith(index, letter.text.repeat(2))
    )
  return word.some((character, index) => {
    const { confidence, candidates } = character
    if (!hasLetterOrDigit(character.text))
      return getMarkConfidence(character) < thresholds.minPunctuationConfidence
    if (unknownParts.length > 0) return confidence < thresholds.minUnknownWordConfidence
    if (mayLackLetter) return confidence < thresholds.minIncompleteWordConfidence
    const isAmbiguous = isKnownWith(index, candidates?.at(0)?.text ?? "")
    return (
      confidence <
      (isAmbiguous ? thresholds.minAmbiguousWordConfidence : thresholds.minKnownWordConfidence)
    )
  })
}

/**
 * Tells a misread `part` of `word` from a name, a rare word or a foreign one, which the lexicon
 * also lacks. A dropped letter, as in the ligature fi, lowers no confidence.
 */
function mayBeMisspelled(part: string, word: RecognizedCharacter[], wordHead: string): boolean {
  if (part.includes("f")) return true
  if (!/^[a-z]{5,}$/.test(part)) return false
  return (
    word.some(
      ({ text, confidence }) =>
        hasLetterOrDigit(text) && confidence < thresholds.minRareWordConfidence
    ) ||
    listLetterInsertions([...part]).some(
      spelling => isKnownWord(spelling) || isKnownWord(wordHead + spelling)
    )
  )
}

/** Returns the runs of letters and digits in `text` that the lexicon lacks. */
function findUnknownParts(text: string, wordHead: string): string[] {
  const parts = text.match(/[\p{L}\p{N}]{2,}|\p{N}/gu) ?? []
  return parts.filter(part => !isKnownWord(part) && !isKnownWord(wordHead + part))
}

import type { LineSpan } from "../../geometry/coordinates"
import { isKnownWord } from "../../language/lexicon"
import type { RecognizedCharacter } from "../../language/ctc"
import { getMean } from "../../statistics"
import {
  hasFullWidth,
  hasHan,
  hasLetterOrDigit,
  joinCharacters,
} from "../../language/characterClasses"
import { splitWords } from "../selection/selectWords"

// A word with a character below its threshold is read again.
const MIN_KNOWN_WORD_CONFIDENCE = 0.5
/** For a letter whose alternative gives another known word. */
const MIN_AMBIGUOUS_WORD_CONFIDENCE = 0.8
const MIN_PUNCTUATION_CONFIDENCE = 0.65
const MIN_UNKNOWN_WORD_CONFIDENCE = 0.95
const MIN_FULL_WIDTH_CONFIDENCE = 0.9
/** For a word that may have lost a letter. */
const MIN_INCOMPLETE_WORD_CONFIDENCE = 0.9

/** In line heights. Nearer words form one span, since their contexts would overlap. */
const MIN_SPAN_GAP = 2
/** In line heights: one and a half time steps. Letters shrink to this beside the spine. */
const MAX_COMPRESSED_LETTER_WIDTH = 0.26

export interface LowConfidenceOptions {
  /** Words that lie outside these spans are not needed. */
  targetSpans: readonly LineSpan[]
  lineHeight: number
  /** The fast recognizer lacks many Traditional characters and confidently substitutes others. */
  isTraditional: boolean
  /** It may end with the first part of this line's first word. */
  previousLineText: string
}

/** Returns the parts of a line that are worth a second reading. */
export function findLowConfidenceSpans(
  characters: readonly RecognizedCharacter[],
  { targetSpans, lineHeight, isTraditional, previousLineText }: LowConfidenceOptions
): LineSpan[] {
  const isWholeLineIncluded = isTraditional && hasHan(joinCharacters(characters))
  const wordHead = /(\p{L}+)-\s*$/u.exec(previousLineText)?.[1] ?? ""
  const spans: LineSpan[] = []
  for (const { startIndex, endIndex } of splitWords(characters)) {
    const word = characters.slice(startIndex, endIndex)
    const isTarget = targetSpans.some(
      ({ start, end }) => start < word[word.length - 1].end && end > word[0].start
    )
    if (!isTarget) continue
    if (
      !isWholeLineIncluded &&
      !isLowConfidenceWord(word, startIndex === 0 ? wordHead : "", lineHeight)
    )
      continue
    // The adjoining spaces belong to the span, since a dropped character would lie there.
    const start = characters.slice(0, startIndex).findLast(isGlyph)?.end ?? -Infinity
    const end = characters.slice(endIndex).find(isGlyph)?.start ?? Infinity
    const lastSpan = spans.at(-1)
    if (lastSpan && start - lastSpan.end < MIN_SPAN_GAP * lineHeight) lastSpan.end = end
    else spans.push({ start, end })
  }
  return spans
}

/** Whether `characters` are so narrow that the recognizer may have had no time step for one. */
export function isCompressed(
  characters: readonly RecognizedCharacter[],
  lineHeight: number
): boolean {
  const widths = characters.map(({ start, end }) => end - start)
  return widths.length > 2 && getMean(widths) < MAX_COMPRESSED_LETTER_WIDTH * lineHeight
}

function isGlyph({ text }: RecognizedCharacter): boolean {
  return text !== " "
}

/** `wordHead` is the part of `word` that stands on the previous line. */
function isLowConfidenceWord(
  word: RecognizedCharacter[],
  wordHead: string,
  lineHeight: number
): boolean {
  const text = joinCharacters(word)
  if (hasFullWidth(text)) return word[0].confidence < MIN_FULL_WIDTH_CONFIDENCE
  const unknownParts = findUnknownParts(text, wordHead)
  // A dropped letter, as in the ligature fi, lowers no confidence. Names are often unknown.
  if (unknownParts.some(part => /^[a-z]{5,}$|f/.test(part)) && !text.endsWith("-")) return true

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
    const { confidence, alternativeText = "" } = character
    if (!hasLetterOrDigit(character.text)) return confidence < MIN_PUNCTUATION_CONFIDENCE
    if (unknownParts.length > 0) return confidence < MIN_UNKNOWN_WORD_CONFIDENCE
    if (mayLackLetter) return confidence < MIN_INCOMPLETE_WORD_CONFIDENCE
    const isAmbiguous = isKnownWith(index, alternativeText)
    return confidence < (isAmbiguous ? MIN_AMBIGUOUS_WORD_CONFIDENCE : MIN_KNOWN_WORD_CONFIDENCE)
  })
}

/** Returns the runs of letters and digits in `text` that the lexicon lacks. */
function findUnknownParts(text: string, wordHead: string): string[] {
  const parts = text.match(/[\p{L}\p{N}]{2,}|\p{N}/gu) ?? []
  return parts.filter(part => !isKnownWord(part) && !isKnownWord(wordHead + part))
}

import type { LineSpan } from "../coordinates"
import { isKnownWord } from "../handwriting/reading/lexicon"
import type { RecognizedCharacter } from "../inference/ctc"
import { hasFullWidth, hasLetterOrDigit, joinCharacters } from "./characterClasses"
import { splitWords } from "./selectWords"

// A word with a character below its threshold is read again.
const MIN_KNOWN_WORD_CONFIDENCE = 0.75
const MIN_PUNCTUATION_CONFIDENCE = 0.65
const MIN_UNKNOWN_WORD_CONFIDENCE = 0.95
const MIN_FULL_WIDTH_CONFIDENCE = 0.9

/** Returns the parts of a line that are worth a second reading, joined across `minGap` pixels. */
export function findDoubtfulSpans(
  characters: readonly RecognizedCharacter[],
  minGap: number
): LineSpan[] {
  const spans: LineSpan[] = []
  for (const { startIndex, endIndex } of splitWords(characters)) {
    if (!isDoubtful(characters.slice(startIndex, endIndex))) continue
    // The adjoining spaces belong to the span, since a dropped character would lie there.
    const start = characters.slice(0, startIndex).findLast(isGlyph)?.end ?? -Infinity
    const end = characters.slice(endIndex).find(isGlyph)?.start ?? Infinity
    const lastSpan = spans.at(-1)
    if (lastSpan && start - lastSpan.end < minGap) lastSpan.end = end
    else spans.push({ start, end })
  }
  return spans
}

function isGlyph({ text }: RecognizedCharacter): boolean {
  return text !== " "
}

function isDoubtful(word: RecognizedCharacter[]): boolean {
  const text = joinCharacters(word)
  if (hasFullWidth(text)) return word[0].confidence < MIN_FULL_WIDTH_CONFIDENCE
  const unknownParts = (text.match(/[\p{L}\p{N}]{2,}|\p{N}/gu) ?? []).filter(
    part => !isKnownWord(part)
  )
  // A dropped letter, as in the ligature fi, lowers no confidence. Names are often unknown.
  if (unknownParts.some(part => /^[a-z]{5,}$|f/.test(part)) && !text.endsWith("-")) return true
  const minLetterConfidence =
    unknownParts.length > 0 ? MIN_UNKNOWN_WORD_CONFIDENCE : MIN_KNOWN_WORD_CONFIDENCE
  return word.some(
    character =>
      character.confidence <
      (hasLetterOrDigit(character.text) ? minLetterConfidence : MIN_PUNCTUATION_CONFIDENCE)
  )
}

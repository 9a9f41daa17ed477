import type { LineSpan } from "../geometry/coordinates"
import { hasFullWidth } from "./characterClasses"
import type { RecognizedCharacter } from "./ctc"

/** Indexes into a line's characters. `endIndex` is excluded. */
export interface CharacterRange {
  startIndex: number
  endIndex: number
}

/** Splits a line into words with their punctuation, dashes, and single full-width characters. */
export function splitWords(characters: readonly RecognizedCharacter[]): CharacterRange[] {
  const isSeparate = (text: string): boolean => hasFullWidth(text) || text === "—"
  const words: CharacterRange[] = []
  characters.forEach(({ text }, index) => {
    if (text === " ") return
    const word = words.at(-1)
    if (word?.endIndex === index && !isSeparate(text) && !isSeparate(characters[index - 1].text)) {
      word.endIndex++
    } else {
      words.push({ startIndex: index, endIndex: index + 1 })
    }
  })
  return words
}

/** Returns the span of a word with its adjoining spaces, where a dropped character would lie. */
export function getSpanWithSpaces(
  characters: readonly RecognizedCharacter[],
  { startIndex, endIndex }: CharacterRange
): LineSpan {
  const isGlyph = ({ text }: RecognizedCharacter): boolean => text !== " "
  return {
    start: characters.slice(0, startIndex).findLast(isGlyph)?.end ?? -Infinity,
    end: characters.slice(endIndex).find(isGlyph)?.start ?? Infinity,
  }
}

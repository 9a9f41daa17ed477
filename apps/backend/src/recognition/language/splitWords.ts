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

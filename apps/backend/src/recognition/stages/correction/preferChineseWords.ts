import type { RecognizedCharacter } from "../../language/ctc"
import { joinCharacters } from "../../language/characterClasses"
import { splitChineseWords } from "../../language/chineseWords"
import { isInSameRepertoire } from "../../language/traditionalChinese"

/** A character that was read at least this well is never changed. */
const MIN_FINAL_CONFIDENCE = 0.95
/** Characters on each side that a word can span. */
const CONTEXT_CHARACTER_COUNT = 3

function countWords(text: string): number {
  return splitChineseWords(text).length
}

/**
 * Replaces each low-confidence Han character of a line whose alternative completes a word. A word may
 * wrap, so the texts of the neighboring lines are part of the context.
 */
export function preferChineseWords(
  characters: readonly RecognizedCharacter[],
  previousLineText: string,
  nextLineText: string
): RecognizedCharacter[] {
  return characters.map((character, index) => {
    const { text, alternativeText = "", confidence } = character
    if (confidence >= MIN_FINAL_CONFIDENCE || !isInSameRepertoire(text, alternativeText)) {
      return character
    }
    const textBefore = previousLineText + joinCharacters(characters.slice(0, index))
    const textAfter = joinCharacters(characters.slice(index + 1)) + nextLineText
    const head = textBefore.slice(-CONTEXT_CHARACTER_COUNT)
    const tail = textAfter.slice(0, CONTEXT_CHARACTER_COUNT)
    const completesWord = countWords(head + alternativeText + tail) < countWords(head + text + tail)
    return completesWord ? { ...character, text: alternativeText } : character
  })
}

import { joinCharacters } from "../../language/characterClasses"
import { splitChineseWords } from "../../language/chineseWords"
import type { RecognizedCharacter } from "../../language/ctc"
import { isInSameRepertoire } from "../../language/traditionalChinese"
import { CORRECTION_THRESHOLDS } from "./thresholds"

const thresholds = CORRECTION_THRESHOLDS.preferChineseWords

/**
 * Returns how many more words the text around `characters[index]` has with that character's best
 * alternative. An alternative that completes a word gives a negative number.
 */
export function getWordCountChange(
  characters: readonly RecognizedCharacter[],
  index: number,
  previousLineText = "",
  nextLineText = ""
): number {
  const textBefore = previousLineText + joinCharacters(characters.slice(0, index))
  const textAfter = joinCharacters(characters.slice(index + 1)) + nextLineText
  const head = textBefore.slice(-thresholds.contextCharacterCount)
  const tail = textAfter.slice(0, thresholds.contextCharacterCount)
  const countWords = (text: string): number => splitChineseWords(head + text + tail).length
  const { text, candidates } = characters[index]
  return countWords(candidates?.at(0)?.text || text) - countWords(text)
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
    const { text, candidates, confidence } = character
    const alternativeText = candidates?.at(0)?.text ?? ""
    if (confidence >= thresholds.minFinalConfidence || !isInSameRepertoire(text, alternativeText)) {
      return character
    }
    const completesWord = getWordCountChange(characters, index, previousLineText, nextLineText) < 0
    return completesWord ? { ...character, text: alternativeText } : character
  })
}

import { hasLetterOrDigit, joinCharacters } from "../../language/characterClasses"
import type { RecognizedCharacter } from "../../language/ctc"
import { isKnownWord } from "../../language/lexicon"
import { getMean } from "../../statistics"
import { CORRECTION_THRESHOLDS } from "./thresholds"

const thresholds = CORRECTION_THRESHOLDS.legibility

function getLetters(characters: readonly RecognizedCharacter[]): RecognizedCharacter[] {
  return characters.filter(({ text }) => hasLetterOrDigit(text))
}

/** Whether the fast recognizer may have substituted look-alikes for a script that it lacks. */
export function isPoorlyRead(characters: readonly RecognizedCharacter[]): boolean {
  const confidences = getLetters(characters).map(({ confidence }) => confidence)
  return (
    confidences.length >= thresholds.minLetterCount &&
    getMean(confidences) < thresholds.minWellReadConfidence
  )
}

/** Whether a line on a page in another script is English or Chinese, and not look-alikes. */
export function isPlainText(characters: readonly RecognizedCharacter[]): boolean {
  const text = joinCharacters(characters)
  const knownWords = text.match(/\b[A-Za-z][a-z]{3,}\b/g)?.filter(isKnownWord) ?? []
  return !isPoorlyRead(characters) && (knownWords.length > 1 || /\p{Script=Han}{4}/u.test(text))
}

/** The accurate recognizer emits nothing for a script that it lacks. */
export function isLostInRereading(
  reading: readonly RecognizedCharacter[],
  rereading: readonly RecognizedCharacter[]
): boolean {
  const letterCount = getLetters(reading).length
  return (
    letterCount >= thresholds.minLetterCount &&
    getLetters(rereading).length < thresholds.minKeptRatio * letterCount
  )
}

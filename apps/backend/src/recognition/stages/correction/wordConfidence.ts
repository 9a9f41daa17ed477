import { MAX_ALTERNATIVE_COUNT, type RecognizedWord } from "@margent/shared"

import { joinCharacters } from "../../language/characterClasses"
import type { RecognizedCharacter } from "../../language/ctc"
import { CORRECTION_THRESHOLDS } from "./thresholds"

const thresholds = CORRECTION_THRESHOLDS.wordConfidence

/** Tells whether a printed `word` may be misread, and what else it may be. */
export function assessWord(
  word: readonly RecognizedCharacter[]
): Pick<RecognizedWord, "isLowConfidence" | "alternatives"> {
  const indexes = [...word.keys()].filter(
    index => word[index].confidence < thresholds.minConfidence
  )
  const alternatives = indexes
    .map(index =>
      joinCharacters(
        word.with(index, { ...word[index], text: word[index].candidates?.at(0)?.text ?? "" })
      )
    )
    .filter(text => text.trim() !== "")
  return {
    // The models lack the accented Greek letters.
    isLowConfidence:
      indexes.length > 0 || /^(?=.*\p{Script=Greek})\p{L}{3,}$/u.test(joinCharacters(word)),
    alternatives: alternatives.slice(0, MAX_ALTERNATIVE_COUNT),
  }
}

import { getSpanLength, intersectSpans, type LineSpan } from "../../../geometry/coordinates"
import { joinCharacters, joinFirstCodeUnits } from "../../../language/characterClasses"
import type { RecognizedCharacter } from "../../../language/ctc"

interface Word extends LineSpan {
  startIndex: number
  characters: RecognizedCharacter[]
}

/**
 * A letter is wrong only if both recognizers are, unless they disagree on the rest of its word.
 * Marks keep their confidence, because both confuse them alike.
 */
export function raiseAgreedConfidences(
  reading: readonly RecognizedCharacter[],
  draft: readonly RecognizedCharacter[]
): RecognizedCharacter[] {
  const draftWords = listWords(draft)
  const result = [...reading]
  for (const word of listWords(reading)) {
    const draftWord = draftWords.find(other => isSameWord(word, other))
    draftWord?.characters.forEach(({ confidence }, index) => {
      result[word.startIndex + index] = scaleErrors(word.characters[index], 1 - confidence)
    })
  }
  return result
}

function listWords(characters: readonly RecognizedCharacter[]): Word[] {
  return Array.from(joinFirstCodeUnits(characters).matchAll(/[\p{L}\d]+/gu), match => {
    const endIndex = match.index + match[0].length
    return {
      startIndex: match.index,
      characters: characters.slice(match.index, endIndex),
      start: characters[match.index].start,
      end: characters[endIndex - 1].end,
    }
  })
}

function isSameWord(first: Word, second: Word): boolean {
  return (
    getSpanLength(intersectSpans(first, second)) > 0 &&
    joinCharacters(first.characters) === joinCharacters(second.characters)
  )
}

function scaleErrors(character: RecognizedCharacter, factor: number): RecognizedCharacter {
  return {
    ...character,
    confidence: 1 - factor * (1 - character.confidence),
    candidates: character.candidates?.map(({ text, probability }) => ({
      text,
      probability: factor * probability,
    })),
  }
}

import type { RecognizedCharacter } from "./ctc"

export function hasHan(text: string): boolean {
  return /\p{Script=Han}/u.test(text)
}

/** Whether `text` has a Han character or full-width punctuation, which take no spaces. */
export function hasFullWidth(text: string): boolean {
  return /[\p{Script=Han}\u3001-\u303f\ufe10-\ufe4f\uff00-\uffef]/u.test(text)
}

export function hasLetterOrDigit(text: string): boolean {
  return /[\p{L}\p{N}]/u.test(text)
}

export function isSentenceEnd(text: string): boolean {
  return /[.!?:…。！？：][\p{Pe}\p{Pf}"']*\d{0,3}$/u.test(text)
}

export function joinCharacters(characters: readonly RecognizedCharacter[]): string {
  return characters.map(character => character.text).join("")
}

/** Takes one UTF-16 unit per character, so that the text and `characters` have equal indexes. */
export function joinFirstCodeUnits(characters: readonly RecognizedCharacter[]): string {
  return characters.map(character => character.text[0]).join("")
}

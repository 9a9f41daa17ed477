import type { RecognizedCharacter } from "./ctc"

export { hasFullWidth, isSentenceEnd } from "@margent/shared"

export function hasHan(text: string): boolean {
  return /\p{Script=Han}/u.test(text)
}

export function hasKana(text: string): boolean {
  return /[\p{Script=Hiragana}\p{Script=Katakana}]/u.test(text)
}

export function hasLetterOrDigit(text: string): boolean {
  return /[\p{L}\p{N}]/u.test(text)
}

export function joinCharacters(characters: readonly RecognizedCharacter[]): string {
  return characters.map(character => character.text).join("")
}

/** Takes one UTF-16 unit per character, so that the text and `characters` have equal indexes. */
export function joinFirstCodeUnits(characters: readonly RecognizedCharacter[]): string {
  return characters.map(character => character.text[0]).join("")
}

const LETTERS = [..."abcdefghijklmnopqrstuvwxyz"]

/** Returns each spelling that has one more letter than the one of `characterTexts`. */
export function listLetterInsertions(characterTexts: readonly string[]): string[] {
  return Array.from({ length: characterTexts.length + 1 }, (_, index) => {
    const head = characterTexts.slice(0, index).join("")
    const tail = characterTexts.slice(index).join("")
    return LETTERS.map(letter => head + letter + tail)
  }).flat()
}

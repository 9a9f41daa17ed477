/** Each character's width in Literata SemiBold, rounded up. */
const CHARACTERS_BY_WIDTH_EM: [number, string][] = [
  [0.2, " "],
  [0.35, "!'‘’(),-.:;[]j"],
  [0.4, "il"],
  [0.45, "1Ift"],
  [0.5, "s"],
  [0.55, "257?cerz"],
  [0.6, "34689Jagxy"],
  [0.65, "0FLPSbdkopqv"],
  [0.7, "BEZhnu"],
  [0.75, "ACRTVXY"],
  [0.8, "DGKOQU"],
  [0.9, "&HNw"],
  [1, "Mm"],
  [1.1, "W"],
]
const WIDTH_EM_BY_CHARACTER = new Map(
  CHARACTERS_BY_WIDTH_EM.flatMap(([widthEm, characters]) =>
    [...characters].map(character => [character, widthEm])
  )
)
/** The width of a Chinese character, and the bound for the characters that are not listed. */
const FULL_WIDTH_EM = 1
/** Such as a Greek or Cyrillic one. */
const OTHER_LOWERCASE_WIDTH_EM = 0.75

function getCharacterWidthEm(character: string): number {
  const otherWidthEm = /\p{Ll}/u.test(character) ? OTHER_LOWERCASE_WIDTH_EM : FULL_WIDTH_EM
  return WIDTH_EM_BY_CHARACTER.get(character) ?? otherWidthEm
}

/** Returns the width of `text` in the title font, without laying it out. It rounds up. */
export function estimateTitleWidthEm(text: string): number {
  const unaccentedText = text.normalize("NFD").replace(/\p{M}/gu, "").normalize("NFC")
  return [...unaccentedText].reduce((sum, character) => sum + getCharacterWidthEm(character), 0)
}

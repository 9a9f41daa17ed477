/** Simplified text has a few rare characters outside GB 2312. Traditional text has about 30%. */
const MIN_TRADITIONAL_RATIO = 0.06

const SIMPLIFIED_CHARACTERS = new Set(decodeGb2312Characters())

export function isTraditionalChinese(text: string): boolean {
  const hanCharacters = text.match(/\p{Script=Han}/gu) ?? []
  const otherCharacters = hanCharacters.filter(character => !SIMPLIFIED_CHARACTERS.has(character))
  return otherCharacters.length > MIN_TRADITIONAL_RATIO * hanCharacters.length
}

/** Returns the Han characters of GB 2312, the standard repertoire of Simplified Chinese. */
function decodeGb2312Characters(): string {
  const bytes: number[] = []
  for (let leadByte = 0xb0; leadByte <= 0xf7; leadByte++) {
    for (let trailByte = 0xa1; trailByte <= 0xfe; trailByte++) bytes.push(leadByte, trailByte)
  }
  return new TextDecoder("gb2312").decode(Uint8Array.from(bytes))
}

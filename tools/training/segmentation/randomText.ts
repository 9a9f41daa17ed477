import type { Random } from "@margent/samples/random"
import { TEXTS } from "@margent/samples/texts"

/** Returns the characters of a double-byte encoding whose lead byte is in the given range. */
function decodeCharacters(encoding: string, firstLeadByte: number, lastLeadByte: number): string[] {
  const bytes: number[] = []
  for (let leadByte = firstLeadByte; leadByte <= lastLeadByte; leadByte++) {
    for (let trailByte = 0xa1; trailByte <= 0xfe; trailByte++) bytes.push(leadByte, trailByte)
  }
  return [...new TextDecoder(encoding).decode(Uint8Array.from(bytes))]
}

/** The first levels of GB 2312, Big5 and JIS X 0208 hold the commonly used characters. */
export const SIMPLIFIED_CHARACTERS = decodeCharacters("gbk", 0xb0, 0xd6)
const TRADITIONAL_CHARACTERS = decodeCharacters("big5", 0xa4, 0xc5)
export const JAPANESE_CHARACTERS = decodeCharacters("euc-jp", 0xb0, 0xce)
/** Frequent characters have few strokes, and make up much of any real text. */
const FREQUENT_CHARACTERS = [
  ..."的的一一是不了了在人有我他中大上到地也子道出而要就下得可你年生自那能之和用天去小心多好都然起看文如事把第二三四十口日月山水力分方工以",
]
const CHINESE_PUNCTUATION = [..."，，，。。、：；？！“”（）《》—「」﹁﹂"]
const ENGLISH_WORDS = [TEXTS.walden, TEXTS.selfReliance, TEXTS.onLiberty].flatMap(
  text => text.toLowerCase().match(/[a-z]+/g) ?? []
)
const LETTERS = [..."abcdefghijklmnopqrstuvwxyz"]
const FORMULA_TERMS =
  "x y n f(x) p(x) q(x|y) O(log n) T v w k i j = + − ≤ ∑ α β π λ ( ) [ ] 2 1 0 / { } | √"
const PINYIN_INITIALS = "b p m f d t n l g k h j q x zh ch sh r z c s y w".split(" ")
const PINYIN_FINALS = "ā á ǎo ài ān áng ē è ěn ī í ǐng ì ōu óng uǒ ū ú ǔ ùn iāo uàn".split(" ")

function createEnglishWord(random: Random): string {
  // Random letters cover the rare glyphs.
  const word = random.getBoolean(0.8)
    ? random.pickItem(ENGLISH_WORDS)
    : Array.from({ length: random.getInteger(3, 10) }, () => random.pickItem(LETTERS)).join("")
  const casedWord = random.getBoolean(0.15) ? word[0].toUpperCase() + word.slice(1) : word
  if (random.getBoolean(0.04)) return random.pickItem([..."“(‘"]) + casedWord
  return random.getBoolean(0.15) ? casedWord + random.pickItem([...",,,...;:?!”)-—"]) : casedWord
}

function createListMarker(random: Random): string {
  const ordinal = random.pickItem([..."1122334567890ABCDabcd"])
  return random.pickItem([`${ordinal}.`, `${ordinal}.`, `${ordinal})`, `(${ordinal})`])
}

/** Returns a page number, a list marker or the like. */
function createLabel(random: Random): string {
  const digit = random.getInteger(1, 9)
  const number = random.getInteger(1, 999)
  const numeral = random.pickItem(["i", "ii", "iv", "xi", "a", "b"])
  // prettier-ignore
  return random.pickItem([
    `${digit}`, createListMarker(random), `${number}`, `${1000 + number}`, `${digit}.${number}`,
    `${number}%`, createListMarker(random), `(${numeral})`, "(", ")", "•", "*",
  ])
}

export function pickHanCharacter(random: Random, characters = SIMPLIFIED_CHARACTERS): string {
  return random.pickItem(random.getBoolean(0.4) ? FREQUENT_CHARACTERS : characters)
}

function createChineseToken(random: Random, characters: string[]): string {
  if (random.getBoolean(0.02)) return createLabel(random)
  if (random.getBoolean(0.01)) return createEnglishWord(random)
  if (random.getBoolean(0.11)) return random.pickItem(CHINESE_PUNCTUATION)
  return pickHanCharacter(random, characters)
}

/** Each factory returns one word, character or term of its kind of text. */
export const TOKEN_FACTORIES = {
  english: random => (random.getBoolean(0.045) ? createLabel(random) : createEnglishWord(random)),
  capitals: random => createEnglishWord(random).toUpperCase(),
  simplified: random => createChineseToken(random, SIMPLIFIED_CHARACTERS),
  traditional: random => createChineseToken(random, TRADITIONAL_CHARACTERS),
  pinyin: random => random.pickItem(PINYIN_INITIALS) + random.pickItem(PINYIN_FINALS),
  formula: random => random.pickItem(FORMULA_TERMS.split(" ")),
  label: createLabel,
} satisfies Record<string, (random: Random) => string>

export type TextKind = keyof typeof TOKEN_FACTORIES

export function isChinese(kind: TextKind): boolean {
  return kind === "simplified" || kind === "traditional"
}

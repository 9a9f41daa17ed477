// The shelf sets a title's lines itself, because the system breaks a long word, and Chinese anywhere.
import { estimateTitleWidthEm } from "./titleWidth"

const BREAK_PATTERNS = [
  /(?<= )/,
  /(?<=\p{L}[-–—/])(?=\p{L})/u,
  /(?<=[，、：；！？。·》）])(?=\p{L})|(?<=\p{L})(?=[《（])/u,
  /(?<=[a-zA-Z]{2})(?=\p{Script=Han})|(?<=\p{Script=Han})(?=[a-zA-Z]{2})/u,
  // Hermes has no word segmenter, and these particles nearly always end a word.
  /(?<=\p{Script=Han}{2}[的之与與])(?=\p{Script=Han}{2})/u,
]
const BREAK_PATTERN = new RegExp(BREAK_PATTERNS.map(({ source }) => source).join("|"), "u")

/** A cover cannot hold this on one line. */
const LONG_PHRASE_PATTERN = /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}]{10}/u
/** An even length, since most words have two characters. No character is left alone. */
const PHRASE_PART_PATTERN = /.{6}(?=\p{L}{2})|.+/gu

/** Returns the parts of `title` that stay on one line, each with the space after it. */
export function splitTitle(title: string): string[] {
  return title
    .replace(/\s+/g, " ")
    .split(BREAK_PATTERN)
    .flatMap(word => (LONG_PHRASE_PATTERN.test(word) && word.match(PHRASE_PART_PATTERN)) || [word])
}

export function fitsLine(text: string, maxWidthEm: number): boolean {
  return estimateTitleWidthEm(text.trimEnd()) <= maxWidthEm
}

/** A line is too wide if it is one long word, or the last one, which takes all remaining words. */
export function wrapWords(words: string[], maxWidthEm: number, maxLineCount: number): string[] {
  const lines = words.slice(0, 1)
  for (const word of words.slice(1)) {
    const extendedLine = lines[lines.length - 1] + word
    const isLastLine = lines.length === maxLineCount
    if (isLastLine || fitsLine(extendedLine, maxWidthEm)) lines[lines.length - 1] = extendedLine
    else lines.push(word)
  }
  return lines.map(line => line.trimEnd())
}

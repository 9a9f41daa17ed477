import { unwrapTitle } from "./titleMarks"
import { fitsLine, splitTitle, wrapWords } from "./wrapTitle"

/** All lengths are fractions of the cover's width. */
export const TITLE_BOX = { left: 0.14, top: 0.12, width: 0.81, height: 0.64 } as const

const FONT_SIZES = [0.18, 0.16, 0.14, 0.13, 0.12, 0.11, 0.1, 0.095, 0.09, 0.085]
/** Han characters have more strokes, so only they get the larger sizes. */
const MAX_LATIN_FONT_SIZE = 0.14
const LINE_HEIGHT_EM = 1.25

const HAN_PATTERN = /\p{Script=Han}/u

export interface CoverTitleLayout {
  fontSize: number
  lineHeight: number
  /** A line is wider than the box only if the title fits at no size. It is then truncated. */
  lines: string[]
}

/** Chooses the largest size at which `title` fits `TITLE_BOX` without splitting a word. */
export function getCoverTitleLayout(title: string, coverWidth: number): CoverTitleLayout {
  const words = splitTitle(unwrapTitle(title))
  const getLines = (size: number): string[] =>
    wrapWords(words, TITLE_BOX.width / size, Math.floor(TITLE_BOX.height / (size * LINE_HEIGHT_EM)))
  const fitsBox = (size: number): boolean =>
    getLines(size).every(line => fitsLine(line, TITLE_BOX.width / size))

  const sizes = FONT_SIZES.filter(size => HAN_PATTERN.test(title) || size <= MAX_LATIN_FONT_SIZE)
  const fontSize = sizes.find(fitsBox) ?? Math.min(...sizes)
  return {
    fontSize: fontSize * coverWidth,
    lineHeight: fontSize * LINE_HEIGHT_EM * coverWidth,
    lines: getLines(fontSize),
  }
}

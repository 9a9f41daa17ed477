/** All lengths are fractions of the cover's width. */
export const TITLE_BOX = { left: 0.15, top: 0.12, width: 0.78, height: 0.64 } as const

const FONT_SIZES = [0.2, 0.15, 0.13, 0.115, 0.1]
const LINE_HEIGHT_EM = 1.25
const LATIN_CHARACTER_WIDTH_EM = 0.58
/** Fraction of a line that wrapped text fills on average. */
const LINE_FILL_RATIO = 0.75

const HAN_CHARACTER = /\p{Script=Han}/u

export interface CoverTitleLayout {
  fontSize: number
  lineHeight: number
  maxLineCount: number
}

function estimateWidthEm(text: string): number {
  const widths = [...text].map(character =>
    HAN_CHARACTER.test(character) ? 1 : LATIN_CHARACTER_WIDTH_EM
  )
  return widths.reduce((sum, width) => sum + width, 0)
}

function getMaxLineCount(fontSize: number): number {
  return Math.floor(TITLE_BOX.height / (fontSize * LINE_HEIGHT_EM))
}

/** Chooses the largest size at which `title` fits `TITLE_BOX` without splitting a word. */
export function getCoverTitleLayout(title: string, coverWidth: number): CoverTitleLayout {
  const words = title.split(/[\s\-\p{Script=Han}]/u)
  const longestWordEm = Math.max(...words.map(estimateWidthEm))
  const canFit = (fontSize: number): boolean =>
    longestWordEm * fontSize <= TITLE_BOX.width &&
    estimateWidthEm(title) * fontSize <=
      TITLE_BOX.width * getMaxLineCount(fontSize) * LINE_FILL_RATIO

  // Han characters have more strokes, so only they get the largest size.
  const sizes = HAN_CHARACTER.test(title) ? FONT_SIZES : FONT_SIZES.slice(1)
  const fontSize = sizes.find(canFit) ?? Math.min(...sizes)
  return {
    fontSize: fontSize * coverWidth,
    lineHeight: fontSize * LINE_HEIGHT_EM * coverWidth,
    maxLineCount: getMaxLineCount(fontSize),
  }
}

import type { LineSpan } from "../../geometry/coordinates"
import type { RecognizedCharacter } from "../../language/ctc"
import type { TextSelection } from "../page"
import { getSum } from "../../statistics"
import { hasFullWidth, hasLetterOrDigit } from "../../language/characterClasses"

const MIN_WORD_COVERAGE_RATIO = 0.5
/** Like punctuation after an English word, these go with the character before them. */
export const CLOSING_PUNCTUATION = /[，。、；：！？）」』》]/

/** Indexes into a line's characters. `endIndex` is excluded. */
export interface CharacterRange {
  startIndex: number
  endIndex: number
}

/** Splits a line into words with their punctuation, dashes, and single full-width characters. */
export function splitWords(characters: readonly RecognizedCharacter[]): CharacterRange[] {
  const isSeparate = (text: string): boolean => hasFullWidth(text) || text === "—"
  const words: CharacterRange[] = []
  characters.forEach(({ text }, index) => {
    if (text === " ") return
    const word = words.at(-1)
    if (word?.endIndex === index && !isSeparate(text) && !isSeparate(characters[index - 1].text)) {
      word.endIndex++
    } else {
      words.push({ startIndex: index, endIndex: index + 1 })
    }
  })
  return words
}

/** Returns each run of words of which `spans`, which must not overlap, cover at least half. */
export function selectWords(
  lineIndex: number,
  characters: RecognizedCharacter[],
  spans: readonly LineSpan[]
): TextSelection[] {
  const selections: TextSelection[] = []
  let isPreviousSelected = false
  for (const { startIndex, endIndex } of splitWords(characters)) {
    const isSelected: boolean = CLOSING_PUNCTUATION.test(characters[startIndex].text)
      ? isPreviousSelected
      : isWordCovered(characters.slice(startIndex, endIndex), spans)
    if (isSelected && isPreviousSelected) selections[selections.length - 1].endIndex = endIndex
    else if (isSelected) selections.push({ lineIndex, characters, startIndex, endIndex })
    isPreviousSelected = isSelected
  }
  return selections.filter(({ startIndex, endIndex }) =>
    characters.slice(startIndex, endIndex).some(({ text }) => hasLetterOrDigit(text))
  )
}

export function getSelectedCharacters(selection: TextSelection): RecognizedCharacter[] {
  return selection.characters.slice(selection.startIndex, selection.endIndex)
}

export function getSelectionSpan({ characters, startIndex, endIndex }: TextSelection): LineSpan {
  return { start: characters[startIndex].start, end: characters[endIndex - 1].end }
}

/** Returns the fraction of `target` that lies inside `spans`, which must not overlap. */
export function getCoverageRatio(target: LineSpan, spans: readonly LineSpan[]): number {
  const overlaps = spans.map(({ start, end }) =>
    Math.max(0, Math.min(end, target.end) - Math.max(start, target.start))
  )
  return getSum(overlaps) / (target.end - target.start)
}

function isWordCovered(word: RecognizedCharacter[], spans: readonly LineSpan[]): boolean {
  const letters = word.filter(({ text }) => hasLetterOrDigit(text))
  const glyphs = letters.length > 0 ? letters : word
  const wordSpan = { start: glyphs[0].start, end: glyphs[glyphs.length - 1].end }
  return getCoverageRatio(wordSpan, spans) >= MIN_WORD_COVERAGE_RATIO
}

import type { LineSpan } from "../../geometry/coordinates"
import { hasLetterOrDigit, joinCharacters } from "../../language/characterClasses"
import type { RecognizedCharacter } from "../../language/ctc"
import { splitWords } from "../../language/splitWords"
import { getSum } from "../../statistics"
import type { TextSelection } from "../page"
import { SELECTION_THRESHOLDS } from "./thresholds"

const thresholds = SELECTION_THRESHOLDS.selectWords

/** Like punctuation after an English word, these go with the character before them. */
export const CLOSING_PUNCTUATION = /[，。、；：！？）」』》]/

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

/** Returns the unselected text between two selections, on their own lines only. */
export function getSkippedText(previous: TextSelection, next: TextSelection): string {
  if (previous.lineIndex === next.lineIndex) {
    return joinCharacters(next.characters.slice(previous.endIndex, next.startIndex))
  }
  return joinCharacters([
    ...previous.characters.slice(previous.endIndex),
    ...next.characters.slice(0, next.startIndex),
  ])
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
  return getCoverageRatio(wordSpan, spans) >= thresholds.minWordCoverageRatio
}

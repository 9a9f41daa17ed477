import {
  hasHan,
  hasLetterOrDigit,
  isSentenceEnd,
  joinCharacters,
  joinFirstCodeUnits,
} from "../../language/characterClasses"
import { splitChineseWords } from "../../language/chineseWords"
import type { TextSelection } from "../page"
import { CLOSING_PUNCTUATION, getSelectedCharacters, getSkippedText } from "./selectWords"
import { SELECTION_THRESHOLDS } from "./thresholds"

const thresholds = SELECTION_THRESHOLDS.passageEnds

const FINAL_PUNCTUATION = /[。！？]/

/** Extends `markedWords`, which are in reading order, to what the reader meant to mark. */
export function completePassageEnds(markedWords: readonly TextSelection[]): TextSelection[] {
  return bridgeGaps(markedWords.map(completeChineseWords)).map(alignToPunctuation)
}

function countLetters(text: string): number {
  const letters = [...text].filter(hasLetterOrDigit)
  return letters.length + letters.filter(hasHan).length
}

function countSelectedLetters(selections: TextSelection[]): number {
  return countLetters(joinCharacters(selections.flatMap(getSelectedCharacters)))
}

/** Whether one sentence runs from `previous` into `next` with only a few letters unmarked. */
function isContinued(previous: TextSelection, next: TextSelection): boolean {
  if (next.lineIndex > previous.lineIndex + 1) return false
  const skippedText = getSkippedText(previous, next)
  const lastMarked = previous.characters[previous.endIndex - 1]
  if ([lastMarked.text, ...skippedText].some(isSentenceEnd)) return false
  const maxGap =
    next.lineIndex === previous.lineIndex ? thresholds.maxGapInLine : thresholds.maxGapAtLineEnd
  const markedCount = countSelectedLetters([previous, next])
  return countLetters(skippedText) <= Math.min(maxGap.letterCount, maxGap.ratio * markedCount)
}

/** Extends `selections`, which are in reading order, over what a passage's strokes miss. */
export function bridgeGaps(selections: readonly TextSelection[]): TextSelection[] {
  const bridged: TextSelection[] = []
  for (const selection of selections) {
    const previous = bridged.at(-1)
    if (!previous || !isContinued(previous, selection)) {
      bridged.push({ ...selection })
    } else if (previous.lineIndex === selection.lineIndex) {
      previous.endIndex = selection.endIndex
    } else {
      previous.endIndex = previous.characters.length
      bridged.push({ ...selection, startIndex: 0 })
    }
  }
  return bridged
}

/** A lone letter is the hook of a bracket or noise that was read as text. */
export function hasMultipleLetters(passage: TextSelection[]): boolean {
  return countSelectedLetters(passage) > 1
}

/** Extends `selection` over each Chinese word of which it holds at least half. */
export function completeChineseWords(selection: TextSelection): TextSelection {
  const text = joinFirstCodeUnits(selection.characters)
  let { startIndex, endIndex } = selection
  let wordEnd = 0
  for (const word of splitChineseWords(text)) {
    const wordStart = wordEnd
    wordEnd += word.length
    const selectedCount = Math.min(wordEnd, endIndex) - Math.max(wordStart, startIndex)
    if (!hasHan(word) || selectedCount < word.length / 2) continue
    startIndex = Math.min(startIndex, wordStart)
    endIndex = Math.max(endIndex, wordEnd)
  }
  return { ...selection, startIndex, endIndex }
}

/** Makes Chinese text start after the previous clause's punctuation and end with its full stop. */
export function alignToPunctuation(selection: TextSelection): TextSelection {
  const { characters } = selection
  let { startIndex, endIndex } = selection
  while (CLOSING_PUNCTUATION.test(characters[startIndex].text)) startIndex++
  while (FINAL_PUNCTUATION.test(characters.at(endIndex)?.text ?? "")) endIndex++
  return { ...selection, startIndex, endIndex }
}

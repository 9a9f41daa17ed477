import {
  hasHan,
  hasLetterOrDigit,
  isSentenceEnd,
  joinCharacters,
  joinFirstCodeUnits,
} from "../../language/characterClasses"
import { splitChineseWords } from "../../language/chineseWords"
import { getMean, getSum } from "../../statistics"
import type { TextSelection } from "../page"
import { getSelectedCharacters, getSkippedText } from "./selectWords"
import { SELECTION_THRESHOLDS } from "./thresholds"

const thresholds = SELECTION_THRESHOLDS.passageEnds

/** Extends `markedWords`, which are in reading order, to what the reader meant to mark. */
export function completePassageEnds(markedWords: readonly TextSelection[]): TextSelection[] {
  return bridgeGaps(markedWords.map(completeChineseWords))
}

function countLetters(text: string): number {
  const letters = [...text].filter(hasLetterOrDigit)
  return letters.length + letters.filter(hasHan).length
}

function countSelectedLetters(selections: TextSelection[]): number {
  return countLetters(joinCharacters(selections.flatMap(getSelectedCharacters)))
}

/** Returns the number of unmarked letters between two selections, or Infinity across sentences. */
function countSkippedLetters(previous: TextSelection, next: TextSelection): number {
  if (next.lineIndex > previous.lineIndex + 1) return Infinity
  const skippedText = getSkippedText(previous, next)
  const lastMarked = previous.characters[previous.endIndex - 1]
  return [lastMarked.text, ...skippedText].some(isSentenceEnd)
    ? Infinity
    : countLetters(skippedText)
}

function isShortGap(previous: TextSelection, next: TextSelection): boolean {
  const { letterCount, ratio } =
    next.lineIndex === previous.lineIndex ? thresholds.maxGapInLine : thresholds.maxGapAtLineEnd
  const markedCount = countSelectedLetters([previous, next])
  return countSkippedLetters(previous, next) <= Math.min(letterCount, ratio * markedCount)
}

/** Groups the `selections` of one sentence that at most a word or two separate. */
function groupFragments(selections: readonly TextSelection[]): TextSelection[][] {
  const groups: TextSelection[][] = []
  selections.forEach((selection, index) => {
    const gap = index === 0 ? Infinity : countSkippedLetters(selections[index - 1], selection)
    if (gap > thresholds.maxGapAtLineEnd.letterCount) groups.push([])
    groups[groups.length - 1].push(selection)
  })
  return groups
}

/** A reader may leave out a word on purpose, but several short gaps come from a pen that skips. */
function isBrokenStroke(fragments: TextSelection[]): boolean {
  const gaps = fragments
    .slice(1)
    .map((next, index) => countSkippedLetters(fragments[index], next))
    .filter(letterCount => letterCount > 0)
  return (
    gaps.length > 1 &&
    getMean(gaps) <= thresholds.brokenStroke.maxMeanGap &&
    getSum(gaps) <= thresholds.brokenStroke.ratio * countSelectedLetters(fragments)
  )
}

/** Extends `selections`, which are in reading order, over what a passage's strokes miss. */
export function bridgeGaps(selections: readonly TextSelection[]): TextSelection[] {
  return groupFragments(selections).flatMap(fragments => {
    const isBroken = isBrokenStroke(fragments)
    const bridged: TextSelection[] = []
    for (const fragment of fragments) {
      const previous = bridged.at(-1)
      if (!previous || !(isBroken || isShortGap(previous, fragment))) {
        bridged.push({ ...fragment })
      } else if (previous.lineIndex === fragment.lineIndex) {
        previous.endIndex = fragment.endIndex
      } else {
        previous.endIndex = previous.characters.length
        bridged.push({ ...fragment, startIndex: 0 })
      }
    }
    return bridged
  })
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

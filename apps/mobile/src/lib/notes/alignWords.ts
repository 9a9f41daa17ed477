import { findWords, type RecognizedWord, type TextRange } from "@margent/shared"
import { diffArrays } from "diff"

/** In words. The diff's time is quadratic in this count, and a text beyond it is another text. */
const MAX_EDIT_LENGTH = 500

/** Where a word of the old text is in the new one. */
interface Match extends TextRange {
  isReplaced: boolean
}

export function shiftRange<Range extends TextRange>(range: Range, offset: number): Range {
  return { ...range, start: range.start + offset, end: range.end + offset }
}

/** Distributes the `added` words evenly over the `removedCount` words that they replace. */
function matchReplacement(removedCount: number, added: TextRange[]): Match[] {
  return Array.from({ length: removedCount }, (_, index) => ({
    start: added[Math.floor((index * added.length) / removedCount)].start,
    end: added[Math.ceil(((index + 1) * added.length) / removedCount) - 1].end,
    isReplaced: true,
  }))
}

/** Returns an entry for each of `oldRanges`, which is null for a deleted word. */
function matchWords(oldText: string, oldRanges: TextRange[], newText: string): (Match | null)[] {
  const newRanges = findWords(newText)
  const changes = diffArrays(
    oldRanges.map(({ start, end }) => oldText.slice(start, end)),
    newRanges.map(({ start, end }) => newText.slice(start, end)),
    { maxEditLength: MAX_EDIT_LENGTH }
  )
  const matches: (Match | null)[] = []
  let removedCount = 0
  for (const { added, removed, count } of changes ?? []) {
    const ranges = removed ? [] : newRanges.splice(0, count)
    if (removed) matches.push(...Array<null>(count).fill(null))
    else if (!added) matches.push(...ranges.map(range => ({ ...range, isReplaced: false })))
    else matches.splice(-removedCount, removedCount, ...matchReplacement(removedCount, ranges))
    removedCount = removed ? count : 0
  }
  return matches
}

/**
 * Moves the offsets of `words`, which are in text order, from `oldText` to `newText`. A deleted word
 * is left out. A replaced one keeps its box and loses its flag.
 */
export function alignWords<Word extends RecognizedWord>(
  words: Word[],
  oldText: string,
  newText: string
): Word[] {
  if (oldText === newText || words.length === 0) return words

  const oldRanges = findWords(oldText)
  const matches = matchWords(oldText, oldRanges, newText)
  let index = 0
  return words.flatMap(word => {
    while (index < oldRanges.length && oldRanges[index].end <= word.start) index += 1
    const match = matches.at(index)
    if (!match) return []

    const { start, end, isReplaced } = match
    const movedWord = shiftRange(word, start - oldRanges[index].start)
    const isKept =
      !isReplaced && newText.startsWith(oldText.slice(word.start, word.end), movedWord.start)
    return isKept ? movedWord : { ...word, start, end, isLowConfidence: false, alternatives: [] }
  })
}

import { findWords, hasFullWidth } from "@margent/shared"

import type { FlaggedWord } from "./flaggedWords"

export interface TextSegment {
  /** The offset in the block's text, or -1 for the ellipsis. */
  start: number
  text: string
  /** Null between flagged words. */
  wordId: string | null
}

/** Returns the start of the first word of its line that is at most `maxLength` before `offset`. */
function findContextStart(text: string, offset: number, maxLength: number): number {
  const lineStart = text.slice(0, offset).lastIndexOf("\n") + 1
  const minStart = offset - (hasFullWidth(text) ? maxLength / 2 : maxLength)
  if (lineStart >= minStart) return lineStart
  return Math.min(findWords(text).find(word => word.start >= minStart)?.start ?? offset, offset)
}

/**
 * Splits `text` at its flagged `words`. It leaves out what is more than `maxLeadLength` half-width
 * characters before `focusOffset`, so that the word there is in view without scrolling.
 */
export function splitAtWords(
  text: string,
  words: FlaggedWord[],
  focusOffset: number,
  maxLeadLength: number
): TextSegment[] {
  let start = findContextStart(text, focusOffset, maxLeadLength)
  const segments: TextSegment[] = start > 0 ? [{ start: -1, text: "… ", wordId: null }] : []
  for (const word of words.filter(word => word.start >= start)) {
    segments.push({ start, text: text.slice(start, word.start), wordId: null })
    segments.push({ start: word.start, text: word.text, wordId: word.id })
    start = word.end
  }
  segments.push({ start, text: text.slice(start), wordId: null })
  return segments.filter(segment => segment.text !== "")
}

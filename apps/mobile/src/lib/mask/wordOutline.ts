import { findWordRuns } from "@margent/shared"

import type { Point } from "@/lib/zoom/zoomTransform"

import type { KnownText } from "./knownText"
import { traceRow } from "./passageOutline"
import { type LayoutWord, mapTextToPixels } from "./wordLayout"

/** In line heights. A word's box excludes its punctuation, which the outline encloses. */
const END_PADDING = { space: 0.18, punctuation: 0.5 }
/** In line heights. It keeps the outline off ascenders and descenders. */
const HALF_HEIGHT = 0.54

function traceWords(
  { text, words, layout }: KnownText,
  run: LayoutWord[],
  height: number
): Point[] {
  const getPadding = (textOffset: number): number =>
    height * END_PADDING[/\p{P}/u.test(text.charAt(textOffset)) ? "punctuation" : "space"]
  const row = run.map(({ start, end, depth }) => ({
    left: start,
    right: end,
    top: depth - HALF_HEIGHT * height,
    bottom: depth + HALF_HEIGHT * height,
  }))
  const lastIndex = run.length - 1
  row[0].left -= getPadding(words[run[0].index].start - 1)
  row[lastIndex].right += getPadding(words[run[lastIndex].index].end)
  return traceRow(row).map(({ x, y }) => mapTextToPixels({ offset: x, depth: y }, layout))
}

/**
 * Returns a polygon in image pixels for each run of the words at `wordIndexes` on a line. It starts
 * at the corner above the run's first word.
 */
export function getWordOutlines(knownText: KnownText, wordIndexes: number[]): Point[][] {
  return findWordRuns(wordIndexes).flatMap(({ firstIndex, lastIndex }) =>
    knownText.layout.lines
      .filter(
        ({ words }) => words[0].index <= lastIndex && firstIndex <= words[words.length - 1].index
      )
      .map(({ words, height }) => {
        const run = words.filter(({ index }) => firstIndex <= index && index <= lastIndex)
        return traceWords(knownText, run, height)
      })
  )
}

import { isSentenceEnd } from "../../language/characterClasses"
import { findRuns } from "../../statistics"
import { fitsFirstWord, type TextRow } from "./textRows"
import { ASSEMBLY_THRESHOLDS } from "./thresholds"

const thresholds = ASSEMBLY_THRESHOLDS.verse

/** Returns those of the consecutive `rows` that follow a line of verse in the same stanza. */
export function findVerseRows(rows: readonly TextRow[]): TextRow[] {
  const isCandidate = rows.slice(1).map((lower, index) => {
    const upper = rows[index]
    const previous = rows[index - 1]
    const endsProse = index > 0 && (previous.isJustified || !mayBreakVerse(previous, upper))
    if (upper.isJustified || /\p{L}-$/u.test(upper.text)) return false
    if ((endsProse || lower.isJustified) && isSentenceEnd(upper.text)) return false
    return mayBreakVerse(upper, lower)
  })
  return findRuns(isCandidate).flatMap(({ start, end }) => {
    const stanza = rows.slice(start, end + 1)
    return isVerse(stanza, stanza.length === rows.length) ? stanza.slice(1) : []
  })
}

function mayBreakVerse(upper: TextRow, lower: TextRow): boolean {
  return fitsFirstWord(lower, upper.shortfall) || startsWithCapital(lower)
}

/** `isWhole` tells that no row around `rows` contradicts them. */
function isVerse(rows: TextRow[], isWhole: boolean): boolean {
  const breaks = rows.slice(1).map((lower, index) => ({ upper: rows[index], lower }))
  // The short lines of a dialogue each end a sentence.
  const innerBreaks = breaks.filter(({ upper }) => !isSentenceEnd(upper.text))
  if (innerBreaks.length < thresholds.minInnerBreakRatio * breaks.length) return hasEqualMeter(rows)

  const hasCapitals = breaks.every(({ lower }) => startsWithCapital(lower))
  if (!breaks.every(({ upper, lower }) => fitsFirstWord(lower, upper.shortfall))) {
    return hasCapitals && innerBreaks.length + Number(isWhole) >= thresholds.minCapitalCount
  }
  // An indented quotation in prose also has short lines, but fills its own measure.
  const right = Math.max(...rows.map(row => row.right))
  return (
    hasCapitals ||
    breaks.every(({ upper }) => /\p{P}$/u.test(upper.text)) ||
    innerBreaks.some(({ upper, lower }) => fitsFirstWord(lower, right - upper.right))
  )
}

function startsWithCapital({ text }: TextRow): boolean {
  return /^\p{P}*\p{Lu}/u.test(text)
}

/** Classical Chinese verse sets one couplet on each line. */
function hasEqualMeter(rows: TextRow[]): boolean {
  return rows.every(
    ({ text }) => text.length === rows[0].text.length && /^[\p{Script=Han}，。？！]+$/u.test(text)
  )
}

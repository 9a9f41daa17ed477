import { isSentenceEnd, joinWrappedLines, startsWithListMarker } from "@margent/shared"

import type { BlockKind } from "./blockColumns"

/** A title or an initial before a name, or a reference before a number. */
const ABBREVIATION_PATTERN =
  /\b(Mrs?|Ms|Dr|St|Prof|[A-HJ-Z]|pp?|cf|vol|vs|No|[Ff]ig|[Cc]h|e\.g|i\.e)\.$/
/** `isSentenceEnd` takes the end of "3.5" or "10:30" for a footnote's number. */
const NUMBER_PATTERN = /\d[.:]\d+$/

/** The two spellings of a word that a hyphen divides at the end of a page. */
export interface DividedWord {
  closed: string
  hyphenated: string
}

/** Returns null unless `text` ends in a hyphen that can be either the printer's or the author's. */
export function findDividedWord(text: string, nextText: string): DividedWord | null {
  const head = /(\p{Script=Latin}+)-$/u.exec(text)?.[1]
  const tail = /^\p{Script=Latin}+/u.exec(nextText)?.[0]
  if (!head || !tail) return null
  const isKnownCompound = joinWrappedLines(text, nextText).startsWith(text)
  return isKnownCompound ? null : { closed: head + tail, hyphenated: `${head}-${tail}` }
}

/** Whether one of `texts` has the `spelling` of a `DividedWord` as a whole word. */
export function containsSpelling(texts: string[], spelling: string): boolean {
  const pattern = new RegExp(`(?<!\\p{L})${spelling}(?!\\p{L})`, "iu")
  return texts.some(text => pattern.test(text))
}

export function continuesSentence(text: string, nextText: string): boolean {
  if (/[:：]$/.test(text)) return !startsWithListMarker(nextText)
  const hasFalseEnd = ABBREVIATION_PATTERN.test(text) || NUMBER_PATTERN.test(text)
  return !isSentenceEnd(text) || hasFalseEnd || /^\p{Ll}/u.test(nextText)
}

function joinExcerpts(text: string, nextText: string, referenceTexts: string[]): string {
  const word = findDividedWord(text, nextText)
  if (word && !containsSpelling(referenceTexts, word.closed)) return text + nextText
  return continuesSentence(text, nextText)
    ? joinWrappedLines(text, nextText)
    : `${text}\n\n${nextText}`
}

/**
 * Joins the texts of consecutive pages. A sentence of an excerpt continues across them. A divided
 * word keeps its hyphen, unless one of `referenceTexts` spells it without.
 */
export function joinBlockTexts(
  kind: BlockKind,
  texts: string[],
  referenceTexts: string[] = []
): string {
  const parts = texts.map(text => text.trim()).filter(text => text !== "")
  if (kind === "thought" || parts.length === 0) return parts.join("\n\n")
  return parts.reduce((text, nextText) => joinExcerpts(text, nextText, referenceTexts))
}

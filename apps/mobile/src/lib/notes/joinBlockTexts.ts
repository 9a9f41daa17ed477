import { isSentenceEnd, joinWrappedLines, startsWithListMarker } from "@margent/shared"

import type { BlockKind } from "./blockColumns"

/** A title or an initial before a name, or a reference before a number. */
const ABBREVIATION_PATTERN =
  /\b(Mrs?|Ms|Dr|St|Prof|[A-HJ-Z]|pp?|cf|vol|vs|No|[Ff]ig|[Cc]h|e\.g|i\.e)\.$/
/** `isSentenceEnd` takes the end of "3.5" or "10:30" for a footnote's number. */
const NUMBER_PATTERN = /\d[.:]\d+$/

export function continuesSentence(text: string, nextText: string): boolean {
  if (/[:：]$/.test(text)) return !startsWithListMarker(nextText)
  const hasFalseEnd = ABBREVIATION_PATTERN.test(text) || NUMBER_PATTERN.test(text)
  return !isSentenceEnd(text) || hasFalseEnd || /^\p{Ll}/u.test(nextText)
}

function joinExcerpts(text: string, nextText: string): string {
  return continuesSentence(text, nextText)
    ? joinWrappedLines(text, nextText)
    : `${text}\n\n${nextText}`
}

/** Joins the texts of consecutive pages. A sentence of an excerpt continues across them. */
export function joinBlockTexts(kind: BlockKind, texts: string[]): string {
  const parts = texts.map(text => text.trim()).filter(text => text !== "")
  return kind === "excerpt" && parts.length > 0 ? parts.reduce(joinExcerpts) : parts.join("\n\n")
}

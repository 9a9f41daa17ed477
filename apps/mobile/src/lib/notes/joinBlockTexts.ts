import { isSentenceEnd, joinWrappedLines } from "@margent/shared"

import type { BlockKind } from "./blockColumns"

/** A title before a name, or a reference before a number. */
const ABBREVIATION_PATTERN = /\b(Mrs?|Ms|Dr|St|Prof|pp?|cf|vol)\.$/

export function continuesSentence(text: string, nextText: string): boolean {
  return !isSentenceEnd(text) || ABBREVIATION_PATTERN.test(text) || /^\p{Ll}/u.test(nextText)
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

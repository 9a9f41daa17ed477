import type { TextRange } from "@margent/shared"

import { normalizeTypography } from "../../language/typography"
import { joinParagraphLines } from "./joinParagraphLines"

/** What precedes a line: a wrap inside prose, a break that is kept, or a blank line. */
export type BreakKind = "wrap" | "line" | "paragraph"

export interface SourceLine<Word extends TextRange> {
  text: string
  /** With offsets into this line's `text`. Each has a letter or a digit. */
  words: readonly Word[]
  breakBefore: BreakKind
}

export interface ComposedText<Word extends TextRange> {
  text: string
  /** The words of all lines, with offsets into `text`. */
  words: Word[]
  paragraphs: TextRange[]
}

/** Joins `lines` into one text, and moves their words to their offsets in it. */
export function composeText<Word extends TextRange>(
  lines: readonly SourceLine<Word>[]
): ComposedText<Word> {
  const text = splitAtBreaks(lines, "paragraph")
    .map(paragraph => splitAtBreaks(paragraph, "line").map(joinProse).join("\n"))
    .join("\n\n")

  // Joining changes only punctuation and spaces, so the letters and digits keep their order.
  const letters = findLetters(text)
  let letterCount = 0
  const words = lines.flatMap(line => {
    const firstIndex = letterCount
    const lineLetters = findLetters(line.text)
    const getLetterIndex = (offset: number): number =>
      firstIndex + lineLetters.findLastIndex(({ start }) => start < offset) + 1
    letterCount += lineLetters.length
    return line.words.map(word => ({
      ...word,
      start: letters[getLetterIndex(word.start)].start,
      end: letters[getLetterIndex(word.end) - 1].end,
    }))
  })
  return { text, words: includeHyphens(text, words), paragraphs: findMatches(text, /.+(\n.+)*/g) }
}

function splitAtBreaks<Line extends SourceLine<TextRange>>(
  lines: readonly Line[],
  breakKind: BreakKind
): Line[][] {
  const groups: Line[][] = []
  lines.forEach((line, index) => {
    if (index === 0 || line.breakBefore === breakKind) groups.push([])
    groups[groups.length - 1].push(line)
  })
  return groups
}

function joinProse(lines: SourceLine<TextRange>[]): string {
  return normalizeTypography(joinParagraphLines(lines.map(line => line.text.trim())))
}

/** Extends the first part of a divided compound over its hyphen, so that both parts adjoin. */
function includeHyphens<Word extends TextRange>(text: string, words: Word[]): Word[] {
  return words.map((word, index) =>
    text[word.end] === "-" && words[index + 1]?.start === word.end + 1
      ? { ...word, end: word.end + 1 }
      : word
  )
}

function findLetters(text: string): TextRange[] {
  return findMatches(text, /[\p{L}\p{N}]/gu)
}

function findMatches(text: string, pattern: RegExp): TextRange[] {
  return Array.from(text.matchAll(pattern), match => ({
    start: match.index,
    end: match.index + match[0].length,
  }))
}

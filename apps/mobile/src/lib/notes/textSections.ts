import type { TextRange } from "@margent/shared"

import { shiftRange } from "./alignWords"

/** A text with the words whose offsets refer to it. */
export interface Section<Word extends TextRange> {
  text: string
  words: Word[]
}

/** A blank line separates two paragraphs. */
export function findParagraphs(text: string): TextRange[] {
  const paragraphs: TextRange[] = []
  for (const paragraph of text.split(/\n\s*\n/).map(part => part.trim())) {
    const start = text.indexOf(paragraph, paragraphs.at(-1)?.end)
    if (paragraph !== "") paragraphs.push({ start, end: start + paragraph.length })
  }
  return paragraphs
}

export function sliceSection<Word extends TextRange>(
  { text, words }: Section<Word>,
  { start, end }: TextRange
): Section<Word> {
  const includedWords = words.filter(word => start <= word.start && word.end <= end)
  return {
    text: text.slice(start, end),
    words: includedWords.map(word => shiftRange(word, -start)),
  }
}

/** Joins `sections` as paragraphs. */
export function joinSections<Word extends TextRange>(sections: Section<Word>[]): Section<Word> {
  let text = ""
  const words: Word[] = []
  for (const section of sections.filter(section => section.text !== "")) {
    if (text !== "") text += "\n\n"
    words.push(...section.words.map(word => shiftRange(word, text.length)))
    text += section.text
  }
  return { text, words }
}

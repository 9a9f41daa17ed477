import type { GroundTruth } from "@margent/samples/types"
import { findSentences, findWords, type TextRange } from "@margent/shared"

function listWords(text: string): string[] {
  return findWords(text).map(({ start, end }) => text.slice(start, end).toLowerCase())
}

/** Returns the F1 over words, or Chinese characters, in any order. Two empty texts give 1. */
export function computeF1(expected: string, actual: string): number {
  const [expectedWords, actualWords] = [expected, actual].map(listWords)
  const wordCount = expectedWords.length + actualWords.length
  let matchCount = 0
  for (const word of expectedWords) {
    const index = actualWords.indexOf(word)
    if (index < 0) continue
    actualWords.splice(index, 1)
    matchCount++
  }
  return wordCount === 0 ? 1 : (2 * matchCount) / wordCount
}

/**
 * Returns what the single mark of `page` selects in its `text`. A margin mark also takes the short
 * sentences that share its lines.
 */
export function getExpectedText(page: GroundTruth, text: string): string {
  if (page.marks.at(0)?.kind !== "margin") return page.markedText
  const lineIndexByLetter = page.lines.flatMap((line, lineIndex) =>
    Array<number>(countLetters(line.text)).fill(lineIndex)
  )
  const getLineIndexes = ({ start, end }: TextRange): number[] =>
    lineIndexByLetter.slice(countLetters(text.slice(0, start)), countLetters(text.slice(0, end)))
  const markStart = text.indexOf(page.markedText)
  const markedIndexes = getLineIndexes({
    start: markStart,
    end: markStart + page.markedText.length,
  })
  return findSentences(text)
    .filter(sentence => {
      const indexes = getLineIndexes(sentence)
      return indexes.filter(index => markedIndexes.includes(index)).length >= indexes.length / 2
    })
    .map(({ start, end }) => text.slice(start, end))
    .join(" ")
}

function countLetters(text: string): number {
  return text.replace(/\P{L}/gu, "").length
}

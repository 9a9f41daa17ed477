import {
  buildExcerpt,
  type Excerpt,
  findSentencesBesideMark,
  hasFullWidth,
  type RecognizedWord,
} from "@margent/shared"

import type { MaskEdit, MaskSelection } from "@/lib/database/schema"
import { shiftRange } from "@/lib/notes/alignWords"
import { joinSections } from "@/lib/notes/textSections"

import { isTap } from "./brush"
import type { KnownText } from "./knownText"
import { findLinesBesideStroke, findWordAt, findWordsInBox, snapStroke } from "./snapStroke"
import type { LayoutLine } from "./wordLayout"

export interface SelectedExcerpt extends Excerpt<RecognizedWord> {
  hasUnreadableText: boolean
}

function findSentenceWords(
  { layout, wordIndexesBySentence }: KnownText,
  markedLines: LayoutLine[]
): number[] {
  const partByWord = layout.lines.flatMap((line, lineIndex) =>
    line.words.map(({ start, end }) => ({ lineIndex, length: end - start }))
  )
  const sentenceIndexes = findSentencesBesideMark(
    wordIndexesBySentence.map(wordIndexes => wordIndexes.map(index => partByWord[index])),
    lineIndex => markedLines.includes(layout.lines[lineIndex])
  )
  return sentenceIndexes.flatMap(index => wordIndexesBySentence[index])
}

function findTouchedWords(knownText: KnownText, edit: MaskEdit): number[] {
  const { layout, reach, wordIndexesByPassage, wordIndexesBySentence } = knownText
  if ("boxes" in edit) return edit.boxes.flatMap(box => findWordsInBox(layout, box))
  if (!isTap(edit)) {
    const lines = findLinesBesideStroke(layout, edit)
    return lines.length > 0 ? findSentenceWords(knownText, lines) : snapStroke(layout, edit, reach)
  }

  const wordIndex = findWordAt(layout, edit.points[0], reach)
  if (wordIndex === null) return []
  const groups = edit.tool === "paint" ? [...wordIndexesByPassage, ...wordIndexesBySentence] : []
  return groups.find(wordIndexes => wordIndexes.includes(wordIndex)) ?? [wordIndex]
}

/** Whether the word at `index` is the second part of one that is divided between two lines. */
function continuesWord({ text, words }: KnownText, index: number): boolean {
  if (index === 0 || index === words.length) return false
  const { start } = words[index]
  return words[index - 1].end === start && !hasFullWidth(text.slice(start - 1, start + 1))
}

function completeWords(knownText: KnownText, wordIndexes: number[]): number[] {
  return [
    ...wordIndexes,
    ...wordIndexes.filter(index => continuesWord(knownText, index)).map(index => index - 1),
    ...wordIndexes.map(index => index + 1).filter(index => continuesWord(knownText, index)),
  ]
}

/**
 * Returns the indexes of the words that `edit` paints or erases. A tap paints the detected passage or
 * the sentence at its position, and erases one word.
 */
export function findEditedWords(knownText: KnownText, edit: MaskEdit): number[] {
  const wordIndexes =
    knownText.wordIndexesByEdit.get(edit) ??
    completeWords(knownText, findTouchedWords(knownText, edit))
  knownText.wordIndexesByEdit.set(edit, wordIndexes)
  return wordIndexes
}

/** Returns the indexes of the selected words. The last edit that touches a word decides. */
export function selectWords(
  knownText: KnownText,
  { passageIndexes, strokes }: MaskSelection
): Set<number> {
  const wordIndexes = new Set(
    passageIndexes.flatMap(index => knownText.wordIndexesByPassage[index] ?? [])
  )
  for (const edit of strokes) {
    for (const index of findEditedWords(knownText, edit)) {
      if (edit.tool === "paint") wordIndexes.add(index)
      else wordIndexes.delete(index)
    }
  }
  return wordIndexes
}

function appendExcerpt(
  first: Excerpt<RecognizedWord>,
  second: Excerpt<RecognizedWord>
): Excerpt<RecognizedWord> {
  const { text, words } = joinSections([first, second])
  const offset = text.length - second.text.length
  const passages = [...first.passages, ...second.passages.map(range => shiftRange(range, offset))]
  return { text, words, passages }
}

export function quoteWords(knownText: KnownText, wordIndexes: Set<number>): SelectedExcerpt {
  // Words that were read are never unreadable, but a detected passage can lack some.
  const hasUnreadableText =
    knownText.hasIncompletePassage &&
    knownText.wordIndexesByPassage.flat().some(index => wordIndexes.has(index))
  if (knownText.isWholePage) return { ...buildExcerpt(knownText, wordIndexes), hasUnreadableText }

  // Detected passages adjoin in their text, but not on the page.
  const excerpts = knownText.wordIndexesByPassage.map(passageWordIndexes =>
    buildExcerpt(
      knownText,
      passageWordIndexes.filter(index => wordIndexes.has(index))
    )
  )
  return { ...excerpts.reduce(appendExcerpt), hasUnreadableText }
}

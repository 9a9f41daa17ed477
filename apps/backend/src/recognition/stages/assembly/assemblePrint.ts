import {
  buildExcerpt,
  findSentences,
  findWordRuns,
  findWords,
  type PageResponse,
  type RecognizedWord,
  type TextRange,
} from "@margent/shared"

import { hasFullWidth, joinCharacters } from "../../language/characterClasses"
import { isForeignText } from "../../language/foreignText"
import { assessWord } from "../correction/wordConfidence"
import type { Page, PrintedLine, TextSelection } from "../page"
import { getSelectedCharacters, getSelectionSpan } from "../selection/selectWords"
import { composeText } from "./composeText"
import { arrangeLines } from "./lineBreaks"
import { getSpanBox } from "./selectionBoxes"

/** The text of the lines of a page that were read. */
export interface PrintText extends PageResponse {
  /** The characters of each of `words`. */
  sources: TextSelection[]
}

export interface PrintExcerpt extends Omit<PageResponse, "sentences"> {
  passages: TextRange[]
  /** For each of `passages`, its runs of words with one selection per line. */
  selectionsByPassage: TextSelection[][]
}

export function assemblePrint(page: Page, lines: readonly PrintedLine[]): PrintText {
  const { text, words } = composeText(
    arrangeLines(page, lines).map(line => ({
      text: joinCharacters(line.characters),
      words: findLineWords(page, line),
      breakBefore: line.breakBefore,
    }))
  )
  return {
    text,
    words: flagDividedWords(
      text,
      words.map(({ source, ...word }) => word)
    ),
    sources: words.map(word => word.source),
    sentences: findSentences(text),
    hasUnreadableText: lines.some(line => line.isUnreadable),
  }
}

function findLineWords(
  page: Page,
  { lineIndex, line, characters }: PrintedLine
): (RecognizedWord & { source: TextSelection })[] {
  const indexByOffset = characters.flatMap(({ text }, index) => text.split("").map(() => index))
  return findWords(joinCharacters(characters)).map(({ start, end }) => {
    const [startIndex, endIndex] = [indexByOffset[start], indexByOffset[end - 1] + 1]
    const source = { lineIndex, characters, startIndex, endIndex }
    const box = getSpanBox(page, line, getSelectionSpan(source))
    return { start, end, ...box, ...assessWord(getSelectedCharacters(source)), source }
  })
}

/** Without a lexicon of its language, a hyphen at a line's end may or may not belong to the word. */
function flagDividedWords(text: string, words: RecognizedWord[]): RecognizedWord[] {
  if (!isForeignText(text)) return words
  return words.map((word, index) => {
    const part = text.slice(word.start, word.end)
    if (hasFullWidth(part)) return word
    if (words[index - 1]?.end === word.start) return { ...word, isLowConfidence: true }
    if (words[index + 1]?.start !== word.end) return word
    const alternative = part.endsWith("-") ? part.slice(0, -1) : `${part}-`
    return { ...word, isLowConfidence: true, alternatives: [alternative] }
  })
}

/** Quotes the words of `selections` by the rule that the app applies to the words of a page. */
export function assembleExcerpt(
  print: PrintText,
  selections: readonly TextSelection[]
): PrintExcerpt {
  const wordIndexes = findSelectedWords(print, selections)
  const excerpt = buildExcerpt(print, wordIndexes)
  const selectionsByPassage = excerpt.passages.map(passage =>
    mergeSources(
      print,
      wordIndexes.filter((_, index) => isInRange(excerpt.words[index], passage))
    )
  )
  return { ...excerpt, hasUnreadableText: print.hasUnreadableText, selectionsByPassage }
}

/** Returns each sentence of `print` as one selection per line. */
export function getSentenceSelections(print: PrintText): TextSelection[][] {
  const wordIndexes = [...print.words.keys()]
  return print.sentences.map(sentence =>
    mergeSources(
      print,
      wordIndexes.filter(index => isInRange(print.words[index], sentence))
    )
  )
}

/** Groups the words of `selections` into runs that no unselected word interrupts. */
export function groupRuns(
  print: PrintText,
  selections: readonly TextSelection[]
): TextSelection[][] {
  const wordIndexes = findSelectedWords(print, selections)
  return findWordRuns(wordIndexes).map(({ firstIndex, lastIndex }) =>
    mergeSources(
      print,
      wordIndexes.filter(index => firstIndex <= index && index <= lastIndex)
    )
  )
}

function findSelectedWords({ sources }: PrintText, selections: readonly TextSelection[]): number[] {
  return [...sources.keys()].filter(index =>
    selections.some(
      ({ lineIndex, startIndex, endIndex }) =>
        lineIndex === sources[index].lineIndex &&
        startIndex < sources[index].endIndex &&
        endIndex > sources[index].startIndex
    )
  )
}

/** Returns one selection for the consecutive words of each line. `wordIndexes` are sorted. */
function mergeSources({ sources }: PrintText, wordIndexes: number[]): TextSelection[] {
  const selections: TextSelection[] = []
  wordIndexes.forEach((wordIndex, index) => {
    const source = sources[wordIndex]
    const selection = selections.at(-1)
    if (selection?.lineIndex === source.lineIndex && wordIndexes[index - 1] === wordIndex - 1) {
      selection.endIndex = source.endIndex
    } else {
      selections.push({ ...source })
    }
  })
  return selections
}

function isInRange(word: TextRange, range: TextRange): boolean {
  return range.start <= word.start && word.start < range.end
}

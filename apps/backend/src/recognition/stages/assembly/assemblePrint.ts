import {
  buildExcerpt,
  findSentences,
  findWordRuns,
  findWords,
  type PageResponse,
  type RecognizedWord,
  type TextRange,
  type TextRegion,
} from "@margent/shared"

import { hasFullWidth, joinCharacters } from "../../language/characterClasses"
import { isForeignText } from "../../language/foreignText"
import { assessWord } from "../correction/wordConfidence"
import type { Page, PrintedLine, TextSelection } from "../page"
import { getSelectedCharacters, getSelectionSpan } from "../selection/selectWords"
import { composeText } from "./composeText"
import { type ArrangedLine, arrangeLines } from "./lineBreaks"
import { getSpanBox } from "./selectionBoxes"

/** The text of the lines of a page that were read. */
export interface PrintText extends PageResponse {
  /** The characters of each of `words`. */
  sources: TextSelection[]
  /** The indexes of the words that follow unread print. */
  gapIndexes: number[]
}

export interface PrintExcerpt extends Omit<PageResponse, "sentences"> {
  passages: TextRange[]
  /** For each of `passages`, its runs of words with one selection per line. */
  selectionsByPassage: TextSelection[][]
}

interface SourceWord extends TextRegion {
  source: TextSelection
}

export function assemblePrint(page: Page, lines: readonly PrintedLine[]): PrintText {
  const arrangedLines = arrangeLines(page, lines)
  const { text, words } = composeText(
    arrangedLines.map(line => ({
      text: joinCharacters(line.characters),
      words: findLineWords(page, line),
      breakBefore: line.breakBefore,
    }))
  )
  return {
    text,
    words: assessWords(text, words),
    sources: words.map(word => word.source),
    gapIndexes: findLinesAfterGaps(arrangedLines).map(({ lineIndex }) =>
      words.findIndex(word => word.source.lineIndex === lineIndex)
    ),
    sentences: findSentences(text),
    hasUnreadableText: lines.some(line => line.isUnreadable),
  }
}

/** Returns the `lines` that start a paragraph after a line that was not read. */
function findLinesAfterGaps(lines: readonly ArrangedLine[]): ArrangedLine[] {
  const readIndexes = new Set(lines.map(line => line.lineIndex))
  return lines.filter(
    line => line.breakBefore === "paragraph" && !readIndexes.has(line.lineIndex - 1)
  )
}

function findLineWords(page: Page, { lineIndex, line, characters }: PrintedLine): SourceWord[] {
  const indexByOffset = characters.flatMap(({ text }, index) => text.split("").map(() => index))
  return findWords(joinCharacters(characters)).map(({ start, end }) => {
    const [startIndex, endIndex] = [indexByOffset[start], indexByOffset[end - 1] + 1]
    const source = { lineIndex, characters, startIndex, endIndex }
    const box = getSpanBox(page, line, getSelectionSpan(source))
    return { start, end, ...box, source }
  })
}

function assessWords(text: string, words: SourceWord[]): RecognizedWord[] {
  const isForeign = isForeignText(text)
  const texts = words.map(({ start, end }) => text.slice(start, end))
  const isDividedAfter = (index: number): boolean =>
    index >= 0 &&
    words[index].end === words[index + 1]?.start &&
    !hasFullWidth(texts[index] + texts[index + 1])
  return words.map(({ source, ...region }, index) => {
    const head = isDividedAfter(index - 1) ? texts[index - 1] : ""
    const tail = isDividedAfter(index) ? texts[index + 1] : ""
    // Without a lexicon of its language, a hyphen at a line's end may or may not belong to the word.
    if (isForeign && (head || tail)) {
      const otherSpelling = texts[index].endsWith("-")
        ? texts[index].slice(0, -1)
        : `${texts[index]}-`
      return { ...region, isLowConfidence: true, alternatives: tail ? [otherSpelling] : [] }
    }
    return { ...region, ...assessWord(getSelectedCharacters(source), { head, tail, isForeign }) }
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
  return findWordRuns(wordIndexes, print.gapIndexes).map(({ firstIndex, lastIndex }) =>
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

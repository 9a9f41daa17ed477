import {
  type DetectedBox,
  type DetectResponse,
  findSentences,
  type PageResponse,
  type TextRange,
} from "@margent/shared"

import type { MaskEdit } from "@/lib/database/schema"
import type { Size } from "@/lib/zoom/zoomTransform"

import { groupPassages } from "./passages"
import { findWordsInBox } from "./snapStroke"
import { createWordLayout, type WordLayout } from "./wordLayout"

/** In line heights. Beside a marked line, a touch may be meant for a line that is not known yet. */
const REACH = { wholePage: 1.3, markedLines: 0.7 }

/** The print of a photo that the app knows: the whole page, or only its detected passages. */
export interface KnownText extends PageResponse {
  isWholePage: boolean
  /** Unreadable print was left out of the detected passages. */
  hasIncompletePassage: boolean
  layout: WordLayout
  /** How far a touch may miss a line, in image pixels. */
  reach: number
  wordIndexesBySentence: number[][]
  wordIndexesByPassage: number[][]
  /** A cache, so that a new stroke does not snap the earlier ones again. */
  wordIndexesByEdit: WeakMap<MaskEdit, number[]>
}

/** Returns the indexes of the words in each range. Both lists are in the order of the text. */
export function groupWordIndexes(
  words: readonly TextRange[],
  ranges: readonly TextRange[]
): number[][] {
  let wordIndex = 0
  return ranges.map(({ end }) => {
    const wordIndexes: number[] = []
    while (wordIndex < words.length && words[wordIndex].start < end) wordIndexes.push(wordIndex++)
    return wordIndexes
  })
}

/** Returns null for a page without words. */
export function indexPageText(
  page: PageResponse,
  boxes: DetectedBox[],
  imageSize: Size,
  hasIncompletePassage = false
): KnownText | null {
  if (page.words.length === 0) return null
  const layout = createWordLayout(page.words, imageSize)
  return {
    ...page,
    isWholePage: true,
    hasIncompletePassage,
    layout,
    reach: REACH.wholePage * layout.lineHeight,
    wordIndexesBySentence: groupWordIndexes(page.words, page.sentences),
    wordIndexesByPassage: groupPassages(boxes).map(passage =>
      passage.boxes.flatMap(box => findWordsInBox(layout, box))
    ),
    wordIndexesByEdit: new WeakMap(),
  }
}

/** Returns null for a page without marks, and for a server that sends no words. */
export function indexDetectedText(
  { text, words, passages, hasUnreadableText = false }: DetectResponse,
  imageSize: Size
): KnownText | null {
  if (!text || !passages?.length || !words?.length) return null
  const layout = createWordLayout(words, imageSize)
  const sentences = findSentences(text)
  return {
    text,
    words,
    sentences,
    hasUnreadableText,
    isWholePage: false,
    hasIncompletePassage: hasUnreadableText,
    layout,
    reach: REACH.markedLines * layout.lineHeight,
    wordIndexesBySentence: groupWordIndexes(words, sentences),
    wordIndexesByPassage: groupWordIndexes(words, passages),
    wordIndexesByEdit: new WeakMap(),
  }
}

// Chooses the type size of a passage's image from an estimate of its lines. The card grows with its
// text, so a wrong estimate clips nothing. All lengths are in card units.
import { findSentences, findWords, hasFullWidth } from "@margent/shared"

import { detectLanguage, type Passage } from "./passage"

export const CARD_WIDTH = 360
export const CARD_PADDING = 28
export const IMAGE_WIDTH_PX = 1080

const TEXT_WIDTH = CARD_WIDTH - 2 * CARD_PADDING
/** Leaves room for the citation on a square card. */
const SQUARE_TEXT_HEIGHT = 216
/** Keeps the image near 4,000 px. iOS captures a much larger view as blank, without an error. */
const MAX_TEXT_HEIGHT = 1100
const MAX_THOUGHT_HEIGHT = 330

/** Each size is used for text up to its height. */
const TYPE_STEPS = [
  { fontSize: 36, maxHeight: SQUARE_TEXT_HEIGHT * 0.5 },
  { fontSize: 30, maxHeight: SQUARE_TEXT_HEIGHT * 0.65 },
  { fontSize: 26, maxHeight: SQUARE_TEXT_HEIGHT * 0.88 },
  { fontSize: 22, maxHeight: SQUARE_TEXT_HEIGHT },
  { fontSize: 19, maxHeight: SQUARE_TEXT_HEIGHT * 1.4 },
  { fontSize: 17, maxHeight: SQUARE_TEXT_HEIGHT * 2.2 },
]
const MIN_FONT_SIZE = 15
const THOUGHT_FONT_SIZE = 14
const LINE_HEIGHT_EM = { en: 1.5, zh: 1.75 }
/** The average in Literata, with room for a ragged right edge. */
const LATIN_CHARACTER_WIDTH_EM = 0.54

const MAX_CLAUSE_COUNT = 4
const MIN_CLAUSE_FONT_SIZE = 19
const CLAUSE_PATTERN = /[^，；。！？]+[，；。！？]*[”’」』）]*/g
const OMISSION_MARKS = { en: " […]", zh: "［……］" }

export interface CardText {
  paragraphs: string[]
  fontSize: number
  lineHeight: number
}

export interface CardLayout {
  excerpt: CardText
  thought: CardText | null
  /** The end of a text is replaced by an omission mark. */
  isShortened: boolean
}

function estimateWidth(line: string, fontSize: number): number {
  const characters = [...line]
  const fullWidthCount = characters.filter(hasFullWidth).length
  const latinCount = characters.length - fullWidthCount
  return (fullWidthCount + latinCount * LATIN_CHARACTER_WIDTH_EM) * fontSize
}

function getLineHeight(text: string, fontSize: number): number {
  return Math.round(fontSize * LINE_HEIGHT_EM[detectLanguage(text)])
}

function countLines(text: string, fontSize: number): number {
  return text
    .split("\n")
    .map(line => Math.max(1, Math.ceil(estimateWidth(line, fontSize) / TEXT_WIDTH)))
    .reduce((sum, lineCount) => sum + lineCount, 0)
}

function estimateHeight(text: string, fontSize: number): number {
  return countLines(text, fontSize) * getLineHeight(text, fontSize)
}

function hasWrappedLine(text: string, fontSize: number): boolean {
  return text.split("\n").some(line => estimateWidth(line, fontSize) > TEXT_WIDTH)
}

/** Gives each clause of a short Chinese passage its own line, so that no word is split. */
function breakClauses(text: string): string {
  if (detectLanguage(text) !== "zh" || text.includes("\n")) return text
  const clauses = text.match(CLAUSE_PATTERN) ?? []
  const lines = clauses.join("\n")
  const isSuitable =
    clauses.join("") === text &&
    clauses.length <= MAX_CLAUSE_COUNT &&
    !hasWrappedLine(lines, MIN_CLAUSE_FONT_SIZE)
  return isSuitable ? lines : text
}

/** Verse keeps its lines whole if any size allows that. */
function chooseFontSize(text: string): number {
  const isVerse = /.\n./.test(text) && !hasWrappedLine(text, MIN_FONT_SIZE)
  const step = TYPE_STEPS.find(
    ({ fontSize, maxHeight }) =>
      estimateHeight(text, fontSize) <= maxHeight && !(isVerse && hasWrappedLine(text, fontSize))
  )
  return step?.fontSize ?? MIN_FONT_SIZE
}

/** Returns the last of the ascending `offsets` that satisfies `canEndAt`, by binary search. */
function findLastOffset(offsets: number[], canEndAt: (offset: number) => boolean): number {
  let [low, high] = [0, offsets.length]
  while (low < high) {
    const middle = Math.floor((low + high) / 2)
    if (canEndAt(offsets[middle])) low = middle + 1
    else high = middle
  }
  return offsets[low - 1] ?? 0
}

/** Ends `text` after a sentence, or else a word or a character, and marks the omission. */
function shortenText(text: string, fontSize: number, maxHeight: number): string {
  const maxLineCount = maxHeight / getLineHeight(text, fontSize)
  const canEndAt = (offset: number): boolean =>
    countLines(text.slice(0, offset), fontSize) <= maxLineCount
  if (canEndAt(text.length)) return text

  const [characterEnd, wordEnd, sentenceEnd] = [
    Array.from(text.matchAll(/\S/gu), match => match.index + match[0].length),
    findWords(text).map(word => word.end),
    findSentences(text).map(sentence => sentence.end),
  ].map(offsets => findLastOffset(offsets, canEndAt))
  const end = [sentenceEnd, wordEnd].find(offset => offset > characterEnd / 2) ?? characterEnd
  return text.slice(0, end) + OMISSION_MARKS[detectLanguage(text)]
}

function createCardText(text: string, fontSize: number): CardText {
  return { paragraphs: text.split("\n\n"), fontSize, lineHeight: getLineHeight(text, fontSize) }
}

export function getCardLayout(passage: Pick<Passage, "text" | "thought">): CardLayout {
  const thought = shortenText(passage.thought, THOUGHT_FONT_SIZE, MAX_THOUGHT_HEIGHT)
  const thoughtHeight = thought === "" ? 0 : estimateHeight(thought, THOUGHT_FONT_SIZE)
  const fullText = breakClauses(passage.text)
  const fontSize = chooseFontSize(fullText)
  const text = shortenText(fullText, fontSize, MAX_TEXT_HEIGHT - thoughtHeight)
  return {
    excerpt: createCardText(text, fontSize),
    thought: thought === "" ? null : createCardText(thought, THOUGHT_FONT_SIZE),
    isShortened: text !== fullText || thought !== passage.thought,
  }
}

import type { LineSpan } from "../../../geometry/coordinates"
import { sliceLine } from "../../../geometry/textLine"
import { joinCharacters } from "../../../language/characterClasses"
import type { RecognizedCharacter } from "../../../language/ctc"
import { listLetterInsertions } from "../../../language/droppedLetters"
import { getWordProbabilities } from "../../../language/lexicon"
import { getSpanWithSpaces, splitWords } from "../../../language/splitWords"
import type { Models } from "../../../runtime/models"
import { type LineReading, runRecognizer } from "../runRecognizer"
import { READING_THRESHOLDS } from "../thresholds"
import { shiftSpan, type SpanInput } from "./readSpan"

const thresholds = READING_THRESHOLDS.readDraft

/** The draft recognizer's class for all that is not English print, such as é, 字 or handwriting. */
const UNKNOWN_GLYPH = "\ufffd"
/** A digit, a capital inside a word, or a quotation mark, whose form the fast recognizer tells. */
const UNCONFIRMED_PATTERN = /\d|\p{Ll}\p{Lu}|['"‘’“”]/u

/** Reads `span` of `line` with the draft recognizer. The offsets refer to the whole line. */
export async function readDraft(
  { image, line, span }: SpanInput,
  models: Models
): Promise<RecognizedCharacter[]> {
  const { candidateCount } = READING_THRESHOLDS.readPrint
  const reading = await runRecognizer(
    { image, line: sliceLine(line, span), recognizerName: "draft", candidateCount },
    models
  )
  return reading.characters.map(({ peakOffset, ...character }, index) => ({
    ...shiftSpan(character, span.start),
    confidence: Math.min(character.confidence, 1 - getOmissionProbability(reading, index)),
    // A blank at the peak mostly means that the character's probability spreads over two steps.
    candidates: reading.steps[Math.floor(peakOffset / reading.stepSize)]
      .slice(1)
      .filter(({ text }) => text !== ""),
  }))
}

/** Returns the probability of a character that was not emitted, in the cell of the one at `index`. */
function getOmissionProbability(
  { characters, steps, stepSize }: LineReading,
  index: number
): number {
  const { start, end } = characters[index]
  const emittedTexts = characters.slice(Math.max(0, index - 1), index + 2).map(({ text }) => text)
  const omissions = steps
    .slice(Math.max(0, Math.floor(start / stepSize)), Math.ceil(end / stepSize))
    .flat()
    .filter(({ text }) => text !== "" && !emittedTexts.includes(text))
  return Math.max(0, ...omissions.map(({ probability }) => probability))
}

/** Returns a span for each word of `draft` that another recognizer must read. */
export function findUnconfirmedWords(draft: readonly RecognizedCharacter[]): LineSpan[] {
  return splitWords(draft)
    .filter(({ startIndex, endIndex }) => {
      const wordWithSpaces = draft.slice(Math.max(0, startIndex - 1), endIndex + 1)
      const text = joinCharacters(draft.slice(startIndex, endIndex))
      return !wordWithSpaces.every(isConfident) || !isPlainEnglish(text)
    })
    .map(word => getSpanWithSpaces(draft, word))
}

/**
 * The draft confidently drops a line's last mark, and letters that curve into the spine. Returns
 * the last word, and the first one if the start of `span` has no reading.
 */
export function findUnconfirmedEnds(
  draft: readonly RecognizedCharacter[],
  span: LineSpan,
  lineHeight: number
): LineSpan[] {
  const words = splitWords(draft).map(word => getSpanWithSpaces(draft, word))
  if (words.length === 0) return [span]
  const isStartUnread = draft[0].start - span.start > thresholds.maxUnreadStartLength * lineHeight
  return [...(isStartUnread ? words.slice(0, 1) : []), ...words.slice(-1)]
}

export function isConfident({ text, confidence }: RecognizedCharacter): boolean {
  const { minConfidence, minPunctuationConfidence } = thresholds
  return confidence >= (/[.,;:]/.test(text) ? minPunctuationConfidence : minConfidence)
}

/** Whether the lexicon confirms `text`. It lists all single letters, which are mostly remnants. */
function isPlainEnglish(text: string): boolean {
  if (text.includes(UNKNOWN_GLYPH) || UNCONFIRMED_PATTERN.test(text)) return false
  const parts = text.match(/\p{L}+/gu) ?? []
  return parts.every(part =>
    part.length > 1 ? isCompleteWord(part.toLowerCase()) : /[aAI]/.test(part)
  )
}

/** False also for a rare word that is a much more frequent one without a letter, as "sen" is. */
function isCompleteWord(word: string): boolean {
  const getProbability = (text: string): number => getWordProbabilities().get(text) ?? 0
  const probability = getProbability(word)
  if (probability === 0) return false
  return (
    probability >= thresholds.minCommonWordProbability ||
    listLetterInsertions([...word]).every(
      spelling => getProbability(spelling) < thresholds.maxFrequencyRatio * probability
    )
  )
}

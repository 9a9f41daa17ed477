import { getSpanCenter, type LineSpan } from "../../../geometry/coordinates"
import type { RecognizedCharacter } from "../../../language/ctc"
import { READING_THRESHOLDS } from "../thresholds"

/**
 * Returns `characters` with those in `span` replaced by those of `rereading`, which also covers
 * some text on both sides. Two readings place a glyph slightly differently, so the cuts are made
 * at the neighbors of the span, where both readings have them at nearly the same offset.
 */
export function replaceSpan(
  characters: readonly RecognizedCharacter[],
  span: LineSpan,
  rereading: readonly RecognizedCharacter[],
  lineHeight: number
): RecognizedCharacter[] {
  const tolerance = READING_THRESHOLDS.replaceSpan.positionTolerance * lineHeight
  const head = characters.filter(character => getSpanCenter(character) < span.start)
  const tail = characters.filter(character => getSpanCenter(character) > span.end)

  function findCenterInRereading(neighbor: RecognizedCharacter | undefined): number | undefined {
    if (!neighbor) return undefined
    const getShift = (center: number): number => Math.abs(center - getSpanCenter(neighbor))
    return rereading
      .filter(({ text }) => text === neighbor.text)
      .map(getSpanCenter)
      .sort((first, second) => getShift(first) - getShift(second))
      .find(center => getShift(center) <= tolerance)
  }

  const start = findCenterInRereading(head.at(-1)) ?? span.start
  const end = findCenterInRereading(tail.at(0)) ?? span.end
  // The accurate recognizer tends to skip the small punctuation of vertical columns, and without
  // much context it reads centered punctuation as a dot.
  const marks = characters
    .slice(head.length, characters.length - tail.length)
    .filter(({ text }) => /[，。、「」]/.test(text))
  const isNear = (first: LineSpan, second: LineSpan): boolean =>
    getCenterDistance(first, second) <= 2 * tolerance
  const middle = rereading
    .filter(character => getSpanCenter(character) > start && getSpanCenter(character) < end)
    .filter(character => character.text !== "·" || !marks.some(mark => isNear(character, mark)))
  const skippedMarks = marks.filter(mark =>
    middle.every(other => other.text === " " || !isNear(other, mark))
  )
  const replacement = [...middle, ...skippedMarks].sort(
    (first, second) => getSpanCenter(first) - getSpanCenter(second)
  )
  return [...head, ...replacement, ...tail]
}

function getCenterDistance(first: LineSpan, second: LineSpan): number {
  return Math.abs(getSpanCenter(first) - getSpanCenter(second))
}

import { isCenteredIn } from "../../../geometry/coordinates"
import { joinCharacters } from "../../../language/characterClasses"
import type { RecognizedCharacter } from "../../../language/ctc"
import type { LineInk, PrintedLine } from "../../page"
import { isRaised } from "./inkPunctuation"
import { PRINT_THRESHOLDS } from "./thresholds"

const thresholds = PRINT_THRESHOLDS.findQuoteStyle

/**
 * The recognizers read most curly marks as straight ones. They are certain only of a straight
 * opening mark, so an apostrophe must also have straight ink.
 */
export function findQuoteStyle(
  characters: RecognizedCharacter[],
  ink: LineInk
): PrintedLine["quoteStyle"] {
  if (characters.some(other => getCurlyProbability(other) >= thresholds.minCurlyProbability)) {
    return "curly"
  }
  const apostrophes = characters.filter(({ text }) => text === "'")
  const isStraight =
    /(^| )"\p{L}| '\p{Lu}/u.test(joinCharacters(characters)) ||
    (apostrophes.length > 0 && apostrophes.every(mark => isStraightApostrophe(mark, ink)))
  return isStraight ? "straight" : undefined
}

function getCurlyProbability({ text, confidence, candidates = [] }: RecognizedCharacter): number {
  const readings = [{ text, probability: confidence }, ...candidates]
  return readings.find(reading => /[‘’“”]/.test(reading.text))?.probability ?? 0
}

function isStraightApostrophe(apostrophe: RecognizedCharacter, { shapes }: LineInk): boolean {
  const strokes = shapes.filter(shape => isRaised(shape) && isCenteredIn(shape, apostrophe))
  return (
    getCurlyProbability(apostrophe) < thresholds.maxStraightProbability &&
    strokes.length === 1 &&
    strokes[0].width < thresholds.maxStraightWidth &&
    Math.abs(strokes[0].slant) < thresholds.maxStraightSlant
  )
}

import { getSpanCenter } from "../../geometry/coordinates"
import { hasFullWidth } from "../../language/characterClasses"
import type { RecognizedCharacter } from "../../language/ctc"
import type { PrintedLine } from "../page"
import { SELECTION_THRESHOLDS } from "./thresholds"

const thresholds = SELECTION_THRESHOLDS.drawnBrackets

/** Returns the characters of a line without the brackets that are pen strokes at `strokeOffsets`. */
export function removeDrawnBrackets(
  { line, characters }: PrintedLine,
  strokeOffsets: readonly number[]
): RecognizedCharacter[] {
  const maxDistance = thresholds.maxDistance * line.height
  return characters.flatMap((character, index) => {
    const isDrawn =
      /[\p{Ps}\p{Pe}|/\\]/u.test(character.text) &&
      strokeOffsets.some(offset => Math.abs(offset - getSpanCenter(character)) < maxDistance)
    if (!isDrawn) return character
    const fillsWordSpace = [characters[index - 1], characters[index + 1]].every(
      neighbor => neighbor && neighbor.text !== " " && !hasFullWidth(neighbor.text)
    )
    return fillsWordSpace ? { ...character, text: " " } : []
  })
}

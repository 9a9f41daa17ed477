import { getLineLength, type TextLine } from "../../geometry/textLine"
import { SELECTION_THRESHOLDS } from "./thresholds"

const thresholds = SELECTION_THRESHOLDS.neighboringLines

/**
 * Returns `lineIndexes` with about one full line of text before and after each. That reaches past
 * a page number or a running head in the middle of a sentence.
 */
export function addNeighboringLines(
  lines: readonly TextLine[],
  lineIndexes: readonly number[]
): number[] {
  const lengths = lines.map(getLineLength)
  const minLength = thresholds.minLengthRatio * Math.max(...lengths)
  const indexes = new Set(lineIndexes)
  for (const lineIndex of lineIndexes) {
    for (const step of [-1, 1]) {
      let length = 0
      for (let index = lineIndex + step; index in lines && length < minLength; index += step) {
        indexes.add(index)
        length += lengths[index]
      }
    }
  }
  return [...indexes]
}

import type { CtcCandidate } from "../../../language/ctc"
import { findRuns, getMedian } from "../../../statistics"
import { READING_THRESHOLDS } from "../thresholds"

const thresholds = READING_THRESHOLDS.restorePunctuation

/**
 * The recognizers tend to skip the small punctuation of a vertical column, which has no spaces.
 * Returns `steps` with the most probable mark emitted in each unread cell.
 */
export function restorePunctuation(steps: CtcCandidate[][]): CtcCandidate[][] {
  const peaks = findRuns(steps.map(([best]) => best.text.trim() !== ""))
  const distances = peaks.slice(1).map((peak, index) => peak.start - peaks[index].start)
  const minDistance = thresholds.minHoleDistance * getMedian(distances)
  const restoredSteps = [...steps]
  distances.forEach((distance, index) => {
    const start = peaks[index].end
    const end = peaks[index + 1].start
    const isBesideMark = [start - 1, end].some(stepIndex => isMark(steps[stepIndex][0]))
    if (distance < minDistance || isBesideMark) return
    const [mark] = steps
      .slice(start, end)
      .flat()
      .filter(
        candidate =>
          isMark(candidate) && candidate.probability >= thresholds.minPunctuationProbability
      )
      .sort((first, second) => second.probability - first.probability)
    if (mark) restoredSteps[Math.floor((start + end) / 2)] = [mark]
  })
  return restoredSteps
}

function isMark({ text }: CtcCandidate): boolean {
  return /[，。、；：！？,;:!?·]/.test(text)
}

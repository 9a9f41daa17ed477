import type { LineSpan } from "../geometry/coordinates"

export interface CtcCandidate {
  /** One character, or empty for the blank. */
  text: string
  probability: number
}

/** A character with the part of its line that it covers. Spaces are characters too. */
export interface RecognizedCharacter extends LineSpan {
  text: string
  confidence: number
  /** Other readings, the most probable first. */
  candidates?: CtcCandidate[]
  /** Set on a quotation mark that the ink shows but no recognizer read. */
  isInkOnly?: boolean
}

export interface DecodedCharacter extends RecognizedCharacter {
  /** The offset along the line at which the recognizer emitted the character. */
  peakOffset: number
}

/** No glyph is wider than its line is high, so it ends within half of that from its center. */
const MAX_HALF_WIDTH_IN_LINE_HEIGHTS = 0.45

/** Decodes the best path. `stepSize` and `lineHeight` are in image pixels. */
export function decodeBestPath(
  steps: CtcCandidate[][],
  stepSize: number,
  lineHeight: number
): DecodedCharacter[] {
  const peaks: RecognizedCharacter[] = []
  steps.forEach(([{ text, probability }], stepIndex) => {
    if (text === "") return
    const end = (stepIndex + 1) * stepSize
    if (stepIndex > 0 && steps[stepIndex - 1][0].text === text) {
      const peak = peaks[peaks.length - 1]
      peak.end = end
      peak.confidence = Math.max(peak.confidence, probability)
    } else {
      peaks.push({ text, confidence: probability, start: stepIndex * stepSize, end })
    }
  })
  return widenPeaks(peaks, lineHeight)
}

/** CTC marks a character in one or two steps. Its glyph reaches halfway to each neighbor. */
export function widenPeaks<Peak extends LineSpan>(
  peaks: Peak[],
  lineHeight: number
): (Peak & { peakOffset: number })[] {
  const maxHalfWidth = MAX_HALF_WIDTH_IN_LINE_HEIGHTS * lineHeight
  const centers = peaks.map(({ start, end }) => (start + end) / 2)
  return peaks.map((peak, index) => {
    const center = centers[index]
    const previousGap = index > 0 ? center - centers[index - 1] : undefined
    const nextGap = index + 1 < peaks.length ? centers[index + 1] - center : undefined
    return {
      ...peak,
      peakOffset: center,
      start: center - Math.min((previousGap ?? nextGap ?? Infinity) / 2, maxHalfWidth),
      end: center + Math.min((nextGap ?? previousGap ?? Infinity) / 2, maxHalfWidth),
    }
  })
}

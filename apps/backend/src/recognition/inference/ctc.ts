import type { LineSpan } from "../coordinates"

/** A recognizer's output: row-major [stepCount x classTexts.length] probabilities. */
export interface CtcOutput {
  probabilities: Float32Array
  stepCount: number
  /** The text of each class. Class 0 is the blank, whose text is empty. */
  classTexts: string[]
}

export interface CtcCandidate {
  /** One character, or empty for the blank. */
  text: string
  probability: number
}

/** A character with the part of its line that it covers. Spaces are characters too. */
export interface RecognizedCharacter extends LineSpan {
  text: string
  confidence: number
}

export interface DecodedCharacter extends RecognizedCharacter {
  /** The offset along the line at which the recognizer emitted the character. */
  peakOffset: number
}

/** Less probable classes cannot change a decoding. */
const MIN_CANDIDATE_PROBABILITY = 1e-5
/** No glyph is wider than its line is high, so it ends within half of that from its center. */
const MAX_HALF_WIDTH_IN_LINE_HEIGHTS = 0.45

/** Returns up to `candidateCount` classes for each time step, the most probable first. */
export function getTopCandidates(
  { probabilities, stepCount, classTexts }: CtcOutput,
  candidateCount: number
): CtcCandidate[][] {
  const classCount = classTexts.length
  return Array.from({ length: stepCount }, (_, stepIndex) => {
    const candidates: CtcCandidate[] = []
    let threshold = MIN_CANDIDATE_PROBABILITY
    for (let classIndex = 0; classIndex < classCount; classIndex++) {
      const probability = probabilities[stepIndex * classCount + classIndex]
      if (probability <= threshold) continue
      const rank = candidates.findLastIndex(other => other.probability >= probability) + 1
      candidates.splice(rank, 0, { text: classTexts[classIndex], probability })
      if (candidates.length > candidateCount) candidates.pop()
      if (candidates.length === candidateCount)
        threshold = candidates[candidateCount - 1].probability
    }
    return candidates
  })
}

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
  return widenPeaks(peaks, MAX_HALF_WIDTH_IN_LINE_HEIGHTS * lineHeight)
}

/** CTC marks a character in one or two steps. Its glyph reaches halfway to each neighbor. */
function widenPeaks(peaks: RecognizedCharacter[], maxHalfWidth: number): DecodedCharacter[] {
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

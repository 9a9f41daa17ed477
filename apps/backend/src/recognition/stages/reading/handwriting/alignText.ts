import type { CtcCandidate } from "../../../language/ctc"
import { getSum } from "../../../statistics"

/** The probability assumed for a class that is not among a step's candidates. */
const MISSING_CLASS_PROBABILITY = 1e-5

/** Returns the probability of a lower-case character, or of the blank, at each step. */
export type Emissions = (character: string) => number[]

export interface Alignment {
  /** The log of the total probability of all alignments. */
  logLikelihood: number
  /** The steps of each character in a probable alignment. `end` is excluded. */
  stepRanges: { start: number; end: number }[]
}

export function createEmissions(steps: CtcCandidate[][]): Emissions {
  const missingRow = steps.map(() => MISSING_CLASS_PROBABILITY)
  const rows: Record<string, number[]> = {}
  steps.forEach((candidates, stepIndex) => {
    for (const { text, probability } of candidates) {
      const row = (rows[text.toLowerCase()] ??= [...missingRow])
      row[stepIndex] = probability
    }
  })
  return character => rows[character] ?? missingRow
}

/** Aligns `text`, in any letter case, with the CTC forward algorithm. */
export function alignText(emissions: Emissions, text: string): Alignment {
  // A blank state precedes and follows each character.
  const states = ["", ...[...text.toLowerCase()].flatMap(character => [character, ""])]
  const rows = states.map(emissions)
  const firstSources = states.map((state, index) =>
    Math.max(0, state === states[index - 2] ? index - 1 : index - 2)
  )
  const stepCount = rows[0].length
  // Each step's weights are divided by the total of the step before, which prevents underflow.
  const weights: number[][] = [states.map((_, index) => (index === 0 ? 1 : 0))]
  let logScale = 0
  for (let step = 0; step < stepCount; step++) {
    const total = getSum(weights[step])
    logScale += Math.log(total)
    weights[step + 1] = rows.map((row, index) => {
      let sum = 0
      for (let source = firstSources[index]; source <= index; source++) sum += weights[step][source]
      return (sum / total) * row[step]
    })
  }

  const stepRanges = [...text].map(() => ({ start: 0, end: 0 }))
  let [firstIndex, stateIndex] = [Math.max(0, states.length - 2), states.length - 1]
  for (let end = stepCount; end > 0; end--) {
    const sources = weights[end].slice(firstIndex, stateIndex + 1)
    stateIndex = firstIndex + sources.indexOf(Math.max(...sources))
    firstIndex = firstSources[stateIndex]
    if (states[stateIndex] === "") continue
    const range = stepRanges[(stateIndex - 1) / 2]
    range.start = end - 1
    range.end ||= end
  }
  return { logLikelihood: logScale + Math.log(getSum(weights[stepCount].slice(-2))), stepRanges }
}

import type { CtcCandidate } from "../../../language/ctc"
import { getSum } from "../../../statistics"

/** The probability assumed for a class that is not among a step's candidates. */
const MISSING_CLASS_PROBABILITY = 1e-5

/** Returns the probability of a lower-case character, or of the blank, at each step. */
export type Emissions = (character: string) => Float64Array

/** The states of an alignment are the characters of its text, with a blank before and after each. */
interface Lattice {
  states: string[]
  /** The first state from which each state can be reached. */
  firstSources: number[]
  /** For each step count from 0 on, the relative weight of ending in each state. */
  weights: Float64Array
  logLikelihood: number
}

export function createEmissions(steps: CtcCandidate[][]): Emissions {
  const missingRow = new Float64Array(steps.length).fill(MISSING_CLASS_PROBABILITY)
  const rows = new Map<string, Float64Array>()
  steps.forEach((candidates, stepIndex) => {
    for (const { text, probability } of candidates) {
      const row = rows.get(text.toLowerCase()) ?? missingRow.slice()
      row[stepIndex] = probability
      rows.set(text.toLowerCase(), row)
    }
  })
  return character => rows.get(character) ?? missingRow
}

/** Returns the log of the total probability of all alignments of `text`, in any letter case. */
export function getLogLikelihood(emissions: Emissions, text: string): number {
  return computeLattice(emissions, text).logLikelihood
}

/** Returns the steps of each character of `text` in a probable alignment. `end` is excluded. */
export function alignText(emissions: Emissions, text: string): { start: number; end: number }[] {
  const { states, firstSources, weights } = computeLattice(emissions, text)
  const stepRanges = [...text].map(() => ({ start: 0, end: 0 }))
  let [firstIndex, stateIndex] = [Math.max(0, states.length - 2), states.length - 1]
  for (let end = emissions("").length; end > 0; end--) {
    const sources = weights.subarray(end * states.length).subarray(firstIndex, stateIndex + 1)
    stateIndex = firstIndex + sources.indexOf(Math.max(...sources))
    firstIndex = firstSources[stateIndex]
    if (states[stateIndex] === "") continue
    const range = stepRanges[(stateIndex - 1) / 2]
    range.start = end - 1
    range.end ||= end
  }
  return stepRanges
}

/** The CTC forward algorithm. */
function computeLattice(emissions: Emissions, text: string): Lattice {
  const states = [""]
  for (const character of text.toLowerCase()) states.push(character, "")
  const rows = states.map(emissions)
  const firstSources = states.map((state, index) =>
    Math.max(0, index > 1 && state === states[index - 2] ? index - 1 : index - 2)
  )
  const stepCount = rows[0].length
  const weights = new Float64Array((stepCount + 1) * states.length)
  weights[0] = 1
  // Each step's weights are divided by the total of the step before, which prevents underflow.
  let total = 1
  let logScale = 0
  for (let step = 0; step < stepCount; step++) {
    const start = step * states.length
    const scale = 1 / total
    logScale += Math.log(total)
    total = 0
    for (let index = 0; index < states.length; index++) {
      let sum = 0
      for (let source = firstSources[index]; source <= index; source++)
        sum += weights[start + source]
      const weight = sum * scale * rows[index][step]
      weights[start + states.length + index] = weight
      total += weight
    }
  }
  const finalWeights = weights.subarray(-Math.min(2, states.length))
  return { states, firstSources, weights, logLikelihood: logScale + Math.log(getSum(finalWeights)) }
}

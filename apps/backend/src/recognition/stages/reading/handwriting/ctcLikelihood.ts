import type { CtcCandidate } from "../../../language/ctc"
import { getSum } from "../../../statistics"

/** The probability assumed for a class that is not among a step's candidates. */
export const MISSING_CLASS_PROBABILITY = 1e-5

export interface CtcForwardPass {
  /** The class of each state. A blank state precedes and follows each label. */
  stateClasses: number[]
  /** For each step, the distribution over the states, given the steps up to that one. */
  stateProbabilities: Float64Array[]
  logLikelihood: number
}

/** Returns the log probability of `text`, ignoring letter case. */
export function getCtcLogLikelihood(steps: CtcCandidate[][], text: string): number {
  const characters = [...text.toLowerCase()]
  const classTexts = ["", ...new Set(characters)]
  const emissions = steps.map(candidates => getClassProbabilities(candidates, classTexts))
  const labels = characters.map(character => classTexts.indexOf(character))
  return runCtcForward(emissions, labels).logLikelihood
}

/** Returns the probability that `candidates` give to each of the lower-case `classTexts`. */
export function getClassProbabilities(
  candidates: CtcCandidate[],
  classTexts: readonly string[]
): number[] {
  const probabilities = classTexts.map(() => MISSING_CLASS_PROBABILITY)
  for (const { text, probability } of candidates) {
    const classIndex = classTexts.indexOf(text.toLowerCase())
    if (classIndex >= 0) probabilities[classIndex] = probability
  }
  return probabilities
}

/** The CTC forward algorithm. `emissions` holds each step's class probabilities, the blank first. */
export function runCtcForward(emissions: number[][], labels: number[]): CtcForwardPass {
  const stateClasses = [0, ...labels.flatMap(label => [label, 0])]
  const stateProbabilities: Float64Array[] = []
  let previous = new Float64Array(stateClasses.length).fill(1, 0, 1)
  let logScale = 0
  for (const classProbabilities of emissions) {
    const current = new Float64Array(stateClasses.length)
    stateClasses.forEach((classIndex, index) => {
      let incoming = previous[index]
      if (index >= 1) incoming += previous[index - 1]
      if (index >= 2 && classIndex !== stateClasses[index - 2]) incoming += previous[index - 2]
      current[index] = incoming * classProbabilities[classIndex]
    })
    const sum = getSum(current)
    for (let index = 0; index < current.length; index++) current[index] /= sum
    logScale += Math.log(sum)
    stateProbabilities.push(current)
    previous = current
  }
  const logLikelihood = logScale + Math.log(getSum(previous.slice(-2)))
  return { stateClasses, stateProbabilities, logLikelihood }
}

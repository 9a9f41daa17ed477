import type { CtcCandidate } from "../../inference/ctc"
import { getSum } from "../../statistics"

/** Stands in for the probability of a class that is not among a step's candidates. */
const MISSING_CLASS_PROBABILITY = 1e-5

/** The CTC forward algorithm: returns the log probability of `text`, ignoring letter case. */
export function getCtcLogLikelihood(steps: CtcCandidate[][], text: string): number {
  // A blank state precedes and follows each character.
  const states = ["", ...[...text.toLowerCase()].flatMap(character => [character, ""])]
  let probabilities = states.map((_, index): number => (index === 0 ? 1 : 0))
  const classTexts = [...new Set(states)]
  const classIndexes = states.map(state => classTexts.indexOf(state))
  let logScale = 0
  for (const candidates of steps) {
    const emissions = classTexts.map(() => MISSING_CLASS_PROBABILITY)
    for (const candidate of candidates) {
      const classIndex = classTexts.indexOf(candidate.text.toLowerCase())
      if (classIndex >= 0) emissions[classIndex] = candidate.probability
    }
    const nextProbabilities = classIndexes.map((classIndex, index) => {
      let incoming = probabilities[index]
      if (index >= 1) incoming += probabilities[index - 1]
      if (index >= 2 && classIndex !== classIndexes[index - 2]) incoming += probabilities[index - 2]
      return incoming * emissions[classIndex]
    })
    const sum = getSum(nextProbabilities)
    logScale += Math.log(sum)
    probabilities = nextProbabilities.map(probability => probability / sum)
  }
  return logScale + Math.log(getSum(probabilities.slice(-2)))
}

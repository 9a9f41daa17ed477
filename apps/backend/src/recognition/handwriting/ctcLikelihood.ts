import type { CtcCandidate } from "../inference/ctc"
import { getSum } from "../statistics"

/** Stands in for the probability of a class that is not among a step's candidates. */
const MISSING_CLASS_PROBABILITY = 1e-5

/** The CTC forward algorithm: returns the log probability of `text`, ignoring letter case. */
export function getCtcLogLikelihood(steps: CtcCandidate[][], text: string): number {
  // A blank state precedes and follows each character.
  const states = ["", ...[...text.toLowerCase()].flatMap(character => [character, ""])]
  let probabilities = states.map((_, index): number => (index === 0 ? 1 : 0))
  let logScale = 0
  for (const candidates of steps) {
    const emissions = new Map(candidates.map(item => [item.text.toLowerCase(), item.probability]))
    const nextProbabilities = states.map((state, index) => {
      let incoming = probabilities[index]
      if (index >= 1) incoming += probabilities[index - 1]
      if (index >= 2 && state !== states[index - 2]) incoming += probabilities[index - 2]
      return incoming * (emissions.get(state) ?? MISSING_CLASS_PROBABILITY)
    })
    const sum = getSum(nextProbabilities)
    logScale += Math.log(sum)
    probabilities = nextProbabilities.map(probability => probability / sum)
  }
  return logScale + Math.log(getSum(probabilities.slice(-2)))
}

import { runCtcForward } from "@margent/backend/recognition/stages/reading/handwriting/ctcLikelihood"
import { getSum } from "@margent/backend/recognition/statistics"

/**
 * Returns each step's class probabilities given that the text is `labels`. The cross-entropy with
 * these targets has the gradient of the CTC loss.
 */
export function getCtcTargets(emissions: number[][], labels: number[]): number[][] {
  const { stateClasses, stateProbabilities: forward } = runCtcForward(emissions, labels)
  const backward = runCtcForward(emissions.toReversed(), labels.toReversed())
    .stateProbabilities.reverse()
    .map(probabilities => probabilities.reverse())
  return emissions.map((classProbabilities, stepIndex) => {
    const weights = classProbabilities.map(() => 0)
    stateClasses.forEach((classIndex, stateIndex) => {
      // Both directions include this step's emission.
      const product = forward[stepIndex][stateIndex] * backward[stepIndex][stateIndex]
      if (product > 0) weights[classIndex] += product / classProbabilities[classIndex]
    })
    const sum = getSum(weights)
    return sum > 0 ? weights.map(weight => weight / sum) : weights
  })
}

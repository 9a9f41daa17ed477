import { expect, it } from "vitest"

import { getSum } from "../../../statistics"
import { correctCandidates, LATIN_CLASS_TEXTS } from "./latinHead"
import { createSteps } from "./test/ctcSteps"

function correctStep(probabilities, favoredText) {
  const [candidates] = createSteps(probabilities)
  const headLogits = LATIN_CLASS_TEXTS.map(text => (text === favoredText ? 4 : 0))
  return correctCandidates(candidates, headLogits)
}

it("ranks the letter that the head favors above a low-confidence one", () => {
  expect(correctStep({ u: 0.7, n: 0.3 }, "n")[0].text).toBe("n")
})

it("keeps a letter that the recognizer is certain of", () => {
  expect(correctStep({ u: 0.999, n: 0.001 }, "n")[0].text).toBe("u")
})

it("keeps the recognizer's letter case", () => {
  expect(correctStep({ u: 0.7, N: 0.3 }, "n")[0].text).toBe("N")
})

it("keeps a Han character", () => {
  expect(correctStep({ 十: 0.7, t: 0.3 }, "t")[0].text).toBe("十")
})

it("keeps the total probability of a step", () => {
  const candidates = correctStep({ u: 0.2, n: 0.1 }, "n")

  expect(getSum(candidates.map(({ probability }) => probability))).toBeCloseTo(0.3)
})

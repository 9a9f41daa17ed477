import fc from "fast-check"
import { expect, it } from "vitest"

import { alignText, createEmissions, getLogLikelihood } from "./alignText"
import { createSteps } from "./test/ctcSteps"

function sumAlignments(steps, text, previousClass = "") {
  if (steps.length === 0) return text === "" ? 1 : 0
  let sum = 0
  for (const candidate of steps[0]) {
    const emitted = candidate.text === previousClass ? "" : candidate.text
    if (!text.startsWith(emitted)) continue
    const remainder = sumAlignments(steps.slice(1), text.slice(emitted.length), candidate.text)
    sum += candidate.probability * remainder
  }
  return sum
}

it("returns the total probability of all alignments", () => {
  const probability = fc.double({ min: 0.01, max: 1, noNaN: true })
  const step = fc.tuple(
    ...["", "a", "b"].map(text => fc.record({ text: fc.constant(text), probability }))
  )
  fc.assert(
    fc.property(
      fc.array(step, { minLength: 5, maxLength: 6 }),
      fc.stringMatching(/^[ab]{0,3}$/),
      (steps, text) => {
        const logLikelihood = getLogLikelihood(createEmissions(steps), text)

        expect(logLikelihood).toBeCloseTo(Math.log(sumAlignments(steps, text)))
      }
    )
  )
})

it("ignores letter case", () => {
  expect(getLogLikelihood(createEmissions(createSteps("Why")), "wHY")).toBeCloseTo(0)
})

it("returns the steps of each character", () => {
  const steps = ["", "s", "s", "e", "", "e", ""].map(text => [{ text, probability: 1 }])

  expect(alignText(createEmissions(steps), "see")).toEqual([
    { start: 1, end: 3 },
    { start: 3, end: 4 },
    { start: 5, end: 6 },
  ])
})

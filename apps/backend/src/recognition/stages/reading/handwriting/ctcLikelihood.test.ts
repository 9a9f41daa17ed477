import fc from "fast-check"
import { expect, it } from "vitest"

import { getCtcLogLikelihood } from "./ctcLikelihood"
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

it("equals the sum over all alignments", () => {
  const probability = fc.double({ min: 0.01, max: 1, noNaN: true })
  const step = fc.tuple(
    ...["", "a", "b"].map(text => fc.record({ text: fc.constant(text), probability }))
  )
  fc.assert(
    fc.property(
      fc.array(step, { minLength: 5, maxLength: 6 }),
      fc.stringMatching(/^[ab]{0,3}$/),
      (steps, text) => {
        expect(getCtcLogLikelihood(steps, text)).toBeCloseTo(Math.log(sumAlignments(steps, text)))
      }
    )
  )
})

it("ignores letter case", () => {
  expect(getCtcLogLikelihood(createSteps("Why"), "wHY")).toBeCloseTo(0)
})

import { expect, it } from "vitest"

import { getCtcTargets } from "./ctcTargets"

it("weighs each alignment by its probability", () => {
  // The alignments (1, blank), (blank, 1) and (1, 1) have the probabilities 0.1, 0.4 and 0.1.
  const targets = getCtcTargets(
    [
      [0.8, 0.2],
      [0.5, 0.5],
    ],
    [1]
  )

  expect(targets.map(step => step[1])).toEqual([expect.closeTo(2 / 6), expect.closeTo(5 / 6)])
})

it("puts a blank between repeated labels", () => {
  const targets = getCtcTargets(Array(3).fill([0.5, 0.5]), [1, 1])

  expect(targets.map(step => step[0])).toEqual([0, 1, 0])
})

it("returns zeros when there are more labels than steps", () => {
  expect(getCtcTargets([[0.4, 0.3, 0.3]], [1, 2])).toEqual([[0, 0, 0]])
})

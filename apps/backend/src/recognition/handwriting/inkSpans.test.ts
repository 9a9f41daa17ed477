import fc from "fast-check"
import { expect, it } from "vitest"

import { segmentInk } from "./inkSpans"

const STEPS = {
  P: { other: 0, print: 0.99, handwriting: 0.01 },
  H: { other: 0, print: 0.01, handwriting: 0.99 },
  _: { other: 0.98, print: 0.01, handwriting: 0.01 },
}

function segmentPattern(pattern) {
  const steps = [...pattern].map(key => STEPS[key])
  return segmentInk(steps, 10).map(({ inkClass, start, end }) => [inkClass, start, end])
}

it("splits a line where print changes to handwriting", () => {
  expect(segmentPattern("PPPP__HHH_")).toEqual([
    ["print", 0, 40],
    ["handwriting", 60, 90],
  ])
})

it("overrules a single step inside print", () => {
  expect(segmentPattern("PPPHPPP")).toEqual([["print", 0, 70]])
})

it("keeps the words of a remark in one span", () => {
  expect(segmentPattern("HHH___HHH")).toEqual([["handwriting", 0, 90]])
})

it("returns no span for a line without text", () => {
  expect(segmentPattern("____")).toEqual([])
})

it("covers each step that holds text exactly once", () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[PH_]{0,40}$/), pattern => {
      const spans = segmentPattern(pattern)
      for (const { index } of pattern.matchAll(/[PH]/g)) {
        const coveringSpans = spans.filter(
          ([, start, end]) => start <= 10 * index && 10 * index < end
        )
        expect(coveringSpans).toHaveLength(1)
      }
    })
  )
})

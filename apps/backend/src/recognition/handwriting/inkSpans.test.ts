import fc from "fast-check"
import { expect, it } from "vitest"

import { getConservativeEvidence, segmentInk } from "./inkSpans"
import { parseSteps } from "./test/inkSteps"

function segmentPattern(pattern) {
  return segmentInk(parseSteps(pattern), 10).map(({ inkClass, start, end }) => [
    inkClass,
    start,
    end,
  ])
}

it("splits a line where print changes to handwriting", () => {
  expect(segmentPattern("PPPP__HHH_")).toEqual([
    ["print", 0, 40],
    ["handwriting", 60, 90],
  ])
})

it("overrules a gradual change inside print", () => {
  expect(segmentPattern("PPPPphHHhpPPPP")).toEqual([["print", 0, 140]])
})

it("splits a printed list marker from the answer that follows it", () => {
  expect(segmentPattern("PPHHHHHHHHHH")).toEqual([
    ["print", 0, 20],
    ["handwriting", 20, 120],
  ])
})

it("keeps the words of a remark in one span", () => {
  expect(segmentPattern("HHH___HHH")).toEqual([["handwriting", 0, 90]])
})

it("returns no span for a line without text", () => {
  expect(segmentPattern("____")).toEqual([])
})

it("gives a gradually bounded span less conservative evidence than one between gaps", () => {
  const [gradualSpan, separateSpan] = ["PPPphHHHHHHHHHHhpPPP", "PPP_hHHHHHHHHHHh_PPP"].map(
    pattern => segmentInk(parseSteps(pattern), 10)[1]
  )

  expect(getConservativeEvidence(gradualSpan)).toBeLessThan(getConservativeEvidence(separateSpan))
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

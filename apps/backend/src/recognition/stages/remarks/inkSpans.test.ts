import fc from "fast-check"
import { expect, it } from "vitest"

import { isClearHandwriting, segmentInk } from "./inkSpans"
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

it.each([
  ["a short word on its own", "_HHHHH_", true],
  ["a short word inside print", "PPP_HHHHH_PPP", false],
  ["a long word between gaps", "PPP_HHHHHHHHHH_PPP", true],
  ["a long word with gradual boundaries", "PPPphHHHHHHHHHHhpPPP", false],
])("decides whether %s is clear handwriting", (_, pattern, expected) => {
  expect(segmentInk(parseSteps(pattern), 10).some(span => isClearHandwriting(span))).toBe(expected)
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

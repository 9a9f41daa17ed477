import { expect, it } from "vitest"

import { findViolations } from "./limits"

const LIMITS = { f1: { minimum: 0.9 }, cer: { maximum: 0.01 } }

it("accepts scores that equal their limits", () => {
  expect(findViolations({ f1: 0.9, cer: 0.01, meanMs: 300 }, LIMITS)).toEqual([])
})

it("reports a score below its minimum", () => {
  expect(findViolations({ f1: 0.8, cer: 0 }, LIMITS)).toEqual(["f1 is 0.8, expected at least 0.9"])
})

it("reports a score above its maximum", () => {
  expect(findViolations({ f1: 1, cer: 0.5 }, LIMITS)).toEqual(["cer is 0.5, expected at most 0.01"])
})

it("reports a missing score", () => {
  expect(findViolations({ f1: 1 }, LIMITS)).toEqual(["cer is missing from the scores"])
})

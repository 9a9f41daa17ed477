import { describe, expect, it } from "vitest"

import { combineSteps, resolveUncertainLine } from "./classifyInk"
import { parseSteps } from "./test/inkSteps"

const PRINT = { other: 0.01, print: 0.98, handwriting: 0.01 }
const HANDWRITING = { other: 0.01, print: 0.01, handwriting: 0.98 }
const AMBIGUOUS_TEXT = { other: 0, print: 0.5, handwriting: 0.5 }

it("follows the ink head where it contradicts the maps", () => {
  expect(combineSteps({ ...HANDWRITING, page: 1 }, PRINT).print).toBeGreaterThan(0.9)
})

it("follows the maps where the ink head is undecided", () => {
  expect(combineSteps({ ...HANDWRITING, page: 1 }, AMBIGUOUS_TEXT).handwriting).toBeGreaterThan(0.6)
})

it("follows the maps where they rule out handwriting", () => {
  const mapStep = { other: 0, print: 1, handwriting: 0, page: 1 }

  expect(combineSteps(mapStep, HANDWRITING).print).toBe(1)
})

it("sees no text off the page", () => {
  expect(combineSteps({ ...HANDWRITING, page: 0 }, HANDWRITING).other).toBe(1)
})

describe("resolveUncertainLine", () => {
  const UNCERTAIN_STEPS = parseSteps("hhhhhhhh")

  it("raises the odds of handwriting where the maps show no print", () => {
    const [step] = resolveUncertainLine(UNCERTAIN_STEPS, parseSteps("HHH_HHH_"))

    expect(step.handwriting).toBeGreaterThan(0.9)
  })

  it("leaves a line on which the maps also show print", () => {
    expect(resolveUncertainLine(UNCERTAIN_STEPS, parseSteps("HHHHHPPP"))).toEqual(UNCERTAIN_STEPS)
  })

  it("leaves a printed marker before certain handwriting", () => {
    const steps = parseSteps("pHHHHHHHHH")

    expect(resolveUncertainLine(steps, parseSteps("HHHHHHHHHH"))).toEqual(steps)
  })
})

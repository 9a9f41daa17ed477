import { expect, it } from "vitest"

import { combineSteps } from "./classifyInk"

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

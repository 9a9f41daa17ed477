import { expect, it } from "vitest"

import { addStyleEvidence } from "./styleEvidence"

const BLACK = { redness: 0, blueness: 0, darkness: 0 }
const RED = { redness: 0.6, blueness: 0, darkness: 0 }

function createClassifiedLine(handwriting, { color = BLACK, slope = 0 } = {}) {
  const centerline = [0, 100].map(x => ({ x, y: slope * x }))
  const steps = [{ other: 0, print: 1 - handwriting, handwriting }]
  return { line: { centerline, height: 30 }, steps, stepSize: 100, colors: [color] }
}

/** Returns the revised probability of handwriting for an undecided line beside black print. */
function classifyByStyle(style, penStyle) {
  const lines = [
    createClassifiedLine(0),
    createClassifiedLine(0),
    createClassifiedLine(1, penStyle),
  ]
  const [revisedLine] = addStyleEvidence({ lines: [createClassifiedLine(0.5, style), ...lines] })
  return revisedLine.steps[0].handwriting
}

it("counts the color of the page's pen as evidence of handwriting", () => {
  expect(classifyByStyle({ color: RED }, { color: RED })).toBeGreaterThan(0.95)
})

it("counts the color of the page's print as evidence of print", () => {
  expect(classifyByStyle({ color: BLACK }, { color: RED })).toBeLessThan(0.2)
})

it("draws no evidence from a style that pen and print share", () => {
  expect(classifyByStyle({ color: BLACK }, { color: BLACK })).toBeCloseTo(0.5, 1)
})

it("counts a slant against the print as evidence of handwriting", () => {
  expect(classifyByStyle({ slope: 0.3 }, { color: RED })).toBeGreaterThan(0.7)
})

it("does not let a line confirm its own class", () => {
  const lines = [
    createClassifiedLine(0.05, { color: RED }),
    createClassifiedLine(1, { color: RED }),
  ]

  expect(addStyleEvidence({ lines })[0].steps[0].handwriting).toBeGreaterThan(0.8)
})

import { expect, it } from "vitest"

import { addColorEvidence, measureInkColors } from "./inkColor"

const BLACK = { redness: 0, blueness: 0, darkness: 0 }
const RED = { redness: 0.6, blueness: 0, darkness: 0 }

/** Returns the revised probability of handwriting for an undecided step of `color`. */
function classifyByColor({ penColor, color }) {
  const steps = [
    { other: 0, print: 1, handwriting: 0 },
    { other: 0, print: 0, handwriting: 1 },
    { other: 0, print: 0.5, handwriting: 0.5 },
  ]
  const [line] = addColorEvidence([{ steps, colors: [BLACK, penColor, color] }])
  return line.steps[2].handwriting
}

function measureColor(paper, ink) {
  const strip = { data: Uint8Array.of(...paper, ...ink), width: 2, height: 1, channels: 3 }
  return measureInkColors(strip, Float32Array.of(0, 1), 1)[0]
}

it("counts the color of the page's pen as evidence of handwriting", () => {
  expect(classifyByColor({ penColor: RED, color: RED })).toBeGreaterThan(0.9)
})

it("counts the color of the page's print as evidence of print", () => {
  expect(classifyByColor({ penColor: RED, color: BLACK })).toBeLessThan(0.2)
})

it("draws no evidence from color when the pen is black", () => {
  expect(classifyByColor({ penColor: BLACK, color: BLACK })).toBeCloseTo(0.5)
})

it("measures no hue for black ink in warm light", () => {
  const { redness, blueness } = measureColor([240, 200, 160], [60, 50, 40])

  expect(Math.hypot(redness, blueness)).toBeLessThan(0.01)
})

it("measures the hue of blue ink", () => {
  expect(measureColor([240, 240, 240], [40, 50, 150]).blueness).toBeGreaterThan(0.4)
})

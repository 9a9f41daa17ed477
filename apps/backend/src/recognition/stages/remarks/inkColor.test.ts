import { expect, it } from "vitest"

import { createLine } from "../../test/fixtures"
import { measureInkColors } from "./inkColor"

const SIZE = 48

/** Returns the color of the first step of a line with a horizontal stroke through its middle. */
function measureColor({ paper, ink }) {
  const pixels = Array.from({ length: SIZE * SIZE }, (_, index) =>
    Math.abs(index / SIZE - SIZE / 2) < 2 ? ink : paper
  )
  const image = { data: Uint8Array.from(pixels.flat()), width: SIZE, height: SIZE, channels: 3 }
  return measureInkColors(image, createLine({ left: 0, right: SIZE, y: SIZE / 2, height: SIZE }))[0]
}

it("measures no hue for black ink in warm light", () => {
  const { redness, blueness } = measureColor({ paper: [240, 200, 160], ink: [60, 50, 40] })

  expect(Math.hypot(redness, blueness)).toBeLessThan(0.01)
})

it("measures the hue of blue ink", () => {
  expect(measureColor({ paper: [240, 240, 240], ink: [40, 50, 150] }).blueness).toBeGreaterThan(0.4)
})

it("returns null for a step without ink", () => {
  expect(measureColor({ paper: [240, 240, 240], ink: [240, 240, 240] })).toBeNull()
})

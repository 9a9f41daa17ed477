import { expect, it } from "vitest"

import { traceLine } from "./traceLine"

it("follows a curved core within one pixel", () => {
  const getCurveY = x => 100 + (x - 150) ** 2 / 1000
  const xs = Float32Array.from({ length: 300 * 5 }, (_, index) => Math.floor(index / 5))
  const ys = xs.map((x, index) => getCurveY(x) + (index % 5) - 2)

  const { centerline } = traceLine({ xs, ys }, 1, 1.4)

  const errors = centerline.map(({ x, y }) => Math.abs(y - getCurveY(x)))
  expect(Math.max(...errors)).toBeLessThan(1)
})

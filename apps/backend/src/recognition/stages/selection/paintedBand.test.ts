import { expect, it } from "vitest"

import { WHOLE_IMAGE } from "../detection/band"
import { findPaintedBand } from "./paintedBand"

function createMask(isPainted) {
  const [width, height] = [400, 400]
  const data = Uint8Array.from({ length: width * height }, (_, index) =>
    isPainted(index % width, Math.floor(index / width)) ? 255 : 0
  )
  return { data, width, height, channels: 1 }
}

it("spans the full width around a horizontal stroke", () => {
  const band = findPaintedBand(createMask((x, y) => x > 100 && x < 200 && y >= 200 && y <= 208))

  expect(band).toEqual({ x: 0, w: 1, y: expect.closeTo(0.43), h: expect.closeTo(0.16) })
})

it("spans the full height around a vertical stroke", () => {
  const band = findPaintedBand(createMask((x, y) => y > 100 && y < 200 && x >= 200 && x <= 208))

  expect(band).toEqual({ y: 0, h: 1, x: expect.closeTo(0.43), w: expect.closeTo(0.16) })
})

it("returns the whole image for strokes at its top and bottom", () => {
  expect(findPaintedBand(createMask((_, y) => y < 20 || y > 380))).toEqual(WHOLE_IMAGE)
})

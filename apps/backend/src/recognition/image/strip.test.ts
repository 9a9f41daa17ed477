import { expect, it } from "vitest"

import { createLine, createRgbImage } from "../test/fixtures"
import { sampleGreyStrip, sampleStrip } from "./strip"

const SIZE = { width: 8, height: 8 }
const LINE = createLine({ left: 0, right: 8, y: 4, height: 8 })

it("copies a straight line at its own size", () => {
  const image = createRgbImage(SIZE, (x, y) => [x, y, x * y])

  expect(sampleStrip(image, LINE, { height: 8 }).data).toEqual(image.data)
})

it("keeps a stroke that is thinner than a strip row", () => {
  const image = createRgbImage(SIZE, (_, y) => (y === 0 ? [0, 0, 0] : [200, 200, 200]))

  expect([...sampleGreyStrip(image, LINE, { height: 2 }).data]).toEqual([150, 150, 200, 200])
})

import { expect, it } from "vitest"

import { createLine, createRgbImage } from "../../test/fixtures"
import { refineCenterline } from "./refineCenterline"

const LINE = createLine({ left: 0, right: 600, y: 50 })

function createImage(isInk) {
  return createRgbImage({ width: 600, height: 100 }, (x, y) => Array(3).fill(isInk(x, y) ? 0 : 255))
}

function isOnGlyph(x, y, centerY) {
  return x % 10 < 4 && Math.abs(y + 0.5 - centerY) < 10
}

it("raises the part of a centerline whose glyphs rise", () => {
  const image = createImage((x, y) => isOnGlyph(x, y, x < 480 ? 50 : 45))

  const { centerline } = refineCenterline({ image, line: LINE })

  expect([centerline.at(0).y, centerline.at(-1).y]).toEqual([50, 45])
})

it("keeps a centerline that is partly underlined", () => {
  const image = createImage((x, y) => isOnGlyph(x, y, 50) || (x > 300 && y > 62 && y < 66))

  expect(refineCenterline({ image, line: LINE })).toEqual(LINE)
})

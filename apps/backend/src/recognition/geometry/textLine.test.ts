import fc from "fast-check"
import { expect, it } from "vitest"

import { getLineLength, mapImageToLine, mapLineToImage, sliceLine } from "./textLine"

const straightLines = fc.integer({ min: 0, max: 359 }).map(degrees => {
  const angle = (degrees * Math.PI) / 180
  const centerline = [0, 80, 300].map(offset => ({
    x: 500 + offset * Math.cos(angle),
    y: 500 + offset * Math.sin(angle),
  }))
  return { centerline, height: 30 }
})
const offsets = fc.integer({ min: -50, max: 350 })

it("maps a point to the image and back", () => {
  fc.assert(
    fc.property(
      straightLines,
      offsets,
      fc.integer({ min: -40, max: 40 }),
      (line, offset, depth) => {
        expect(mapImageToLine(line, mapLineToImage(line, { offset, depth }))).toEqual({
          offset: expect.closeTo(offset),
          depth: expect.closeTo(depth),
        })
      }
    )
  )
})

it("slices a line to the length of the span, also beyond its ends", () => {
  fc.assert(
    fc.property(straightLines, offsets, fc.integer({ min: 1, max: 400 }), (line, start, length) => {
      expect(getLineLength(sliceLine(line, { start, end: start + length }))).toBeCloseTo(length)
    })
  )
})

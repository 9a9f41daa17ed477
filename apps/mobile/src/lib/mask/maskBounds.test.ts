import fc from "fast-check"
import { describe, expect, it } from "vitest"

import { BRUSH_WIDTHS } from "./brush"
import { getExcerptBounds, getMaskBounds } from "./maskBounds"
import { rotateBox, rotateSelections } from "./rotation"

const IMAGE_SIZE = { width: 1500, height: 2000 }
const BOX = { x: 0.2, y: 0.3, w: 0.4, h: 0.025, text: "Simplify", passageIndex: 0 }
/** A little over one cell of the grid. */
const TOLERANCE = 0.007

const coordinates = fc.nat(10_000).map(value => value / 10_000)
const paintStrokes = fc.record({
  tool: fc.constant("paint"),
  width: fc.constantFrom(...Object.values(BRUSH_WIDTHS)),
  points: fc.array(fc.record({ x: coordinates, y: coordinates }), { minLength: 1, maxLength: 4 }),
})
const strokeLists = fc.array(paintStrokes, { minLength: 1, maxLength: 3 })
const imageEdges = fc.integer({ min: 300, max: 2000 })
const imageSizes = fc.record({ width: imageEdges, height: imageEdges })

function getStrokeBounds(strokes, imageSize = IMAGE_SIZE) {
  return getMaskBounds([], { passageIndexes: [], strokes }, imageSize)
}

function createEraseStroke(startX, endX) {
  const points = [startX, endX].map(x => ({ x, y: BOX.y + BOX.h / 2 }))
  return { tool: "erase", width: BRUSH_WIDTHS.large, points }
}

function expectRectNear(actual, expected) {
  for (const key of ["x", "y", "w", "h"]) {
    expect(Math.abs(actual[key] - expected[key])).toBeLessThan(2 * TOLERANCE)
  }
}

describe("getMaskBounds", () => {
  it("is null when no passage is selected", () => {
    expect(getMaskBounds([BOX], { passageIndexes: [], strokes: [] }, IMAGE_SIZE)).toBeNull()
  })

  it("is null when a selected box is wholly erased", () => {
    const selection = { passageIndexes: [0], strokes: [createEraseStroke(0.2, 0.6)] }
    expect(getMaskBounds([BOX], selection, IMAGE_SIZE)).toBeNull()
  })

  it("shrinks to the part of a box that is not erased", () => {
    const selection = { passageIndexes: [0], strokes: [createEraseStroke(0.445, 0.6)] }
    expectRectNear(getMaskBounds([BOX], selection, IMAGE_SIZE), { ...BOX, w: 0.2 })
  })

  it("is null for a stroke outside the image", () => {
    const points = [
      { x: -0.2, y: 0.1 },
      { x: -0.2, y: 0.9 },
    ]
    expect(getStrokeBounds([{ tool: "paint", width: BRUSH_WIDTHS.large, points }])).toBeNull()
  })

  it("contains every painted point", () => {
    fc.assert(
      fc.property(strokeLists, imageSizes, (strokes, imageSize) => {
        const { x, y, w, h } = getStrokeBounds(strokes, imageSize)
        for (const point of strokes.flatMap(stroke => stroke.points)) {
          const margins = [point.x - x, point.y - y, x + w - point.x, y + h - point.y]
          expect(Math.min(...margins)).toBeGreaterThan(-1e-9)
        }
      })
    )
  })

  it("is null after each stroke is retraced with the eraser", () => {
    fc.assert(
      fc.property(strokeLists, imageSizes, (strokes, imageSize) => {
        const eraseStrokes = strokes.map(stroke => ({ ...stroke, tool: "erase" }))
        expect(getStrokeBounds([...strokes, ...eraseStrokes], imageSize)).toBeNull()
      })
    )
  })

  it("ignores erasing that precedes painting", () => {
    fc.assert(
      fc.property(paintStrokes, stroke => {
        expect(getStrokeBounds([{ ...stroke, tool: "erase" }, stroke])).toEqual(
          getStrokeBounds([stroke])
        )
      })
    )
  })

  it("rotates with the image", () => {
    const rotatedSize = { width: IMAGE_SIZE.height, height: IMAGE_SIZE.width }
    fc.assert(
      fc.property(strokeLists, strokes => {
        const rotatedStrokes = rotateSelections([{ passageIndexes: [], strokes }])[0].strokes
        expectRectNear(
          getStrokeBounds(rotatedStrokes, rotatedSize),
          rotateBox(getStrokeBounds(strokes))
        )
      })
    )
  })
})

describe("getExcerptBounds", () => {
  it("uses all detected boxes of an image without a confirmed mask", () => {
    expectRectNear(
      getExcerptBounds({ ...IMAGE_SIZE, detectedBoxes: [BOX], maskSelection: null }),
      BOX
    )
  })
})

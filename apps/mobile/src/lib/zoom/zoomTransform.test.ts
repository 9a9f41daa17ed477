import fc from "fast-check"
import { describe, expect, it } from "vitest"

import {
  clampTransform,
  fitSize,
  getTransformForRect,
  IDENTITY_TRANSFORM,
  mapViewportToContent,
  MAX_SCALE,
  zoomAround,
} from "./zoomTransform"

const EPSILON = 1e-9

const generateNumber = (min, max) => fc.double({ min, max, noNaN: true })
const generateSize = (min, max) =>
  fc.record({ width: fc.integer({ min, max }), height: fc.integer({ min, max }) })

const layouts = fc
  .tuple(generateSize(200, 2000), generateSize(200, 1200))
  .map(([imageSize, viewportSize]) => ({
    viewportSize,
    contentSize: fitSize(imageSize, viewportSize),
  }))
const transforms = fc.record({
  scale: generateNumber(0.1, 20),
  x: fc.integer({ min: -5000, max: 5000 }),
  y: fc.integer({ min: -5000, max: 5000 }),
})

function getVisibleRange(transform, layout) {
  const { width, height } = layout.viewportSize
  return {
    start: mapViewportToContent({ x: 0, y: 0 }, transform, layout),
    end: mapViewportToContent({ x: width, y: height }, transform, layout),
  }
}

describe("fitSize", () => {
  it("fills the limiting axis of the bounds", () => {
    const size = fitSize({ width: 1500, height: 2000 }, { width: 320, height: 324 })
    expect(size).toEqual({ width: 243, height: 324 })
  })

  it("keeps a very thin image one point high", () => {
    expect(fitSize({ width: 2000, height: 1 }, { width: 320, height: 324 }).height).toBe(1)
  })
})

describe("clampTransform", () => {
  it("keeps the scale between 1 and the maximum", () => {
    fc.assert(
      fc.property(transforms, layouts, (transform, layout) => {
        const { scale } = clampTransform(transform, layout)
        expect(scale).toBeGreaterThanOrEqual(1)
        expect(scale).toBeLessThanOrEqual(MAX_SCALE)
      })
    )
  })

  it.each(["x", "y"])("covers the viewport or centers the content on axis %s", axis => {
    fc.assert(
      fc.property(transforms, layouts, (transform, layout) => {
        const { start, end } = getVisibleRange(clampTransform(transform, layout), layout)
        const isCovered = start[axis] >= -EPSILON && end[axis] <= 1 + EPSILON
        const isCentered = Math.abs(start[axis] + end[axis] - 1) < EPSILON
        expect(isCovered || isCentered).toBe(true)
      })
    )
  })
})

describe("zoomAround", () => {
  it("keeps the content under the focal point, also past the maximum scale", () => {
    const size = { width: 390, height: 520 }
    const layout = { viewportSize: size, contentSize: size }
    const focalPoints = fc.record({ x: fc.nat(size.width), y: fc.nat(size.height) })
    fc.assert(
      fc.property(focalPoints, generateNumber(1, 10), (focalPoint, scaleChange) => {
        const initial = zoomAround(IDENTITY_TRANSFORM, { x: 100, y: 400 }, 1.5, layout)
        const zoomed = zoomAround(initial, focalPoint, scaleChange, layout)
        const expected = mapViewportToContent(focalPoint, initial, layout)
        expect(mapViewportToContent(focalPoint, zoomed, layout)).toEqual({
          x: expect.closeTo(expected.x, 9),
          y: expect.closeTo(expected.y, 9),
        })
      })
    )
  })
})

describe("getTransformForRect", () => {
  it("shows the whole rectangle", () => {
    const rects = fc.record({
      x: generateNumber(0, 0.5),
      y: generateNumber(0, 0.5),
      w: generateNumber(0.01, 0.5),
      h: generateNumber(0.01, 0.5),
    })
    fc.assert(
      fc.property(rects, layouts, (rect, layout) => {
        const { start, end } = getVisibleRange(getTransformForRect(rect, layout), layout)
        const margins = [
          rect.x - start.x,
          rect.y - start.y,
          end.x - rect.x - rect.w,
          end.y - rect.y - rect.h,
        ]
        expect(Math.min(...margins)).toBeGreaterThan(-EPSILON)
      })
    )
  })
})

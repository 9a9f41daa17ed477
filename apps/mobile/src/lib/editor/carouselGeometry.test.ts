import fc from "fast-check"
import { describe, expect, it } from "vitest"

import { mapViewportToContent } from "@/lib/zoom/zoomTransform"

import { getFocusTransform, getPhotoLayout, getSwipeStep } from "./carouselGeometry"

const IMAGE_SIZE = { width: 1500, height: 2000 }
const TOLERANCE = 1e-6

/** A start and a length within 0 to 1. */
const spanArbitrary = fc
  .uniqueArray(fc.nat(100), { minLength: 2, maxLength: 2 })
  .map(([first, second]) => [Math.min(first, second) / 100, Math.abs(first - second) / 100])
const boundsArbitrary = fc
  .tuple(spanArbitrary, spanArbitrary)
  .map(([[x, w], [y, h]]) => ({ x, y, w, h }))
const viewportArbitrary = fc.record({
  width: fc.integer({ min: 280, max: 700 }),
  height: fc.integer({ min: 60, max: 1200 }),
})

function getVisibleArea(bounds, viewportSize, focus = { kind: "top" }) {
  const layout = getPhotoLayout(IMAGE_SIZE, viewportSize)
  const transform = getFocusTransform({ ...focus, bounds }, layout)
  const start = mapViewportToContent({ x: 0, y: 0 }, transform, layout)
  const end = mapViewportToContent(
    { x: viewportSize.width, y: viewportSize.height },
    transform,
    layout
  )
  return { left: start.x, top: start.y, right: end.x, bottom: end.y }
}

describe("getFocusTransform", () => {
  it("shows the whole top edge of any excerpt area in any viewport", () => {
    const property = fc.property(boundsArbitrary, viewportArbitrary, (bounds, viewportSize) => {
      const { left, top, right, bottom } = getVisibleArea(bounds, viewportSize)

      expect(left).toBeLessThan(bounds.x + TOLERANCE)
      expect(right).toBeGreaterThan(bounds.x + bounds.w - TOLERANCE)
      expect(top).toBeLessThan(bounds.y + TOLERANCE)
      expect(bottom).toBeGreaterThan(bounds.y)
    })
    fc.assert(property)
  })

  it.each([{ kind: "whole" }, { kind: "word", photoWidthPt: 1200 }])(
    "shows all of any bounds of the kind $kind",
    focus => {
      const property = fc.property(boundsArbitrary, viewportArbitrary, (bounds, viewportSize) => {
        const { left, top, right, bottom } = getVisibleArea(bounds, viewportSize, focus)

        expect(left).toBeLessThan(bounds.x + TOLERANCE)
        expect(right).toBeGreaterThan(bounds.x + bounds.w - TOLERANCE)
        expect(top).toBeLessThan(bounds.y + TOLERANCE)
        expect(bottom).toBeGreaterThan(bounds.y + bounds.h - TOLERANCE)
      })
      fc.assert(property)
    }
  )

  it("magnifies a high excerpt area to the width of a low viewport", () => {
    const { left, right } = getVisibleArea(
      { x: 0.1, y: 0.1, w: 0.8, h: 0.8 },
      { width: 320, height: 70 }
    )

    expect(right - left).toBeCloseTo(0.85)
  })
})

describe("getSwipeStep", () => {
  it.each([
    ["a slow, long drag to the left", -200, 0, 1],
    ["a quick, short swipe to the right", 30, 900, -1],
    ["a slow, short drag", -40, -50, 0],
    ["a drag that reverses on release", -150, 800, 0],
    ["a quick pan within a zoomed photo", 0, -2000, 0],
  ])("for %s (%i pt at %i pt/s) returns %i", (_situation, offset, velocity, expectedStep) => {
    expect(getSwipeStep(offset, velocity, 390)).toBe(expectedStep)
  })
})

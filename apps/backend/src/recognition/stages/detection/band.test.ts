import fc from "fast-check"
import { describe, expect, it } from "vitest"

import { createLine } from "../../test/fixtures"
import { createBand, getBandRegion, holdsWholeLines, removeCutLines } from "./band"

const SIZE = { width: 800, height: 1000 }
const BAND = { x: 0, y: 0.4, w: 1, h: 0.2 }

it("gives a region that holds the bounds and lies inside the image", () => {
  const edge = fc.integer({ min: 1, max: 2000 })
  fc.assert(
    fc.property(edge, edge, fc.nat(), fc.nat(), fc.boolean(), (width, height, x, y, isVertical) => {
      const bounds = { left: x % width, top: y % height, width: 0, height: 0 }
      const region = getBandRegion(createBand(bounds, isVertical, { width, height }), {
        width,
        height,
      })

      expect(region.left).toBeLessThanOrEqual(bounds.left)
      expect(region.top).toBeLessThanOrEqual(bounds.top)
      expect(region.left + region.width).toBeGreaterThanOrEqual(bounds.left)
      expect(region.top + region.height).toBeGreaterThanOrEqual(bounds.top)
      expect(region.left + region.width).toBeLessThanOrEqual(width)
      expect(region.top + region.height).toBeLessThanOrEqual(height)
    })
  )
})

describe("holdsWholeLines", () => {
  it("accepts small lines along the band", () => {
    expect(holdsWholeLines(BAND, [createLine({ y: 500 })], SIZE)).toBe(true)
  })

  it("rejects lines across the band", () => {
    const verticalBand = { x: 0.4, y: 0, w: 0.2, h: 1 }

    expect(holdsWholeLines(verticalBand, [createLine({ y: 500 })], SIZE)).toBe(false)
  })

  it("rejects lines that are higher than the margin", () => {
    expect(holdsWholeLines(BAND, [createLine({ y: 500, height: 80 })], SIZE)).toBe(false)
  })

  it("rejects a band without lines", () => {
    expect(holdsWholeLines(BAND, [], SIZE)).toBe(false)
  })
})

describe("removeCutLines", () => {
  it("removes a line on the edge of the band", () => {
    const [cutLine, wholeLine] = [createLine({ y: 405 }), createLine({ y: 500 })]

    expect(removeCutLines(BAND, [cutLine, wholeLine], SIZE)).toEqual([wholeLine])
  })

  it("keeps a line on the edge of the image", () => {
    expect(removeCutLines({ ...BAND, y: 0 }, [createLine({ y: 5 })], SIZE)).toHaveLength(1)
  })
})

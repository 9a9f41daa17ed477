import fc from "fast-check"
import { describe, expect, it } from "vitest"

import { mapImageToLine } from "../../geometry/textLine"
import { parseSelection } from "../../test/parseSelection"
import { getSelectionBoxes } from "./selectionBoxes"

const IMAGE_SIZE_PX = 1000
const LINE_HEIGHT_PX = 40
const SELECTION = parseSelection("Our [life is frittered away by] detail")
const slopes = fc.double({ min: -0.4, max: 0.4, noNaN: true })

function createPage(end: { x: number; y: number }, start = { x: 100, y: 500 }) {
  return {
    image: { width: IMAGE_SIZE_PX, height: IMAGE_SIZE_PX },
    isVertical: start.x === end.x,
    lines: [{ centerline: [start, end], height: LINE_HEIGHT_PX }],
  }
}

function createSlantedPage(slope: number) {
  return createPage({ x: 900, y: 500 + 800 * slope })
}

function expectRectangle(x: number, y: number, w: number, h: number) {
  return { x: expect.closeTo(x), y: expect.closeTo(y), w: expect.closeTo(w), h: expect.closeTo(h) }
}

describe("getSelectionBoxes", () => {
  it("returns one box on a level line", () => {
    const boxes = getSelectionBoxes(createSlantedPage(0), SELECTION)
    expect(boxes).toMatchObject([expectRectangle(0.18, 0.484, 0.5, 0.032)])
  })

  it("returns one tall box on a vertical line", () => {
    const boxes = getSelectionBoxes(createPage({ x: 500, y: 900 }, { x: 500, y: 100 }), SELECTION)
    expect(boxes).toMatchObject([expectRectangle(0.484, 0.18, 0.032, 0.5)])
  })

  it("clips a box to the image", () => {
    const boxes = getSelectionBoxes(createPage({ x: 990, y: 4 }, { x: 600, y: 4 }), SELECTION)
    expect(boxes).toMatchObject([expectRectangle(0.68, 0, 0.32, 0.02)])
  })

  it("keeps every box off the neighboring lines at any slant", () => {
    fc.assert(
      fc.property(slopes, slope => {
        const page = createSlantedPage(slope)
        for (const { x, y, h } of getSelectionBoxes(page, SELECTION)) {
          for (const cornerY of [y, y + h]) {
            const corner = { x: x * IMAGE_SIZE_PX, y: cornerY * IMAGE_SIZE_PX }
            const { depth } = mapImageToLine(page.lines[0], corner)
            expect(Math.abs(depth)).toBeLessThan(0.6 * LINE_HEIGHT_PX)
          }
        }
      })
    )
  })

  it("gives each word whole to one box at any slant", () => {
    fc.assert(
      fc.property(slopes, slope => {
        const texts = getSelectionBoxes(createSlantedPage(slope), SELECTION).map(box => box.text)
        expect(texts.filter(Boolean).join(" ")).toBe("life is frittered away by")
      })
    )
  })
})

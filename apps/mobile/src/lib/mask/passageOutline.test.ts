import fc from "fast-check"
import { describe, expect, it } from "vitest"

import { getLineOutlines, PADDING_RATIO } from "./passageOutline"
import { rotateBox } from "./rotation"

const IMAGE_EDGE_PX = 1000
const IMAGE_SIZE = { width: IMAGE_EDGE_PX, height: IMAGE_EDGE_PX }
const LINE_HEIGHT = 0.02

const slopes = fc.integer({ min: -40, max: 40 }).map(value => value / 1000)
const boxCounts = fc.integer({ min: 4, max: 12 })

/** Returns adjoining boxes whose centers lie on `y = startY + slope * x`. */
function createLineBoxes(startY, slope, boxCount) {
  const w = 0.8 / boxCount
  return Array.from({ length: boxCount }, (_, boxIndex) => {
    const x = 0.1 + boxIndex * w
    return { x, y: startY + slope * (x + w / 2) - LINE_HEIGHT / 2, w, h: LINE_HEIGHT }
  })
}

describe("getLineOutlines", () => {
  it("gives a slanted line straight edges", () => {
    const expectedDistance = LINE_HEIGHT * IMAGE_EDGE_PX * (0.5 + PADDING_RATIO)
    fc.assert(
      fc.property(slopes, boxCounts, (slope, boxCount) => {
        const [outline] = getLineOutlines(createLineBoxes(0.3, slope, boxCount), IMAGE_SIZE)
        for (const { x, y } of outline) {
          const centerY = 0.3 * IMAGE_EDGE_PX + slope * x
          expect(Math.abs(y - centerY)).toBeCloseTo(expectedDistance)
        }
      })
    )
  })

  it("returns one polygon per line at every rotation", () => {
    fc.assert(
      fc.property(slopes, boxCounts, fc.nat(3), (slope, boxCount, turnCount) => {
        let boxes = [0.3, 0.33, 0.36].flatMap(startY => createLineBoxes(startY, slope, boxCount))
        for (let turnIndex = 0; turnIndex < turnCount; turnIndex++) boxes = boxes.map(rotateBox)
        expect(getLineOutlines(boxes, IMAGE_SIZE)).toHaveLength(3)
      })
    )
  })

  it("does not treat two touching lines as one column", () => {
    const boxes = [0.3, 0.3 + LINE_HEIGHT].flatMap(startY => createLineBoxes(startY, 0, 1))
    expect(getLineOutlines(boxes, IMAGE_SIZE)).toHaveLength(2)
  })
})

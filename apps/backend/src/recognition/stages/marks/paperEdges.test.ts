import { expect, it } from "vitest"

import { createLine, createRgbImage } from "../../test/fixtures"
import { locateMarginStrokes } from "./marginLines"
import { removePaperEdges } from "./paperEdges"

const STROKE = Array.from({ length: 40 }, (_, index) => ({ x: 20.5, y: 60 + index }))
const LINE = { ...createLine({ left: 30, right: 90, y: 80, height: 10 }), lineIndex: 0 }

const isOnStroke = (x, y) => x === 20 && y >= 60 && y < 100

function findPenMarks(getLevel) {
  const image = createRgbImage({ width: 100, height: 160 }, (x, y) => Array(3).fill(getLevel(x, y)))
  return removePaperEdges(locateMarginStrokes([STROKE], [LINE]), image)
}

it("keeps a line that ends on evenly lit paper", () => {
  expect(findPenMarks((x, y) => (isOnStroke(x, y) ? 50 : 220))).toHaveLength(1)
})

it("drops a line between a lit page and a shaded one", () => {
  expect(findPenMarks((x, y) => (x > 20 ? 180 : 220) - (isOnStroke(x, y) ? 170 : 0))).toEqual([])
})

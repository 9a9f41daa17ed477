import { expect, it } from "vitest"

import { createLine } from "../../test/fixtures"
import { erasePrint } from "./erasePrint"

const SIZE = 100
const [PAPER_LEVEL, INK_LEVEL] = [150, 20]
const PRINTED_LINE = createLine({ left: 0, right: SIZE, y: 30, height: 20 })

/** Returns the level of a stroke along `row` after the erasure. The print map covers it. */
function getErasedLevel(row, handwritingProbability) {
  const data = new Uint8Array(3 * SIZE * SIZE).fill(PAPER_LEVEL)
  data.fill(INK_LEVEL, 3 * SIZE * row, 3 * SIZE * (row + 1))
  const image = erasePrint({
    image: { data, width: SIZE, height: SIZE, channels: 3 },
    maps: { width: 1, height: 1, print: [255], handwriting: [255 * handwritingProbability] },
    printedLines: [PRINTED_LINE],
  })
  return image.data[3 * (row * SIZE + SIZE / 2)]
}

it("replaces print with its paper", () => {
  expect(getErasedLevel(30, 0)).toBe(PAPER_LEVEL)
})

it("keeps handwriting that crosses a printed line", () => {
  expect(getErasedLevel(30, 0.5)).toBe(INK_LEVEL)
})

it("keeps ink outside the printed lines", () => {
  expect(getErasedLevel(70, 0)).toBe(INK_LEVEL)
})

import { expect, it } from "vitest"

import { createLine } from "../../test/fixtures"
import { findInkBlocks } from "./inkBlocks"

const SIZE = 200

/** Counts the blocks of horizontal strokes at `rows`, beside print that is 20 px high. */
function countBlocks(rows, lines = {}) {
  const handwriting = new Uint8Array(SIZE * SIZE)
  for (const row of rows) handwriting.fill(255, row * SIZE + 20, row * SIZE + 120)
  const imageSize = { width: SIZE, height: SIZE }
  const maps = { ...imageSize, handwriting, page: new Uint8Array(SIZE * SIZE).fill(255) }
  const input = { maps, imageSize, lineHeight: 20, printedLines: [], levelRows: [], ...lines }
  return findInkBlocks(input).length
}

it("joins the rows of one note", () => {
  expect(countBlocks([50, 65])).toBe(1)
})

it("separates distant notes", () => {
  expect(countBlocks([50, 150])).toBe(2)
})

it.each(["printedLines", "levelRows"])("leaves out the ink of %s", name => {
  expect(countBlocks([50], { [name]: [createLine({ left: 0, y: 50 })] })).toBe(0)
})

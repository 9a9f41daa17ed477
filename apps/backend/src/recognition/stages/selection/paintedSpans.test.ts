import { expect, it } from "vitest"

import { createLine } from "../../test/fixtures"
import { findPaintedSpans } from "./paintedSpans"

const SIZE = { width: 800, height: 800 }
const LINES = [100, 136, 172].map(y => createLine({ y }))
const COLUMNS = [172, 136, 100].map(x => ({
  centerline: [100, 700].map(y => ({ x, y })),
  height: 30,
}))

/** Returns the painted length of each line, in hundreds of pixels. */
function getPaintedLengths(isPainted, isVertical = false) {
  const data = new Uint8Array(SIZE.width * SIZE.height).map((_, index) =>
    isPainted(index % SIZE.width, Math.floor(index / SIZE.width)) ? 255 : 0
  )
  const mask = { ...SIZE, data, channels: 1 }
  const lines = isVertical ? COLUMNS : LINES
  return findPaintedSpans({ lines, isVertical, mask, imageSize: SIZE }).map(spans =>
    Math.round(spans.reduce((length, { start, end }) => length + end - start, 0) / 100)
  )
}

it.each([
  ["thin stroke through the words", (_, y) => Math.abs(y - 136) < 3],
  ["stroke of twice the line distance", (_, y) => Math.abs(y - 136) < 36],
  ["wobbly stroke", (x, y) => Math.abs(y - 136 - 11 * Math.sin(x / 40)) < 18],
  ["stroke that grazes the next line", (_, y) => y > 122 && y < 172],
  ["stroke along the underline", (_, y) => Math.abs(y - 155) < 4],
])("selects only the middle line for a %s", (_, isPainted) => {
  expect(getPaintedLengths(isPainted)).toEqual([0, 6, 0])
})

it("selects every line of a painted area", () => {
  expect(getPaintedLengths((_, y) => y > 88 && y < 184)).toEqual([6, 6, 6])
})

it("ends a span with its stroke although the stroke above grazes the rest of the line", () => {
  const isPainted = (x, y) => y > 70 && y < (x < 400 ? 155 : 138)

  expect(getPaintedLengths(isPainted)).toEqual([6, 3, 0])
})

it("selects the column to the left of a side line", () => {
  expect(getPaintedLengths(x => Math.abs(x - 155) < 4, true)).toEqual([0, 6, 0])
})

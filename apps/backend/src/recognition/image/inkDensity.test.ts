import { expect, it } from "vitest"

import { getInkDensity } from "./inkDensity"

const WIDTH = 160

/** Returns the densities of a paper row and of an ink row under the light `getPaperLevel(column)`. */
function measureRows(getPaperLevel, inkReflectance) {
  const paperRow = Array.from({ length: WIDTH }, (_, column) => getPaperLevel(column))
  const data = Uint8Array.from([...paperRow, ...paperRow.map(level => level * inkReflectance)])
  const densities = getInkDensity({ data, width: WIDTH, height: 2, channels: 1 })
  return { paper: densities.slice(0, WIDTH), ink: densities.slice(WIDTH) }
}

it("gives the same densities in light and in shadow", () => {
  const { paper, ink } = measureRows(column => (column < WIDTH / 2 ? 240 : 100), 0.2)

  expect(paper[WIDTH - 1]).toBeCloseTo(paper[0], 1)
  expect(ink[WIDTH - 1]).toBeCloseTo(ink[0], 1)
})

it("raises the contrast of pencil", () => {
  expect(measureRows(() => 200, 0.7).ink[0]).toBeGreaterThan(0.7)
})

it("returns finite values for a black strip", () => {
  expect(measureRows(() => 0, 0).ink.every(Number.isFinite)).toBe(true)
})

import { expect, it } from "vitest"

import { findComponents } from "../../image/components"
import { splitMergedComponents } from "./splitMergedComponents"

const LINE_ROW = `.${"#".repeat(20)}.`
const BRIDGE_ROW = `.#${".".repeat(20)}`

function countCores(rows) {
  const data = Float32Array.from(rows.join(""), pixel => (pixel === "#" ? 1 : 0))
  const probabilities = { data, width: rows[0].length, height: rows.length }
  const [component] = findComponents(probabilities, 0.2)
  return splitMergedComponents(component, probabilities, 0.2).length
}

it("separates two lines that touch at one end", () => {
  expect(countCores([LINE_ROW, LINE_ROW, BRIDGE_ROW, LINE_ROW, LINE_ROW])).toBe(2)
})

it("keeps a single line with a bulge", () => {
  expect(countCores([LINE_ROW, LINE_ROW, BRIDGE_ROW, BRIDGE_ROW])).toBe(1)
})

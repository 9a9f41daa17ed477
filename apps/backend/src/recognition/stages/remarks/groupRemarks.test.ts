import fc from "fast-check"
import { expect, it } from "vitest"

import { reverseLine } from "../../geometry/textLine"
import { groupRemarks } from "./groupRemarks"

function createLine(text, x, y, { length = 200, degrees = 0 } = {}) {
  const angle = (degrees * Math.PI) / 180
  const end = { x: x + length * Math.cos(angle), y: y + length * Math.sin(angle) }
  return { text, centerline: [{ x, y }, end], height: 40 }
}

function getRemarkTexts(lines) {
  return groupRemarks(lines).map(remark => remark.map(line => line.text).join(" "))
}

it("joins stacked lines into one remark", () => {
  expect(getRemarkTexts([createLine("b", 10, 145), createLine("a", 0, 100)])).toEqual(["a b"])
})

it("joins the words of one row from left to right", () => {
  expect(getRemarkTexts([createLine("b", 230, 95), createLine("a", 0, 100)])).toEqual(["a b"])
})

it("starts a new remark after a vertical gap", () => {
  expect(getRemarkTexts([createLine("b", 0, 220), createLine("a", 0, 100)])).toEqual(["a", "b"])
})

it("does not interleave remarks in opposite margins", () => {
  const lines = [
    createLine("a", 0, 100),
    createLine("c", 900, 110),
    createLine("b", 0, 145),
    createLine("d", 900, 155),
  ]

  expect(getRemarkTexts(lines)).toEqual(["a b", "c d"])
})

it("orders the lines of a remark that runs up the margin", () => {
  const lines = [
    createLine("b", 95, 500, { degrees: -88 }),
    createLine("a", 50, 500, { degrees: -88 }),
  ]

  expect(getRemarkTexts(lines)).toEqual(["a b"])
})

it("separates adjacent lines that run in different directions", () => {
  const lines = [createLine("a", 0, 100), createLine("b", 100, 120, { degrees: 70, length: 80 })]

  expect(getRemarkTexts(lines)).toEqual(["a", "b"])
})

it("turns the lines of a sideways remark into one direction", () => {
  const lines = [
    createLine("a", 50, 500, { degrees: -88 }),
    createLine("b", 95, 310, { degrees: 89, length: 180 }),
  ]

  expect(groupRemarks(lines)).toEqual([[lines[0], reverseLine(lines[1])]])
})

it("returns each line exactly once", () => {
  const coordinate = fc.integer({ min: 0, max: 600 })
  const placement = fc.tuple(coordinate, coordinate, fc.integer({ min: -40, max: 40 }))
  fc.assert(
    fc.property(fc.array(placement), placements => {
      const lines = placements.map(([x, y, degrees], index) => createLine(index, x, y, { degrees }))

      const groupedLines = groupRemarks(lines).flat()

      expect(groupedLines.toSorted((first, second) => first.text - second.text)).toEqual(lines)
    })
  )
})

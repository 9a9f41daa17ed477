import fc from "fast-check"
import { expect, it } from "vitest"

import { createLine } from "../../test/fixtures"
import { orderLines } from "./readingOrder"

const ROW_YS = [100, 140, 180, 220]
const TWO_COLUMN_PAGE = [
  createLine({ left: 250, right: 900, y: 50 }),
  ...ROW_YS.map(y => createLine({ left: 100, right: 550, y })),
  ...ROW_YS.map(y => createLine({ left: 590, right: 1040, y })),
  createLine({ left: 100, right: 1040, y: 280 }),
].map((line, id) => ({ ...line, id }))

function rotateLine(line, degrees) {
  const [cosine, sine] = [Math.cos, Math.sin].map(apply => apply((degrees * Math.PI) / 180))
  const centerline = line.centerline.map(({ x, y }) => ({
    x: x * cosine - y * sine,
    y: x * sine + y * cosine,
  }))
  return { ...line, centerline }
}

it("orders a heading, two columns and a footnote at any slant and from any input order", () => {
  const shuffledLines = fc.shuffledSubarray(TWO_COLUMN_PAGE, { minLength: TWO_COLUMN_PAGE.length })
  fc.assert(
    fc.property(shuffledLines, fc.integer({ min: -40, max: 130 }), (lines, degrees) => {
      const orderedLines = orderLines({ lines: lines.map(line => rotateLine(line, degrees)) })

      expect(orderedLines.map(line => line.id)).toEqual([...TWO_COLUMN_PAGE.keys()])
    })
  )
})

it("reads both parts of a row before a short line below the first", () => {
  const lines = [
    createLine({ y: 100 }),
    createLine({ right: 400, y: 140 }),
    createLine({ left: 480, y: 140 }),
    createLine({ right: 300, y: 180 }),
  ]

  expect(orderLines({ lines: lines.toReversed() })).toEqual(lines)
})

it("joins the overlapping parts of a split line", () => {
  const parts = [createLine({ right: 410, y: 140 }), createLine({ left: 400, y: 140 })]

  const [, { centerline }] = orderLines({ lines: [createLine({ y: 100 }), ...parts] })

  expect([centerline[0].x, centerline.at(-1).x]).toEqual([100, 700])
})

it("puts a short last line after the indented first line of its paragraph", () => {
  const lines = [
    createLine({ left: 160, right: 700, y: 100 }),
    createLine({ left: 100, right: 150, y: 145 }),
  ]

  expect(orderLines({ lines })).toEqual(lines)
})

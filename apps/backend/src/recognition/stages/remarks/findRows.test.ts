import { expect, it } from "vitest"

import { createLine } from "../../test/fixtures"
import { selectRows } from "./findRows"

const MAP_ROW = createLine({ y: 100 })

function selectRowsBesideMapRow({ detectedRows = [], printedLines = [] }) {
  return selectRows({ detectedRows, printedLines, mapRows: [MAP_ROW] })
}

it("prefers the detected row where both cover the same writing", () => {
  const detectedRows = [createLine({ y: 104, right: 650 })]

  expect(selectRowsBesideMapRow({ detectedRows })).toEqual(detectedRows)
})

it("prefers the map row where the detector found only a part", () => {
  const detectedRows = [createLine({ y: 104, right: 250 })]

  expect(selectRowsBesideMapRow({ detectedRows })).toEqual([MAP_ROW])
})

it("keeps both of two cramped rows", () => {
  expect(selectRowsBesideMapRow({ detectedRows: [createLine({ y: 118 })] })).toHaveLength(2)
})

it("drops a map row that lies on print", () => {
  expect(selectRowsBesideMapRow({ printedLines: [createLine({ y: 104 })] })).toEqual([])
})

it("keeps a map row between two printed lines", () => {
  const printedLines = [createLine({ y: 80 }), createLine({ y: 120 })]

  expect(selectRowsBesideMapRow({ printedLines })).toEqual([MAP_ROW])
})

import { expect, it } from "vitest"

import { createLine } from "../../test/fixtures"
import { selectRows } from "./findRows"

const MAP_ROW = createLine({ y: 100 })

it("prefers the detected row where both cover the same writing", () => {
  const detectedRows = [createLine({ y: 104, right: 650 })]

  expect(selectRows(detectedRows, [MAP_ROW])).toEqual(detectedRows)
})

it("prefers the map row where the detector found only a part", () => {
  const detectedRows = [createLine({ y: 104, right: 250 })]

  expect(selectRows(detectedRows, [MAP_ROW])).toEqual([MAP_ROW])
})

it("keeps both of two cramped rows", () => {
  expect(selectRows([createLine({ y: 118 })], [MAP_ROW])).toHaveLength(2)
})

import { expect, it } from "vitest"

import { createLine } from "../../test/fixtures"
import { locateMarginStrokes } from "./marginLines"

it("keeps a mark whole when a remark's row lies between its lines in reading order", () => {
  const lines = [0, 1, 3].map((lineIndex, row) => ({
    ...createLine({ y: 100 + 40 * row }),
    lineIndex,
  }))
  const stroke = Array.from({ length: 120 }, (_, y) => ({ x: 80, y: 80 + y }))
  expect(locateMarginStrokes([stroke], lines)[0].lineIndexes).toEqual([0, 1, 2, 3])
})

import { expect, it, vi } from "vitest"

import { reverseLine } from "../../geometry/textLine"
import { createLine } from "../../test/fixtures"
import { selectRows } from "./selectRows"

const ROW = createLine({ y: 100 })

function preferRow(preferredRow) {
  return async row => Number(row === preferredRow)
}

it("keeps the more legible of two rows on the same writing", async () => {
  const shiftedRow = createLine({ y: 104 })

  expect(await selectRows([ROW, shiftedRow], preferRow(shiftedRow))).toEqual([shiftedRow])
})

it("drops a long row that passes through a more legible short one", async () => {
  const shortRow = createLine({ y: 100, right: 200 })

  expect(await selectRows([ROW, shortRow], preferRow(shortRow))).toEqual([shortRow])
})

it("keeps two cramped rows without reading them", async () => {
  const scoreRow = vi.fn()

  expect(await selectRows([ROW, createLine({ y: 118 })], scoreRow)).toHaveLength(2)
  expect(scoreRow).not.toHaveBeenCalled()
})

it("scores a steep row in both directions", async () => {
  const [first, second] = [100, 104].map(x => ({
    centerline: [0, 200].map(y => ({ x, y })),
    height: 30,
  }))
  const scoreRow = async ({ centerline: [start] }) => start.x * start.y

  expect(await selectRows([first, second], scoreRow)).toEqual([reverseLine(second)])
})

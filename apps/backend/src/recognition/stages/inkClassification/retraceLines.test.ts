import { expect, it } from "vitest"

import { getLineCenter } from "../../geometry/textLine"
import { createLine } from "../../test/fixtures"
import { retraceLines, stackBands } from "./retraceLines"

const SIZE = 200
const IMAGE = { data: new Uint8Array(3 * SIZE * SIZE), width: SIZE, height: SIZE, channels: 3 }
const VERTICAL_NOTE = { centerline: [60, 140].map(y => ({ x: 50, y })), height: 20 }

/** Returns a runner whose detector finds one line across the sheet, at `yRatio` of its height. */
function createRunner(yRatio) {
  const runDetector = ({ region }) => [
    createLine({ left: 0, right: region.width, y: yRatio * region.height }),
  ]
  return { run: async (task, input) => ({ stackBands, runDetector })[task.execute.name](input) }
}

it("maps a line of the sheet back onto a vertical note", async () => {
  const [line] = await retraceLines(IMAGE, [VERTICAL_NOTE], createRunner(0.5))

  expect(getLineCenter(line)).toEqual({ x: expect.closeTo(50), y: expect.closeTo(100) })
})

it("drops a line that the edge of its band cuts off", async () => {
  expect(await retraceLines(IMAGE, [VERTICAL_NOTE], createRunner(0.1))).toEqual([])
})

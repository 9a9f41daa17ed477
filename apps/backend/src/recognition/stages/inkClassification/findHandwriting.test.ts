import { expect, it, vi } from "vitest"

import { createLine } from "../../test/fixtures"
import { classifyShapesTask } from "./classifyInk"
import { findHandwriting } from "./findHandwriting"
import { parseSteps } from "./test/inkSteps"

it.each([
  ["plain print", "PPPPPPPPPPPP"],
  ["one distorted word at a line end", "PPPPPPP_HHHH"],
])("ends after screening a page with %s", async (_, pattern) => {
  const line = createLine({ y: 100 })
  const runner = { run: vi.fn(async () => ({ line, steps: parseSteps(pattern), stepSize: 50 })) }

  await findHandwriting({}, [line], runner)

  expect(runner.run).toHaveBeenCalledExactlyOnceWith(classifyShapesTask, expect.anything())
})

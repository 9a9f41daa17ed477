import { expect, it } from "vitest"

import { computeF1, getExpectedText } from "./groundTruth"

it.each([
  ["Live deep.", "live deep", 1],
  ["成了路", "成", 0.5],
  ["", "", 1],
  ["", "noise", 0],
])("gives %j and %j an F1 of %d", (expected, actual, f1) => {
  expect(computeF1(expected, actual)).toBe(f1)
})

it("expects a short sentence that shares a line with a margin mark", () => {
  const lines = ["We left at dawn. It rained. The", "boat was gone."].map(text => ({ text }))
  const page = { lines, marks: [{ kind: "margin" }], markedText: "We left at dawn." }

  expect(getExpectedText(page, "We left at dawn. It rained. The boat was gone.")).toBe(
    "We left at dawn. It rained."
  )
})

import { expect, it } from "vitest"

import { isHeadingBar } from "./marginMarks"

const lines = [40, 40, 30, 30, 30].map((height, lineIndex) => ({ height, lineIndex }))

it("takes a stroke beside a heading for a printed bar", () => {
  expect(isHeadingBar({ lineIndexes: [0, 1] }, lines)).toBe(true)
})

it("keeps a stroke that runs on beside the body text", () => {
  expect(isHeadingBar({ lineIndexes: [1, 2] }, lines)).toBe(false)
})

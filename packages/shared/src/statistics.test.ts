import { expect, it } from "vitest"

import { getMedian } from "./statistics"

it.each([
  [[10, 2, 9], 9],
  [[4, 1, 3, 2], 3],
  [[], 0],
])("returns the median of %j", (values, expected) => {
  expect(getMedian(values)).toBe(expected)
})

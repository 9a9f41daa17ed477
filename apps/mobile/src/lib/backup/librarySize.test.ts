import { expect, it } from "vitest"

import { formatByteCount } from "./librarySize"

it.each([
  [20_000, "0.1 MB"],
  [41_300_000, "41 MB"],
  [999_900_000, "1.0 GB"],
])("formats %d bytes as %s", (byteCount, expected) => {
  expect(formatByteCount(byteCount)).toBe(expected)
})

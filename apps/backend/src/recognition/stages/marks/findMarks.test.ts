import { expect, it } from "vitest"

import { createLine } from "../../test/fixtures"
import { isUnderlinedInMap } from "./findMarks"

// The left half of the page is underlined.
const maps = { width: 2, height: 1, underlinedText: Uint8Array.of(255, 0) }
const page = { maps, image: { width: 800, height: 200 } }
const line = createLine({ y: 100, left: 0, right: 800 })

it.each([
  [{ start: 0, end: 300 }, true],
  [{ start: 500, end: 800 }, false],
])("tells whether the map shows an underline at %o", (span, expected) => {
  expect(isUnderlinedInMap(page, line, span)).toBe(expected)
})

import { expect, it } from "vitest"

import { joinWrappedLines } from "./joinWrappedLines"

it.each([
  ["to live", "deep", "to live deep"],
  ["live delib-", "erately, to", "live deliberately, to"],
  ["live delib", "erately", "live deliberately"],
  ["may", "be so", "may be so"],
  ["but one-", "half of", "but one-half of"],
  ["a non-", "English word", "a non-English word"],
  ["from 1845-", "1847", "from 1845-1847"],
  ["life—", "living", "life—living"],
  ["本没有路，", "走的人", "本没有路，走的人"],
])("joins %s and %s", (text, nextLine, expected) => {
  expect(joinWrappedLines(text, nextLine)).toBe(expected)
})

import { expect, it } from "vitest"

import { joinParagraphLines } from "./joinParagraphLines"

it.each([
  ["live delib-", "erately, to", "live deliberately, to"],
  ["live delib", "erately", "live deliberately"],
  ["may", "be so", "may be so"],
  ["il est main-", "tenant le soir", "il est maintenant le soir"],
  ["but one-", "half of", "but one-half of"],
])("joins %s and %s", (text, nextLine, expected) => {
  expect(joinParagraphLines([text, nextLine])).toBe(expected)
})

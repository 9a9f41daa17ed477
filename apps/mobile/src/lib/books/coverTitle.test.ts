import fc from "fast-check"
import { expect, it } from "vitest"

import { getCoverTitleLayout, TITLE_BOX } from "./coverTitle"

const getFontSize = title => getCoverTitleLayout(title, 100).fontSize

it("reduces the font size for a long word", () => {
  expect(getFontSize("Middlemarch")).toBeLessThan(getFontSize("Walden"))
})

it("reduces the font size for a long Chinese title", () => {
  expect(getFontSize("二十年目睹之怪现状")).toBeLessThan(getFontSize("论语"))
})

it("keeps the lines of any title inside the title box", () => {
  fc.assert(
    fc.property(fc.string({ unit: "grapheme", maxLength: 200, size: "max" }), title => {
      const { lineHeight, maxLineCount } = getCoverTitleLayout(title, 100)
      expect(lineHeight * maxLineCount).toBeLessThanOrEqual(TITLE_BOX.height * 100)
    })
  )
})

import fc from "fast-check"
import { expect, it } from "vitest"

import { getCoverTitleLayout, TITLE_BOX } from "./coverTitle"
import { unwrapTitle } from "./titleMarks"

const anyTitle = fc.oneof(
  fc.string({ unit: "grapheme", maxLength: 200, size: "max" }),
  fc.string({ unit: fc.constantFrom(..."乡土中国的之，《》 Wa-"), maxLength: 60, size: "max" })
)

it.each([
  ["The Origins of Totalitarianism", ["The Origins of", "Totalitarianism"]],
  ["Phänomenologie des Geistes", ["Phänomenologie", "des Geistes"]],
  ["Moby-Dick", ["Moby-Dick"]],
  ["乡土中国", ["乡土中国"]],
  ["《红楼梦》", ["红楼梦"]],
  ["钢铁是怎样炼成的", ["钢铁是怎样炼成的"]],
  ["二十年目睹之怪现状", ["二十年目睹之", "怪现状"]],
  ["枪炮、病菌与钢铁", ["枪炮、", "病菌与钢铁"]],
  ["Python编程", ["Python", "编程"]],
  ["中国古代文化常识图典", ["中国古代文化", "常识图典"]],
])("sets %s as %j", (title, expected) => {
  expect(getCoverTitleLayout(title, 100).lines).toEqual(expected)
})

// The widths were measured with the font file.
it.each([
  ["Totalitarianism", 7.81],
  ["Phänomenologie", 8.37],
  ["Преступление", 7.57],
])("reduces the font size until %s fits", (title, widthEm) => {
  expect(getCoverTitleLayout(title, 1).fontSize * widthEm).toBeLessThanOrEqual(TITLE_BOX.width)
})

it("keeps the lines of any title inside the title box", () => {
  fc.assert(
    fc.property(anyTitle, title => {
      const { lineHeight, lines } = getCoverTitleLayout(title, 1)
      expect(lineHeight * lines.length).toBeLessThanOrEqual(TITLE_BOX.height)
    })
  )
})

it("keeps every character of any title", () => {
  const removeSpaces = text => text.replace(/\s/g, "")
  fc.assert(
    fc.property(anyTitle, title => {
      const { lines } = getCoverTitleLayout(title, 1)
      expect(removeSpaces(lines.join(""))).toBe(removeSpaces(unwrapTitle(title)))
    })
  )
})

import fc from "fast-check"
import { expect, it } from "vitest"

import { joinBlockTexts } from "./joinBlockTexts"

it.each([
  [["I wished", "to live."], "I wished to live."],
  [["Simplify.", "Our life"], "Simplify.\n\nOur life"],
  [["one-", "half"], "one-half"],
  [["a wood-", "chopper"], "a wood-chopper"],
  [["a mile from", "Concord"], "a mile from Concord"],
  [["because", "I wished"], "because I wished"],
  [["in March,", "1845"], "in March, 1845"],
  [["it rose by", "14%"], "it rose by 14%"],
  [["it rose by 14%", "in a year"], "it rose by 14% in a year"],
  [["what is called “resignation”", "is despair"], "what is called “resignation” is despair"],
  [["“Why?”", "he asked"], "“Why?” he asked"],
  [["“Simplify.”", "Our life"], "“Simplify.”\n\nOur life"],
  [["said Mr.", "Gilpin"], "said Mr. Gilpin"],
  [["by Henry D.", "Thoreau"], "by Henry D. Thoreau"],
  [["see Fig.", "3"], "see Fig. 3"],
  [["at 10:30", "I left"], "at 10:30 I left"],
  [["增长了3.5", "倍"], "增长了3.5倍"],
  [["子曰：", "“学而时习之”"], "子曰：“学而时习之”"],
  [["as follows:", "1. Boards"], "as follows:\n\n1. Boards"],
  [["他读《论语》", "的时候"], "他读《论语》的时候"],
  [["所谓“仁”", "就是爱人"], "所谓“仁”就是爱人"],
  [["学而时", "习之"], "学而时习之"],
  [["不亦说乎？", "有朋"], "不亦说乎？\n\n有朋"],
  [["", "Simplify."], "Simplify."],
])("joins excerpts %j as %j", (texts, expected) => {
  expect(joinBlockTexts("excerpt", texts)).toBe(expected)
})

it.each([
  ["Desperation!", "quiet desperation"],
  ["desperations", "quiet des-peration"],
])("joins a divided word for the reference %j as %j", (referenceText, expected) => {
  expect(joinBlockTexts("excerpt", ["quiet des-", "peration"], [referenceText])).toBe(expected)
})

it("keeps each thought a paragraph of its own", () => {
  expect(joinBlockTexts("thought", ["why", "so true"])).toBe("why\n\nso true")
})

it("changes nothing but white space and hyphens", () => {
  const removeSeparators = text => text.replace(/[\s-]/g, "")
  fc.assert(
    fc.property(fc.array(fc.string({ unit: "grapheme" })), texts => {
      expect(removeSeparators(joinBlockTexts("excerpt", texts))).toBe(
        removeSeparators(texts.join(""))
      )
    })
  )
})

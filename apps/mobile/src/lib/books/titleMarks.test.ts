import { expect, it } from "vitest"

import { i18n } from "@/lib/i18n/i18n"

import { quoteTitle } from "./titleMarks"

it.each([
  ["红楼梦", "zh", "《红楼梦》"],
  ["《红楼梦》", "zh", "《红楼梦》"],
  [" 《《红楼梦》》 ", "zh", "《红楼梦》"],
  ["《红楼梦》研究", "zh", "《〈红楼梦〉研究》"],
  ["《论语》与《孟子》", "zh", "《〈论语〉与〈孟子〉》"],
  ["《红楼梦》", "en", "“红楼梦”"],
  ['"Walden"', "en", "“Walden”"],
])("quotes %j in %s as %s", (title, language, expected) => {
  expect(quoteTitle(title, language)).toBe(expected)
})

it("is the catalogs' format for a title", () => {
  expect(i18n.t("books.deleteQuestion", { lng: "zh", title: "《红楼梦》" })).toBe(
    "删除《红楼梦》？"
  )
})

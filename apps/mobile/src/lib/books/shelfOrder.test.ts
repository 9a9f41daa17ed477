import { expect, it } from "vitest"

import { sortBooks } from "./shelfOrder"

function sortColumn(column, values, language = "en") {
  const books = values.map(value => ({ title: "Walden", author: null, [column]: value }))
  return sortBooks(books, column, language).map(book => book[column])
}

it.each([
  ["ignoring case and accents", ["émile", "Essays", "walden", "Zeno"]],
  ["ignoring articles and opening marks", ["Ariel", "The Prince", "“Quiet”", "A Room"]],
  ["with numbers by value", ["Volume 2", "Volume 10"]],
  ["in Chinese by pinyin", ["边城", "《红楼梦》", "论语", "乡土中国"]],
])("sorts titles %s", (_, expected) => {
  expect(sortColumn("title", [...expected].reverse())).toEqual(expected)
})

it.each([
  ["en", ["Walden", "边城"]],
  ["zh", ["边城", "Walden"]],
])("puts titles in the script of language %s first", (language, expected) => {
  expect(sortColumn("title", [...expected].reverse(), language)).toEqual(expected)
})

it.each([
  ["by surname", ["Virginia Adams", "Martin Luther King Jr.", "Mill, John", "Henry D. Thoreau"]],
  ["by the first of several", ["Daniel Kahneman & Amos Tversky", "Herman Melville"]],
  ["in Chinese by the surname's pinyin", ["[清] 曹雪芹", "鲁迅", "【美】亨利·梭罗", "余华"]],
  ["before a missing one", ["Zeno", "余华", null]],
])("sorts authors %s", (_, expected) => {
  expect(sortColumn("author", [...expected].reverse())).toEqual(expected)
})

it("sorts the books of one author by title", () => {
  const books = ["Walking", "Cape Cod"].map(title => ({ title, author: "Thoreau" }))

  expect(sortBooks(books, "author", "en")).toMatchObject([{ title: "Cape Cod" }, {}])
})

import { findWords } from "@margent/shared"
import fc from "fast-check"
import { expect, it } from "vitest"

import { replaceWord } from "./replaceWord"

const textArbitrary = fc
  .array(
    fc.tuple(
      fc.constantFrom("a", "the", "don't", "12", "学"),
      fc.constantFrom(" ", ", ", ". ", "\n", "\n\n", " (", ") ", "，")
    ),
    { minLength: 1 }
  )
  .map(pairs => pairs.flat().join(""))

function listWords(text) {
  return findWords(text).map(({ start, end }) => text.slice(start, end))
}

it("replaces only the given range", () => {
  expect(replaceWord("Mark, Mark.", { start: 6, end: 10 }, "Marx")).toBe("Mark, Marx.")
})

it.each([
  ["a X b", "a b"],
  ["X b", "b"],
  ["a X", "a"],
  ["a X.", "a."],
  ["a, X, b", "a, b"],
  ["a, X.", "a."],
  ["a. X. b", "a. b"],
  ["X. b", "b"],
  ["X, b", "b"],
  ["“X b”", "“b”"],
  ["(a X)", "(a)"],
  ["学X习", "学习"],
  ["学，X。", "学。"],
  ["a\nX\nb", "a\nb"],
  ["a\nX?\n\nb", "a\n\nb"],
  ["a\n\nX", "a"],
  ["X!", ""],
])("removing X from %j leaves %j", (text, expectedText) => {
  const start = text.indexOf("X")

  expect(replaceWord(text, { start, end: start + 1 }, "")).toBe(expectedText)
})

it("keeps every other word when it removes one", () => {
  const property = fc.property(textArbitrary, fc.nat(), (text, seed) => {
    const ranges = findWords(text)
    const removedIndex = seed % ranges.length

    expect(listWords(replaceWord(text, ranges[removedIndex], ""))).toEqual(
      listWords(text).filter((_word, index) => index !== removedIndex)
    )
  })
  fc.assert(property)
})

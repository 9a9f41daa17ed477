import fc from "fast-check"
import { expect, it } from "vitest"

import { createCharacters } from "../../test/fixtures"
import { selectWords } from "./selectWords"

function selectTexts(text, ...spans) {
  return selectWords(0, createCharacters(text), spans).map(({ startIndex, endIndex }) =>
    text.slice(startIndex, endIndex)
  )
}

it("selects the words that are at least half covered", () => {
  expect(selectTexts("went into the woods", { start: 30, end: 170 })).toEqual(["into the woods"])
})

it("selects single Chinese characters with their closing punctuation", () => {
  expect(selectTexts("本没有路，走的人", { start: 10, end: 40 })).toEqual(["没有路，"])
})

it("starts a selection after a dash", () => {
  expect(selectTexts("life—living", { start: 50, end: 110 })).toEqual(["living"])
})

it("never cuts an English word", () => {
  const text = "to front only the essential facts"
  fc.assert(
    fc.property(fc.nat(330), fc.nat(330), (start, length) => {
      const words = selectTexts(text, { start, end: start + length }).flatMap(part =>
        part.split(" ")
      )

      expect(text.split(" ")).toEqual(expect.arrayContaining(words))
    })
  )
})

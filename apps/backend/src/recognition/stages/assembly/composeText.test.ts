import { findWords } from "@margent/shared"
import fc from "fast-check"
import { expect, it } from "vitest"

import { composeText } from "./composeText"

function createSourceLine(text, breakBefore = "wrap") {
  return { text, words: findWords(text), breakBefore }
}

function getTexts(text, ranges) {
  return ranges.map(({ start, end }) => text.slice(start, end))
}

it("joins lines by their kind of break", () => {
  const { text, paragraphs } = composeText([
    createSourceLine("The tide"),
    createSourceLine("goes out,"),
    createSourceLine("And leaves", "line"),
    createSourceLine("By spring", "paragraph"),
  ])

  expect(text).toBe("The tide goes out,\nAnd leaves\n\nBy spring")
  expect(getTexts(text, paragraphs)).toEqual(text.split("\n\n"))
})

it.each([
  ["live delib-", "erately ;", ["live", "delib", "erately"]],
  ["but one-", "half", ["but", "one-", "half"]],
  ["路 ,", "𠮷 野", ["路", "𠮷", "野"]],
])("locates the words of %s and %s", (first, second, expected) => {
  const { text, words } = composeText([createSourceLine(first), createSourceLine(second)])

  expect(getTexts(text, words)).toEqual(expected)
})

it("keeps the letters of every word", () => {
  const lineTexts = fc.array(fc.stringMatching(/^[ab1路人 ,.;()“-]{0,12}$/), { maxLength: 5 })
  const removeHyphen = word => word.replace(/-$/, "")
  fc.assert(
    fc.property(lineTexts, texts => {
      const { text, words } = composeText(texts.map(lineText => createSourceLine(lineText)))

      const expected = texts.flatMap(lineText => getTexts(lineText, findWords(lineText)))
      expect(getTexts(text, words).map(removeHyphen)).toEqual(expected)
    })
  )
})

import fc from "fast-check"
import { expect, it } from "vitest"

import { getSearchTerms } from "./searchText"
import { createSnippet, selectMarkdownSnippetText, selectSnippetText } from "./snippet"

function formatSnippet(text, query, fontScale = 1) {
  return createSnippet(text, getSearchTerms(query), fontScale)
    .map(segment => (segment.isMatch ? `[${segment.text}]` : segment.text))
    .join("")
}

it.each([
  ["Un Café noir", "cafe", "Un [Café] noir"],
  ["cafe\u0301s", "cafe", "[cafe\u0301]s"],
  ["ﬁne… day", "day fi", "[ﬁ]ne… [day]"],
  ["😀我爱读书", "读", "😀我爱[读]书"],
  ["One\n\nand one", "one", "[One] and [one]"],
  ["Of quiet,  desperation.", '"quiet desperation"', "Of [quiet, desperation]."],
  ["他说：“人的靈\n魂”", "《灵魂》", "他说：“人的[靈 魂]”"],
  ["I don’t know", "dont know", "I [don’t] [know]"],
])("marks %j for %j as %j", (text, query, expected) => {
  expect(formatSnippet(text, query)).toBe(expected)
})

it("starts at a word shortly before a late match", () => {
  const text = "I went to the woods because I wished to live deliberately"

  expect(formatSnippet(text, "deliberately")).toBe("…I wished to live [deliberately]")
})

it("starts closer to a late match in large text, whose lines hold fewer words", () => {
  const text = "I went to the woods because I wished to live deliberately"

  expect(formatSnippet(text, "deliberately", 2)).toBe("…to live [deliberately]")
})

it("marks a match for any query that is part of the text", () => {
  const textArbitrary = fc.string({ unit: "grapheme", maxLength: 60, size: "max" })
  fc.assert(
    fc.property(textArbitrary, textArbitrary, textArbitrary, (before, query, after) => {
      const terms = getSearchTerms(query)
      fc.pre(terms.length > 0)
      expect(createSnippet(before + query + after, terms).some(part => part.isMatch)).toBe(true)
    })
  )
})

it.each([
  ["saved", "A saved text"],
  ["typed", "A typed text"],
  ["text", "A typed text"],
])("for %j shows %j of a block with a draft", (term, expected) => {
  expect(selectSnippetText("A saved text", "A typed text", [term])).toBe(expected)
})

it.each([
  ["", "His main thesis"],
  ["main", "His [main] thesis"],
  ["thesis", "His main [thesis]"],
  ["kapital", "His **main** [[[Kapital]|thesis]]"],
])("for %j shows a Markdown thought as %j", (query, expected) => {
  const text = selectMarkdownSnippetText("His **main** [[Kapital|thesis]]", getSearchTerms(query))

  expect(formatSnippet(text, query)).toBe(expected)
})

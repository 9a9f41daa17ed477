import { expect, it } from "vitest"

import { joinCharacters } from "../../language/characterClasses"
import { createCharacters } from "../../test/fixtures"
import { removeUnclosedQuotes, unifyQuoteStyle } from "./quoteStyle"

it.each([
  ["curly", `"I'll go," he said`, "“I’ll go,” he said"],
  ["curly", `他叫它"路"。`, "他叫它“路”。"],
  ["straight", "“I’ll go”", `"I'll go"`],
])("gives %s marks to %s", (quoteStyle, text, expected) => {
  const [line] = unifyQuoteStyle([{ quoteStyle, characters: createCharacters(text) }])

  expect(joinCharacters(line.characters)).toBe(expected)
})

it.each([
  ["‘The boy’s kite", "The boy’s kite"],
  ["‘The kite,’ he said", "‘The kite,’ he said"],
])("keeps an unread opening mark only if it is closed: %s", (text, expected) => {
  const [line] = removeUnclosedQuotes([
    { characters: createCharacters(text, { 0: { isInkOnly: true } }) },
  ])

  expect(joinCharacters(line.characters)).toBe(expected)
})

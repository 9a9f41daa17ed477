import fc from "fast-check"
import { expect, it } from "vitest"

import { joinCharacters } from "../../../language/characterClasses"
import { createCharacters } from "../../../test/fixtures"
import { restoreSpaces } from "./restoreSpaces"

const WORD_GAP = { gapWidth: 0.2, spaceProbability: 0.1 }

function restoreText(text, overrides) {
  return joinCharacters(restoreSpaces(createCharacters(text, overrides)))
}

it("splits words at gaps in the ink", () => {
  expect(restoreText("tolivedeep", { 2: WORD_GAP, 6: WORD_GAP })).toBe("to live deep")
})

it("adds the space after punctuation", () => {
  expect(restoreText("life,living.Still")).toBe("life, living. Still")
})

it.each(["thumbwise", "example.org", "1,000", "U.S.A."])("keeps %s without a gap", text => {
  expect(restoreText(text)).toBe(text)
})

it("changes nothing but spaces", () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[a-zA-Z,.'-]{1,30}$/), fc.nat(30), (text, gapIndex) => {
      expect(restoreText(text, { [gapIndex]: WORD_GAP }).replaceAll(" ", "")).toBe(text)
    })
  )
})

it("inserts no space between a function name and its parenthesis", () => {
  const characters = createCharacters("f(x)", { 1: { gapWidth: 0.25, spaceProbability: 0.3 } })

  expect(joinCharacters(restoreSpaces(characters))).toBe("f(x)")
})

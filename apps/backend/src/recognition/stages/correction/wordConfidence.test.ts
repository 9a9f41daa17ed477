import { expect, it } from "vitest"

import { createCharacters } from "../../test/fixtures"
import { assessWord } from "./wordConfidence"

function createUncertainCharacter(text) {
  return { confidence: 0.6, candidates: [{ text, probability: 0.4 }] }
}

it.each([
  ["a letter that may make another word", "cat", { 0: createUncertainCharacter("e") }, "eat"],
  ["a word that lost a letter", "fngers", { 0: { confidence: 0.8 } }, "fingers"],
  ["an uncertain Han character", "入", { 0: createUncertainCharacter("人") }, "人"],
])("flags %s and offers the other reading", (_, text, overrides, expected) => {
  expect(assessWord(createCharacters(text, overrides))).toEqual({
    isLowConfidence: true,
    alternatives: [expected],
  })
})

it.each([
  ["a confident name that the lexicon lacks", "Zilpha", {}],
  ["a letter whose other reading makes no word", "cloud", { 0: createUncertainCharacter("e") }],
])("does not flag %s", (_, text, overrides) => {
  expect(assessWord(createCharacters(text, overrides)).isLowConfidence).toBe(false)
})

it("judges a part of a divided word by the whole word", () => {
  const part = createCharacters("challeng", { 0: { confidence: 0.8 } })

  expect(assessWord(part, { head: "", tail: "ing" }).isLowConfidence).toBe(false)
})

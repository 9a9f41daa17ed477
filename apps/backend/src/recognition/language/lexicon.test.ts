import { expect, it } from "vitest"

import { getSum } from "../statistics"
import { getWordProbabilities, isKnownWord } from "./lexicon"

it.each(["The", "color", "colour", "didn't", "London", "semiotics"])("knows %s", word => {
  expect(isKnownWord(word)).toBe(true)
})

it.each(["tion", "ment", "ture", "tbe"])("does not take %s for a word", fragment => {
  expect(isKnownWord(fragment)).toBe(false)
})

it("has probabilities that add up to 1", () => {
  expect(getSum([...getWordProbabilities().values()])).toBeCloseTo(1)
})

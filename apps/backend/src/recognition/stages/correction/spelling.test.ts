import { expect, it } from "vitest"

import { joinCharacters } from "../../language/characterClasses"
import { createCharacters } from "../../test/fixtures"
import { correctSpelling } from "./spelling"
import { assessWord } from "./wordConfidence"

const LETTER_HEIGHT_PX = 20
const DIGIT_WIDTH_PX = 12

/** `bottoms` are the distances of the digits' ink from the baseline, in letter heights. */
function assessNumber(text, bottoms) {
  const characters = [...text].map((digit, index) => ({
    text: digit,
    confidence: 1,
    start: index * DIGIT_WIDTH_PX,
    end: (index + 1) * DIGIT_WIDTH_PX,
  }))
  const shapes = characters.map(({ start, end }, index) => ({
    start,
    end,
    bottom: bottoms[index],
    top: 1,
  }))
  return assessWord(correctSpelling(characters, { shapes, letterHeight: LETTER_HEIGHT_PX }))
}

it("flags a number whose last digit is raised and offers the number without it", () => {
  expect(assessNumber("309", [0, 0, 0.5])).toEqual({ isLowConfidence: true, alternatives: ["30"] })
})

it("does not flag a number on the baseline", () => {
  expect(assessNumber("309", [0, 0, 0]).isLowConfidence).toBe(false)
})

it("leaves out a note number whose middle digit was read as a plain one", () => {
  const ink = { shapes: [], letterHeight: LETTER_HEIGHT_PX }

  expect(joinCharacters(correctSpelling(createCharacters("it.¹2⁶"), ink))).toBe("it.")
})

it.each([
  ["the phone, He left", 0.1, "the phone. He left"],
  ["the phone, Meg said", 0.001, "the phone, Meg said"],
  ["the phone, I think", 0.1, "the phone, I think"],
  ["the phone, he said", 0.1, "the phone, he said"],
])("turns %s with a period's probability of %d into %s", (text, probability, expected) => {
  const characters = createCharacters(text, { 9: { candidates: [{ text: ".", probability }] } })

  expect(joinCharacters(correctSpelling(characters, { shapes: [] }))).toBe(expected)
})

it("keeps one of two apostrophes inside a word", () => {
  expect(joinCharacters(correctSpelling(createCharacters("We'’ll go"), { shapes: [] }))).toBe(
    "We'll go"
  )
})

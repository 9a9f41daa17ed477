import { expect, it } from "vitest"

import { createCharacters } from "../../test/fixtures"
import { findLowConfidenceSpans } from "./lowConfidenceSpans"

const OPTIONS = {
  targetSpans: [{ start: 0, end: Infinity }],
  lineHeight: 30,
  hasRareCharacters: false,
  previousLineText: "",
}

it("skips a confident name that the lexicon lacks", () => {
  expect(findLowConfidenceSpans(createCharacters("said Zilpha to me"), OPTIONS)).toEqual([])
})

it("returns a word that lost a ligature", () => {
  expect(findLowConfidenceSpans(createCharacters("ten fngers or"), OPTIONS)).toEqual([
    { start: 30, end: 110 },
  ])
})

it("skips a confident rare word", () => {
  expect(findLowConfidenceSpans(createCharacters("the interphone"), OPTIONS)).toEqual([])
})

it("returns a rare word with a slightly uncertain letter", () => {
  const characters = createCharacters("interphone", { 3: { confidence: 0.96 } })

  expect(findLowConfidenceSpans(characters, OPTIONS)).toHaveLength(1)
})

it("returns a confident word that one more letter makes a known one", () => {
  expect(findLowConfidenceSpans(createCharacters("solitde"), OPTIONS)).toHaveLength(1)
})

it("skips a low-confidence word outside targetSpans", () => {
  const options = { ...OPTIONS, targetSpans: [{ start: 0, end: 30 }] }

  expect(findLowConfidenceSpans(createCharacters("ten fngers or"), options)).toEqual([])
})

it("skips the second part of a known word that wraps", () => {
  const options = { ...OPTIONS, previousLineText: "to live de-" }

  expect(findLowConfidenceSpans(createCharacters("liberately"), options)).toEqual([])
})

it("returns a letter whose alternative gives another word", () => {
  const characters = createCharacters("cat", {
    0: { confidence: 0.6, candidates: [{ text: "e" }] },
  })

  expect(findLowConfidenceSpans(characters, OPTIONS)).toHaveLength(1)
})

it("skips a letter whose alternative gives no word", () => {
  const characters = createCharacters("cloud", {
    0: { confidence: 0.6, candidates: [{ text: "e" }] },
  })

  expect(findLowConfidenceSpans(characters, OPTIONS)).toEqual([])
})

it("returns an uncertain letter that may stand for two", () => {
  const characters = createCharacters("god", {
    1: { confidence: 0.85, candidates: [{ text: "c" }] },
  })

  expect(findLowConfidenceSpans(characters, OPTIONS)).toHaveLength(1)
})

it("returns an uncertain word whose letters are compressed", () => {
  const characters = createCharacters("cloud", {
    0: { confidence: 0.85, candidates: [{ text: "e" }] },
  })

  expect(findLowConfidenceSpans(characters, { ...OPTIONS, lineHeight: 60 })).toHaveLength(1)
})

it("returns a Chinese character of low confidence", () => {
  const characters = createCharacters("走的入多了", { 2: { confidence: 0.6 } })

  expect(findLowConfidenceSpans(characters, OPTIONS)).toEqual([{ start: 20, end: 30 }])
})

it("skips a Han character whose alternative would break a word", () => {
  const characters = createCharacters("为什么", {
    1: { confidence: 0.7, candidates: [{ text: "仟" }] },
  })

  expect(findLowConfidenceSpans(characters, OPTIONS)).toEqual([])
})

it.each([
  ["好！", "!"],
  ["he said'", "’"],
])("skips the last mark of %s when its alternative is the other form %s", (text, otherForm) => {
  const characters = createCharacters(text, {
    [text.length - 1]: { confidence: 0.5, candidates: [{ text: otherForm, probability: 0.45 }] },
  })

  expect(findLowConfidenceSpans(characters, OPTIONS)).toEqual([])
})

it("returns all of a Traditional Chinese line", () => {
  const spans = findLowConfidenceSpans(createCharacters("我們的日子"), {
    ...OPTIONS,
    hasRareCharacters: true,
  })

  expect(spans).toEqual([{ start: -Infinity, end: Infinity }])
})

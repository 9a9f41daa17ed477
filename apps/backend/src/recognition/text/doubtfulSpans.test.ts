import { expect, it } from "vitest"

import { createCharacters } from "../test/fixtures"
import { findDoubtfulSpans } from "./doubtfulSpans"

const OPTIONS = {
  targetSpans: [{ start: 0, end: Infinity }],
  lineHeight: 30,
  isTraditional: false,
  previousLineText: "",
}

it("trusts a confident name that the lexicon lacks", () => {
  expect(findDoubtfulSpans(createCharacters("said Zilpha to me"), OPTIONS)).toEqual([])
})

it("doubts a word that lost a ligature", () => {
  expect(findDoubtfulSpans(createCharacters("ten fngers or"), OPTIONS)).toEqual([
    { start: 30, end: 110 },
  ])
})

it("skips a doubtful word outside targetSpans", () => {
  const options = { ...OPTIONS, targetSpans: [{ start: 0, end: 30 }] }

  expect(findDoubtfulSpans(createCharacters("ten fngers or"), options)).toEqual([])
})

it("trusts the second part of a known word that wraps", () => {
  const options = { ...OPTIONS, previousLineText: "to live de-" }

  expect(findDoubtfulSpans(createCharacters("liberately"), options)).toEqual([])
})

it("doubts a letter whose alternative gives another word", () => {
  const characters = createCharacters("cat", { 0: { confidence: 0.6, alternativeText: "e" } })

  expect(findDoubtfulSpans(characters, OPTIONS)).toHaveLength(1)
})

it("trusts a letter whose alternative gives no word", () => {
  const characters = createCharacters("cloud", { 0: { confidence: 0.6, alternativeText: "e" } })

  expect(findDoubtfulSpans(characters, OPTIONS)).toEqual([])
})

it("doubts an uncertain letter that may stand for two", () => {
  const characters = createCharacters("god", { 1: { confidence: 0.85, alternativeText: "c" } })

  expect(findDoubtfulSpans(characters, OPTIONS)).toHaveLength(1)
})

it("doubts an uncertain word whose letters are compressed", () => {
  const characters = createCharacters("cloud", { 0: { confidence: 0.85, alternativeText: "e" } })

  expect(findDoubtfulSpans(characters, { ...OPTIONS, lineHeight: 60 })).toHaveLength(1)
})

it("doubts a Chinese character of low confidence", () => {
  const characters = createCharacters("走的入多了", { 2: { confidence: 0.6 } })

  expect(findDoubtfulSpans(characters, OPTIONS)).toEqual([{ start: 20, end: 30 }])
})

it("doubts all of a Traditional Chinese line", () => {
  const spans = findDoubtfulSpans(createCharacters("我們的日子"), {
    ...OPTIONS,
    isTraditional: true,
  })

  expect(spans).toEqual([{ start: -Infinity, end: Infinity }])
})

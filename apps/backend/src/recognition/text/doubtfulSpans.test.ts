import { expect, it } from "vitest"

import { createCharacters } from "../test/fixtures"
import { findDoubtfulSpans } from "./doubtfulSpans"

it("trusts a confident name that the lexicon lacks", () => {
  expect(findDoubtfulSpans(createCharacters("said Zilpha to me"), 0)).toEqual([])
})

it("doubts a word that lost a ligature", () => {
  expect(findDoubtfulSpans(createCharacters("ten fngers or"), 0)).toEqual([{ start: 30, end: 110 }])
})

it("doubts a Chinese character of low confidence", () => {
  const characters = createCharacters("走的入多了", { 2: { confidence: 0.6 } })

  expect(findDoubtfulSpans(characters, 0)).toEqual([{ start: 20, end: 30 }])
})

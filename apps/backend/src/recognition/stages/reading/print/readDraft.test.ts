import { describe, expect, it } from "vitest"

import { createCharacters } from "../../../test/fixtures"
import { findUnconfirmedWords, findUnconfirmedEnds } from "./readDraft"

describe("findUnconfirmedWords", () => {
  it("skips known words and punctuation of high confidence", () => {
    const draft = createCharacters("It was not far, I said.", { 4: { confidence: 0.95 } })

    expect(findUnconfirmedWords(draft)).toEqual([])
  })

  it("returns a word of low confidence with its spaces", () => {
    const draft = createCharacters("the old mill", { 5: { confidence: 0.6 } })

    expect(findUnconfirmedWords(draft)).toEqual([{ start: 30, end: 80 }])
  })

  it("returns both words beside a space of low confidence", () => {
    const draft = createCharacters("a part of it", { 1: { confidence: 0.6 } })

    expect(findUnconfirmedWords(draft)).toHaveLength(2)
  })

  it("needs a higher confidence for a comma", () => {
    const draft = createCharacters("the base, then", { 8: { confidence: 0.95 } })

    expect(findUnconfirmedWords(draft)).toHaveLength(1)
  })

  it.each(["caf\ufffd", "400", "sOlar", "w", "Zilpha", "sen", "isn’t"])(
    "returns %s at any confidence",
    word => {
      expect(findUnconfirmedWords(createCharacters(`the ${word} is`))).toHaveLength(1)
    }
  )
})

describe("findUnconfirmedEnds", () => {
  const DRAFT = createCharacters("people who a")

  it("returns the last word", () => {
    expect(findUnconfirmedEnds(DRAFT, { start: -5, end: 130 }, 30)).toEqual([
      { start: 100, end: Infinity },
    ])
  })

  it("also returns the first word when the line starts well before it", () => {
    expect(findUnconfirmedEnds(DRAFT, { start: -30, end: 130 }, 30)).toHaveLength(2)
  })

  it("returns the whole span of an empty draft", () => {
    expect(findUnconfirmedEnds([], { start: -5, end: 130 }, 30)).toEqual([{ start: -5, end: 130 }])
  })
})

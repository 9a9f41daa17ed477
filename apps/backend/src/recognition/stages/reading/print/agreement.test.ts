import { expect, it } from "vitest"

import { createCharacters } from "../../../test/fixtures"
import { raiseAgreedConfidences } from "./agreement"

const UNCERTAIN = { confidence: 0.8, candidates: [{ text: "c", probability: 0.2 }] }

it("multiplies the error probabilities of a letter in a word that both recognizers read", () => {
  const reading = createCharacters("seen", { 1: UNCERTAIN })

  expect(raiseAgreedConfidences(reading, reading)[1]).toMatchObject({
    confidence: expect.closeTo(0.96),
    candidates: [{ text: "c", probability: expect.closeTo(0.04) }],
  })
})

it("leaves the letters of a word that the draft spells differently", () => {
  const reading = createCharacters("sen", { 1: UNCERTAIN })

  expect(raiseAgreedConfidences(reading, createCharacters("seen"))).toEqual(reading)
})

it("leaves a mark", () => {
  const reading = createCharacters("seen,", { 4: UNCERTAIN })

  expect(raiseAgreedConfidences(reading, reading)[4]).toEqual(reading[4])
})

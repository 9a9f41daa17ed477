import { expect, it } from "vitest"

import { assessWord } from "./wordConfidence"

/** "whale" always leads "whsle" by the same score. */
function assessWhale({ logLikelihood, competitorLogLikelihood }) {
  return assessWord("whale", [
    { text: "whale", logLikelihood, score: -2 },
    { text: "whsle", logLikelihood: competitorLogLikelihood, score: -5 },
  ])
}

it("does not flag a word that the recognizers prefer", () => {
  const assessment = assessWhale({ logLikelihood: -1, competitorLogLikelihood: -2 })

  expect(assessment.isLowConfidence).toBe(false)
})

it("flags a word that only the word prior prefers", () => {
  const assessment = assessWhale({ logLikelihood: -10, competitorLogLikelihood: -1 })

  expect(assessment).toMatchObject({ isLowConfidence: true, alternatives: ["whsle"] })
})

it("flags a word that leads its competitors but fits the ink badly", () => {
  const assessment = assessWhale({ logLikelihood: -20, competitorLogLikelihood: -21 })

  expect(assessment.isLowConfidence).toBe(true)
})

it("lists an alternative once, whatever its letter case and punctuation", () => {
  const hypotheses = ["new", "View,", "view", "...", "New!"].map(text => ({
    text,
    logLikelihood: -1,
    score: -1,
  }))

  expect(assessWord("new", hypotheses).alternatives).toEqual(["View"])
})

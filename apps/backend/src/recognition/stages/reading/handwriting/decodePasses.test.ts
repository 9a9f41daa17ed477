import fc from "fast-check"
import { expect, it } from "vitest"

import { decodePasses } from "./decodePasses"
import { getEnglishModel } from "../../../language/languageModel"
import { createSteps } from "./test/ctcSteps"

function decodeText(...passes) {
  return decodePasses(passes, getEnglishModel()).text
}

it("prefers an English word where a letter has low confidence", () => {
  expect(decodeText(createSteps("mar", { q: 0.7, g: 0.3 }, "in"))).toBe("margin")
})

it("keeps an unknown word that was read with confidence", () => {
  expect(decodeText(createSteps("Kierkegaar", { d: 0.999, t: 0.001 }))).toBe("Kierkegaard")
})

it("chooses between two words by the previous word", () => {
  const ambiguousWord = ["c", { a: 0.5, u: 0.5 }, "p"]

  expect(decodeText(createSteps("coffee ", ...ambiguousWord))).toBe("coffee cup")
  expect(decodeText(createSteps("baseball ", ...ambiguousWord))).toBe("baseball cap")
})

it("follows the more certain of two passes", () => {
  const passes = [createSteps("p. ", { 1: 0.6, 7: 0.4 }), createSteps("p. ", { 7: 0.95, 1: 0.05 })]

  expect(decodeText(...passes)).toBe("p. 7")
})

it("returns certain characters unchanged", () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[a-cA-C1'?路人]{0,12}$/), text => {
      expect(decodeText(createSteps(text))).toBe(text)
    })
  )
})

it("prefers an American spelling to an unknown word", () => {
  expect(decodeText(createSteps("col", { e: 0.9, o: 0.1 }, "r"))).toBe("color")
})

it("prefers a letter to a somewhat more probable digit inside a word", () => {
  expect(decodeText(createSteps("al", { 5: 0.7, s: 0.3 }, "o"))).toBe("also")
})

it("keeps a word that one of two passes drops", () => {
  const incompletePass = createSteps("very", ...Array(10).fill({ "": 1 }))

  expect(decodeText(incompletePass, createSteps("very important"))).toBe("very important")
})

it("takes a letter's case from its most probable step", () => {
  expect(decodeText(createSteps({ "": 0.99, w: 0.01 }, { W: 0.99, "": 0.01 }, "hy"))).toBe("Why")
})

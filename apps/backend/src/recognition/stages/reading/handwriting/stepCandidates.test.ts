import { expect, it } from "vitest"

import { restrictCandidates } from "./stepCandidates"
import { createSteps } from "./test/ctcSteps"

function getTexts(probabilities, language) {
  const [candidates] = createSteps(probabilities)
  return restrictCandidates(candidates, language).map(candidate => candidate.text)
}

it("removes Han characters for English", () => {
  expect(getTexts({ 十: 0.9, t: 0.1 }, "en")).toEqual(["t"])
})

it("prefers a Han character to a somewhat more probable letter for Chinese", () => {
  expect(getTexts({ t: 0.7, 十: 0.3 }, "zh")).toEqual(["十", "t"])
})

it("keeps a clear Latin letter for Chinese", () => {
  expect(getTexts({ A: 0.999, 人: 0.001 }, "zh")[0]).toBe("A")
})

it("favors neither script for mixed", () => {
  expect(getTexts({ t: 0.6, 十: 0.4 }, "mixed")[0]).toBe("t")
  expect(getTexts({ 十: 0.6, t: 0.4 }, "mixed")[0]).toBe("十")
})

it("adds up the forms of one letter", () => {
  expect(getTexts({ a: 0.4, O: 0.3, o: 0.2, ö: 0.1 }, "en")).toEqual(["O", "a"])
})

it("reads a round w, which the recognizer takes for an omega, as a Latin letter", () => {
  expect(getTexts({ ω: 1 }, "en")).toEqual(["w"])
})

it("maps full-width punctuation to ASCII for English", () => {
  expect(getTexts({ "？": 1 }, "en")).toEqual(["?"])
})

it.each(["★", "☆", "*", "✓", "√", "{", "[", "|"])("turns %s into a blank", sign => {
  expect(getTexts({ [sign]: 1 }, "mixed")).toEqual([""])
})

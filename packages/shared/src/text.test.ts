import { expect, it } from "vitest"

import { joinWrappedLines } from "./text"

const KNOWN_WORDS = ["deliberately", "may", "be", "maybe", "wood", "chopper"]

it.each([
  ["to live", "deep", "to live deep"],
  ["quiet des-", "peration", "quiet desperation"],
  ["but one-", "half of", "but one-half of"],
  ["a self-", "ish man", "a selfish man"],
  ["the so-", "called comforts", "the so-called comforts"],
  ["an un-", "known shore", "an unknown shore"],
  ["her mother-", "in-law", "her mother-in-law"],
  ["face-to-", "face", "face-to-face"],
  ["self-in-", "terest", "self-interest"],
  ["a non-", "English word", "a non-English word"],
  ["from 1845-", "1847", "from 1845-1847"],
  ["un rendez-", "vous", "un rendez-vous"],
  ["die Vor-", "und Nachteile", "die Vor- und Nachteile"],
  ["life—", "living", "life—living"],
  ["小道のよう", "なものだ", "小道のようなものだ"],
  ["本没有路，", "走的人", "本没有路，走的人"],
])("joins %s and %s without a word list", (text, nextLine, expected) => {
  expect(joinWrappedLines(text, nextLine)).toBe(expected)
})

it.each([
  ["live delib-", "erately, to", "live deliberately, to"],
  ["live delib", "erately", "live deliberately"],
  ["may", "be so", "may be so"],
  ["a wood-", "chopper", "a wood-chopper"],
])("joins %s and %s with a word list", (text, nextLine, expected) => {
  expect(joinWrappedLines(text, nextLine, word => KNOWN_WORDS.includes(word))).toBe(expected)
})

import { TEXTS } from "@margent/samples/texts"
import { expect, it } from "vitest"

import { isTraditionalChinese, preferTraditional } from "./traditionalChinese"

it.each([
  ["peachBlossomSpring", true],
  ["oldHome", false],
  ["walden", false],
])("classifies %s as Traditional: %s", (name, expected) => {
  expect(isTraditionalChinese(TEXTS[name])).toBe(expected)
})

it.each([
  ["远", "遠", "遠"],
  ["里", "裡", "里"],
  ["·", "，", "，"],
])("of the candidates %s and %s prefers %s", (bestText, otherText, expected) => {
  const candidates = [
    { text: bestText, probability: 0.8 },
    { text: otherText, probability: 0.2 },
  ]

  expect(preferTraditional(candidates)[0].text).toBe(expected)
})

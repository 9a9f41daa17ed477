import { expect, it } from "vitest"

import { restorePunctuation } from "./restorePunctuation"

const BLANK_STEP = [
  { text: "", probability: 0.9 },
  { text: "，", probability: 0.1 },
]

it.each([
  ["fills an unread cell with its most probable mark", "有...路.......走...的", "有路，走的"],
  ["adds nothing between adjoining characters", "有...路....走...的", "有路走的"],
])("%s", (_, path, expected) => {
  const steps = [...path].map(text => (text === "." ? BLANK_STEP : [{ text, probability: 1 }]))

  const texts = restorePunctuation(steps).map(([best]) => best.text)

  expect(texts.join("")).toBe(expected)
})

import { TEXTS } from "@margent/samples/texts"
import { expect, it } from "vitest"

import { isTraditionalChinese } from "./traditionalChinese"

it.each([
  ["peachBlossomSpring", true],
  ["oldHome", false],
  ["walden", false],
])("classifies %s as Traditional: %s", (name, expected) => {
  expect(isTraditionalChinese(TEXTS[name])).toBe(expected)
})

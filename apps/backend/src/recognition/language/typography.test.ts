import { expect, it } from "vitest"

import { normalizeTypography } from "./typography"

it.each([
  ["removes spaces from Chinese", "走的 人多了， 也便", "走的人多了，也便"],
  ["widens punctuation in Chinese", "那是谁?又藏在(何处)呢", "那是谁？又藏在（何处）呢"],
  [
    "keeps numbers and English inside Chinese",
    "八千多8,000日子old home",
    "八千多8,000日子old home",
  ],
  ["widens the tilde of a range in Chinese", "过了2~3个日子", "过了2～3个日子"],
  ["removes the space before an English semicolon", "like ants ; though", "like ants; though"],
  ["adds the space after a comma between words", "so dear,nor (x,y)", "so dear, nor (x,y)"],
  ["keeps a spaced ellipsis", "so dear . . . nor", "so dear . . . nor"],
  ["drops the previous clause's comma", "，走的人多了", "走的人多了"],
])("%s", (_, text, expected) => {
  expect(normalizeTypography(text)).toBe(expected)
})

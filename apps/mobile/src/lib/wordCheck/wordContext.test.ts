import { expect, it } from "vitest"

import { splitAtWords } from "./wordContext"

function splitAtMarx(text, maxLeadLength) {
  const start = text.indexOf("Marx")
  const word = { id: "word", start, end: start + 4, text: "Marx" }
  return splitAtWords(text, [word], start, maxLeadLength).map(segment => segment.text)
}

it("keeps a short text whole", () => {
  expect(splitAtMarx("compare Marx on", 30)).toEqual(["compare ", "Marx", " on"])
})

it("starts a long text at a whole word", () => {
  expect(splitAtMarx("we should compare Marx", 10)).toEqual(["… ", "compare ", "Marx"])
})

it("starts at the word's own line", () => {
  expect(splitAtMarx("a\n\nb\n\nMarx", 30)).toEqual(["… ", "Marx"])
})

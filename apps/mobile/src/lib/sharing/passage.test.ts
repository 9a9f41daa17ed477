import { describe, expect, it } from "vitest"

import { createPassage, detectLanguage } from "./passage"

const BOOK = { title: "Walden", author: null }
const NOTE = {
  excerptText: "First.\r\n \r\n\r\nSecond *line*\r\nof verse.",
  excerptDraft: null,
  thoughtText: "**Private**",
  thoughtDraft: null,
}
const OPTIONS = { passageIndex: null, includesThought: false }

describe("createPassage", () => {
  it("keeps the author's characters and lines", () => {
    expect(createPassage(BOOK, NOTE, OPTIONS).text).toBe("First.\n\nSecond *line*\nof verse.")
  })

  it("takes one passage by its index", () => {
    expect(createPassage(BOOK, NOTE, { ...OPTIONS, passageIndex: 0 }).text).toBe("First.")
  })

  it("prefers unsaved text", () => {
    expect(createPassage(BOOK, { ...NOTE, excerptDraft: "Typed" }, OPTIONS).text).toBe("Typed")
  })

  it.each([
    [false, ""],
    [true, "Private"],
  ])("with includesThought %s has the thought %j", (includesThought, expected) => {
    expect(createPassage(BOOK, NOTE, { ...OPTIONS, includesThought }).thought).toBe(expected)
  })
})

it.each([
  ["他把这叫作 serendipity。", "zh"],
  ["Confucius calls this virtue 仁.", "en"],
  ["吾輩は猫である。", "en"],
  ["…", "en"],
])("detects the language of %s", (text, expected) => {
  expect(detectLanguage(text)).toBe(expected)
})

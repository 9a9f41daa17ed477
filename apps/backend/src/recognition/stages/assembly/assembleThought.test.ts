import { findWords } from "@margent/shared"
import { expect, it } from "vitest"

import { createLine } from "../../test/fixtures"
import { assembleThought } from "./assembleThought"

const PAGE = { image: { width: 1000, height: 1000 }, quarterTurnCount: 0 }
const CHARACTER_WIDTH = 10

function createRow(text, { y = 100, confidence = 1, legibility = 5, alternatives = [] } = {}) {
  const words = findWords(text).map(({ start, end }) => ({
    text: text.slice(start, end),
    textOffset: start,
    start: start * CHARACTER_WIDTH,
    end: end * CHARACTER_WIDTH,
    isLowConfidence: alternatives.length > 0,
    alternatives,
  }))
  return { ...createLine({ y }), text, confidence, legibility, words }
}

function getTexts({ text }, ranges) {
  return ranges.map(({ start, end }) => text.slice(start, end))
}

const REMARKS = [[createRow("not sure,"), createRow("but why?", { y: 140 })], [createRow("好句")]]

it("gives each remark the range of its paragraph", () => {
  const thought = assembleThought(PAGE, REMARKS)

  expect(getTexts(thought, thought.remarks)).toEqual(["not sure, but why?", "好句"])
})

it("gives each word its range in the whole text", () => {
  const thought = assembleThought(PAGE, REMARKS)

  expect(getTexts(thought, thought.words)).toEqual(["not", "sure", "but", "why", "好", "句"])
})

it("gives a remark the box around its words", () => {
  const { words, remarks } = assembleThought(PAGE, REMARKS)

  expect(remarks[0]).toMatchObject({
    x: 0.1,
    y: words[0].y,
    w: expect.closeTo(0.08),
    h: expect.closeTo(0.04 + words[0].h),
  })
})

it("keeps the flag and the alternatives of a word", () => {
  const { words } = assembleThought(PAGE, [[createRow("new", { alternatives: ["view"] })]])

  expect(words).toMatchObject([{ isLowConfidence: true, alternatives: ["view"] }])
})

it("leaves an illegible row out of its remark", () => {
  const rows = [createRow("mmw", { confidence: 0.01, legibility: -9 }), createRow("true")]

  expect(assembleThought(PAGE, [rows]).text).toBe("true")
})

it.each([
  [-5, "so true"],
  [5, "so true now"],
])("with a thin row of legibility %d, returns %j", (legibility, expected) => {
  const thinRow = {
    ...createRow("now", { confidence: 0.3, legibility }),
    ...createLine({ y: 130, right: 200, height: 12 }),
  }

  expect(assembleThought(PAGE, [[createRow("so true"), thinRow]]).text).toBe(expected)
})

it("returns no remark for ink that does not read as words", () => {
  const row = createRow("area aside", { confidence: 0.2, legibility: -6 })

  expect(assembleThought(PAGE, [[row]]).text).toBe("")
})

it("keeps a confident reading of words that the prior lacks", () => {
  const row = createRow("Zeitgeist", { confidence: 0.9, legibility: -6 })

  expect(assembleThought(PAGE, [[row]]).text).toBe("Zeitgeist")
})

it("keeps the line of each item of a numbered list", () => {
  const rows = ["1. who is", "speaking", "2. and why"].map(text => createRow(text))

  expect(assembleThought(PAGE, [rows]).text).toBe("1. who is speaking\n2. and why")
})

it.each([
  [["salt", "a loaf of rye bread", "tea", "figs"], "\n"],
  [["this is not", "how it was", "told", "beforehand"], " "],
])("joins the rows %j with %j", (texts, separator) => {
  const rows = texts.map(text => ({
    ...createRow(text),
    ...createLine({ left: 0, right: text.length * CHARACTER_WIDTH, y: 100 }),
  }))

  expect(assembleThought(PAGE, [rows]).text).toBe(texts.join(separator))
})

it.each(["x", "12", "?"])("returns no remark for a lone %s", text => {
  expect(assembleThought(PAGE, [[createRow(text)]])).toEqual({ text: "", words: [], remarks: [] })
})

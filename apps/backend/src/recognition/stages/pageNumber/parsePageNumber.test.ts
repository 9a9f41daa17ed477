import { expect, it } from "vitest"

import { createCharacters } from "../../test/fixtures"
import { parsePageLabel } from "./parsePageNumber"

const WIDE_GAP = { gapWidth: 0.9 }

it.each([
  ["90", {}, "90"],
  ["036", {}, "36"],
  ["— 12 —", {}, "12"],
  ["第45页", {}, "45"],
  ["90 Walden", { 2: WIDE_GAP }, "90"],
  ["90   Walden", { 4: WIDE_GAP }, "90"],
  ["Where I Lived 91", { 13: WIDE_GAP }, "91"],
  ["90.Walden", { 2: WIDE_GAP }, "90"],
  ["WALDEN. 91", { 7: WIDE_GAP }, "91"],
  ["Xiv", {}, "xiv"],
  ["ⅻ", {}, "xii"],
  ["viii Preface", { 4: WIDE_GAP }, "viii"],
  ["Preface ix", { 7: WIDE_GAP }, "ix"],
  ["故乡 | 17", {}, "17"],
])("reads the page number of %s", (text, overrides, expected) => {
  expect(parsePageLabel(createCharacters(text, overrides))).toBe(expected)
})

it.each([
  ["a footnote", "1 See the appendix", {}],
  ["a chapter heading", "Chapter 2", { 7: WIDE_GAP }],
  ["a section number", "2.3 Economy", { 3: WIDE_GAP }],
  ["a low-confidence digit", "90", { 1: { confidence: 0.5 } }],
  ["a stroke that resembles a 1", "1", { 0: { confidence: 0.9 } }],
  ["a line of the text", "算着，八千多8000", { 6: WIDE_GAP }],
  ["a chapter numeral", "II", {}],
  ["a word of Roman digits", "ill", {}],
  ["a numbered heading", "2. Economy", { 2: WIDE_GAP }],
  ["zero", "0", {}],
  ["five digits", "12345", {}],
])("returns null for %s", (_, text, overrides) => {
  expect(parsePageLabel(createCharacters(text, overrides))).toBeNull()
})

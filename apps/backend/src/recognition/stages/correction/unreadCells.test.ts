import { expect, it } from "vitest"

import { createCharacters } from "../../test/fixtures"
import { findUnreadCells } from "./unreadCells"

const ALL_CHARACTERS = createCharacters("平均請求延遲")

/** The third cell, from 20 to 30, has ink but no character. */
function createPrintedLine({ density = 1, ...overrides } = {}) {
  const shapes = ALL_CHARACTERS.map(({ start, end }) => ({
    start,
    end,
    top: 1,
    bottom: 0,
    density,
  }))
  return {
    characters: ALL_CHARACTERS.toSpliced(2, 1),
    ink: { shapes, density: 1 },
    targetSpans: [{ start: 0, end: 60 }],
    excludedSpans: [],
    ...overrides,
  }
}

it("returns a cell with ink but no character", () => {
  expect(findUnreadCells(createPrintedLine())).toEqual([{ start: 20, end: 30 }])
})

it.each([
  ["that was read", { characters: ALL_CHARACTERS }],
  ["with faint ink", { density: 0.2 }],
  ["with handwriting", { excludedSpans: [{ start: 20, end: 30 }] }],
  ["that is not selected", { targetSpans: [{ start: 40, end: 60 }] }],
])("skips a cell %s", (_, overrides) => {
  expect(findUnreadCells(createPrintedLine(overrides))).toEqual([])
})

it("returns a skipped glyph at the start of the line", () => {
  const printedLine = createPrintedLine({ characters: ALL_CHARACTERS.slice(1) })

  expect(findUnreadCells(printedLine)).toEqual([{ start: 0, end: 10 }])
})

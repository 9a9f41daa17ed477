import { expect, it } from "vitest"

import { createLine } from "../../test/fixtures"
import { selectCandidateLines } from "./lineMarks"

const LINES = [50, 150].map((y, lineIndex) => ({ ...createLine({ y }), lineIndex }))

/** Each map has one pixel for each line. */
function createPage({ highlightedText = [0, 0], underlinedText = [0, 0] }) {
  return {
    image: { width: 800, height: 200 },
    maps: { width: 1, height: 2, highlightedText, underlinedText },
  }
}

it("selects only the line with a trace of an underline", () => {
  expect(selectCandidateLines(createPage({ underlinedText: [0, 20] }), LINES)).toEqual([LINES[1]])
})

it("selects every line of a page with a highlight", () => {
  expect(selectCandidateLines(createPage({ highlightedText: [0, 250] }), LINES)).toEqual(LINES)
})

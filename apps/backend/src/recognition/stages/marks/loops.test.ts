import { describe, expect, it } from "vitest"

import { createLine } from "../../test/fixtures"
import { findLoopSpans, isLoopEdge } from "./loops"

const [UPPER_LINE, LINE] = [100, 140].map((y, lineIndex) => ({ ...createLine({ y }), lineIndex }))

describe("findLoopSpans", () => {
  const edges = Array.from({ length: 200 }, (_, x) => [120, 160].map(y => ({ x: 300 + x, y })))
  const sides = Array.from({ length: 40 }, (_, y) => [300, 500].map(x => ({ x, y: 120 + y })))
  const box = [...edges, ...sides].flat()

  function createPage(enclosureValue) {
    const [enclosure, marginMark] = [Uint8Array.of(enclosureValue), Uint8Array.of(0)]
    return {
      image: { width: 800, height: 300 },
      maps: { width: 1, height: 1, enclosure, marginMark },
    }
  }

  it("returns the span inside a box", () => {
    expect(findLoopSpans(createPage(255), [box], [LINE])).toEqual([
      { line: LINE, start: 200, end: 400 },
    ])
  })

  it("ignores a loop whose sides are not in the enclosure map", () => {
    expect(findLoopSpans(createPage(0), [box], [LINE])).toEqual([])
  })
})

describe("isLoopEdge", () => {
  const loopSpans = [{ line: LINE, start: 200, end: 400 }]

  it("takes an underline right above a loop for its edge", () => {
    expect(isLoopEdge({ line: UPPER_LINE, start: 190, end: 410 }, loopSpans, false)).toBe(true)
  })

  it("keeps an underline that runs on past the loop", () => {
    expect(isLoopEdge({ line: UPPER_LINE, start: 50, end: 410 }, loopSpans, false)).toBe(false)
  })
})

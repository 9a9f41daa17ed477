import { describe, expect, it } from "vitest"

import { findTappedPassage, groupPassages } from "./passages"

const DISPLAY_SIZE = { width: 300, height: 400 }

function createBox(y, text, passageIndex) {
  return { x: 0.1, y, w: 0.8, h: 0.02, text, passageIndex }
}

describe("groupPassages", () => {
  it("joins the texts of boxes that share a passageIndex", () => {
    const boxes = [
      createBox(0.1, "Our life", 4),
      createBox(0.2, "is short", 4),
      createBox(0.3, "Simplify", 7),
    ]
    expect(groupPassages(boxes)).toMatchObject([
      { index: 0, text: "Our life is short" },
      { index: 1, text: "Simplify" },
    ])
  })

  it.each([
    ["我的日", "子滴在", "我的日子滴在"],
    ["live delib-", "erately", "live deliberately"],
  ])("joins the lines %s and %s without a space", (firstLine, secondLine, expected) => {
    const boxes = [createBox(0.1, firstLine, 0), createBox(0.2, secondLine, 0)]
    expect(groupPassages(boxes)[0].text).toBe(expected)
  })

  it("makes a passage of each box without passageIndex", () => {
    expect(groupPassages([createBox(0.1, "first"), createBox(0.2, "second")])).toHaveLength(2)
  })
})

describe("findTappedPassage", () => {
  const passages = groupPassages([createBox(0.1, "upper", 0), createBox(0.13, "lower", 1)])

  it("returns the nearer of two passages within the tolerance", () => {
    expect(findTappedPassage(passages, { x: 0.5, y: 0.128 }, DISPLAY_SIZE).text).toBe("lower")
  })

  it("returns null far from every box", () => {
    expect(findTappedPassage(passages, { x: 0.5, y: 0.5 }, DISPLAY_SIZE)).toBeNull()
  })

  it("measures the tolerance on the screen, so zooming narrows it", () => {
    const point = { x: 0.5, y: 0.16 }
    expect(findTappedPassage(passages, point, DISPLAY_SIZE)).not.toBeNull()
    expect(findTappedPassage(passages, point, { width: 1200, height: 1600 })).toBeNull()
  })
})

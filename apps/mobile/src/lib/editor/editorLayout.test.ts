import { describe, expect, it } from "vitest"

import { getOffsetToReveal, getPhotoHeight, isWideLayout } from "./editorLayout"

describe("isWideLayout", () => {
  it.each([
    [390, 844, false],
    [568, 320, true],
    [820, 1180, true],
  ])("for %ix%i returns %j", (width, height, expected) => {
    expect(isWideLayout({ width, height })).toBe(expected)
  })
})

describe("getPhotoHeight", () => {
  it("shrinks the photo above the keyboard", () => {
    expect(getPhotoHeight(844, 336)).toBeLessThan(getPhotoHeight(844, 0))
  })

  it("keeps a few lines of print visible above a small phone's keyboard", () => {
    expect(getPhotoHeight(568, 253)).toBeGreaterThan(60)
  })
})

describe("getOffsetToReveal", () => {
  it.each([
    ["keeps the offset for a visible section", { top: 150, height: 100 }, 100],
    ["scrolls up to a section above the viewport", { top: 50, height: 100 }, 50],
    ["scrolls down to a section below the viewport", { top: 400, height: 100 }, 200],
    ["shows the top of a section that is too high", { top: 200, height: 500 }, 200],
  ])("%s", (_behavior, section, expectedOffset) => {
    expect(getOffsetToReveal(section, { top: 100, height: 300 })).toBe(expectedOffset)
  })
})

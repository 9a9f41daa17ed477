import { describe, expect, it } from "vitest"

import { createLine } from "../../test/fixtures"
import { isPrint } from "./findRows"

function createFragment(length, confidence) {
  return { ...createLine({ left: 0, right: 30 * length, y: 0 }), confidence, isPrinted: false }
}

describe("isPrint", () => {
  it("takes a long line of uncertain handwriting for print", () => {
    expect(isPrint(createFragment(18, 0.78))).toBe(true)
  })

  it("leaves a short line of uncertain handwriting to the search", () => {
    expect(isPrint(createFragment(4, 0.78))).toBe(false)
  })

  it("does not take a long line of certain handwriting for print", () => {
    expect(isPrint(createFragment(18, 0.98))).toBe(false)
  })
})

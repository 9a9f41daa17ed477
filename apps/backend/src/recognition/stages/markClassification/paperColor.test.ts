import { describe, expect, it } from "vitest"

import { createLine, createRgbImage } from "../../test/fixtures"
import { estimatePaperChroma, getChroma } from "./paperColor"

const PAPER = [170, 165, 150]
const FLUORESCENT_YELLOW = [225, 240, 90]
const WIDTH_PX = 200

function createImage(isHighlighted) {
  return createRgbImage({ width: WIDTH_PX, height: 40 }, x =>
    isHighlighted(x) ? FLUORESCENT_YELLOW : PAPER
  )
}

describe("estimatePaperChroma", () => {
  it("returns the margins' color when all text lies under a brighter highlighter", () => {
    const image = createImage(x => x > 28 && x < 172)
    expect(
      estimatePaperChroma(image, [createLine({ left: 30, right: 170, y: 20, height: 10 })])
    ).toEqual(getChroma(PAPER))
  })

  it("returns the color behind the text when the photo crops the margins", () => {
    const image = createImage(x => x < 60)
    expect(
      estimatePaperChroma(image, [createLine({ left: 0, right: WIDTH_PX, y: 20, height: 10 })])
    ).toEqual(getChroma(PAPER))
  })
})

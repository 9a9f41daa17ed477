import { describe, expect, it } from "vitest"

import { estimatePaperChroma, getChroma } from "./paperColor"

const PAPER = [170, 165, 150]
const FLUORESCENT_YELLOW = [225, 240, 90]
const [WIDTH_PX, HEIGHT_PX] = [200, 40]

function createImage(isHighlighted: (x: number) => boolean) {
  const pixels = Array.from({ length: WIDTH_PX * HEIGHT_PX }, (_, index) =>
    isHighlighted(index % WIDTH_PX) ? FLUORESCENT_YELLOW : PAPER
  )
  return {
    data: Uint8Array.from(pixels.flat()),
    width: WIDTH_PX,
    height: HEIGHT_PX,
    channels: 3 as const,
  }
}

function createLine(left: number, right: number) {
  return { centerline: [left, right].map(x => ({ x, y: 20 })), height: 10 }
}

describe("estimatePaperChroma", () => {
  it("returns the margins' color when all text lies under a brighter highlighter", () => {
    const image = createImage(x => x > 28 && x < 172)
    expect(estimatePaperChroma(image, [createLine(30, 170)])).toEqual(getChroma(PAPER))
  })

  it("returns the color behind the text when the photo crops the margins", () => {
    const image = createImage(x => x < 60)
    expect(estimatePaperChroma(image, [createLine(0, WIDTH_PX)])).toEqual(getChroma(PAPER))
  })
})

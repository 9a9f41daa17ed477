import fc from "fast-check"
import sharp from "sharp"
import { describe, expect, it } from "vitest"

import { generatePage } from "./generatePage"
import { createProjection } from "./projection"
import { renderMask } from "./renderMask"
import type { GeneratedPage } from "./types"
import { LINE_BREAK, SOFT_HYPHEN } from "./typeset"

const SMALL_PAGE = { width: 400, height: 300, fontSize: 20, text: "Our life is frittered away" }
const RED_PEN = { color: "#ff0000", opacity: 1, thickness: 0.2 }

/** Returns the normalized positions of the red pixels of `page`. */
async function findRedInk({ image, width, height }: GeneratedPage) {
  const pixels = await sharp(image).raw().toBuffer()
  return [...Array(width * height).keys()]
    .filter(index => pixels[3 * index] - pixels[3 * index + 1] > 80)
    .map(index => ({ x: (index % width) / width, y: index / width / height }))
}

describe("generatePage", () => {
  it("returns the same bytes for the same seed", async () => {
    const first = await generatePage({ ...SMALL_PAGE, seed: 7 })
    const second = await generatePage({ ...SMALL_PAGE, seed: 7 })
    expect(first.image.equals(second.image)).toBe(true)
  })

  it.each([0, 1, 2, 3])("outlines the drawn mark after %i quarter turns", async quarterTurns => {
    const page = await generatePage({
      ...SMALL_PAGE,
      marks: [{ kind: "highlight", text: "frittered", color: "#000000", opacity: 1 }],
      photo: { quarterTurns, rotationDegrees: 8, curve: 0.03 },
    })
    const mask = renderMask(page, { polygons: page.marks[0].polygons })
    const maskPixels = await sharp(mask).extractChannel(0).raw().toBuffer()
    const photoPixels = await sharp(page.image).extractChannel(0).raw().toBuffer()
    const maskedPixels = photoPixels.filter((_, index) => maskPixels[index] === 255)
    const darkPixels = maskedPixels.filter(value => value < 128)
    expect(darkPixels.length / maskedPixels.length).toBeGreaterThan(0.9)
  })

  it.each([
    ["single", "x"],
    ["vertical", "y"],
  ] as const)("draws a margin mark before the lines of a %s layout", async (layout, axis) => {
    const text = "其实地上本没有路走的人多了也便成了路"
    const marks = [{ kind: "margin", text, ...RED_PEN } as const]
    const page = await generatePage({ ...SMALL_PAGE, layout, text, marks })
    const inkEnd = Math.max(...(await findRedInk(page)).map(point => point[axis]))
    const textStart = Math.min(...page.marks[0].polygons.flat().map(point => point[axis]))
    expect(textStart - inkEnd).toBeGreaterThan(0)
    expect(textStart - inkEnd).toBeLessThan(0.06)
  })

  it("draws brackets at the ends of their passage", async () => {
    const marks = [{ kind: "enclosure", shape: "brackets", text: "life is", ...RED_PEN } as const]
    const page = await generatePage({ ...SMALL_PAGE, marks })
    const inkXs = (await findRedInk(page)).map(({ x }) => x)
    const textXs = page.marks[0].polygons[0].map(({ x }) => x)
    expect(Math.min(...inkXs)).toBeCloseTo(Math.min(...textXs), 1)
    expect(Math.max(...inkXs)).toBeCloseTo(Math.max(...textXs), 1)
  })

  it("rejoins a split word in the marked text", async () => {
    const text = `live delib${SOFT_HYPHEN}${LINE_BREAK}erately`
    const page = await generatePage({ ...SMALL_PAGE, text, marks: [{ kind: "underline", text }] })
    expect(page.lines.map(line => line.text)).toEqual(["live delib-", "erately"])
    expect(page.markedText).toBe("live deliberately")
  })

  it("rejects a mark whose passage is not on the page", async () => {
    const page = generatePage({ ...SMALL_PAGE, marks: [{ kind: "highlight", text: "pond" }] })
    await expect(page).rejects.toThrow('passage "pond" is not on the page')
  })

  it("rejects a character that the font lacks", async () => {
    await expect(generatePage({ ...SMALL_PAGE, text: "ก" })).rejects.toThrow("has no glyph")
  })
})

describe("createProjection", () => {
  it("maps a projected point back to itself", () => {
    const projection = createProjection(
      { width: 1000, height: 1000, layout: "spread" },
      { rotationDegrees: 9, perspective: 0.2, curve: 0.03, zoom: 0.9 }
    )
    fc.assert(
      fc.property(fc.nat(1000), fc.nat(1000), (x, y) => {
        const point = projection.mapToSheet(projection.mapToPhoto({ x, y }))
        expect(point).toEqual({ x: expect.closeTo(x), y: expect.closeTo(y) })
      })
    )
  })
})

import { testModelSet } from "@margent/dev-backend/testModelSet"
import { generatePage } from "@margent/samples/generatePage"
import { renderMask } from "@margent/samples/renderMask"
import { afterAll, beforeAll, describe, expect, it } from "vitest"

import { createRecognizer } from "../createRecognizer"

const SENTENCE =
  "I went to the woods because I wished to live deliberately, to front only the essential facts of life, and see if I could not learn what it had to teach, and not, when I came to die, discover that I had not lived."
const STRAIGHT_PHOTO = { rotationDegrees: 0, perspective: 0, curve: 0, zoom: 1 }

let recognizer
let page

beforeAll(async () => {
  recognizer = await createRecognizer({ modelSet: testModelSet, threadCount: 1 })
  page = await generatePage({ width: 1100, height: 700, fontSize: 28, photo: STRAIGHT_PHOTO })
})
afterAll(() => recognizer.close())

/** Returns a brush stroke at `x` from the first to the last line of `passage`. */
function createVerticalStroke(x, passage, widthPx = 30) {
  const polygons = page.getPolygons(passage)
  const points = [polygons[0], polygons.at(-1)].map(polygon => ({
    x,
    y: (polygon[0].y + polygon.at(-1).y) / 2,
  }))
  return { points, widthPx }
}

async function readExcerpt(shapes) {
  return (await recognizer.recognizeExcerpt(page.image, renderMask(page, shapes))).text
}

describe("a vertical brush stroke", () => {
  it.each([
    ["left", 0.08],
    ["right", 0.92],
  ])("selects the sentence beside it in the %s margin", async (_, x) => {
    expect(await readExcerpt({ strokes: [createVerticalStroke(x, SENTENCE)] })).toBe(SENTENCE)
  })

  it("selects no word of another sentence that its edge covers", async () => {
    const strokes = [createVerticalStroke(0.108, SENTENCE, 76)]

    expect(await readExcerpt({ strokes })).toBe(SENTENCE)
  })

  it("adds its sentence to painted words", async () => {
    const strokes = [createVerticalStroke(0.08, SENTENCE)]

    expect(await readExcerpt({ strokes, polygons: page.getPolygons("Every man is tasked") })).toBe(
      `Every man is tasked\n\n${SENTENCE}`
    )
  })

  it("selects no whole sentence when it runs through the text", async () => {
    const strokes = [createVerticalStroke(0.5, SENTENCE)]

    expect(await readExcerpt({ strokes })).not.toContain("I went to")
  })
})

import { testModelSet } from "@margent/dev-backend/testModelSet"
import { generatePage } from "@margent/samples/generatePage"
import { renderMask } from "@margent/samples/renderMask"
import { readManifest, readSamplePage } from "@margent/samples/samplePages"
import { TEXTS } from "@margent/samples/texts"
import { LINE_BREAK, SOFT_HYPHEN } from "@margent/samples/typeset"
import { buildExcerpt } from "@margent/shared"
import sharp from "sharp"
import { afterAll, beforeAll, describe, expect, it } from "vitest"

import { createRecognizer } from "./createRecognizer"
import { ImageDecodeError } from "./recognizer"

const ENGLISH_TEXT = TEXTS.onLiberty.split("\n")[1]
const ENGLISH_PASSAGE = "His reasons may be good, and no one may have been able to refute them."
const CHINESE_TEXT = TEXTS.haste.split("\n")[0]
const CHINESE_PASSAGE = "桃花谢了，有再开的时候。但是，聪明的，你告诉我，我们的日子"
const SMALL_PAGE = { width: 900, height: 560, fontSize: 28, header: "", pageNumber: null }

let recognizer

beforeAll(async () => {
  recognizer = await createRecognizer({ modelSet: testModelSet, threadCount: 2 })
})

afterAll(() => recognizer.close())

async function readExcerpt(page, shapes) {
  return (await recognizer.recognizeExcerpt(page.image, renderMask(page, shapes))).text
}

function readPassage(page, passage) {
  return readExcerpt(page, { polygons: page.getPolygons(passage) })
}

function readWholePage(page) {
  return readExcerpt(page, { boxes: [{ x: 0, y: 0, w: 1, h: 1 }] })
}

describe("sample pages", () => {
  const markedNames = readManifest().flatMap(({ name, marks }) => (marks.length > 0 ? name : []))

  it.each(markedNames)("reads the painted passages of %s without an error", async name => {
    const page = readSamplePage(name)
    const polygons = page.marks.flatMap(mark => mark.polygons)

    expect(await readExcerpt(page, { polygons })).toBe(page.markedText)
  })
})

describe("layout", () => {
  it("reads curved and slanted lines", async () => {
    const photo = { rotationDegrees: 9, curve: 0.06, zoom: 0.9 }
    const page = await generatePage({ ...SMALL_PAGE, text: ENGLISH_TEXT, photo })

    expect(await readPassage(page, ENGLISH_PASSAGE)).toBe(ENGLISH_PASSAGE)
  })

  it.each(["two-columns", "spread"])("continues a sentence across %s", async layout => {
    const size = { width: 1300, height: 400 }
    const page = await generatePage({ ...SMALL_PAGE, ...size, text: ENGLISH_TEXT, layout })

    expect(await readWholePage(page)).toBe(ENGLISH_TEXT)
  })

  it("leaves out a part of the facing page", async () => {
    const size = { width: 1300, height: 400 }
    const spread = await generatePage({
      ...SMALL_PAGE,
      ...size,
      text: ENGLISH_TEXT,
      layout: "spread",
    })
    const region = { left: 0, top: 0, width: 850, height: 400 }
    const image = await sharp(spread.image).extract(region).toBuffer()
    const leftLines = spread.lines.filter(line => line.polygon[0].x < 0.5)

    expect(await readWholePage({ ...region, image })).toBe(
      leftLines.map(line => line.text).join(" ")
    )
  })

  it("reads a close-up whose lines are larger than the margin around the paint", async () => {
    const page = await generatePage({
      ...SMALL_PAGE,
      text: "His reasons may be good.",
      fontSize: 60,
    })

    expect(await readPassage(page, "His reasons")).toBe("His reasons")
  })

  it.each([1, 2, 3])("reads a photo turned by %i quarter turns", async quarterTurns => {
    const page = await generatePage({ ...SMALL_PAGE, text: ENGLISH_TEXT, photo: { quarterTurns } })

    expect(await readPassage(page, ENGLISH_PASSAGE)).toBe(ENGLISH_PASSAGE)
  })

  it.each([
    { layout: "vertical", quarterTurns: 0 },
    { layout: "vertical", quarterTurns: 3 },
    { layout: "single", quarterTurns: 1 },
  ])(
    "orders Chinese lines of a $layout page at $quarterTurns quarter turns",
    async ({ layout, quarterTurns }) => {
      const page = await generatePage({
        ...SMALL_PAGE,
        text: CHINESE_TEXT,
        layout,
        photo: { quarterTurns },
      })

      expect(await readPassage(page, CHINESE_PASSAGE)).toBe(CHINESE_PASSAGE)
    }
  )
})

describe("text", () => {
  it("rejoins a split word and keeps the hyphen of a compound", async () => {
    const text = `Our life is frittered away by de${SOFT_HYPHEN}${LINE_BREAK}tail, and we live but one-${LINE_BREAK}half of our days.`
    const page = await generatePage({ ...SMALL_PAGE, text })

    expect(await readWholePage(page)).toBe(
      "Our life is frittered away by detail, and we live but one-half of our days."
    )
  })

  it("separates paragraphs by a blank line", async () => {
    const page = await generatePage({
      ...SMALL_PAGE,
      text: `${ENGLISH_PASSAGE}\n${ENGLISH_PASSAGE}`,
    })

    expect(await readWholePage(page)).toBe(`${ENGLISH_PASSAGE}\n\n${ENGLISH_PASSAGE}`)
  })

  it("leaves handwriting under the mask out of the excerpt", async () => {
    const notes = [{ text: "ask the other side first", position: { x: 0.5, y: 0.6 }, fontSize: 44 }]
    const page = await generatePage({ ...SMALL_PAGE, text: ENGLISH_PASSAGE, notes })

    expect(await readWholePage(page)).toBe(ENGLISH_PASSAGE)
  })
})

describe("whole page", () => {
  it("gives the excerpt of a mask when the same words are selected", async () => {
    const page = await generatePage({ ...SMALL_PAGE, text: ENGLISH_TEXT })
    const parts = ["His reasons", "refute them.", "no ground"]
    const print = await recognizer.recognizePage(page.image)
    const wordIndexes = parts.flatMap(part => {
      const start = print.text.indexOf(part)
      return print.words.flatMap((word, index) =>
        word.start >= start && word.end <= start + part.length ? index : []
      )
    })

    const excerpt = await readExcerpt(page, { boxes: wordIndexes.map(index => print.words[index]) })

    expect(excerpt).toBe("His reasons … refute them.\n\nno ground")
    expect(buildExcerpt(print, wordIndexes).text).toBe(excerpt)
  })
})

describe("detected marks", () => {
  const marks = [{ kind: "highlight", text: ENGLISH_PASSAGE }]

  it.each([
    { name: "slanted", photo: { rotationDegrees: 7, curve: 0.04, zoom: 0.9 } },
    { name: "sideways", photo: { quarterTurns: 1 } },
  ])("gives the detected text when the boxes of a $name photo are painted", async ({ photo }) => {
    const page = await generatePage({ ...SMALL_PAGE, text: ENGLISH_TEXT, marks, photo })

    const { boxes, text } = await recognizer.detectMarks(page.image)

    expect([text, await readExcerpt(page, { boxes })]).toEqual([ENGLISH_PASSAGE, ENGLISH_PASSAGE])
  })
})

describe("page number", () => {
  const numberedPage = { ...SMALL_PAGE, height: 800, text: TEXTS.walden, header: "WALDEN" }

  it.each([
    { pageNumber: 7, pageNumberPosition: "top" },
    { pageNumber: 214, pageNumberPosition: "bottom" },
    { pageNumber: null, pageNumberPosition: "top" },
  ])("is $pageNumber at the $pageNumberPosition", async options => {
    const page = await generatePage({ ...numberedPage, ...options })

    expect((await recognizer.detectMarks(page.image)).pageNumber).toBe(options.pageNumber)
  })

  it.each([0.12, 0.03])("is that of the marked page on a spread with margins of %d", async x => {
    const marks = [{ kind: "highlight", text: "suck out all the marrow of life" }]
    const spread = { layout: "spread", width: 1500, margin: { x, y: 0.12 }, pageNumber: 90, marks }
    const page = await generatePage({ ...numberedPage, ...spread })

    expect((await recognizer.detectMarks(page.image)).pageNumber).toBe(91)
  })
})

describe("unusual input", () => {
  it.each([
    { width: 1, height: 1 },
    { width: 3000, height: 2 },
  ])("finds nothing on a blank $width x $height image", async size => {
    const create = { ...size, channels: 3, background: "white" }
    const image = await sharp({ create }).png().toBuffer()

    expect(await recognizer.detectMarks(image)).toMatchObject({
      boxes: [],
      text: "",
      pageNumber: null,
    })
  })

  it("returns no text for an empty mask", async () => {
    const page = await generatePage({ ...SMALL_PAGE, text: ENGLISH_TEXT })

    expect(await readExcerpt(page, {})).toBe("")
  })

  it("rejects a truncated photo", async () => {
    const image = readSamplePage("english-highlight").image.subarray(0, 20_000)

    await expect(recognizer.detectMarks(image)).rejects.toThrow(ImageDecodeError)
  })
})

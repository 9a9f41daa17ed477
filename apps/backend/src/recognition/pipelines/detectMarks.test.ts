import { testModelSet } from "@margent/dev-backend/testModelSet"
import { generatePage } from "@margent/samples/generatePage"
import { ENCLOSURE_SHAPES, MARGIN_SHAPES } from "@margent/samples/markShapes"
import { renderMask } from "@margent/samples/renderMask"
import { readManifest, readSamplePage } from "@margent/samples/samplePages"
import { TEXTS } from "@margent/samples/texts"
import type { MarkStyle, PageOptions } from "@margent/samples/types"
import { afterAll, beforeAll, describe, expect, it } from "vitest"

import { createRecognizer } from "../createRecognizer"
import type { Recognizer } from "../recognizer"

const PASSAGE = "contemplation of his most elevated and critical"
const SENTENCE =
  "If we refused, or rather used up, such paltry information as we get, the oracles would distinctly inform us how this might be done."
const FIRST_PARAGRAPH = TEXTS.walden.split("\n")[0]
const CHINESE_PASSAGE = "桃花谢了，有再开的时候。"

let recognizer: Recognizer

beforeAll(async () => {
  recognizer = await createRecognizer({ modelSet: testModelSet, threadCount: 1 })
})
afterAll(() => recognizer.close())

async function detectMarks(options: PageOptions) {
  const page = await generatePage({ width: 1100, height: 520, fontSize: 28, ...options })
  return { page, ...(await recognizer.detectMarks(page.image)) }
}

function markPassage(kind: MarkStyle["kind"], style: Partial<MarkStyle> = {}): PageOptions {
  return { marks: [{ kind, text: PASSAGE, ...style }] }
}

describe("sample pages", () => {
  it.each(readManifest().map(entry => entry.name))("returns the marked text of %s", async name => {
    const { image, markedText } = readSamplePage(name)
    expect((await recognizer.detectMarks(image)).text).toBe(markedText)
  })

  it("returns a passage for each mark that covers whole lines", async () => {
    const { image } = readSamplePage("english-margin")
    expect((await recognizer.detectMarks(image)).passages).toHaveLength(3)
  })
})

describe("marked text", () => {
  it.each<[string, PageOptions]>([
    ["yellow highlighter", markPassage("highlight")],
    ["pink highlighter", markPassage("highlight", { color: "#ff7ab8" })],
    ["pale blue highlighter", markPassage("highlight", { color: "#66c8ff", opacity: 0.3 })],
    ["gray highlighter", markPassage("highlight", { color: "#b8b8b8" })],
    [
      "gray highlighter on white paper",
      { ...markPassage("highlight", { color: "#b4b4b4" }), paperColor: "#fff" },
    ],
    ["dark green highlighter", markPassage("highlight", { color: "#3fae3f", opacity: 1 })],
    [
      "yellow highlighter on yellowed paper",
      { ...markPassage("highlight"), paperColor: "#e6cf9c" },
    ],
    [
      "highlighter in warm light and shadow",
      { ...markPassage("highlight"), photo: { tint: [1, 0.88, 0.68], shadow: 0.45 } },
    ],
    [
      "highlighter on all of the page",
      {
        text: FIRST_PARAGRAPH,
        marks: [{ kind: "highlight", text: FIRST_PARAGRAPH, thickness: 1.6 }],
      },
    ],
    ["a pen underline", markPassage("underline")],
    ["an underline drawn with a ruler", markPassage("underline", { color: "#202020", drift: 0 })],
    ["a pencil underline", markPassage("underline", { isPencil: true })],
    ["a wavy underline", markPassage("underline", { isWavy: true })],
    ["a marker underline", markPassage("underline", { color: "#ff9a3c", thickness: 0.25 })],
    ["an underline below one word", { marks: [{ kind: "underline", text: "paltry" }] }],
    [
      "an underline that touches commas",
      {
        marks: [
          {
            kind: "underline",
            text: "deliberately, to front only the essential facts of life, and",
          },
        ],
      },
    ],
    [
      "an underline in Chinese",
      { text: TEXTS.haste, marks: [{ kind: "underline", text: CHINESE_PASSAGE }] },
    ],
  ])("returns the words marked by %s", async (_, options) => {
    const { page, text } = await detectMarks(options)
    expect(text).toBe(page.markedText)
  })

  it("returns a broken underline as one passage", async () => {
    const parts = ["Every man is tasked", "make his life, even", "its details, worthy"]
    const { text } = await detectMarks({
      marks: parts.map(part => ({ kind: "underline", text: part })),
    })
    expect(text).toBe("Every man is tasked to make his life, even in its details, worthy")
  })

  it.each([
    ["right", 0],
    ["left", -1.22],
  ])("returns the vertical text with a line on its %s side", async (_, offset) => {
    const { page, text } = await detectMarks({
      text: TEXTS.haste,
      layout: "vertical",
      width: 520,
      height: 1100,
      marks: [{ kind: "underline", text: "我不知道他们给了我多少日子", offset }],
    })
    expect(text).toBe(page.markedText)
  })
})

describe("margin marks", () => {
  it.each(Object.keys(MARGIN_SHAPES))("returns the sentence beside the shape %s", async shape => {
    const { text } = await detectMarks({ marks: [{ kind: "margin", shape, text: SENTENCE }] })
    expect(text).toBe(SENTENCE)
  })

  it.each([
    ["in the right margin", { side: "end" }, {}],
    ["in highlighter", { color: "#ff9a3c", thickness: 0.4 }, {}],
    ["on a slanted, curved page", {}, { photo: { rotationDegrees: 6, curve: 0.04, zoom: 0.9 } }],
    ["on a sideways photo", {}, { photo: { quarterTurns: 1 } }],
    ["between two columns", { side: "end", distance: 0.4 }, { layout: "two-columns", height: 800 }],
  ])("returns the sentence beside a line %s", async (_, style, options) => {
    const marks = [{ kind: "margin", text: SENTENCE, ...style }]
    expect((await detectMarks({ marks, ...options })).text).toBe(SENTENCE)
  })

  it("returns a whole sentence that is much longer than its mark", async () => {
    const marks = [{ kind: "margin", text: "to cut a broad swath and shave close, to drive life" }]
    const { text } = await detectMarks({ marks, height: 1300 })
    expect(text).toMatch(/^I wanted to live deep .* in my next excursion\.$/)
  })

  it("returns a margin mark and an underline inside it as one passage", async () => {
    const marks = [
      { kind: "margin", text: SENTENCE },
      { kind: "underline", text: "paltry information" },
    ]
    expect((await detectMarks({ marks })).text).toBe(SENTENCE)
  })
})

describe("enclosures", () => {
  it.each(Object.keys(ENCLOSURE_SHAPES))("returns the words inside the shape %s", async shape => {
    const marks = [{ kind: "enclosure", shape, text: "most elevated" }]
    expect((await detectMarks({ marks })).text).toBe("most elevated")
  })

  it.each(["box", "brackets"])("returns several lines inside the shape %s", async shape => {
    const marks = [{ kind: "enclosure", shape, text: SENTENCE }]
    expect((await detectMarks({ marks })).text).toBe(SENTENCE)
  })
})

describe("unmarked pages", () => {
  it.each<[string, PageOptions]>([
    ["a printed rule", { header: "WALDEN", hasHeaderRule: true, margin: { x: 0.12, y: 0.25 } }],
    ["colored type", { spans: [{ text: PASSAGE, color: "#d9641e" }] }],
    ["show-through", { showThrough: 0.25 }],
    ["a finger", { photo: { hasFinger: true } }],
    ["a yellow table", { photo: { zoom: 0.8, tableColor: "#e8d44a" } }],
    ["a shadow in warm light", { photo: { tint: [1, 0.88, 0.68], shadow: 0.5 } }],
    ["a star in the margin", { symbols: [{ kind: "star", x: 0.08, y: 0.4 }] }],
    ["a tick in the margin", { symbols: [{ kind: "tick", x: 0.09, y: 0.4 }] }],
    ["an arrow in the margin", { symbols: [{ kind: "arrow", x: 0.08, y: 0.4 }] }],
    ["its edges near the text", { margin: { x: 0.03, y: 0.1 }, photo: { zoom: 0.85 } }],
    ["a gutter", { layout: "spread", margin: { x: 0.06, y: 0.1 }, photo: { shading: 0.4 } }],
    ["no text", { text: "" }],
  ])("returns no box for a page with %s", async (_, options) => {
    expect((await detectMarks(options)).boxes).toEqual([])
  })
})

describe("boxes", () => {
  it("numbers the passages in reading order", async () => {
    const { boxes } = await detectMarks({
      marks: [
        { kind: "highlight", text: PASSAGE },
        { kind: "underline", text: "I went to the woods" },
      ],
    })
    const getPassageText = (passageIndex: number) =>
      boxes
        .filter(box => box.passageIndex === passageIndex && box.text !== "")
        .map(box => box.text)
        .join(" ")
    expect([0, 1].map(getPassageText)).toEqual([PASSAGE, "I went to the woods"])
  })

  it("selects the marked text when painted on a slanted, curved page", async () => {
    const { page, boxes } = await detectMarks({
      ...markPassage("highlight"),
      lineHeight: 1.3,
      photo: { rotationDegrees: 7, curve: 0.05, zoom: 0.9 },
    })
    const excerpt = await recognizer.recognizeExcerpt(page.image, renderMask(page, { boxes }))
    expect(excerpt.text).toBe(PASSAGE)
  })
})

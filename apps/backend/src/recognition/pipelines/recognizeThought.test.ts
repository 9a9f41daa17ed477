import { testModelSet } from "@margent/dev-backend/testModelSet"
import { FONTS } from "@margent/samples/fonts"
import { generatePage } from "@margent/samples/generatePage"
import { readSamplePage } from "@margent/samples/samplePages"
import { TEXTS } from "@margent/samples/texts"
import { afterAll, beforeAll, describe, expect, it } from "vitest"

import { createRecognizer } from "../createRecognizer"

const ENGLISH_TEXT = TEXTS.walden.split(" ").slice(0, 36).join(" ")
const CHINESE_TEXT = TEXTS.haste.slice(0, 60)
const KAI_PAGE = { text: TEXTS.peachBlossomSpring.slice(0, 60), font: FONTS.chineseKai }

let recognizer

beforeAll(async () => {
  recognizer = await createRecognizer({ modelSet: testModelSet, threadCount: 1 })
})

afterAll(() => recognizer.close())

async function recognizeThought(options, language = "mixed") {
  const page = { text: ENGLISH_TEXT, width: 1200, height: 800, margin: { x: 0.22, y: 0.2 } }
  const { image } = await generatePage({ ...page, ...options })
  return (await recognizer.recognizeThought(image, language)).text
}

it.each(["english-highlight", "english-underline", "chinese-highlight", "chinese-underline"])(
  "returns exactly the handwriting of the sample %s",
  async name => {
    const { image, handwritingText } = readSamplePage(name)

    expect(await recognizer.recognizeThought(image, "mixed")).toEqual({ text: handwritingText })
  }
)

describe("a note", () => {
  it.each([
    ["slanted", { position: { x: 0.6, y: 0.8 }, rotationDegrees: -20 }],
    ["running up the margin", { position: "left", rotationDegrees: -90 }],
    ["running down the margin", { position: "right", rotationDegrees: 90 }],
    ["in pencil", { color: "#a5a29c" }],
    ["on a sticky note", { stickyNoteColor: "#ffe066", color: "#222222" }],
  ])("is read %s", async (_, style) => {
    const text = "Ask about this"

    expect(await recognizeThought({ notes: [{ text, ...style }] })).toBe(text)
  })

  it("is read between two printed lines", async () => {
    const note = { text: "the main idea", position: { x: 0.5, y: 0.385 }, rotationDegrees: 0 }

    expect(await recognizeThought({ lineHeight: 2.6, notes: [note] })).toBe(note.text)
  })
})

it("returns each remark as one paragraph, from top to bottom", async () => {
  const notes = [
    { text: "read this\nagain", position: { x: 0.12, y: 0.6 } },
    { text: "not sure\nabout that", position: { x: 0.88, y: 0.3 } },
  ]

  expect(await recognizeThought({ notes })).toBe("not sure about that\n\nread this again")
})

it("returns no text for a star, a bracket and a tick", async () => {
  const symbols = [
    { kind: "star", x: 0.17, y: 0.25 },
    { kind: "bracket", x: 0.19, y: 0.45 },
    { kind: "tick", x: 0.83, y: 0.35 },
  ]

  expect(await recognizeThought({ symbols })).toBe("")
})

describe.each([
  ["italics", { font: FONTS.garamondItalic }],
  ["Kai", KAI_PAGE],
  ["blurred Kai", { ...KAI_PAGE, photo: { blur: 1.6 } }],
])("print in %s", (_, page) => {
  it("gives an empty thought", async () => {
    expect(await recognizeThought(page)).toBe("")
  })

  it("stays out of the thought beside a note in black ink", async () => {
    const note = { text: "Ask about this", color: "#222222", fontSize: 64 }

    expect(await recognizeThought({ ...page, notes: [note] })).toBe(note.text)
  })
})

describe("a Chinese note", () => {
  const page = { text: CHINESE_TEXT, notes: [{ text: "写得真好", fontSize: 72 }] }

  it("is read when the language is Chinese", async () => {
    expect(await recognizeThought(page, "zh")).toBe("写得真好")
  })

  it("is found by its ink color when it is as neat as Kai print", async () => {
    const neatNote = { text: "值得再看一次", font: FONTS.chineseKai, position: "top" }

    const thought = await recognizeThought({ ...page, notes: [neatNote, ...page.notes] }, "zh")

    expect(thought).toBe("值得再看一次\n\n写得真好")
  })

  it("yields no Han character when the language is English", async () => {
    expect(await recognizeThought(page, "en")).not.toMatch(/\p{Script=Han}/u)
  })
})

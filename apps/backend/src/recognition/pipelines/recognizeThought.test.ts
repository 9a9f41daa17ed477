import { testModelSet } from "@margent/dev-backend/testModelSet"
import { FONTS } from "@margent/samples/fonts"
import { generatePage } from "@margent/samples/generatePage"
import { readManifest, readSamplePage } from "@margent/samples/samplePages"
import { TEXTS } from "@margent/samples/texts"
import sharp from "sharp"
import { afterAll, beforeAll, describe, expect, it } from "vitest"

import { createRecognizer } from "../createRecognizer"
import { createModels } from "../runtime/models"
import { getMean } from "../statistics"
import { recognizeThought } from "./recognizeThought"

const ENGLISH_TEXT = TEXTS.walden.split(" ").slice(0, 36).join(" ")
const CHINESE_TEXT = TEXTS.haste.slice(0, 60)
const PAGE = { text: ENGLISH_TEXT, width: 1200, height: 800, margin: { x: 0.22, y: 0.2 } }
const KAI_PAGE = { text: TEXTS.peachBlossomSpring.slice(0, 60), font: FONTS.chineseKai }
const NOTE_TEXT = "Ask about this"

let recognizer

beforeAll(async () => {
  recognizer = await createRecognizer({ modelSet: testModelSet, threadCount: 1 })
})

afterAll(() => recognizer.close())

async function readThought(options, language = "mixed") {
  const { image } = await generatePage({ ...PAGE, ...options })
  return (await recognizer.recognizeThought(image, language)).text
}

it.each(readManifest())("returns exactly the handwriting of the sample $name", async ({ name }) => {
  const { image, handwritingText } = readSamplePage(name)

  expect((await recognizer.recognizeThought(image, "mixed")).text).toBe(handwritingText)
})

it.each([80, 90])(
  "reads the Chinese sample after compression to JPEG quality %i",
  async quality => {
    const { image, handwritingText } = readSamplePage("chinese-highlight")
    const upload = await sharp(image).jpeg({ quality }).toBuffer()

    expect((await recognizer.recognizeThought(upload, "mixed")).text).toBe(handwritingText)
  }
)

it("only segments a page without handwriting", async () => {
  const models = createModels(testModelSet, 1)
  const taskNames = []
  const runner = {
    async run({ execute }, input) {
      taskNames.push(execute.name)
      return execute(input, models)
    },
  }

  const { response } = await recognizeThought((await generatePage(PAGE)).image, "en", runner)

  expect(response).toEqual({ text: "", words: [], remarks: [] })
  expect(taskNames).toEqual(["runSegmentation", "traceRows"])
})

describe("a note", () => {
  it.each([
    ["slanted", { position: { x: 0.6, y: 0.8 }, rotationDegrees: -20 }],
    ["steeply slanted", { position: "right", rotationDegrees: -55 }],
    ["running up the margin", { position: "left", rotationDegrees: -90 }],
    ["running down the margin", { position: "right", rotationDegrees: 90 }],
    ["upside down", { rotationDegrees: 180 }],
    ["in faint pencil", { color: "#c4c1ba" }],
    ["in small writing", { fontSize: 22 }],
    ["on a sticky note", { stickyNoteColor: "#ffe066", color: "#222222" }],
  ])("is read %s", async (_, style) => {
    expect(await readThought({ notes: [{ text: NOTE_TEXT, ...style }] })).toBe(NOTE_TEXT)
  })

  it("is read between two printed lines", async () => {
    const note = { text: "the main idea", position: { x: 0.5, y: 0.385 }, rotationDegrees: 0 }

    expect(await readThought({ lineHeight: 2.6, notes: [note] })).toBe(note.text)
  })

  it("is read on blank paper", async () => {
    expect(await readThought({ text: "", notes: [{ text: NOTE_TEXT }] })).toBe(NOTE_TEXT)
  })
})

it("reads a page of 29 handwritten rows in order", async () => {
  const rows = TEXTS.walden.match(/\b[a-z]{2,} [a-z]{2,}/g).slice(0, 29)
  const note = { text: rows.join("\n"), position: { x: 0.5, y: 0.5 }, fontSize: 52 }

  const thought = await readThought({ text: "", height: 2000, notes: [note] }, "en")

  expect(thought.toLowerCase().replaceAll("\n", " ")).toBe(rows.join(" "))
})

describe.each([0, 1, 2])("two remarks on a photo with %i quarter turns", quarterTurns => {
  const notes = [
    { text: "not sure\nabout that", position: { x: 0.88, y: 0.3 } },
    { text: "read this\nagain", position: { x: 0.12, y: 0.6 } },
  ]
  let page
  let thought

  beforeAll(async () => {
    page = await generatePage({ ...PAGE, notes, photo: { quarterTurns } })
    thought = await recognizer.recognizeThought(page.image, "en")
  })

  it("are two paragraphs, from top to bottom", () => {
    expect(thought.text).toBe("not sure about that\n\nread this again")
  })

  it("have their boxes where they are on the photo", () => {
    expect(thought.remarks.map(({ x, y, w, h }) => [x + w / 2, y + h / 2])).toEqual(
      page.notes.map(({ polygon }) =>
        ["x", "y"].map(axis => expect.closeTo(getMean(polygon.map(point => point[axis])), 1))
      )
    )
  })
})

it("returns no text for a star, a bracket, a tick and an arrow", async () => {
  const symbols = [
    { kind: "star", x: 0.17, y: 0.25 },
    { kind: "bracket", x: 0.19, y: 0.45 },
    { kind: "tick", x: 0.83, y: 0.35 },
    { kind: "arrow", x: 0.85, y: 0.55 },
  ]

  expect(await readThought({ symbols })).toBe("")
})

describe.each([
  ["italics", { font: FONTS.garamondItalic }],
  ["blur, with show-through", { showThrough: 0.15, photo: { blur: 2 } }],
  ["Kai", KAI_PAGE],
  ["blurred Kai", { ...KAI_PAGE, photo: { blur: 1.6 } }],
])("print in %s", (_, page) => {
  it("gives an empty thought", async () => {
    expect(await readThought(page)).toBe("")
  })

  it("stays out of the thought beside a note in black ink", async () => {
    const note = { text: NOTE_TEXT, color: "#222222", fontSize: 64 }

    expect(await readThought({ ...page, notes: [note] })).toBe(NOTE_TEXT)
  })
})

describe("a Chinese note", () => {
  const page = { text: CHINESE_TEXT, notes: [{ text: "写得真好", fontSize: 72 }] }

  it("is read when the language is Chinese", async () => {
    expect(await readThought(page, "zh")).toBe("写得真好")
  })

  it("is read when its characters have few strokes", async () => {
    expect(await readThought({ ...page, notes: [{ text: "我不同意" }] }, "zh")).toBe("我不同意")
  })

  it("yields no Han character when the language is English", async () => {
    expect(await readThought(page, "en")).not.toMatch(/\p{Script=Han}/u)
  })
})

import { DEFAULT_RESPONSES } from "@margent/dev-backend/standInResponses"
import fc from "fast-check"
import { describe, expect, it } from "vitest"

import { maskSelectionSchema } from "@/lib/database/schema"

import { DEFAULT_BRUSH } from "./brush"
import { indexDetectedText, indexPageText } from "./knownText"
import { getMaskBounds } from "./maskBounds"
import { selectAllPassages } from "./passages"
import { getSelectionToStore, resolveMask } from "./resolveMask"
import { PHOTO } from "./test/typesetPage"
import { createTouchEdit, missesWords } from "./touchEdits"
import { getBoxCenter } from "./wordLayout"

const { detect, page } = DEFAULT_RESPONSES
const [FIRST_PASSAGE, SECOND_PASSAGE] = detect.text.split("\n\n")
const SECOND_BOX = detect.boxes[2]
const PAGE_TEXT = indexPageText(page, detect.boxes, PHOTO)
const DETECTED_TEXT = indexDetectedText(detect, PHOTO)
const DISPLAY_SIZE = { width: 300, height: 400 }

function findWord(text) {
  return page.words.find(({ start, end }) => page.text.slice(start, end) === text)
}

function createTap(tool, word) {
  return { ...DEFAULT_BRUSH, tool, points: [getBoxCenter(findWord(word))] }
}

function createStroke(tool, { x, y, w, h }) {
  return { ...DEFAULT_BRUSH, tool, points: [x, x + w].map(pointX => ({ x: pointX, y: y + h / 2 })) }
}

function applyTouches(knownText, touches, boxes = detect.boxes) {
  let mask = resolveMask({ photo: PHOTO, boxes, selection: selectAllPassages(boxes) }, knownText)
  for (const touch of touches) {
    const strokes = mask.selection.strokes.concat(createTouchEdit(mask, touch, DISPLAY_SIZE) ?? [])
    mask = resolveMask({ ...mask, selection: { ...mask.selection, strokes } }, knownText)
  }
  return mask
}

describe.each([
  ["the whole page", PAGE_TEXT],
  ["the detected passages", DETECTED_TEXT],
])("with the words of %s", (_name, knownText) => {
  const getText = (...touches) => applyTouches(knownText, touches).excerpt.text

  it("quotes the detected passages as the server does", () => {
    const { text, words, passages } = detect
    expect(applyTouches(knownText, []).excerpt).toMatchObject({ text, words, passages })
  })

  it.each([
    ["a tap", createTap("erase", "of")],
    ["a stroke", createStroke("erase", findWord("of"))],
  ])("erases one word with %s", (_touchName, touch) => {
    expect(getText(touch)).toBe(detect.text.replace("facts of life", "facts … life"))
  })

  it("keeps a word erased after a second tap with the eraser", () => {
    const tap = createTap("erase", "of")
    expect(getText(tap, tap)).toBe(getText(tap))
  })

  it("leaves out a tapped passage", () => {
    expect(getText(createTap("paint", "woods"))).toBe(SECOND_PASSAGE)
  })

  it("quotes an erased passage that is tapped on again", () => {
    expect(getText(createStroke("erase", SECOND_BOX), createTap("paint", "away"))).toBe(detect.text)
  })

  it("erases nothing from the line above a stroke", () => {
    expect(getText(createStroke("erase", { ...findWord("Simplicity"), w: 0.6 }))).toBe(detect.text)
  })
})

describe("with the words of the whole page", () => {
  it("leaves out the painted words of a passage that is tapped off", () => {
    const touches = [createStroke("paint", { ...SECOND_BOX, x: 0.12 }), createTap("paint", "away")]
    expect(applyTouches(PAGE_TEXT, touches).excerpt.text).toBe(`${FIRST_PASSAGE}\n\nupon clout.`)
  })

  it("keeps the highlight in a sentence that is tapped on and off", () => {
    const boxes = [{ ...findWord("marrow"), text: "marrow" }]
    const tap = createTap("paint", "deep")
    expect(applyTouches(indexPageText(page, boxes, PHOTO), [tap, tap], boxes).excerpt.text).toBe(
      "marrow"
    )
  })

  it("makes no edit of a touch that changes no word", () => {
    const stroke = createStroke("paint", { x: 0.2, y: 0.9, w: 0.5, h: 0 })
    expect(applyTouches(PAGE_TEXT, [stroke]).selection.strokes).toEqual([])
  })

  it.each([
    ["far from every word", createStroke("paint", { x: 0.2, y: 0.9, w: 0.5, h: 0 }), true],
    ["over selected words", createStroke("paint", SECOND_BOX), false],
    ["beside the photo", createStroke("paint", { x: 0.2, y: 1.1, w: 0.5, h: 0 }), false],
  ])("tells whether a stroke %s misses the words", (_position, stroke, expected) => {
    expect(missesWords(applyTouches(PAGE_TEXT, []), stroke)).toBe(expected)
  })

  it.each([
    ["a sentence is added", ["marrow"], true],
    ["only another sentence is selected", ["marrow", "woods", "away"], false],
  ])("tracks the unreadable print of the passages when %s", (_change, tappedWords, expected) => {
    const knownText = indexPageText(page, detect.boxes, PHOTO, true)
    const taps = tappedWords.map(word => createTap("paint", word))
    expect(applyTouches(knownText, taps).excerpt.hasUnreadableText).toBe(expected)
  })

  it("shows the same excerpt when the stored selection is reopened", () => {
    const coordinates = fc.integer({ min: 10, max: 70 }).map(value => value / 100)
    const touches = fc.record({
      tool: fc.constantFrom("paint", "erase"),
      width: fc.constant(DEFAULT_BRUSH.width),
      points: fc.array(fc.record({ x: coordinates, y: coordinates }), {
        minLength: 1,
        maxLength: 3,
      }),
    })
    fc.assert(
      fc.property(fc.array(touches), touchList => {
        const mask = applyTouches(PAGE_TEXT, touchList)
        const selection = maskSelectionSchema.parse(getSelectionToStore(mask))
        expect(resolveMask({ ...mask, selection }, PAGE_TEXT).excerpt).toEqual(mask.excerpt)
      })
    )
  })
})

it("has no excerpt while a stroke outside the detected passages awaits the page's words", () => {
  expect(applyTouches(DETECTED_TEXT, [createTap("paint", "marrow")]).excerpt).toBeNull()
})

it("erases from a stroke that awaits the page's words", () => {
  const strokes = ["paint", "erase"].map(tool => createStroke(tool, findWord("marrow")))
  expect(applyTouches(DETECTED_TEXT, strokes).unresolvedEdits).toEqual(strokes)
})

describe("without words", () => {
  function getMaskBottom({ boxes, selection }) {
    const { y, h } = getMaskBounds(boxes, selection, PHOTO)
    return y + h
  }

  it("does not count an erased passage", () => {
    const stroke = { ...createStroke("erase", SECOND_BOX), width: 0.04 }
    expect(applyTouches(null, [stroke]).passages).toHaveLength(1)
  })

  it("covers an erased passage that is tapped on again", () => {
    const stroke = { ...createStroke("erase", SECOND_BOX), width: 0.04 }
    expect(getMaskBottom(applyTouches(null, [stroke, createTap("paint", "away")]))).toBeGreaterThan(
      SECOND_BOX.y
    )
  })

  it("uncovers the paint on a passage that is tapped off", () => {
    const touches = [createStroke("paint", findWord("frittered")), createTap("paint", "away")]
    expect(getMaskBottom(applyTouches(null, touches))).toBeLessThan(0.4)
  })

  it("keeps a passage that the eraser taps", () => {
    expect(applyTouches(null, [createTap("erase", "away")]).passages).toHaveLength(2)
  })
})

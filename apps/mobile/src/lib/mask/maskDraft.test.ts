import { detectedBoxSchema } from "@margent/shared"
import fc from "fast-check"
import { describe, expect, it } from "vitest"

import { maskSelectionSchema } from "@/lib/database/schema"

import { canUndo, createMaskDraft, reduceMaskDraft } from "./maskDraft"
import { EMPTY_SELECTION } from "./passages"

const PHOTO = { uri: "photo.jpg", width: 1500, height: 2000 }
const BOXES = [
  { x: 0.125, y: 0.25, w: 0.5, h: 0.125, text: "first", passageIndex: 0 },
  { x: 0.1, y: 0.9, w: 0.9, h: 0.1, text: "second", passageIndex: 1 },
]
const STROKE = {
  tool: "paint",
  width: 0.02,
  points: [
    { x: 0.25, y: 0.125 },
    { x: 0.5, y: 0.125 },
  ],
}

const DETECT = { type: "receiveDetection", detection: { boxes: BOXES, pageNumber: 90 } }
const READ_PAGE = { type: "receivePageText", pageText: { text: "first", words: [BOXES[0]] } }
const PAINT = { type: "addEdit", edit: STROKE }
const TAP = { type: "addEdit", edit: { ...STROKE, points: [STROKE.points[0]] } }
const TOGGLE = { type: "addEdit", edit: { tool: "erase", boxes: [BOXES[0]] } }
const USE_DETECTED = { type: "useDetected" }
const CLEAR = { type: "clear" }
const UNDO = { type: "undo" }
const ROTATE = { type: "rotate", rotatedPhoto: { uri: "rotated.jpg", width: 2000, height: 1500 } }

function applyActions(...actions) {
  const draft = createMaskDraft({ photo: PHOTO, boxes: [], selection: EMPTY_SELECTION })
  return actions.reduce(reduceMaskDraft, draft)
}

describe("detection", () => {
  it("selects all passages", () => {
    expect(applyActions(DETECT).selection.passageIndexes).toEqual([0, 1])
  })

  it("adds its passages unselected after the first stroke", () => {
    expect(applyActions(PAINT, DETECT)).toMatchObject({
      boxes: BOXES,
      selection: { passageIndexes: [], strokes: [STROKE] },
    })
  })

  it("selects all passages after a tap", () => {
    expect(applyActions(TAP, DETECT).selection.passageIndexes).toEqual([0, 1])
  })

  it("keeps its passages when an earlier tap is undone", () => {
    expect(applyActions(TAP, DETECT, UNDO).selection).toEqual({
      passageIndexes: [0, 1],
      strokes: [],
    })
  })

  it("is no undo step", () => {
    expect(canUndo(applyActions(DETECT))).toBe(false)
  })
})

describe("selection", () => {
  it("removes passages and strokes on clear", () => {
    expect(applyActions(DETECT, PAINT, CLEAR).selection).toEqual(EMPTY_SELECTION)
  })

  it("resets to the detected passages on useDetected", () => {
    const { selection } = applyActions(DETECT, TOGGLE, PAINT, USE_DETECTED)
    expect(selection).toEqual({ passageIndexes: [0, 1], strokes: [] })
  })
})

describe("undo", () => {
  it("restores the selection that preceded any change", () => {
    const actions = fc.constantFrom(PAINT, TOGGLE, USE_DETECTED, CLEAR)
    fc.assert(
      fc.property(fc.array(actions), actions, (previousActions, action) => {
        const expected = applyActions(DETECT, ...previousActions, PAINT)
        expect([action, UNDO].reduce(reduceMaskDraft, expected)).toEqual(expected)
      })
    )
  })

  it("gets no step from an action that changes nothing", () => {
    expect(canUndo(applyActions(CLEAR, DETECT, USE_DETECTED))).toBe(false)
  })

  it("restores rotated strokes after a rotation", () => {
    const { selection } = applyActions(PAINT, CLEAR, ROTATE, UNDO)
    expect(selection.strokes[0].points[0]).toEqual({ x: 0.875, y: 0.25 })
  })
})

describe("rotation", () => {
  it("turns boxes clockwise", () => {
    const [box] = applyActions(DETECT, ROTATE).boxes
    expect(box).toMatchObject({ x: 0.625, y: 0.125, w: 0.125, h: 0.5 })
  })

  it("turns the page's words", () => {
    const { pageText } = applyActions(DETECT, READ_PAGE, ROTATE)
    expect(pageText.words[0]).toMatchObject({ x: 0.625, y: 0.125, w: 0.125, h: 0.5 })
  })

  it("drops the words of a page without passages", () => {
    expect(applyActions(READ_PAGE, ROTATE).pageText).toBeNull()
  })

  it("ignores the thought of the photo before the rotation", () => {
    const action = { type: "receiveThought", thought: { text: "Why?" }, photoUri: PHOTO.uri }
    expect(applyActions(DETECT, ROTATE, action).thought).toBeNull()
  })

  it("returns to the original after four turns", () => {
    const draft = applyActions(DETECT, PAINT, ROTATE, ROTATE, ROTATE, ROTATE)
    expect([draft.quarterTurnCount, draft.boxes[0], draft.selection.strokes]).toEqual([
      0,
      BOXES[0],
      [STROKE],
    ])
  })

  it.each([1, 2, 3])("keeps a box at the image's edge valid after %i turns", turnCount => {
    const { boxes, selection } = applyActions(DETECT, PAINT, ...Array(turnCount).fill(ROTATE))
    expect(detectedBoxSchema.array().parse(boxes)).toEqual(boxes)
    expect(maskSelectionSchema.parse(selection)).toEqual(selection)
  })
})

it("holds one copy of each stroke after a rotation", () => {
  const paintActions = Array.from({ length: 500 }, () => ({ ...PAINT, edit: { ...STROKE } }))

  const { selection, history } = applyActions(...paintActions, ROTATE)

  expect(new Set([selection, ...history].flatMap(({ strokes }) => strokes)).size).toBe(500)
})

import { expect, it } from "vitest"

import { rotateCounterclockwise } from "./coordinates"

it.each([
  [1, { x: 0, y: 0.5, w: 0.25, h: 0.5 }],
  [2, { x: 0.5, y: 0.75, w: 0.5, h: 0.25 }],
  [3, { x: 0.75, y: 0, w: 0.25, h: 0.5 }],
])("moves the top left rectangle by %i counterclockwise quarter turns", (turnCount, expected) => {
  expect(rotateCounterclockwise({ x: 0, y: 0, w: 0.5, h: 0.25 }, turnCount)).toEqual(expected)
})

import { describe, expect, it } from "vitest"

import { findCaretBoxIndex } from "./caretBox"

const BOXES = [
  "I went to the woods to live delib-",
  "erately, in the woods.",
  "Our life is frittered away",
  "学而时习之，",
  "不亦说乎",
].map(text => ({ text }))

/** "|" marks the caret. */
function findIndex(markedText, boxes = BOXES) {
  return findCaretBoxIndex(boxes, markedText.replace("|", ""), markedText.indexOf("|"))
}

describe("findCaretBoxIndex", () => {
  it.each([
    ["inside a line", "Our life |is frittered away", 2],
    ["in a word that was hyphenated", "to live del|iberately, in", 0],
    ["at the end of a passage", "deliberately, in the woods.|\n\nOur life is", 1],
    ["after typed text", "Our whole existence| is frittered away", 2],
    ["before a corrected word", "Our life is| wasted", 2],
    ["in Chinese text", "学而时习之，不亦|说乎", 4],
  ])("finds the box of a caret %s", (_position, markedText, expectedIndex) => {
    expect(findIndex(markedText)).toBe(expectedIndex)
  })

  it.each([
    ["is in no box", "A painted| sentence"],
    ["is in two boxes", "|the woods"],
    ["is empty", "|"],
  ])("is null for text that %s", (_condition, markedText) => {
    expect(findIndex(markedText)).toBeNull()
  })

  it("is null without boxes", () => {
    expect(findIndex("|", [])).toBeNull()
  })
})

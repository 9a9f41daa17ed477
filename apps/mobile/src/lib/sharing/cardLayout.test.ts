import fc from "fast-check"
import { describe, expect, it } from "vitest"

import { getCardLayout } from "./cardLayout"

const SENTENCE = "Our life is frittered away by detail. "

const layOutText = (text, thought = "") => getCardLayout({ text: text.trim(), thought })
const removeSpaces = text => text.replace(/\s/g, "")

describe("getCardLayout", () => {
  it("sets a longer passage smaller", () => {
    const fontSizes = [1, 3, 8, 30].map(
      count => layOutText(SENTENCE.repeat(count)).excerpt.fontSize
    )

    expect(fontSizes).toEqual([30, 22, 17, 15])
  })

  it("sets verse smaller than prose, so that its lines stay whole", () => {
    const verse = "Tyger Tyger, burning bright,\nIn the forests of the night;"

    const proseSize = layOutText(verse.replace("\n", " ")).excerpt.fontSize

    expect(layOutText(verse).excerpt.fontSize).toBeLessThan(proseSize)
  })

  it("gives each clause of a short Chinese passage a line", () => {
    const { paragraphs } = layOutText("其实地上本没有路，走的人多了，也便成了路。").excerpt

    expect(paragraphs).toEqual(["其实地上本没有路，\n走的人多了，\n也便成了路。"])
  })

  it.each([
    ["English", SENTENCE.repeat(200), /detail\. \[…\]$/],
    ["Chinese", "燕子去了，有再来的时候。".repeat(200), /时候。［……］$/],
    ["unpunctuated", "word ".repeat(2000), /word \[…\]$/],
    ["unspaced", "😀".repeat(5000), /😀 \[…\]$/u],
  ])("marks the end of %s text that is too long", (_kind, text, expectedEnd) => {
    const layout = layOutText(text)

    expect(layout.isShortened).toBe(true)
    expect(layout.excerpt.paragraphs.at(-1)).toMatch(expectedEnd)
  })

  it("reports a thought that is too long", () => {
    expect(layOutText(SENTENCE, SENTENCE.repeat(100)).isShortened).toBe(true)
  })

  it("keeps every character unless it reports that it has shortened the text", () => {
    const part = fc.constantFrom(
      SENTENCE,
      "路，",
      "。",
      "”",
      "日子",
      "\n",
      "\n\n",
      "😀",
      "x".repeat(90)
    )
    fc.assert(
      fc.property(fc.array(part, { maxLength: 80, size: "max" }), parts => {
        const text = parts.join("")
        const { excerpt, isShortened } = layOutText(text)

        expect(removeSpaces(excerpt.paragraphs.join("")) === removeSpaces(text)).toBe(!isShortened)
      })
    )
  })
})

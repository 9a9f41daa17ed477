import { describe, expect, it } from "vitest"

import { joinCharacters } from "../../language/characterClasses"
import { createCharacters, createLine } from "../../test/fixtures"
import { getSelectedCharacters } from "../selection/selectWords"
import { assembleExcerpt, assemblePrint, getSentenceSelections } from "./assemblePrint"

const PROSE_ROWS = [{ text: "" }, { text: "" }, { text: "" }]

/** Each row is one line. Its selected part stands in square brackets. */
function readRows(rows) {
  const lines = rows.map((row, index) => createLine({ y: 100 + 40 * index, ...row }))
  const page = { lines, image: { width: 2000, height: 1000 }, quarterTurnCount: 0 }
  const printedLines = rows.map(({ text }, lineIndex) => ({
    lineIndex,
    line: lines[lineIndex],
    characters: createCharacters(text.replace(/[[\]]/g, "")),
    startIndex: text.indexOf("["),
    endIndex: text.indexOf("]") - 1,
  }))
  const selections = printedLines.filter(({ startIndex }) => startIndex >= 0)
  return { print: assemblePrint(page, printedLines), selections }
}

function assembleRows(rows) {
  const { print, selections } = readRows(rows)
  return assembleExcerpt(print, selections).text
}

/** Returns selected rows that are as wide as their text. */
function createRaggedRows(text) {
  return text.split("\n").map(line => ({ text: `[${line}]`, right: 100 + 10 * line.length }))
}

describe("prose", () => {
  it("joins full lines, also after a sentence", () => {
    expect(assembleRows([{ text: "so [dear.]" }, { text: "[Nor did] I" }])).toBe("dear. Nor did")
  })

  it("marks words left out of a sentence", () => {
    const rows = [{ text: "[live] so" }, { text: "deep" }, { text: "[and suck]" }]

    expect(assembleRows(rows)).toBe("live … and suck")
  })

  it("separates passages of two sentences", () => {
    expect(assembleRows([{ text: "[live] deep." }, { text: "[And so]" }])).toBe("live\n\nAnd so")
  })

  it("separates passages with an unread line between them", () => {
    const rows = [{ text: "[live]" }, { text: "" }, { text: "[and suck]" }]

    expect(assembleRows(rows)).toBe("live\n\nand suck")
  })

  it("counts whole lines with an unread line between them as two passages", () => {
    const { print, selections } = readRows([{ text: "[live]" }, { text: "" }, { text: "[deep]" }])

    expect(assembleExcerpt(print, selections).passages).toHaveLength(2)
  })

  it("counts adjacent paragraphs as one passage", () => {
    const { print, selections } = readRows([{ text: "[Done.]" }, { text: "[I went]", left: 130 }])

    expect(assembleExcerpt(print, selections).passages).toHaveLength(1)
  })

  it.each([
    ["at an indent", [{ text: "[Done.]" }, { text: "[I went]", left: 130 }]],
    ["after a short line", [{ text: "[Done.]", right: 300 }, { text: "[I went]" }]],
    ["after a gap", [...PROSE_ROWS, { text: "[Done.]" }, { text: "[I went]", y: 300 }]],
  ])("starts a paragraph %s", (_, rows) => {
    expect(assembleRows(rows)).toBe("Done.\n\nI went")
  })

  it("continues a sentence past the page number on to the next page", () => {
    const rows = [
      { text: "" },
      { text: "" },
      { text: "to live delib-" },
      { text: "90", left: 380, right: 420, y: 260 },
      { text: "erately.", left: 900, right: 1500, y: 20, blockIndex: 1 },
    ]

    expect(readRows(rows).print.text).toBe("to live deliberately.\n\n90")
  })

  it("keeps a running head out of the first sentence", () => {
    const rows = [{ text: "[90 Walden]", right: 300 }, { text: "[to live]" }]

    expect(assembleRows(rows)).toBe("90 Walden\n\nto live")
  })

  it.each([
    ["in capitals", { text: "[WALDEN]", right: 300 }, "WALDEN"],
    ["as wide as the text", { text: "[90 Walden]", y: 88 }, "90 Walden"],
    ["without a number", { text: "[Walden]", right: 300, y: 88 }, "Walden"],
  ])("keeps a running head %s out of the first sentence", (_, headRow, expectedHead) => {
    const rows = [headRow, { text: "[to live]" }, ...PROSE_ROWS]

    expect(assembleRows(rows)).toBe(`${expectedHead}\n\nto live`)
  })

  it("continues a sentence past the wide running head of the facing page", () => {
    const facingRows = [
      { text: "WALDEN 91", y: 88 },
      { text: "[deep]", y: 140 },
    ]
    const rows = [
      { text: "[to live]" },
      ...[...facingRows, { text: "", y: 180 }, { text: "", y: 220 }].map(row => ({
        ...row,
        left: 800,
        right: 1400,
        blockIndex: 1,
      })),
    ]

    expect(assembleRows(rows)).toBe("to live deep")
  })

  it("continues a full first line in capitals", () => {
    expect(assembleRows([{ text: "[WHEN I WROTE]" }, { text: "[these]" }])).toBe(
      "WHEN I WROTE these"
    )
  })

  it("continues a widely spaced last line into the next column", () => {
    const rows = [
      { text: "[holds]", right: 200 },
      { text: "[it]", left: 660, y: 100 },
      { text: "[up]", left: 800, right: 1400, y: 20, blockIndex: 1 },
    ]

    expect(assembleRows(rows)).toBe("holds it up")
  })

  it("joins the lines of an indented quotation", () => {
    const text = "the tide goes out without a\nword and leaves its letters\non the sand."

    expect(assembleRows([...PROSE_ROWS, ...createRaggedRows(text)])).toBe(
      text.replaceAll("\n", " ")
    )
  })

  it("makes each short line of a dialogue a paragraph", () => {
    const rows = createRaggedRows("“Is it far?”\n“No.”\n“Then go.”")

    expect(assembleRows([...PROSE_ROWS, ...rows])).toBe("“Is it far?”\n\n“No.”\n\n“Then go.”")
  })
})

describe("kept lines", () => {
  it.each([
    ["a couplet", "The only reader is a bird\nWho does not care."],
    ["verse without capitals", "the tide\ngoes out without a word\nand leaves"],
    ["Chinese verse", "床前明月光，\n疑是地上霜。\n举头望明月，"],
    ["Chinese couplets", "白日依山尽，黄河入海流。\n欲穷千里目，更上一层楼。"],
    ["a bulleted list", "• Check the ropes.\n• Keep the lamp dry."],
    ["a numbered list", "1. Check the ropes.\n2. Keep the lamp dry."],
  ])("keeps those of %s below prose", (_, text) => {
    expect(assembleRows([...PROSE_ROWS, ...createRaggedRows(text)])).toBe(text)
  })

  it("keeps those of a page of verse", () => {
    const text = "The tide goes out so far,\nAnd leaves the sand bare;\nThe reader is a bird."

    expect(assembleRows(createRaggedRows(text))).toBe(text)
  })

  it("joins the lines of one list item", () => {
    const rows = [{ text: "[• Check it.]" }, { text: "[Twice.]", left: 130 }, { text: "[• Go]" }]

    expect(assembleRows(rows)).toBe("• Check it. Twice.\n• Go")
  })
})

it("gives a word the box of its letters", () => {
  const { words } = readRows([{ text: "so “dear”" }]).print

  expect(words[1]).toMatchObject({ start: 4, end: 8, x: 0.07, w: expect.closeTo(0.02, 4) })
})

it("returns each sentence as one selection per line", () => {
  const { print } = readRows([{ text: "I went. So" }, { text: "did he." }])

  const texts = getSentenceSelections(print).map(sentence =>
    sentence.map(selection => joinCharacters(getSelectedCharacters(selection)))
  )

  expect(texts).toEqual([["I went"], ["So", "did he"]])
})

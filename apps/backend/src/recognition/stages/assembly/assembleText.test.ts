import { expect, it } from "vitest"

import { createCharacters, createLine } from "../../test/fixtures"
import { assembleText } from "./assembleText"

/** Each row is one line. Its selected part stands in square brackets. */
function assembleRows(rows) {
  const lines = rows.map((row, index) => createLine({ y: 100 + 40 * index, ...row }))
  const selections = rows.flatMap(({ text }, lineIndex) => {
    if (!text.includes("[")) return []
    const characters = createCharacters(text.replace(/[[\]]/g, ""))
    return { lineIndex, characters, startIndex: text.indexOf("["), endIndex: text.indexOf("]") - 1 }
  })
  return assembleText({ lines }, selections)
}

it("joins full lines, also after a sentence", () => {
  expect(assembleRows([{ text: "so [dear.]" }, { text: "[Nor did] I" }])).toBe("dear. Nor did")
})

it("separates passages with a word between them", () => {
  expect(assembleRows([{ text: "[live] deep" }, { text: "[and suck]" }])).toBe("live\n\nand suck")
})

it("separates passages with a line between them", () => {
  const rows = [{ text: "[live]" }, { text: "deep" }, { text: "[and suck]" }]

  expect(assembleRows(rows)).toBe("live\n\nand suck")
})

it.each([
  ["at an indent", [{ text: "[Done.]" }, { text: "[I went]", left: 130 }]],
  ["after a short line", [{ text: "[Done.]", right: 300 }, { text: "[I went]" }]],
  ["after a gap", [{ text: "" }, { text: "" }, { text: "[Done.]" }, { text: "[I went]", y: 260 }]],
])("starts a paragraph %s", (_, rows) => {
  expect(assembleRows(rows)).toBe("Done.\n\nI went")
})

it("continues a sentence past the page number on to the next page", () => {
  const rows = [
    { text: "[to live delib-]" },
    { text: "90", left: 380, right: 420 },
    { text: "[erately]", left: 900, right: 1500, y: 20, blockIndex: 1 },
  ]

  expect(assembleRows(rows)).toBe("to live deliberately")
})

import fc from "fast-check"
import { expect, it } from "vitest"

import { formatNoteMarkdown } from "@/lib/markdown/formatNoteMarkdown"

import { createPageRange, formatPageLabel, getPrintedPage, parsePageLabel } from "./pageLabel"

const INPUTS_BY_LABEL = {
  "12": [
    "12",
    " 12 ",
    "p.12",
    "P. 12",
    "page 12",
    "ｐ．１２",
    "第12页",
    "012",
    "第十二頁",
    "12-12",
  ],
  "105": ["一百零五", "一〇五", "\u200e105", "105?"],
  "1024": ["1,024", "１，０２４", "1 024", "p. 1,024", "一千零二十四"],
  xiv: ["xiv", "XIV", "p. xiv", "ｘｉｖ", "第 xiv 页", "ⅩⅣ"],
  "12–13": [
    "12-13",
    "pp. 12–13",
    "Pages 12 to 13",
    "１２～１３",
    "第12至13页",
    "12页——13页",
    "12-3",
  ],
  "1023–1024": ["1,023-1,024", "1023–24"],
  "xiv–2": ["xiv-2"],
  "": ["", " "],
}

it.each(
  Object.entries(INPUTS_BY_LABEL).flatMap(([label, inputs]) => inputs.map(input => [input, label]))
)("parses %j as %j", (input, expectedLabel) => {
  expect(formatPageLabel(parsePageLabel(input))).toBe(expectedLabel)
})

it.each(["0", "10000", "-3", "1.5", "13-12", "12-", "12,13", "1-2-3", "iiii", "1e2", "p.", "mix"])(
  "rejects %j",
  input => expect(parsePageLabel(input)).toBeNull()
)

it("sorts Roman pages by value and before page 1", () => {
  const pages = ["i", "ix", "xiv", "cccxcix", "1", "12-13"].map(text => parsePageLabel(text).page)
  expect(pages).toEqual([...pages].sort((first, second) => first - second))
})

it("parses each label that it formats", () => {
  const page = fc.oneof(fc.integer({ min: 1, max: 9999 }), fc.integer({ min: -999, max: -601 }))
  fc.assert(
    fc.property(fc.tuple(page, page).map(createPageRange), range => {
      expect(parsePageLabel(formatPageLabel(range))).toEqual(range)
    })
  )
})

it("reads a printed Roman page from a detection", () => {
  const page = getPrintedPage({ boxes: [], pageNumber: null, pageLabel: "xiv" })
  expect(formatPageLabel({ page })).toBe("xiv")
})

it.each([
  ["xiv", "### p.xiv\n"],
  ["92-93", "### p.92–93\n"],
])("exports page %s under the heading %j", (input, expectedHeading) => {
  const note = { ...parsePageLabel(input), excerptText: "Text", thoughtText: "", tags: [] }
  expect(formatNoteMarkdown(note)).toContain(expectedHeading)
})

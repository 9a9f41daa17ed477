import fc from "fast-check"
import { expect, it } from "vitest"

import { getMarkdownFileName } from "./fileName"

it.each([
  ["Walden", "Walden.md"],
  ["论语：学而", "论语：学而.md"],
  ['Either/Or: "A Fragment"?', "Either Or A Fragment.md"],
  ["../.hidden.", "hidden.md"],
  ["Line\nbreak", "Line break.md"],
  ["con", "con_.md"],
  ["Aux. Verbs", "Aux_. Verbs.md"],
  ["Contact", "Contact.md"],
  ["???", "Notes.md"],
  ["书".repeat(200), `${"书".repeat(84)}.md`],
])("names the file of %j", (title, expected) => {
  expect(getMarkdownFileName(title)).toBe(expected)
})

it("returns a valid name of at most 255 bytes for any title", () => {
  fc.assert(
    fc.property(fc.string({ unit: "binary", maxLength: 200, size: "max" }), title => {
      const fileName = getMarkdownFileName(title, " (2)")

      expect(fileName).toMatch(/^(?![. ])[^<>:"/\\|?*\p{Cc}\p{Cs}]+ \(2\)\.md$/u)
      expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255)
      expect(Buffer.byteLength(fileName.normalize("NFD"))).toBeLessThanOrEqual(255)
    })
  )
})

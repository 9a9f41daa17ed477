import fc from "fast-check"
import { expect, it } from "vitest"
import { parse } from "yaml"

import { formatFrontMatter } from "./frontMatter"

/** The printable characters of YAML, without those that version 1.1 reads as line breaks. */
const PRINTABLE_PATTERN =
  /^[\n -~\xa0-\u2027\u202a-\ud7ff\ue000-\ufefe\uff00-\ufffd\u{10000}-\u{10ffff}]*$/u
const SYNTAX_PARTS = [
  ...`"'\\:#-[]{}&*!|>%@\`, \t\r\n\0\x7f\x85\x9f\u2028\u2029\ufeff\uffff`,
  ...["\n---\n", ": ", "null", "No", "1984", "2001-01-01", "红楼梦", "📖"],
]
const textArbitrary = fc.oneof(
  fc.string({ unit: fc.constantFrom(...SYNTAX_PARTS), minLength: 1 }),
  fc.string({ unit: "binary", minLength: 1 })
)
const bookArbitrary = fc.record({ title: textArbitrary, author: textArbitrary })

function parseFrontMatter(text, version = "1.2") {
  const [, yaml] = /^---\n(.*?)\n---\n/s.exec(text)
  return parse(yaml, { version })
}

it("writes the title and the author", () => {
  expect(formatFrontMatter({ title: "Walden", author: "Thoreau" })).toBe(
    '---\ntitle: "Walden"\nauthor: "Thoreau"\n---\n'
  )
})

it("omits a missing author", () => {
  expect(parseFrontMatter(formatFrontMatter({ title: "1984", author: null }))).toEqual({
    title: "1984",
  })
})

it.each(["1.1", "1.2"])("gives a YAML %s parser any title and author unchanged", version => {
  fc.assert(
    fc.property(bookArbitrary, book => {
      expect(parseFrontMatter(formatFrontMatter(book), version)).toEqual({ ...book })
    })
  )
})

it("writes only characters that YAML allows", () => {
  fc.assert(fc.property(bookArbitrary, book => PRINTABLE_PATTERN.test(formatFrontMatter(book))))
})

it("replaces a lone surrogate", () => {
  expect(parseFrontMatter(formatFrontMatter({ title: "A\ud83d" }))).toEqual({ title: "A\ufffd" })
})

import { expect, it } from "vitest"

import { convertToPlainText } from "./plainText"

it.each([
  ["emphasis", "A **bold** and ==marked== `word`", "A bold and marked word"],
  ["links", "See [[Marx|him]] and [this](https://example.com)", "See him and this"],
  ["comments", "Public %%private%%\n\n<!-- hidden -->\n\nEnd", "Public\n\nEnd"],
  ["headings and quotes", "## Idea\n\n> Quoted", "Idea\n\nQuoted"],
  ["lists", "- one\n- two\n\n3. three", "• one\n• two\n\n3. three"],
  ["line ends", "one\r\ntwo", "one\ntwo"],
  ["tables", "a|b\n-|-\n1|2", "a · b\n1 · 2"],
  ["literal signs", "2 * 3 < 7 & 50%", "2 * 3 < 7 & 50%"],
  ["nothing", "", ""],
])("converts %s", (_kind, markdown, expected) => {
  expect(convertToPlainText(markdown)).toBe(expected)
})

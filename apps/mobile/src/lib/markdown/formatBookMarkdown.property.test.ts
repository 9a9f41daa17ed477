import { Parser } from "commonmark"
import fc from "fast-check"
import { describe, expect, it } from "vitest"

import { formatBookMarkdown } from "./formatBookMarkdown"

const RUN_OPTIONS = { numRuns: 2000 }

const PUNCTUATION = [..."!\"#$%&'()*+,-./:;<=>?@[\\]^_`{|}~"]
const INLINE_MARKUP =
  "** __ `` [[ ]] ](a) ![ [a]: &amp; &#35; <a@b.c> <http://a> == %% $$ ~~".split(" ")
const HTML_MARKUP = "<!-- --> <b> </b> <div> </div> <pre> </pre> <script <? <![CDATA[ <!A".split(
  " "
)
const BLOCK_MARKUP = [
  "# ",
  "## ",
  "> ",
  "- ",
  "+ ",
  "1. ",
  "2) ",
  "---",
  "===",
  "***",
  "```",
  "~~~",
]
const WORDS = ["a", "word", "7", "é", "读书", "。", "—", "😀"]
const LINE_ENDS = ["\n", "\n\n", "\r\n", "\r", "\u2028", "\f"]
const SPACES = [" ", "  ", "    ", "\t", "\u00a0", "\u3000"]

const fragmentArbitrary = fc.oneof(
  ...[PUNCTUATION, INLINE_MARKUP, HTML_MARKUP, BLOCK_MARKUP, WORDS, LINE_ENDS, SPACES].map(
    fragments => fc.constantFrom(...fragments)
  )
)
/** Block syntax needs a line start, which a random sequence of fragments rarely gives it. */
const lineArbitrary = fc
  .tuple(
    fc.constantFrom("", "", "", " ", "  ", "    ", "\t", "> ", "- "),
    fc.constantFrom("", "a", "```", "```", "[sic]: a", ...BLOCK_MARKUP, ...HTML_MARKUP),
    fc.string({ unit: fragmentArbitrary, maxLength: 1 })
  )
  .map(parts => `${parts.join("")}\n`)
const textArbitrary = fc
  .oneof(
    fc.string({ unit: fragmentArbitrary, maxLength: 20, size: "max" }),
    fc.string({ unit: lineArbitrary, maxLength: 8 })
  )
  .filter(text => text.trim() !== "")

const PROSE_WORDS =
  `I went to the woods, don't “live”; (deep) well-known—life. Why? Yes! 50% R&D 1845
  3.5 [sic] and/or C# … 学而时习之， 《论语》`.split(/\s+/)
const proseArbitrary = fc
  .array(fc.tuple(fc.constantFrom(...PROSE_WORDS), fc.constantFrom(" ", " ", "\n", "\n\n")), {
    minLength: 1,
  })
  .map(words => words.flat().join(""))

function createNote(values) {
  const createdAt = "2024-01-01T00:00:00.000Z"
  return { page: 1, excerptText: "", thoughtText: "", tags: [], createdAt, ...values }
}

function toPlainNode(node) {
  const children = []
  for (let child = node.firstChild; child; child = child.next) children.push(toPlainNode(child))
  return { type: node.type, literal: node.literal, children }
}

function parseBook(title, notes) {
  const markdown = formatBookMarkdown({ title }, notes.map(createNote))
  return toPlainNode(new Parser().parse(markdown)).children
}

/** A child that is markup appears as its type in angle brackets. */
function getInlineText({ children }) {
  const texts = children.map(({ type, literal }) => {
    if (type === "linebreak") return "\n"
    return type === "text" ? literal : `<${type}>`
  })
  return texts.join("")
}

function listTypes(nodes) {
  return nodes.flatMap(node => [node.type, ...listTypes(node.children)])
}

/** Rendered Markdown has no white space around a line. */
function splitLines(text) {
  return text
    .trim()
    .split(/\r\n|[\r\n\f\u2028]/)
    .map(line => line.trim())
}

describe("formatBookMarkdown, parsed by commonmark.js", () => {
  it("renders any title as typed", () => {
    const property = fc.property(textArbitrary, title => {
      const blocks = parseBook(title, [])

      expect(blocks.map(getInlineText)).toEqual([splitLines(title).filter(Boolean).join(" ")])
    })
    fc.assert(property, RUN_OPTIONS)
  })

  it("renders any excerpt as typed", () => {
    const property = fc.property(textArbitrary, excerptText => {
      const quote = parseBook("Walden", [{ excerptText }]).find(
        ({ type }) => type === "block_quote"
      )

      const paragraphs = splitLines(excerptText)
        .join("\n")
        .split(/\n{2,}/)
      expect(quote.children.map(block => [block.type, getInlineText(block)])).toEqual(
        paragraphs.map(text => ["paragraph", text])
      )
    })
    fc.assert(property, RUN_OPTIONS)
  })

  it("lets no thought change the blocks around it", () => {
    const parseWithThought = thoughtText =>
      parseBook("Walden", [
        { page: 1, excerptText: "Before [sic]", thoughtText, tags: ["work"] },
        { page: 2, excerptText: "After", thoughtText: "```\ncode\n```\n\n<!-- comment -->" },
      ])
    const expectedBlocks = parseWithThought("")
    const precedingCount = 3
    const followingCount = expectedBlocks.length - precedingCount

    const property = fc.property(textArbitrary, thoughtText => {
      const blocks = parseWithThought(thoughtText)

      const surroundingBlocks = [
        ...blocks.slice(0, precedingCount),
        ...blocks.slice(-followingCount),
      ]
      expect(surroundingBlocks).toEqual(expectedBlocks)
    })
    fc.assert(property, RUN_OPTIONS)
  })

  it("lets no thought add a heading or a separator", () => {
    const property = fc.property(textArbitrary, thoughtText => {
      const types = listTypes(parseBook("Walden", [{ thoughtText }]))

      const structureTypes = types.filter(type => type === "heading" || type === "thematic_break")
      expect(structureTypes).toEqual(["heading", "heading", "thematic_break"])
    })
    fc.assert(property, RUN_OPTIONS)
  })

  it("adds no backslash to ordinary prose", () => {
    const property = fc.property(proseArbitrary, prose => {
      const note = createNote({ excerptText: prose, thoughtText: prose })

      expect(formatBookMarkdown({ title: prose, author: prose }, [note])).not.toContain("\\")
    })
    fc.assert(property, RUN_OPTIONS)
  })
})

import { HtmlRenderer, Parser } from "commonmark"
import fc from "fast-check"
import { describe, expect, it } from "vitest"

import { formatNoteMarkdown } from "@/lib/markdown/formatNoteMarkdown"

import { analyzeFileEnding } from "./fileEnding"
import { containsNote, formatNotesAppend } from "./formatAppend"

const RUN_OPTIONS = { numRuns: 500 }

const formatNote = thoughtText =>
  formatNoteMarkdown({ page: 5, excerptText: "Woods", thoughtText, tags: [] })
const NOTE_MARKDOWN = formatNote("")
const NOTE_HTML = "<h3>p.5</h3>\n<blockquote>\n<p>Woods</p>\n</blockquote>\n<hr />\n"

const LINE_GROUPS = [
  ["", "", "Text", "- Item", "> Quote", "tags: a", "Longer than a chunk. ".repeat(50)],
  ["```", "````", "~~~", "  ```", "    ```", "- ```", "> ```"],
  ["<!--", "-->", "<pre>", "</pre>", "<style", "<div>", "<?", "<![CDATA[", "<!DOCTYPE"],
  ["# Journal", "## Emma", "## Walden", "### Day", "> # Quoted", "Walden", "===", "---"],
  ["%%", "%% x", "Idea %% x", "%% a %%", "x %%"],
]
const lineArbitrary = fc.oneof(...LINE_GROUPS.map(lines => fc.constantFrom(...lines)))
const textArbitrary = fc
  .tuple(fc.array(lineArbitrary), fc.constantFrom("\n", "\r\n"))
  .map(([lines, lineEnd]) => lines.join(lineEnd))

async function appendMarkdown(oldText, markdown = NOTE_MARKDOWN) {
  const ending = await analyzeFileEnding(oldText)
  return oldText + formatNotesAppend(ending, { title: "Walden" }, [{ id: "note", markdown }]).text
}

/** Parses with commonmark.js what Obsidian shows: the text without front matter and comments. */
function parseVisibleText(fileText) {
  const body = fileText.replaceAll("\r\n", "\n").replace(/^---\n(?:.*\n)*?---\n/, "")
  let visibleText = ""
  let isInComment = false
  for (const line of body.split("\n")) {
    if (isInComment) {
      isInComment = !line.includes("%%")
      continue
    }
    isInComment =
      /^%%(?!.*%%)/.test(line) && new Parser().parse(`${visibleText}#`).lastChild.type === "heading"
    visibleText += isInComment ? "<!-- -->\n" : `${line}\n`
  }
  return new Parser().parse(visibleText)
}

const renderHtml = fileText => new HtmlRenderer().render(parseVisibleText(fileText))

describe("an append, parsed by commonmark.js", () => {
  it("renders as top-level blocks after any text", async () => {
    const property = fc.asyncProperty(textArbitrary, async oldText => {
      const html = renderHtml(await appendMarkdown(oldText))

      expect(html.slice(-NOTE_HTML.length)).toBe(NOTE_HTML)
    })
    await fc.assert(property, RUN_OPTIONS)
  })

  it("is under the book's heading after any text", async () => {
    const property = fc.asyncProperty(textArbitrary, async oldText => {
      let block = parseVisibleText(await appendMarkdown(oldText)).lastChild
      while (block.type !== "heading" || block.level > 2) block = block.prev

      expect(new HtmlRenderer().render(block)).toBe("<h2>Walden</h2>\n")
    })
    await fc.assert(property, RUN_OPTIONS)
  })

  it("is not hidden by any thought before it", () => {
    const property = fc.property(textArbitrary, thoughtText => {
      const html = renderHtml(`${formatNote(thoughtText)}\n${NOTE_MARKDOWN}`)

      expect(html.slice(-NOTE_HTML.length)).toBe(NOTE_HTML)
    })
    fc.assert(property, RUN_OPTIONS)
  })

  it.each([
    "---\nA paragraph.",
    "---\n- Item\n",
    "---\n\nNote: one\n\nA paragraph.\n",
    "---\n# Title\n\nText\n",
  ])("does not change how %j renders", async oldText => {
    const html = renderHtml(await appendMarkdown(await appendMarkdown(oldText)))

    expect(html).toBe(`${renderHtml(oldText)}<h2>Walden</h2>\n${NOTE_HTML}${NOTE_HTML}`)
  })
})

it("finds no open block after any thought", async () => {
  const delimiterLine = fc.constantFrom("$$", "a $$", "  $$", "  %%", "- %%", "> %%", "`%%`")
  const linesArbitrary = fc.array(fc.oneof(lineArbitrary, delimiterLine))
  const property = fc.asyncProperty(linesArbitrary, async lines => {
    const { closingText } = await analyzeFileEnding(formatNote(lines.join("\n")))

    expect(closingText).toBe("")
  })
  await fc.assert(property, RUN_OPTIONS)
})

it("recognizes an appended note after any text", async () => {
  const property = fc.asyncProperty(textArbitrary, async oldText => {
    expect(containsNote(await appendMarkdown(oldText), NOTE_MARKDOWN)).toBe(true)
  })
  await fc.assert(property, RUN_OPTIONS)
})

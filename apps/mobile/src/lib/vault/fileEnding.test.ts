import { HtmlRenderer, Parser } from "commonmark"
import fc from "fast-check"
import { expect, it } from "vitest"

import { analyzeFileEnding } from "./fileEnding"
import { formatNotesAppend } from "./formatAppend"

it.each([
  ["the last of several", "## Emma\n\n## Walden  \n\n### p.5\n", "## Walden"],
  ["one with CRLF", "## Walden\r\n\r\nText\r\n", "## Walden"],
  ["one with CR", "Text\r## Walden\r\rText\r", "## Walden"],
  ["none in a code block", "## Emma\n```\n## Walden\n```\n", "## Emma"],
  ["none in an HTML comment", "<!--\n## Walden\n-->\n", null],
  ["none in an Obsidian comment", "%%\n## Walden\n%%\n", null],
  ["none in front matter", "---\n## Walden\ntags: a\n---\n", null],
])("finds as the last heading %s", (_name, text, expected) => {
  expect(analyzeFileEnding(text).lastHeading).toBe(expected)
})

it.each([
  ["````md\n```\n# Title\n", "````"],
  ["~~~\ncode", "~~~"],
  ["<!-- draft\n\n# Title\n", "-->"],
  ["%%\ndraft\n\n# Title\n", "%%"],
  ["---\ntags: a\n", "---"],
])("closes %j with %s", (text, expected) => {
  expect(analyzeFileEnding(text).closingLine).toBe(expected)
})

it.each([
  "```\n# comment\n```\n",
  "- ```js\n  run()\n  ```\n",
  "> ```\n> code\n",
  "```\n%% Mermaid comment\n```\n",
  "Type `%%` or `<!--`.\n",
  "Text %% comment\n# Title\n%%\n",
  "---\n---\n",
])("closes nothing after %j", text => {
  expect(analyzeFileEnding(text).closingLine).toBeNull()
})

it("appends notes that render as top-level blocks after any sequence of lines", () => {
  const blockLines = ["```", "````", "~~~", "  ```", "    ```", "- ```", "> ```", "<!--", "-->"]
  const line = fc.constantFrom(...blockLines, "", "Text", "- Item", "> Quote", "# Title", "## Emma")
  const note = { page: 5, excerptText: "Woods", thoughtText: "", tags: [], createdAt: "" }
  const expectedHtml =
    "<h2>Walden</h2>\n<h3>p.5</h3>\n<blockquote>\n<p>Woods</p>\n</blockquote>\n<hr />\n"

  fc.assert(
    fc.property(fc.array(line), lines => {
      const oldText = lines.join("\n")
      const newText = oldText + formatNotesAppend(oldText, { title: "Walden" }, [note])

      const html = new HtmlRenderer().render(new Parser().parse(newText))

      expect(html.slice(-expectedHtml.length)).toBe(expectedHtml)
    }),
    { numRuns: 1000 }
  )
})

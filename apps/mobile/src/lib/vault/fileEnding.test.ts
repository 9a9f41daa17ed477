import { expect, it } from "vitest"

import { analyzeFileEnding } from "./fileEnding"

it.each([
  ["the last of several", "## Emma\n\n## Walden  \n\n### p.5\n", "## Walden"],
  ["one with CRLF", "## Walden\r\n\r\nText\r\n", "## Walden"],
  ["one with CR", "Text\r## Walden\r\rText\r", "## Walden"],
  ["a later one of level 1", "## Walden\n\n# Journal\n", "# Journal"],
  ["one underlined with =", "## Walden\n\nJournal\n===\n", "# Journal"],
  ["one underlined with -", "Journal\r\n---\r\n", "## Journal"],
  ["an indented one with closing markers", "  ##\tWalden ##\n", "## Walden"],
  ["none in a quote", "## Walden\n\n> # Quoted\n", "## Walden"],
  ["none in a code block", "## Emma\n```\n## Walden\n```\n", "## Emma"],
  ["none in an HTML comment", "<!--\n## Walden\n-->\n", null],
  ["none in an Obsidian comment", "%%\n## Walden\n%%\n", null],
  ["none in front matter", "---\n## Walden\ntags: a\n---\n", null],
])("finds as the last heading %s", async (_name, text, expected) => {
  expect((await analyzeFileEnding(text)).lastHeading).toBe(expected)
})

it.each([
  ["````md\n```\n# Title\n", "````"],
  ["<pre>\ntext\n\nmore", "</pre>"],
  ['<SCRIPT src="a.js">\n', "</SCRIPT>"],
  ["<?php\n", "?>"],
  ["$$\nx^2\n", "$$"],
  ["Idea %% x\n\ny\n%%", "%%"],
  ["~~~\ncode", "~~~"],
  ["<!-- draft\n\n# Title\n", "-->"],
  ["%%\ndraft\n\n# Title\n", "%%"],
  ["---\ntags: a\n", "---"],
])("closes %j with %s", async (text, expected) => {
  expect((await analyzeFileEnding(text)).closingText.trim()).toBe(expected)
})

it.each([
  "```\n# comment\n```\n",
  "- ```js\n  run()\n  ```\n",
  "> ```\n> code\n",
  "```\n%% Mermaid comment\n```\n",
  "Type `%%` or `<!--`.\n",
  "Text %% without a pair\n",
  "%%\n```\n%%\n",
  "Formula $$\nx^2\n$$\n",
  "<details>\n",
  "---\nA paragraph.\n",
  "---\n---\n",
])("closes nothing after %j", async text => {
  expect((await analyzeFileEnding(text)).closingText).toBe("")
})

it("closes a code block that is longer than a chunk", async () => {
  const { closingText } = await analyzeFileEnding(`~~~\n${"code\n".repeat(10_000)}`)

  expect(closingText).toBe("~~~\n")
})

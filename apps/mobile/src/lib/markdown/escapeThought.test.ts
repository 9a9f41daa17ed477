import { describe, expect, it } from "vitest"

import { escapeThought } from "./escapeThought"

describe("escapeThought", () => {
  it.each([
    "Compare [[Seneca]] on *wasted* **time** #stoics",
    "- one\n  - nested\n1. first\n- [ ] task",
    "> a quote\n\n[link](https://example.org) <https://example.org>",
    "```sh\n# comment\n---\n%% <!--\n```",
    "- item\n  ~~~\n  # comment\n\n  ~~~",
    "%% private %% and <!-- hidden\n\ntext -->",
    "`%%` and `<div>` are code",
    "$$\nx^2\n$$",
    "Text\n%%\nprivate\n\nlines %%",
    "Formula $$\nx^2\n$$",
    "<u>underlined</u><br>text",
    "| a | b |\n| --- | --- |\n| 1 | 2 |",
    "Claim[^1]\n\n[^1]: A source.",
  ])("keeps %j", thought => {
    expect(escapeThought(thought)).toBe(thought)
  })

  it.each([
    ["## Heading", "\\## Heading"],
    ["- > # Heading", "- > \\# Heading"],
    ["Title\n===", "Title\n\\==="],
    ["Title\r\n---", "Title\n\\---"],
    ["a\n\n* * *", "a\n\n\\* * *"],
    ["```js\ncode", "\\`\\`\\`js\ncode"],
    ["~~~~\ncode\n~~~", "\\~\\~\\~\\~\ncode\n\\~\\~\\~"],
    ["%% a %% and %% b", "%% a %% and \\%\\% b"],
    ["Idea %% x\n\ny\n%%", "Idea \\%\\% x\n\ny\n\\%\\%"],
    ["- a\n  %%\n  b\n%%", "- a\n  \\%\\%\n  b\n\\%\\%"],
    ["Costs $$ x\n\n$$", "Costs \\$\\$ x\n\n\\$\\$"],
    ["$$ x", "\\$\\$ x"],
    ["a <!-- b", "a \\<!-- b"],
    ["<script>\nrun()", "\\<script>\nrun()"],
    ["List<String>", "List\\<String>"],
    ["[sic]: https://example.org", "\\[sic]: https://example.org"],
  ])("escapes %j", (thought, expectedMarkdown) => {
    expect(escapeThought(thought)).toBe(expectedMarkdown)
  })

  it("ends an HTML block before a code block", () => {
    expect(escapeThought("<p>a</p>\n```\n\n```")).toBe("<p>a</p>\n\n```\n\n```")
  })
})

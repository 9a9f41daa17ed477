import { describe, expect, it } from "vitest"

import { escapeParagraphs } from "./escapeText"
import { parseMarkdown } from "./parseMarkdown"

function parseInline(markdown) {
  const [paragraph] = parseMarkdown(markdown)
  return paragraph.children[0].children.map(({ type, text }) => ({ type, text }))
}

describe("parseMarkdown", () => {
  it.each([
    ["[[Seneca]]", "wikilink", "Seneca"],
    ["[[Seneca|the Stoic]]", "wikilink", "the Stoic"],
    ["==marked==", "highlight", "marked"],
    ["#读书/哲学", "tag", "#读书/哲学"],
    ["%% private %%", "comment", ""],
    ["<!-- private -->", "comment", ""],
    ["#1984", "text", "#1984"],
  ])("parses %j as %s", (markdown, type, text) => {
    expect(parseInline(markdown)).toEqual([{ type, text }])
  })

  it("parses escaped Obsidian syntax as text", () => {
    const text = "[[a]] ==b== #c %%d%%"

    expect(parseInline(escapeParagraphs(text))).toEqual([{ type: "text", text }])
  })

  it("nests the numbered items in their list", () => {
    expect(parseMarkdown("3. a\n4. b")).toMatchObject([
      {
        type: "ordered_list",
        children: [
          { type: "list_item", text: "3" },
          { type: "list_item", text: "4" },
        ],
      },
    ])
  })
})

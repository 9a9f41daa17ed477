import { describe, expect, it } from "vitest"

import { escapeHeading, escapeParagraphs } from "./escapeText"

describe("escapeParagraphs", () => {
  it.each([
    ["a #tag", String.raw`a \#tag`],
    ["#读书", String.raw`\#读书`],
    ["[[Seneca]]", String.raw`\[\[Seneca]]`],
    ["[!note] Title", String.raw`\[!note] Title`],
    ["word[^1]", String.raw`word\[^1]`],
    ["word^[aside]", String.raw`word^\[aside]`],
    ["==marked==", String.raw`\=\=marked\=\=`],
    ["100%% sure", String.raw`100\%\% sure`],
    ["~~gone~~", String.raw`\~\~gone\~\~`],
    ["$x$", String.raw`\$x\$`],
    ["last words ^abc", String.raw`last words \^abc`],
    ["<b>bold</b>", String.raw`\<b>bold\</b>`],
    ["&amp;", String.raw`\&amp;`],
    ["*very*", String.raw`\*very\*`],
    ["1. First", String.raw`1\. First`],
    ["- Who is there?", String.raw`\- Who is there?`],
    ["* * *", String.raw`\* * *`],
    ["a | b\n:-- | --", "a | b\n\\:-- | --"],
  ])("escapes %j", (text, expectedMarkdown) => {
    expect(escapeParagraphs(text)).toBe(expectedMarkdown)
  })

  it.each([
    "50% of R&D",
    "It cost $5.",
    "their [sic] house",
    "2 * 3 < 7 and x = 4",
    "snake_case_name",
    "C# is #1.",
    "a footnote* here",
    "In 1845. Then 3.5 acres!",
    String.raw`C:\notes`,
    "子曰：“学而时习之，不亦说乎？”",
  ])("leaves %j unchanged", text => {
    expect(escapeParagraphs(text)).toBe(text)
  })

  it.each(["\r\n", "\r", "\u2028"])("reads %j as a line end", lineEnd => {
    expect(escapeParagraphs(`a${lineEnd}b`)).toBe("a\nb")
  })

  it("removes indentation, which would start a code block", () => {
    expect(escapeParagraphs("a\n \n\n\t    b  ")).toBe("a\n\nb")
  })
})

describe("escapeHeading", () => {
  it("joins lines", () => {
    expect(escapeHeading("Walden;\r\nor, Life in the Woods")).toBe("Walden; or, Life in the Woods")
  })

  it("escapes a closing sequence", () => {
    expect(escapeHeading("The Story of #")).toBe(String.raw`The Story of \#`)
  })

  it("leaves a leading number unchanged", () => {
    expect(escapeHeading("1. Samuel")).toBe("1. Samuel")
  })
})

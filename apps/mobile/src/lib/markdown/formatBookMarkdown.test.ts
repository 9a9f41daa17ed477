import { describe, expect, it } from "vitest"

import { formatBookMarkdown } from "./formatBookMarkdown"

const BOOK = { title: "Walden", author: "Henry D. Thoreau" }

function createNote(values) {
  const createdAt = "2024-01-01T00:00:00.000Z"
  return { page: 5, excerptText: "", thoughtText: "", tags: [], createdAt, ...values }
}

function formatWithoutHeading(...notes) {
  return formatBookMarkdown(BOOK, notes.map(createNote), { includeHeading: false })
}

describe("formatBookMarkdown", () => {
  it("separates all blocks with one blank line and ends with one newline", () => {
    const note = createNote({
      excerptText: "First passage.\n\nSecond passage.",
      thoughtText: "The thought.",
      tags: ["simplicity", "work"],
    })

    expect(formatBookMarkdown(BOOK, [note])).toBe(
      [
        "## Walden — Henry D. Thoreau",
        "### p.5",
        "> First passage.\n>\n> Second passage.",
        "The thought.",
        "#simplicity #work",
        "---\n",
      ].join("\n\n")
    )
  })

  it.each([null, undefined, "", "  "])("omits the author %j", author => {
    expect(formatBookMarkdown({ title: "Walden", author }, [])).toBe("## Walden\n")
  })

  it("omits an empty excerpt", () => {
    expect(formatWithoutHeading({ thoughtText: "Why?" })).toBe("### p.5\n\nWhy?\n\n---\n")
  })

  it("omits an empty thought", () => {
    expect(formatWithoutHeading({ excerptText: "Simplify." })).toBe(
      "### p.5\n\n> Simplify.\n\n---\n"
    )
  })

  it("skips a note whose blocks hold only white space", () => {
    expect(formatWithoutHeading({ excerptText: " \r\n", thoughtText: "\u3000", tags: ["a"] })).toBe(
      ""
    )
  })

  it("sorts by page, with notes without a page last", () => {
    const notes = [null, 12, 5].map(page => ({ page, thoughtText: "Text" }))

    const headings = formatWithoutHeading(...notes).match(/^###.*/gm)

    expect(headings).toEqual(["### p.5", "### p.12", "### no page"])
  })

  it("sorts the notes of one page by creation time", () => {
    const markdown = formatWithoutHeading(
      { thoughtText: "Later", createdAt: "2024-02-01T00:00:00.000Z" },
      { thoughtText: "Earlier", createdAt: "2024-01-01T00:00:00.000Z" }
    )

    expect(markdown).toBe("### p.5\n\nEarlier\n\n---\n\n### p.5\n\nLater\n\n---\n")
  })

  it("leaves the order of its argument unchanged", () => {
    const notes = [12, 5].map(page => createNote({ page, thoughtText: "Text" }))

    formatBookMarkdown(BOOK, notes)

    expect(notes.map(note => note.page)).toEqual([12, 5])
  })

  it("writes every tag in a form that Obsidian accepts", () => {
    const markdown = formatWithoutHeading({ thoughtText: "Text", tags: ["#deep work", "%%"] })

    expect(markdown).toContain("\n\n#deep-work\n\n")
  })
})

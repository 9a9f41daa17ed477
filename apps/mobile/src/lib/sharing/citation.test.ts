import { describe, expect, it } from "vitest"

import { formatPassageText } from "./citation"

const ENGLISH = {
  text: "Our life is frittered away by detail.",
  thought: "",
  title: "Walden",
  author: "Henry David Thoreau",
  page: 91,
  lastPage: null,
}
const CHINESE = { ...ENGLISH, text: "满纸荒唐言，一把辛酸泪。", title: "红楼梦", author: "曹雪芹" }

const getCitation = passage => formatPassageText(passage).split("\n").at(-1)

describe("formatPassageText", () => {
  it("quotes the passage above its citation", () => {
    expect(formatPassageText(ENGLISH)).toBe(
      "“Our life is frittered away by detail.”\n\n— Henry David Thoreau, Walden, p. 91"
    )
  })

  it.each([
    [{ lastPage: 92 }, "— Henry David Thoreau, Walden, pp. 91–92"],
    [{ page: -986 }, "— Henry David Thoreau, Walden, p. xiv"],
    [{ page: null }, "— Henry David Thoreau, Walden"],
    [{ author: null }, "— Walden, p. 91"],
    [{ title: "R&D <{{page}}> $t(x)" }, "— Henry David Thoreau, R&D <{{page}}> $t(x), p. 91"],
  ])("cites an English passage with %j", (changes, expected) => {
    expect(getCitation({ ...ENGLISH, ...changes })).toBe(expected)
  })

  it.each([
    [{}, "——曹雪芹《红楼梦》，第91页"],
    [{ title: "《红楼梦》" }, "——曹雪芹《红楼梦》，第91页"],
    [{ author: null, page: null }, "——《红楼梦》"],
  ])("cites a Chinese passage with %j", (changes, expected) => {
    expect(getCitation({ ...CHINESE, ...changes })).toBe(expected)
  })

  it.each([
    ["verse", "Tyger Tyger, burning bright,\nIn the forests of the night;"],
    ["dialogue", "“No,” she said."],
  ])("adds no quotation marks to %s", (_kind, text) => {
    expect(formatPassageText({ ...ENGLISH, text }).startsWith(`${text}\n\n`)).toBe(true)
  })

  it.each([
    ["Too true", "My thought: Too true"],
    ["说得对", "我的想法：说得对"],
  ])("labels the thought %s in its own language", (thought, expected) => {
    expect(
      formatPassageText({ ...ENGLISH, thought })
        .split("\n\n")
        .at(-1)
    ).toBe(expected)
  })
})

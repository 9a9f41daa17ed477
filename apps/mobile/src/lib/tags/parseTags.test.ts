import fc from "fast-check"
import { describe, expect, it } from "vitest"

import { isTagInputComplete, mergeTags, parseTags, suggestTags } from "./parseTags"

const inputArbitrary = fc.string({
  unit: fc.oneof(
    fc.constantFrom(..."aAbB12 ,，、;#/_-!.\n\u3000读Ａ"),
    fc.string({ unit: "grapheme", minLength: 1, maxLength: 1 })
  ),
  maxLength: 30,
})

describe("parseTags", () => {
  it.each([",", "，", "、", ";", "；", "#", " #", "＃", "\n", "\r\n"])(
    "splits on %j",
    separator => {
      expect(parseTags(`work${separator}读书`).tags).toEqual(["work", "读书"])
    }
  )

  it.each([
    ["  deep \u3000 work ", "deep-work"],
    ["what's next?!", "whats-next"],
    ["war & peace", "war-peace"],
    ["/books // stoics/", "books/stoics"],
    ["ＡＩ", "AI"],
    ["cafe\u0301", "café"],
    ["《论语》", "论语"],
    ["👩🏽‍🏫", "👩🏽‍🏫"],
    ["1914–1918", "1914-1918"],
    ["St. Paul", "St-Paul"],
    ["\u200ework", "work"],
    ["y1984", "y1984"],
  ])("turns %j into %j", (input, expectedTag) => {
    expect(parseTags(input).tags).toEqual([expectedTag])
  })

  it("reports digits-only tags separately", () => {
    expect(parseTags("１９８４, orwell")).toEqual({
      tags: ["orwell"],
      rejectedTags: [{ text: "１９８４", problem: "numeric" }],
    })
  })

  it.each(["C++", "C#", "web 2.0", ".NET", "Q&A", "John 3:16", "$AAPL", "Ｃ＋＋", "Ｃ＃"])(
    "rejects %j, which would lose a symbol",
    text => {
      expect(parseTags(`${text}, C`)).toEqual({
        tags: ["C"],
        rejectedTags: [{ text, problem: "symbol" }],
      })
    }
  )

  it("returns only tags that Obsidian accepts", () => {
    const property = fc.property(inputArbitrary, input => {
      const rejectedTags = parseTags(input).tags.filter(tag => /^\d*$|[\s!-,.:-@[-^`{-~]/.test(tag))

      expect(rejectedTags).toEqual([])
    })
    fc.assert(property)
  })

  it("returns no two tags that differ only in case", () => {
    const property = fc.property(inputArbitrary, input => {
      const { tags } = parseTags(`${input},${input.toLowerCase()}`)

      expect(new Set(tags.map(tag => tag.toLowerCase())).size).toBe(tags.length)
    })
    fc.assert(property)
  })

  it("parses its own tag line to the same tags", () => {
    const property = fc.property(inputArbitrary, input => {
      const { tags } = parseTags(input)

      expect(parseTags(tags.map(tag => `#${tag}`).join(" ")).tags).toEqual(tags)
    })
    fc.assert(property)
  })
})

describe("mergeTags", () => {
  it("keeps the first spelling of each tag", () => {
    expect(mergeTags(["Work", "time"], ["WORK", "life"])).toEqual(["Work", "time", "life"])
  })
})

describe("isTagInputComplete", () => {
  it.each([
    ["work,", true],
    ["读书、", true],
    ["#work #", true],
    ["#", false],
    ["C#", false],
    ["#work", false],
    ["du shu", false],
    ["xi'an", false],
    ["", false],
  ])("for %j returns %j", (input, expected) => {
    expect(isTagInputComplete(input)).toBe(expected)
  })
})

describe("suggestTags", () => {
  it("lists prefix matches before other matches, ignoring case", () => {
    expect(suggestTags(["homework", "time", "Work"], [], "#wo")).toEqual(["Work", "homework"])
  })

  it("omits the note's own tags", () => {
    expect(suggestTags(["time", "Work"], ["work"], "")).toEqual(["time"])
  })
})

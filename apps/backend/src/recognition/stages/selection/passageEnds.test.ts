import { describe, expect, it } from "vitest"

import { joinCharacters } from "../../language/characterClasses"
import { parseSelection } from "../../test/parseSelection"
import type { TextSelection } from "../page"
import { bridgeGaps, completeChineseWords, hasMultipleLetters } from "./passageEnds"
import { getSelectedCharacters } from "./selectWords"

function getText(selection: TextSelection) {
  return joinCharacters(getSelectedCharacters(selection))
}

function joinLines(...lines: string[]) {
  return bridgeGaps(lines.map(parseSelection)).map(getText)
}

describe("bridgeGaps", () => {
  it("adds the words that a broken stroke skips", () => {
    expect(joinLines("[I went to the woods because] I", "[wished] to live", "[deep]")).toEqual([
      "I went to the woods because I",
      "wished to live",
      "deep",
    ])
  })

  it("adds a short word that the stroke missed at the end of a line", () => {
    expect(joinLines("[I went to the woods because] I", "[wished to live]")).toEqual([
      "I went to the woods because I",
      "wished to live",
    ])
  })

  it("adds characters that the stroke missed at the start of a line", () => {
    expect(joinLines("[其实地上本]", "没[有路，走的人多了]")).toEqual([
      "其实地上本",
      "没有路，走的人多了",
    ])
  })

  it("closes a gap of one character between two strokes on a line", () => {
    const selections = ["[其实地上本]没有路可以走", "其实地上本没[有路可以走]"].map(line =>
      parseSelection(line)
    )
    expect(bridgeGaps(selections).map(getText)).toEqual(["其实地上本没有路可以走"])
  })

  it("does not join across the end of a sentence", () => {
    expect(joinLines("[that I had not lived.] I", "[did not wish to live]")).toEqual([
      "that I had not lived.",
      "did not wish to live",
    ])
  })

  it("keeps two keywords apart", () => {
    expect(joinLines("to live [deep] and", "[suck] out")).toEqual(["deep", "suck"])
  })

  it("does not join across an unmarked line", () => {
    const selections = [
      parseSelection("[to the woods] I", 0),
      parseSelection("[wished to live]", 2),
    ]
    expect(bridgeGaps(selections)).toEqual(selections)
  })
})

describe("hasMultipleLetters", () => {
  it("rejects a lone letter", () => {
    expect(hasMultipleLetters([parseSelection("[l.]")])).toBe(false)
  })

  it("accepts one Chinese character", () => {
    expect(hasMultipleLetters([parseSelection("[路]")])).toBe(true)
  })
})

describe("completeChineseWords", () => {
  it("adds the character that a stroke missed of its first and last word", () => {
    expect(getText(completeChineseWords(parseSelection("但是我[们的日]子为什么")))).toBe(
      "我们的日子"
    )
  })

  it("keeps a selection that ends with a word", () => {
    expect(getText(completeChineseWords(parseSelection("但是[我们的日子]为什么")))).toBe(
      "我们的日子"
    )
  })
})

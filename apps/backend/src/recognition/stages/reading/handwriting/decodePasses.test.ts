import fc from "fast-check"
import { describe, expect, it } from "vitest"

import { decodePasses } from "./decodePasses"
import { createSteps } from "./test/ctcSteps"

function decodeSteps(passSteps, context = {}) {
  const passes = passSteps.map(steps => ({ steps, stepSize: 5 }))
  return decodePasses({ passes, lineHeight: 30, ...context })
}

function decodeText(...passSteps) {
  return decodeSteps(passSteps).text
}

function decodeWords(...positions) {
  return decodeSteps([createSteps(...positions)]).words
}

describe("the text", () => {
  const THEN_OR_THAN = ["th", { e: 0.5, a: 0.5 }, "n"]

  it("prefers an English word where a letter has low confidence", () => {
    expect(decodeText(createSteps("mar", { q: 0.7, g: 0.3 }, "in"))).toBe("margin")
  })

  it("keeps an unknown word that was read with confidence", () => {
    expect(decodeText(createSteps("Kierkegaar", { d: 0.999, t: 0.001 }))).toBe("Kierkegaard")
  })

  it("chooses between two words by the previous word", () => {
    expect(decodeText(createSteps("more ", ...THEN_OR_THAN))).toBe("more than")
    expect(decodeText(createSteps("and ", ...THEN_OR_THAN))).toBe("and then")
  })

  it("takes the previous word from the row before", () => {
    const steps = createSteps(...THEN_OR_THAN)

    expect(decodeSteps([steps], { previousText: "much more" }).text).toBe("than")
    expect(decodeSteps([steps], { previousText: "now and" }).text).toBe("then")
  })

  it("takes the next word from the row after", () => {
    const steps = createSteps({ n: 0.5, l: 0.5 }, "ot")

    expect(decodeSteps([steps], { nextText: "of time" }).text).toBe("lot")
    expect(decodeSteps([steps], { nextText: "only here" }).text).toBe("not")
  })

  it("prefers a name that is printed on the page", () => {
    const steps = createSteps("Quee", { g: 0.9, q: 0.1 }, "ueg")

    expect(decodeSteps([steps]).text).toBe("Queegueg")
    expect(decodeSteps([steps], { printedText: "“Queequeg!” I said" }).text).toBe("Queequeg")
  })

  it("prefers the Han character that completes a word", () => {
    expect(decodeText(createSteps({ 白: 0.6, 自: 0.4 }, "由"))).toBe("自由")
  })

  it("completes a Chinese word that starts in the row before", () => {
    const steps = createSteps({ 巳: 0.6, 己: 0.4 })

    expect(decodeSteps([steps], { previousText: "认识自" }).text).toBe("己")
  })

  it("follows the more certain of two passes", () => {
    const passes = [
      createSteps("p. ", { 1: 0.6, 7: 0.4 }),
      createSteps("p. ", { 7: 0.95, 1: 0.05 }),
    ]

    expect(decodeText(...passes)).toBe("p. 7")
  })

  it("keeps a word that one of two passes drops", () => {
    const incompletePass = createSteps("very", ...Array(10).fill({ "": 1 }))

    expect(decodeText(incompletePass, createSteps("very important"))).toBe("very important")
  })

  it("has certain characters unchanged", () => {
    fc.assert(
      fc.property(fc.stringMatching(/^[a-cA-C1'?路人]{0,12}$/), text => {
        expect(decodeText(createSteps(text))).toBe(text)
      })
    )
  })

  it.each([
    ["color", ["col", { e: 0.9, o: 0.1 }, "r"]],
    ["colour", ["colo", { n: 0.9, u: 0.1 }, "r"]],
  ])("prefers the spelling %s to an unknown word", (expected, positions) => {
    expect(decodeText(createSteps(...positions))).toBe(expected)
  })

  it("prefers a letter to a somewhat more probable digit inside a word", () => {
    expect(decodeText(createSteps("al", { 5: 0.7, s: 0.3 }, "o"))).toBe("also")
  })

  it("takes a letter's case from its most probable step", () => {
    expect(decodeText(createSteps({ "": 0.99, w: 0.01 }, { W: 0.99, "": 0.01 }, "hy"))).toBe("Why")
  })
})

describe("the words", () => {
  it("exclude punctuation, and each Han character is one", () => {
    expect(decodeWords(" (don't!) 不对").map(({ text, textOffset }) => [text, textOffset])).toEqual(
      [
        ["don't", 1],
        ["不", 9],
        ["对", 10],
      ]
    )
  })

  it("cover their characters along the line", () => {
    expect(decodeWords({ "": 1 }, "so true")).toMatchObject([
      { start: 7.5, end: 27.5 },
      { start: 37.5, end: 77.5 },
    ])
  })

  it("are not flagged when they are certain", () => {
    expect(decodeWords("margin")).toMatchObject([{ isLowConfidence: false, alternatives: [] }])
  })

  it("are flagged, with the other reading, when two readings are about as probable", () => {
    expect(decodeWords({ n: 0.6, h: 0.4 }, "ow")).toMatchObject([
      { text: "now", isLowConfidence: true, alternatives: ["how"] },
    ])
  })

  it("are flagged when a Han character's alternative completes a word", () => {
    expect(decodeWords({ 白: 0.95, 自: 0.05 }, "由")[0]).toMatchObject({
      text: "白",
      isLowConfidence: true,
      alternatives: ["自"],
    })
  })

  it("have at most three alternatives, the most probable first", () => {
    expect(decodeWords({ 己: 0.3, 已: 0.25, 巳: 0.2, 乙: 0.15, 巴: 0.1 })).toMatchObject([
      { text: "己", isLowConfidence: true, alternatives: ["已", "巳", "乙"] },
    ])
  })

  it("are not flagged for uncertain punctuation", () => {
    expect(decodeWords("yes", { "": 0.6, ".": 0.4 })[0].isLowConfidence).toBe(false)
  })
})

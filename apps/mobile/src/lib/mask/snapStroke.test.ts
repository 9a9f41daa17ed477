import { findWords } from "@margent/shared"
import fc from "fast-check"
import { describe, expect, it } from "vitest"

import { BRUSH_WIDTHS } from "./brush"
import { indexPageText } from "./knownText"
import { selectBoxes } from "./passages"
import { PHOTO, typesetPage } from "./test/typesetPage"
import { quoteWords, selectWords } from "./wordSelection"

const ENGLISH = {
  lines: [
    "I did not wish to live what was not life, living is ",
    "so dear. I wanted to live deep and suck out all the ",
    "marrow of life. ",
    "Still we live meanly, like ants. Our life is frit",
    "tered away by detail. An honest man has hardly need ",
    "to count more than his ten fingers.",
  ],
  characterSize: { width: 16, height: 34 },
}
const CHINESE = {
  lines: [
    "燕子去了，有再来的时候；杨柳枯了，有再",
    "青的时候。桃花谢了，有再开的时候，但是",
    "聪明的，你告诉我。",
    "我们的日子为什么一去不复返呢？是有人偷",
    "了他们罢：那是谁？又藏在何处呢？",
  ],
  characterSize: { width: 34, height: 34 },
}
/** 3 pt on a photo that is 430 pt high, in lines. */
const LOW_OFFSET = (3 * (PHOTO.height / 430)) / 48

const rotations = fc
  .tuple(fc.nat(3), fc.integer({ min: -15, max: 15 }))
  .map(([quarterTurnCount, slantDegrees]) => 90 * quarterTurnCount + slantDegrees)

function createPage({ lines, characterSize }, rotationDegrees = 0) {
  const page = typesetPage(lines, { characterSize, rotationDegrees })
  return { ...page, knownText: indexPageText(page, [], PHOTO) }
}

/** `positions` are pairs of a column and a line. */
function paintText({ knownText, getPoint }, positions, width: number = BRUSH_WIDTHS.medium) {
  const points = positions.map(([column, line]) => getPoint(column, line))
  const selection = { passageIndexes: [], strokes: [{ tool: "paint", width, points }] }
  return quoteWords(knownText, selectWords(knownText, selection)).text
}

function listWords(text) {
  return findWords(text).map(({ start, end }) => text.slice(start, end))
}

describe.each([
  ["English", ENGLISH, "I wanted to live deep and suck out all the marrow of life."],
  ["Chinese", CHINESE, "桃花谢了，有再开的时候，但是聪明的，你告诉我。"],
])("%s at any slant and rotation", (_name, sample, secondSentence) => {
  const wordRanges = fc.tuple(fc.nat(2), fc.nat(), fc.nat()).map(([line, ...seeds]) => {
    const words = findWords(sample.lines[line])
    const ends = seeds.map(seed => words[seed % words.length])
    return {
      line,
      start: Math.min(...ends.map(word => word.start)),
      end: Math.max(...ends.map(word => word.end)),
    }
  })

  it("finds the lines", () => {
    fc.assert(
      fc.property(rotations, rotation => {
        const { lines } = createPage(sample, rotation).knownText.layout
        expect(lines.map(line => line.words.length)).toEqual(
          sample.lines.map(line => findWords(line).length)
        )
      })
    )
  })

  it("selects exactly the words along a stroke that runs high, low or along their underline", () => {
    const offsets = fc.constantFrom(-0.25, 0, LOW_OFFSET, 0.5)
    const widths = fc.constantFrom(BRUSH_WIDTHS.small, BRUSH_WIDTHS.medium)
    fc.assert(
      fc.property(
        rotations,
        wordRanges,
        offsets,
        offsets,
        widths,
        (rotation, { line, start, end }, startOffset, endOffset, width) => {
          const positions = [
            [start, line + startOffset],
            [end, line + endOffset],
          ]
          const text = paintText(createPage(sample, rotation), positions, width)
          expect(listWords(text)).toEqual(listWords(sample.lines[line].slice(start, end)))
        }
      )
    )
  })

  it("selects the sentence under a tap", () => {
    fc.assert(
      fc.property(rotations, fc.integer({ min: 10, max: 18 }), (rotation, column) => {
        expect(paintText(createPage(sample, rotation), [[column, 1 + LOW_OFFSET]])).toBe(
          secondSentence
        )
      })
    )
  })

  it("selects the sentence beside a stroke in either margin", () => {
    fc.assert(
      fc.property(
        rotations,
        fc.constantFrom(-3, sample.lines[0].length + 3),
        (rotation, column) => {
          expect(
            paintText(createPage(sample, rotation), [
              [column, 0.6],
              [column, 2.4],
            ])
          ).toBe(secondSentence)
        }
      )
    )
  })

  it("finds the same words again from their stored boxes", () => {
    const allIndexes = createPage(sample)
      .words.map((_, index) => index)
      .slice(0, 24)
    fc.assert(
      fc.property(rotations, fc.subarray(allIndexes), (rotation, indexes) => {
        const { knownText, words } = createPage(sample, rotation)
        expect(selectWords(knownText, selectBoxes(indexes.map(index => words[index])))).toEqual(
          new Set(indexes)
        )
      })
    )
  })
})

describe("a stroke", () => {
  const page = createPage(ENGLISH)
  const paintLine = (line, start, end, width = undefined) =>
    paintText(
      page,
      [
        [start, line],
        [end, line],
      ],
      width
    )

  it("stays on a short line that it runs past", () => {
    expect(paintLine(2 + LOW_OFFSET, 0, 40)).toBe("marrow of life.")
  })

  it("stays on its line through a brief dip", () => {
    const positions = [0, 0.75, 0.75, 0].map((line, index) => [6 * index, line])
    expect(paintText(page, positions, BRUSH_WIDTHS.small)).toBe("I did not wish to")
  })

  it("selects a word of which it covers little", () => {
    expect(paintLine(2, 2.5, 3)).toBe("marrow")
  })

  it("selects both parts of a divided word", () => {
    expect(paintLine(4, 0, 10)).toBe("frittered away")
  })

  it("selects three lines with the large brush", () => {
    expect(paintLine(1, 0, 52, BRUSH_WIDTHS.large)).toBe(ENGLISH.lines.slice(0, 3).join("").trim())
  })

  it("selects nothing far below the text", () => {
    expect(paintLine(8, 0, 30)).toBe("")
  })
})

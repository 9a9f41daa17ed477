import fc from "fast-check"
import { expect, it } from "vitest"

import { buildExcerpt } from "./excerpt"
import { findSentences } from "./sentences"
import { findWords } from "./text"

const PROSE = "“I went,” he said – twice (or so).\n\n• A well-kept log\n• 他说：“走吧……”"

function createPage(text) {
  return { text, words: findWords(text), sentences: findSentences(text) }
}

function getTexts(text, ranges) {
  return ranges.map(({ start, end }) => text.slice(start, end))
}

it.each([
  ["marks an omission in a sentence", "I went to the woods.", [0, 1, 4], "I went … woods."],
  ["marks an omission in Chinese", "先洗脸，再洗手。", [1, 2, 5], "洗脸……手。"],
  ["does not double a printed ellipsis", "We waited… and then left.", [1, 4], "waited… left."],
  ["starts a paragraph for a new passage", "I went. So did he.", [0, 4], "I\n\nhe."],
  ["keeps attached punctuation", "He said, “Go (now),” twice.", [2, 3], "“Go (now),”"],
  ["keeps French spaced punctuation", "Il dit « Où ? » et part.", [2], "« Où ? »"],
  ["keeps Chinese quotation marks", "他说：“走吧。”风停了", [2, 3], "“走吧。”"],
  ["leaves out Chinese marks that lead on", "他说：“走吧。”", [0, 1], "他说"],
  ["leaves out a dash to an unselected word", "life—living – dear", [1], "living"],
  ["keeps the hyphen of a word that the page divides", "quiet des-\n\n8", [0, 1], "quiet des-"],
  ["keeps bullets and lines", "Bring:\n• ropes\n• oars", [1, 2], "• ropes\n• oars"],
  ["takes indexes in any order", "I went home.", [1, 0, 1], "I went"],
  ["is empty without a word", "I went home.", [], ""],
])("%s", (_, text, wordIndexes, expected) => {
  expect(buildExcerpt(createPage(text), wordIndexes).text).toBe(expected)
})

it("returns the range of each passage", () => {
  const { text, passages } = buildExcerpt(createPage("I went home. “So did he.”"), [0, 2, 5])

  expect(getTexts(text, passages)).toEqual(["I … home.", "he.”"])
})

it("returns the page's text when every word is selected", () => {
  const page = createPage(PROSE)

  expect(buildExcerpt(page, page.words.keys()).text).toBe(PROSE)
})

it("locates exactly the selected words in the excerpt", () => {
  const page = createPage(PROSE)
  fc.assert(
    fc.property(fc.subarray([...page.words.keys()]), wordIndexes => {
      const { text, words } = buildExcerpt(page, wordIndexes)

      const selectedWords = wordIndexes.map(index => page.words[index])
      expect(getTexts(text, words)).toEqual(getTexts(PROSE, selectedWords))
      expect(words).toEqual(findWords(text))
    })
  )
})

import { expect, it } from "vitest"

import { findSentences } from "./sentences"

it.each([
  ["at final punctuation", "It rained.| Did it?| Yes!"],
  ["after a closing quotation mark", "“Go.”| He went.| „Ja.“| « Où ? »| Ici."],
  ["after a note number", "It rained.⁸| It stopped.*| We left."],
  ["in Chinese", "他说：“走吧。”|风停了！|船呢"],
  ["at a paragraph's end", "Economy|\n\nWhen I wrote"],
  ["between list items", "1. Ropes|\n2. Oars|\n• Lamp"],
  ["not between lines of verse", "The tide goes out,\nAnd leaves the sand.|\nA bird"],
  ["not before a lower-case word", "“Why?” she asked . . . and left."],
  ["not after a title or an initial", "Mr. H. D. Thoreau, p. 12, paid 0.5 cents."],
])("splits %s", (_, markup) => {
  const text = markup.replaceAll("|", "")

  const sentences = findSentences(text).map(({ start, end }) => text.slice(start, end))

  expect(sentences).toEqual(markup.split("|").map(sentence => sentence.trim()))
})

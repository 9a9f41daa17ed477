import fc from "fast-check"
import { expect, it } from "vitest"

import { createLine } from "@/lib/split/test/markedPage"

import { alignWords } from "./alignWords"

it.each([
  ["an insertion", "Now compare K. Marx here", ["compare", "Marx", "here"]],
  ["a deletion", "compare here", ["compare", "here"]],
  ["a replacement", "compare J. Mill here", ["compare", "J. Mill", "here"]],
])("follows %s", (_, newText, expectedWords) => {
  const { text, words } = createLine("compare Marx here", 0.5)
  const alignedWords = alignWords(words, text, newText)
  expect(alignedWords.map(({ start, end }) => newText.slice(start, end))).toEqual(expectedWords)
})

it("keeps the words in order, and a flag only on its own word", () => {
  const piece = fc.constantFrom("Marx", "a", "读", "书", " ", " ", "-", ",", "\n\n", "😀")
  const textArbitrary = fc.array(piece).map(pieces => pieces.join(""))
  fc.assert(
    fc.property(textArbitrary, textArbitrary, (oldText, newText) => {
      const words = alignWords(createLine(oldText, 0.5).words, oldText, newText)
      for (const [index, { start, end, isLowConfidence }] of words.entries()) {
        expect(start).toBeGreaterThanOrEqual(words[index - 1]?.start ?? 0)
        expect(newText.slice(start, end)).toMatch(isLowConfidence ? /^Marx$/ : /\p{L}/u)
      }
    })
  )
})

it("keeps the box and the flag of every unchanged word through any edits around it", () => {
  const editArbitrary = fc.record({
    word: fc.constantFrom("Marx", "compare", "the", "woods", "don't", "1854", "读", "书", "café"),
    isKept: fc.boolean(),
    insertion: fc.constantFrom("", "new", "two more", "新", ",", "\n\n", "😀"),
  })
  fc.assert(
    fc.property(fc.uniqueArray(editArbitrary, { selector: edit => edit.word }), edits => {
      const { text, words } = createLine(edits.map(edit => edit.word).join(" "), 0.5)
      const newText = edits
        .flatMap(edit => [edit.isKept ? edit.word : "", edit.insertion])
        .join(" ")
      const describeWord = (source, { start, end, ...word }) => ({
        ...word,
        text: source.slice(start, end),
      })

      const alignedWords = alignWords(words, text, newText).map(word => describeWord(newText, word))

      const keptWords = words.filter((_, index) => edits[index].isKept)
      expect(alignedWords).toEqual(
        expect.arrayContaining(keptWords.map(word => describeWord(text, word)))
      )
    })
  )
})

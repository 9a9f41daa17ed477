import { expect, it } from "vitest"

import { findSentencesBesideMark } from "./marginMarks"

const SENTENCES = [
  { 0: 50, 1: 10 },
  { 1: 40, 2: 30 },
  { 2: 20, 3: 50, 4: 50, 5: 50 },
].map(lengthByLine =>
  Object.entries(lengthByLine).map(([line, length]) => ({ lineIndex: Number(line), length }))
)

it.each([
  ["leaves out the sentences that only end or start beside the mark", [1, 2], [1]],
  ["selects each sentence that lies mostly beside the mark", [0, 1], [0, 1]],
  ["selects a long sentence for a short mark", [4], [2]],
  ["selects nothing for a mark beside no line", [], []],
])("%s", (_name, markedLineIndexes, expected) => {
  const isLineMarked = lineIndex => markedLineIndexes.includes(lineIndex)
  expect(findSentencesBesideMark(SENTENCES, isLineMarked)).toEqual(expected)
})

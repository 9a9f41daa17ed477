import { describe, expect, it } from "vitest"

import { findDuplicateBook } from "./bookForm"

const SHELF = [
  { id: "walden", title: "Walden", externalId: "w1" },
  { id: "analects", title: "论语", externalId: null },
]

describe("findDuplicateBook", () => {
  it.each([
    ["WALDEN", "walden"],
    ["Ｗａｌｄｅｎ", "walden"],
    ["《论语》", "analects"],
    ["論語", "analects"],
    ["Walden Two", undefined],
  ])("matches the title %s with %s", (title, expectedId) => {
    expect(findDuplicateBook(SHELF, { id: "new", title, externalId: null })?.id).toBe(expectedId)
  })

  it("matches the same search result under another title", () => {
    expect(findDuplicateBook(SHELF, { id: "new", title: "瓦尔登湖", externalId: "w1" })).toBe(
      SHELF[0]
    )
  })

  it("matches a book that is renamed to another's title", () => {
    expect(findDuplicateBook(SHELF, { ...SHELF[1], title: "walden" })).toBe(SHELF[0])
  })

  it("ignores a duplicate that the reader has already accepted", () => {
    const secondCopy = { ...SHELF[0], id: "second-copy" }

    expect(findDuplicateBook([...SHELF, secondCopy], secondCopy)).toBeUndefined()
  })
})

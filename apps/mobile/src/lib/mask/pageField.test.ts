import { createTestLibrary } from "@test/createTestLibrary"
import { insertBook, insertNote } from "@test/factories"
import { describe, expect, it } from "vitest"

import { NO_PAGE } from "@/lib/notes/pageLabel"

import { getNextPage, parsePageField, suggestPageField } from "./pageField"

describe("getNextPage", () => {
  it.each([
    { name: "the newest page, not the highest", pages: [90, 12], expected: 13 },
    { name: "the newest note that has a page", pages: [12, null], expected: 13 },
    { name: "nothing in a book without notes", pages: [], expected: null },
    { name: "nothing after the last valid page", pages: [9999], expected: null },
  ])("follows $name", async ({ pages, expected }) => {
    const { database } = await createTestLibrary()
    const bookId = insertBook(database).id
    for (const page of pages) insertNote(database, { bookId, page })
    insertNote(database, { bookId: insertBook(database).id, page: 500 })

    expect(getNextPage(database, bookId).page).toBe(expected)
  })
})

describe("suggestPageField", () => {
  it("is blank without any page", () => {
    expect(suggestPageField(NO_PAGE, null)).toEqual({ text: "", source: null })
  })

  it("prefers the printed page to the next page", () => {
    expect(suggestPageField({ page: 13, pageSource: "sequence" }, 90)).toEqual({
      text: "90",
      source: "photo",
    })
  })

  it("prefers a typed page to the printed page", () => {
    expect(suggestPageField({ page: 13, pageSource: "typed" }, 90)).toEqual({
      text: "13",
      source: "typed",
    })
  })
})

describe("parsePageField", () => {
  it("records a cleared field as typed, so that no job fills it", () => {
    expect(parsePageField({ text: "", source: "typed" })).toEqual({
      page: null,
      lastPage: null,
      pageSource: "typed",
    })
  })

  it("is null for a page out of range", () => {
    expect(parsePageField({ text: "0", source: "typed" })).toBeNull()
  })
})

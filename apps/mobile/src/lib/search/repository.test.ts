import { createTestLibrary } from "@test/createTestLibrary"
import { insertBook, insertNote } from "@test/factories"
import { beforeEach, expect, it } from "vitest"

import { updateBlock } from "@/lib/notes/blocks"

import { listRecentNotes, listSearchableBooks, searchNotes } from "./repository"
import { getSearchTerms } from "./searchText"

let database

beforeEach(async () => {
  database = (await createTestLibrary()).database
  insertBook(database, { id: "book", title: "Walden", author: "Thoreau" })
})

const addNote = (id, values) => insertNote(database, { id, bookId: "book", ...values })

function findMatches(query, tags = []) {
  return searchNotes(database, listSearchableBooks(database), {
    terms: getSearchTerms(query),
    tags,
  })
}

const findNoteIds = (query, tags = []) => findMatches(query, tags).flatMap(group => group.noteIds)

it.each([
  ["cafe", "Café", "cave"],
  ["CAFÉ", "cafe\u0301", "cave"],
  ["读", "我爱读书", "我爱写字"],
  ["读书", "我爱读书", "读一本书"],
  ["100%", "100% true", "1000 times"],
  ["a_b", "a_b", "axb"],
  ["a*b", "a*b", "axb"],
  ["why?", "why?", "why!"],
  ["[[a]]", "see [[a]]", "see a]"],
  ["one's", "one’s own", "ones"],
  ['"so"', "“so”", "so"],
  ["ＡＢ１", "ab1", "ab2"],
  ["\u200esim\u00adplify\u200b", "Simplify", "simple"],
  ["strasse", "Straße", "strata"],
  [" woods\u3000went ", "I went to the woods", "the woods"],
])("finds %j in %j and not in %j", (query, matchingText, otherText) => {
  addNote("match", { excerptText: matchingText })
  addNote("other", { excerptText: otherText })

  expect(findNoteIds(query)).toEqual(["match"])
})

it.each(["simplify", "how", "#work", "walden", "thoreau", "walden how"])(
  "searches texts, tags, title and author for %j",
  query => {
    addNote("note", { excerptText: "Simplify", thoughtText: "How?", tags: ["work"] })

    expect(findNoteIds(query)).toEqual(["note"])
  }
)

it("finds a book without notes by its title", () => {
  expect(findMatches("walden")).toMatchObject([{ book: { id: "book" }, noteIds: [] }])
})

it("lists no book without notes for a tag filter", () => {
  expect(findMatches("walden", ["work"])).toEqual([])
})

it("filters by whole tags in any letter case", () => {
  addNote("tagged", { tags: ["time", "Work"] })
  addNote("longer-tag", { tags: ["workshop"] })
  addNote("text-only", { thoughtText: "a\nwork\nb" })

  expect(findNoteIds("", ["work"])).toEqual(["tagged"])
})

it.each([
  ["woods after", ["note"]],
  ["before", []],
])("after an edit, a search for %j finds %j", (query, expected) => {
  addNote("note", { excerptText: "woods", thoughtText: "before" })

  updateBlock(database, "note", "thought", { text: "after" })

  expect(findNoteIds(query)).toEqual(expected)
})

it("groups matches by book, in page order", () => {
  for (const page of [null, 12, 5]) addNote(`page-${page}`, { page, excerptText: "pond" })
  addNote("essay", { bookId: insertBook(database, { id: "essays" }).id, excerptText: "pond" })

  expect(findMatches("pond")).toMatchObject([
    { book: { id: "essays" }, noteIds: ["essay"] },
    { book: { id: "book" }, noteIds: ["page-5", "page-12", "page-null"] },
  ])
})

it("lists the ten most recently changed notes", () => {
  const noteIds = Array.from({ length: 11 }, (_, index) => addNote(`note-${index}`, {}).id)

  expect(listRecentNotes(database, listSearchableBooks(database))[0].noteIds).toEqual(
    noteIds.slice(1)
  )
})

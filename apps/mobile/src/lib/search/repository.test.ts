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
  ["why?", "why not", "who?"],
  ["？", "why?", "why!"],
  ["C#", "C# and F#", "C and F"],
  ["[[a]]", "see [[a]]", "see a]"],
  ["one's", "one’s own", "one seat"],
  ["dont", "I don’t", "I do not"],
  ['"quiet desperation"', "lives of quiet\ndesperation.", "desperation is quiet"],
  ["“woods because” live", "the woods, because I live", "because I live in woods"],
  ['"quiet desp', "quiet desperation", "quiet"],
  ["‘quiet’", "a quiet life", "quite"],
  ["woods, deliberately.", "the woods to live deliberately", "the woods"],
  ["self-reliance", "Self Reliance", "reliance on self"],
  ["3.5", "about 3.5 miles", "5 or 35"],
  ["《论语》", "读论语有感", "语论"],
  ["「灵魂」，自由", "自由的灵魂", "灵魂"],
  ["灵魂", "靈魂", "灵感"],
  ["靈魂", "灵魂", "靈感"],
  ["为什么看着这里", "為什麼看著這裡", "为什么"],
  ["头发干了", "頭髮乾了", "头发"],
  ["灵魂", "人的灵\r\n魂", "灵与魂"],
  ["习之不亦", "学而时习之，不亦说乎", "习之"],
  ["用AI写", "用 AI 写作", "用笔写"],
  ["desperation", "des\u00adpera\u00ad\ntion", "des peration"],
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

it.each(["saved", "typed"])("finds the %s text of a block with a draft", query => {
  addNote("note", { thoughtText: "saved" })

  updateBlock(database, "note", "thought", { draft: "typed" })

  expect(findNoteIds(query)).toEqual(["note"])
})

it("finds no word across the excerpt and the thought", () => {
  addNote("note", { excerptText: "心灵", thoughtText: "魂魄" })

  expect(findNoteIds("灵魂")).toEqual([])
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

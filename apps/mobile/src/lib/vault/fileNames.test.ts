import fc from "fast-check"
import { expect, it } from "vitest"

import { findFile, getNameKey, getUnreservedFileName, groupFilesByNameKey } from "./fileNames"

function assignFileNames(books) {
  const reservedKeys = new Set()
  return books.map(book => {
    const fileName = getUnreservedFileName(book, reservedKeys)
    reservedKeys.add(getNameKey(fileName))
    return fileName
  })
}

it.each([
  ["letter case", "Walden.md", "WALDEN.MD"],
  ["normalization", "Phänomen.md", "Phänomen.md".normalize("NFD")],
  ["a sharp s", "STRAẞE.md", "Strasse.md"],
  ["a final sigma", "Λόγος.md", "λόγοσ.md"],
  ["width", "１９８４.md", "1984.md"],
])("gives one key to names that differ in %s", (_name, first, second) => {
  expect(getNameKey(first)).toBe(getNameKey(second))
})

it("gives two keys to names that differ in an accent", () => {
  expect(getNameKey("Côte.md")).not.toBe(getNameKey("Cote.md"))
})

it("finds the same spelling among files with one key", () => {
  const files = [{ displayName: "walden.md" }, { displayName: "Walden.md" }]

  expect(findFile(groupFilesByNameKey(files), "Walden.md")).toBe(files[1])
})

it("adds the author, and then a number, to a reserved title", () => {
  const book = { title: "Poems", author: "Keats" }

  expect(assignFileNames([book, book, book])).toEqual([
    "Poems.md",
    "Poems (Keats).md",
    "Poems (2).md",
  ])
})

it("gives any books valid names with different keys", () => {
  const textArbitrary = fc.oneof(
    fc.constantFrom("Poems", "poems", "Poems (2)", "../..", "?", "书".repeat(200)),
    fc.string({ unit: "binary", minLength: 1 })
  )
  const bookArbitrary = fc.record({ title: textArbitrary, author: fc.option(textArbitrary) })
  fc.assert(
    fc.property(fc.array(bookArbitrary, { maxLength: 6 }), books => {
      const fileNames = assignFileNames(books)

      expect(new Set(fileNames.map(getNameKey)).size).toBe(books.length)
      for (const fileName of fileNames) {
        expect(fileName).toMatch(/^(?!\.)[^/\\:*?"<>|]+\.md$/)
        expect(Buffer.byteLength(`.${fileName}.icloud`.normalize("NFD"))).toBeLessThan(256)
      }
    }),
    { numRuns: 50 }
  )
})

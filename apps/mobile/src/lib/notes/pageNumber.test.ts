import { expect, it } from "vitest"

import { parsePageNumber } from "./pageNumber"

it.each(["12", " 12 ", "p.12", "P. 12", "page 12", "１２", "ｐ．１２", "第12页", "012"])(
  "parses %j as page 12",
  input => {
    expect(parsePageNumber(input)).toEqual({ isValid: true, page: 12 })
  }
)

it("parses blank input as no page", () => {
  expect(parsePageNumber(" ")).toEqual({ isValid: true, page: null })
})

it.each(["0", "10000", "-3", "1.5", "12-13", "xii", "1e2", "p."])("rejects %j", input => {
  expect(parsePageNumber(input)).toEqual({ isValid: false })
})

import { describe, expect, it, vi } from "vitest"

import { BookCatalogError } from "../books/bookCatalog"
import { fetchJson, matchError, startTestApp } from "../test/testApp"

describe("GET /books/search", () => {
  it("returns the catalog's books for the title", async () => {
    const books = [{ externalId: "OL1W", title: "呐喊", author: "鲁迅", coverUrl: null }]
    const bookCatalog = { searchBooks: vi.fn(async () => books) }
    const { url } = await startTestApp({ bookCatalog })

    const response = await fetchJson(`${url}/books/search?title=呐喊`)

    expect(response.body).toEqual(books)
    expect(bookCatalog.searchBooks).toHaveBeenCalledWith("呐喊")
  })

  it.each([
    ["no title", "", "title must be given exactly once"],
    ["two titles", "title=a&title=b", "title must be given exactly once"],
    ["a blank title", "title=%20", "title is empty"],
    ["a long title", `title=${"a".repeat(201)}`, "title exceeds the limit of 200 characters"],
  ])("returns 400 for %s", async (_name, query, message) => {
    const { url } = await startTestApp()

    const response = await fetchJson(`${url}/books/search?${query}`)

    expect(response).toMatchObject(matchError(400, "invalid_request", message))
  })

  it("returns 502 when the catalog fails", async () => {
    const searchBooks = () => Promise.reject(new BookCatalogError("Open Library is unreachable"))
    const { url } = await startTestApp({ bookCatalog: { searchBooks } })

    expect(await fetchJson(`${url}/books/search?title=Walden`)).toMatchObject(
      matchError(502, "book_search_failed", "Open Library is unreachable")
    )
  })
})

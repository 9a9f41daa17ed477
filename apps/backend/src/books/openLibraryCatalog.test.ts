import { describe, expect, it, onTestFinished, vi } from "vitest"

import { startMockServer } from "../test/httpServer"
import { BookCatalogError } from "./bookCatalog"
import { createOpenLibraryCatalog } from "./openLibraryCatalog"

const WORK = { key: "/works/OL1W", title: "Walden", author_name: ["Thoreau"], cover_i: 42 }

const sendWorks = docs => (_request, response) => response.end(JSON.stringify({ docs }))
const sendStatus = statusCode => (_request, response) => response.writeHead(statusCode).end()

async function startCatalog(handleRequest = sendWorks([WORK]), options = {}) {
  const { url, requests } = await startMockServer(handleRequest)
  return { requests, ...createOpenLibraryCatalog({ baseUrl: url, ...options }) }
}

describe("Open Library results", () => {
  it("converts a work", async () => {
    const { searchBooks } = await startCatalog()

    expect(await searchBooks("Walden")).toEqual([
      {
        externalId: "OL1W",
        title: "Walden",
        author: "Thoreau",
        coverUrl: "https://covers.openlibrary.org/b/id/42-L.jpg?default=false",
      },
    ])
  })

  it.each([{}, { author_name: [], cover_i: -1 }, { author_name: null, cover_i: null }])(
    "returns no author and no cover for %j",
    async fields => {
      const work = { key: WORK.key, title: WORK.title, ...fields }
      const { searchBooks } = await startCatalog(sendWorks([work]))

      expect(await searchBooks("Walden")).toMatchObject([{ author: null, coverUrl: null }])
    }
  )

  it("omits a work without a title", async () => {
    const { searchBooks } = await startCatalog(sendWorks([{ key: "/works/OL2W" }]))

    expect(await searchBooks("Walden")).toEqual([])
  })

  it.each([
    ["returned HTTP 429", sendStatus(429)],
    ["returned an unexpected format", (_request, response) => response.end("<html>")],
    ["is unreachable", request => request.socket.destroy()],
  ])("reports that Open Library %s", async (reason, handleRequest) => {
    const { searchBooks } = await startCatalog(handleRequest)

    const expectedError = new BookCatalogError(`Open Library ${reason}`)
    await expect(searchBooks("Walden")).rejects.toEqual(expectedError)
  })

  it("times out when the response stalls", async () => {
    const { searchBooks } = await startCatalog(() => {}, { timeoutMs: 50 })

    await expect(searchBooks("Walden")).rejects.toThrow("Open Library timed out after 50 ms")
  })
})

describe("Open Library editions", () => {
  async function searchWithEditions(query, docs) {
    const { searchBooks } = await startCatalog(sendWorks([{ ...WORK, editions: { docs } }]))
    const [result] = await searchBooks(query)
    return result
  }

  it.each(["瓦尔登湖", "9787532739578"])("returns the translation that matches %s", async query => {
    const result = await searchWithEditions(query, [{ title: "瓦尔登湖", cover_i: 7 }])

    expect(result).toMatchObject({ title: "瓦尔登湖", coverUrl: expect.stringContaining("/7-L") })
  })

  it("does not give a translation the original's cover", async () => {
    const result = await searchWithEditions("瓦尔登湖", [{ title: "瓦尔登湖" }])

    expect(result.coverUrl).toBeNull()
  })

  it.each([
    ["no edition matches", []],
    ["the edition has the work's title and no cover", [{ title: "WALDEN" }]],
  ])("returns the work if %s", async (_description, docs) => {
    const result = await searchWithEditions("Walden", docs)

    expect(result).toMatchObject({ title: "Walden", coverUrl: expect.stringContaining("/42-L") })
  })
})

describe("Open Library requests", () => {
  it("sends the title as one parameter", async () => {
    const { searchBooks, requests } = await startCatalog()

    await searchBooks("R&D #1?limit=100")

    expect(requests[0].url.pathname).toBe("/search.json")
    expect(Object.fromEntries(requests[0].url.searchParams)).toEqual({
      title: "R&D #1?limit=100",
      fields: "key,title,author_name,cover_i,editions,editions.key,editions.title,editions.cover_i",
      limit: "10",
    })
  })

  it("searches an ISBN by its digits", async () => {
    const { searchBooks, requests } = await startCatalog()

    await searchBooks("978-0-691-09612-4")

    expect(requests[0].url.searchParams.get("isbn")).toBe("9780691096124")
  })

  it("names the application and the contact in User-Agent", async () => {
    const options = { contactEmail: "operator@example.com" }
    const { searchBooks, requests } = await startCatalog(sendWorks([]), options)

    await searchBooks("Walden")

    expect(requests[0].headers["user-agent"]).toBe("Margent/1.0 (operator@example.com)")
  })

  it("sends one request for concurrent and repeated searches of a title", async () => {
    const { searchBooks, requests } = await startCatalog()

    await Promise.all([searchBooks("Walden"), searchBooks("walden")])
    await searchBooks(" WALDEN ")

    expect(requests).toHaveLength(1)
  })

  it("does not cache a failure", async () => {
    const handleRequest = vi.fn(sendWorks([WORK])).mockImplementationOnce(sendStatus(500))
    const { searchBooks } = await startCatalog(handleRequest)
    await expect(searchBooks("Walden")).rejects.toThrow("HTTP 500")

    expect(await searchBooks("Walden")).toHaveLength(1)
  })
})

describe("Open Library rate limit", () => {
  /** Starts `searchCount` different searches under fake timers, without any network. */
  function startSearches(searchCount, contactEmail) {
    vi.useFakeTimers()
    const fetchSpy = vi.spyOn(globalThis, "fetch")
    fetchSpy.mockImplementation(async () => Response.json({ docs: [] }))
    onTestFinished(() => {
      vi.useRealTimers()
      fetchSpy.mockRestore()
    })
    const catalog = createOpenLibraryCatalog({ baseUrl: "http://127.0.0.1", contactEmail })
    const searches = Array.from({ length: searchCount }, (_, index) =>
      catalog.searchBooks(`Volume ${index}`)
    )
    return { fetchSpy, searches }
  }

  it.each([
    [1, undefined],
    [3, "operator@example.com"],
  ])("starts %i requests a second with contact %s", async (requestCount, contactEmail) => {
    const { fetchSpy } = startSearches(8, contactEmail)

    await vi.advanceTimersByTimeAsync(999)
    expect(fetchSpy).toHaveBeenCalledTimes(requestCount)
    await vi.advanceTimersByTimeAsync(1_000)
    expect(fetchSpy).toHaveBeenCalledTimes(2 * requestCount)
  })

  it("rejects a search that would wait more than ten seconds", async () => {
    const { searches } = startSearches(12)

    await expect(searches.at(-1)).rejects.toThrow("10 searches wait for Open Library's rate limit")
  })
})

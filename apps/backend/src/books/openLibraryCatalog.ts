import type { BookSearchResult } from "@margent/shared"
import { LRUCache } from "lru-cache"
import PQueue from "p-queue"
import { z } from "zod"

import { type BookCatalog, BookCatalogError } from "./bookCatalog"
import { type BookQuery, parseBookQuery } from "./bookQuery"

// Open Library allows 1 request a second, or 3 when User-Agent names the application and a contact.
// https://openlibrary.org/developers/api
const ANONYMOUS_REQUESTS_PER_SECOND = 1
const IDENTIFIED_REQUESTS_PER_SECOND = 3
const APPLICATION_NAME = "Margent/1.0"

/** A search that would wait longer than this for the rate limit is rejected at once. */
const MAX_WAIT_SECONDS = 10
const DEFAULT_TIMEOUT_MS = 8_000
const MAX_RESULT_COUNT = 10
const MAX_CACHED_QUERY_COUNT = 1_000
const CACHE_TTL_MS = 60 * 60 * 1000

const editionSchema = z.object({ title: z.string().nullish(), cover_i: z.number().nullish() })

const workSchema = editionSchema.extend({
  key: z.string(),
  author_name: z.array(z.string()).nullish(),
  /** Holds the one edition that matches the query best. */
  editions: z.object({ docs: z.array(editionSchema) }).nullish(),
})

type Edition = z.infer<typeof editionSchema>
type Work = z.infer<typeof workSchema>

const SEARCH_FIELDS =
  "key,title,author_name,cover_i,editions,editions.key,editions.title,editions.cover_i"

const searchResponseSchema = z.object({ docs: z.array(workSchema) })

export interface OpenLibraryOptions {
  baseUrl: string
  contactEmail?: string
  timeoutMs?: number
}

/** Searches Open Library within its rate limit. Equal queries share one request and its result. */
export function createOpenLibraryCatalog(options: OpenLibraryOptions): BookCatalog {
  const requestsPerSecond = options.contactEmail
    ? IDENTIFIED_REQUESTS_PER_SECOND
    : ANONYMOUS_REQUESTS_PER_SECOND
  const queue = new PQueue({ interval: 1_000, intervalCap: requestsPerSecond, strict: true })

  const cache = new LRUCache<string, BookSearchResult[], BookQuery>({
    max: MAX_CACHED_QUERY_COUNT,
    ttl: CACHE_TTL_MS,
    ttlAutopurge: true,
    ignoreFetchAbort: true,
    fetchMethod: async (_key, _staleValue, { context: query }) => {
      if (queue.size >= requestsPerSecond * MAX_WAIT_SECONDS) {
        throw new BookCatalogError(`${queue.size} searches wait for Open Library's rate limit`)
      }
      return queue.add(() => fetchBooks(query, options))
    },
  })

  return {
    searchBooks(typedText) {
      const query = parseBookQuery(typedText)
      return cache.forceFetch(query.value.toLowerCase(), { context: query })
    },
  }
}

async function fetchBooks(
  query: BookQuery,
  { baseUrl, contactEmail, timeoutMs = DEFAULT_TIMEOUT_MS }: OpenLibraryOptions
): Promise<BookSearchResult[]> {
  const parameters = new URLSearchParams({
    [query.field]: query.value,
    fields: SEARCH_FIELDS,
    limit: String(MAX_RESULT_COUNT),
  })
  const userAgent = contactEmail ? `${APPLICATION_NAME} (${contactEmail})` : APPLICATION_NAME
  const signal = AbortSignal.timeout(timeoutMs)

  try {
    const response = await fetch(`${baseUrl}/search.json?${parameters}`, {
      headers: { "User-Agent": userAgent, Accept: "application/json" },
      signal,
    })
    if (!response.ok) throw new BookCatalogError(`Open Library returned HTTP ${response.status}`)
    return searchResponseSchema.parse(await response.json()).docs.flatMap(convertWork)
  } catch (error) {
    if (error instanceof BookCatalogError) throw error
    if (signal.aborted) throw new BookCatalogError(`Open Library timed out after ${timeoutMs} ms`)
    if (error instanceof TypeError) throw new BookCatalogError("Open Library is unreachable")
    throw new BookCatalogError("Open Library returned an unexpected format")
  }
}

/** A work has the original's title and cover, which do not describe a translation. */
function selectEdition(work: Work): Edition {
  const edition = work.editions?.docs[0]
  if (!edition?.title) return work
  const hasWorkTitle = edition.title.toLowerCase() === work.title?.toLowerCase()
  return hasWorkTitle && !hasCover(edition) ? work : edition
}

function hasCover(edition: Edition): boolean {
  return (edition.cover_i ?? 0) > 0
}

/** Returns no result for a work without a title. */
function convertWork(work: Work): BookSearchResult[] {
  const edition = selectEdition(work)
  if (!edition.title) return []
  // Without default=false, a missing cover is a blank image instead of HTTP 404.
  const coverUrl = `https://covers.openlibrary.org/b/id/${edition.cover_i}-L.jpg?default=false`
  return [
    {
      externalId: work.key.replace("/works/", ""),
      title: edition.title,
      author: work.author_name?.[0] ?? null,
      coverUrl: hasCover(edition) ? coverUrl : null,
    },
  ]
}

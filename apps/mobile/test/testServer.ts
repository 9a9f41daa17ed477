import { DEFAULT_RESPONSES } from "@margent/dev-backend/standInResponses"
import axios, { type AxiosAdapter, AxiosError, CanceledError } from "axios"

import { createTestPhoto } from "./testPhotos"

export const TEST_SERVER_URL = "https://margent.test"
const COVER_PATH = "/cover.jpg"

export interface TestRequest {
  method: string
  url: URL
  path: string
  headers: Record<string, unknown>
  /** The FormData of an upload. */
  body: unknown
  signal?: AbortSignal
}

export interface TestResponse {
  status?: number
  data?: unknown
  headers?: Record<string, string>
}

/** A handler that throws gives a network error. One that never resolves gives no answer. */
export type TestHandler = (request: TestRequest) => TestResponse | Promise<TestResponse>

export interface TestServer {
  adapter: AxiosAdapter
  requests: TestRequest[]
  /** Replaces the answer of the endpoint at `path`. */
  setHandler(path: string, handler: TestHandler): void
}

const DEFAULT_DATA_BY_PATH: Record<string, unknown> = {
  "/health": { service: "margent" },
  "/recognize/detect": DEFAULT_RESPONSES.detect,
  "/recognize/excerpt": DEFAULT_RESPONSES.excerpt,
  "/recognize/page": DEFAULT_RESPONSES.page,
  "/recognize/thought": DEFAULT_RESPONSES.thought,
  "/books/search": DEFAULT_RESPONSES.books.map(book => ({
    ...book,
    coverUrl: book.coverUrl && TEST_SERVER_URL + COVER_PATH,
  })),
  [COVER_PATH]: createTestPhoto({ width: 400, height: 600 }).bytes,
}

function getDefaultResponse({ path }: TestRequest): TestResponse {
  return path in DEFAULT_DATA_BY_PATH ? { data: DEFAULT_DATA_BY_PATH[path] } : { status: 404 }
}

/** Answers requests without a socket, by default with the stand-in backend's fixed answers. */
export function createTestServer(): TestServer {
  const requests: TestRequest[] = []
  const handlerByPath = new Map<string, TestHandler>()

  async function handleRequest(request: TestRequest): Promise<TestResponse> {
    requests.push(request)
    return (handlerByPath.get(request.path) ?? getDefaultResponse)(request)
  }

  const adapter: AxiosAdapter = async config => {
    const url = new URL(axios.getUri(config))
    const signal = config.signal as AbortSignal | undefined
    const {
      status = 200,
      data,
      headers = {},
    } = await new Promise<TestResponse>((resolve, reject) => {
      signal?.addEventListener("abort", () => reject(new CanceledError()))
      handleRequest({
        method: (config.method ?? "get").toUpperCase(),
        url,
        path: url.pathname,
        headers: config.headers.toJSON(),
        body: config.data,
        signal,
      }).then(resolve, () =>
        reject(new AxiosError("Network Error", AxiosError.ERR_NETWORK, config))
      )
    })

    const response = { status, statusText: "", data, headers, config }
    if (config.validateStatus?.(status) ?? true) return response
    const code = status < 500 ? AxiosError.ERR_BAD_REQUEST : AxiosError.ERR_BAD_RESPONSE
    throw new AxiosError(`Request failed with status code ${status}`, code, config, null, response)
  }

  return { adapter, requests, setHandler: (path, handler) => void handlerByPath.set(path, handler) }
}

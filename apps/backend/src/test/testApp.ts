import sharp from "sharp"
import { onTestFinished, vi } from "vitest"

import { createApp } from "../app"
import { parseConfig } from "../config"

export function createFakeRecognizer(overrides = {}) {
  return {
    detectMarks: vi.fn(async () => ({ boxes: [], text: "", pageNumber: null })),
    recognizeExcerpt: vi.fn(async () => ({ text: "printed text" })),
    recognizePage: vi.fn(async () => ({
      text: "",
      words: [],
      sentences: [],
      hasUnreadableText: true,
    })),
    recognizeThought: vi.fn(async () => ({ text: "handwritten text" })),
    close: vi.fn(async () => {}),
    ...overrides,
  }
}

/** Returns a recognizer whose detections stay pending until the test calls `finish` on them. */
export function createBlockingRecognizer() {
  const calls = []
  const recognizer = createFakeRecognizer({
    detectMarks: (_image, signal) =>
      new Promise(resolve => calls.push({ signal, finish: () => resolve({ boxes: [] }) })),
  })
  return { recognizer, calls }
}

/** Starts the API on loopback until the test ends. */
export async function startTestApp({
  recognizer = createFakeRecognizer(),
  bookCatalog = { searchBooks: vi.fn(async () => []) },
  environment = {},
} = {}) {
  const logLines = []
  const logStream = { write: line => logLines.push(line) }
  const app = createApp({ recognizer, bookCatalog, config: parseConfig(environment), logStream })
  const url = await app.listen({ host: "127.0.0.1", port: 0 })
  onTestFinished(async () => {
    app.server.closeAllConnections()
    await app.close()
  })
  const post = (endpoint, fields, options) => postForm(url, endpoint, fields, options)
  return { app, url, post, recognizer, bookCatalog, logLines }
}

/** A Buffer becomes a file part, and a string a text part. */
export function createForm(fields) {
  const form = new FormData()
  for (const [name, value] of Object.entries(fields)) {
    form.append(name, typeof value === "string" ? value : new Blob([value]))
  }
  return form
}

export async function encodeForm(fields) {
  const message = new Response(createForm(fields))
  return { headers: message.headers, bytes: Buffer.from(await message.arrayBuffer()) }
}

export function postForm(baseUrl, endpoint, fields, options = {}) {
  const url = `${baseUrl}/recognize/${endpoint}`
  return fetchJson(url, { method: "POST", body: createForm(fields), ...options })
}

export async function fetchJson(url, options = {}) {
  const response = await fetch(url, options)
  return { status: response.status, headers: response.headers, body: await response.json() }
}

/** Returns the expected value of an error response, for `toMatchObject`. */
export function matchError(status, code, message) {
  return { status, body: { error: { code, message } } }
}

/** Returns a sharp pipeline, so that the test chooses the format. */
export function createBlankImage(width = 30, height = 40) {
  return sharp({ create: { width, height, channels: 3, background: "white" } })
}

export function waitUntil(condition) {
  return vi.waitUntil(condition, { timeout: 60_000, interval: 5 })
}

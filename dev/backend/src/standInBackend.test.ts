import { createBlankImage, createForm } from "@margent/backend/test/testApp"
import sharp from "sharp"
import { afterEach, beforeEach, describe, expect, it, vi } from "vitest"

import { startStandInBackend } from "./standInBackend"
import { DEFAULT_RESPONSES } from "./standInResponses"

const image = await createBlankImage().png().toBuffer()

let backend

beforeEach(async () => {
  backend = await startStandInBackend()
})

afterEach(() => backend.close())

function postPage(endpoint, headers = {}) {
  const body = createForm({ image, mask: image, lang: "zh" })
  return fetch(`${backend.url}/recognize/${endpoint}`, { method: "POST", body, headers })
}

describe("stand-in backend", () => {
  it.each(["detect", "excerpt", "page", "thought"])(
    "returns the fixed %s response",
    async endpoint => {
      const response = await postPage(endpoint)

      expect(await response.json()).toEqual(DEFAULT_RESPONSES[endpoint])
    }
  )

  it("serves the cover of its search result", async () => {
    const [book] = await (await fetch(`${backend.url}/books/search?title=walden`)).json()

    const cover = await (await fetch(book.coverUrl)).arrayBuffer()

    expect(await sharp(cover).metadata()).toMatchObject({ format: "jpeg" })
  })

  it("records the fields and install id of a request", async () => {
    await postPage("thought", { "X-Install-Id": "install-1" })

    expect(backend.requests).toMatchObject([
      { method: "POST", path: "/recognize/thought", installId: "install-1", image, lang: "zh" },
    ])
  })

  it("returns the configured error status with a CORS header", async () => {
    backend.setBehavior({ kind: "error", statusCode: 500 })

    const response = await postPage("detect", { Origin: "http://localhost:8082" })

    expect(response.status).toBe(500)
    expect(response.headers.has("Access-Control-Allow-Origin")).toBe(true)
  })

  it("closes the connection without a response when set to refuse", async () => {
    backend.setBehavior({ kind: "refuse" })

    await expect(fetch(`${backend.url}/health`)).rejects.toThrow("fetch failed")
  })

  it("limits a behavior to the given path", async () => {
    backend.setBehavior({ kind: "error", statusCode: 400 }, "/recognize/thought")

    expect((await postPage("thought")).status).toBe(400)
    expect((await postPage("excerpt")).status).toBe(200)
  })

  it("responds after the delay", async () => {
    backend.setBehavior({ kind: "delay", delayMs: 10 })

    expect((await postPage("detect")).status).toBe(200)
  })

  it("applies a new behavior to a request that is being delayed", async () => {
    backend.setBehavior({ kind: "delay", delayMs: 600_000 })
    const pendingResponse = postPage("detect")
    await vi.waitUntil(() => backend.requests.length === 1, 30_000)

    backend.setBehavior({ kind: "error", statusCode: 503 })

    expect((await pendingResponse).status).toBe(503)
  })

  it("reports its behavior over HTTP, even while it refuses", async () => {
    backend.setBehavior({ kind: "refuse" })

    const response = await fetch(`${backend.url}/stand-in/behavior`)

    expect(await response.json()).toEqual({ kind: "refuse" })
  })

  it("sets its behavior over HTTP", async () => {
    const body = JSON.stringify({ kind: "error", statusCode: 502 })

    await fetch(`${backend.url}/stand-in/behavior`, { method: "PUT", body })

    expect((await fetch(`${backend.url}/books/search?title=walden`)).status).toBe(502)
  })
})

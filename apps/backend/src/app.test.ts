import { describe, expect, it } from "vitest"

import {
  createBlankImage,
  createBlockingRecognizer,
  fetchJson,
  matchError,
  startTestApp,
  waitUntil,
} from "./test/testApp"

const image = await createBlankImage().jpeg().toBuffer()

describe("createApp", () => {
  it("identifies the service at /health", async () => {
    const { url } = await startTestApp()

    expect((await fetchJson(`${url}/health`)).body).toEqual({ service: "margent" })
  })

  it("returns the API's error body for an unknown path", async () => {
    const { url } = await startTestApp()

    expect(await fetchJson(`${url}/notes`)).toMatchObject(
      matchError(404, "not_found", "no endpoint matches GET /notes")
    )
  })

  it("returns the API's error body for a malformed path", async () => {
    const { url } = await startTestApp()

    expect(await fetchJson(`${url}/%zz`)).toMatchObject(
      matchError(400, "invalid_request", expect.stringContaining("%zz"))
    )
  })

  it("sends no CORS header", async () => {
    const { url } = await startTestApp()

    const response = await fetch(`${url}/health`, { headers: { Origin: "http://localhost:8082" } })

    expect(response.headers.has("Access-Control-Allow-Origin")).toBe(false)
  })
})

describe("shutdown", () => {
  /** Returns an API that has stopped listening and still has one pending detection. */
  async function startClosingApp() {
    const { recognizer, calls } = createBlockingRecognizer()
    const { app, post } = await startTestApp({ recognizer })
    const pendingResponse = post("detect", { image })
    await waitUntil(() => calls.length === 1)
    const pendingClose = app.close()
    await waitUntil(() => !app.server.listening)
    return { recognizer, call: calls[0], pendingResponse, pendingClose }
  }

  it("finishes a request in flight", async () => {
    const { call, pendingResponse } = await startClosingApp()

    call.finish()

    expect((await pendingResponse).status).toBe(200)
  })

  it("closes a connection after its last response", async () => {
    const { call, pendingResponse } = await startClosingApp()

    call.finish()

    expect((await pendingResponse).headers.get("Connection")).toBe("close")
  })

  it("closes the recognizer only after the last request", async () => {
    const { recognizer, call, pendingClose } = await startClosingApp()
    expect(recognizer.close).not.toHaveBeenCalled()

    call.finish()
    await pendingClose

    expect(recognizer.close).toHaveBeenCalled()
  })
})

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

  it("answers an unknown path in the error shape", async () => {
    const { url } = await startTestApp()

    expect(await fetchJson(`${url}/notes`)).toMatchObject(
      matchError(404, "not_found", "no endpoint matches GET /notes")
    )
  })

  it("answers a malformed path in the error shape", async () => {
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

  it("finishes a request in flight before it closes the recognizer", async () => {
    const { recognizer, calls } = createBlockingRecognizer()
    const { app, post } = await startTestApp({ recognizer })
    const pendingResponse = post("detect", { image })
    await waitUntil(() => calls.length === 1)

    const pendingClose = app.close()
    await waitUntil(() => !app.server.listening)
    expect(recognizer.close).not.toHaveBeenCalled()
    calls[0].finish()

    expect((await pendingResponse).status).toBe(200)
    expect((await pendingResponse).headers.get("Connection")).toBe("close")
    await pendingClose
    expect(recognizer.close).toHaveBeenCalled()
  })
})

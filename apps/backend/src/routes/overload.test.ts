import { describe, expect, it } from "vitest"

import {
  createBlankImage,
  createBlockingRecognizer,
  fetchJson,
  matchError,
  startTestApp,
  waitUntil,
} from "../test/testApp"

const image = await createBlankImage().jpeg().toBuffer()

/** Starts an API whose only queue slot is taken by a pending detection. */
async function startFullApp() {
  const { recognizer, calls } = createBlockingRecognizer()
  const testApp = await startTestApp({ recognizer, environment: { MAX_QUEUE_LENGTH: "1" } })
  const controller = new AbortController()
  const response = testApp.post("detect", { image }, { signal: controller.signal }).catch(() => {})
  await waitUntil(() => calls.length === 1)
  return { ...testApp, call: calls[0], response, disconnectClient: () => controller.abort() }
}

describe("overload", () => {
  it("returns 503 with Retry-After when the queue is full", async () => {
    const { post } = await startFullApp()

    const response = await post("detect", { image })

    expect(response).toMatchObject(
      matchError(503, "overloaded", "queue is at its limit of 1 requests")
    )
    expect(response.headers.get("Retry-After")).toBe("5")
  })

  it("serves /health while the queue is full", async () => {
    const { url } = await startFullApp()

    expect((await fetchJson(`${url}/health`)).status).toBe(200)
  })

  it("releases the slot of a finished request", async () => {
    const { post, call, response } = await startFullApp()

    call.finish()
    await response

    expect((await post("thought", { image, lang: "en" })).status).toBe(200)
  })

  it("releases the slot of a rejected request", async () => {
    const { post } = await startTestApp({ environment: { MAX_QUEUE_LENGTH: "1" } })

    await post("thought", { image })

    expect((await post("detect", { image })).status).toBe(200)
  })

  it("releases the slot of a client that has disconnected", async () => {
    const { post, call, disconnectClient } = await startFullApp()

    disconnectClient()
    await waitUntil(() => call.signal.aborted)

    expect((await post("thought", { image, lang: "en" })).status).toBe(200)
  })

  it("aborts the recognition when its client disconnects", async () => {
    const { call, disconnectClient } = await startFullApp()
    expect(call.signal.aborted).toBe(false)

    disconnectClient()
    await waitUntil(() => call.signal.aborted)

    expect(call.signal.reason.name).toBe("AbortError")
  })

  it("returns 503 when recognition exceeds the request time limit", async () => {
    const { recognizer } = createBlockingRecognizer()
    const { post } = await startTestApp({ recognizer, environment: { MAX_REQUEST_TIME_MS: "200" } })

    expect(await post("detect", { image })).toMatchObject(
      matchError(503, "timeout", "request exceeds the time limit of 200 ms")
    )
  })
})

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
  return { ...testApp, call: calls[0], response, disconnect: () => controller.abort() }
}

describe("overload", () => {
  it("answers 503 with Retry-After when the queue is full", async () => {
    const { post } = await startFullApp()

    const response = await post("detect", { image })

    expect(response).toMatchObject(
      matchError(503, "overloaded", "queue is at its limit of 1 requests")
    )
    expect(response.headers.get("Retry-After")).toBe("5")
  })

  it("answers /health while the queue is full", async () => {
    const { url } = await startFullApp()

    expect((await fetchJson(`${url}/health`)).status).toBe(200)
  })

  it("releases the slot of a finished request", async () => {
    const { post, call, response } = await startFullApp()

    call.finish()
    await response

    expect((await post("thought", { image, lang: "en" })).status).toBe(200)
  })

  it("releases the slot of a refused request", async () => {
    const { post } = await startTestApp({ environment: { MAX_QUEUE_LENGTH: "1" } })

    await post("thought", { image })

    expect((await post("detect", { image })).status).toBe(200)
  })

  it("drops the work of a client that has disconnected", async () => {
    const { post, call, disconnect } = await startFullApp()
    expect(call.signal.aborted).toBe(false)

    disconnect()
    await waitUntil(() => call.signal.aborted)

    expect((await post("thought", { image, lang: "en" })).status).toBe(200)
  })

  it("answers 503 when recognition exceeds the request time limit", async () => {
    const { recognizer } = createBlockingRecognizer()
    const { post } = await startTestApp({ recognizer, environment: { MAX_REQUEST_TIME_MS: "200" } })

    expect(await post("detect", { image })).toMatchObject(
      matchError(503, "timeout", "request exceeds the time limit of 200 ms")
    )
  })
})

describe("rate limit", () => {
  async function getForwardedStatuses(trustedProxies, forwardedHeaders) {
    const environment = { MAX_REQUESTS_PER_MINUTE: "1", TRUSTED_PROXIES: trustedProxies }
    const { post } = await startTestApp({ environment })
    const statuses = []
    for (const header of forwardedHeaders) {
      const response = await post("detect", { image }, { headers: { "X-Forwarded-For": header } })
      statuses.push(response.status)
    }
    return statuses
  }

  it("answers 429 with Retry-After past the limit", async () => {
    const { post } = await startTestApp({ environment: { MAX_REQUESTS_PER_MINUTE: "2" } })
    await post("detect", { image })
    await post("detect", { image })

    const response = await post("detect", { image })

    expect(response).toMatchObject(
      matchError(429, "rate_limited", "client address exceeds the limit of 2 requests a minute")
    )
    expect(response.headers.has("Retry-After")).toBe(true)
  })

  it("does not apply to /health", async () => {
    const { url, post } = await startTestApp({ environment: { MAX_REQUESTS_PER_MINUTE: "1" } })
    await post("detect", { image })

    expect((await fetchJson(`${url}/health`)).status).toBe(200)
  })

  it("lets an import of 50 photos through by default", async () => {
    const { post } = await startTestApp()
    const fields = { image, mask: image, lang: "en" }

    for (let photoIndex = 0; photoIndex < 50; photoIndex += 1) {
      const requests = ["detect", "excerpt", "thought"].map(endpoint => post(endpoint, fields))
      expect((await Promise.all(requests)).map(({ status }) => status)).toEqual([200, 200, 200])
    }
  })

  it.each(["", "10.0.0.0/8"])("ignores X-Forwarded-For with TRUSTED_PROXIES=%s", async proxies => {
    const headers = ["203.0.113.1", "203.0.113.2"]

    expect(await getForwardedStatuses(proxies, headers)).toEqual([200, 429])
  })

  it("counts the clients of a trusted proxy separately", async () => {
    const headers = ["203.0.113.1", "203.0.113.2"]

    expect(await getForwardedStatuses("127.0.0.1", headers)).toEqual([200, 200])
  })

  it("takes only the address that the trusted proxy appended", async () => {
    const headers = ["203.0.113.1, 203.0.113.9", "203.0.113.2, 203.0.113.9"]

    expect(await getForwardedStatuses("127.0.0.1", headers)).toEqual([200, 429])
  })
})

import { describe, expect, it } from "vitest"

import { createBlankImage, fetchJson, matchError, startTestApp } from "../test/testApp"

const image = await createBlankImage().jpeg().toBuffer()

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

  it("returns 429 with Retry-After past the limit", async () => {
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

  it("accepts an import of 50 photos by default", async () => {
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

import fc from "fast-check"
import { describe, expect, it } from "vitest"

import { mutateBytes } from "../test/mutateBytes"
import { createBlankImage, createForm, encodeForm, matchError, startTestApp } from "../test/testApp"

const image = await createBlankImage().jpeg().toBuffer()

describe("multipart body", () => {
  const sizeError = matchError(413, "upload_too_large", "upload exceeds the limit of 5000 bytes")

  it("returns 413 for a Content-Length past the limit", async () => {
    const { post } = await startTestApp({ environment: { MAX_UPLOAD_BYTES: "5000" } })

    expect(await post("detect", { image: Buffer.alloc(3_000_000) })).toMatchObject(sizeError)
  })

  it.each([
    ["the sum of its files", { image: Buffer.alloc(3000), mask: Buffer.alloc(3000) }],
    ["a text field", { image, mask: image, comment: "a".repeat(6000) }],
  ])("returns 413 for a chunked upload that exceeds the limit with %s", async (_name, fields) => {
    const { post } = await startTestApp({ environment: { MAX_UPLOAD_BYTES: "5000" } })
    const { headers, body } = new Response(createForm(fields))

    expect(await post("excerpt", {}, { headers, body, duplex: "half" })).toMatchObject(sizeError)
  })

  it("returns 413 past the part limit", async () => {
    const { post } = await startTestApp()
    const entries = Array.from({ length: 8 }, (_, index) => [`field${index}`, "value"])

    expect(await post("detect", { image, ...Object.fromEntries(entries) })).toMatchObject(
      matchError(413, "too_many_parts", "upload exceeds the limit of 8 parts")
    )
  })

  it("returns 400 for a repeated field", async () => {
    const { post } = await startTestApp()
    const body = createForm({ image })
    body.append("image", new Blob([image]))

    expect(await post("detect", {}, { body })).toMatchObject(
      matchError(400, "invalid_request", "image must be given exactly once")
    )
  })

  it("returns 400 for a body without its closing boundary", async () => {
    const { post } = await startTestApp()
    const { headers, bytes } = await encodeForm({ image })

    expect(await post("detect", {}, { headers, body: bytes.subarray(0, -60) })).toMatchObject(
      matchError(400, "invalid_request", expect.stringContaining("malformed or truncated"))
    )
  })

  it("returns 400 for a Content-Type without a boundary", async () => {
    const { post } = await startTestApp()
    const headers = { "Content-Type": "multipart/form-data" }

    expect(await post("detect", { image }, { headers })).toMatchObject(
      matchError(400, "invalid_request", expect.stringContaining("Boundary not found"))
    )
  })

  it.each([
    ["JSON", { headers: { "Content-Type": "application/json" }, body: "{}" }],
    ["a bare image", { headers: { "Content-Type": "image/jpeg" }, body: image }],
    ["no body", { body: null }],
  ])("returns 415 for %s", async (_name, options) => {
    const { post } = await startTestApp()

    expect(await post("detect", {}, options)).toMatchObject(
      matchError(415, "unsupported_media_type", "Content-Type must be multipart/form-data")
    )
  })

  it("returns no 5xx for a mutated body", async () => {
    const { post } = await startTestApp()
    const smallImage = await createBlankImage(8, 8).png().toBuffer()
    const { headers, bytes } = await encodeForm({ image: smallImage, lang: "en", mask: smallImage })

    const property = fc.asyncProperty(mutateBytes(bytes), async body => {
      expect((await post("excerpt", {}, { headers, body })).status).toBeLessThan(500)
    })

    await fc.assert(property, { numRuns: 500, endOnFailure: true })
  })

  it("returns 503 for an upload that stalls, so that the app retries it", async () => {
    const { post } = await startTestApp({ environment: { MAX_REQUEST_TIME_MS: "100" } })
    const { headers, bytes } = await encodeForm({ image })
    const body = new ReadableStream({ start: stream => stream.enqueue(bytes.subarray(0, 200)) })

    expect(await post("detect", {}, { headers, body, duplex: "half" })).toMatchObject(
      matchError(503, "timeout", "request exceeds the time limit of 100 ms")
    )
  })
})

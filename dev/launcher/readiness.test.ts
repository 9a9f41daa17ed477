import { startMockServer } from "@margent/backend/test/httpServer"
import { describe, expect, it, vi } from "vitest"

import { waitForBundle, waitForResponse } from "./readiness"

describe("readiness", () => {
  it("repeats a request that got no response", async () => {
    const handleRequest = vi.fn((_request, response) => response.end("ready"))
    handleRequest.mockImplementationOnce(request => request.socket.destroy())
    const { url } = await startMockServer(handleRequest)

    expect(await waitForResponse(url)).toEqual({ statusCode: 200, body: "ready" })
  })

  it.each([
    [true, 200],
    [false, 500],
  ])("reports %s for a page whose script returns HTTP %i", async (expected, scriptStatusCode) => {
    const { url } = await startMockServer((request, response) => {
      if (request.url === "/") response.end('<script src="/index.bundle?platform=web" defer>')
      else response.writeHead(scriptStatusCode).end()
    })

    expect(await waitForBundle(url)).toBe(expected)
  })
})

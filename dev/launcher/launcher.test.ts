import { startMockServer } from "@margent/backend/test/httpServer"
import { describe, expect, it, vi } from "vitest"

import { findLanAddress } from "./lanAddress"
import { assertPortIsFree } from "./ports"
import { runProcessGroup } from "./processGroup"
import { waitForBundle, waitForResponse } from "./readiness"

function createCommand(name, script = "console.log(process.pid); setInterval(() => {}, 1000)") {
  return { name, directory: ".", nodeArguments: ["--eval", script], environment: {} }
}

describe("runProcessGroup", () => {
  it("stops every process when the signal aborts", async () => {
    const lines = []
    const controller = new AbortController()
    const commands = [createCommand("backend"), createCommand("preview")]
    const group = runProcessGroup(commands, controller.signal, line => lines.push(line))
    await vi.waitUntil(() => lines.length === 2, 60_000)

    controller.abort()
    await group

    for (const line of lines) {
      const processId = Number(line.replace(/^\[(backend|preview)\] /, ""))
      expect(() => process.kill(processId, 0)).toThrow("ESRCH")
    }
  })

  it("rejects with the name of a process that ends by itself", async () => {
    const commands = [createCommand("backend"), createCommand("preview", "process.exit(3)")]

    const group = runProcessGroup(commands, new AbortController().signal, () => {})

    await expect(group).rejects.toThrow("preview ended with exit code 3")
  })
})

describe("assertPortIsFree", () => {
  it("names a port that is in use", async () => {
    const { port } = new URL((await startMockServer(() => {})).url)

    const check = assertPortIsFree(Number(port), ["127.0.0.1"])

    await expect(check).rejects.toThrow(`Port ${port} is in use`)
  })
})

describe("findLanAddress", () => {
  const createAddresses = (address, internal = false) => [{ address, family: "IPv4", internal }]

  it("prefers Wi-Fi to a container bridge and an unconnected interface", () => {
    const interfaces = {
      docker0: createAddresses("172.17.0.1"),
      en5: createAddresses("169.254.3.4"),
      wlan0: createAddresses("192.168.1.20"),
    }

    expect(findLanAddress(interfaces)).toBe("192.168.1.20")
  })

  it("finds none without a network", () => {
    expect(findLanAddress({ lo: createAddresses("127.0.0.1", true) })).toBeUndefined()
  })
})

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
  ])("reports %s for a page whose script answers %i", async (expected, scriptStatusCode) => {
    const { url } = await startMockServer((request, response) => {
      if (request.url === "/") response.end('<script src="/index.bundle?platform=web" defer>')
      else response.writeHead(scriptStatusCode).end()
    })

    expect(await waitForBundle(url)).toBe(expected)
  })
})

import { describe, expect, it, vi } from "vitest"

import { runProcessGroup } from "./processGroup"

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

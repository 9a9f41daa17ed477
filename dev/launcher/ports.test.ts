import { startMockServer } from "@margent/backend/test/httpServer"
import { describe, expect, it } from "vitest"

import { assertPortIsFree } from "./ports"

describe("assertPortIsFree", () => {
  it("names a port that is in use", async () => {
    const { port } = new URL((await startMockServer(() => {})).url)

    const check = assertPortIsFree(Number(port), ["127.0.0.1"])

    await expect(check).rejects.toThrow(`Port ${port} is in use`)
  })
})

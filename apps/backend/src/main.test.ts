import { startBackendProcess } from "@margent/dev-backend/backendProcess"
import { describe, expect, it } from "vitest"

const ENVIRONMENT = { MODEL_DIRECTORY: import.meta.dirname, HF_HUB_OFFLINE: "1" }

describe("production entry", () => {
  it("does not start without the standard models", async () => {
    const start = startBackendProcess({ entry: "@margent/backend/main", environment: ENVIRONMENT })

    await expect(start).rejects.toThrow(/exit code 1: .*inference\.onnx is missing/)
  })

  it("does not start with an invalid setting", async () => {
    const environment = { ...ENVIRONMENT, THREAD_COUNT: "many" }

    const start = startBackendProcess({ entry: "@margent/backend/main", environment })

    await expect(start).rejects.toThrow(/exit code 1: .*THREAD_COUNT/s)
  })
})

import { fallbackModelSet } from "@margent/dev-backend/fallbackModelSet"
import { expect, it, onTestFinished } from "vitest"

import { createWorkerPool } from "./workerPool"

it("drops the queued tasks of an aborted request", async () => {
  const pool = await createWorkerPool({ modelSet: fallbackModelSet, threadCount: 1 })
  onTestFinished(pool.close)
  const controller = new AbortController()
  const runningTask = pool.createRunner().run("orderLines", { lines: [] })
  // This input would throw a TypeError if the task ran.
  const queuedTask = pool.createRunner(controller.signal).run("orderLines", { lines: null })

  controller.abort(new Error("client disconnected"))

  await expect(Promise.all([runningTask, queuedTask])).rejects.toThrow("client disconnected")
})

it("rejects when a model file is missing", async () => {
  const detector = { ...fallbackModelSet.detector, modelPath: "missing.onnx" }
  const modelSet = { ...fallbackModelSet, detector }

  await expect(createWorkerPool({ modelSet, threadCount: 1 })).rejects.toThrow("missing.onnx")
})

import { fallbackModelSet } from "@margent/dev-backend/fallbackModelSet"
import { afterAll, beforeAll, expect, it } from "vitest"

import { orderLinesTask } from "../stages/layout/readingOrder"
import { waitForFlagTask } from "../test/waitTask"
import { defineTask } from "./task"
import { createWorkerPool } from "./workerPool"

let pool

beforeAll(async () => {
  pool = await createWorkerPool({ modelSet: fallbackModelSet, threadCount: 1 })
})
afterAll(() => pool.close())

it("starts a queued task of a higher priority first", async () => {
  const finishedPriorities = []

  await Promise.all(
    [0, 0, 1].map(async priority => {
      await pool.createRunner({ priority }).run(orderLinesTask, { lines: [] })
      finishedPriorities.push(priority)
    })
  )

  expect(finishedPriorities).toEqual([0, 1, 0])
})

it("keeps a worker free for the detector during background readings", async () => {
  const flag = new Int32Array(new SharedArrayBuffer(4))
  const readingTask = { ...waitForFlagTask, getModelName: () => "accurate" }
  const detectorTask = { ...orderLinesTask, getModelName: () => "detector" }
  const readings = [0, 1].map(() => pool.createRunner().run(readingTask, { flag }))

  await expect(pool.createRunner().run(detectorTask, { lines: [] })).resolves.toEqual([])

  Atomics.store(flag, 0, 1)
  Atomics.notify(flag, 0)
  await Promise.all(readings)
})

it("rejects a task whose module does not export its function", async () => {
  const task = defineTask(orderLinesTask.moduleUrl, function countLines() {})

  await expect(pool.createRunner().run(task, {})).rejects.toThrow(
    'does not export the task function "countLines"'
  )
})

it("drops the queued tasks of an aborted request", async () => {
  const controller = new AbortController()
  const runningTask = pool.createRunner().run(orderLinesTask, { lines: [] })
  // This input would throw a TypeError if the task ran.
  const queuedTask = pool
    .createRunner({ signal: controller.signal })
    .run(orderLinesTask, { lines: null })

  controller.abort(new Error("client disconnected"))

  await expect(Promise.all([runningTask, queuedTask])).rejects.toThrow("client disconnected")
})

it("rejects when a model file is missing", async () => {
  const detector = { ...fallbackModelSet.detector, modelPath: "missing.onnx" }
  const modelSet = { ...fallbackModelSet, detector }

  await expect(createWorkerPool({ modelSet, threadCount: 1 })).rejects.toThrow("missing.onnx")
})

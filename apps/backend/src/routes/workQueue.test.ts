import { afterEach, describe, expect, it, vi } from "vitest"

import { createWorkQueue } from "./workQueue"

const LIMITS = { maxQueueLength: 10, maxRequestTimeMs: 10_000 }

/** Returns a queue for one thread whose two running tasks end after `durationMs`. */
function createBusyQueue(durationMs) {
  vi.useFakeTimers()
  const queue = createWorkQueue(1, LIMITS)
  const task = () => new Promise(resolve => setTimeout(resolve, durationMs))
  queue.runTask(task, new AbortController().signal)
  queue.runTask(task, new AbortController().signal)
  return queue
}

afterEach(() => vi.useRealTimers())

describe("work queue", () => {
  it("starts a waiting task when a running one ends", async () => {
    const task = vi.fn()
    createBusyQueue(1_000).runTask(task, new AbortController().signal)

    await vi.advanceTimersByTimeAsync(999)
    expect(task).not.toHaveBeenCalled()
    await vi.advanceTimersByTimeAsync(1)
    expect(task).toHaveBeenCalled()
  })

  it("starts a foreground task while the queue is busy", () => {
    const task = vi.fn()

    createBusyQueue(1_000).runForegroundTask(task, new AbortController().signal)

    expect(task).toHaveBeenCalled()
  })

  it("queues a foreground task while another one bypasses the queue", async () => {
    const task = vi.fn()
    const queue = createBusyQueue(1_000)
    queue.runForegroundTask(() => new Promise(() => {}), new AbortController().signal)

    queue.runForegroundTask(task, new AbortController().signal)

    expect(task).not.toHaveBeenCalled()
    await vi.advanceTimersByTimeAsync(1_000)
    expect(task).toHaveBeenCalled()
  })

  it("never starts a task that was aborted while waiting", async () => {
    const task = vi.fn()
    const controller = new AbortController()
    const result = createBusyQueue(1_000).runTask(task, controller.signal)

    controller.abort()

    await expect(result).rejects.toBe(controller.signal.reason)
    await vi.runAllTimersAsync()
    expect(task).not.toHaveBeenCalled()
  })

  it("rejects a task that has waited for most of the request time limit", async () => {
    const result = createBusyQueue(7_001).runTask(vi.fn(), new AbortController().signal)

    await Promise.all([
      expect(result).rejects.toThrow("queue wait exceeds the limit of 7000 ms"),
      vi.runAllTimersAsync(),
    ])
  })
})

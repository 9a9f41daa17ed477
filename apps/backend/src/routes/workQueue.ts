import PQueue from "p-queue"

import type { Limits } from "../config"
import { ApiError } from "./apiError"

/** One request beyond the thread count keeps the threads busy while another is between stages. */
const EXTRA_REQUEST_COUNT = 1

/**
 * The fraction of the request time limit that may be spent waiting. Without it, an overloaded
 * server would start every request just before its timeout and finish none.
 */
const MAX_WAIT_RATIO = 0.7

export interface WorkQueue {
  /**
   * Takes a slot before the upload is read, which bounds the memory held by uploads.
   * Returns the function that releases it.
   */
  acquireSlot(): () => void
  /** Runs tasks in order of arrival. Aborting `signal` rejects at once and drops a waiting task. */
  runTask<Result>(task: () => Promise<Result>, signal: AbortSignal): Promise<Result>
  /**
   * Like `runTask`, for a task that the user waits for. One such task at a time bypasses the queue,
   * so that long background tasks do not delay it, and it cannot starve them.
   */
  runForegroundTask<Result>(task: () => Promise<Result>, signal: AbortSignal): Promise<Result>
}

export function createWorkQueue(threadCount: number, limits: Limits): WorkQueue {
  const queue = new PQueue({ concurrency: threadCount + EXTRA_REQUEST_COUNT })
  const bypassQueue = new PQueue()
  const maxWaitMs = Math.round(limits.maxRequestTimeMs * MAX_WAIT_RATIO)
  let usedSlotCount = 0

  function runTask<Result>(task: () => Promise<Result>, signal: AbortSignal): Promise<Result> {
    const latestStartTime = performance.now() + maxWaitMs
    return queue.add(
      () => {
        if (performance.now() > latestStartTime) {
          throw new ApiError("overloaded", `queue wait exceeds the limit of ${maxWaitMs} ms`)
        }
        return task()
      },
      { signal }
    )
  }

  return {
    acquireSlot() {
      if (usedSlotCount >= limits.maxQueueLength) {
        const message = `queue is at its limit of ${limits.maxQueueLength} requests`
        throw new ApiError("overloaded", message)
      }
      usedSlotCount += 1
      return () => {
        usedSlotCount -= 1
      }
    },

    runTask,

    runForegroundTask: (task, signal) =>
      bypassQueue.pending === 0 ? bypassQueue.add(task, { signal }) : runTask(task, signal),
  }
}

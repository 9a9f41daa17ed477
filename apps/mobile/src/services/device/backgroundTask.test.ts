import {
  BackgroundTaskResult,
  BackgroundTaskStatus,
  getStatusAsync,
  registerTaskAsync,
} from "expo-background-task"
import { defineTask } from "expo-task-manager"
import { beforeEach, expect, it, onTestFinished, vi } from "vitest"

import { registerBackgroundTask, TASK_TIMEOUT_MS } from "./backgroundTask"

vi.mock("expo-task-manager", () => ({ defineTask: vi.fn() }))
vi.mock("expo-background-task", () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  BackgroundTaskStatus: { Restricted: 1, Available: 2 },
  getStatusAsync: vi.fn(),
  registerTaskAsync: vi.fn(),
}))

const errorLog = { recordError: vi.fn() }

function executeDefinedTask() {
  const [, executeTask] = defineTask.mock.lastCall
  return executeTask()
}

beforeEach(() => {
  vi.clearAllMocks()
  getStatusAsync.mockResolvedValue(BackgroundTaskStatus.Available)
})

it("defines the task synchronously", async () => {
  const registration = registerBackgroundTask(errorLog, "recognition", vi.fn())

  expect(defineTask).toHaveBeenCalledWith("recognition", expect.any(Function))
  await registration
})

it("registers nothing where background tasks are restricted", async () => {
  getStatusAsync.mockResolvedValue(BackgroundTaskStatus.Restricted)

  await registerBackgroundTask(errorLog, "recognition", vi.fn())

  expect(registerTaskAsync).not.toHaveBeenCalled()
})

it("reports Success for a task that resolves", async () => {
  await registerBackgroundTask(errorLog, "recognition", vi.fn())

  expect(await executeDefinedTask()).toBe(BackgroundTaskResult.Success)
})

it("reports Failed for a task that rejects", async () => {
  await registerBackgroundTask(
    errorLog,
    "recognition",
    vi.fn().mockRejectedValue(new Error("SQLITE_BUSY"))
  )

  expect(await executeDefinedTask()).toBe(BackgroundTaskResult.Failed)
})

it("aborts the signal after the timeout, without an event from the system", async () => {
  vi.useFakeTimers()
  onTestFinished(vi.useRealTimers)
  const runTask = vi.fn(() => new Promise(() => {}))
  await registerBackgroundTask(errorLog, "recognition", runTask)
  void executeDefinedTask()

  vi.advanceTimersByTime(TASK_TIMEOUT_MS)

  expect(runTask.mock.lastCall[0].aborted).toBe(true)
})

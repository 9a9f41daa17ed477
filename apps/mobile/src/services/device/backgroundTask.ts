import {
  BackgroundTaskResult,
  BackgroundTaskStatus,
  getStatusAsync,
  registerTaskAsync,
} from "expo-background-task"
import { defineTask } from "expo-task-manager"

import type { ErrorLog } from "../errorLog"

/** The shortest interval that Android accepts. Both systems can wait much longer. */
const MIN_INTERVAL_MINUTES = 15
/**
 * iOS grants a few minutes and Android ten. The task must end by itself before that, because
 * expo-background-task never emits its expiration event.
 */
export const TASK_TIMEOUT_MS = 120_000

/**
 * Has the system call `runTask` periodically; its `signal` aborts after TASK_TIMEOUT_MS.
 * Call this at module scope, because a background launch renders no component.
 */
export async function registerBackgroundTask(
  errorLog: ErrorLog,
  taskName: string,
  runTask: (signal: AbortSignal) => Promise<void>
): Promise<void> {
  defineTask(taskName, async () => {
    const controller = new AbortController()
    const timer = setTimeout(() => controller.abort(), TASK_TIMEOUT_MS)
    try {
      await runTask(controller.signal)
      return BackgroundTaskResult.Success
    } catch (error) {
      errorLog.recordError("backgroundTask.run", error)
      return BackgroundTaskResult.Failed
    } finally {
      clearTimeout(timer)
    }
  })

  try {
    // Expo Go and the iOS simulator report Restricted.
    if ((await getStatusAsync()) === BackgroundTaskStatus.Available) {
      await registerTaskAsync(taskName, { minimumInterval: MIN_INTERVAL_MINUTES })
    }
  } catch (error) {
    errorLog.recordError("backgroundTask.register", error)
  }
}

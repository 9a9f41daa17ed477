import {
  addExpirationListener,
  BackgroundTaskResult,
  BackgroundTaskStatus,
  getStatusAsync,
  registerTaskAsync,
} from "expo-background-task"
import { defineTask } from "expo-task-manager"

/** The shortest interval that Android accepts. Both systems can wait much longer. */
const MIN_INTERVAL_MINUTES = 15

/**
 * Has the system call `runTask` periodically; its `signal` aborts when the task's time expires.
 * Call this at module scope, because a background launch renders no component.
 */
export async function registerBackgroundTask(
  taskName: string,
  runTask: (signal: AbortSignal) => Promise<void>
): Promise<void> {
  defineTask(taskName, async () => {
    const controller = new AbortController()
    const subscription = addExpirationListener(() => controller.abort())
    try {
      await runTask(controller.signal)
      return BackgroundTaskResult.Success
    } catch {
      return BackgroundTaskResult.Failed
    } finally {
      subscription.remove()
    }
  })

  // Expo Go and the iOS simulator report Restricted.
  if ((await getStatusAsync()) === BackgroundTaskStatus.Available) {
    await registerTaskAsync(taskName, { minimumInterval: MIN_INTERVAL_MINUTES })
  }
}

import { openLibrary } from "@/lib/library/library"
import type { Services } from "@/services/services"

import { getQueue } from "./queue"

/**
 * Runs the due jobs for the system's background task, with or without the app in this runtime.
 * Resolves when none is left, or when `signal` reports that the task's time has expired.
 */
export async function runBackgroundRecognition(
  services: Services,
  signal?: AbortSignal
): Promise<void> {
  const queue = getQueue(openLibrary(services))
  const expiration = new Promise(resolve => signal?.addEventListener("abort", resolve))
  await Promise.race([queue.start().then(() => queue.waitUntilIdle()), expiration])
  queue.stop()
}

/** The time after which the next checkpoint returns to the event loop. */
const YIELD_INTERVAL_MS = 25

export type Checkpoint = () => Promise<void>

/** Returns a function for a long loop to await. It lets the UI run, and rejects after an abort. */
export function createCheckpoint(signal?: AbortSignal, onYield?: () => void): Checkpoint {
  let lastYieldTimeMs = -Infinity
  return async () => {
    if (performance.now() - lastYieldTimeMs >= YIELD_INTERVAL_MS) {
      onYield?.()
      await new Promise(resolve => setTimeout(resolve, 0))
      lastYieldTimeMs = performance.now()
    }
    if (signal?.aborted) throw new Error("operation was aborted")
  }
}
